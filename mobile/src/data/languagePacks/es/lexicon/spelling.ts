import { foldText } from '../../../../domain/text/fold';
import type { Replacement, Spelling } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';
import { accentedWords, properNouns } from './words';

/** Replaces `\b`, which treats an accented letter as a boundary. */
const WORD_END = '(?![a-zà-ÿ])';
const WEEKDAY = '(?:lunes|martes|miércoles|jueves|viernes|sábados?|domingos?)';
const CLAUSE_START = '(^|[¿¡\\n]|[.,:!?] |\\by (?:tú|vos|ustedes|vosotros|a ti) )';

const PREAMBLES = [
  '(?:(?:escribe|escríbeme|haz|hazme|crea|hacer|necesito|quiero) )?(?:una? )?(?:post|publicación|texto) (?:sobre|para (?:anunciar|decir|avisar|promocionar)(?: de)?(?: que)?|(?:diciendo|anunciando|avisando)(?: que)?) ',
  '(?:quiero )?(?:avisar|decir|recordar|contar|anunciar|comunicar)(?:les?)? (?:a (?:la gente|todos|(?:los|mis|las) (?:client[ea]s|seguidores)) )?(?:de )?que (?!(?:no|s[ií])(?: (?:también|es|no|a|sin|cuesta) |[,.]|$))',
  '(?:(?:quiero )?(?:anunciar|promocionar)|quiero hablar (?:de|sobre)) ',
  '(?:tip|consejo|truco|pregunta|encuesta|aviso|recordatorio|importante|atención|ojo)(?: importante| rápid[oa]| del día)?\\s*[:,!–-]\\s+',
  '¡?(?:buenas noticias|gran noticia|notición)\\s*[:,!–-]+\\s*',
  '(?:bueno pues|pues nada|oigan|uf+),? ',
];

function createRepair(source: string, replacement: string): Replacement {
  return [new RegExp(source, 'gi'), replacement];
}

const SUFFIX_REPAIRS = [
  createRepair(`ion${WORD_END}(?<=(?:[a-zñ][csxngmv]|st)ion)(?<!ssion)`, 'ión'),
  createRepair(
    `eria(s?)${WORD_END}(?<!(?:f|\\bs|list|mat|bact|art|mis|val|hist|nig|ib)erias?)`,
    'ería$1',
  ),
  createRepair(`isim([oa]s?)${WORD_END}`, 'ísim$1'),
  createRepair(`ando(?<=[a-zñ]{3}ando)(?=(?:[mts]e|nos|l[oae]s?)${WORD_END})`, 'ándo'),
  createRepair(`([iñy])endo(?=(?:[mts]e|nos|l[oae]s?)${WORD_END})`, '$1éndo'),
  createRepair(`riais${WORD_END}(?<!(?:\\bc|\\bva|enf)riais)`, 'ríais'),
  createRepair(`abamos${WORD_END}(?<!\\b(?:ac|gr|al|tr|rec)abamos)`, 'ábamos'),
  createRepair(`eis${WORD_END}(?<=[a-zñ]{2}eis)(?<!(?:st|as|es)eis)`, 'éis'),
  createRepair(`ais${WORD_END}(?<=[a-zñ]{2}ais)(?<!(?:ab|[ir]|th|\\ban)ais)`, 'áis'),
  createRepair(`eir(?<=reir)(?=(?:l[oa]s?|[mts]e)?${WORD_END})`, 'eír'),
];

