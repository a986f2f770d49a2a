import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Bakery',
    synonyms: splitList(`
bakery, baker, bakers, baking, bakehouse, bake shop, home bakery, home baker, microbakery,
artisan bakery, bread, sourdough, pastry, pastries, patisserie, pastry chef, cake shop, cakes,
pie shop, bagel shop, donut shop, cookie shop, sugar cookies, macarons`),
    topics: splitList(`
bread, sourdough, croissants, cake, pastries, cookies, dough, cinnamon rolls, cupcakes, pie`),
    hashtags: {
      large: ['bakery', 'baking', 'baker', 'bakers', 'bakedgoods'],
      medium: ['bakerylife', 'bakingcommunity', 'bakerlife', 'freshlybaked', 'bakedfresh'],
      small: ['bakedwithlove', 'bakinglife', 'lovebaking', 'bakersgonnabake', 'bakehouse'],
    },
    angles: parseAngles(`
teach: bread, loaf, sourdough
The fridge is no place for bread
Cold makes a loaf go stale faster. Keep it at room temperature, cut side down.
Slice and freeze what you won't finish, then toast it straight from frozen.

teach: croissants, croissant, pastries
Yesterday's croissant deserves a second chance
About five minutes in a moderate oven brings the flakes back. Let it stand for a minute to crisp up.
Skip the microwave, which turns all those layers chewy.

teach: cake, buttercream, cupcakes
Give chilled cake a little time
Buttercream is firm and muted when cold. A slice tastes far better after half an hour on the counter.
For clean edges, cut it cold with a warm, dry knife.

teach: dough, proofing, yeast
Let the dough tell you when it's ready
Press it gently with a floured finger. If the dent fills back slowly, it's time to bake.
If it springs right back, wait a little longer, whatever the recipe says.

teach: cookies, oven
Cookies keep baking after they leave the oven
Take them out when the edges are set and the middle still looks soft. The hot tray does the rest.
Give them five minutes before you move them. That's the hardest step.

engage: bread, crust
Who gets the end of the loaf at your house?
Some families fight over it. Others leave it in the bag and hope someone else steps up.
Bonus points if you have your own name for it.

engage: pastries, cinnamon rolls
One pastry for the rest of your life
Croissant, cinnamon roll or something with custard in the middle: which are you keeping?
Take your time. This is a serious decision.

engage: cake, birthday
Which cake tastes like your childhood?
Maybe it turned up at every birthday, slightly lopsided and completely perfect.
<I'd|We'd> love to know what it was and who baked it.

story: dough, oven
Dough has no interest in anyone's schedule
A warm day speeds it up and a cold one slows it down. Baking means paying attention every single time.
That's why opening the oven door never quite gets old.

soft_sell: party, celebration, order
Got a table to fill?
Tell <me|us> the occasion and how many are coming, and <I'll|we'll> help you work out what to put on it.
Questions about ingredients are always welcome too.
`),
  },
  cafe: {
    name: 'Coffee shop',
    synonyms: splitList(`
cafe, café, coffee, coffee shop, coffeehouse, coffee house, coffee bar, espresso bar, barista,
coffee roaster, roastery, coffee cart, coffee van, specialty coffee, speciality coffee, cafe owner`),
    topics: splitList(`
coffee, latte art, espresso, cappuccino, iced coffee, coffee beans, tea, breakfast, flat white,
matcha`),
    hashtags: {
      large: ['coffeeshop', 'cafe', 'barista', 'coffeelover', 'coffeecommunity'],
      medium: ['cafelife', 'baristalife', 'coffeeculture', 'localcafe', 'coffeehouse'],
      small: [
        'independentcafe',
        'coffeeshoplife',
        'cafeculture',
        'localcoffeeshop',
        'coffeepeople',
      ],
    },
    angles: parseAngles(`
teach: flat white, latte, cappuccino
Flat white, latte or cappuccino?
A flat white is small and strong, a latte is milkier, and a cappuccino has the deepest foam.
All of them start with espresso and milk. The proportions do the rest.

teach: coffee beans, beans, storage
Your coffee beans would like a dark cupboard
Air, light, heat and moisture all dull the taste. An airtight container away from the oven is ideal.
Grind only what you need, just before you brew.

teach: coffee, espresso, grind
Sour or bitter coffee? Check the grind
If it tastes sharp and thin, grind finer. If it's bitter and dry, go coarser.
Change one thing at a time, so you know what made the difference.

teach: latte art, milk, foam
Good latte art starts before the pour
The milk should look like wet paint: glossy, smooth and free of big bubbles.
Add air at the start of steaming, then keep it swirling. Tap, swirl again and pour right away.

teach: iced coffee, cold brew
Iced coffee that stays strong to the last sip
Freeze leftover coffee in an ice cube tray and use that in place of plain ice.
As it melts, all you get is more coffee.

engage: coffee, order
What's the order you could say in your sleep?
Size, milk, extra shot, the oddly specific temperature. <I|We> want every detail.
There may be a coffee twin out there waiting for you.

engage: seat, window, table
Window seat or quiet corner?
One is made for people watching, the other for disappearing with a book. Where are you heading?
Standing at the counter with an espresso counts too.

engage: breakfast, tea, morning
First cup: before breakfast or with it?
Some people can't find the toaster until they've had coffee. Others like to make it wait.
Tea drinkers, you get a vote as well.

story: coffee, friends
A lot can happen over one coffee
First dates, job offers and overdue apologies all start with someone suggesting a quick cup.
It's a lovely thing to play a small part in.

soft_sell: coffee, menu
Ready for a change from your usual?
Tell <me|us> how you like your coffee and <I'll|we'll> suggest what to try next.
No tasting vocabulary needed. “Strong but not bitter” is plenty to go on.
`),
  },
  restaurant: {
    name: 'Restaurant',
    synonyms: splitList(`
restaurant, bistro, brasserie, diner, eatery, trattoria, pizzeria, gastropub, steakhouse, tapas bar,
restaurateur, restaurant owner, chef, head chef, fine dining, supper club, brunch spot,
burger joint, curry house, ramen bar, sushi bar, takeaway`),
    topics: splitList(`dinner, lunch, dessert, menu, pasta, pizza, steak, salad, kitchen, table`),
    hashtags: {
      large: ['restaurant', 'hospitality', 'restaurantindustry', 'cheflife', 'dining'],
      medium: ['eatingout', 'restaurantlife', 'diningout', 'eatlocal', 'kitchenlife'],
      small: [
        'localrestaurant',
        'localeats',
        'independentrestaurant',
        'supportlocalrestaurants',
        'hospitalitylife',
      ],
    },
    angles: parseAngles(`
teach: seasoning, lemon, sauce
Why restaurant food tastes so bright
Often it's a little acid at the very end. A squeeze of lemon or a few drops of vinegar wakes up a dish.
Try it at home before you reach for more salt.

teach: plates
Warm plates are worth the extra minute
A cold plate pulls the heat out of dinner before you've sat down. Rinse it in hot water and dry it first.
For salads and cold desserts, do the opposite and chill it.

teach: kitchen, prep
The kitchen habit worth taking home
Chefs call it mise en place: everything chopped, measured and within reach before the heat goes on.
Nothing burns while you hunt for the garlic, and cooking suddenly feels calm.

teach: sauce, butter, steak
A glossy sauce comes down to the last minute
Take the pan off the heat and swirl in cold butter, a small piece at a time.
Don't let it boil again, or it may split.

teach: group, booking, table
Eating out with a group? Tell the kitchen early
Final numbers and dietary needs are much easier to plan for a day ahead than at the table.
Mention it if you need to leave by a certain time, too. It helps with pacing the meal.

engage: menu, dinner
Do you read the menu before you arrive?
Some people decided on Tuesday. Others panic and order whatever the last person said.
Which one are you?

engage: dessert, starter, appetizer
Room for one more course
Would you rather have something to start, or save yourself for dessert?
“Just a spoon to try yours” is an answer, though not a popular one.

engage: meal, lunch, dinner
Which meal do you still think about?
There's usually one plate you could describe down to the last crumb, years later.
<I'd|We'd> love to hear what it was and who was at the table.

story: kitchen, service, team
The quiet just before service
The prep is done, the pans are lined up and for a moment nobody says a thing.
Then the first order comes in and the whole kitchen moves at once.

soft_sell: table, booking, reservation
Planning a meal with people you like?
Tell <me|us> the day, the numbers and what you have in mind, and <I'll|we'll> let you know what's possible.
An ordinary weekday is occasion enough.
`),
  },
  cooking: {
    name: 'Home cooking',
    synonyms: splitList(`
cooking, home cooking, home cook, cook, recipes, recipe developer, food, food blog, food blogger,
food creator, foodie, meal prep, cookery, cooking classes, family meals, food writer`),
    topics: splitList(`
pasta, soup, salad, vegetables, curry, breakfast, dinner, herbs, rice, ingredients`),
    hashtags: {
      large: ['cooking', 'homecooking', 'homecook', 'homekitchen', 'cookingcommunity'],
      medium: ['homecooks', 'cookingathome', 'lovecooking', 'homemadefood', 'foodlover'],
      small: ['cookinglife', 'everydaycooking', 'inthekitchen', 'homechef', 'lovetocook'],
    },
    angles: parseAngles(`
teach: pasta, sauce, spaghetti
Wait before you drain the pasta
Scoop out a cup of the cooking water first. Its starch helps the sauce cling to every piece.
Add a splash at a time and toss over the heat until it turns glossy.

teach: vegetables, roasting, potatoes
Roasted vegetables need personal space
Crowd the tray and they steam. Dry them well, add oil and leave gaps so the edges can brown.
If they don't fit in one layer, it's worth washing a second tray.

teach: herbs, basil, parsley
Treat soft herbs like a bunch of flowers
Trim the stems and stand them in water. Parsley likes the fridge, while basil prefers the counter.
Add them at the end of cooking, when they have the most to give.

teach: spices, curry, soup
Wake your spices up first
Stir them in warm oil for about thirty seconds before any liquid goes in.
When you can smell them, they're ready. Much longer and ground spices turn bitter.

teach: rice, steam
Fluffy rice is mostly about leaving it alone
Once it's cooked, take it off the heat and keep the lid on for ten minutes.
The steam evens out the moisture. Then loosen it gently with a fork.

engage: dinner
What do you cook when you can't face cooking?
Everyone has a ten-minute dinner that has rescued more evenings than any cookbook.
Things on toast absolutely count.

engage: garlic, recipe
The recipe says one clove of garlic
How many are actually going in?
This is a safe place to admit that you stopped counting.

engage: leftovers, soup, curry
Which dish is even better the next day?
Curry makes a strong case. So does soup, and cold pizza has its loyal defenders.
What do you make too much of on purpose?

story: recipe, cookbook
The best recipes have stains on them
A splashed page with notes in the margin is the highest rating a dish can get.
It means someone made it, loved it and was asked to make it again.

soft_sell: ingredients, fridge
Stuck with an ingredient and no plan?
Tell <me|us> what's sitting in your kitchen and <I'll|we'll> suggest a way to turn it into dinner.
Half-used jars are especially welcome.
`),
  },
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, gym, personal trainer, personal training, fitness coach, fitness coaching,
fitness instructor, fitness studio, strength training, strength coach, weightlifting, crossfit,
bootcamp, workouts, bodybuilding, calisthenics`),
    topics: splitList(`
