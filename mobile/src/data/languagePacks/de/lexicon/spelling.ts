import type { Replacement, Spelling } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';
import { casing } from './casing';

const WEEKDAY = '(?:(?:Mon|Diens|Donners|Frei|Sams|Sonn)tag|Mittwoch)';
const DAY = `(?:heute|morgen|(?:am|ab|diesen|nächsten) ${WEEKDAY}|(?:nächste|diese) Woche|(?:vom|am|ab|bis) \\d)`;

const PREAMBLES = [
  '(?:bitte )?(?:(?:schreibe?|mache?|erstelle?|ich brauche) (?:mir )?)?(?:(?:einen|ein|nen) )?(?:post|beitrag|text|was|etwas) (?:über |zum thema:? )',
  '(?:(?:kleiner?|kurzer?|wichtiger?|mein) )?(?:tipp|profi-?tipp|frage(?: an euch)?|umfrage|update|info|hinweis|erinnerung|reminder|ankündigung|achtung|wichtig)\\s*[:,!–-]\\s+',
  '(?:gute|große|tolle) (?:news|neuigkeiten|nachrichten)\\s*[:,!–-]+\\s*',
  '(?:achtung|fyi|omg|also|ok also|ach ja|übrigens(?=,)),? ',
];

/** Stems as they are typed without umlauts or in capitals. The first letter keeps its case. */
const STEM_REPAIRS: Replacement[] = [
  [
    /(b(?=aeck|aeum)|pl(?=aetz|aen)|k(?=aes)|n(?=aech|aegel|aeh)|g(?=aest)|m(?=aerz|aenn)|sp(?=aet)|t(?=aegl)|h(?=aeus|aelt|aett|aeft|aend)|w(?=aehr|aer)|l(?=aeng|aeuf|aess)|f(?=aell|aehr|aerb)|j(?=aehr)|z(?=aehl|aehn)|r(?=aeum|aeut)|gesch|kl(?=aer)|alit)ae/gi,
    '$1ä',
  ],
  [
    /(sch(?=oen)|k(?=oenn|oerp)|br(?=oet)|m(?=oech|oegl|oebel)|(?:ge|er)(?=oeffn)|gr(?=oess|oeß)|h(?=oer|oeh|oech)|r(?=oest)|v(?=oelk|oell|oeg)|l(?=oes|oeff|oech)|t(?=oepf)|f(?=oehn|oerd)|st(?=oer)|pers)oe/gi,
    '$1ö',
  ],
  [
    /(f(?=uer|uenf|ueh|uell)|sch(?=uel)|pr(?=uef)|bl(?=ue[ht]e)|h(?=ueh|ueft)|k(?=uehl|uend)|fr(?=ueh)|st(?=ueck)|gr(?=uen|uess|ueß)|r(?=ueck)|k(?=uerb|uech)|w(?=uensch|uerd)|m(?=uess|uench|ued|uese)|b(?=uech|uero)|gl(?=ueck|ueh)|s(?=uess|ueß)|t(?=uer)|d(?=uerf)|g(?=uenst|uelt))ue/gi,
    '$1ü',
  ],
  [/\bueber/g, 'über'],
  [/\bUeber/g, 'Über'],
  [/\b[Oo]effnung/g, 'Öffnung'],
  [/\boeffn/g, 'öffn'],
  [
    /(gro|[Gg]r[öü]|[Gg]ru(?=ss\b)|[Ss]tra(?=ssen?\b)|[Ss]pa(?=ss\b)|\b[Ss]ü|\b[Hhw]ei|[Ss]chlie|[Gg]enie|gie|[Dd]rau|\b[Aa]u(?=sser(?:dem|halb|\b))|strau)ss/g,
    '$1ß',
  ],
];

