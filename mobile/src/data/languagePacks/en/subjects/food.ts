import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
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
];