/** Words that take an accent or a tilde in only one of their meanings. */
const HOMOGRAPH_REPAIRS = [
  createRepair(`\\b(el|un|mi|tu|su|del?|para|los) bebe(s?)${WORD_END}`, '$1 bebé$2'),
  createRepair(
    '\\b((?:clases?|curso|nivel|academia|profesora?) de|en|aprender?|hablar) ingles\\b',
    '$1 inglés',
  ),
  createRepair(
    '\\b(aunque|cuando|hasta que|para que) este(?= (?:bien|muy|list[oa]|sec[oa]|nublado|dorad[oa]|frí[oa]|caliente)(?![a-zà-ÿ]))',
    '$1 esté',
  ),
  createRepair(
    `\\b(e)sta(?= (?:en|de (?:vuelta|moda|oferta|vacaciones)|a|al|el|la|lo|por|muy|más|tan|todo|bien|mal|aquí|ya|casi|siendo|listo|disponible|(?:abiert|cerrad|agotad|llen|hech|enferm|incluid|rot|terminad|pensad)[oa]|[a-z]+(?:ando|iendo))${WORD_END})`,
    '$1stá',
  ),
  createRepair(
    `\\b(ya|no|se|me|nos|te|le) esta${WORD_END}(?! (?:semana|tarde|noche|mañana|vez))`,
    '$1 está',
  ),
  createRepair(
    `${CLAUSE_START}(q)ue(?= (?:[a-zà-ÿ]+ )?(?:prefier[a-z]+|preferís|opin[a-zá]+|(?:te|os|les) (?:gusta[a-zí]*|parece[n]?|pareci[oó]|apetece|(?:cost[oó]|cuesta|gust[oó]) más)|(?:me|nos) recom[a-zá]+|quieres|quieren|queréis|tal|ilusión|alegría|emoción|orgullo|bonit[oa]|locura|hacer|ver en|estás leyendo)${WORD_END})`,
    '$1$2ué',
  ),
  createRepair(
    `(^|[¿:] ?)(c)omo(?= (?!ayer|mujer|primer|cualquier|taller|lugar|parte|líder)(?:[a-zñ]+(?:ar|er|ir)(?:te|se|l[oa]s?)?|hago|hacemos|empecé|se hace)${WORD_END}| [^.,!\\n]*\\?)`,
    '$1$2ómo',
  ),
  createRepair(`${CLAUSE_START}(c)ual(es)?(?= )`, '$1$2uál$3'),
  createRepair(
    `${CLAUSE_START}(q)uien(?= (?:se (?:apunta|anima|suma|viene)|más)${WORD_END}| [^.!\\n]*\\?)`,
    '$1$2uién',
  ),
  createRepair('\\b(y) tu(?=[,?]| (?:qu[eé]|c[oó]mo|cu[aá]l|eres|ya) |$)', '$1 tú'),
  createRepair('\\b(para|a|de|en|por) mi(?=[,.!?]|$| (?:me|es) )', '$1 mí'),
  createRepair('\\b(e)stas(?= (?!cuando)[a-z]+(?:ando|iendo)\\b)', '$1stás'),
  createRepair('\\b(s)i(?= o no\\b)', '$1í'),
  createRepair('\\b(a)un(?= (?:no|hay|quedan?|tengo|tenemos|estás|puedes) )', '$1ún'),
  createRepair('\\b(no) se(?= (?:si|qu[eé]|c[oó]mo|cu[aá]l|[a-z]+[aei]r) )', '$1 sé'),
  createRepair(
    '\\b(no (?:sé|sabemos|sabes|sabía)) que(?= (?:color |sabor |nombre |libro )?[a-zñ]+(?:ar|er|ir)(?:me|te|le)?\\b)',
    '$1 qué',
  ),
  createRepair('\\b(no (?:sé|sabemos|sabes|sabía)) como ', '$1 cómo '),
  createRepair(
    '\\b(no (?:sé|sabemos|sabes|sabía)|decido|decidir|dime|díganme|adivina) cual ',
    '$1 cuál ',
  ),
  createRepair(
    '(^(?:hoy |ayer )?me (?:equivoqu|fractur|lesion|enferm|qued|quem|anim|tard))e ',
    '$1é ',
  ),
  createRepair('\\b(a ver) que(?= (?:tal|sale|pasa|opin|(?:te|os|les) parece))', '$1 qué'),
  createRepair('\\b(mi|tu|su) papa\\b', '$1 papá'),
  createRepair('\\b(el|examen|curso|taller|muy|más|es) practico\\b', '$1 práctico'),
  createRepair('\\b(las|tus|mis|sus) unas\\b', '$1 uñas'),
  createRepair('\\b(u)nas(?= (?:acrílicas|de gel|semipermanentes|esculpidas))', '$1ñas'),
  createRepair(
    `\\b(se (?:me |nos |le )?(?:agot|acab|quem|qued|olvid|estrope|averi|cancel|retras|termin|dañ|llev|escap|borr|raj|sec|cort|incendi))o${WORD_END}`,
    '$1ó',
  ),
  createRepair('\\b(el|un|de|del|o|y) te(?=[,.?]|$| (?:verde|negro|matcha|chai) )', '$1 té'),
];