workout, strength training, squats, dumbbells, warm-up, cardio, kettlebells, stretching, rest day,
push-ups`),
    hashtags: {
      large: ['training', 'fitnesscommunity', 'fitnesslife', 'exercise', 'fitlife'],
      medium: ['fitnessjourney', 'activelife', 'keepmoving', 'getstronger', 'healthandfitness'],
      small: [
        'traininglife',
        'everydayfitness',
        'fitnessforall',
        'fitnessforlife',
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
    synonyms: splitList(`
yoga, yoga teacher, yoga instructor, yoga studio, yoga classes, yoga school, yoga coach, yogi,
vinyasa, hatha yoga, yin yoga, ashtanga, hot yoga, yoga retreats, online yoga, restorative yoga`),
    topics: splitList(`
yoga mat, morning flow, breathing, meditation, balance, downward dog, savasana, sun salutation,
stretching, yoga blocks`),
    hashtags: {
      large: ['yoga', 'yogapractice', 'yogalife', 'yogacommunity', 'yogi'],
      medium: ['yogalove', 'yogaforeveryone', 'onthemat', 'yogajourney', 'mindfulmovement'],
      small: ['yogaliving', 'yogaforall', 'yogaeveryday', 'everydayyoga', 'yogainspo'],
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
    synonyms: splitList(`
