import type { Spelling } from '../../../../domain/writing/lexicon';
import { CAPITALIZED_SUFFIXES, LOWER_CASE_SUFFIXES } from '../../../generated/germanSuffixes';
import { splitList } from '../../splitList';

/** Matches one of the `|`-separated `words`, also at the start of a sentence. */
function matchWords(words: string): string {
  const alternatives = words.replace(
    /(?<=^|\|)[a-zäöü]/g,
    letter => `[${letter}${letter.toUpperCase()}]`,
  );
  return `(?:^|[\\s(„"])(?:${alternatives})`;
}

const DETERMINERS =
  'de[mnrs]|die|das|ein|eine[mnrs]?|[mdsk]ein|[MDSK]ein|[mdskMDSK]eine[mnrs]?|unser|unsere[mnrs]?|euer|eure[mnrs]?|ihre[mnrs]?|diese[mnrs]?|jede[mnrs]?|welche[mnrs]?|am|im|ins|beim|vom|zu[mr]|fürs|aufs|ums';
const PREPOSITIONS = 'inkl\\.?|mit|ohne|für|bei|von|aus|auf|in|nach|gegen|über|voller|viel';
const COLORS =
  'schwarz|beige|pink|lila|oliv|türkis|petrol|[a-zäöü]{0,9}(?:weiß|blau|grün|rot|gelb|rosa|grau|braun)';
const ADJECTIVES =
  '(?:(?!(?:bitte|gerne|heute|immer|wieder|aber|oder|hier|leider|gerade|besser|lieber|selber|alles?|zusammen|morgen) )[a-zäöüß]{3,}e[mnrs]? ){0,2}';
const NOUN_PHRASE_START = `${matchWords(`${DETERMINERS}|${PREPOSITIONS}|\\d+`)} ${ADJECTIVES}`;
const NOT_BEFORE_NOUN = `(?! ${ADJECTIVES}[A-ZÄÖÜ])`;
const MODALS = matchWords(
  'kann|kannst|könnt|können|muss|musst|müsst|müssen|soll\\w*|will|willst|wollt|wollen|möchte\\w*|darf\\w*|dürf\\w+|lass\\w*',
);
const VERB_CONTEXT = new RegExp(
  [
    `${matchWords('ich|wir|zu|man|nicht|einfach|gerne?|bitte|mal|selber|selbst|gesund|gesünder|allein|alleine|gemeinsam|zusammen')} _`,
    `_(?<!${NOUN_PHRASE_START}_) (?:ich|wir|Sie|[dm]ich|euch|uns|[dm]ir|es|eine?n?|nur|je|jetzt|noch|dringend|ab|\\d+)\\b`,
    `_(?<!${NOUN_PHRASE_START}_)(?<=${MODALS} [^,.!?]*_)(?:$|[,.!?\\n]| (?:und|oder|um|aber) )`,
    `_(?<!${NOUN_PHRASE_START}_)(?:${MODALS}| gehen)\\b`,
  ].join('|'),
);

type Casing = Pick<
  Spelling,
  'capitalizedWords' | 'capitalizedSuffixes' | 'lowerCaseSuffixes' | 'homographs' | 'namePatterns'
>;

