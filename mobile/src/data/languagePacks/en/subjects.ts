import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'cater*, deli, food*, cake*, pizz*, butcher*, bbq, chocolat*, gelat*, ice cream, bar, pub, hotel',
    ),
    subjects: parseSubjects(`
sourdough, levain
Good sourdough can't be rushed
Crust or crumb: which part of a sourdough do you go for first?
All it needs is a thick slice and some salted butter.
Flour, water, salt and time. It still feels a little like magic.
Let a loaf cool fully before you slice it, or the crumb turns gummy.

bread, loaf, loaves, baguette, focaccia, ciabatta
Nothing beats fresh bread
The end piece: best bit, or left for someone else?
Good bread turns the simplest dinner into a proper meal.
The smell of warm bread never gets old.
Keep bread out of the fridge, where it goes stale faster. Slice and freeze it instead.

croissant, pain au chocolat, pastry, pastries, danish
Pastry worth the crumbs
Do you peel the layers apart or bite straight in?
Add a coffee and the morning is off to a very good start.
Every flaky layer is a fold, a rest and a lot of patience.
A few minutes in a warm oven brings a day-old pastry back to life.

cinnamon bun, cinnamon roll, cardamom bun, sticky bun
Sticky fingers are part of the deal
Outside in, or straight for the soft middle?
Just add a coffee.
You can smell them long before you see them.
Warm a bun under foil, so that it softens without drying out.

cake, cheesecake, banana bread
There's always room for cake
Which cake could you never say no to?
No birthday required. An ordinary afternoon is reason enough.
The best part is always the moment the first slice comes out.
Warm the knife in hot water and wipe it between cuts for clean slices.

cookie, brownie, blondie, doughnut, donut, muffin, macaron, cupcake
Your sweet tooth will want to see this
With coffee, with tea or with a cold glass of milk?
One for now and one for later is a perfectly sensible plan.
Small treats have a way of rescuing a whole afternoon.
Let bakes cool completely before you box them, or the steam turns them soggy.

pancake, waffle, crepe, french toast
It all comes down to the toppings
Which topping goes on first?
Some mornings deserve a stack and a slow start.
A sizzling pan has a way of bringing everyone to the kitchen.
Keep the first ones warm on a rack in a low oven, so everyone eats together.

chocolate, praline
This one's for the chocolate lovers
Dark, milk or white: where do you stand?
Sharing is entirely optional.
Few things quiet a room like good chocolate.
Chocolate tastes fuller at room temperature than straight from the fridge.

coffee, espresso, latte, flat white, cappuccino, cold brew, cortado, mocha, single origin
Coffee people, this one's for you
What's your usual coffee order?
A good coffee is the easiest upgrade your day can get.
That first sip is still the best ten seconds of the day.
Store coffee beans airtight, somewhere cool and dark, and grind just before you brew.

matcha, matcha latte
Matcha people, gather round
How do you take your matcha: hot or iced?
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

pie, tart, quiche, sausage roll, pasty, pasties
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
First meal of the day: pancakes or eggs?
Bring an appetite and someone you like talking to.
A slow start with a full plate is hard to beat.
Take scrambled eggs off the heat just before they look done. They finish on the plate.

pizza
Say it with pizza
Which topping would you defend to the last slice?
That's the question of what to eat settled.
Nobody stays in a bad mood once the pizza arrives.
Reheat a slice in a dry pan with a lid on, and the base comes back crisp.

pasta, lasagne, lasagna, gnocchi, ravioli, spaghetti, carbonara
Pasta is always a good idea
If you could keep only one pasta dish forever, which would it be?
Comfort food doesn't get much more convincing.
A table goes quiet very quickly once the pasta lands.
Keep a cup of the cooking water. A splash makes any sauce cling.

soup, stew, broth, ramen, curry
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
Cone or cup?
It's always the right weather for a scoop.
Nobody has ever looked stressed holding a cone.
Dip the scoop in hot water first for smooth, round scoops.

meal prep, leftovers, batch cooking, freezer meal, overnight oats
Future you says thanks
Which meal would you happily eat three days running?
A little effort now buys you an easier week.
Opening the fridge to a finished meal feels like a gift.
Label every container with the date, and pack sauces separately.
`),
  },
  {
    nicheIds: ['restaurant', 'cooking', 'cafe'],
    tradeCues: splitList('bar, pub, wine*, vineyard, cocktail*, brew*, beer, distill*, bartend*'),
    subjects: parseSubjects(`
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
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bee, bees, beekeep*, honey, apiar*, farm*'),
    subjects: parseSubjects(`
honey
Honey, the way the bees made it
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
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('butcher*, farm*, grocer*, greengrocer*, deli, orchard'),
    subjects: parseSubjects(`
sausages, bacon
Get the pan ready
Ketchup, mustard or nothing at all?
That's the weekend breakfast taken care of.
No alarm clock works as well as that sizzle.
Cook over a medium heat and take your time, so the fat renders and nothing burns.

strawberries, strawberry, raspberries, blueberries, cherries
This is what summer tastes like
Do yours ever make it home uneaten?
The season is short, so enjoy it while it's here.
Stained fingers are the sign of a good day.
Wash soft fruit just before you eat it, and it keeps for longer.
`),
  },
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
  {
    nicheIds: ['handmade'],
    tradeCues: splitList(
      'potter*, ceramic*, candle*, soap*, jewel*, wood*, carpent*, knit*, crochet*, sew*, gift*',
    ),
    subjects: parseSubjects(`
mug, glaze, kiln, pottery, ceramics, clay, stoneware
Clay always has the last word
Do you have one mug that nobody else may use?
Handmade pieces make everyday moments feel a bit special.
Opening the kiln is a surprise every single time.
Avoid sudden temperature changes, which can crack ceramics.

candle, wax melt
Set the mood with one small flame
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
Gold, silver or happily both?
Small enough for every day, special enough to give.
Tiny pieces end up carrying the biggest memories.
Let perfume and lotion dry before you put a piece on, to keep its shine.

knitting, crochet, yarn, embroidery, quilt, macrame, sewing
Made one stitch at a time
One project at a time, or five on the go?
You can feel the hours in something made by hand.
It grows so slowly, and then suddenly it's finished.
Get enough material for the whole project at once, because dye lots vary.

oak, walnut, woodwork, chopping board, cutting board
No two grains are the same
Light wood or dark wood?
Real wood only gains character with use.
The grain only shows itself once the finish goes on.
Wipe spills quickly and keep wood away from radiators.
`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('illustrat*, printmak*, mural*'),
    subjects: parseSubjects(`
painting, watercolour, watercolor, gouache, mural
Every brushstroke counts
What do you notice first when you look at a painting?
The right piece changes how a whole room feels.
Knowing when to put the brush down is the hardest part.
Step back often and squint. Problems with light and dark show up at once.

sketch, sketchbook, drawing, illustration, doodle
It all begins with one line
What did you love to draw as a kid?
A drawing notices things that a photo walks past.
Some ideas only show up once the pencil is moving.
Look at a drawing in a mirror to spot what's off.

art print, prints, linocut, poster
Got an empty wall?
Gallery wall or one big piece?
That bare spot on the wall has waited long enough.
Seeing the work on real paper never gets old.
Hang prints at eye level and away from direct sun.

commission, custom order
Made for exactly one person
What would you have made just for you?
A rough idea is all it takes to begin.
Turning someone's idea into a real thing is a special kind of trust.
Send reference pictures and your deadline with the first message.
`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('photo*, video*, film*'),
    subjects: parseSubjects(`
wedding, elopement, engagement shoot
The day goes fast. The photos stay.
Posed portraits or candid moments?
You enjoy the day, and the pictures keep it.
The best frames happen between the planned ones.
Leave a little spare time around the portraits, so nothing feels rushed.

portrait, headshot, family shoot, mini session, newborn, photoshoot
Get in the picture
When did you last have a photo of yourself that you loved?
Feeling awkward at first is normal, and it passes quickly.
The real smile usually comes right after the posed one.
Wear something that you already feel good in. Comfort shows on camera.

golden hour, sunset, sunrise, natural light
It's all about the light
Sunrise or sunset?
Good light does half the work.
The best light lasts a few minutes and never repeats.
Expose for the bright parts. Shadows are easier to lift later.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage, thrift*, cloth*, tailor*, boutique, stylist'),
    subjects: parseSubjects(`
dress, skirt, outfit, capsule wardrobe
Getting dressed just got easier
Which piece do you reach for when nothing else feels right?
The best pieces are the ones you can't stop wearing.
The right outfit changes how you walk into a room.
Before you buy, think of three things you'd wear it with.

jeans, denim
Good denim only gets better
Wide, straight or skinny?
The right fit goes with nearly everything you own.
Denim keeps a record of everywhere it's been.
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
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('music*, band, singer*, guitar*, piano*, dj, songwrit*, podcast*'),
    subjects: parseSubjects(`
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

episode
Something new for your ears
Where do you do most of your listening?
It's good company for a walk or a commute.
The best moments are never the ones in the notes.
Follow the show in your podcast app and new episodes arrive by themselves.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('danc*, ballet, salsa'),
    subjects: parseSubjects(`
dance, dancing, ballet, salsa, choreography, hip hop
Five, six, seven, eight
Which song gets you moving every time?
Everyone on the floor was a beginner once.
There's a moment when the counting stops and the dancing starts.
Learn the feet first, and add the arms once the steps feel easy.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('gam*, stream*, twitch, esports'),
    subjects: parseSubjects(`
stream, streaming, livestream
It's more fun with chat
Are you a chatter or a lurker?
Bring snacks. Lurkers are always welcome.
The best moments on stream are never the planned ones.
Turn on notifications and you'll catch the start.

boss fight, final boss, speedrun, playthrough
Just one more try
Which game took you the most attempts?
Come for the wins, stay for the fails.
"One more try" has never once meant one.
Stuck? Spend one attempt just watching the patterns.
`),
  },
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
