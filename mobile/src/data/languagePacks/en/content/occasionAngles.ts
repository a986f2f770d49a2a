import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Happy New Year!
What's one thing you'd like to do more of this year, purely because you enjoy it?
Small answers are often the ones that last.

story
A whole year, still unwritten
There's no need to have it all planned today. A slow start is still a start.
Wishing you good people and plenty to look forward to.
`),
  valentines: parseAngles(`
engage
It's Valentine's Day, so let's hear it
What's a small, everyday thing someone does that makes you feel loved?
Friends, family and pets are all eligible.

story
Love mostly looks like ordinary things
A drink made just right, the last piece left for you, a message to check you got home.
Happy Valentine's Day to everyone who does those things.
`),
  womensDay: parseAngles(`
engage
Which woman opened a door for you?
On International Women's Day, <I'd|we'd> love to hear about someone who taught you, backed you or went first.
If you can, tell her too.

story
Today is International Women's Day
Here's to the women who build, teach, lead and keep things going, with or without the credit.
They deserve fair chances and real recognition on every other day as well.
`),
  easter: parseAngles(`
engage
An important Easter question
Chocolate bunny: ears first, feet first or too cute to eat?
Happy Easter, whatever your method.

story
Happy Easter to all who celebrate
May the table be full, the day be slow and every hidden egg be found.
There's always one that turns up months later.
`),
  earthDay: parseAngles(`
engage
What's the best thing you've ever had repaired?
For Earth Day, let's hear about the boots, bikes and toasters that got a second life.
How long has yours kept going?

story
Earth Day starts close to home
Most of us have a path, a tree or a stretch of water we'd hate to lose.
Looking after that one place is a good way to begin.
`),
  mothersDay: parseAngles(`
engage
Which of her sayings do you now hear yourself use?
For Mother's Day, let's collect the wisdom of mothers and everyone who has filled that role.
Extra points if you once swore you'd never say it.

story
For all the things that nobody saw her do
Happy Mother's Day to everyone who does the remembering, the worrying and the cheering on.
And if today is a tender one for you, <I'm|we're> thinking of you.
`),
  fathersDay: parseAngles(`
engage
Father's Day calls for the worst dad joke you know
You've heard it a hundred times, and he still laughs before the end.
Let's give it the audience he always felt it deserved.

story
Here's to the dads who show up
Happy Father's Day to the fathers and father figures who wait, listen and come when you call.
If you're missing someone today, <I'm|we're> sending a warm thought your way.
`),
  halloween: parseAngles(`
engage
Happy Halloween! Costume stories, please
What's the best one you've ever worn, or the one you had to explain all night?
Last-minute bedsheets are part of the tradition.

engage
How do you take your Halloween?
Horror films in the dark, or lights on and quietly eating the treats meant for the door?
Both are perfectly good ways to spend it.
`),
  blackFriday: parseAngles(`
teach
A quick test for Black Friday
Ask yourself whether you wanted it before you saw the price. If so, enjoy it.
If not, give it an hour and see whether you still remember what it was.

engage
What's been worth every penny?
With Black Friday everywhere today, <I'm|we're> curious about the purchase you're still glad of years later.
It's rarely the one with the biggest sticker.
`),
  christmas: parseAngles(`
engage
It wouldn't be Christmas without what?
Every home has one dish, film or odd little tradition that is not up for discussion.
<I'd|We'd> love to hear yours. Merry Christmas!

story
Merry Christmas from <me|us> to you
Whether your day is loud and crowded or small and quiet, <I|we> hope there's real comfort in it.
Thank you for being here this year.
`),
  newYearsEve: parseAngles(`
engage
Before the year runs out
Which moment from the past twelve months would you happily live again?
It doesn't have to be one that made it into a photo.

story
One last post for this year
Some of it went to plan and some of it surely didn't. Getting to the last day is worth a toast.
Thank you for your company, and see you on the other side of midnight.
`),
  other: parseAngles(`
engage
{occasion}: are you marking it?
<I'm|We're> curious whether it's a fixture in your calendar or news to you today.
Either way, what does it bring to mind?

engage
On the calendar today: {occasion}
What's the first thing you think of when you hear that?
A word, a memory or a whole story are all welcome.

story
{occasion}: a reason to pause
Most days blur into the next, so it's good when one asks for a little attention.
However you spend it, <I|we> hope there's a moment for what matters to you.

engage
{occasion}: who comes to mind?
Some dates make you think of one particular person right away.
This could be a good excuse to let them know.

engage
{occasion}: any traditions?
The same date can look completely different from one home to the next.
<I'd|We'd> love to hear what it looks like in yours.

story
A note for today: {occasion}
It means a great deal to some people and is an ordinary day for others.
Whichever it is for you, <I'm|we're> glad you stopped by.
`),
};
