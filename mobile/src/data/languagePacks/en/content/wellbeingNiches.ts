import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'gym',
      'personal trainer',
      'personal training',
      'fitness coach',
      'fitness coaching',
      'fitness instructor',
      'fitness studio',
      'strength training',
      'strength coach',
      'weightlifting',
      'crossfit',
      'bootcamp',
      'workouts',
      'bodybuilding',
      'calisthenics',
    ],
    topics: [
      'workout',
      'strength training',
      'squats',
      'dumbbells',
      'warm-up',
      'cardio',
      'kettlebells',
      'stretching',
      'rest day',
      'push-ups',
    ],
    hashtags: {
      large: ['training', 'workout', 'fitnessmotivation', 'gymlife', 'fitlife'],
      medium: ['fitnessjourney', 'fitnesscommunity', 'trainsmart', 'getstronger', 'workoutroutine'],
      small: [
        'traininghabits',
        'everydayfitness',
        'strengthforlife',
        'traininglog',
        'realisticfitness',
      ],
    },
    angles: parseAngles(`
teach: strength training, weights, dumbbells
Progress doesn't always mean more weight
One extra rep, a slower lowering phase or a fuller range of motion all count.
Pick one to improve and keep the rest the same, so you can see the change.

teach: warm-up, workout, stretching
Warm up for the workout you're about to do
After a few minutes of easy movement, do lighter sets of your first exercise.
You get to rehearse the technique before it has to hold up under effort.

teach: push-ups, bodyweight
No full push-up yet? Raise your hands
Start against a wall or a sturdy bench, with your body in one straight line.
As it gets easier, move to a lower surface. The floor will be there when you're ready.

teach: squats, legs, technique
A steady squat starts at your feet
Keep your heel, big toe and little toe on the floor, and let your knees follow your toes.
Stance varies from person to person, so try a few widths without weight first.

teach: cardio, running, pace
How easy is an easy pace?
You should be able to speak in full sentences. If you can only manage a few words, slow down.
It may feel almost too gentle at first. That's the idea.

engage: exercise, burpees
Which exercise would you ban forever?
You get one veto, no questions asked. Burpees are already looking nervous.
Name yours, and the one you'd happily do every day.

engage: workout, morning
Early session or evening session?
Some people want it done before their brain can object. Others need it to shake off the day.
When do you feel at your best?

engage: playlist, music
Last set, and you get to pick the song
Which track finds you two more reps every time?
Embarrassing answers tend to be the most effective.

story: workout, progress, routine
Most good workouts look pretty ordinary
No record, no perfect playlist. Just someone who nearly stayed home and showed up anyway.
Stack up enough of those days and the old hard weight becomes the warm-up.

soft_sell: training, goals, beginners
Not sure where to start with training?
Tell <me|us> your goal and how much time you really have, and <I'll|we'll> suggest a first step.
You don't need to get fit before you ask.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: [
      'yoga',
      'yoga teacher',
      'yoga instructor',
      'yoga studio',
      'yoga classes',
      'yoga school',
      'yoga coach',
      'yogi',
      'vinyasa',
      'hatha yoga',
      'yin yoga',
      'ashtanga',
      'hot yoga',
      'yoga retreats',
      'online yoga',
      'restorative yoga',
    ],
    topics: [
      'yoga mat',
      'morning flow',
      'breathing',
      'meditation',
      'balance',
      'downward dog',
      'savasana',
      'sun salutation',
      'stretching',
      'yoga blocks',
    ],
    hashtags: {
      large: ['yoga', 'yogapractice', 'yogalife', 'yogainspiration', 'yogalove'],
      medium: ['yogacommunity', 'yogaforeveryone', 'onthemat', 'yogadaily', 'mindfulmovement'],
      small: ['yogamoments', 'timeonthemat', 'breatheandmove', 'everydayyoga', 'yogaoffthemat'],
    },
    angles: parseAngles(`
teach: downward dog, pose
Go ahead and bend your knees in downward dog
A long spine matters more than straight legs. Press the floor away and send your hips up and back.
Your heels may never touch the mat, and the pose still counts.

teach: yoga blocks, props, triangle
Blocks bring the floor up to you
Put one under your hand in triangle and notice how much more room your chest has to turn.
Every block has three heights. Start with the tallest.

teach: balance, tree pose
Wobbly in tree pose? Start with your eyes
Rest your gaze on one still point before you lift your foot.
Toes on the floor or a hand on the wall are good options too. Wobbling is how balance gets learned.

teach: breathing, breath, stretching
Your breath knows when a pose is too much
If you're holding it, ease back until it flows evenly again.
That version of the pose is the right one for today.

teach: meditation, blanket
Sitting still is easier with a little height
Perch on the edge of a folded blanket so your hips are above your knees.
Staying upright takes less effort, which leaves more attention for the breath.

engage: pose, class
Which pose do you secretly hope comes up?
And which one makes you suddenly need a sip of water?
Savasana is a perfectly respectable answer to the first.

engage: morning flow, sun salutation, yoga mat
Sunrise flow or evening wind-down?
The same mat can feel like two different places, depending on the hour.
When do you most like to roll yours out?

engage: savasana, relaxation
Where does your mind go in savasana?
Perfect stillness, tomorrow's to-do list or a detailed plan for dinner?
If you wouldn't know because you were asleep, that counts too.

story: practice, yoga mat
The same pose is never the same twice
What felt easy yesterday can feel miles away today. Noticing that is a big part of yoga.
The mat takes you as you are either way.

soft_sell: beginners, class
You don't have to touch your toes to begin
If you're curious about yoga, tell <me|us> what's holding you back and <I'll|we'll> help you find a way in.
Beginner questions are very welcome here.
`),
  },
  beauty: {
    name: 'Skincare and makeup',
    synonyms: [
      'beauty',
      'skincare',
      'skin care',
      'beauty salon',
      'beautician',
      'beauty therapist',
      'esthetician',
      'aesthetician',
      'facialist',
      'facials',
      'cosmetics',
      'makeup',
      'make-up',
      'makeup artist',
      'mua',
      'beauty blogger',
      'skincare and makeup',
    ],
    topics: [
      'skincare',
      'makeup',
      'facial',
      'serum',
      'lipstick',
      'foundation',
      'brushes',
      'cleanser',
      'face mask',
      'mascara',
    ],
    hashtags: {
      large: ['beautycare', 'skincare', 'beautylife', 'selfcare', 'beautycommunity'],
      medium: ['beautyroutine', 'beautylover', 'beautyessentials', 'beautyinspo', 'beautytalk'],
      small: ['beautyritual', 'everydaybeauty', 'beautybasics', 'simplebeauty', 'beautytime'],
    },
    angles: parseAngles(`
teach: skincare, serum, sunscreen
Which product goes on first?
Work from thinnest to thickest: serum before cream, with sunscreen as the last skincare step by day.
Give each layer a moment to settle and it's less likely to pill under makeup.

teach: foundation, makeup, shade
Test foundation on your jaw
Your hand is rarely the same shade as your face. Swipe along the jawline and check it in daylight.
Wait ten minutes before you decide, because some formulas dry darker.

teach: brushes, makeup
Dry your brushes lying down
Stand them up wet and water runs into the handle, where it loosens the glue.
Wash gently, reshape the bristles and let them hang over the edge of the counter.

teach: skincare, products, cleanser
One new product at a time
Change everything at once and you'll never know what your skin liked and what it didn't.
Try it on a small area first, then give it a few weeks before adding the next.

teach: lipstick, lips
Lipstick lasts longer in thin layers
Apply, blot with a tissue and apply again. A base of lip liner gives it even more grip.
It fades more evenly that way too.

engage: products, mascara
You can keep just one product
The rest of your bathroom shelf disappears overnight. What are you rescuing?
Lip balm people, this is your moment.

engage: trend
Which beauty trend would you like to forget?
Pencil-thin brows, concealer on the lips or a scrub that felt like gravel?
Most of us have the photos to prove it.

engage: routine, face mask, cleanser
How long is your evening routine, honestly?
Is it a full ritual with a headband and a playlist, or forty seconds and straight to bed?
Weekday and weekend answers may differ.

story: routine, mirror, facial
A few minutes that belong to nobody else
For plenty of people, the time at the mirror is the only quiet part of the day.
That's a good reason to take it slowly, however few steps there are.

soft_sell: products, consultation
Lost among all the bottles and promises?
Tell <me|us> what you use now and what you'd like to change, and <I'll|we'll> help you narrow it down.
The answer may be simpler than you expect.
`),
  },
  hair: {
    name: 'Hair salon',
    synonyms: [
      'hair',
      'hair salon',
      'hairdresser',
      'hairdressing',
      'hairstylist',
      'hair stylist',
      'hair studio',
      'hair care',
      'haircare',
      'colorist',
      'colourist',
      'hair colorist',
      'hair colourist',
      'mobile hairdresser',
      'balayage',
      'haircuts',
    ],
    topics: [
      'haircut',
      'balayage',
      'curls',
      'highlights',
      'blow-dry',
      'bob',
      'braids',
      'updo',
      'layers',
      'hair care',
    ],
    hashtags: {
      large: ['hairsalon', 'hairstyle', 'hairstylist', 'haircare', 'hairgoals'],
      medium: ['hairinspo', 'behindthechair', 'hairlove', 'goodhairday', 'hairideas'],
      small: ['hairtalk', 'everydayhair', 'hairdressing', 'salonday', 'salonlife'],
    },
    angles: parseAngles(`
teach: shampoo, conditioner, hair care
Shampoo for the roots, conditioner for the ends
Your scalp is where oil builds up, while the ends are the oldest and driest part of your hair.
Squeeze out some water before conditioning, so it doesn't slide straight off.

teach: blow-dry, styling, blowout
That cool button on your dryer has a job
Warm air shapes the hair and cooling sets it. Give each section a cool blast before you drop the brush.
Point the nozzle from roots to ends for a smoother finish.

teach: curls, waves, frizz
Curls do best when left alone
Apply your product to wet hair, scrunch, then keep your hands off until it's completely dry.
If it feels crisp afterwards, one more gentle scrunch will soften it.

teach: haircut, bob, layers
A photo says more than “just a bit shorter”
Bring pictures of hair with a texture like yours, plus one of what you definitely don't want.
Be honest about your styling time too. A good cut has to work on a rushed morning.

teach: brushing, tangles, long hair
Start brushing at the bottom
Going from the roots pushes small tangles into one big knot. Clear the ends first and work up.
Hold the section above the tangle and it won't tug at your scalp.

engage: haircut
If it grew back overnight, what would you try?
A sharp bob, copper all over or the full buzz cut?
<I'd|We'd> love to know which look you keep coming back to.

engage: scissors
Ever cut your own hair?
It usually starts late at night, with kitchen scissors and a lot of confidence.
How did yours turn out?

engage: salon, appointment
Chatty appointment or peaceful silence?
Some people bring months of news to the chair. Others just want to close their eyes at the basin.
Which is your idea of a treat?

story: mirror, transformation
That first look in the mirror
There's a small turn of the head, a hand through the hair, and suddenly someone sits a little taller.
Moments like that are what working with hair is all about.

soft_sell: consultation, balayage, highlights
Been saving the same hair photo for months?
Send it over with a picture of your hair now, and <I'll|we'll> tell you what it would take to get there.
Daylight and no filter help the most.
`),
  },
} satisfies Record<string, Niche>;