const ABBREVIATION_REPAIRS: Replacement[] = [
  [/\b(ca|inkl|zzgl|bzw|evtl|ggf|usw|stk)\b(?!\.)/gi, '$1.'],
  // "wg" is "Wohngemeinschaft" after a determiner or in a compound, and otherwise "wegen".
  [
    /\b[Ww]g\b(?:(?<=(?:\b(?:[Dd]ie|der|in|als|für|neuen?|alten?|\w?einer?|[Uu]nserer?)|\der) ..)|(?=-| Zimmer| Küche| Party|$))/g,
    'WG',
  ],
  [/\b([Ww])g\b\.?/g, '$1egen'],
  [/(?<=[02-9]|\d1) ?[Ss]td\b(?:\.(?= [a-z]))?/g, ' Stunden'],
  [/(?<=[2-9]) Pers\b(?:\.(?= [a-z]))?/g, ' Personen'],
  // At the end or start of a statement, "ne" is a question tag or "nein".
  [/(?<=(?:[\wäöüß]|ca\.) )ne(?= \S)/g, 'eine'],
  [/\b(max|mind|nr)(?= \d)/gi, '$1.'],
  [/\b[Zz] ?[Bb]\b\.?/g, 'z. B.'],
  [/(\d)(qm|kg|km|cm|ml|g|€|%)(?![\wäöü])/g, '$1 $2'],
  [/(\d) ?uhr\b/gi, '$1 Uhr'],
  [/(\d) ?(?:euro|eur)\b/gi, '$1 Euro'],
  [/(\d) ?min\b(?:\.(?= [a-z]))?/gi, '$1 Minuten'],
  [/\b(\d+) ?(er) (?=Karte|Block|Pack|Set|Box)/g, '$1$2-'],
  [/(\d)[ -]?[Zz]i\b\.?/g, '$1 Zimmer'],
  [/(?<!\d ?)\b[Gg]r\b\.? ?(?=\d)/g, 'Größe '],
  [/(?<=[\wäöüß] )u\.?(?= (?![Bb](?:ahn|oot)|[Ff]orm|[Hh]eft)[A-Za-zÄÖÜäöü]{2})/g, 'und'],
  [/\b[Ww]alk[ -]in[ -][Dd]ay/g, 'Walk-in-Day'],
  [/\b(\d+(?:,5)?)[ -]Zimmer[ -](?=\S*[Ww]ohnung)/g, '$1-Zimmer-'],
  [/\b(\d+) ?-?[Jj]ährige/g, '$1-jährige'],
  [/\b[Ee][ -]?[Mm]ail/g, 'E-Mail'],
  [/\b[Ee][ -]?[Bb](?=ike|ook)/g, 'E-B'],
  [/\bUV [Ss](?=trahl|chutz)/g, 'UV-S'],
  [/([a-zäöü]{3})str\b\.?(?= [\da-z]|,|$)/g, '$1straße'],
  [/\b(\d) (?=(?:stöckig|tägig|wöchig|stündig|teilig)e)/g, '$1-'],
  [/(\d)h\b(?= vorher| lang| vor)/g, '$1 Stunden'],
  [/^([Aa]b \S+) Kosten\b/g, '$1 kosten'],
  [/\bfür erwachsene(?= erste| ab | am | jeden)/g, 'für Erwachsene'],
  [/\b(\d) Tage Woche\b/g, '$1-Tage-Woche'],
  [/\b(\d) Gänge Menü/g, '$1-Gänge-Menü'],
  [/(?<=\d )versuche(?=n?\b)/g, 'Versuche'],
  [/Magen Darm/g, 'Magen-Darm'],
  [/\b(zum) [Ss]el(ber|bst) ?(?=[a-zäöü]+n\b)/g, '$1 Sel$2'],
  [/\b[Tt][ -]?[Ss]hirt/g, 'T-Shirt'],
  [/\b[Pp]op[ -]?up\b/g, 'Pop-up'],
  [/\b(Mo|Di|Mi|Do|Fr|Sa)( ?[-–+&/] ?| bis | und )so\b/g, '$1$2So'],
  [/\b[Oo]nline (?=Kurs|Shop|Workshop|Coaching|Seminar)/g, 'Online-'],
  [/\b[Ll]ive (?=Musik|Jazz|Band|Konzert)/g, 'Live-'],
  [
    /\b(Yoga|Pilates|Mini|Bio|Pop-up|Foto|Sommer|Winter|Instagram|Barista|Januar|Herbst|Beikost|Sauerteig|Aquarell|Keramik|Makramee|Pasta|Sushi|Gin|Wein|Whisky|Bockbier|Salsa|Discofox|Tango|Zumba|Kilo|Reformer) (?=Tasting|Anstich|Aktion|Kurs|Workshop|Shooting|Session|Retreat|Store|Sale|Account)/g,
    '$1-',
  ],
  // These nouns modify a noun that follows them, unless an article makes them a complete phrase.
  [
    /\b(?<!\b(?:[dD](?:e[mnr]|ie|as)|i[mn]|zu[mr]|mit|aus|\w*(?:ein|unser)\w*) )(E-Bike|Merino|Leinen|Kita|Newsletter|Matcha|Vintage|Bio|Fineline|Dinkel|Google) (?=[A-ZÄÖÜ][a-zäöüß]{3})/g,
    '$1-',
  ],
  [/\b(Yin|Hatha|Vinyasa) (?=Yoga-)/g, '$1-'],
  [/\b(?<=(?:[Ss]kin|[Ll]ow|[Mm]id|[Tt]aper) )fade\b|\bfade(?= (?:und|mit|\+) Bart)/g, 'Fade'],
  [
    /\b([Aa]m|[Aa]ns|[Üü]bers|[Dd]ieses|[Nn]ächstes|[Ll]etztes|[Ss]chönes) (?:we|WE)\b/g,
    '$1 Wochenende',
  ],
  [/,? \b(?:omg|lol|haha\w*)\b/g, ''],
];

