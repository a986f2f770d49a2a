import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | cater*, deli, food*, cake*, pizz*, butcher*, bbq, chocolat*, gelat*, ice cream, bar, pub, hotel

sourdough, levain
Good sourdough can't be rushed
Crust or crumb: which part of a sourdough do you go for first?
All it needs is a thick slice and some salted butter.
Flour, water, salt and time. It still feels a little like magic.
Let a loaf cool fully before you slice it, or the crumb turns gummy.

bread, loaf, loaves, baguette, focaccia, ciabatta
Nothing beats fresh bread
Who gets the end of the loaf at your house?
Good bread turns the simplest dinner into a proper meal.
The smell of warm bread never gets old.
Keep bread out of the fridge, where it goes stale faster. Slice and freeze it instead.

croissant, pain au chocolat, pastry, pastries, danish
Pastry worth the crumbs
Which pastry do you reach for first?
Add a coffee and the morning is off to a very good start.
Every flaky layer is a fold, a rest and a lot of patience.
A few minutes in a warm oven brings a day-old pastry back to life.

cinnamon bun, cinnamon roll, cardamom bun, sticky bun
Sticky fingers are part of the deal
Do you unroll your bun or bite straight in?
Just add a coffee.
You can smell them long before you see them.
Warm a bun under foil, so that it softens without drying out.

cake, cheesecake, banana bread
There's always room for cake
Which cake could you never say no to?
An ordinary afternoon is reason enough.
The best part is always the moment the first slice comes out.
Warm the knife in hot water and wipe it between cuts for clean slices.

cookie, brownie, blondie, doughnut, donut, muffin, macaron, cupcake, flapjack
Your sweet tooth will want to see this
Which sweet treat can you never resist?
One for now and one for later is a perfectly sensible plan.
Small treats have a way of rescuing a whole afternoon.
Let bakes cool completely before you box them, or the steam turns them soggy.

dessert, tiramisu, cobbler, crumble, strudel
Leave room for this
Which dessert do you always order?
Go on, get a spoon.
Somehow there's always room for dessert.
A pinch of salt brings out the best in anything sweet.

cheese, cheese board
Calling all cheese lovers
Which cheese disappears first at your house?
Just add good bread.
One more little slice is never the last.
Take cheese out of the fridge a while before serving.

sushi, sashimi
Chopsticks at the ready
What's your go-to sushi order?
One piece is never enough.
So much care goes into a single bite.
Dip the fish in the soy, not the rice.

smoothie, milkshake, juice
Grab a straw
What goes into your perfect blend?
It's a treat you can take with you.
That first cold sip is the best one.
Frozen fruit chills a drink without watering it down.

lunch
What's for lunch?
What's your go-to lunch?
You deserve a real lunch break.
A good lunch can rescue a whole day.
Decide on lunch before you get hungry.

vegetables, fruit, seasonal eating
Fresh is hard to beat
What do you wait all year to taste?
Good produce needs very little help.
Every season has something worth waiting for.
Buy what's in season, then pick the recipe.

pancake, waffle, crepe, french toast
It all comes down to the toppings
What's your perfect topping?
Some mornings deserve a stack and a slow start.
A sizzling pan has a way of bringing everyone to the kitchen.
Keep the first ones warm on a rack in a low oven, so everyone eats together.

chocolate, praline
This one's for the chocolate lovers
Dark, milk or white: where do you stand?
Nobody needs a reason for chocolate.
Few things quiet a room like good chocolate.
Chocolate tastes fuller at room temperature than straight from the fridge.

coffee, espresso, latte, flat white, cappuccino, cold brew, cortado, mocha, single origin, pour over, americano
Coffee people, this one's for you
What's your usual coffee order?
A good coffee is the easiest upgrade your day can get.
That first sip is still the best ten seconds of the day.
Store coffee beans airtight, somewhere cool and dark, and grind just before you brew.

matcha, matcha latte
Calling all matcha lovers
Do you take your matcha hot or iced?
Smooth, green and a good reason to take a proper break.
There's something calming about all that whisking.
Sift matcha first and use hot water, never boiling, to keep it smooth.

tea, chai, chai latte, hot chocolate
Something to wrap your hands around
What's in your mug when you need a break?
Ten quiet minutes and a good cup can fix a lot.
Some of the best conversations start with a full mug.
Warm the mug with hot water first and your drink stays hot for longer.

wedding cake, birthday cake, celebration cake, custom cake
Big days call for cake
What's the best cake you've ever had at a party?
Every celebration needs something to gather around.
Hours of detail, gone in minutes. That's the best review there is.
Carry a cake on the flat floor of the car, never on a sloping seat.

afternoon tea, cream tea, scone
Put the kettle on
Who would you split a plate of scones with?
It's the nicest way to make an afternoon last.
Nobody has ever managed to eat a scone in a hurry.
Handle scone dough as little as you can, and it bakes lighter.

pie, tart, quiche, sausage roll, pasty, pasties, mince pie
It's all about the crust
Filling or crust: which matters more?
Just try getting it home without a bite missing.
Pastry asks for cold hands and a lot of patience.
Reheat pastry in the oven. The microwave turns it soft.

seafood, oysters, mussels, scallops, crab, lobster
Seafood lovers, this way
What's the best seafood you've ever had, and where?
It's the next best thing to a day by the sea.
The better the catch, the less it needs.
Keep fresh seafood very cold, and enjoy it the day you buy it.

