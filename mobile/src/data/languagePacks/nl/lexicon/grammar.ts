import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const grammar: Grammar = {
  stopWords: splitList(`
de, het, een, dit, dat, deze, die, elke, elk, iedere, alle, mijn, onze, ons, je, jouw, uw, zijn,
hun, ik, we, wij, jij, u, jullie, hij, ze, zij, me, mij, jou, er, en, of, maar, dus, want, als,
dan, omdat, toen, terwijl, zodat, zodra, zolang, nadat, voordat, totdat, doordat, hoewel, zoals,
waardoor, van, in, op, aan, te, voor, uit, met, zonder, door, over, naar, bij, om, tot, vanaf,
via, per, na, tijdens, vorige, volgende, is, ben, bent, was, waren, heb, hebt, heeft, hebben,
had, wordt, worden, zal, zou, kan, kun, kunt, kunnen, moet, moeten, mag, wil, willen, niet,
geen, heel, erg, echt, ook, nog, al, even, zo, wel, wat, welke, wie, hoe, waarom, waar, wanneer,
s, t, n, m, veel, meer, enorm, ontzettend, super, hartelijk, alvast, allemaal, iedereen,
nogmaals, helaas, nu, benieuwd, weet, eens, ruk`),
  continuations: splitList(`
^en, ^of, ^maar, ^dus, ^want, ^omdat, ^die, ^dat je, ^dat we, ^dat ik, ^waar*, ^met, ^zonder,
^plus, ^inclusief, ^incl, ^vooral, ^niet, ^dan, ^daarna, ^anders, ^hoewel, ^tenzij, ^behalve,
^zoals, ^zodat, ^zolang, ^als, ^wegens, ^vanwege, ^zelfs, ^om, ^voor, ^terwijl, ^ook, ^alleen,
^een, ^zag, ^zei, ^keek, ^pakte, ^liep, ^ging, ^kreeg, ^deed, ^nam, ^vroeg, ^dacht, ^zette,
^gaf, ^viel, ^doordat, ^nadat, ^voordat, ^totdat, ^zodra`),
  subordinators: splitList(`
^als, ^wanneer, ^toen ik, ^toen we, ^nadat, ^voordat, ^omdat, ^doordat, ^sinds ik, ^sinds we,
^hoewel, ^terwijl, ^tenzij, ^zodra, ^zolang, ^om te, ^om dat, ^ondanks, ^voor wie, ^hoe meer,
^hoe langer, ^wat ik, ^wat we`),
  articles: splitList('de, het, een'),
  andWords: ['en', '&'],
  negations: splitList('niet, geen, nooit, niemand, niets, niks, nergens'),
  nounSuffixes: ['en', 's'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
maandag*, dinsdag*, woensdag*, donderdag*, vrijdag*, zaterdag*, zondag*, januari, februari,
maart, april, mei, juni, juli, augustus, september, oktober, november, december, 1 jan, feb,
mrt, apr, aug, sep, sept, okt, nov, dec, vandaag, vanavond, vanmiddag, morgen*, overmorgen,
weekend, volgende week`),
  timePattern: /\b\d{1,2}:\d\d\b|\du(?:\d\d)?\b|(?:\b(?:om|tot|vanaf) |\d-)[\d.]+ uur\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList("ik, me, mij, mijn, m'n, mn, mezelf"),
  plural: splitList('we, wij, ons, onze, onszelf'),
  pluralNiches: splitList(`
*winkel, *shop, *zaak, *erij, *cafe, restaurant, bistro, brasserie, pizzeria, lunchroom, *bar,
*salon, *studio, *school, boetiek, *bureau, *kantoor, *praktijk, kliniek, hotel, *bedrijf,
foodtruck, *centrum, garage, frituur, camping, *opvang`),
  informal: splitList('je, jij, jou, jouw, jullie'),
  informalGroup: ['jullie'],
  // After a number, "u" is the abbreviation of "uur".
  formal: /\b[Uu]w\b|(?:^|[^\d] )[Uu](?=[ ,.!?]|$)/,
  greetings: splitList(`
^hoi, ^hi, ^hey, ^hee, ^hallo, ^goedemorgen, ^goeiemorgen, ^goedemiddag, ^dag allemaal,
^dag iedereen, ^lieve mensen, ^lieve klanten, ^lieve volgers, ^lieve allemaal, ^beste klant*`),
  signOffs: splitList(`
^xo*, ^xx*, ^liefs, ^veel liefs, ^groetjes, ^groeten, ^warme groet*, ^lieve groet*,
^hartelijke groet*, ^met vriendelijke, ^dikke knuffel, ^tot snel, ^tot gauw, ^tot ziens,
^tot binnenkort, ^namaste`),
};