export const spelling: Spelling = {
  ...casing,
  abbreviations: splitList(`
z, b, z.b, d.h, u.a, p.p, ca, bzw, inkl, exkl, zzgl, evtl, ggf, max, mind, min, std, nr, str,
gr, tel, dr, prof, st, stk, vs, mo, di, mi, do, fr, sa, jan, feb, apr, aug, sep, sept, okt, nov,
dez, abs, gem, bzgl, vgl, sog, lt, zzt, bspw, ggü, geb, dipl, med, ehem, einschl, vsl, vorauss`),
  hasOrdinalPeriod: true,
  wordRepairs: {
    'z.b.': 'z. B.',
    'z.b': 'z. B.',
    kanns: "kann's",
    kennts: "kennt's",
    gibts: "gibt's",
    gehts: "geht's",
    wars: "war's",
    wirds: "wird's",
    gabs: "gab's",
    habs: "hab's",
    klappts: "klappt's",
    siehts: "sieht's",
    vllt: 'vielleicht',
    vlt: 'vielleicht',
    vll: 'vielleicht',
    vieleicht: 'vielleicht',
    eig: 'eigentlich',
    eigtl: 'eigentlich',
    iwie: 'irgendwie',
    jmd: 'jemand',
    nich: 'nicht',
    nix: 'nichts',
    jz: 'jetzt',
    jetz: 'jetzt',
    nen: 'einen',
    nem: 'einem',
    ner: 'einer',
    daß: 'dass',
    garnicht: 'gar nicht',
    garkein: 'gar kein',
    vorallem: 'vor allem',
    aufjedenfall: 'auf jeden Fall',
    entlich: 'endlich',
    nähmlich: 'nämlich',
    standart: 'Standard',
    tip: 'Tipp',
    rabbat: 'Rabatt',
    rabat: 'Rabatt',
    wilkommen: 'willkommen',
    expresso: 'Espresso',
    capuccino: 'Cappuccino',
    cafe: 'Café',
    whg: 'Wohnung',
    efh: 'Einfamilienhaus',
    dhh: 'Doppelhaushälfte',
    wfl: 'Wohnfläche',
    tgl: 'täglich',
    mtl: 'monatlich',
    hats: "hat's",
    wärs: "wär's",
    läufts: "läuft's",
    schmeckts: "schmeckt's",
    stimmts: "stimmt's",
    passts: "passt's",
    machs: "mach's",
    iwann: 'irgendwann',
    iwas: 'irgendwas',
    bday: 'Geburtstag',
  },
  phraseRepairs: [
    ...STEM_REPAIRS,
    ...ABBREVIATION_REPAIRS,
    // "Post, dass wir morgen zu haben" becomes the main clause "wir haben morgen zu".
    [
      /^(?:[\wäöü ]{0,25}(?:post|beitrag|info|hinweis|erinnern|sagen|ankündigen)),? dass (wir|ich|es) ([^,.!?\n]+) (haben|habe|sind|bin|gibt|ist|suchen|suche|machen|mache|öffnen|schließen)(?=$|[,.!\n])/gi,
      '$1 $3 $2',
    ],
    // "Post über unseren neuen Kuchen" loses its preposition, so the rest becomes nominative.
    [/(\b(?:Post|Beitrag|Text) über (?:unser|mein|ein))en ([a-zäöüß]+)en /g, '$1 $2er '],
    [/(\b(?:Post|Beitrag|Text) über (?:unser|mein|ein))en /g, '$1 '],
    [/(\b(?:Post|Beitrag|Text) über) den (?:([a-zäöüß]+e)n )?/g, '$1 der $2 '],
    [/^(sorry|tut (?:mir|uns) leid) (?=ich |wir |muss|müssen |heute |morgen )/gi, '$1, '],
    [/(?<=[a-zäöüß])(?<!\b(?:die|der|zur|und|aber)) hauptsache\b/g, ', Hauptsache'],
    // These conjunctions always take a comma, which precedes a particle such as "nur" or "ohne".
    [
      / (?=(?:dass|weil|obwohl|sondern) )(?<=[a-zäöüß] )(?<!\b(?:und|oder|aber|denn|doch|sondern|so|also|als|ohne|statt|anstatt|außer|nur|auch|kaum|gerade|einfach|bloß|eben|allem|allein|vielleicht|besonders|sogar|schon|dass|weil) )/gi,
      ', ',
    ],
    [/\bseit ihr\b(?= (?:dabei|bereit|auch|eher|schon|Team))/g, 'seid ihr'],
    [/\b([Ii]hr) seit(?= (?:die|der|einfach|super|toll))/g, '$1 seid'],
    [/\b(seid die) besten\b(?! [A-ZÄÖÜ])/g, '$1 Besten'],
    [/\b[Vv]orher[ /-]+[Nn]achher\b/g, 'Vorher-Nachher'],
    [
      /\b((?:bitte|gerne?) [a-zäöü]+en|vereinbaren|rufen|kontaktieren|besuchen|sichern|buchen|melden|beachten|erreichen|schreiben|bewerben) sie\b/gi,
      '$1 Sie',
    ],
    [
      /\b(für|auf|um) ihr(e?n?) (?=Verständnis|Vertrauen|Geduld|Besuch|Bewerbung|Treue)/g,
      '$1 Ihr$2 ',
    ],
  ],
  preamble: new RegExp(`^(?:${PREAMBLES.join('|')})`, 'i'),
  fragmentRewrites: [
    [
      new RegExp(
        `^(?!.*\\b(?:ist|sind|bin|bleib|hab|hat|wir|ich|Laden|Praxis|Studio|Salon))(${DAY}[^,:]*) geschlossen$`,
      ),
      '<ich habe|wir haben> $1 geschlossen',
    ],
    [
      /^(suchen|haben|sind|machen|freuen|brauchen|ziehen|bieten) (?=ab |noch |jetzt |heute |eine?n? |uns |vom |am |wieder |dringend |Verstärkung|Aushilfe|neue)/,
      'wir $1 ',
    ],
    [/^suchen (?!Sie\b)(?=[A-ZÄÖÜ])/, 'wir suchen '],
    [
      /^(bin|habe?|freue?|suche|brauche|biete|(?:arbeite|teste|packe|probiere|sitze|male|lese)(?= gerade)|nehme(?= wieder| noch)|überlege) (?!ich\b|nach\b|dich\b|keine Angst)/,
      'ich $1 ',
    ],
  ],
  questionMarks: ['', '?'],
  exclamationMarks: ['', '!'],
  colon: ':',
  capitalizesAfterColon: true,
};
