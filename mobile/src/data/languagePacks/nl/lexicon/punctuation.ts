import type { Replacement } from '../../../../domain/writing/lexicon';

const WEEKDAY = '(?:maan|dins|woens|donder|vrij|zater|zon)dag';
const MONTH =
  '(?:januari|februari|maart|april|mei|ju[nl]i|augustus|(?:septem|okto|novem|decem)ber)';
const DAY = `(?:${WEEKDAY}(?: \\d+(?: ${MONTH})?)?|\\d+ ${MONTH}|vandaag|morgen|vanmiddag|vanavond|dit weekend|(?:deze|volgende) week)`;
/** A day or a range of days, as regular expression source. */
export const DATE_RANGE = `(?:(?:vanaf|van|op|aanstaande|komende) )?(?:(?:${DAY}|\\d+) (?:en|tot|t/m) )?${DAY}`;

const PRICE = '(?:€ ?[\\d.,]*\\d|[\\d.,]*\\d euro|\\d+,\\d\\d)';
const FINITE_VERB =
  '(?:is|zijn|bent?|was|waren|hebt?|heeft|hebben|had(?:den)?|word(?:t|en)?|werd|zal|zullen|zou|kan|kunt?|kunnen|kon|moet(?:en)?|moest|mag|mogen|wil(?:t|len|de)?|hoe(?:ft|ven)|ga|gaa[tn]|ging|kom(?:t|en)?|kwam|sta|staa[tn]|blij(?:ft?|ven)|krijg(?:t|en)?|kreeg|doe[tn]?|maakt?|maken|werk(?:t|en)|zoek(?:t|en)?|hoop|hopen|neem|nemen|bel(?:len)?|mis(?:sen)?|vind(?:t|en)?|vond|weet|baal|denk|dacht|voel(?:t|de)|duurde|kost|scheelt|helpt|bezorgen|leveren|starten|begin(?:t|nen)|zit(?:ten)?|ligt|houd(?:t|en)|zei)';
const IMPERATIVE =
  '(?:maak (?:nu |snel )?(?:een|je) afspraak|volg (?:ons|mij|me|dit)|like (?:en|deze|dit)|tag (?:een|je|iemand|\\d)|stuur (?:een|me|mij|ons|even|gerust|je cv)|mail (?:je cv|naar)|bel (?:ons|me|of|voor|\\d)|app (?:me|of|voor)|DM (?:voor|me|ons|als|om)|(?:boek|bestel|reserveer) (?:nu|via|snel|op tijd|online|je (?:plek|tafel))|meld je (?:nu |snel )?aan|schrijf je (?:nu |snel )?in|kom (?:ze |hem |het )?(?:gerust|gezellig|snel|langs|proeven|kijken|passen|je ook)|wees er|laat (?:het|maar) (?:me |ons |even )?weten|neem (?:je eigen|zelf|[a-z ]{3,20} mee)|stem op |(?:aanmelden|inschrijven|reserveren|bestellen) (?<!\\b(?:kan|kunt?|kunnen|moet(?:en)?|mag|wilt?) [^,.!?]*)(?:via|kan))';

/** After these words, a subject or a verb continues the clause. */
const CLAUSE_CAN_END = `(?<=\\S [^ ]*[\\wé²%] )(?<!\\b(?:en|of|maar|want|dus|dan|die|nu|een|de|het|je|ik|we|ze|hij|jij|u|mijn|dit|per|via|nieuwe?|${FINITE_VERB}) )(?<!\\b(?:hoe|hoeveel|welke?|wat|wie|waar\\w*|wanneer|\\w*dat|als|zoals|toen|terwijl|zodra|zolang|sinds|hoewel|tenzij)(?: \\S+){0,2} )`;

/** Forms that are never an infinitive, so that each one is the verb of its own clause. */
const MAIN_VERB =
  '(?:is|bent?|was|waren|hebt?|heeft|had|wordt|werd|kan|kunt?|kon|moet|moest|mag|gaat|ging|komt|kwam|staat|stond|blijft|krijgt?|kreeg|doet|deed|maakt|neemt|geeft|geldt|kost|duurt|duurde|werkt|helpt|scheelt|droogt|springt|zit|ligt|begint|voelt|voorkomt|zorgt|smaakt|lukt|vond|zei|ruikt|regent|regende|hadden|loopt|hangt|telt|blijkt|bleek|(?:doe|zie|vind) (?:je|ik)|(?:zijn|hebben|gaan|staan|kunnen) we)';
const CONJUNCTION =
  '(?:en|of|maar|want|dus|die|wat|wie|hoe\\w*|welke?|waar\\w*|wanneer|\\w*dat|als|zoals|toen|terwijl|zodra|zolang|sinds|nu|dan|tenzij)';