brunch, breakfast
Worth getting out of bed for
What's your dream breakfast order?
Bring an appetite and someone you like talking to.
A slow start with a full plate is hard to beat.
Take scrambled eggs off the heat just before they look done. They finish on the plate.

pizza
Pizza is always the answer
Which topping would you defend to the last slice?
That's dinner decided.
Nobody stays in a bad mood once the pizza arrives.
Reheat a slice in a dry pan with a lid on, and the base comes back crisp.

pasta, lasagne, lasagna, gnocchi, ravioli, spaghetti, carbonara
Pasta is always a good idea
If you could keep only one pasta dish forever, which would it be?
Comfort food doesn't get much more convincing.
A table goes quiet very quickly once the pasta lands.
Keep a cup of the cooking water. A splash makes any sauce cling.

soup, stew, broth, ramen, curry, noodles
Comfort comes in a bowl
What's your ultimate comfort meal?
It's the kind of bowl you scrape clean.
Some things only get good by simmering.
If a pot tastes flat, try a squeeze of lemon or lime before more salt.

burger, sandwich, toastie, taco, bagel, burrito
Best eaten with both hands
Which filling or topping is non-negotiable for you?
Come hungry, and keep a napkin close.
The messy ones are usually the ones you remember.
Keep wet fillings in the middle, so nothing goes soggy before the last bite.

salad, veggie bowl
Salad, but worth craving
What turns a salad into a real meal for you?
Fresh, crunchy and far from an afterthought.
Good ingredients need very little help.
Dry the leaves well and dress them at the last minute, so they stay crisp.

steak, sunday roast, brisket, ribs, bbq, lamb, roast chicken
Bring your appetite
Which side dish has to be on the plate?
It's the kind of meal you plan the rest of the day around.
The waiting is the hardest part, and it's always worth it.
Let meat rest before you carve it, so the juices stay in.

ice cream, gelato, sorbet
One scoop or two?
What's your go-to order?
It's always the right weather for a scoop.
Nobody has ever looked stressed holding a cone.
Dip the scoop in hot water first for smooth, round scoops.

meal prep, leftovers, batch cooking, freezer meal, overnight oats, sheet pan dinner
Future you says thanks
What would you happily eat three days running?
A little effort now buys you an easier week.
Opening the fridge to a finished meal feels like a gift.
Label every container with the date, and pack sauces separately.

stollen, panettone, gingerbread
A taste of the holidays
Which festive treat do you wait all year for?
All it needs is something warm to drink.
One whiff and it feels like December.
Wrap it well, and it keeps for much longer.

dumplings, pierogi, gyoza, bao
One is never enough
Which filling do you go for first?
Good for sharing, at least in theory.
They take ages to fold and seconds to disappear.
Use a little less inside, and they seal far better.

oat milk, almond milk
How do you take yours?
What goes in your cup?
Your coffee should be just how you like it.
Few things divide coffee drinkers like this.
Shake the carton well before you pour.

air fryer, slow cooker
Let the gadget do the work
What's the best thing you've made in yours?
Dinner just got a little easier.
It has more than earned its counter space.
Resist overfilling it, so everything cooks evenly.

chilli oil, chili oil, hot sauce
Bring on the heat
How spicy is too spicy?
A little wakes up the whole plate.
Sooner or later it ends up on everything.
Start with a drop. You can always add more.

kimchi, sauerkraut, fermenting
Time does the cooking
What would you eat it with?
A little tang lifts a whole meal.
Waiting on the jar is the hardest part.
Keep everything under the brine.

risotto, paella, biryani
Rice at its very best
What has to be in yours?
This is one to linger over.
Some dishes simply refuse to be rushed.
Let it rest a few minutes before serving.

pumpkin, butternut squash
Bring on the cooler days
Sweet or spicy: how do you like it?
It's comfort in its simplest form.
Some things just taste like a change of season.
Roasting brings out far more than boiling does.

new menu, specials board
Decisions, decisions
Do you try something different or stick to your usual?
Your next regular order could be on there.
A lot of tasting happens before a dish makes the cut.
Can't choose? Order two and share.

# restaurant, cooking, cafe | bar, pub, wine*, vineyard, cocktail*, brew*, beer, distill*, bartend*

wine, prosecco
Something good for your glass
Red, white or sparkling?
Good company is the only other thing it needs.
Every bottle carries a place and a year with it.
Most reds taste better slightly cool, and most whites a little less cold.

cocktail, mocktail, spritz, negroni, margarita, gin
Raise a glass to this
What's your go-to drink order?
It's a very good way to start an evening.
The sound of ice in a glass means the day is done.
Use plenty of ice. A full glass melts more slowly and keeps the drink balanced.

beer, ipa, lager, stout, pale ale
Beer lovers, take note
Hoppy, malty or crisp: what do you reach for?
It tastes best with friends and no plans.
A lot of waiting goes into one good glass.
Pour beer into a glass. Much of what you taste is aroma.

# | bee, bees, beekeep*, honey, apiar*, farm*

honey
All thanks to the bees
Honey on toast, in tea or straight off the spoon?
One spoonful on warm toast and you'll understand.
Every jar tastes of the flowers the bees found.
Honey that has set is still good. Stand the jar in warm water and it turns runny again.

bees, hive, swarm, queen bee
Never a dull day with bees
What have you always wanted to know about bees?
It all starts with well-kept bees.
You can watch a hive for years and still be surprised.
A shallow dish of water with pebbles in it gives bees a safe place to drink.

# | butcher*, farm*, grocer*, greengrocer*, deli, orchard

