import type { Niche, NicheId } from '../domain/writing/nicheContent';
import { splitList } from './languagePacks/splitList';

/**
 * Tags that are used across languages but are too broad or too specific for a language pack,
 * whose tags must suit every post of a niche. The sizes are model-labelled estimates.
 */
export const INTERNATIONAL_HASHTAGS: Record<NicheId, Niche['hashtags']> = {
  bakery: {
    large: splitList(`
      bread, sourdough, cake, cakes, cookies, cupcakes, pastry, dessert, chocolate,
      cakedecorating, birthdaycake, patisserie, brownies`),
    medium: splitList(`
      croissant, sourdoughbread, homebaking, artisanbread, breadmaking, cinnamonrolls, focaccia,
      realbread, homebakery`),
    small: splitList(`microbakery, ryebread, slowferment, opencrumb`),
  },
  cafe: {
    large: splitList(`
      coffee, espresso, latte, latteart, barista, cappuccino, tea, breakfast, brunch,
      specialtycoffee, matcha`),
    medium: splitList(`flatwhite, coldbrew, icedcoffee, coffeeroaster, pourover, coffeebeans`),
    small: splitList(`batchbrew, independentcoffee, coffeecart`),
  },
  restaurant: {
    large: splitList(`
      food, foodie, dinner, lunch, chef, pizza, pasta, burger, sushi, seafood, wine, cocktails,
      finedining, streetfood`),
    medium: splitList(`bistro, tastingmenu, farmtotable, sundayroast, trattoria`),
    small: splitList(`supperclub, seasonalmenu`),
  },
  cooking: {
    large: splitList(`
      recipe, homemade, mealprep, vegan, vegetarian, healthyfood, glutenfree, plantbased,
      foodblogger, foodphotography`),
    medium: splitList(`easyrecipes, dinnerideas, airfryer, familymeals, overnightoats`),
    small: splitList(`batchcooking, onepotmeal, weeknightdinner`),
  },
  fitness: {
    large: splitList(`
      fitness, gym, crossfit, bodybuilding, personaltrainer, running, cardio, weightlifting,
      legday, strengthtraining, hiit`),
    medium: splitList(`kettlebell, deadlift, mobility, homeworkout, marathontraining`),
    small: splitList(`beginnerworkout, mobilitydrills`),
  },
  yoga: {
    large: splitList(`meditation, mindfulness, wellness, pilates, yogateacher, yogi`),
    medium: splitList(`
      vinyasa, yinyoga, ashtanga, hathayoga, breathwork, yogaretreat, yogastudio`),
    small: splitList(`chairyoga, restorativeyoga`),
  },
  beauty: {
    large: splitList(`
      beauty, makeup, makeupartist, mua, cosmetics, nails, nailart, lashes, brows,
      skincareroutine`),
    medium: splitList(`skincaretips, cleanbeauty, esthetician, lashlift, browlamination`),
    small: splitList(`skinbarrier, skinminimalism`),
  },
  hair: {
    large: splitList(`
      hair, haircut, haircolor, balayage, barber, barbershop, curlyhair, braids, hairdresser`),
    medium: splitList(`bridalhair, pixiecut, updo, skinfade`),
    small: splitList(`curtainbangs, curlycut`),
  },
  fashion: {
    large: splitList(`
      fashion, style, ootd, outfit, streetwear, vintage, boutique, menswear, sustainablefashion`),
    medium: splitList(`capsulewardrobe, thrifting, personalstylist, secondhandfashion`),
    small: splitList(`outfitrepeater, visiblemending`),
  },
  handmade: {
    large: splitList(`
      diy, crafts, etsy, crochet, knitting, ceramics, pottery, embroidery, sewing, jewelry,
      woodworking, candles`),
    medium: splitList(`macrame, candlemaking, soapmaking, leatherwork, wheelthrown`),
    small: splitList(`smallbatchceramics, handbuiltpottery`),
  },
  art: {
    large: splitList(`
      art, artist, illustration, drawing, painting, sketch, sketchbook, watercolor, digitalart`),
    medium: splitList(`linocut, gouache, printmaking, urbansketching, petportrait`),
    small: splitList(`reductionprint, sketchbooktour`),
  },
  photography: {
    large: splitList(`
      photography, portrait, wedding, landscape, streetphotography, weddingphotography,
      filmphotography, goldenhour`),
    medium: splitList(`headshots, familyphotographer, brandphotography, elopement`),
    small: splitList(`minisessions, documentaryfamilyphotography`),
  },
  interior: {
    large: splitList(`interior, home, decor, furniture, architecture, livingroom, renovation`),
    medium: splitList(`homestaging, moodboard, upcycling, decluttering, smallspaces`),
    small: splitList(`rentaldecor, colourdrenching`),
  },
  plants: {
    large: splitList(`
      garden, gardening, flowers, houseplants, succulents, indoorplants, florist`),
    medium: splitList(`monstera, pothos, terrarium, propagation, urbangardening, plantshop`),
    small: splitList(`repotting, balconygarden`),
  },
  pets: {
    large: splitList(`
      dog, dogs, cat, cats, puppy, kitten, dogsofinstagram, catsofinstagram, rescuedog`),
    medium: splitList(`dogtraining, doggrooming, dogwalker, petsitter, doggydaycare`),
    small: splitList(`catenrichment, looseleashwalking`),
  },
  parenting: {
    large: splitList(`
      family, kids, baby, momlife, mumlife, dadlife, motherhood, toddler, newborn`),
    medium: splitList(`gentleparenting, toddleractivities, sensoryplay, babysleep`),
    small: splitList(`pottytraining, bedtimeroutine`),
  },
  travel: {
    large: splitList(`
      travel, travelphotography, vacation, adventure, beach, hiking, camping, roadtrip, vanlife,
      backpacking, solotravel`),
    medium: splitList(`citybreak, familytravel, slowtravel, budgettravel, travelagent`),
    small: splitList(`packingtips, carryononly`),
  },
  realEstate: {
    large: splitList(`realtor, realty, forsale, newhome, luxuryrealestate`),
    medium: splitList(`
      openhouse, justlisted, justsold, firsttimehomebuyer, mortgage, estateagent`),
    small: splitList(`propertyviewing, downsizingtips`),
  },
  marketing: {
    large: splitList(`
      business, entrepreneur, smallbusiness, socialmedia, socialmediamarketing, advertising,
      seo, contentcreator`),
    medium: splitList(`copywriting, emailmarketing, socialmediamanager, personalbranding`),
    small: splitList(`newslettertips, brandvoice`),
  },
  books: {
    large: splitList(`book, booktok, library, poetry, literature, writer, author`),
    medium: splitList(`bookclub, bookreview, bookshop, bookstore, audiobook, currentlyreading`),
    small: splitList(`indiebookshop, translatedfiction`),
  },
};
