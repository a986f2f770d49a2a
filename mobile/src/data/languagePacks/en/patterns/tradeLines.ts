import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | nail*
What's your experience with this?
You see your hands all day, so treat them.
Nail people notice every tiny detail.
A little cuticle oil every day goes a long way.

# | tattoo*
Where do you stand on it?
A rough idea is all you need to begin.
Tattoo people can talk about this for hours.
When in doubt, ask your artist first.

# | massage*, ^spa, day spa, reflexolog*
What's your experience with this?
You don't need a reason to take time out.
It's easy to put yourself last on the list.
Always tell your therapist how it feels.

# | florist*, floral*, flower*
What does this bring to mind for you?
Flowers don't need an occasion.
Working with flowers never gets old.
Cut flowers last longest somewhere cool.

# | potter*, ceramic*
What would you like to know about this?
Handmade makes the everyday feel special.
Clay teaches patience, like it or not.
With clay, slower is nearly always better.

# | candle*, soap*
What does this bring to mind for you?
Little luxuries make a day better.
A scent can bring back a whole memory.
Keep anything scented away from heat and sun.

# | jewel*
What's your take on this one?
For someone you love, or just for you.
Tiny things carry the biggest memories.
Store pieces separately to avoid scratches.

# | woodwork*, carpent*, joiner*
What would you love to have made?
Real wood only gains character.
No two pieces of wood behave the same.
Try anything new on a scrap piece first.

# | bees, beekeep*, honey, apiar*
What have you always wondered about this?
The bees deserve most of the credit.
You never stop learning from bees.
To help bees, plant flowers for every season.

# | wine*, vineyard, brewery, pub, cocktail*
What's your usual order?
Just add good company.
Good conversations tend to start over a glass.
Say what you usually like, then try something new.

# | farm$, farmer, farming, ranch$
What have you always wondered about this?
Your support keeps farms going.
No two days on a farm are the same.
To learn about food, ask whoever produces it.

# | plumb*, heating, hvac, electrician*, roofing, roofer, builder*, handyman, tiler, appliance*
Has this come up at your place?
It feels good to get it off the list.
Every home has a surprise or two.
Small jobs stay small when you catch them early.

# | music*, band, singer*, guitar*, piano*, dj
Which song have you had on repeat?
Life is better with more music in it.
There's always something new to hear.
Listen twice. You'll catch more the second time.

# | danc*, ballet
Which song always gets you moving?
There's room on the floor for you.
Making it look easy is the hard part.
Learn it slowly first. Speed comes later.

# | tutor*, language*
How have you found this one?
Sometimes all it takes is a new explanation.
The moment it clicks never gets old.
Ten minutes a day beats one long cram.

# | gaming, gamer, streamer, twitch
What are you playing right now?
It's more fun with company.
"One more game" has never meant one.
Stuck? Take a break and come back fresh.

# | surf*, kayak*, sailing, climb*, ski, swim*, golf*, tennis, football, rugby, boxing, martial
What's your experience with this?
There's only one way to find out if it's for you.
Once you're hooked, it's hard to talk about anything else.
Get the basics right first, and the rest comes more easily.

# | accountan*, bookkeep*, tax, financ*
What would you like to know about this?
It feels lighter once it's off your desk.
Money is less scary once you talk about it.
Keep good records, and ask questions early.

# | hotel, guesthouse, hostel, glamping
What makes a stay memorable for you?
A change of scene might be just the thing.
It's the little things that guests remember.
Ask your hosts. They know the area best.

# bakery | baker*
Is this your kind of thing?
Go on, you've earned a treat.
The smell of baking never gets old.
In baking, patience does half the work.

# cafe | cafe
Is this your kind of thing?
Consider this your excuse for a break.
A little pause can make the whole day.
Not sure what to order? Ask what your barista loves.

# restaurant | restaurant
Is this your kind of thing?
Come hungry, and bring good company.
The best conversations happen around a table.
Can't decide? Ask what the kitchen would order.

# cooking | cooking
How do you do it at home?
Here's a little inspiration for your kitchen.
Every cook has their own way with this.
Taste as you go, and note down what worked.

# fitness | fitness, gym
What's your experience with this?
Start wherever you are, at your own pace.
Stick with training long enough and it's bound to come up.
Start with less than you think, and stay consistent.

# yoga | yoga
What has this been like for you?
Come exactly as you are.
Practice feels different every day.
Go gently, and let your breath set the pace.

# beauty | beauty
What's your experience with this?
Take a little time that's just for you.
Feeling like yourself is the whole point.
Change one thing at a time to see what suits you.

# hair | hair*
What's your experience with this?
You deserve more good hair days.
A good hair day changes everything.
Start from your own hair type, whatever the trend.

# fashion | fashion
Where do you stand on this one?
Wear what makes you feel like you.
Style is more fun when it's personal.
Start with what you already love to wear.

# handmade | handmade
What would you like to know about this?
Handmade just feels different.
Making things by hand never gets old.
Give anything handmade more time than you expect.

# art | illustrat*
What does this bring to mind for you?
There's always room for more art.
The longer you look, the more you see.
Step back often. Fresh eyes catch the most.

# photography | photograph*
What's your take on this one?
Some things deserve to be photographed well.
A camera teaches you to notice things.
Look at the light before anything else.

# interior | interior*
How would you approach this in your space?
Home should feel good as soon as you walk in.
It's the details that make a place feel like home.
Start with how you live, then pick the look.

# plants | plant, plants
What's your experience with this one?
Here's to happier plants.
With plants, there's always more to learn.
Check on plants often, and change one thing at a time.

# pets | pet, pets, dog, cats, puppy
What would yours have to say about this?
They give us so much, and they deserve the best.
Life with animals is never dull.
You know your pet best, so trust what you notice.

# parenting | parent*
How does it go at your house?
Every family could use an easier day.
Nobody hands you a manual for any of this.
Keep what works for your family and skip the rest.

# travel | travel*
What does this bring to mind for you?
It's good to have a trip to look forward to.
Every trip comes home with a story.
Plan the essentials and leave room for surprises.

# realEstate | realtor*
What's your experience with this?
Your next move can start with a simple chat.
There's a story behind every move.
Ask every question before you sign anything.

# marketing | marketing
How do you approach this in your business?
Marketing gets easier with a clear plan.
Good marketing starts with listening.
Pick one goal first, so you can tell what works.

# books | books, reader, author
What's your take on this one?
There's always room for one more book.
No two readers feel quite the same way.
Follow your curiosity. It finds the best books.`);
