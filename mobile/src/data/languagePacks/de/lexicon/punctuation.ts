import type { Replacement } from '../../../../domain/writing/lexicon';

const SUBJECT = '(?:ich|du|er|[Ss]ie|es|wir|ihr|man)';
const CLAUSE_START = `(?:${SUBJECT}|der|die|das|alles?|jede[rs]?|[mdk]?eine?|unsere?|euer|eure)\\b`;
/** A space after a word that can end a clause, and so can take a comma. */
const AFTER_CLAUSE =
  '(?<=[\\wäöüßé€%] |\\d\\. )(?<!(?:^|\\s)(?:[Uu]nd|[Oo]der|[Aa]ber|[Aa]uch|[Nn]ur|[Ss]o|[Oo]hne|[Aa]ls|[Dd]enn|[Ss]elbst|[Ee]rst|[Ii]mmer|[Aa]ußer|sondern|für|allem|besonders|gerade|dass|weil|also|wenn|ob|wie|wo|wer|was|[Dd]och|[Gg]enau|bis|seit|ab) )';

/** A subject directly before its verb, or a request, occurs only at the start of a main clause. */
const MAIN_CLAUSE_STARTS = [
  'wir (?:sind|haben|freuen|bitten|danken|suchen|machen|hoffen|bleiben|werden|können|müssen|vermissen|starten|melden|arbeiten|bieten|verlosen|feiern|öffnen|wissen|fahren|gehen|brauchen|wollen|waren|hatten)',
  'ich (?:bin|habe?|freue?|hoffe|war|kann|könnte|muss|werde|liebe|melde|zeige|weiß|mache|brauche)',
  'ihr (?:seid|habt|könnt|findet|bekommt|müsst)',
  'du (?:bist|hast|kannst|brauchst|musst|bekommst|fehlst)',
  'es (?:gibt|sind|tut|war|ist|wird|lohnt|hat|hängt|geht|kommt|dauert|rechnet)',
  '(?:sie|er) (?:ist|war|hat|macht|kommt|liebt|unterstützt)',
  'das (?:war|hilft|spart|reicht|ist (?:ganz|völlig|kein|keine|nicht|aber|so|der|die|das))',
  'bitte (?:[a-zäöü]+en Sie|denkt|sagt|bringt|habt|nutzt|kommt|haltet|meldet|teilt)',
];

const TIME_PHRASE =
  '(?:(?:ab|seit|am) (?:[A-Z][a-zä]+|morgen|heute|sofort)|heute|morgen|jetzt|nächste Woche)';
/** A space in a clause that already has its finite verb, so that another verb starts a new clause. */
const AFTER_FINITE_VERB =
  '(?<=\\b(?:ist|sind|bin|hat|habe?|haben|war|waren|streikt|kommt|steht) (?:[^,.:!?]{1,60} )?)';

/** A predicative adjective, a participle or a negated infinitive, which ends its clause. */
const CLAUSE_FINAL_WORD =
  '(?:knapp|defekt|frei|leer|raus|[a-z]{3,}iert|verkauft|geworden|(?:ab|auf|aus|um|weg)ge[a-zäöüß]{3,}(?:t|en)|(?:nicht|zu) [a-zäöüß]{4,}en|lassen|vorbestellen|geschafft|hinüber|fällt aus)';
/** Excludes a position in a sentence, where a number may be the verb's complement. */
const IN_VERBLESS_CLAUSE =
  '(?<!\\b(?:koste[nt]|zahl\\w+|spar\\w+|sind|ist|hat|habe?|haben|gibt|wir|ich|du|ihr)\\b[^,]{0,80})';