beauty, skincare, skin care, beauty salon, beautician, beauty therapist, esthetician, aesthetician,
facialist, facials, cosmetics, makeup, make-up, makeup artist, mua, beauty blogger,
skincare and makeup`),
    topics: splitList(`
skincare, makeup, facial, serum, lipstick, foundation, brushes, cleanser, face mask, mascara`),
    hashtags: {
      large: ['beauty', 'beautyindustry', 'beautylife', 'beautyroutine', 'beautycommunity'],
      medium: ['metime', 'beautylover', 'beautylovers', 'selfcare', 'beautytalk'],
      small: ['beautyblog', 'everydaybeauty', 'realbeauty', 'beautyaddict', 'glowup'],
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
    synonyms: splitList(`
hair, hair salon, hairdresser, hairdressing, hairstylist, hair stylist, hair studio, hair care,
haircare, colorist, colourist, hair colorist, hair colourist, mobile hairdresser, balayage, haircuts`),
    topics: splitList(`
haircut, balayage, curls, highlights, blow-dry, bob, braids, updo, layers, hair care`),
    hashtags: {
      large: ['hairsalon', 'hairdresser', 'hairstylist', 'haircare', 'hairdressing'],
      medium: ['salonlife', 'behindthechair', 'hairlove', 'hairstylistlife', 'haircommunity'],
      small: ['hairtalk', 'hairdresserlife', 'localsalon', 'hairstudio', 'stylistlife'],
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
  fashion: {
    name: 'Fashion',
    synonyms: splitList(`