/** The generated suffixes know general German. The lists add trade words and correct mistakes. */
export const casing: Casing = {
  capitalizedSuffixes: [
    ...CAPITALIZED_SUFFIXES.split(' '),
    ...splitList(`
sstisch, chttisch, bentisch, uchtisch, mmtisch, gstisch, lztisch, enschere, schnecken, bowl,
bowls, shooting, shootings, cake, cakes, nails, lashes, brows, drop, drops, flow, retreat,
session, sessions, tasting, workout, workouts, bstfest, ofladen, uchladen, ioladen, welpen,
hashtags, ^betrug, ^nischen, ^exposé, *in, *innen, _innen, törtchen, ^latte, ebraten,
erbraten, sbraten, klößen, ranunkeln, knödeln, nudeln, waffeln, brezeln, semmeln, mandeln,
nägeln, wimpern, strähnen, beeren, pralinen, stauden, nelken, kräutern, hanteln, ^gesellen,
chschräge, laugenecken, nussecken, ^tartes, ^printen, ^feigen, ^rüben, ^most, narzissen`),
  ],
  lowerCaseSuffixes: [
    ...LOWER_CASE_SUFFIXES.split(' '),
    ...splitList(`
^abschwächen, ^aufbürsten, ^aufessen, ^aufpolstern, ^ausbürsten, ^aushöhlen, ^ausreisen,
^auswringen, ^befristen, ^bepflanzen, ^beschriften, ^bezuschussen, ^chloren, ^dement, ^dementen,
^drauflosschreiben, ^draufstellen, ^entkernen, ^entnadeln, ^flicht, ^gebraten, ^gepult, ^halbmast,
^kreisrunden, ^kärchern, ^male, ^meistgelikten, ^misslungen, ^misten, ^mitessen, ^mörsern,
^nachreifen, ^nachstellen, ^nachzahlen, ^peelen, ^pellen, ^pflügen, ^piercen, ^reinpflanzen,
^remote, ^roden, ^shaken, ^siezen, ^steinhart, ^stifteln, ^tapen, ^umschulen, ^ungeschälter,
^unreifen, ^verfohlen, ^verkohlen, ^vierteln, ^viral, ^wegstellen, ^winseln, ^wolfen,
^zusammenfalten, ^vierten,
^hallo, ^hi, ^moin, ^tja, ^laufe, ^gröber, ^golden, ^final, ^gründen, ^max, ^min, ^ca,
^inkl, ^zzgl, ^evtl, ^bzw, ^to, ^go, ^up, ^ups, ^happy, ^cozy, ^handmade, ^online, ^offline,
^live, ^gratis, ^mega, ^super, ^sorry, ^lol, ^omg, ^haha, ^yay, ^juhu, ^vllt, ^vlt, ^eig,
^hauptsache, ^cm, ^kg, ^km, ^ml, ^qm, ^kcal, ^pp, ^vs, ^veggie, ^dunkeln, ^verbraten,
^ausbraten, ^strecken, ^filmen, ^kreisen, zukosten, aputter, ^wg, ^besohlen, ^mulchen,
^filzen`),
  ],
  homographs: [
    {
      words: splitList(`
essen, frage, fragen, laden, leben, kosten, stelle, spiele, teile, teil, stimme, rede,
regeln, anfragen, antworten, folge, pflege, reise, träume, gewinne, versuch, kauf, klick,
schaden, grüße, poste, nerven, sorgen, locken, spitzen, rennen, boxen, wolle, zahlen,
buche, buch`),
      isUsuallyNoun: true,
      exceptionContext: VERB_CONTEXT,
    },
    {
      words: splitList(`
weg, fest, stand, suche, wünsche, reisen, arbeiten, stellen, folgen, stimmen, steuern,
spenden, rollen, decken, wissen, lachen, treffen, vertrauen, verhalten, versprechen,
versehen, wert, zuhause, braten, bremsen, schrauben, duschen, bitte, halt, schloss,
versuche, besuche, runden, blasen, pass, check, highlight, home, aufwärmen, wiedersehen,
räumen, schleifen, feier, tat, plane, lokal, keulen, sitz`),
      isUsuallyNoun: false,
      exceptionContext: new RegExp(`_(?<=${NOUN_PHRASE_START}_)(?<!\\d _)`),
    },
    {
      words: splitList(`
liebe, lieben, klasse, stille, frische, tiefe, breite, treue, junge, alter, süße, kleinen,
großen, erwachsene, schwangere, fortgeschrittene, selbstständige, selbständige,
freiwillige, interessierte, einheimische, beste, schönste, wichtigste, gute, grünen,
freien`),
      isUsuallyNoun: false,
      exceptionContext: new RegExp(
        `_(?<=(?:${NOUN_PHRASE_START}|${matchWords('ihr|alles|Anfänger und|Kinder und')} )_)(?:(?= (?:de[mnrs]|die|eine|unser|mein))|${NOT_BEFORE_NOUN}(?! (?:und|oder) [a-zäöü]+ [A-ZÄÖÜ]))`,
      ),
    },
    {
      words: ['morgen'],
      isUsuallyNoun: false,
      exceptionContext: /\b(?:guten|am|jeden|diesen|heute|gestern|nächsten|frühen|schönen|mein) _/i,
    },
    {
      words: ['paar'],
      isUsuallyNoun: false,
      exceptionContext: /(?:\d|\b(?:das|pro|als|dieses|[a-zäöü]{3,}es)) _/i,
    },
    {
      words: ['liebsten'],
      isUsuallyNoun: false,
      exceptionContext: /\b(?:die|den|deinen?|euren?|ihren?) _(?! [A-ZÄÖÜ])/,
    },
    {
      words: ['mal'],
      isUsuallyNoun: false,
      exceptionContext:
        /\b(?:(?:erst|zweit|dritt|nächst|letzt|einzig)e[ns]?|jedes|dieses|\d+\.) _/i,
    },
    {
      words: ['dank'],
      isUsuallyNoun: false,
      exceptionContext: /\b(?:vielen|lieben|herzlichen|tausend|großer|besonderer|riesiger|sei) _/i,
    },
  ],
  capitalizedWords: splitList(`
TikTok, YouTube, LinkedIn, WhatsApp, PayPal, iPhone, iPad, ChatGPT, eBay, CrossFit, IKEA,
Insta, Instagram, iCloud, Pinterest, Snapchat, Etsy, Canva, Airbnb, Shopify, Spotify,
Lightroom, Lieferando, DM, DMs, PN, FAQ, DIY, SEO, KI, HIIT, BBQ, LSF, UV, TV, VIP, PDF, DJ,
TÜV, IHK, AGB, DSGVO, GmbH, MwSt, DHL, USA, EU, NRW, WLAN, EC, LED, IT, HR, PC, WC, EBK, XS,
XL, XXL, A3, A4, A5, B2B, CHF, Mo, Di, Mi, Do, Fr, Sa, Std, Nr, Str, Tel, Dr, Okt, Nov, Dez,
Feb, Sept, Grad, Griff, Fett, Bar, Bedarf, Bescheid, Auftritt, Alternativen, Sprachen, Wiesen,
Klang, Naht, Strich, Umkleide, Deko, Dessert, Sesam, Concealer, Passepartout, Balayage,
Babylights, Glossing, Shellac, Microblading, Matcha, Chai, Macchiato, Focaccia, Brioche,
Burrata, Ramen, Macarons, Brownies, Bagels, Kardamom, Kombucha, Aperol, Spritz, Porridge,
Granola, Hummus, Tiramisu, Risotto, Gnocchi, Barista, Brunch, Vinyasa, Hatha, Yin, Pilates,
Kettlebell, Burpees, Squats, Mobility, Mindset, Monstera, Efeutute, Calathea, Pilea, Makramee,
Hoodie, Hoodies, Cardigan, Reel, Reels, Story, Storys, Content, Feed, Follower, Newsletter,
Webinar, Giveaway, Sale, Slots, Prints, Raku, Retinol, Hyaluron, Cafe, Café, Sommerfest,
Hoffest, Stadtfest, Weinfest, Straßenfest, Frühlingsfest, Blumenladen, Kreuzheben,
Bankdrücken, Zähneputzen, Mittagessen, Mia, Lea, Lena, Emma, Ella, Mila, Lina, Jule, Nele,
Finn, Malte, Luca, Noah, Luna, Bella, Balu, Milo, Nala, Bruno, Rocky, Aylin, Elif, Mehmet,
Samira, KW, OP, HU, PV, PS, BH, LKW, PKW, MRT, VHS, DLRG, ADAC, BMW, VW, QR, Pers, EStG, BGB, StVO`),
  namePatterns: [
    // An infinitive or an adjective that is used as a noun: "zum Mitnehmen", "etwas Neues".
    new RegExp(
      ` (?<=${matchWords('zum|beim|fürs|vom|nach dem|vor dem')} )(?!(?:einen|anderen|ersten|zweiten|letzten|nächsten)\\b)[a-zäöüß]{2,}(?:en|[lr]n)(?![\\wäöüß-])(?: (?=(?:de[mnrs]|die|eine[mnrs]?) )|${NOT_BEFORE_NOUN}(?! \\d))`,
      'g',
    ),
    new RegExp(
      ` (?<=${matchWords('etwas|nichts|was|viel')} )(?!(?:ander|all|dies|jed|ein|welch)es)[a-zäöüß]{3,}es\\b${NOT_BEFORE_NOUN}`,
      'g',
    ),
    // A dative adjective is followed by a noun: "in senfgelbem Samt".
    / (?<=\b(?:in|aus|mit) (?!allem|jedem|ihrem|diesem|\w?einem)[a-zäöüß]{3,}em )[a-zäöüß]+(?=$|[,.!?])/g,
    /\b[Rr]ote[nr]? bete\b/g,
    / (?<=\bals )(?:erstes|nächstes|letztes)\b/g,
    /(?:^|[ (])[a-zäöüß]+(?=(?:-[a-zäöüß]+)*-[A-ZÄÖÜ])/g,
    /\b(?:black friday|blind date|happy hour|social media|flat white|cold brew|pumpkin spice|latte art|meal prep|overnight oats|open air|open mic|personal train\w+|curtain bangs|early bird|last minute|second hand|lash lifting|brow lifting|home staging|high protein|low carb|golden retriever|pulled pork|new york)\b/gi,
    new RegExp(
      `[a-zäöüß]{3,}(?:en|[lr]n)(?<=^(?:warum|wieso) (?!(?:d|ein|mein|dein|unser|eur|viel|all|ihn)en)\\S+)${NOT_BEFORE_NOUN} (?=so |beim |im |wichtig|gesund|hilft)`,
      'g',
    ),
    /: (?:was|wie|wer|welche[mnrs]?|wir|ich|du|ihr|es)\b/g,
    // These surnames are also adjectives.
    / (?<=\b(?:Herrn?|(?<!(?:[a-z]e|er) )Frau) )(?:klein|braun|schwarz|jung|kühn)(?![a-zäöüß])/g,
    / max\b(?!\.| \d)/g,
    new RegExp(
      ` (?:${COLORS}|deutsch|englisch)(?![a-zäöüß])(?<=\\b(?:in|auf) (?:(?:${COLORS})(?:,| und| oder) )*[a-zäöüß]+)`,
      'g',
    ),
  ],
};
