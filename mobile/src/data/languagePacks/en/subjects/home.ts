import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('flor*, flower*, garden*, landscap*, farm*, allotment'),
    subjects: parseSubjects(`
monstera, pothos, philodendron, houseplant, fern, fiddle leaf, calathea
There's always room for one more plant
Which plant have you kept alive the longest?
A bit of green changes the whole room.
A new leaf feels like a compliment every time.
Check the soil with a finger before you water, instead of following a schedule.

succulent, cactus, cacti, snake plant
Plants that like being left alone
Are you an overwaterer or a forgetter?
They ask for very little and look good all year.
Slow growers teach you to notice small changes.
Let the soil dry out completely between waterings.

repotting, repot, rooted cuttings, propagation
It's all happening at the roots
Which plant would you love a cutting of?
Healthy roots are where every good plant starts.
The first tiny root is always a thrill.
Go up just one pot size at a time, and always choose one with a drainage hole.

bouquet, flowers, peonies, peony, tulips, red roses, dozen roses, dahlias
Flowers need no occasion
Which flower makes you stop every time?
Someone you know would love these. It might be you.
They don't last forever, which is half their charm.
Trim cut stems at an angle and change the water every other day.

wreath
Give your front door some love
Classic and neat, or wild and full?
It says welcome before you've opened the door.
Every one starts as a bare ring, and no two end up alike.
A fresh wreath lasts longest outside, away from heat and direct sun.

wedding flowers, bridal bouquet
Flowers for the big day
Which flower would you carry down the aisle?
A date and a few saved pictures are enough to start.
Months of planning come together in a single morning.
Choose flowers that are in season on your date. They'll look their best.

tomatoes, seedlings, seeds, herbs, veg patch, raised bed
Homegrown just tastes better
What are you growing this year?
A sunny windowsill is enough to get started.
It's hard to believe how much fits inside one seed.
Water the soil instead of the leaves, ideally in the morning.

lawn, hedge, patio, garden
Make more of your outdoor space
What would you change first in your garden?
A little work outside gives you a whole extra room.
A garden is never finished, and that's the fun of it.
Watch where the sun falls for a day before you plan anything.
`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList(
      'renovat*, build*, decorat*, carpent*, tiler, tiling, painter, plaster*, furniture, joiner*, contractor',
    ),
    subjects: parseSubjects(`
kitchen
Everyone ends up in the kitchen
What's the one thing your dream kitchen must have?
A kitchen that works makes every day easier.
It's the room where most of life happens.
Look at counter space and storage first. They matter longer than any finish.

living room, bedroom, sofa, rug
A room you'll want to stay in
Which room at home would you redo first?
Home should feel good the moment you walk in.
A room comes alive once people start living in it.
Mark out furniture on the floor with tape before you commit.

paint, wallpaper, lighting, lamp
Change the mood of a whole room
Light and airy, or dark and moody?
One change can make a familiar room feel new.
The same room looks different every hour of the day.
Check any choice in the room itself, in daylight and again at night.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('mortgage*, letting*, propert*'),
    subjects: parseSubjects(`
new listing, just listed, open house, for sale, new to market
Could this be the one?
What's top of your list in a next home?
Photos only tell you so much. It's worth seeing in person.
People often know within a minute of walking in.
Visit the street at a different time of day before you decide.

first time buyer, first home, house hunting
Your first home, one step at a time
What do you wish you'd known before house hunting?
No question is too basic when it's your first time.
Getting the keys is a moment nobody forgets.
Write down your must-haves before the first viewing.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      'plumb*, heating, gas, hvac, electric*, handyman, roof*, builder*, contractor, tiler, bathroom*',
    ),
    subjects: parseSubjects(`
boiler, radiator, heating, furnace
A warm home is no accident
When does the heating go on in your home?
A planned visit is much nicer than an emergency one.
Nobody thinks about heating until it stops.
Test the heating before the cold arrives, while there's still time to fix things.

bathroom, wet room, ensuite
Better mornings start here
Long bath or quick shower?
You use it every day, so it should be a pleasure.
Most of the work ends up hidden behind the tiles.
Keep a few spare tiles, because an exact match is hard to find later.

rewire, wiring, fuse box, consumer unit, sockets
Good wiring goes unnoticed
Which room never has enough places to plug in?
It's one job that's worth leaving to a professional.
The neatest work is the part that nobody will ever see.
Label your breakers now, so you're not guessing in the dark.

roof, gutter, chimney
When did you last look up?
When was your roof last checked?
A dry day is the best time to think about rain.
It's hard work, but the view is good.
After a storm, check from the ground for anything loose or out of line.

leak, dripping tap, dripping faucet
Small drips don't stay small
Do you know where your main water valve is?
It's usually an easier fix when it's caught early.
The best plumbing is the kind you never notice.
Find your main water valve now, before you ever need it.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('dog*, cat, cats, vet*, groom*, pupp*, animal*'),
    subjects: parseSubjects(`
puppy, puppies, pup
Puppy content, as a public service
What did your dog chew first?
The puppy days go fast, so make the most of them.
They're only this small for about five minutes.
Keep training sessions short, and end while it's still fun.

dog, leash, walkies, spaniel, labrador, cockapoo
Dog people will understand
What's your dog's funniest habit?
Your dog would definitely vote yes.
Dogs make an ordinary day feel like an event.
Reward what you like the moment it happens, so your dog knows what earned it.

cat, kitten
Cat people will understand
Where does your cat sleep instead of its bed?
Subject to your cat's approval, of course.
Being chosen by a cat never stops feeling special.
Let a cat come to you first. It's the quickest way to make friends.

grooming, groom, matting, deshed
Fresh coat, happy pet
Bath time at your place: easy, or a full drama?
A comfortable coat makes for a happier pet.
They always seem to know how good they look.
Brush right down to the skin, especially behind the ears and under the legs.
`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('child*, kids, nanny, daycare, nursery, doula, baby'),
    subjects: parseSubjects(`
toddler, tantrum
Life with a toddler
What's the funniest reason for a meltdown in your house?
Anything that makes the day a little easier is worth a look.
The days are loud, and somehow you miss them once they're asleep.
Offer two choices that you're happy with, and let them pick.

bedtime
Let's talk about bedtime
What's the best bedtime excuse you've heard?
Calmer evenings are good for the whole house.
The biggest questions always come at lights out.
Keep the same few steps in the same order every night.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('clean*, housekeep*, maid, organi*, declutter*'),
    subjects: parseSubjects(`
deep clean, spring clean, house cleaning, weekly clean, regular clean, end of tenancy, move out clean
That just-cleaned feeling
Which chore would you happily never do again?
Imagine coming home and it's already done.
A clean room somehow feels twice the size.
Work from top to bottom, so you only clean the floor once.

declutter, decluttering, clutter
Less stuff, more room
Which drawer are you afraid to open?
Imagine finding everything on the first try.
It always looks worse just before it looks better.
Finish one drawer before you open the next.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('mechanic*, garage, car, auto*, detail*, valet*'),
    subjects: parseSubjects(`
tyres, tires, puncture
Where the car meets the road
When did you last check your pressures?
A quick check now beats being stuck at the roadside.
You can tell a lot about a car from its tread.
Check pressures before a drive, while the rubber is still cold.

mot, oil change, full service, brakes
Look after the car that gets you there
Does your car have a name?
A planned visit beats a surprise breakdown.
Every car has a noise that stops as soon as a mechanic listens.
Note when a new noise happens. It makes the cause much easier to find.

valet, detailing, full detail, ceramic coating
That new-car feeling
What's the oddest thing you've found under a seat?
Every drive feels better in a clean car.
The last wipe, when the reflection appears, is the best part.
Wash a car in the shade, so the water doesn't dry into spots.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bike*, bicycle*, cycl*'),
    subjects: parseSubjects(`
bike, bicycle, cycling
Life is better on two wheels
Which ride could you do again and again?
A bike that runs well gets ridden more.
Few sounds beat a quiet, clean chain.
Wipe off spare lube after oiling the chain, or it collects grit.
`),
  },
];