fashion, boutique, clothing, clothes, clothing brand, clothing store, clothes shop,
fashion boutique, fashion blogger, fashion designer, personal stylist, fashion stylist, womenswear,
menswear, vintage clothing, apparel, streetwear`),
    topics: splitList(`
outfit, dress, jeans, knitwear, jacket, shoes, accessories, shirt, bag, coat`),
    hashtags: {
      large: ['fashion', 'style', 'fashioncommunity', 'apparel', 'fashionstyle'],
      medium: ['personalstyle', 'fashionlover', 'everydaystyle', 'fashionlife', 'styleblog'],
      small: ['stylecommunity', 'lovefashion', 'stylediary', 'wardrobe', 'wearwhatyoulove'],
    },
    angles: parseAngles(`
teach: outfit, shopping, wardrobe
Before you buy it, build the outfits
Think of three ways to wear it with things you already own. If that's easy, it will earn its hanger.
If it needs new shoes and a different life, leave it for someone else.

teach: knitwear, sweater, cardigan
Knitwear would rather be folded
Hangers stretch the shoulders, and the weight pulls the whole piece out of shape.
Dry it flat for the same reason, and air it between wears.

teach: jacket, blazer, coat
With jackets, check the shoulders first
On a classic fit, the seam sits right where your shoulder ends. That's the hardest part to alter.
Sleeves and waists are much simpler jobs for a tailor.