sausages, bacon
Get the pan ready
Ketchup, mustard or nothing at all?
That's the weekend breakfast taken care of.
No alarm clock works as well as that sizzle.
Cook over a medium heat and take your time, so the fat renders and nothing burns.

strawberries, strawberry, raspberries, blueberries, cherries
This is what summer tastes like
Does fresh fruit ever make it home uneaten?
The season is short, so enjoy it while it's here.
Stained fingers are the sign of a good day.
Wash soft fruit just before you eat it, and it keeps for longer.

eggs
All credit to the hens
Fried, poached or scrambled?
That's breakfast taken care of.
Collecting them never quite loses its charm.
The freshest ones hold their shape best in the pan.

# fitness | crossfit, strength, coach*, physio*, sport*, run*, box*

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

rest day, recovery, deload
Rest is part of the plan
What does your rest day look like?
A good plan leaves room to recover.
Easing off can be the hardest part.
Schedule rest like you schedule training.

warm up
Start your session right
Do you warm up, or skip it and hope?
A few minutes is all it takes.
The first few minutes set the tone.
Start with easier versions of the moves you'll train.

protein
Fuel for the work you do
What's your go-to source of protein?
Eating well can be simple.
Training is only half the story.
Plan a meal around the protein, then add the rest.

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

sore legs, sore muscles, soreness, doms
The day after always tells
What helps you bounce back?
A good plan leaves room to recover.
Suddenly every staircase feels personal.
Keep moving gently, and let the next hard session wait.

motivation, consistency
Starting is the hard part
What gets you out the door?
It's easier with someone in your corner.
The mood usually turns up ten minutes in.
Make the goal small enough for a bad day.

plateau
Progress isn't a straight line
What got you moving again?
A fresh pair of eyes can help.
Everyone who trains hits one eventually.
Check your sleep and food before you add more work.

hyrox, race day
See you at the start line
Which part are you dreading most?
A date on the calendar changes how you train.
Months of work go into one big effort.
Stick to the shoes and food you've trained with.

spin class, indoor cycling
Saddle up
Sprints or climbs?
You set the resistance, so go at your own pace.
The right song gets you through anything.
Set the saddle at about hip height.

# yoga, fitness | pilates, physio*, wellness, wellbeing, mindful*, dance*

stretching, mobility, flexibility, hip opener, morning stretch
Your body will enjoy this one
Where do you feel tightest: hips, shoulders or back?
You don't have to be flexible to begin.
A little more room shows up when you stop forcing it.
Ease into a stretch as you breathe out, and stop well before it hurts.

yoga, vinyasa, yin, sun salutation, downward dog, down dog
Make some room for your mat
Which pose do you always look forward to?
No need to touch your toes. Just bring yourself.
The mat feels different every day, and that's the point.
Bend your knees as much as you need. A long spine matters more than straight legs.

pose, headstand, backbend
It looks different on everyone
Which pose are you working on?
There's a version for every body.
No two days on the mat feel alike.
If you can't breathe smoothly, ease off a little.

meditation, breathwork, sound bath, savasana
Take one slow breath first
When did you last have five quiet minutes?
Give yourself a little time to just breathe.
It gets surprisingly quiet once you stop rushing.
A wandering mind is normal. Noticing it and coming back is the practice.

pilates, reformer, barre
Small moves, serious work
Which move looks easy and really isn't?
All you need to bring is a little curiosity.
The tiniest movements are always the ones you feel tomorrow.
Go slower than you think you should. Control matters more than range.

restorative, yoga nidra, legs up the wall
Permission to slow down
Which is harder: keeping still or switching off?
There's nothing to achieve here.
Doing less takes a surprising amount of practice.
Keep a blanket close, because you cool down quickly.

back pain, lower back, neck pain, posture
Your body is talking
What helps you feel better?
You don't have to figure it out alone.
It's easy to ignore until it isn't.
Change position often, and get lasting pain checked.

pelvic floor
Strength you can't see
What do you wish you'd been told sooner?
No question is too awkward.
It does so much and gets so little credit.
Learning to relax it matters as much as the squeeze.

# hair | barber*, hair*, braid*, wig*

balayage, highlights, blonde, toner, brunette, copper
Hair that catches the light
Would you go lighter, darker or warmer next?
Bring a photo of the shade you keep saving.
The first look in the mirror is the best part of the day.
Wash in lukewarm water to keep the tone fresh for longer.

haircut, bob, bangs, fringe, pixie, layers, big chop, wolf cut
Nothing resets you like a haircut
Which style have you always wanted to try?
That change you keep thinking about might really suit you.
People walk out a little taller after a good cut.
Bring photos of hair with a texture like yours. They say more than any description.

braids, cornrows, locs
Worth every hour in the chair
Which style are you trying next?
Wake up with your hair already done.
It all starts with a clean part.
Sleep in a satin bonnet to keep frizz down.

curls, curly hair, perm, diffusing
Let the curls do their thing
What's the one step your curls can't do without?
Curls look their best when they're understood.
No two curl patterns ever behave the same.
Apply product to soaking wet hair, then leave it alone until it's dry.

beard, hot towel shave
Time to look sharp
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

extensions
Why wait for it to grow?
Would you go for length or volume?
A big change doesn't have to take years.
That first look in the mirror is the best part.
Sleep in a loose braid to prevent tangles.

wash day, hair mask, split ends
Show your hair some love
Which step do you never skip?
A little care goes a long way.
Your ends always tell the truth.
Squeeze wet hair dry instead of rubbing it.

