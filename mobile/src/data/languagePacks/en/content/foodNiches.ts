import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Bakery',
    synonyms: [
      'bakery',
      'baker',
      'bakers',
      'baking',
      'bakehouse',
      'bake shop',
      'home bakery',
      'home baker',
      'microbakery',
      'artisan bakery',
      'bread',
      'sourdough',
      'pastry',
      'pastries',
      'patisserie',
      'pastry chef',
      'cake shop',
      'cakes',
    ],
    topics: [
      'bread',
      'sourdough',
      'croissants',
      'cake',
      'pastries',
      'cookies',
      'dough',
      'cinnamon rolls',
      'cupcakes',
      'pie',
    ],
    hashtags: {
      large: ['bakery', 'baking', 'baker', 'freshlybaked', 'bakedgoods'],
      medium: ['bakerylife', 'bakingcommunity', 'freshfromtheoven', 'bakinglove', 'bakerslife'],
      small: ['bakerylove', 'bakingday', 'ovenfresh', 'freshbakes', 'bakerytreats'],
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
    synonyms: [
      'cafe',
      'café',
      'coffee',
      'coffee shop',
      'coffeehouse',
      'coffee house',
      'coffee bar',
      'espresso bar',
      'barista',
      'coffee roaster',
      'roastery',
      'coffee cart',
      'coffee van',
      'specialty coffee',
      'speciality coffee',
      'cafe owner',
    ],
    topics: [
      'coffee',
      'latte art',
      'espresso',
      'cappuccino',
      'iced coffee',
      'coffee beans',
      'tea',
      'breakfast',
      'flat white',
      'matcha',
    ],
    hashtags: {
      large: ['coffeeshop', 'cafe', 'coffeetime', 'coffeelover', 'coffeebreak'],
      medium: ['cafelife', 'baristalife', 'coffeeculture', 'coffeemoments', 'cafevibes'],
      small: ['coffeeritual', 'coffeeshoplife', 'cafeculture', 'coffeestop', 'coffeechat'],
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
    synonyms: [
      'restaurant',
      'bistro',
      'brasserie',
      'diner',
      'eatery',
      'trattoria',
      'pizzeria',
      'gastropub',
      'steakhouse',
      'tapas bar',
      'restaurateur',
      'restaurant owner',
      'chef',
      'head chef',
      'fine dining',
      'supper club',
    ],
    topics: [
      'dinner',
      'lunch',
      'dessert',
      'menu',
      'pasta',
      'pizza',
      'steak',
      'salad',
      'kitchen',
      'table',
    ],
    hashtags: {
      large: ['hospitality', 'restaurant', 'foodlover', 'cheflife', 'dining'],
      medium: ['eatingout', 'restaurantlife', 'diningout', 'eatlocal', 'kitchenlife'],
      small: ['localrestaurant', 'goodfood', 'onthemenu', 'fromthekitchen', 'atthetable'],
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
    synonyms: [
      'cooking',
      'home cooking',
      'home cook',
      'cook',
      'recipes',
      'recipe developer',
      'food',
      'food blog',
      'food blogger',
      'food creator',
      'foodie',
      'meal prep',
      'cookery',
      'cooking classes',
      'family meals',
      'food writer',
    ],
    topics: [
      'pasta',
      'soup',
      'salad',
      'vegetables',
      'curry',
      'breakfast',
      'dinner',
      'herbs',
      'rice',
      'ingredients',
    ],
    hashtags: {
      large: ['cooking', 'homecooking', 'recipes', 'homemadefood', 'homecooked'],
      medium: ['homecook', 'cookingathome', 'recipeideas', 'mealideas', 'fromscratch'],
      small: [
        'cookinginspiration',
        'everydaycooking',
        'kitchennotes',
        'homecooksofinstagram',
        'cookingideas',
      ],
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
} satisfies Record<string, Niche>;
