import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, strength, coach*, physio*, sport*, run*, box*'),
    subjects: parseSubjects(`
deadlift, rdl
Let's talk deadlifts
Deadlift day: the best of the week, or the one you dread?
A good deadlift can be learned, one cue at a time.
Few things feel as good as a bar that finally leaves the floor.
Keep the bar close to your legs and push the floor away instead of yanking.

squat, leg day, lunge
Strong legs are built one rep at a time
Which leg exercise do you love to hate?
Stronger legs start with a plan you can stick to.
The stairs the next morning always tell the story.
Keep your whole foot on the floor and control the way down before you add weight.

push up, pushup, pull up, pullup, chin up
Every clean rep counts
Push-ups or pull-ups: which would you rather do?
There's a version for every level, including yours.
The first clean rep is one you never forget.
Can't do a full rep yet? Work on just the lowering part, slowly.

bench press, lifting, strength training, kettlebell, dumbbell
Strength is a skill
Which lift are you working on right now?
You don't need to be strong to start.
Progress is quiet for weeks, and then the weight just moves.
Write down every session, so you know exactly what to beat next time.

core work, core workout, plank, abs
Core work, kept simple
Why does a minute last so much longer in a plank?
A few focused minutes fit into any day.
The shaking is just part of the job.
Keep breathing while you brace. A short, solid hold beats a long, sagging one.

runner, run club, long run, parkrun, couch to 5k, marathon, jog
It starts with lacing up
Music, podcast or silence when you run?
Every pace counts here.
The first ten minutes are nearly always the hardest.
Run most of your easy sessions slowly enough to hold a conversation.

workout, hiit, bootcamp, circuit, cardio, personal training
Showing up is the hardest rep
Morning workout or evening workout?
Come as you are and go at your own pace.
Nobody feels like it every time, and it's still worth it after.
Put workouts in your calendar like appointments, and pack your bag the night before.
`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates, physio*, wellness, wellbeing, mindful*, dance*'),
    subjects: parseSubjects(`
stretching, mobility, flexibility, hip opener
Your body will enjoy this one
Where do you feel tightest: hips, shoulders or back?
You don't have to be flexible to begin.
A little more room shows up when you stop forcing it.
Ease into a stretch as you breathe out, and stop well before it hurts.

yoga, vinyasa, yin, sun salutation, downward dog
Make some room for your mat
Which pose do you always look forward to?
No need to touch your toes. Just bring yourself.
The mat feels different every day, and that's the point.
Bend your knees as much as you need. A long spine matters more than straight legs.

meditation, breathwork, sound bath, savasana
Take one slow breath first
When did you last have five quiet minutes?
It's a rare chance to do nothing, on purpose.
It gets surprisingly quiet once you stop rushing.
A wandering mind is normal. Noticing it and coming back is the practice.

pilates, reformer, barre
Small moves, serious work
Which move looks easy and really isn't?
Come curious. The rest can be taught.
The tiniest movements are always the ones you feel tomorrow.
Go slower than you think you should. Control matters more than range.
`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barber*, hair*, braid*, wig*'),
    subjects: parseSubjects(`
balayage, highlights, blonde, toner, brunette, copper
Hair that catches the light
Would you go lighter, darker or warmer next?
Bring a photo of the shade you keep saving.
The first look in the mirror is the best part of the day.
Wash in lukewarm water and use heat protection to keep the tone fresh for longer.

haircut, bob, bangs, fringe, pixie, layers, big chop
Nothing resets you like a haircut
Which cut have you always wanted to try?
That change you keep thinking about might really suit you.
People walk out a little taller after a good cut.
Bring photos of hair with a texture like yours. They say more than any description.

curls, curly hair, perm
Let the curls do their thing
What's the one step your curls can't do without?
Curls look their best when they're understood.
No two curl patterns ever behave the same.
Apply product to soaking wet hair, then leave it alone until it's dry.

beard, hot towel shave
Give your face a fresh start
Full beard, stubble or clean shaven?
Sit back and let someone else handle the razor.
A steady hand makes all the difference.
Soften the hair with warm water before any razor goes near it.

fade, taper, buzz cut
Sharp lines make the difference
How long do you leave it between trims?
A fresh trim makes everything else look better too.
It's the last few details that make the whole cut.
Ask which guard numbers were used and note them down for next time.
`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('nail*, lash*, brow*, spa, massage*, esthetic*, aesthetic*, makeup'),
    subjects: parseSubjects(`
nails, manicure, pedicure, biab, acrylics, gel set, french tips, nail art
Nails you'll keep looking at
Short and simple, or long and loud?
Fresh nails make even a coffee cup look good.
It's a tiny canvas, and there's always something new to try.
Use cuticle oil every day, and wear gloves for the dishes.

lashes, lash lift, brows, brow lamination
Small change, big difference
Lashes or brows: which one makes you feel ready?
It's one less thing to do in the mirror each morning.
The tiniest details change a whole face.
Brush them through gently with a clean spoolie each morning.

facial, skincare, serum, cleanser, moisturiser, moisturizer
Give your skin some time
Which step of your routine do you never skip?
Think of it as time that's only for you.
Skin likes patience more than anything in a bottle.
Add one new product at a time, so you can tell what suits your skin.

makeup, lipstick, foundation, eyeliner, blush, glam
Makeup that still feels like you
If you could keep just one makeup product, which would it be?
The right look should feel as good as it photographs.
The moment someone sees the finished look never gets old.
Build in thin layers, and check the result in daylight.

massage
Drop your shoulders for a second
Where does your week end up: neck, shoulders or back?
You don't need a reason to take some time out.
You can hear the moment someone finally relaxes.
Speak up about the pressure at any point. It makes for a better massage.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tattoo*, ink, pierc*'),
    subjects: parseSubjects(`
tattoo, flash sheet, flash day, flash design, sleeve, fine line, linework
Art you get to keep
What would your next tattoo be?
That idea in your camera roll could become the real thing.
Being trusted with someone's skin never feels ordinary.
Keep healed tattoos out of strong sun to help the lines stay crisp.

piercing, helix, septum
A little sparkle, well placed
Which piercing is next on your list?
It's a tiny change that you'll notice every day.
The nerves always last longer than the piercing does.
Leave a new piercing alone, and ask your piercer before you change it.
`),
  },
];