updo, bridal hair, wedding hair
Hair for the big occasions
Sleek or soft and undone?
It's one less thing to think about on the day.
There are always more pins in there than you'd guess.
Wear a top that buttons up to your appointment.

blowout, blow dry, waves
A very good hair day
Sleek or full of volume?
You don't need an occasion.
It's impossible not to give it a swish.
Let hair cool fully before you touch it.

grey hair, gray hair, grey blending, gray blending
Silver linings
Cover it, blend it or let it shine?
The change can be as gradual as you like.
No two silvers are the same shade.
Go easy on the purple shampoo.

# beauty | nail*, lash*, brow*, spa, massage*, esthetic*, aesthetic*, makeup

nails, manicure, pedicure, biab, acrylics, gel set, french tips, nail art
Nails you'll keep looking at
Do you like your nails short and simple, or long and bold?
Fresh nails make even a coffee cup look good.
It's a tiny canvas, and there's always something new to try.
Use cuticle oil every day, and wear gloves for the dishes.

lashes, lash lift, brows, brow lamination
Small change, big difference
Which do you notice first: lashes or brows?
It's one less thing to do in the mirror each morning.
The tiniest details change a whole face.
Brush them through gently with a clean spoolie each morning.

facial, skincare, serum, cleanser, moisturiser, moisturizer, retinol
Give your skin some time
Which step of your routine do you never skip?
Think of it as time that's only for you.
Skin likes patience more than anything in a bottle.
Add one new product at a time, so you can tell what suits your skin.

sunscreen, spf
The step not to skip
Do you wear sunscreen every day?
The best one is the one you'll wear.
It's the least glamorous step, and it matters.
Don't forget your ears, neck and hands.

makeup, lipstick, foundation, eyeliner, blush, glam, mascara, concealer
Makeup that still feels like you
If you could keep just one makeup product, which would it be?
The right look should feel as good as it photographs.
The moment someone sees the finished look never gets old.
Build in thin layers, and check the result in daylight.

massage
Drop your shoulders for a second
Where do you carry tension: neck, shoulders or back?
You don't need a reason to take some time out.
You can hear the moment someone finally relaxes.
Speak up about the pressure at any point. It makes for a better massage.

dry skin, winter skin, skin barrier
Be gentle with your skin
What has helped yours most?
The right routine can be a simple one.
That tight feeling is hard to ignore.
Wash with lukewarm water, and apply cream while still damp.

acne, breakouts, rosacea
Skin doesn't have to be perfect
Which advice has actually helped you?
Good care starts with listening.
Some skin days are harder than others.
Keep things gentle, and see a doctor if it persists.

waxing, ingrown hairs
Here's to smoother skin
What have you always wanted to ask?
A little know-how makes all the difference.
Everyone wonders, and hardly anyone brings it up.
Wear something loose after hair removal.

self care
Put yourself on the list
What helps you switch off?
You don't have to earn a break.
Sometimes ten quiet minutes is all it takes.
Put it in the calendar like any other plan.

# | tattoo*, ink, pierc*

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

# handmade | potter*, ceramic*, candle*, soap*, jewel*, wood*, carpent*, knit*, crochet*, sew*, gift*

mug, glaze, kiln, pottery, ceramics, clay, stoneware, vase
It all starts with a lump of clay
Do you go for matte or glossy?
Handmade pieces make everyday moments feel a bit special.
Opening the kiln is a surprise every single time.
Avoid sudden temperature changes, which can crack ceramics.

candle
Set the mood
Which scent feels most like home to you?
It's the quickest way to make a room feel like evening.
A scent can bring back a whole place in a second.
Trim the wick before each burn for a cleaner, steadier flame.

soap, bath bomb
A small luxury for every day
Fresh, floral or woody: which scents do you pick?
It makes an easy gift, if you can part with it.
The whole room smells wonderful on making days.
Store soap and bath treats somewhere dry, and they last much longer.

earrings, necklace, bracelet, pendant, jewellery, jewelry, silver ring
The detail that makes the outfit
Do you wear gold, silver or both?
Small enough for every day, special enough to give.
Tiny pieces end up carrying the biggest memories.
Let perfume and lotion dry before you put a piece on, to keep its shine.

knitting, crochet, yarn, embroidery, quilt, macrame, sewing
Made one stitch at a time
Do you finish one project at a time, or keep five on the go?
You can feel the hours in something made by hand.
It grows so slowly, and then suddenly it's finished.
Get enough material for the whole project at once, because dye lots vary.

oak, walnut, woodwork, chopping board, cutting board
No two grains are the same
Light wood or dark wood?
Real wood only gains character with use.
The grain only shows itself once the finish goes on.
Wipe spills quickly and keep wood away from radiators.

weaving, loom
Over, under, repeat
Neutrals or brights?
You can feel the hours in every piece.
The rhythm is half the pleasure.
Leave a little slack in each row to keep the edges straight.

packing orders, happy mail
Wrapped with care
Do you open parcels neatly or tear right in?
Few things beat a package with your name on it.
Every label is a real person, and that never gets old.
Shake the box gently. Nothing should move.

# art, handmade | illustrat*, printmak*, mural*

painting, watercolour, watercolor, gouache, mural
Every brushstroke counts
What do you notice first when you look at a painting?
The right piece changes how a whole room feels.
Knowing when to put the brush down is the hardest part.
Step back often and squint. Problems with light and dark show up at once.

sketch, sketchbook, drawing, illustration, doodle
It all begins with one line
What did you love to draw as a kid?
There's nothing quite like something drawn by hand.
Some ideas only show up once the pencil is moving.
Look at a drawing in a mirror to spot what's off.