teach: jeans, denim
Keep dark jeans dark for longer
Wash them inside out, in cool water and only when they need it.
Then let them air dry, away from direct sun.

teach: fit, dress, size
Sit down in the fitting room
Then reach up, bend and take a few steps. Clothes have to fit the way you move all day.
If you're already tugging at something, try another size, whatever the label says.

engage: vintage, wardrobe
What's the oldest thing you still wear?
There's often one piece that survives every move and every change of taste.
<I'd|We'd> love to hear how it came to be yours.

engage: shoes, outfit, accessories
Shoes first or shoes last?
Some people build the whole outfit from the ground up. Others grab whatever is by the door.
Where does getting dressed start for you?

engage: trend
Which trend did you swear you'd never wear?
And how long did it take before you owned it in two shades?
Wide legs have converted a lot of people.

story: jacket, shirt, memories
Some clothes remember things for us
The jacket from the first day, the shirt from that one great night. Put them on and it all comes back.
No label ever mentions that part.

soft_sell: outfit, styling
Looking for the piece that ties it together?
Tell <me|us> what you're dressing for and what you feel good in, and <I'll|we'll> come back with ideas.
An everyday outfit deserves as much thought as a big event.
`),
  },
  handmade: {
    name: 'Handmade goods',
    synonyms: splitList(`
handmade, handmade goods, crafts, craft, crafter, maker, artisan, handcrafted, handmade gifts,
etsy shop, etsy seller, pottery, ceramics, crochet, knitting, macrame, handmade jewelry,
handmade jewellery, candle making, leatherwork`),
    topics: splitList(`
work in progress, materials, workbench, tools, gift, packaging, details, new piece, market stall,
custom order`),
    hashtags: {
      large: ['handmade', 'handcrafted', 'makers', 'makercommunity', 'supporthandmade'],
      medium: ['madebyhand', 'makersgonnamake', 'shophandmade', 'makerlife', 'handmadewithlove'],
      small: [
        'slowmade',
        'makersmovement',
        'craftcommunity',
        'handmadecommunity',
        'handmadeisbetter',
      ],
    },
    angles: parseAngles(`
teach: details, process, new piece
Why no two handmade pieces match exactly
Materials vary and so does every movement of the hand. Small differences are part of the process.
If you want a close pair, ask for pieces made at the same time.

teach: materials, sample, technique
Test it on a scrap first
A new material or technique rarely behaves as expected. A small sample shows you while it's still cheap.
Label it and keep it. Those samples become your best reference book.

teach: size, shopping
Buying handmade online? Get a ruler out
Close-up photos make size hard to judge. Mark the measurements on paper before you decide.
If you're still unsure, ask for a picture of the piece in someone's hand.

teach: gift, custom order, packaging
A handmade gift needs a head start
Making, finishing and delivery each take time, so mention your date in the very first message.
Add a week to spare. Some steps simply can't be hurried.

teach: work in progress, project, workbench
Leave yourself a note before you stop
Write down the materials, the measurements and the very next step, and keep it with the project.
You'll pick it up in minutes, even if tomorrow turns into next month.

engage: gift, keepsake
What's the best handmade thing you own?
Maybe it's a blanket from a grandparent, or a wonky bowl you wouldn't trade for anything.
<I'd|We'd> love to know who made it.

engage: project, supplies
How many unfinished projects are in your home?
Count the ones in the drawer. And the ones where you only bought the supplies.
Nobody here is in a position to judge.

engage: craft, tools
You wake up brilliant at one craft
Pottery, knitting, woodwork, glassblowing: which one are you choosing?
And what's the first thing you'd make?

