import { foldText } from '../../../../domain/text/fold';
import type { Spelling } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';
import { accentedWords, capitalizedWords } from './words';

const WEEKDAY = '(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)';
const DATE_START = `(?:${WEEKDAY}|demain|aujourd|ce |cette |du \\d|le \\d|jusqu|pour |exceptionnellement)`;
// `\b` treats an accented letter as a boundary.
const WORD_END = '(?![a-zà-ÿœ’-])';
const ADVERB = '(?:(?:enfin|déjà|bien|tout|pas|jamais|beaucoup|encore|trop|presque) )?';
/** Stems of -er verbs, whose final "e" after an auxiliary can only be "é". */
const VERB_STEM =
  '(?:termin|commenc|pass|test|gagn|trouv|oubli|quitt|lanc|sign|chang|ador|aim|achet|demand|essay|rat|cass|cram|pleur|donn|travaill|ferm|annul|report|arriv|tomb|livr|command|appel|envoy|rencontr|remport|vol|pirat|cambriol|inond|pos|laiss|augment|adopt|install|visit|os)';

const PREAMBLES = [
  '(?:(?:fais|faire|écris|écrire|rédige|je veux)(?:[ -]moi)? )?(?:une? )?(?:post|publication|légende) (?:sur |pour (?:dire|annoncer) (?:que |qu’)?)',
  '(?:dire|rappeler|annoncer|prévenir) (?:(?:aux|les) (?:clients|clientes|gens|abonnés) )?(?:que |qu’)',
  '(?:annoncer|promouvoir|parler de) (?=la |le |les |mon |ma |mes |notre |nos )',
  '(?:petite? )?(?:rappel|astuce|conseil|question|sondage|info|annonce|important)\\s*[:,–-]\\s+',
  '(?:bonne|grande|super) nouvelle\\s*[:,!–-]+\\s*',
];