art print, prints, linocut, poster
Got an empty wall?
Would you hang a gallery wall or one big piece?
That bare spot on the wall has waited long enough.
Seeing the work on real paper never gets old.
Hang prints at eye level and away from direct sun.

sticker, greeting card
Small, but full of character
What would you like to see next?
It's an easy way to make someone smile.
The smallest designs take the most thought.
Print a design at actual size before you finish it.

commission, custom order
Made for exactly one person
What would you have made just for you?
A rough idea is all it takes to begin.
Turning someone's idea into a real thing is a special kind of trust.
Send reference pictures and your deadline with the first message.

art block, creative block
When the page stays blank
What gets you going again?
Sometimes a small nudge is all it takes.
Ideas never turn up on demand.
Doodle for ten minutes with no plan to show anyone.

charcoal drawing, oil pastel
Worth the messy hands
Bold lines or soft smudges?
You can see every mark of the hand.
Half of it ends up on your fingers.
Rest your hand on scrap paper as you work.

# photography | photo*, video*, film*

wedding, elopement, engagement shoot
The day goes fast. The photos stay.
Do you prefer posed portraits or candid moments?
You enjoy the day, and the pictures keep it.
The best frames happen between the planned ones.
Leave a little spare time around the portraits, so nothing feels rushed.

portrait, headshot, family shoot, mini session, newborn, photoshoot
Get in the picture
When did you last have a photo of yourself that you loved?
Years from now, you'll be so glad you have these photos.
The real smile usually comes right after the posed one.
Wear something that you already feel good in. Comfort shows on camera.

film photography, film camera
Every frame counts
Have you ever shot a roll of film?
Nothing else looks quite like film.
Waiting for the scans is half the fun.
Note your settings, so each roll teaches you something.

cameras, lens, lenses
It's all in how you look
What do you never tire of shooting?
The moment passes, and the picture stays.
The world looks different through a viewfinder.
Stick to one focal length for a whole day.

long exposure, night sky
Patience makes the picture
What would you stay up late to shoot?
It shows what the eye alone can't.
You never quite know until the shutter closes.
Use a tripod and a timer to keep things sharp.

# fashion | vintage, thrift*, cloth*, tailor*, boutique, stylist

dress, skirt, outfit, capsule wardrobe
Getting dressed just got easier
Which piece do you reach for when nothing else feels right?
The best pieces are the ones you can't stop wearing.
The right outfit changes how you walk into a room.
Before you buy, think of three things you'd wear it with.

shoes, boots, sneakers
Start from the ground up
Which ones do you wear the most?
The right pair makes the outfit.
Everyone has a pair they can't part with.
Try shoes on late in the day, when feet are biggest.

handbag, tote, purse
The finishing touch
What do you never leave home without?
A good bag goes everywhere with you.
A whole life fits into one bag.
Stuff a bag before storing it to keep its shape.

jeans, denim
Good denim only gets better
How do you like your jeans: wide, straight or skinny?
The right fit goes with nearly everything you own.
Everyone has that one pair they can't give up.
Wash denim cold, inside out and as rarely as you can.

knitwear, sweater, jumper, cardigan, coat, jacket, scarf
It's all in the layers
Which layer do you live in when it gets cold?
One good layer pulls a whole outfit together.
Some pieces feel familiar from the first wear.
Fold knits and hang coats, and both will keep their shape.

vintage, thrift, thrifted, secondhand, preloved
The best finds have a past
What's your best secondhand find ever?
You won't see it on everyone else.
Half the fun is wondering where it's been.
Go by measurements, because older size labels run very differently.

# | music*, band, singer*, guitar*, piano*, dj, songwrit*, podcast*

song, new single, first single, debut single, album, ep, new track
Turn this one up
Which song have you had on repeat lately?
It sounds best with headphones and no distractions.
A song never feels finished until someone else hears it.
Adding a song to your own playlist is one of the best ways to support an artist.

guitar, piano, chords, scales, singing
Music rewards a little every day
Which song would you most love to learn?
It's never too late to start.
One day the hard part simply plays itself.
Work on the tricky bar slowly on its own before you play the whole piece.

# | gam*, stream*, twitch, esports

stream, streaming, livestream
It's more fun with chat
Are you a chatter or a lurker?
Bring snacks. Lurkers are always welcome.
The best moments on stream are never the planned ones.
Turn on notifications and you'll catch the start.

# plants, interior | flor*, flower*, garden*, landscap*, farm*, allotment

monstera, pothos, philodendron, houseplant, fern, fiddle leaf, calathea, moss pole, aerial roots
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

orchid
Worth the wait
Have you ever had an orchid bloom again?
One orchid can lift a whole room.
A new flower spike is always a thrill.
Water when the roots look silvery, and drain well.

gnats, aphids, spider mites, thrips
The guests nobody invited
What has worked for you?
Pests are easier to beat early.
Every plant lover meets them eventually.
Move any affected plant away from the rest, then check the others.

repotting, repot, rooted cuttings, propagation
It's all happening at the roots
Which plant would you love a cutting of?
Healthy roots are where every good plant starts.
The first tiny root is always a thrill.
Go up just one pot size at a time, and always choose one with a drainage hole.

bouquet, flowers, peonies, peony, tulips, red roses, dozen roses, dahlias, sweet peas, sunflowers, ranunculus
Flowers need no occasion
Which flower makes you stop every time?
Someone you know would love these. It might be you.
They don't last forever, which is half their charm.
Trim cut stems at an angle and change the water every other day.