story: process, workbench
The hours you can't see in a finished piece
Behind it are the tests, the redone steps and all the earlier attempts that taught the hands what to do.
When it ends up looking effortless, that's the work paying off.

soft_sell: materials, details
Curious about something <I've|we've> made?
Ask about the size, the materials or how to look after it. <I'm|We're> always happy to talk details.
That's the nice thing about handmade: you can go straight to the source.
`),
  },
  art: {
    name: 'Art and illustration',
    synonyms: splitList(`
art, artist, illustrator, illustration, art and illustration, fine art, visual artist, art studio,
drawing, sketching, watercolor, watercolour, oil painting, acrylic painting, portrait artist,
art teacher, paintings`),
    topics: splitList(`
painting, sketchbook, drawing, illustration, portrait, canvas, studio, palette, work in progress,
print`),
    hashtags: {
      large: ['artist', 'artcommunity', 'artistlife', 'artwork', 'visualart'],
      medium: ['artlovers', 'originalart', 'creativelife', 'supportartists', 'artstudio'],
      small: ['workingartist', 'makingart', 'artpractice', 'studiolife', 'independentartist'],
    },
    angles: parseAngles(`
teach: painting, values, contrast
Squint at your work
The details blur and only the big lights and darks remain. If it still reads, the picture is working.
A black and white photo on your phone does the same job.

teach: drawing, portrait, proportions
Something's off, but you can't see what?
Look at the drawing in a mirror. The flipped view reveals slips your eyes had stopped noticing.
It's especially honest about portraits.

teach: sketch, sketchbook, drawing
Try drawing the gaps
Sketch the spaces around and between things, and the subject appears almost by itself.
Your brain has no fixed idea of those shapes, so you have to really look.

teach: palette, paint, illustration
A smaller palette holds a picture together
Pick three hues and mix everything from them. Each mixture will be related to the others.
To quiet one down, add a touch of its opposite before you reach for black.

teach: print, frame, paper
Works on paper like a shady wall
Direct sun can fade pigments, and damp air makes paper ripple.
Frame with acid-free materials and leave a little space between the art and the glass.

engage: museum, painting
Any artwork in the world, yours to keep
Money and museum security are no object. Which one is coming home with you?
And which wall is it going on?

engage: drawing, doodles
What did you always draw as a kid?
Horses, rockets, or a house with the sun tucked into the corner of the page?
<I|We> suspect it still turns up in your doodles.

engage: sketchbook, work in progress
Rough sketch or finished piece?
One shows the thinking and the other shows where it led. Which do you look at for longer?
There's a good case for both.

story: work in progress, canvas, studio
Nearly every piece has an awkward stage
Somewhere in the middle, it looks nothing like the idea. The only way through is another mark.
Quite often, the best part turns up just after the urge to start over.

soft_sell: artwork, painting
Has one of <my|our> pieces stayed in your head?
Tell <me|us> which one. <I'd|We'd> be glad to talk about how it came about and answer any questions.
You don't need to know anything about art to know what you like.
`),
  },
  photography: {
    name: 'Photography',
    synonyms: splitList(`
photography, photographer, photo studio, photography studio, portrait photographer,
portrait photography, wedding photographer, wedding photography, family photographer,
family photography, brand photographer, event photographer, headshots, photo shoots,
lifestyle photographer`),
    topics: splitList(`
portrait, photo shoot, golden hour, camera, landscape, wedding, family photos, studio, light, prints`),
    hashtags: {
      large: [
        'photographer',
        'photographers',
        'photographylovers',
        'photographycommunity',
        'photographylife',
      ],
      medium: [
        'lovephotography',
        'behindthelens',
        'behindthecamera',
        'photographerlife',
        'throughthelens',
      ],
      small: [
        'photographyjourney',
        'photocommunity',
        'photodiary',
        'lifebehindthelens',
        'visualstorytelling',
      ],
    },
    angles: parseAngles(`
