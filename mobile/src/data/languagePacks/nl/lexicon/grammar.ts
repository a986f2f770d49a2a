import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const finiteVerbs = splitList(`
is, zijn, ben, bent, was, waren, heb, hebt, heeft, hebben, had, hadden, wordt, worden, werd,
zal, zullen, zou, kan, kun, kunt, kunnen, kon, moet, moeten, moest, mag, mogen, wil, wilt,
willen, wilde, hoeft, doet, deed, ga, gaat, gaan, ging, komt, komen, kwam, staat, staan, sta,
stond, ligt, liggen, zit, zitten, blijft, blijven, begint, start, opent, sluit, maakt, duurt,
duurde, kost, krijg, krijgt, kreeg, helpt, houdt, werkt, voelt, smaakt, ruikt, bloeit, groeit,
slaapt, regent, schijnt, zegt, zei, vond, vindt, geeft, geldt, zoekt, lijkt, blijkt, bleek`);

const pronounOpeners = splitList('^ik, ^we, ^wij, ^jij, ^jullie, ^hij, ^ze, ^zij, ^er');

const mainClauseOpeners = splitList(`
^het is, ^het was, ^het wordt, ^dat is, ^dat was, ^dit is, ^nu, ^toen, ^daarom, ^vandaag,
^uiteindelijk, ^je kunt, ^je kan, ^je hebt`);

const runOnOpeners = splitList(`
^dm voor, ^dm me, ^dm ons, ^stuur een, ^stuur me, ^stuur mij, ^stuur ons, ^stuur je cv,
^mail naar, ^app me, ^app of, ^bel of, ^link in bio, ^bestel nu, ^bestel via, ^bestel voor,
^schrijf je in, ^aanmelden kan, ^inschrijven kan, ^reserveren kan, ^bestellen kan, ^sorry$,
^sorry voor, ^excuses voor, ^onze excuses, ^bedankt allemaal, ^bedankt iedereen,
^bedankt voor je, ^bedankt voor jullie, ^bedankt voor het, ^dank je wel, ^dankjewel,
^dank jullie, ^kom langs, ^kom gezellig, ^kom proeven, ^kom kijken, ^tot dan$, ^tot snel,
^op is op, ^op op, ^vol is vol, ^vol vol, ^wees er snel, ^laat het weten, ^laat het me,
^laat het ons, ^iedereen is welkom, ^toegang gratis, ^entree gratis, ^neem je eigen,
^ervaring niet, ^wat vinden jullie, ^wat vind je, ^wat vind jij, ^wat denken jullie, ^wie komt,
^wie doet, ^wie wil, ^wie heeft, ^iemand tips, ^wie herkent, ^wat zou jij, ^wat kies jij,
^welke vinden jullie, ^welke vind j*, ^welke kies j*, ^welke kiezen jullie, ^welke zou jij,
^welke zouden jullie, ^hoe doe jij, ^hebben jullie tips, ^winnaar wordt`);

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
nogmaals, helaas, nu, benieuwd, weet, eens`),
  // In a subordinate clause ("en ik ze las") the verb does not follow the pronoun.
  subjectOpeners: [
    ...mainClauseOpeners,
    ...pronounOpeners.flatMap(pronoun => finiteVerbs.map(verb => `${pronoun} ${verb}`)),
  ],
  sentenceOpeners: [
    ...pronounOpeners,
    ...mainClauseOpeners,
    ...splitList(`
^sorry, ^excuses, ^bedankt, ^dank*, ^dm, ^stuur, ^bel, ^mail, ^app, ^boek je, ^bestel,
^reserveer, ^meld, ^schrijf, ^solliciteer, ^kom, ^loop, ^spring, ^doe, ^neem, ^haal, ^gebruik,
^probeer, ^tag, ^volg, ^reageer, ^vertel, ^laat, ^check, ^kijk, ^zeg, ^vergeet, ^wees, ^zorg,
^vraag, ^stem, ^zet, ^leg, ^geef, ^begin, ^houd, ^hou, ^ga, ^swipe, ^link in, ^zo trots,
^zo blij, ^supertrots, ^superblij, ^iedereen, ^gratis, ^tickets, ^kaartjes, ^winnaar,
^aanmelden, ^inschrijven, ^reserveren, ^bestellen, ^boeken via, ^hopelijk, ^gelukkig, ^helaas,
^wat een, ^verkrijgbaar, ^nog nooit`),
  ],
  runOnOpeners,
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
  finiteVerbs,
  questionOpeners: splitList(`
^wat is jouw, ^wat is je, ^wat is jullie, ^wat zijn jullie, ^wat zijn jouw, ^wat was jouw,
^wat vind*, ^wat denk*, ^wat doe, ^wat doen, ^wat zou, ^wat zouden, ^wat wil, ^wat willen,
^wat moet, ^wat eet, ^wat eten, ^wat lees, ^wat lezen, ^wat kies, ^wat kiezen, ^wat zal,
^wat zullen, ^welk, ^welke, ^wie wil, ^wie heeft, ^wie komt, ^wie doet, ^wie kent,
^wie weet er, ^wie herkent, ^wie is er, ^wie gaat, ^hoe vaak, ^hoe doe je, ^hoe doe jij,
^hoe doen jullie, ^hoe gaan jullie, ^hoe ga jij, ^hoe drink*, ^hoeveel, ^waar ga, ^waar gaan,
^waar moet, ^waar zou*, ^heb jij, ^heb je al, ^heb je ook, ^hebben jullie, ^heeft iemand,
^weet iemand, ^kent iemand, ^ben jij, ^zijn jullie, ^zou je, ^zou jij, ^zouden jullie,
^willen jullie, ^vinden jullie, ^gaan jullie, ^ga jij, ^kom je ook, ^kom je langs, ^kom jij,
^komen jullie, ^doe je mee, ^wist je, ^wisten jullie, ^zal ik, ^zullen we, ^moet ik,
^moeten we, ^iemand tips, ^iemand ervaring, ^iemand een, ^herkenbaar$, ^wat drink*,
^wat heb je liever, ^wat heb jij, ^wat hebben jullie, ^wat gaan jullie, ^wat is lekkerder,
^wat is mooier, ^is jouw, ^heeft jouw, ^doet jouw, ^hoe krijgen jullie, ^hoe krijg jij,
^hoe houden jullie, ^hoe pakken jullie, ^hoe lossen jullie, ^hoe vinden jullie, ^hoe vind jij,
^hoe eten jullie, ^hoe eet jij, ^hoe vieren jullie, ^hoe noemen jullie, ^hoe zouden jullie,
^hoe laat, ^moeten de, ^wanneer gaan jullie, ^waar kopen jullie, ^waar halen jullie,
^kennen jullie, ^doen jullie, ^eten jullie, ^lezen jullie, ^gebruiken jullie,
^wat gebruiken jullie, ^wat koken jullie`),
  andWords: ['en', '&'],
  butWords: ['maar', 'dus'],
  choiceWords: ['of'],
  negations: splitList('niet, geen, nooit, niemand, niets, niks, nergens'),
  nounSuffixes: ['en', 's'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
maandag*, dinsdag*, woensdag*, donderdag*, vrijdag*, zaterdag*, zondag*, januari, februari,
maart, april, mei, juni, juli, augustus, september, oktober, november, december, 1 jan, feb,
mrt, apr, aug, sep, sept, okt, nov, dec, vandaag, vanavond, vanmiddag, morgen*, overmorgen,
weekend, volgende week`),
  dateConnectors: splitList(
    'deze, dit, volgende, volgend, komende, komend, aanstaande, elke, iedere, op, vanaf, van, tot, om, in',
  ),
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