wreath
Give your front door some love
Do you like a wreath neat and classic, or wild and full?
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

roses
A classic for a reason
Which shade would you pick?
You don't need an occasion.
It's hard to walk past without leaning in.
Always cut with a clean, sharp blade.

dried flowers
Flowers that stick around
Natural tones or something brighter?
No watering required.
They have a quiet charm all their own.
Keep them away from damp and direct sun.

overwatering, root rot, yellow leaves
Your plant is telling you something
Have you ever brought one back from the brink?
A small change is often all it takes.
It happens to the best of us.
Feel the soil first, and make sure the pot can drain.

spring bulbs, daffodils, snowdrops
A promise of spring
Which bloom do you look for first?
Here's something to look forward to.
Those green shoots are a thrill every year.
Plant bulbs about three times as deep as they are tall.

pruning, deadheading
A snip in time
Are you cautious or ruthless?
A tidy-up now pays off later.
The first cut always takes some nerve.
Start with anything dead or damaged.

composting, compost heap
Nothing goes to waste
What goes into yours?
Good gardens start with good soil.
Scraps turning into soil still feels like magic.
Too wet? Mix in some torn cardboard.

# interior | renovat*, build*, decorat*, carpent*, tiler, tiling, painter, plaster*, furniture, joiner*, contractor

kitchen
Everyone ends up in the kitchen
What's the one thing your dream kitchen must have?
A kitchen that works makes every day easier.
It's the room where most of life happens.
Look at counter space and storage first. They matter longer than any finish.

living room, bedroom, sofa, rug
A room you'll want to stay in
What would you change first at home?
Home should feel good the moment you walk in.
A room comes alive once people start living in it.
Mark out furniture on the floor with tape before you commit.

gallery wall, shelf styling, shelves
Put what you love on show
What has pride of place in your home?
It's an easy way to make a room yours.
It's never quite finished, and that's the fun.
Place the biggest piece first, then work around it.

paint, wallpaper, lighting, lamp
Change the mood of a whole room
Do you like a room light and airy, or dark and moody?
One change can make a familiar room feel new.
The same room looks different every hour of the day.
Check any choice in the room itself, in daylight and again at night.

hallway, entryway
Home starts at the door
What always piles up in yours?
Even a tight space can feel welcoming.
The smallest space often works the hardest.
A large mirror adds both light and depth.

pantry, storage ideas, small spaces
A place for everything
On display or behind closed doors?
Tidy is easier when the space works.
Every inch has a job to do.
Keep what you use daily within easy reach.

home office, reading nook
A corner of your own
What would yours have to include?
It doesn't take a whole room.
Everyone needs a spot to settle into.
Start with the light and a good chair.

# realEstate | mortgage*, letting*, propert*

new listing, just listed, open house, for sale, new to market
Could this be the one?
What's top of your list in a next home?
Photos only tell you so much. It's worth seeing in person.
People often know within a minute of walking in.
Visit the street at a different time of day before you decide.

mortgage, closing costs, stamp duty
Know your numbers
Which cost of buying surprised you most?
It's less daunting once it's explained.
The asking price is only part of the story.
Add up every fee before you set your budget.

first time buyer, first home, house hunting
Your first home, one step at a time
What do you wish you'd known before house hunting?
No question is too basic when it's your first time.
Getting the keys is a moment nobody forgets.
Write down your must-haves before the first viewing.

home staging, curb appeal, kerb appeal
First impressions count
What do you notice right away at a viewing?
Small changes help buyers picture it.
People make up their minds surprisingly fast.
Walk up to your own door as a buyer would.

valuation, appraisal
More than a gut feeling
What matters more: location or condition?
Decisions are easier with a clear number.
Memories never show up in the figures.
Compare sold prices, not asking prices.

moving day, downsizing
One box at a time
What would you unpack first?
A good plan takes out much of the stress.
Nobody knows how much they own until they move.
Keep chargers, keys and paperwork with you.

house, cottage, bungalow
What makes a place feel like home?
What would be top of your wish list?
The right place is worth the search.
Every front door has a story behind it.
Visit at different times of day before you decide.

# | plumb*, heating, gas, hvac, electric*, handyman, roof*, builder*, contractor, tiler, bathroom*

boiler, radiator, heating, furnace
A warm home is no accident
When does the heating go on in your home?
A planned visit is much nicer than an emergency one.
Nobody thinks about heating until it stops.
Test the heating before the cold arrives, while there's still time to fix things.

bathroom, wet room, ensuite
Better mornings start here
Would you rather have a long bath or a great shower?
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

frozen pipes, burst pipe
Cold weather is hard on pipes
Do you know where to turn off your water?
A little prevention saves a lot of mopping.
It never happens at a convenient time.
Insulate any pipe that runs through an unheated space.

# pets | dog*, cat, cats, vet*, groom*, pupp*, animal*

puppy, puppies, pup
Life with a puppy
What did your dog chew first?
The puppy days go fast, so make the most of them.
They're only this small for about five minutes.
Keep training sessions short, and end while it's still fun.

dog, leash, walkies, spaniel, labrador, cockapoo
Dog people will understand
What's the funniest thing yours does?
Your dog would definitely vote yes.
Dogs make an ordinary day feel like an event.
Reward what you like the moment it happens, so your dog knows what earned it.

cat, kitten
Cat people will understand
Where's the oddest place yours likes to nap?
Subject to your cat's approval, of course.
Being chosen by a cat never stops feeling special.
Let a cat come to you first. It's the quickest way to make friends.