teach: light, portrait, window
The best light in your home is by a window
Turn off the ceiling lights and stand at an angle to the glass, just out of direct sun.
A sheet of white card on the other side softens the shadows.

teach: posing, photo shoot, portrait
Never know what to do with your hands?
Give them a job. Hold a jacket, find a pocket or adjust a cuff.
A little movement nearly always looks more natural than holding a pose.

teach: golden hour, sunset, landscape
Why photographers keep checking the sunset time
In the last hour of daylight, the low sun is warmer and softer, and far kinder to faces.
Stuck with midday? Step into the shade and face the open sky.

teach: composition, camera, background
Check the edges before you press the shutter
Run your eye around the frame for clipped feet, stray bags and poles growing out of heads.
One step to the side usually fixes it faster than any edit.

teach: family photos, children
Photograph children from their height
Kneel until the camera is level with their eyes, and the picture steps into their world.
Ask a silly question and you'll get a better smile than “cheese” ever did.

engage: memories, prints
Which photo would you rescue first?
It may be blurry or badly lit, and still be the one you could never replace.
<I'd|We'd> love to hear what's in it.

engage: phone, prints
How many photos are on your phone right now?
Go and check the number. Then, if you're feeling brave, say how many you've printed.
Screenshots count, unfortunately.

engage: camera, family photos
In front of the camera or behind it?
Every family has one person who takes all the pictures and appears in none of them.
Who is it in yours?

story: photo shoot, candid, wedding
The keeper often comes just after the pose
Everyone thinks the picture is done, shoulders drop and somebody laughs.
That's a very good reason to keep the camera up a second longer.

soft_sell: photo shoot, session
Have some pictures in mind?
Tell <me|us> who or what they're of and how you'd like them to feel. A rough idea is enough to start.
If cameras make you nervous, say so. You're in very good company.
`),
  },
  interior: {
    name: 'Interior design',
    synonyms: splitList(`
interior, interiors, interior design, interior designer, interior decorator, interior stylist,
interior styling, home decor, home styling, home staging, homeware, home goods, furniture store,
furniture shop, home furnishings, interior architect`),
    topics: splitList(`
living room, bedroom, kitchen, lighting, sofa, rug, shelves, curtains, paint, mood board`),
    hashtags: {
      large: ['interiordesign', 'homedecor', 'interiors', 'homedesign', 'interiorstyling'],
      medium: ['interiorlovers', 'homestyling', 'homeinterior', 'interiordecor', 'homestyle'],
      small: ['lovewhereyoulive', 'homewithcharacter', 'interiorstyle', 'homeinspo', 'decorinspo'],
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
    synonyms: splitList(`
plants, houseplants, house plants, indoor plants, plant shop, plant store, plant nursery,
plant care, gardening, gardener, garden, garden center, garden centre, plants and gardening,
urban gardening, succulents, horticulture`),
    topics: splitList(`
houseplants, monstera, cuttings, succulents, repotting, garden, seedlings, new leaf, flowers, pots`),
    hashtags: {
      large: ['plants', 'plantcommunity', 'plantlover', 'plantlife', 'plantpeople'],
      medium: ['plantlove', 'plantlovers', 'plantcare', 'greenery', 'plantaddict'],
      small: [
        'plantparent',
        'greenthumb',
        'lifewithplants',
        'plantsmakepeoplehappy',
        'greenfingers',
      ],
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
    synonyms: splitList(`
pets, pet, pet care, pet shop, pet store, pet supplies, pet sitter, pet sitting, dogs, dog,
dog walker, dog walking, dog trainer, dog training, dog groomer, pet grooming, doggy daycare, cats,
cat sitter`),
    topics: splitList(`dog, cat, puppy, kitten, walk, treats, playtime, nap, grooming, toys`),
    hashtags: {
      large: ['pets', 'petfamily', 'petlovers', 'petcommunity', 'animallovers'],
      medium: ['petcare', 'petlife', 'petparents', 'petlove', 'furryfriends'],
      small: ['lifewithpets', 'petowners', 'petpeople', 'fourleggedfamily', 'petsarefamily'],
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
    synonyms: splitList(`
