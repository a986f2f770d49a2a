import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
How did you first end up here?
A friend's tip, a search or a lucky bit of scrolling? <I'd|We'd> love to know what brought you.
Whether it was years ago or this morning, it's good to have you.

engage
What would you like to see behind the scenes?
The tools, the preparation or the bits that don't go to plan?
What feels routine from this side might be the most interesting part from yours.

engage
Where in the world are you reading this?
Name your town and one thing a visitor really shouldn't miss.
The less likely it is to be in a guidebook, the better.

engage
Let's hear a small win
What went right for you lately, even if nobody else noticed?
Finally making that phone call absolutely counts.

engage
What did you want to be when you were seven?
Astronaut, vet, driver of a very large truck? <I'm|We're> curious how close you got.
There may be more of it in your day than you think.

engage
Music, podcast or total silence?
When you really need to get something done, what's on in the background?
Specific recommendations are very welcome.

engage
You've been handed one free hour
No chores allowed and nobody needs you. How are you spending it?
The first answer that came to mind is probably the true one.

engage
What have you always wondered about <my|our> work?
Every line of work looks a little mysterious from the outside. Here's your chance to ask.
If it feels too basic, someone else is almost certainly wondering too.

engage
Which piece of advice actually stuck?
Most of it goes in one ear and out the other, but now and then a sentence stays for life.
What was yours, and who said it?

engage
Paper list, phone app or all in your head?
Everyone has a system for getting through the week, even if it's the back of an envelope.
What's yours, and how well is it going?

engage
Who deserves a good word today?
Think of a small business or a person near you who always does a great job.
Say who they are and what they get right. It could make their week.

engage
What could you talk about for an hour, no notes?
Everyone is a quiet expert in something, and it's often nothing to do with their job.
The more specific, the more <I|we> want to hear about it.

teach
How to get a useful answer faster
Say what you're aiming for, what you've tried and when you need it, all in the first message.
If it's hard to describe, add a photo or an example. It saves a lot of back and forth.

teach
A helpful review only takes two sentences
Say what you were looking for and what stood out. One real detail tells people more than five stars.
It's also one of the kindest things you can do for anyone working independently.

teach
Comparing two prices? Compare what's included
Time, materials and help afterwards can differ a lot behind similar descriptions.
Ask both the same questions and the better fit usually becomes clear.

teach
A question worth asking any expert
Try “what do people most often overlook?” and then just listen.
The answer often brings up something you didn't know to ask about.

teach
Starting something new? Borrow the gear first
A few tries will teach you more about what you need than a week of reading reviews.
Then spend your money on the thing you reach for every time.

teach
Take the before photo
Progress is hard to see while you're in the middle of it. A dated picture or note remembers for you.
Look back on a day when it feels like nothing is moving.

teach
Make the first step almost too small
“Sort everything out” stays on a list for months. “Find the phone number” gets done today.
If you're still putting it off, make it smaller again.

teach
Got a date that matters? Plan backwards
Start with the day itself, list what has to happen before it, and contact other people first.
Their calendars are the one part you can't speed up.

teach
Not sure what you want? Start with what you don't
Collect a few examples you like and one you really dislike, then put the difference into words.
That one sentence makes it much easier for anyone to help you.

story
Most of the work never makes it into a post
For everything you see here, there's preparing, checking and clearing up that nobody photographs.
It isn't glamorous, but it's where the good results come from.

story
Everyone good at something was once bad at it
The ease you see in skilled people is made of attempts they'd rather not show you.
Worth remembering if you're at the clumsy stage of something right now.

story
Some details are only noticed when they're missing
One more check, a tidier finish, a reply that answers the whole question.
Hardly anyone mentions them, and they're still worth doing every time.

story
A kind word travels further than you'd think
It takes a few seconds to tell someone you liked their work. They may remember it for years.
If you've ever done that for anyone, thank you.

story
There's no such thing as a five-minute job
It starts with one small thing, which reveals another, and suddenly it's the afternoon.
Somehow, the next one will still look like five minutes.

story
The more you learn, the more there is
Get close to any subject and it opens up into questions you didn't know existed.
That's a large part of what keeps the work interesting.

story
Few things beat the feeling of finished
There's a short pause after the last step, when you look it over and nothing is left to fix.
It's worth staying there a moment before the next thing starts.

story
A quick thank you, for no special reason
There's an endless amount to look at online, and you've chosen to spend a moment here.
<I|We> don't take that lightly.

soft_sell
Wondering if <I'm|we're> the right fit?
Describe what you're looking for and you'll get an honest answer, even if that answer is no.
Asking doesn't commit you to anything.

soft_sell
Half an idea is enough to start
You don't need the right words or a finished plan before you get in touch.
Tell <me|us> what you have so far, and the rest can be figured out together.

soft_sell
New here? Come on in
Have a look through the earlier posts to get a feel for what <I|we> do.
If something catches your eye, <I'd|we'd> be glad to tell you more.

soft_sell
About that message you've been meaning to send
If it's been sitting at the back of your mind for a while, today is a good day for it.
A couple of lines will do, and <I'll|we'll> take it from there.

soft_sell
Can't see what you're looking for?
Only part of what <I|we> do fits into these posts, so it's always worth asking.
<I'll|We'll> tell you plainly what's possible.

soft_sell
Good things often start with a hello
If you have a project or an idea that could suit what <I|we> do, <I'd|we'd> like to hear it.
Unusual suggestions get read with particular interest.

soft_sell
Skip the twenty open tabs
If your question is about <my|our> line of work, just ask. A short conversation can save an evening of searching.
And if <I|we> don't know, <I'll|we'll> say so.
`);