const DETERMINER = '(?:de|het|een|alle|onze|ons|mijn|deze|dit|elke|je|haar|zijn|geen)';
const PREPOSITION =
  '(?:van|in|op|aan|te|voor|met|naar|bij|om|tot|vanaf|via|per|na|over|door|zonder|tijdens|tegen|uit|onder|achter|t/m)';
const FIRST_CONSTITUENT = `(?:${DATE_RANGE}|vanaf ${MONTH}|daarom|daarna|alles|iedereen|niemand|gelukkig|helaas|hopelijk|dat|dit|het|(?:de|het|alle|onze|mijn|m'n|deze) [a-zà-ÿ-]+)`;
/** The preceding words hold a finite verb or end in a participle, and no conjunction follows it. */
const CLAUSE_IS_COMPLETE = `(?<=\\b(?:(?:${MAIN_VERB}|we zijn|we hebben)(?: (?!${CONJUNCTION} )[^ ,.:!?]+){1,9}|(?:af|op|aan|in|uit)?ge(?!recht|zicht|wicht)[a-z]{3,}[dt]|mislukt) )(?<!\\b(?:${DETERMINER}|${PREPOSITION}) )`;

/** "je" and "ze" may be objects, "het" an article ("het maken van") and "dat" a relative pronoun. */
const SUBJECT_AND_VERB = [
  `(?=(?:ik|we|wij|hij|zij) ${FINITE_VERB} )(?<!\\b(?:tot|voor) )`,
  `(?=(?:(?:ze|jullie) ${FINITE_VERB}|(?:het|er|je) (?:${MAIN_VERB}|hoeft)|er zijn) )(?<!\\b${PREPOSITION} )`,
  `(?=dat ${MAIN_VERB} )(?<!\\b(?:[Ee]en|[Hh]et|[Ee]lk|iets|voor|van|met)(?: \\S+){0,2} )`,
];

