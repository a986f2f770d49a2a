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

repotting, cuttings, propagation
It's all happening at the roots
Which plant would you love a cutting of?
Healthy roots are where every good plant starts.
The first tiny root is always a thrill.
Go up just one pot size at a time, and always choose one with a drainage hole.

bouquet, flowers, peonies, peony, tulips, roses, dahlias
Flowers need no occasion
Which flower makes you stop every time?
Someone you know would love these. It might be you.
They don't last forever, which is half their charm.
Trim cut stems at an angle and change the water every other day.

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
    nicheIds: ['interior', 'realEstate'],
    tradeCues: splitList(
      'renovat*, build*, decorat*, carpent*, til*, furniture, joiner*, contractor',
    ),
    subjects: parseSubjects(`
kitchen
Everyone ends up in the kitchen
What's the one thing your dream kitchen must have?
A kitchen that works makes every day easier.
It's the room where most of life happens.
Look at worktop space and storage first. They matter longer than any finish.

living room, bedroom, sofa, rug, hallway, bathroom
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
listing, listed, open house, viewing, apartment, condo, bungalow, cottage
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
      'plumb*, heating, hvac, electric*, clean*, handyman, organi*, mechanic*, garage, car, detail*, bike*, bicycle*',
    ),
    subjects: parseSubjects(`
boiler, radiator, heating, furnace
Don't wait for the cold to check
When does the heating go on in your home?
A planned visit is much nicer than an emergency one.
Nobody thinks about heating until it stops.
Test the heating before the cold arrives, while there's still time to fix things.

leak, drain, tap, faucet, pipes
Small drips don't stay small
Do you know where your main water valve is?
It's usually an easier fix when it's caught early.
The best plumbing is the kind you never notice.
Find your main water valve now, before you ever need it.

deep clean, cleaning, oven, declutter, carpet
That just-cleaned feeling
Which chore would you happily never do again?
Imagine coming home and it's already done.
A clean room somehow feels twice the size.
Work from top to bottom, so you only clean the floor once.

tyres, tires, brakes, puncture
Keep things rolling
When did you last check your pressures?
A quick check now beats being stuck at the roadside.
The small parts are the ones that get you home.
Check the pressure regularly, and get any new noise looked at early.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('dog*, cat, cats, vet*, groom*, pupp*, animal*'),
    subjects: parseSubjects(`
puppy, puppies, pup
Puppy content, as a public service
What did your dog chew first?
Good habits are easiest to build early.
They're only this small for about five minutes.
Keep training sessions short, and end while it's still fun.

dog, recall, leash, walkies, spaniel, labrador, cockapoo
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

bedtime, nap
Let's talk about bedtime
What's the best bedtime excuse you've heard?
Calmer evenings are good for the whole house.
The biggest questions always come at lights out.
Keep the same few steps in the same order every night.

lunchbox, packed lunch, school run, back to school
School mornings, survived
What always goes missing on a school morning?
Five minutes saved in the morning feels like an hour.
Getting everyone out of the door counts as a win.
Put bags and shoes by the door the night before.
`),
  },
];