grooming, groom, matting, deshed
Fresh coat, happy pet
Bath time at your place: easy, or a full drama?
A comfortable coat makes for a happier pet.
They always seem to know how good they look.
Brush right down to the skin, especially behind the ears and under the legs.

horse, pony, ponies, foal
Horse people will understand
What's your best memory from the stables?
Everything else can wait at the gate.
One soft nicker makes the whole day.
Watch the ears. They tell you a lot.

birds, parrot, budgie
Big character, small feathers
Which call would you know anywhere?
They're always worth a second look.
The longer you watch, the more you notice.
Change their drinking water every day.

rabbit, bunny, guinea pig
Small pet, big opinions
Which snack does yours come running for?
Little ones deserve the best too.
One rustle of a bag and you have company.
Keep fresh hay available at all times.

senior dog, senior cat
Old friends are the best friends
What do you love most about yours?
They've earned every comfort.
The pace slows down, and the love doesn't.
Put rugs on slippery floors to help them get around.

muddy paws, muddy dog, zoomies
Somebody had a great time
How much chaos does yours cause?
A happy pet is worth the mess.
Not a trace of regret on that face.
Keep an old towel by the door and the floor clear.

# parenting | child*, kids, nanny, daycare, nursery, doula, baby

potty training
One day at a time
What helped most with potty training?
A little support goes a long way.
You never expected to cheer this much.
Pack more spare clothes than you think you need.

screen time
Five more minutes?
What are the screen rules at your house?
Every family finds its own balance.
Turning it off is always the hard part.
Agree on when it ends before it starts.

picky eating, picky eater, fussy eater, weaning
One bite at a time
Which food does your child always eat?
Here's to calmer mealtimes.
Loved yesterday, on the floor today.
Serve something new next to something familiar.

toddler, tantrum
Life with a toddler
What's the funniest reason for a meltdown in your house?
Here's to slightly easier toddler days.
The days are loud, and somehow you miss them once they're asleep.
Offer two choices that you're happy with, and let them pick.

bedtime
Let's talk about bedtime
What's the best bedtime excuse you've heard?
Calmer evenings are good for the whole house.
The biggest questions always come at lights out.
Keep the same few steps in the same order every night.

teething, sleep regression, sleepless nights
It's a phase, they say
What gets you through the long days?
You don't have to do it all alone.
The nights are short and the coffee is cold.
Accept any help on offer, and let the chores wait.

lunchbox, packed lunch
Tiny critics, tough reviews
What always comes home uneaten?
Here's to easier mornings.
Loved on Monday, rejected by Wednesday.
Let them choose one thing to go in.

school run, back to school
Shoes on, everyone
What slows your mornings down most?
A calmer start helps the whole day.
There's always one shoe missing.
Put bags by the door the night before.

playground, toys, messy play, sensory play
Play is serious business
What keeps yours busy the longest?
It's how they make sense of the world.
It's always just five more minutes.
Give them a moment to try before you step in.

# | clean*, housekeep*, maid, organi*, declutter*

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

# | mechanic*, garage, car, auto*, detail*, valet*

tyres, tires, puncture
Where the car meets the road
When did you last check your pressures?
A quick check now beats being stuck at the roadside.
You can tell a lot about a car from its tread.
Check pressures before a drive, while the rubber is still cold.

mot, oil change, full service, brakes
Look after the car that gets you there
Do you book early, or wait for the warning light?
A planned visit beats a surprise breakdown.
Every car has a noise that stops as soon as a mechanic listens.
Note when a new noise happens. It makes the cause much easier to find.

valet, detailing, full detail, ceramic coating
That new-car feeling
What's the oddest thing you've found under a seat?
Every drive feels better in a clean car.
The last wipe, when the reflection appears, is the best part.
Wash a car in the shade, so the water doesn't dry into spots.

# travel | hotel, guesthouse, camp*, hik*, tour*, outdoor*, van*, surf*

packing, carry on, suitcase, luggage, backpack
Pack less, enjoy more
What do you always pack and never use?
A lighter bag makes the whole trip easier.
The trip really starts when the bag comes out.
Keep a change of clothes and your chargers in your hand luggage.

beach, island, coast, dunes
Picture yourself by the water
Are you in the water all day, or on a towel with a book?
Some sea air might be just what you need.
Time moves differently next to the sea.
Go early for softer light and far fewer people.

hike, hiking, trail, mountain, summit
Some views have to be earned
Which view was worth every step for you?
Fresh air and a good view are hard to regret.
Everything feels smaller from up there, worries included.
Download the map and check the weather before you set off.

lake, waterfall, forest
Take a deep breath
Where do you go for some peace and quiet?
Some fresh air might be just what you need.
Photos never quite do these places justice.
Go early, and you may have it to yourself.

camping, glamping, campsite, tent
Sleep under the stars
What's the one luxury you always take camping?
A night outdoors can feel like a week away.
Breakfast always tastes better outside.
Arrive in daylight, and keep a light where you can reach it.

city break, road trip, itinerary, weekend away, old town, city views
One for your travel list
Do you plan every hour or just wander?
It's nice to have a trip to look forward to.
The unplanned stops make the best stories.
Plan one main thing a day and leave the rest open.

castle, ruins
Walls with stories to tell
Guided tour or wander on your own?
It's a day out in another century.
If only these stones could talk.
Check the opening times, and wear sturdy shoes.

night train, sleeper train, interrail
The trip starts on the platform
Which route is on your list?
Sit back and let the view come to you.
There's nothing like watching the world roll by.
Leave plenty of time for connections.