/** Inserts the punctuation that a note typed without any lacks. */
export const punctuationRepairs: Replacement[] = [
  [
    new RegExp(
      `^(als (?:[^ ,.:!?]+ ){2,10}?(?:${MAIN_VERB}|wilt?|zijn|hebben|worden)) (?=dan |${MAIN_VERB} |(?:zet|leg|geef|gebruik|probeer|stuur|bel|neem|begin) )`,
      'gi',
    ),
    '$1, ',
  ],
  // A main clause has one finite verb, in second position, so a later one starts a sentence.
  [
    new RegExp(
      ` (?=(?:daarom|daar|alles|gelukkig|hopelijk|gisteren|nu|(?:de|het|onze|mijn|m'n) (?:hele |eerste |nieuwe |laatste )?(?!dag|jaar|eerst|liefst|best|week|keer|maand|ochtend|avond|tijd|zomer|winter)[a-zà-ÿ-]+|het) ${MAIN_VERB} )(?<=(?:^|[.!?] )(?:(?!${CONJUNCTION} )[^ ,.:!?]+ ){4,14})(?<!\\b(?:${DETERMINER}|${PREPOSITION}|ook|zelfs|vooral|alleen|bijna|al|rond|langs|naast|tussen|volgens|dankzij) )`,
      'gi',
    ),
    '. ',
  ],
  [new RegExp(` (?=${FIRST_CONSTITUENT} ${MAIN_VERB} )${CLAUSE_IS_COMPLETE}`, 'g'), '. '],
  [
    new RegExp(
      ` (?=(?:sluit|leg|zet|geef|smeer|haal|zorg dat|probeer|bewaar|controleer|kies|vergeet|bestel|reserveer|neem) (?!ik ))${CLAUSE_IS_COMPLETE}(?<!\\b(?:daarom|daarna|anders|zo|hier|daar|\\w+dag|morgen) )`,
      'g',
    ),
    '. ',
  ],
  [
    new RegExp(
      ` (?=(?:ze|hij) [a-z]{3,}t |(?:gefeliciteerd|proficiat) (?:aan|met) )${CLAUSE_CAN_END}(?<!(?:t|[dt]e|harte|hartelijk|dikke) )`,
      'g',
    ),
    '. ',
  ],
  [
    new RegExp(
      ` (?=eerste [a-z]+ gratis|\\d+ euro$)${CLAUSE_CAN_END}(?<!\\b(?:${DETERMINER}|${PREPOSITION}|jouw|uw|slechts|nog|entree|inkom|toegang|deelname|\\w*prijs|kaartjes?|tickets?|samen|alles|eerste les|proefles|\\d+ [a-z]+(?:en|s)|(?:kost|kosten|wordt|worden|betaalt?)(?: [^ ,.]+){0,4}) )`,
      'g',
    ),
    ', ',
  ],
  [
    new RegExp(`^(${DAY}) (?=(?:\\d\\d?:\\d\\d|\\d\\d?u(?:\\d\\d)?) (?!tot|-|en ))`, 'gi'),
    '$1 om ',
  ],
  [new RegExp(`(\\d ${MONTH}) (?=\\d+ (?!uur|u\\b|tot|en )[A-Za-z]{4})(?!20\\d\\d)`, 'g'), '$1, '],
  [
    new RegExp(
      `\\b((?:is|zijn|staat|staan) (?:weer |nu |net )?(?:binnen|terug|online)) (?=€|ook |\\d+ [a-z]+ voor |[a-z]{4,}(?<!gekomen|gegaan|handbereik) en [a-z]+(?:$|,))`,
      'g',
    ),
    '$1, ',
  ],
  [
    new RegExp(
      `^([a-z]+ van de (?:dag|week|maand)|nieuwe smaak|nieuwe openings(?:tijden|uren)) (?!(?:${PREPOSITION}|${MAIN_VERB}|${CONJUNCTION}|zijn|gaan)\\b)`,
      'gi',
    ),
    '$1: ',
  ],
  [/ (?=geen [a-z]+ nodig$)(?<=(?:\d|euro|uur|welkom|per \w+) )/g, ', '],
  // A period after an abbreviated month would end no sentence, so this inserts a comma.
  [
    / (?=(?:ophalen|afhalen|aanmelden|inschrijven|reserveren|bestellen) (?:op|kan|vanaf|via) )(?<=(?:bestellen|euro|\d (?:feb|mrt|apr|aug|sept?|okt|nov|dec)) )(?<!\b(?:kan|kunt?|kunnen) [^,.]*)/g,
    ', ',
  ],
  [
    / (?=alleen (?:dit weekend|vandaag|deze week)$)(?<=(?:prijs|korting|euro|gratis|alles) )/g,
    ', ',
  ],
  // A pronoun directly before its finite verb starts a main clause.
  [new RegExp(` (?:${SUBJECT_AND_VERB.join('|')})${CLAUSE_CAN_END}`, 'g'), '. '],
  [
    new RegExp(
      ` (?=${IMPERATIVE})(?<=\\S [^ ]*[\\wé²%] )(?<!\\b(?:${CONJUNCTION}|${DETERMINER}|ik|per|via|te|kan|kunt|kunnen|graag|even|ook|nog|alvast|online) )(?<!(?:^|[.!?] )(?:[Aa]ls|[Jj]e (?:kan|kunt)) [^,.!?]*)`,
      'g',
    ),
    '. ',
  ],
  [
    new RegExp(
      ` (?=(?:zo |super)(?:blij|trots|dankbaar)(?: met| op| mee|$)|(?:de )?(?:deadline|winnaar|actie) (?:is|wordt|loopt|geldt)|nog (?:maar )?\\d+ (?:plek|plaats|stuks|tickets)|gratis (?<!\\b(?:krijg|hebben|heeft|geeft|bied)[^,.]*)(?:toegang|entree|inkom)|(?:iedereen|beginners) welkom|wat een )${CLAUSE_CAN_END}(?<!\\b(?:er|echt|ook|nog|altijd|met|voor|van|(?:ben|zijn|was|is|heb|hebben) \\S+(?<!open|af|klaar|terug|online|binnen)) )`,
      'g',
    ),
    '. ',
  ],
  [/(menu|shoots?|pakket|arrangement) (?=\d+ (?:gangen|min|minuten)\b)/g, '$1: '],
  [/(\d min(?:uten)?|\d foto's) (?=€|\d+ (?!sec)[a-z])/g, '$1, '],
  [
    / (?=(?:matjes|materiaal|materialen|lunch) (?:aanwezig|inbegrepen))(?<=\d(?: [a-z]+)? )(?<! en )/g,
    ', ',
  ],
  // A closing contrast: "te veel water, niet te weinig".
  [
    / (?=niet (?:erna|ervoor|andersom|achteraf)$)(?<=(?:\S*\w ){5})(?<! (?:en|dus|maar|is) )/g,
    ', ',
  ],
  [/ (?=niet te \w+$)(?<= te \w+(?: \w+)? )(?<! (?:en|dus|maar|is|ook) )/g, ', '],
  [/ (?=hopelijk )(?<=\b(?:af|op|uit)?ge[a-z]{3,}[dt] |kapot |ziek |dicht )/g, '. '],
  [
    / (?=(?:bus|auto|oven|wagen|kassa|pinautomaat|koffiemachine) (?:is|doet|heeft) )(?<=\b(?:markt|dicht|gesloten|open|door|contant) )/g,
    '. De ',
  ],
  [
    /^(als (?:[^ ,.:!?]+ ){2,10}?[a-z]+t) (?=(?:haal|zet|bel|neem|kies|doe|kom|stuur) dan )/gi,
    '$1, ',
  ],
  [
    new RegExp(`^(geen [^,.]{3,30} (?:deze week|vandaag)) (?=(?:volgende )?${DAY} weer)`, 'gi'),
    '$1, ',
  ],
  [
    / (?=dus (?:pas|\d+|even|alleen|vanaf|tot) )(?<=\w \w+ )(?<!\b(?:en|ik|we|je|er|het|dat|is|zijn|was|kan|\w+t) )/g,
    ', ',
  ],
  [/ (?=(?:gefeliciteerd|proficiat)$)(?<=(?:geslaagd|gehaald|gewonnen) )/g, ', '],
  [
    / (?=want |(?<!\b(?:en|of|maar|dus|van|met|voor|naar|over) )(?:wat|hoe) (?:zouden|kiezen|doen|vinden|denken) jullie)(?<=[a-zé\d] )/g,
    ', ',
  ],
  [
    / (?=(?:maar|dus) (?:ik|we|wij|het|ze|hij|je|dat|er|nu|wel|toen|geen|kom|wees|bestel|de|morgen|vandaag)\b)(?<=\w \w+ \w+ |(?:[Bb]alen|[Jj]ammer) )(?<! (?:nog|alleen|en|is|zijn|ik|we|je|er|was|heb|heeft) )/g,
    ', ',
  ],
  [
    / (?=(?:dan|anders) (?:blij[fv]|word|gaa|krijg|heb|weet|kun|droog|drog|rot|spring|bevrie|verbrand|breek|loop|zit|is|ben|kom|hoef|zie)\w* )(?<=\w \w+ \w+ )(?<! (?:en|maar|want|dus|pas|ook|iets|niet|je) )/g,
    ', ',
  ],
  [
    new RegExp(
      ` (?=${DATE_RANGE} (?:zijn we |ben ik |staan we |(?:gewoon )?weer ))(?<=(?:gesloten|dicht|(?:wegens|vanwege|verband met) \\w+) )`,
      'g',
    ),
    '. ',
  ],
  [
    new RegExp(
      `(${PRICE}(?: per \\w+)?) (?=maximaal |nog \\d|gratis |alleen |enkel |inclusief |open huis)`,
      'g',
    ),
    '$1, ',
  ],
  [/(\d ?u(?:ur|\d\d)?|\d:\d\d) (?=€|[\d,]+ euro)/g, '$1, '],
  [
    /^(winactie|giveaway|vacature|gezocht|aanbieding|weekaanbieding|actie|te koop|nieuw in de verkoop|nieuw op de kaart|nieuw op het menu|nieuw in de (?:winkel|webshop)|nieuw binnen|net binnen) (?!(?:van|voor|in|op|bij|met|en|is|tot)\b)/gi,
    '$1: ',
  ],
  [
    /^((?:maak kennis met|dit is) (?!de |het |onze |mijn |echt |nu |al |dus |ook |toch )\w+) (?=onze |ons |mijn )/gi,
    '$1, ',
  ],
  [/^(even voorstellen) /gi, '$1: '],
  [
    /^((?:wat|welke?) [^,:?]+ (?:liever|liefst|lekkerder|mooier|leuker|favoriet|mooist|lekkerst)) (?=[^,:?]+ of )(?!zien|hebben)/gi,
    '$1: ',
  ],
  [/\b (ja of nee)\b/g, ': $1'],
  [
    new RegExp(
      ` (?=${PRICE} per |\\d+ uur werk)(?<=\\w \\w{2,} )(?<!\\b(?:voor|maar|slechts|nu|vanaf|van|aan|naar|tot|met|na|en|of|je|ruim|bijna|kosten|betaalt?|${FINITE_VERB}) )`,
      'g',
    ),
    ', ',
  ],
  [
    / (?=op is op$|vol is vol$|(?:entree|inkom|deelname|kaartjes|tickets) [€\d])(?<=(?:\d|\du|uur|euro) )/g,
    ', ',
  ],
  [/ (?=graag (?:even |vooraf )?(?:reserveren|aanmelden|bestellen))(?<=(?:\d|euro|uur) )/g, '. '],
  [
    / (?=maat [\dSMLX])(?<=\bin [^,.]{3,30} )(?<! (?:in|vanaf|tot|t\/m|en|alleen|nog|de|voor|van) )/g,
    ', ',
  ],
  [/(m²|kamers) (?=\d+ (?:slaap)?kamers|€|vraagprijs)/g, '$1, '],
  [/ (?=\d+ m²)(?<= in [A-Z]\w+ )/g, ', '],
];
