import { splitList } from '../../splitList';

export const hashtagSubjects = splitList(`
zuurdesem, desembrood, zuurdesembrood, croissant, stokbrood, focaccia, kaneelbroodjes,
krentenbollen, appeltaart, tompouce, vlaai, oliebollen, speculaas, pepernoten, kruidnoten,
stroopwafels, wafels, worstenbroodjes, brownies, koekjes, cupcakes, cheesecake, macarons,
bananenbrood, bruidstaart, verjaardagstaart, chocolade, bonbons, pralines, pistache, rabarber,
aardbeien, asperges, pompoen, mosselen, stamppot, stoofvlees, erwtensoep, pompoensoep,
pannenkoeken, pizza, pasta, risotto, sushi, tapas, barbecue, borrelplank, high tea, brunch,
ontbijt, vegan, vegetarisch, glutenvrij, espresso, cappuccino, ijskoffie, matcha, cocktails,
speciaalbier, wijnproeverij, natuurwijn, honing, hardlopen, marathon, krachttraining, bootcamp,
deadlift, pilates, yin yoga, meditatie, ademwerk, wielrennen, padel, balayage, highlights,
krullen, bruidskapsel, gellak, gelnagels, biab, nail art, manicure, pedicure, wimperlift,
wenkbrauwen, gezichtsbehandeling, massage, tattoo, fineline, keramiek, aquarel, illustratie,
sieraden, oorbellen, geurkaarsen, macramé, vintage, tweedehands, fotoshoot, newborn, bruiloft,
bruidsboeket, boeket, droogbloemen, tulpen, pioenrozen, monstera, kamerplanten, moestuin,
tuinontwerp, badkamer, woonkamer, zonnepanelen, warmtepomp, open huis, hypotheek, puppy, kitten,
puppycursus, zwangerschap, peuter, voorlezen, boekenclub, thriller, kinderboeken, roadtrip,
stedentrip, citytrip, kamperen, podcast, livemuziek, pubquiz, workshop, webinar, nieuwsbrief,
cadeaubon, winterbanden, bijles, kerstmarkt, sinterklaas, koningsdag, moederdag, vaderdag,
valentijnsdag, carnaval, halloween`);