export const spelling: Spelling = {
  abbreviations: splitList(`
    av, bd, cf, dr, env, ex, mme, mlle, p.ex, réf, st, ste, tél`),
  hasOrdinalPeriod: false,
  wordRepairs: {
    ...Object.fromEntries(accentedWords.map(word => [foldText(word), word])),
    cest: 'c’est',
    cetait: 'c’était',
    jai: 'j’ai',
    jaime: 'j’aime',
    jadore: 'j’adore',
    jen: 'j’en',
    jetais: 'j’étais',
    javais: 'j’avais',
    jespere: 'j’espère',
    jsuis: 'je suis',
    chui: 'je suis',
    jvais: 'je vais',
    quon: 'qu’on',
    quil: 'qu’il',
    nest: 'n’est',
    sest: 's’est',
    dun: 'd’un',
    ya: 'il y a',
    aujourdhui: 'aujourd’hui',
    ajd: 'aujourd’hui',
    auj: 'aujourd’hui',
    jusqua: 'jusqu’à',
    "jusqu'a": 'jusqu’à',
    jusquau: 'jusqu’au',
    quelquun: 'quelqu’un',
    nhesitez: 'n’hésitez',
    hesitez: 'hésitez',
    noubliez: 'n’oubliez',
    latelier: 'l’atelier',
    lequipe: 'l’équipe',
    bcp: 'beaucoup',
    rdv: 'rendez-vous',
    svp: 's’il vous plaît',
    stp: 's’il te plaît',
    pr: 'pour',
    ds: 'dans',
    tt: 'tout',
    ts: 'tous',
    tte: 'toute',
    ttes: 'toutes',
    tjs: 'toujours',
    tjrs: 'toujours',
    qd: 'quand',
    pk: 'pourquoi',
    pcq: 'parce que',
    qq: 'quelques',
    qqs: 'quelques',
    qqn: 'quelqu’un',
    avc: 'avec',
    ns: 'nous',
    mtn: 'maintenant',
    pdt: 'pendant',
    dsl: 'désolé',
    bjr: 'bonjour',
    mrc: 'merci',
    pb: 'problème',
    msg: 'message',
    resa: 'réservation',
    résa: 'réservation',
    reduc: 'réduction',
    réduc: 'réduction',
    anniv: 'anniversaire',
    we: 'week-end',
    weekend: 'week-end',
    aprem: 'après-midi',
    preferes: 'préfères',
    parmis: 'parmi',
    acceuil: 'accueil',
    malgres: 'malgré',
    malgre: 'malgré',
  },
  phraseRepairs: [
    // Elisions. The later rules expect the typographic apostrophe.
    [/'(?<=[a-zà-ÿ]')/gi, '’'],
    [
      /(^|\s)(?<!\d |taille |\b(?:en|du|au) |vitamine |jour )([cdjlmns]|qu|jusqu) (?=[aeiouyhéèêà])/gi,
      '$1$2’',
    ],
    [/aujourd hui/g, 'aujourd’hui'],
    [/il il y a/g, 'il y a'],
    // "à", only where the verb "a" is impossible.
    [/(^|[,.!:] |\n)a (?=\d|la |l’|vendre|louer|partir|bientôt|très|demain|vos|gagner)/g, '$1à '],
    [
      / a (?=(?:partir|bientôt|très vite|demain|vendre|louer|emporter|gagner|découvrir|tous|toutes|vous|toi|nous|domicile|midi|minuit|cause|nouveau|faire|venir|éviter|pied|vélo|moitié|jour|base|volonté|mes|nos|vos|ceux|celles|chaque|prendre|boire|savoir|[a-zéèêû]{3,}er)(?![a-zà-ÿ]))(?<!\b(?:y|on|il|elle|qui) a )(?!super|hyper)/g,
      ' à ',
    ],
    [
      / a (?=\d|la |l’|[A-ZÉ]|notre |votre |ma |mon )(?<!(?:\b(?:y|[Oo]n|[Ii]l|[Ee]lle|qui|monde|chacun)|ça) a )(?!\d+ (?!euros|heures|minutes|km|pas )[a-zé]+s\b|\d+ (?:an|mois)\b|l’air|la chance)/g,
      ' à ',
    ],
    [/\b(merci|grâce|suite|bienvenue|pensez|pense|face|sacs?|pâte|prêts?) a /gi, '$1 à '],
    [/jusqu’a /g, 'jusqu’à '],
    [/ [aà] cote\b/g, ' à côté'],
    [
      new RegExp(`\\bdes (?=demain|maintenant|aujourd|que |ce |\\d+ ?h|${WEEKDAY}\\b)`, 'g'),
      'dès ',
    ],
    [
      /\b(est|sont|enfin|suis|sommes|sera|tre|déjà|toujours) la(?=$|[,.!?]| [!?]| (?:pour|et|depuis)\b)/gm,
      '$1 là',
    ],
    [/\b(jour|moment|là|endroit) ou /g, '$1 où '],
    [/\bbien sur(?=$|[,.!]| que)/g, 'bien sûr'],
    [/\b(je|on|il|elle|qui) préféré/g, '$1 préfère'],
    [/\bla gene\b/g, 'la gêne'],
    // Past participles.
    [
      new RegExp(
        `((?:^|[ ’])(?:ai|a|avons|avez|ont|est|suis|été|sera) ${ADVERB}${VERB_STEM})e${WORD_END}`,
        'g',
      ),
      '$1é',
    ],
    [
      new RegExp(`\\b((?:sont|sommes|serons|seront) ${ADVERB}${VERB_STEM})es?${WORD_END}`, 'g'),
      '$1és',
    ],
    [/\b(ai|a|avons) decide\b/g, '$1 décidé'],
    [/\b(ai|a|avons) realise\b/g, '$1 réalisé'],
    [/\b(ai|a|avons) brule\b/g, '$1 brûlé'],
    [/nous a quitt[eé]s?(?![a-z])/g, 'nous a quittés'],
    [
      new RegExp(
        `^((?:salon |magasin |restaurant |cabinet |atelier )?ferm)e (?=${DATE_START})`,
        'gi',
      ),
      '$1é ',
    ],
    [/\b(annul|report)e\b(?<!(?:j’|je |on |il |elle |qui )\w+)/g, '$1é'],
    [/(\d (?:[a-zà-ÿ]+ )?achet|enfin termin|stock limit|beurre sal|café glac|thé glac)e\b/g, '$1é'],
    [/\b(au|du|le|un) marche\b/g, '$1 marché'],
    [/\b(m)arche (?=de Noël|des créateurs|de producteurs|nocturne)/gi, '$1arché '],
    // Hyphens and names.
    [/\b(week) (end)|\b(rendez) (vous)|\b(après) (midi)/gi, '$1$3$5-$2$4$6'],
    [/\b(le|du|de|votre|ton) bien être/g, '$1 bien-être'],
    [/\b(e)st ce (?=qu)/gi, '$1st-ce '],
    [
      /(dites|dis|écrivez|écris|contactez|envoyez|appelez|rejoignez|retrouvez|suivez|aidez) (moi|nous)\b/gi,
      '$1-$2',
    ],
    [
      /(avez|êtes|pensez|saviez|savez|préférez|aimez|connaissez|inscrivez|abonnez) vous\b(?<!vous \S+ vous)/gi,
      '$1-vous',
    ],
    [/\b(?:saint|st)[ -]valentin/gi, 'Saint-Valentin'],
    [/\b(a)vant après/gi, '$1vant/après'],
    [/(\d) ?m2\b/g, '$1\u00A0m²'],
    [/,? \b(?:mdr|ptdr|lol|omg)\b/g, ''],
    // A clause that follows a date or a time without punctuation.
    [
      new RegExp(
        ` (?=(?:on|je|venez|pensez) |c’est )(?<=\\S+ \\S+ \\S+ (?:${WEEKDAY}|demain|\\dh(?:\\d\\d)?) )`,
        'g',
      ),
      ', ',
    ],
    [/(\dh(?:\d\d)?) (?=\d+(?:,\d+)? ?(?:€|euros))/g, '$1, '],
    [
      / (?=places limitées|entrée libre|trop (?:fi[eè]r|content|hâte))(?<=(?:€|euros|\dh|kg|km) )/g,
      ', ',
    ],
    [/(arrivée?s?|de retour|disponibles?) (?=\d+(?:,\d+)? ?(?:€|euros))/g, '$1, '],
    [/ (?=\d{3} ?\d{3} ?€)(?<=(?:balcon|jardin|garage|terrasse|parking|chambres|m²) )/g, ', '],
    [/((?:annulé|reporté|fermé)e?s?) (?=je |j’|on |nous )/g, '$1, '],
    [/ (?=désolée?s?$)(?<=[a-zé\d] )(?<!(?:suis|sommes|est|vraiment|très|encore) )/gm, ', '],
    [/ (?=merci pour tout$)(?<=\d [a-zéû]+ )/gm, '. '],
    [
      / (?=ça (?:évite|permet|aide|change tout))(?<=[a-zé]{5} )(?<!(?:quand|comme|comment|pourquoi|puisque|lorsque|alors) )/g,
      ', ',
    ],
    // No-break spaces, except inside times and emoticons.
    [/(\d) ?([%€])/g, '$1\u00A0$2'],
    [/([^\s!?]) ?([!?])/g, '$1\u00A0$2'],
    [/(\S) ?([:;])(?=\s|$)/g, '$1\u00A0$2'],
  ],
  capitalizedWords,
  capitalizedSuffixes: [],
  namePatterns: [
    /\b[sml](?=$|[ ,.])(?<=(?:taille|\bdu|\bau) .)/g,
    /black friday|new york/g,
    /(?:bordeaux|rennes|tours|nancy)\b(?<=à \w+)/g,
    /(?:pierre|jean|claire|rose|romain|olivier|charlotte|max)\b(?<=(?:merci à|bienvenue à|présente|voici|s’appelle|chien|chat) \w+)/g,
  ],
  preamble: new RegExp(`^(?:${PREAMBLES.join('|')})`, 'i'),
  fragmentRewrites: [
    [new RegExp(`^fermé (?=${DATE_START})(?!exceptionnellement)`), 'fermeture '],
    [/^fermé exceptionnellement /, 'fermeture exceptionnelle '],
    [/^(salon|magasin|restaurant|cabinet|studio|café) fermé /, 'le $1 sera fermé '],
    [/^(boutique|boulangerie|salle|librairie) fermée /, 'la $1 sera fermée '],
    [/^(cherch|recherch|recrut)e (?=une? |\d)/, '<je $1e|nous $1ons> '],
    [/^reste (?=\d|quelques )/, 'il reste '],
    [/^faut /, 'il faut '],
  ],
  questionMarks: ['', '\u00A0?'],
  exclamationMarks: ['', '\u00A0!'],
  colon: '\u00A0:',
  capitalizesAfterColon: false,
};