jet lag, layover
The less glamorous side of travel
How do you get through it?
A little planning makes it easier.
Nobody puts this part on a postcard.
Drink water, keep moving and find some daylight.

solo travel, solo trip
Your trip, your pace
Where would you go on your own?
You don't have to wait for anyone.
Every plan is yours to change.
Arrive in daylight, and tell someone where you're staying.

# books | author, writer, librar*, publish*, novel*, poet*

novel, new book, this book, signed copies, tbr, paperback, hardback, thriller
One more for the reading pile
What are you reading right now?
There's always space for one more on the shelf.
The right book has a way of turning up at the right time.
Carry a book with you. A few spare minutes a day add up to chapters.

fantasy, romance, beach read, current read, book haul, enemies to lovers, staff picks
Just one more chapter
Which book last kept you up too late?
Your next great read is out there.
The reading pile never seems to shrink.
Try the first page. It tells you more than the blurb.

book club
Books are better talked about
Which book could you discuss for hours?
Strong opinions are welcome, and so is just listening.
No two people ever read quite the same book.
Mark one passage as you read, and you'll always have something to say.

reading slump, book slump
When no book will do
What pulled you out of your last one?
Sometimes all it takes is the right story.
A shelf full of books, and none of them appeals.
Try something short, or reread one you love.

audiobook
Stories for your ears
Where do you do most of your listening?
Even the dishes get more interesting.
The right narrator changes everything.
Play the sample first to check the voice.

bookshelf, bookshelves, shelfie
There's always room for one more
By author, by genre or total chaos?
A good story always finds a space.
Buying books and reading them are separate hobbies.
Keep the unread ones at eye level.

picture book, story time
Read it again, please
Which one do you know by heart?
Good stories grow up with you.
Children notice every skipped page.
Let them choose, even if it's the same as yesterday.

poetry, poem
A few words go a long way
Which line has stayed with you?
It fits into the smallest gap in your day.
Sometimes a stranger says exactly what you feel.
Read it aloud, and then once more.

# marketing | copywrit*, web*, design*, consult*, freelanc*, business*, virtual assistant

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
A clear brand makes you easier to choose.
The simplest ideas come after the most drafts.
Test a design small and in black and white before you settle on it.

content plan, content strategy, reels, captions, social media, algorithm
Posts with a point
Which part of posting takes you the longest?
Posting gets much easier with a plan behind it.
The posts you nearly skip are often the ones that land.
Turn each question that a customer asks into a post.

brand voice, copywriting
Sound like yourself
Which buzzword would you ban?
The right words make choosing you easy.
The shortest lines take the longest to write.
Read it aloud, and cut whatever you'd never say.

target audience, ideal client
Who is it really for?
Could you describe yours in one sentence?
A clear message finds the right people.
Talking to everyone tends to reach no one.
Ask your best customers why they chose you.

# | account*, bookkeep*, tax*, financ*, tutor*, teach*, school, language*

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

cash flow, late payments
Timing is everything
How do you stay on top of it?
It's easier when you can see what's coming.
A busy month and a full account aren't the same thing.
Send each invoice as soon as the work is done.

# | driving

parallel parking, roundabout, hill start
It all comes with practice
Easy, or the one you dread?
Confidence builds with every lesson.
Almost nobody gets it right the first time.
Take it slowly, and keep checking all around.

# travel | bike*, bicycle*, cycl*

bike, bicycle, ebike
Life's better on two wheels
Where's your next ride taking you?
Getting there becomes the fun part.
Somehow it's a headwind in both directions.
Check the air, brakes and lights before you set off.

# | locksmith*, security*, alarm*

locks, key safe, home security
Leave home with peace of mind
When did you last check yours?
It's a small job that helps you rest easy.
It's easy to forget until the day it matters.
Think about who has access, especially after a move.

# | *

gift voucher, gift card, gift certificate
Stuck for a present?
Who's the hardest person to buy for?
You give the gift, and they get to choose.
The best gifts give you something to look forward to.
Add a handwritten note to make it personal.

our team, the team
It's all about the people
Who makes your working day better?
You're in good hands.
Good people make all the difference.
Say thank you often, and say what it's for.

our workshop, my workshop, our studio, my studio, workspace, work in progress
A peek behind the scenes
What would you like to see more of?
This is where it all begins.
The messy middle is part of the fun.
Take progress photos. You'll be glad you did.

new arrivals, new collection
Come and take a look
What catches your eye first?
Your next great find could be here.
Showing you something new never gets old.
Not sure what would suit you? Just ask.

christmas
It's that time of year
Which Christmas tradition do you never skip?
It always comes around sooner than you think.
The little traditions are the best part.
Start your list early, and December feels calmer.

snow
Time to wrap up warm
Do you head out in the snow or stay in?
It's a good excuse to slow down.
Snow makes everything look new.
Leave a little extra time to get anywhere.

sunset, sunrise, golden hour
It's all about the light
Are you a sunrise or a sunset person?
Some things are worth stopping for.
The best light only lasts a few minutes.
Turn around. The sky behind you can be just as good.

christmas tree, christmas decorations
It's beginning to look festive
Carefully matched or anything goes?
Nothing sets the mood quite like it.
Somehow the lights tangle themselves every year.
Put the lights on first, then everything else.

gift ideas, gift guide, stocking fillers
Stuck for a present?
Do you shop early or at the last minute?
Someone has probably come to mind already.
The best part is watching them open it.
Note down hints as you hear them all year.`);