parenting, parent, parenthood, motherhood, fatherhood, family life, family blog, family blogger,
mom blogger, mum blogger, dad blogger, mom life, mum life, dad life, parenting coach, toddlers,
raising kids`),
    topics: splitList(`
playtime, bedtime, family time, toddler, baby, toys, crafts, school morning, playground, story time`),
    hashtags: {
      large: ['parenting', 'familylife', 'parenthood', 'parents', 'parentcommunity'],
      medium: ['parentingjourney', 'parentlife', 'raisingkids', 'lifewithkids', 'honestparenting'],
      small: [
        'everydayparenting',
        'parentingmoments',
        'realfamilylife',
        'realparenting',
        'parentinglife',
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
  travel: {
    name: 'Travel',
    synonyms: splitList(`
travel, travel blog, travel blogger, travel agent, travel agency, travel advisor, travel planner,
travel creator, travel writer, tour operator, tourism, backpacking, solo travel, traveling,
travelling, trip planning`),
    topics: splitList(`
beach, city break, mountains, road trip, sunset, hotel, packing, old town, local food, view`),
    hashtags: {
      large: ['travel', 'traveling', 'travelcommunity', 'travelers', 'travellife'],
      medium: ['wanderlust', 'travellover', 'traveldiaries', 'travelmore', 'travelstories'],
      small: ['traveljournal', 'traveladdict', 'lovetotravel', 'seetheworld', 'travelbug'],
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
    synonyms: splitList(`
real estate, real estate agent, real estate agency, real estate broker, realtor, realty,
estate agent, estate agents, estate agency, property, property agent, property consultant,
property sales, buyer's agent, listing agent, homes for sale`),
    topics: splitList(`
house, apartment, new listing, viewing, keys, kitchen, garden, floor plan, front door, moving day`),
    hashtags: {
      large: ['realestate', 'property', 'realestateagent', 'realtor', 'realestatelife'],
      medium: ['newhome', 'househunting', 'homes', 'realtorlife', 'homeownership'],
      small: ['localrealestate', 'localagent', 'dreamhome', 'homesweethome', 'homebuying'],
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
    synonyms: splitList(`
marketing, digital marketing, marketing agency, marketing consultant, marketer, social media,
social media manager, social media marketing, content marketing, content strategist, copywriter,
copywriting, branding, brand strategist, advertising, email marketing`),
    topics: splitList(`
content plan, branding, website, newsletter, strategy, analytics, campaign, workshop, desk,
copywriting`),
    hashtags: {
      large: ['marketing', 'digitalmarketing', 'marketers', 'marketingcommunity', 'marketinglife'],
      medium: [
        'businessgrowth',
        'smallbusinessmarketing',
        'marketingstrategy',
        'onlinemarketing',
        'brandbuilding',
      ],
      small: [
        'marketingtalk',
        'marketingtips',
        'marketingmadesimple',
        'marketingmatters',
        'modernmarketing',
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
    synonyms: splitList(`
books, book, reading, books and reading, bookshop, bookstore, bookseller, book blog, book blogger,
bookstagram, booktok, book club, book reviews, library, librarian, literature, used books`),
    topics: splitList(`
books, bookshelf, novel, current read, book stack, reading nook, book club, paperback, poetry,
book cover`),
    hashtags: {
      large: ['books', 'bookcommunity', 'booklover', 'reading', 'readers'],
      medium: ['bookish', 'bookworm', 'booklovers', 'booknerd', 'readinglife'],
      small: ['booktalk', 'readingcommunity', 'booklife', 'bookchat', 'bibliophile'],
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
};