const SHORTHAND_REPAIRS: Replacement[] = [
  [/(\d) ?m2\b/g, '$1 m²'],
  [/ x (?=[a-zà-ÿ$€]|MD|DM|Wh)(?<!(?:\d|rayos|en) x )/g, ' por '],
  [/(\d de (?:sept|nov|dic))\b(?!\.)/g, '$1iembre'],
  [/ pa (?=el |l[oa]s? |que )/g, ' para '],
  [/% (?:dto|desc|dcto|descuento)\b(?:\.(?= [a-z]))?/g, '% de descuento'],
];

export const spelling: Spelling = {
  abbreviations: splitList(`
aprox, apdo, art, av, avda, cap, cel, col, ctra, depto, dcha, esq, ing, izq, ref, tfno, vol,
cra, dr, dra, dto, dpto, ej, p.ej, lic, núm, pág, prof, pza, sr, sra, srta, sta, tel, ud, uds, vs,
a.m, p.m, máx, mín, ene, feb, abr, ago, sept, oct, nov, dic`),
  hasOrdinalPeriod: false,
  wordRepairs: {
    ...Object.fromEntries([...accentedWords, ...properNouns].map(word => [foldText(word), word])),
    q: 'que',
    ke: 'que',
    xq: 'porque',
    pq: 'porque',
    porq: 'porque',
    xk: 'porque',
    xa: 'para',
    pal: 'para el',
    tb: 'también',
    tmb: 'también',
    tbn: 'también',
    xfa: 'por favor',
    porfavor: 'por favor',
    mñn: 'mañana',
    dnd: 'donde',
    msj: 'mensaje',
    grax: 'gracias',
    grasias: 'gracias',
    wsp: 'WhatsApp',
    wpp: 'WhatsApp',
    whats: 'WhatsApp',
    wasap: 'WhatsApp',
    whatsap: 'WhatsApp',
    aveces: 'a veces',
    osea: 'o sea',
    enserio: 'en serio',
    atravez: 'a través',
    haci: 'así',
    oy: 'hoy',
    aki: 'aquí',
  },
  phraseRepairs: [
    ...SUFFIX_REPAIRS,
    ...HOMOGRAPH_REPAIRS,
    ...SHORTHAND_REPAIRS,
    [/([a-zà-ÿ]) (?=pero (?:no|ya|hoy|mañana|me|nos|se|el|l[oa]s?|hay|es) )/g, '$1, '],
  ],
  capitalizedWords: properNouns,
  // "Ñ" has a key of its own, and an accent turns "llevas" into the voseo "llevás".
  unsafeAccents: /ñ|(?<![rm])ás$|(?<!r|\best|\bmam|\bpap|\bsof)á$/,
  capitalizedSuffixes: [],
  namePatterns: [
    / (?<=\b(?:[Dd]oña|(?:^|\b(?:a|de|para|y) )[Dd]on) )(?!(?:del|para|que|por|con|una|l[oa]s|nos)\b)[a-zà-ÿ]{3,}/g,
    / (?<=\btallas? )[sml](?:(?:,| y| a la)? [sml])*(?![a-zà-ÿ])/g,
    /\b(?:luna|coco|max|canela|rosa|sol|pilar|alba|clara|paloma|leo)\b(?<=(?:gat[oa]|perr[oa]|perrit[oa]|clienta|alumn[oa]|hij[oa]|compañer[oa]) \w+)/g,
    /\b(?:black friday|cyber monday|hot sale|semana santa|san (?:valent[ií]n|[A-Z][a-zà-ÿ]+)|año nuevo|reyes magos|buenos aires|nueva york|costa rica|puerto rico|plaza mayor)(?![a-zà-ÿ])/g,
    /\b(?:reyes|muertos|madres?|padre|mujer)\b(?<=(?:[Dd]ía|[Rr]osc(?:a|as|ón|ones)) (?:de|del|de las?) \w+)/g,
    /día(?= (?:de|del|de las?) (?:Muertos|Madre|Padre|Mujer))/g,
  ],
  preamble: new RegExp(`^(?:${PREAMBLES.join('|')})`, 'i'),
  fragmentRewrites: [
    [new RegExp(`^cerrados? (?=${WEEKDAY})`), '<cierro|cerramos> el '],
    [/^cerrados? (?=el |del |este |hoy|mañana|hasta )/, '<cierro|cerramos> '],
    [/^(link|enlace) en bio\b/, '$1 en la bio'],
    // Few people type the opening mark on a phone.
    [/^([^¡¿!]+)!/, '¡$1!'],
  ],
  questionMarks: ['¿', '?'],
  exclamationMarks: ['¡', '!'],
  colon: ':',
  capitalizesAfterColon: false,
};
