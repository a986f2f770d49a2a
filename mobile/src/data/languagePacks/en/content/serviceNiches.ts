import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Travel',
    synonyms: [
      'travel',
      'travel blog',
      'travel blogger',
      'travel agent',
      'travel agency',
      'travel advisor',
      'travel planner',
      'travel creator',
      'travel writer',
      'tour operator',
      'tourism',
      'backpacking',
      'solo travel',
      'traveling',
      'travelling',
      'trip planning',
    ],
    topics: [
      'beach',
      'city break',
      'mountains',
      'road trip',
      'sunset',
      'hotel',
      'packing',
      'old town',
      'local food',
      'view',
    ],
    hashtags: {
      large: ['travel', 'traveling', 'wanderlust', 'traveltheworld', 'travelmore'],
      medium: [
        'travellife',
        'travelinspiration',
        'travelideas',
        'travelcommunity',
        'travelstories',
      ],
      small: ['tripplanning', 'travelnotes', 'nexttrip', 'tripideas', 'curioustravel'],
    },
    angles: parseAngles(`
teach: packing, suitcase, flight
Pack as if your suitcase will be a day late
Keep a change of clothes, your charger and anything you can't do without in the bag that stays with you.
Take a photo of the suitcase too. It's easier than describing it at a desk.

teach: sightseeing, old town, city break
See the famous spot before breakfast
Early on, the light is soft, the streets are quiet and most day trips haven't arrived.
You can be sitting down with a coffee by the time the crowds appear.

teach: itinerary, planning
Plan one big thing a day
Leave the rest open for the side street, the long lunch and the tip you get from a local.
Keep a few nearby extras on your map in case you have energy to spare.

teach: map, road trip, mountains
Get your phone ready for no signal
Download the map, your tickets and the local language before you set off.
Keep the address of your first night on paper as well. Paper never runs out of battery.

teach: local food, restaurant
For a better meal, keep walking
A few streets from the main sights, look for a short menu and tables full of locals.
Check when people there usually eat. An empty room may only mean you're early.

engage: destination, view
Which place would you go back to tomorrow?
With a whole world still to see, there's usually one spot that keeps calling.
What's the first thing you'd do when you got there?

engage: beach, mountains, hotel
Waking up to waves or to mountains?
You get one week and one view from the window. Which will it be?
City rooftops are accepted as a write-in vote.

engage: packing, suitcase
When does your packing begin?
A week ahead with a list, or the night before with blind optimism?
And what do you forget every single time?

story: morning, arrival
The first morning somewhere new
The light is different, the street sounds are different, and even buying bread feels like an event.
It's often the part that stays long after the landmarks have blurred.

soft_sell: trip, planning
Got a trip that's still only a daydream?
Tell <me|us> how long you have and what a perfect day away looks like, and <I'll|we'll> offer some ideas.
You don't even need a destination yet.
`),
  },
  realEstate: {
    name: 'Real estate',
    synonyms: [
      'real estate',
      'real estate agent',
      'real estate agency',
      'real estate broker',
      'realtor',
      'realty',
      'estate agent',
      'estate agents',
      'estate agency',
      'property',
      'property agent',
      'property consultant',
      'property sales',
      "buyer's agent",
      'listing agent',
      'homes for sale',
    ],
    topics: [
      'house',
      'apartment',
      'new listing',
      'viewing',
      'keys',
      'kitchen',
      'garden',
      'floor plan',
      'front door',
      'moving day',
    ],
    hashtags: {
      large: ['realestate', 'property', 'realestateagent', 'househunting', 'dreamhome'],
      medium: ['realty', 'homebuying', 'homes', 'homesearch', 'realestatelife'],
      small: ['propertysearch', 'movinghome', 'localproperty', 'findyourhome', 'nextmove'],
    },
    angles: parseAngles(`
teach: viewing, house, street
Like the house? Go back at a different hour
A street can feel very different at rush hour, after dark and on a Sunday morning.
Walk it rather than drive, and try the trip to work while you're there.

teach: new listing, photos, kitchen
Clear the counters before the photos
Open the curtains, put away the everyday clutter and let buyers see the room itself.
Take a test shot on your phone. It spots things you stopped noticing years ago.

teach: viewing, location, apartment
Look hardest at what you can't change
Paint and carpets are easy to replace. Location, daylight and noise come with the keys.
Don't let bad wallpaper talk you out of a good home.

teach: floor plan, furniture
Trust the tape measure over the photos
Wide lenses make rooms look generous. Check the floor plan against your biggest furniture.
Measure doors and stairs too. The sofa has to get in there somehow.

teach: moving day, boxes
Pack one box to open first
Fill it with chargers, mugs, towels, toilet paper and bedding, and keep it with you on moving day.
Put the scissors somewhere other than inside it.

engage: kitchen, garden
Bigger kitchen or more outdoor space?
Same street, same price, and you can only have one. Which home gets your offer?
Check whether the person you live with gives the same answer.

engage: viewing
What's your instant no in a home?
Everything else is perfect, but this one thing sends you straight back out the door.
Petty answers are very welcome.

engage: apartment, first home
What do you remember about your first place?
The tiny kitchen, the door that needed a shoulder, the dinner eaten on a box?
<I'd|We'd> love to know what you still miss about it.

story: keys, front door, sold
Keys weigh almost nothing
Yet handing over a set closes years of one person's life and opens the next part of another's.
After all the paperwork, that's the moment people remember.

soft_sell: move, selling, buying
Thinking about a move, even vaguely?
You don't need a date or a decision to start asking. <I'm|We're> happy to talk through the steps.
An early conversation can make the rest feel much more manageable.
`),
  },
  marketing: {
    name: 'Marketing',
    synonyms: [
      'marketing',
      'digital marketing',
      'marketing agency',
      'marketing consultant',
      'marketer',
      'social media',
      'social media manager',
      'social media marketing',
      'content marketing',
      'content strategist',
      'copywriter',
      'copywriting',
      'branding',
      'brand strategist',
      'advertising',
      'email marketing',
    ],
    topics: [
      'content plan',
      'branding',
      'website',
      'newsletter',
      'strategy',
      'analytics',
      'campaign',
      'workshop',
      'desk',
      'copywriting',
    ],
    hashtags: {
      large: ['marketing', 'digitalmarketing', 'marketers', 'branding', 'marketingstrategy'],
      medium: [
        'businessgrowth',
        'smallbusinessmarketing',
        'brandstrategy',
        'marketingideas',
        'brandbuilding',
      ],
      small: [
        'marketingbasics',
        'brandmessaging',
        'marketingmadesimple',
        'knowyouraudience',
        'marketinglife',
      ],
    },
    angles: parseAngles(`
teach: copywriting, reviews, headline
Your customers have already written your copy
Read their reviews and emails, and note the exact words they use for the problem you solve.
Put those words in your headline. They'll sound familiar to the next person who needs you.

teach: website, homepage
Give your homepage the five-second test
Show it briefly to someone new, then ask what you offer and who it's for.
If they hesitate, fix the headline before you touch the design.

teach: newsletter, campaign, email
One message, one next step
Ask people to read, book, reply and subscribe all at once, and the easiest choice is to do nothing.
Decide on the action before you write, then cut whatever doesn't lead there.

teach: content plan, content, ideas
Out of content ideas? Open your sent folder
Any question you've answered twice is a post waiting to be published.
Use the question as the opening line and your reply as the first draft.

teach: analytics, strategy, campaign
Choose the number before you launch
Decide what success means first, whether that's replies, bookings or sales, and note where it stands now.
Otherwise it's tempting to celebrate whichever chart happened to go up.

engage: advertising, jingle
Which jingle is still stuck in your head?
You can't recall last week's password, yet an ad from childhood is there word for word.
Give just the line and see who can name the brand.

engage: jargon
Which buzzword would you retire today?
There's always one that makes you close the tab. “Synergy” has had a very long run.
Extra credit for a plain English replacement.

engage: branding, customers
What made you try the last new brand you bought?
Was it a friend, a review, or an ad that finally wore you down?
<I'm|We're> curious how long it took from first sight to checkout.

story: copywriting, desk
The shortest line often takes the longest
Behind six clear words there's usually a page of crossed-out clever ones.
When it finally sounds obvious, it's ready.

soft_sell: strategy, positioning
Hard to explain what you do in one sentence?
That's common when you're close to it. Tell <me|us> where you're stuck and let's see what would help.
The long, rambling version is a fine place to start.
`),
  },
  books: {
    name: 'Books and reading',
    synonyms: [
      'books',
      'book',
      'reading',
      'books and reading',
      'bookshop',
      'bookstore',
      'bookseller',
      'book blog',
      'book blogger',
      'bookstagram',
      'booktok',
      'book club',
      'book reviews',
      'library',
      'librarian',
      'literature',
      'used books',
    ],
    topics: [
      'books',
      'bookshelf',
      'novel',
      'current read',
      'book stack',
      'reading nook',
      'book club',
      'paperback',
      'poetry',
      'book cover',
    ],
    hashtags: {
      large: ['books', 'bookstagram', 'booklover', 'reading', 'bookworm'],
      medium: ['bookish', 'readingtime', 'bookcommunity', 'readers', 'readinglife'],
      small: ['booktalk', 'onemorechapter', 'readingnotes', 'bookchat', 'lifeinbooks'],
    },
    angles: parseAngles(`
teach: reading slump, novel, current read
In a reading slump? Go short
Pick a novella, a story collection or an old comfort read. Finishing something gets you moving again.
The big one on the bedside table can wait without taking it personally.

teach: browsing, book cover, paperback
Try a page from the middle
Openings get the most polish. A random page shows you the voice you'll actually spend hours with.
If you turn it without meaning to, you have your answer.

teach: bookshelf, spine, hardback
Be kind to the spine
Take a book off the shelf by gripping its middle. Hooking a finger over the top is how tears start.
Store them upright, loosely packed and out of direct sun.

teach: book club, discussion
A better question for book club
Swap “did you like it?” for “where did you change your mind about someone?”
Ask everyone to bring one marked passage and the conversation runs by itself.

teach: poetry, poems
Poems open up when you read them aloud
Go by the punctuation rather than stopping at the end of every line.
Read once for the sound and once for the sense. Understanding all of it is optional.

engage: novel, books
Which book would you read again for the first time?
You get to forget every twist and meet it completely fresh.
No spoilers, please. Someone here still has it ahead of them.

engage: bookmark, current read
Bookmark, receipt or folded corner?
There's also the bold group who simply believe they'll remember the page.
What's keeping your place right now?

engage: book stack, bookshelf
How tall is your unread pile?
And has that ever once stopped you from bringing home another?
Name the book that's been waiting the longest.

story: ending, reading nook
That minute after the last page
The book is closed, the room is the same, and you're not quite back yet.
Starting another right away would feel almost rude.

soft_sell: recommendation, books
Need your next read?
Tell <me|us> the last book you loved and what you're in the mood for, and <I'll|we'll> suggest one.
One you gave up on is a useful clue too.
`),
  },
} satisfies Record<string, Niche>;
