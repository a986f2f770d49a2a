import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Interior design',
    synonyms: [
      'interior',
      'interiors',
      'interior design',
      'interior designer',
      'interior decorator',
      'interior stylist',
      'interior styling',
      'home decor',
      'home styling',
      'home staging',
      'homeware',
      'home goods',
      'furniture store',
      'furniture shop',
      'home furnishings',
      'interior architect',
    ],
    topics: [
      'living room',
      'bedroom',
      'kitchen',
      'lighting',
      'sofa',
      'rug',
      'shelves',
      'curtains',
      'paint',
      'mood board',
    ],
    hashtags: {
      large: ['interiordesign', 'homedecor', 'interiors', 'homedesign', 'interiorstyling'],
      medium: ['interiorinspo', 'homestyling', 'decorideas', 'homeinspiration', 'interiordetails'],
      small: ['roomideas', 'homewithcharacter', 'livedinhome', 'decorating', 'interiornotes'],
    },
    angles: parseAngles(`
teach: lighting, lamps, living room
Give the ceiling light a night off
A few lamps at different heights make a room feel warmer than one bright light overhead.
Look for bulbs around 2700 kelvin, and start with the darkest corner.

teach: rug, sofa, living room
A small rug makes a room look smaller
Choose one big enough for at least the front legs of the sofa and chairs to stand on.
Mark the size on the floor with tape before you buy.

teach: curtains, window, bedroom
Hang curtains high and wide
Fix the rod close to the ceiling and let it run past the frame on both sides.
The window looks larger, and the open curtains no longer block your daylight.

teach: paint, walls, mood board
Live with a paint sample before you commit
Brush it onto a large sheet and move it around the room, in the morning and by lamplight.
The same shade can look like a different paint on the opposite wall.

teach: shelves, styling, decor
Shelves need a bit of breathing room
Group things in odd numbers, vary the heights and leave some space empty.
Then step back and take one thing away. It almost always helps.

engage: corner, sofa, kitchen
Which corner of your home do you love most?
It might be one end of the sofa, or the bit of kitchen that catches the morning sun.
What makes it your spot?

engage: makeover, renovation
One room redone by tomorrow morning
No dust, no budget and no decisions you'll regret. Which room gets it?
And what's the first thing to go?

engage: paint, walls
Calm neutrals or bold walls?
Some people relax in soft white. Others don't feel at home until something is painted deep green.
Where do you land, and does your household agree?

story: home, living room
A room isn't finished until someone lives in it
The open book, the blanket on the chair and the mug on the table do what no floor plan can.
Good design leaves space for all of that.

soft_sell: room, layout
Got a room that never feels quite right?
Tell <me|us> how you use it and what bothers you, and <I'll|we'll> suggest where to start.
A photo helps. No need to tidy up first.
`),
  },
  plants: {
    name: 'Plants and gardening',
    synonyms: [
      'plants',
      'houseplants',
      'house plants',
      'indoor plants',
      'plant shop',
      'plant store',
      'plant nursery',
      'plant care',
      'gardening',
      'gardener',
      'garden',
      'garden center',
      'garden centre',
      'plants and gardening',
      'urban gardening',
      'succulents',
      'horticulture',
    ],
    topics: [
      'houseplants',
      'monstera',
      'cuttings',
      'succulents',
      'repotting',
      'garden',
      'seedlings',
      'new leaf',
      'flowers',
      'pots',
    ],
    hashtags: {
      large: ['plants', 'plantlove', 'plantlover', 'plantlife', 'greenery'],
      medium: ['plantcare', 'plantcommunity', 'growing', 'plantpeople', 'plantparenthood'],
      small: ['growingthings', 'greenthumb', 'lifewithplants', 'planttalk', 'plantparent'],
    },
    angles: parseAngles(`
teach: watering, soil, houseplants
Check the soil before you water
Push a finger in to the second knuckle. If it's still damp, most potted plants are happy to wait.
Lift the pot too. You'll soon know a thirsty one by its weight.

teach: repotting, pots, roots
When you repot, go up just one size
A much bigger pot holds more wet soil than the roots can use.
Choose one about two fingers wider, and make sure it has a drainage hole.

teach: cuttings, propagation, monstera
A good cutting starts with a node
That's the bump where a leaf meets the stem. On pothos and monstera, it's where new growth comes from.
Cut just below it, then keep the node in water and the leaves out.

teach: leaves, pests
Have a look under the leaves
That's where many pests settle in first. Watch for fine webs, tiny dots and sticky patches.
Keep new arrivals away from your other plants for a couple of weeks.

teach: light, seedlings, succulents, garden
Plants can get sunburned too
Moving one outside or to a brighter spot? Build up the light gradually over a week or two.
Start in shade, then add gentle morning sun.

engage: houseplants
Which plant just won't live for you?
Everyone has one, however closely they follow the label. Ferns get mentioned a lot.
How many chances have you given yours?

engage: collection, cuttings
Time for an honest plant count
How many do you have, and how many did you say you'd stop at?
Cuttings in jars are included.

engage: houseplants, garden
How old is your oldest plant?
Some have moved house five times. Some began as a cutting from a grandparent's windowsill.
<I'd|We'd> love to hear the story of yours.

story: new leaf, growth
A new leaf never stops being exciting
For weeks nothing seems to happen. Then one morning there's a tiny curl of green.
Plants do a lot of their best work where nobody can see it.

soft_sell: light, advice
The right plant starts with the right spot
Tell <me|us> how much light you get and how often you remember to water, and <I'll|we'll> suggest a match.
“Hardly ever” is a useful answer too.
`),
  },
  pets: {
    name: 'Pets',
    synonyms: [
      'pets',
      'pet',
      'pet care',
      'pet shop',
      'pet store',
      'pet supplies',
      'pet sitter',
      'pet sitting',
      'dogs',
      'dog',
      'dog walker',
      'dog walking',
      'dog trainer',
      'dog training',
      'dog groomer',
      'pet grooming',
      'doggy daycare',
      'cats',
      'cat sitter',
    ],
    topics: [
      'dog',
      'cat',
      'puppy',
      'kitten',
      'walk',
      'treats',
      'playtime',
      'nap',
      'grooming',
      'toys',
    ],
    hashtags: {
      large: ['pets', 'animals', 'petlovers', 'petlove', 'animallovers'],
      medium: ['petcare', 'petlife', 'petparents', 'petfamily', 'furryfriends'],
      small: ['lifewithpets', 'petowners', 'petpeople', 'fourleggedfamily', 'petcommunity'],
    },
    angles: parseAngles(`
teach: training, treats, puppy
With rewards, timing is everything
Praise or treat within a second or two, so your pet can tell what earned it.
A short word like “yes”, always followed by a reward, helps you mark the exact moment.

teach: toys, playtime
Make old toys exciting again
Put half of them away and swap them over each week. A toy that's been missing is big news.
Leave the one they sleep with where it is.

teach: dog, cat, body language
Let them make the first move
When you meet a dog or cat, turn a little to the side and wait for them to come to you.
Pet briefly, then pause. If they lean in, you've been approved.

teach: grooming, brushing, kitten
Keep the first brushing sessions tiny
A few gentle strokes, a treat, and stop while it's still going well.
Build up slowly and the brush becomes something to look forward to.

teach: sniffing, feeding, enrichment
Turn dinner into a treasure hunt
Hide part of their usual dry food around the room and let that nose get to work.
Start with easy spots in plain view, then make it trickier.

engage: name, nickname
What do you actually call your pet?
There's the official name, and then there's whatever it has turned into over the years.
<I'd|We'd> like both, please, with the steps in between.

engage: dog, cat
If your pet could send one text
What would it say, and how much of it would be about dinner?
Spelling mistakes and capital letters are encouraged.

engage: sofa, nap, puppy
Which house rule lasted the shortest?
“Not on the sofa” rarely survives the first week. “Never on the bed” tends to go next.
Who gave in first at your place?

story: home, dog, cat
They know the sound of your keys
However the day went, someone at home thinks your arrival is the main event.
Even the ones who pretend they just happened to be near the door.

soft_sell: advice, care
Every animal has their own little ways
Tell <me|us> about yours and what you could use a hand with, and <I'll|we'll> see what <I|we> can do.
Photos are never required and always appreciated.
`),
  },
  parenting: {
    name: 'Parenting',
    synonyms: [
      'parenting',
      'parent',
      'parenthood',
      'motherhood',
      'fatherhood',
      'family life',
      'family blog',
      'family blogger',
      'mom blogger',
      'mum blogger',
      'dad blogger',
      'mom life',
      'mum life',
      'dad life',
      'parenting coach',
      'toddlers',
      'raising kids',
    ],
    topics: [
      'playtime',
      'bedtime',
      'family time',
      'toddler',
      'baby',
      'toys',
      'crafts',
      'school morning',
      'playground',
      'story time',
    ],
    hashtags: {
      large: ['parenting', 'familylife', 'parenthood', 'familytime', 'familyfirst'],
      medium: ['parents', 'parentlife', 'raisingkids', 'lifewithkids', 'honestparenting'],
      small: [
        'everydayparenting',
        'parentingmoments',
        'realfamilylife',
        'parentingideas',
        'parentcommunity',
      ],
    },
    angles: parseAngles(`
teach: toddler, choices
Offer a choice you can live with either way
“Red cup or blue cup?” gives a small child a say while you keep hold of the plan.
Stick to two options. Any more and you may be there until lunch.

teach: playground, transitions
Leaving the playground, with fewer tears
“Five more minutes” means little to a young child. “Two more slides” is something they can count.
Then say what comes next, so there's something to move on to.

teach: toddler, communication
Say what you'd like them to do
“Feet on the floor” is easier for a small child to act on than “stop climbing”.
It works best up close, at their eye level, in as few words as you can manage.

teach: school morning, routine
Let a picture chart run the morning
Draw each step, from getting dressed to shoes on, and hang it where your child can see.
Then you can ask what's next instead of repeating it all yourself.

teach: toys, playtime
Fewer toys out often means more playing
Pack some away and bring them back in a few weeks. They'll be greeted like new.
There's also less to step on in the dark.

engage: words, toddler
Which mispronounced word did your family keep?
Children grow out of them, and somehow the adults are still saying them years later.
<I'd|We'd> love to hear yours, with a translation.

engage: bedtime, sleep
What's the best bedtime excuse you've heard?
Sudden thirst is a classic. So is an urgent question about how fish sleep.
Let's hear your household's finest work.

engage: story time, books
Which picture book do you know by heart?
You know the one. Skip a single page and you're corrected immediately.
Do you still like it, or has it mysteriously gone missing?

story: family time, outing
The big moments rarely announce themselves
You plan a whole day out, and what they talk about afterwards is the stick they found.
It takes some pressure off. Being there was most of it.

soft_sell: routine, support
What's the tricky part of your day right now?
If mornings, meals or bedtime have you stumped, <I'm|we're> happy to listen and swap ideas.
You won't get a lecture.
`),
  },
} satisfies Record<string, Niche>;
