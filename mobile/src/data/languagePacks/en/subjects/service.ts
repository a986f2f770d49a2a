import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['travel'],
    tradeCues: splitList('hotel, guesthouse, camp*, hik*, tour*, outdoor*, van*, surf*'),
    subjects: parseSubjects(`
packing, carry on, suitcase, luggage, backpack
Pack less, enjoy more
What do you always pack and never use?
A lighter bag makes the whole trip easier.
The trip really starts when the bag comes out.
Keep a change of clothes and your chargers in your hand luggage.

beach, island, coast
Picture yourself by the water
In the water all day, or on a towel with a book?
Some sea air might be just what you need.
Time moves differently next to the sea.
Go early for softer light and far fewer people.

hike, hiking, trail, mountain, summit
Some views have to be earned
Which view was worth every step for you?
Fresh air and a good view are hard to regret.
Everything feels smaller from up there, worries included.
Download the map and check the weather before you set off.

camping, glamping, campsite, tent
Sleep under the stars
What's the one luxury you always take camping?
A night outdoors can feel like a week away.
Breakfast always tastes better outside.
Arrive in daylight, and keep a light where you can reach it.

city break, road trip, itinerary, weekend away, old town
One for your travel list
Do you plan every hour or just wander?
It's nice to have a trip to look forward to.
The unplanned stops make the best stories.
Plan one main thing a day and leave the rest open.
`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('author, writer, librar*, publish*, novel*, poet*'),
    subjects: parseSubjects(`
novel, new book, this book, signed copies, tbr, paperback, hardback, thriller
One more for the reading pile
What are you reading right now?
There's always space for one more on the shelf.
The right book has a way of turning up at the right time.
Carry a book with you. A few spare minutes a day add up to chapters.

book club
Books are better talked about
Which book could you discuss for hours?
Strong opinions are welcome, and so is just listening.
No two people ever read quite the same book.
Mark one passage as you read, and you'll always have something to say.
`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList(
      'copywrit*, web*, design*, consult*, freelanc*, business*, virtual assistant',
    ),
    subjects: parseSubjects(`
new website, your website, web design, landing page, homepage, seo
Your website is your first impression
What makes you leave a website straight away?
A clear website keeps working while you do other things.
Simple pages usually take the most thought.
Say what you do and who it's for before anyone has to scroll.

newsletter, email marketing, email list, subject line
Emails people want to open
Which newsletter do you always open?
A good email feels like a note from someone you know.
Pressing send still brings a small jolt of nerves.
Give each email one point and one clear next step.

branding, logo, rebrand, brand identity
A brand people remember
Which brand would you know without seeing its name?
Looking like yourself makes you easier to choose.
The simplest ideas come after the most drafts.
Test a design small and in black and white before you settle on it.

content plan, content strategy, reels, captions, social media, algorithm
Posts with a point
Which part of posting takes you the longest?
Posting gets much easier with a plan behind it.
The posts you nearly skip are often the ones that land.
Turn each question that a customer asks into a post.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('account*, bookkeep*, tax*, financ*, tutor*, teach*, school, language*'),
    subjects: parseSubjects(`
tax return, receipts, invoices, bookkeeping, expenses
Paperwork, minus the panic
Receipts: neatly filed, or all in one drawer?
It feels much lighter once it's off your desk.
Tidy numbers bring a very particular kind of calm.
Photograph each receipt the day you get it.

exam, revision, homework, maths, math, vocabulary, grammar
It clicks sooner than you think
Which topic took the longest to click for you?
Sometimes all it takes is a different explanation.
The moment it finally makes sense never gets old.
Test yourself from memory instead of rereading your notes.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('phone*, computer*, laptop*'),
    subjects: parseSubjects(`
phone screen, screen repair, screen replacement, battery replacement
Fix it before you replace it
How did your last phone meet its end?
A repair can give a device a whole second life.
Seeing it light up again never gets old.
Back up your device before any repair.
`),
  },
];