/** Restores the commas, colons and question marks that people omit. Nouns are capitalised by now. */
export const punctuationRepairs: Replacement[] = [
  [
    new RegExp(
      ` (?=(?:dass|weil|obwohl|sondern|wenn|falls|ob|sobald|bevor|nachdem|solange|sodass) )${AFTER_CLAUSE}`,
      'g',
    ),
    ', ',
  ],
  [
    new RegExp(
      ` (?=(?:aber|denn|damit|warum) ${CLAUSE_START})${AFTER_CLAUSE}(?<!\\b(?:${SUBJECT}|ist|sind|hat|haben|war) )`,
      'g',
    ),
    ', ',
  ],
  [
    new RegExp(` (?=(?:was|wie|wo|wann|bis|seit|während) ${SUBJECT} \\S)${AFTER_CLAUSE}`, 'g'),
    ', ',
  ],
  [
    new RegExp(
      ` (?=(?:sonst|deshalb|deswegen|daher|dann|dafür|trotzdem) (?!oft|nicht|jetzt|erst|gerne|heute|bitte)[a-zäöü]+(?:t|en|e|d|nn|ss|'s) ${CLAUSE_START})${AFTER_CLAUSE}`,
      'g',
    ),
    ', ',
  ],
  [
    / (?=(?:die|den|das|der) (?:ich|du|wir|man|jeder?|dich|dir|euch|uns|mich|mir) )(?<=(?:[A-ZÄÖÜ][a-zäöüß]+|\ballen?) )(?<!(?:^|[.!?] )\S+ )/g,
    ', ',
  ],
  [/\b(an alle|allen|für alle) (?=die [a-zäöü])/g, '$1, '],
  [
    new RegExp(
      ` (?=um (?!\\d|die Ecke|halb)[^,.!?]*?\\b(?:zu |(?:ab|an|auf|aus|ein|mit|vor|durch)zu)[a-zäöüß]+n\\b)${AFTER_CLAUSE}`,
      'g',
    ),
    ', ',
  ],
  [new RegExp(` (?=(?:${MAIN_CLAUSE_STARTS.join('|')}) [^,.!?]{4})${AFTER_CLAUSE}`, 'g'), ', '],
  [
    new RegExp(
      ` (?=${TIME_PHRASE} (?:ist|sind|bin|hat|habe?|haben|gibt|geht|kommt|startet|übernimmt|bleibt|muss|wird)(?:'s)? (?!und |oder )\\S)${AFTER_CLAUSE}${AFTER_FINITE_VERB}`,
      'g',
    ),
    ', ',
  ],
  [
    /\b(online|vorbei|zurück|fertig|frei|geschlossen|schwanger|krank|Uhr) (?=(?:ich|wir) [a-zäöü]{3})/g,
    '$1, ',
  ],
  [
    /\b(streikt|aufgegeben|ausgefallen|kaputt|defekt) (?=(?:heute|morgen|deshalb|daher) (?:leider )?(?:nur|kein))/g,
    '$1, ',
  ],
  [
    new RegExp(
      ` (?=keine? \\S+ (?:nötig|notwendig|erforderlich)|bitte (?:reservieren|anmelden|vorbestellen)$|so ein schöner Tag|\\d+ Stunden Arbeit$)(?<=\\S (?:[A-ZÄÖÜ][a-zäöüß]+|[\\d.]+|[a-z]*ge[a-zäöü]{3,}t|fertig|blond) )(?<!\\b(?:ist|sind|war|waren|hat|steck\\w+|kostet|braucht) [^,.]{0,60})`,
      'gm',
    ),
    ', ',
  ],
  [
    /\b((?:Termine?|Plätze) frei|lohnt sich|sind da|ist da|ist zurück) (?=(?:[a-zäöü]{4,}e )?[A-ZÄÖÜ][a-zäöüß]+ (?:und|mit) )/g,
    '$1: ',
  ],
  [/(\d (?:€|Euro)) (?=(?!Rabatt|Gutschein)(?:[A-ZÄÖÜ]\S+|groß|klein) [\d,]+ (?:€|Euro))/g, '$1, '],
  [
    /\b(schön|kaputt|defekt|geht nicht|funktioniert nicht) (?=danke (?:an|für|euch)|zum Glück|was für ein|bitte \S)/g,
    '$1, ',
  ],
  [
    /(\b[A-ZÄÖÜ][a-zäöüß]+ ab (?:[A-Z][a-z]+tag|Mittwoch|morgen)) (?=(?:der |die |das )?[A-ZÄÖÜ][a-zäöüß]+ (?:kommt|kommen|ist|sind) [^,.])(?!Abend|Morgen|Mittag|Nachmittag)/g,
    '$1, ',
  ],
  [/(\d (?:Versuche|Anläufe)) (?=bis (?:der|die|das|alles) )/g, '$1, '],
  [/(?<=[a-zäöüß]) (?=aber trotzdem \S+$|beste Entscheidung$)(?<=\S [A-ZÄÖÜ][a-zäöüß]+ )/gm, ', '],
  // A participle ends its clause when a new subject and its verb follow.
  [
    / (?=(?:(?:der|die|das|unsere?|meine?) )?[A-ZÄÖÜ][a-zäöüß]+ (?:ist|sind|hat|haben|war|waren|wird|werden|läuft|bleibt|bleiben|kommt|kommen|koste[nt]|geht) [^,.])(?<=\S (?:(?:ab|an|auf|aus|ein|um)?ge(?:[a-zäöüß]{3,}t|worden|brochen|gangen|kommen|fallen|geben|schlossen)|[a-z]{3,}iert|verloren|ausverkauft|kaputt|krank|raus|flach) )/g,
    ', ',
  ],
  [
    new RegExp(
      ` (?=noch \\d+ (?:Plätze|Termine|Tickets)|erste Stunde (?:gratis|kostenlos)|\\d+ (?:Etagen|Minuten (?:zu[mr] )?[A-ZÄÖÜ]))(?<=\\S (?:[A-ZÄÖÜ][a-zäöüß]+|frei) )(?<=^(?:\\S+ ){3,12})(?<!\\b(?:ist|sind|hat|habe?|haben|gibt|wir|ich|du|ihr|man|Tag|Morgen|Abend)\\b.{0,80})(?![^,.]* [a-zäöü]+e[lr]?n(?:$|[,.!]))`,
      'gm',
    ),
    ', ',
  ],
  [/(\bUhr) (?=\d[\d,.]* ?(?:€|Euro)|Eintritt|Anmeldung|max\.|nur \d|noch \d)/g, '$1, '],
  [/(€|\d Euro|pro Person) (?=Anmeldung|max\.|nur \d|noch \d|Besichtigung)/g, '$1, '],
  [
    /^((?:was|welche[mnrs]?) [^,:?]+ (?:lieber|besser|eher|besten|liebsten|mehr|Favorit|nehmen|machen|Nächstes)) (?=[^,:?]+ oder )/gi,
    '$1: ',
  ],
  [/ (?=z\. B\. )(?<=[a-zäöüß] )(?<!\b(?:wie|mit|für|als|bei|und|oder|ist|sind) )/g, ', '],
  [
    /^([^,:?]+ oder [^,:?]+) (?=(?:was|welche[mnrs]?) (?:\S+t (?:ihr|du)|ist (?:euer|eure|dein|euch|dir)))/g,
    '$1: ',
  ],
  [/ oder [^,:?]+: (?:was|welche[mnrs]?) [^.!?\n]*[a-zäöüß]$/gm, '$&?'],
  [
    /\b((?:[Dd]as ist|Team|vorstellen|willkommen) [A-ZÄÖÜ][a-zäöüß]+) (?=(?:unsere?|meine?) )/g,
    '$1, ',
  ],
  [/(?<=[a-zäöüß]) (?=\d[\d.,]* ?(?:qm|m²))(?<=[A-ZÄÖÜ][a-zäöüß]+ )/g, ', '],
  [/(?<=[A-ZÄÖÜ][a-zäöüß]+|qm) (?=Minijob|\d{3}\.\d{3} ?(?:€|Euro))/g, ', '],
  [/ (?=bitte [a-zäöü]+en(?:$|[.!]))(?<=\b(?:gibt|ist|sind|haben)\b[^,.!?]*[a-zäöüß€] )/gm, ', '],
  [/ (?=(?:so (?:stolz|happy)|einfach so)$)(?<=(?:[A-ZÄÖÜ][a-zäöüß]+|ge[a-zäöü]+t) )/gm, ', '],
  [/\b(nicht vergessen) (?=[A-ZÄÖÜ])/g, '$1: '],
  [
    /((?:^|[.!?] )(?:[Ww]enn|[Ff]alls|[Ss]obald|[Bb]evor) [^,.:!?]{6,80}?[a-zäöüß]) (?=(?:solltest|kannst|musst|brauchst|bekommst|bist) du|(?:solltet|könnt|müsst|bekommt|seid) ihr|(?:sollte|kann|muss) man|liegt (?:es|das)|(?:schreibt?|melde?t?) (?:mir|uns|dich|euch))/gm,
    '$1, ',
  ],
  [
    /^([Ww]er [^,.:!?]{3,80}?(?:t|will)) (?=(?:bekommt|kriegt|erhält|zahlt|spart|sollte|muss|braucht) \S)/gm,
    '$1, ',
  ],
  [
    / (?=(?:ich|wir) [a-zäöü]{3})(?<=\S (?:[A-ZÄÖÜ][a-zäöüß]{3,}|(?:ab|an|auf|aus|durch|ein|mit)ge[a-zäöüß]{3,}(?:t|en)|ge[a-zäöüß]{3,}t) )(?<!\b(?:welche[mnrs]?|viele?|für eine?n?|mehr) (?:\S+ ){1,2})/g,
    ', ',
  ],
  [
    / (?=(?:Treffpunkt|Anmeldung|Eintritt|Abholung|Besichtigung|Einlass|Reservierung)\b|(?:Preis|Kosten|Kilo|Stück|Beginn|Start|Dauer|Tickets) (?:ab |um |je )?\d|Infos (?:unter|im|per|auf)|nur noch \d)(?<=\S (?:[A-ZÄÖÜ][a-zäöüß]+|€|dabei|frei) )/g,
    ', ',
  ],
  [
    /\b(kaputt|defekt|ausverkauft|kostenlos|gratis|fertig|wieder da|willkommen|nötig|vorbeikommen|ist perfekt) (?=heute nur|nur |wenig |jetzt [a-zäöü]+en\b|einfach [a-zäöü]+en\b|(?<=(?:kommen|kaputt|nötig|wieder da) )[A-ZÄÖÜ][a-zäöüß]+ [a-z])/g,
    '$1, ',
  ],
  [/\b((?:zuerst|erst)(?: (?!und )[^\s,.]+){0,4})(?<!\berst) dann\b/g, '$1, dann'],
  [/^(Vorher-Nachher) (?=[A-ZÄÖÜ]|von |vom )/g, '$1: '],
  [/([A-ZÄÖÜ][a-zäöüß]+) (\d+ (?:Jahre|Monate)(?: alt)?) (?=sucht|ist|hat)/g, '$1 ($2) '],
  [
    /^((?:[Hh]abt ihr|[Hh]ast du|[Hh]aben Sie|[Ss]eid ihr|[Bb]ist du|Lust auf) [^,.?!]+), (?=dann )/g,
    '$1? ',
  ],
  [/^([Ww]er (?:ist|kommt|hat Lust) [^,.?!]+), (?=Treffpunkt|Anmeldung|Start|Beginn)/g, '$1? '],
  [
    /\b(ich (?:dachte|hoffe|glaube|denke)|wir (?:dachten|hoffen)) (?=(?:man|ich|du|ihr|wir|es|das|euch|dir) \S+ )/gi,
    '$1, ',
  ],
  [/\b(\d (?:Arten|Wege|Möglichkeiten|Gründe)) (?=[^,.]* zu [a-zäöüß]+n\b)/g, '$1, '],
  [/\b(Uhr) Thema:? /g, '$1. Thema: '],
  [
    /^([Ll]ast [Mm]inute|[Bb]lack Friday|\S*[Aa]ktion|\S*[Aa]ngebot|Gewinnspiel) (?=\d+ (?:%|für)|keine |vom \d.* ist )/g,
    '$1: ',
  ],
  [/(, dann (?:(?!und )[^\s,.]+ ){0,3}(?!und )[^\s,.]+) (?=dann )/g, '$1, '],
  [/(€|\d Euro|\bUhr) (?=bitte (?:bis|vorher|per) )/g, '$1, '],
  [
    / (?=max\. \d+ (?:Personen|Teilnehm|Plätze)|\d[\d,]* (?:€|Euro) (?:das Stück|pro [A-Z]))(?<=\S [A-ZÄÖÜ][a-zäöüß]+ )(?<!\b(?:koste[nt]|zahl\w+|sind|haben|hat)\b[^,.]*)/g,
    ', ',
  ],
  [
    /(\b\d+ (?!Uhr|Euro|Prozent|Jahr|Tag|Woche|Monat|Stunde|Minute|Mal)[A-ZÄÖÜ][a-zäöüß]+) (?=\d+ (?!Uhr|Euro|Prozent|Jahr|Tag|Woche|Monat|Stunde|Minute|Mal)[A-ZÄÖÜ][a-zäöüß]+ (?:und|\d))/g,
    '$1, ',
  ],
  [/(?<=[a-zäöüß]{3}en) (?=sonst (?:droht|gibt|wird|werden|geht|bleibt|kommt)\b)/g, ', '],
  [
    /(?<=[a-zäöüß]n) (?=bis (?:d(?:er|ie|as) )?[A-ZÄÖÜ]\S+ (?:[a-zäöüß]+ )?(?:kommt|ist|sind|wird)$)/gm,
    ', ',
  ],
  [/\b(da) (?=Gr\. )/g, '$1, '],
  [
    /(, (?:heute|morgen) (?:leider )?nur [A-ZÄÖÜ][a-zäöüß]+) (?=[A-ZÄÖÜ]\S+ (?:kommt|ist) )/g,
    '$1, ',
  ],
  [
    new RegExp(
      ` (?=(?:d(?:er|ie|as) |eine? )?[A-ZÄÖÜ]\\S+ (?:davon |der [A-ZÄÖÜ]\\S+ )?(?:ist|sind|hat|haben|war|macht|machen|kommt|kommen|wird|werden|legen|reicht|kostet|dauert|bleib(?:t|en)|tu[nt]) (?!und |oder )[^,.]|[a-zäöü]+en reicht|einfach [a-z]|alles (?:gut|nass|weg)|musste (?!und )|wer (?:will|mag)$|\\d+ (?:Seiten|\\S+ Pause|(?:€|Euro) (?:die|pro)))(?<=\\S ${CLAUSE_FINAL_WORD} )`,
      'gm',
    ),
    ', ',
  ],
  [
    new RegExp(
      ` (?=keine Ahnung warum|bin so (?:happy|stolz|froh)|kann mich nicht entscheiden$|alles muss raus|Hunde? (?:erlaubt|willkommen)$|Krankenkasse zahlt|max\\. \\d+ pro )${AFTER_CLAUSE}(?<!\\b(?:[Ii]ch|[Dd]ie|k?eine?|\\w+eine|eure|ist|sind|mit) )`,
      'gm',
    ),
    ', ',
  ],
  [
    new RegExp(
      ` (?=\\d[\\d,]* (?:€|Euro|Termine)|(?:Karten|Tickets) (?:ab )?\\d)(?<=\\d (?:Uhr|Termine) )${IN_VERBLESS_CLAUSE}`,
      'g',
    ),
    ', ',
  ],
  [/(?<=\S [a-zäöüß]{4,}en) (?=aber nicht (?:unter|über|bei|vor|nach) )/g, ', '],
  [/^([Nn]eu) (?=[A-ZÄÖÜ][a-zäöüß]{3})/g, '$1: '],
  [/\b (ja oder nein|top oder Flop)\b[,.!?]*/g, ': $1?'],
  [
    /^(neu (?:im (?:Sortiment|Shop|Laden|Programm)|bei uns|auf der Karte|eingetroffen)) (?=[A-ZÄÖÜ])/g,
    '$1: ',
  ],
  [
    /(?:^|[.!] )(?:wie(?: \S+)?|was|wo|wann|warum|womit|woran) [a-zäöüß]+t (?:ihr|du) [^.!?:\n]*[\wäöüß]$/gim,
    '$&?',
  ],
];
