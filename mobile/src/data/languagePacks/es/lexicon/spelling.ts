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
  '(?:quiero )?(?:anunciar|promocionar|hablar (?:de|sobre)(?![^,.:]* (?:es|ayuda|cuesta) )) ',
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
    `eria(s?)${WORD_END}(?<!(?:f|\\bs|mat|bact|art|mis|val|hist|nig|ib)erias?)`,
    'ería$1',
  ),
  createRepair(`isim([oa]s?)${WORD_END}`, 'ísim$1'),
  createRepair(`ando(?<=[a-zñ]{3}ando)(?=(?:[mts]e|nos|l[oae]s?)${WORD_END})`, 'ándo'),
  createRepair(`iendo(?=(?:[mts]e|nos|l[oae]s?)${WORD_END})`, 'iéndo'),
  createRepair(`eis${WORD_END}(?<=[a-zñ]{2}eis)(?<!(?:st|as|es)eis)`, 'éis'),
  createRepair(`ais${WORD_END}(?<=[a-zñ]{2}ais)(?<!(?:ab|[ir]|th|\\ban)ais)`, 'áis'),
  createRepair(`eir(?<=reir)(?=(?:l[oa]s?|[mts]e)?${WORD_END})`, 'eír'),
];

/** Words that take an accent or a tilde in only one of their meanings. */
const HOMOGRAPH_REPAIRS = [
  // After a conjunction, "llegara" may be the past subjunctive.
  createRepair(
    `\\b(lleg|cerr|empez|cost|pas|qued)ara(n?)${WORD_END}(?<!\\b(?:que|si|ojalá|cuando|aunque|quien) [^.!?\\n]*)`,
    '$1ará$2',
  ),
  createRepair(
    '\\b(e)sta(?= (?:genial|perfect[oa]|increíble|feliz|lista|(?:buenísim|riquísim|delicios|precios|hermos)[oa])(?:$|[,.!]| y ))',
    '$1stá',
  ),
  createRepair(
    `\\b(e)stas(?= (?:en|a|muy|aquí|listo|(?:cansad|invitad|interesad)[oa]|[a-z]+(?:ando|[iy]endo))${WORD_END})`,
    '$1stás',
  ),
  createRepair(`\\b(el|un|mi|tu|su|del?|para|los) bebe(s?)${WORD_END}`, '$1 bebé$2'),
  createRepair(
    '\\b((?:clases?|curso|nivel|academia|profesora?) de|en|aprender?|hablar) ingles\\b',
    '$1 inglés',
  ),
  createRepair(
    '\\b((?:client[ea]|alumn[oa]|alguien|hij[oa]) (?:me|nos)) pregunto\\b',
    '$1 preguntó',
  ),
  createRepair('((?:^|¿)(?:de|con|en|a) )que(?= [^.!\\n]*\\?)', '$1qué'),
  createRepair(
    '\\b(aunque|cuando|hasta que|para que) este(?= (?:bien|muy|list[oa]|sec[oa]|nublado|dorad[oa]|frí[oa]|caliente)(?![a-zà-ÿ]))',
    '$1 esté',
  ),
  createRepair(
    `((?:^|\\b(?:hoy|ayer) )(?:mi|una?|nuestr[oa]) (?!día|vez|gran|buen|nuev|mayor|primer|pequeñ|próxim|últim|solo)[a-zà-ÿ]+ (?:me |nos |se |ya )?(?:sac|lleg|logr|gan|termin|qued|compr|llam|mand|entr|dej|cont|regal|llor|encarg|levant))o${WORD_END}`,
    '$1ó',
  ),
  createRepair('\\b((?:me|nos) (?:llev|tom|cost))o(?= \\d+ (?:horas|semanas|meses))', '$1ó'),
  createRepair(
    '\\b(yo|no|l[oa]s?|me|se|y) hacia (?!a(?:rriba|bajo|trás|delante|dentro|fuera)|delante|dentro|fuera)',
    '$1 hacía ',
  ),
  createRepair(
    `\\b(e)sta(?= (?:en|de (?:vuelta|moda|oferta|vacaciones)|a|al|el|la|lo|por|muy|más|tan|todo|bien|mal|aquí|ya|casi|siendo|listo|disponible|(?:abiert|cerrad|agotad|llen|hech|enferm|incluid|rot|sec|complet|terminad|pensad|vacunad|esterilizad|castrad|ubicad|amueblad|reformad|rellen|cancelad|prohibid|permitid|reservad|vendid|húmed|delicad|ingresad|perdid|cansad|dormid|vací)[oa]|[a-z]+(?:ando|iendo))${WORD_END})`,
    '$1stá',
  ),
  createRepair(
    `\\b(ya|no|se|me|nos|te|le) esta${WORD_END}(?! (?:semana|tarde|noche|mañana|vez))`,
    '$1 está',
  ),
  createRepair(
    `${CLAUSE_START}(q)ue(?= (?:[a-zà-ÿ]+ )?(?:prefier[a-z]+|preferís|opin[a-zá]+|(?:te|os|les) (?:gusta[a-zí]*|parece[n]?|apetece)|(?:me|nos) recom[a-zá]+|quieres|quieren|queréis|tal|ganas|ilusión|alegría|emoción|orgullo|bonit[oa]|locura|hacer|ver en|estás leyendo)${WORD_END})`,
    '$1$2ué',
  ),
  createRepair(
    '(^|¿)(q)ue(?= [^.!\\n]*\\?| (?:libro|sabor|color|nombre|planes|haces|har[ií]a[a-z]*) )',
    '$1$2ué',
  ),
  createRepair(
    `(^|[¿:] ?)(c)omo(?= (?!ayer|mujer|primer|cualquier|taller|lugar|parte|líder)(?:[a-zñ]+(?:ar|er|ir)(?:te|se|l[oa]s?)?|hago|hacemos|empecé|se hace)${WORD_END}| [^.,!\\n]*\\?)`,
    '$1$2ómo',
  ),
  createRepair(`\\b(sobre|^mira|mirad|miren|aprende|enseño|explico|sabes) como `, '$1 cómo '),
  createRepair(`${CLAUSE_START}(c)ual(es)?(?= )`, '$1$2uál$3'),
  createRepair(
    `${CLAUSE_START}(q)uien(?= (?:se (?:apunta|anima|suma|viene)|viene|más|quiere)${WORD_END}| [^.!\\n]*\\?)`,
    '$1$2uién',
  ),
  createRepair(
    `${CLAUSE_START}((?:a |de )?d)onde(?= [^.,!\\n]*\\?| [a-z]+(?:ar|er|ir) )`,
    '$1$2ónde',
  ),
  createRepair(`${CLAUSE_START}(c)uando(?= [^.,!\\n]*\\?)`, '$1$2uándo'),
  createRepair(`${CLAUSE_START}((?:cada )?c)uant([oa]s?)(?= (?!más|menos|antes))`, '$1$2uánt$3'),
  createRepair('(^|¿)(p)or(?: que |que (?=[^.!]*\\?))', '$1$2or qué '),
  createRepair('\\b(y) tu(?=[,?]| (?:qu[eé]|c[oó]mo|cu[aá]l|eres|ya) |$)', '$1 tú'),
  createRepair(
    '(\\by tú,? |^(?:y )?(?:ustedes|vosotr[oa]s|vos) (?![^?]*,)| (?=que (?:opin[a-zá]+[sn]|(?:te|os|les) parece)\\??$)(?<!\\b(?:el|l[oa]s?) ))que ',
    '$1qué ',
  ),
  createRepair(
    ' cual (?:(?<=(?:y tú,?|con) cual )|(?=prefi?er|el[ie]g|(?:te|os|les) gusta)(?<!\\b(?:el|l[ao]|tal|cada) cual ))',
    ' cuál ',
  ),
  createRepair('\\b(para|a|de|en|por) mi(?=[,.!?]|$| (?:me|es) )', '$1 mí'),
  createRepair('\\b(s)i(?= o no\\b)', '$1í'),
  createRepair(
    '\\b(el|un|de|del|o|y) te(?=[,.?]|$| (?:verde|negro|matcha|chai|por|para|con|y|o) )',
    '$1 té',
  ),
  createRepair('\\b(a)un(?= (?:no|hay|quedan?|tengo|tenemos|estás|puedes) )', '$1ún'),
  createRepair('\\b(no) se(?= (?:si|qu[eé]|c[oó]mo|cu[aá]l) )', '$1 sé'),
  createRepair(
    '\\b(no (?:sé|sabemos|sabes|sabía)) que(?= (?:color |sabor |nombre |libro )?[a-zñ]+(?:ar|er|ir)(?:me|te|le)?\\b)',
    '$1 qué',
  ),
  createRepair('\\b(no (?:sé|sabemos|sabes|sabía)) como ', '$1 cómo '),
  createRepair(
    '\\b(no (?:sé|sabemos|sabes|sabía)|decido|decidir|dime|díganme|adivina) cual ',
    '$1 cuál ',
  ),
  createRepair('\\b(alguien sabe|no sé) donde ', '$1 dónde '),
  createRepair(
    '(^(?:hoy |ayer )?me (?:equivoqu|fractur|lesion|enferm|qued|quem|anim|tard))e ',
    '$1é ',
  ),
  createRepair('\\b(por) si(?= (?:sol|mism)[oa]s?(?:$|[,.!]))', '$1 sí'),
  createRepair('\\b(mi|tu|su|para) papa\\b', '$1 papá'),
  createRepair('\\b(el|examen|curso|taller|muy|más|es) practico\\b', '$1 práctico'),
  createRepair('\\b(las|tus|mis|sus) unas\\b', '$1 uñas'),
  createRepair('\\b(u)nas(?= (?:acrílicas|de gel|semipermanentes|esculpidas))', '$1ñas'),
  createRepair(
    `\\b(se (?:me |nos |le )?(?:agot|acab|quem|qued|olvid|estrope|averi|cancel|retras|termin|dañ|llev|escap|borr|raj|sec|cort|incendi))o${WORD_END}`,
    '$1ó',
  ),
  createRepair(
    `((?:^|\\b(?:ya|por fin|ayer|nos|me) )lleg|\\b(?:así|cómo) qued|\\b(?:me|nos|le) encant|\\baprob|\\by no funcion|\\bnos (?:dej|visit|cont|mand|regal|llam))o${WORD_END}`,
    '$1ó',
  ),
  createRepair(
    `((?:^|\\b(?:hoy|ayer|por fin|ya|años?) )(?:termin|dej|logr|entregu|pint|gan|llegu))e(?= (?:mis?|el|las?|est[ea]|una?|a|de leer|los|nuestr[oa]) )`,
    '$1é',
  ),
];

const FIRST_PERSON_VERB =
  '(?:(?!(?:[gt]?ra|recla|mi|pri|raci|extre|re|de)mos\\b)[a-zñ]+[aei]mos|estoy|tengo|voy|hago|necesito|muevo|vuelvo|abro)';
const FINITE_VERB = `(?:${FIRST_PERSON_VERB}|[a-zñ]+(?:aron|ieron)|llevaba|hay)`;
/** Words that link to the next verb, and dates, which could belong to either clause. */
const CLAUSE_LINK = `(?:porque|cu[aá]n(?:d|t)[oa]s?|d[oó]nde|c[oó]mo|pero|aunque|mientras|también|siempre|solo|nunca|todavía|nosotr[oa]s|tod[oa]s|luego|después|entonces|además|igual|final|ahora|ayer|mañana|tarde|noche|semana|${WEEKDAY})`;

const PUNCTUATION_REPAIRS: Replacement[] = [
  // A second conjugated verb with no conjunction before it starts a new clause.
  createRepair(
    `((?:^| )${FINITE_VERB}(?: (?!(?:qu[eé]|si|y|o|${CLAUSE_LINK}) )[^\\s,.:;!?]+){1,8}?)(?<=[a-zà-ÿ]{4}) (?=(?:no |ya )?(?:l[oae]s? |n?os |te )?${FIRST_PERSON_VERB} )`,
    '$1, ',
  ),
  [
    /^(si (?:te [a-zà-ÿ]+|quieres|tienes)(?: (?!que )[a-zà-ÿ]+){0,6}?)(?<=[a-zà-ÿ]{4}) (?=(?:baja|usa|prueba|pon|llama|revisa|evita|pide|añade|tienes) (?:el |l[oa]s? |una? |al? |\d))/gi,
    '$1, ',
  ],
  [
    /^(si (?:[^\s,.:]+ ){2,9}?[^\s,.:]{3,})(?<! que) (?=(?:seguramente|probablemente|es porque|puede ser|puede que|lo más probable|es hora de|es señal|te recomiendo|no l[oae]s? [a-zñ]+[ae]s) )/gi,
    '$1, ',
  ],
  [
    /^((?:menú|plato) (?:del día|de hoy)) (?=[a-zà-ÿ]{5})(?!desde|hasta|incluye|cuesta|tiene|lleva|cambia|vuelve|complet|disponible|lunes|martes|miércoles|jueves|viernes|sábado|domingo)/gi,
    '$1: ',
  ],
  // The opening mark of a closing question follows the statement that precedes it.
  [
    /^(?!qu[eéi]|cu[aá]|c[oó]mo|d[oó]nde|por qu)([^¿?,\n]{12,}, )(?=(?:l[oa]s? [a-zñ]+mos|te|os|les|verdad)\b[^,.?¿]*\?)/gi,
    '$1¿',
  ],
  // A choice addressed to the readers is a question, even without marks.
  [
    /^((?:ustedes|vosotr[oa]s|vos|sois|son team|eres team) (?!el[ei]g|decid|pued|pod|escog)[^.!?:\n]+ o [^.!?:\n]+)$/gi,
    '$1?',
  ],
  [/^(nuevo (?:episodio|video|vídeo|capítulo)) (?=habl|te |os |les )/gi, '$1: '],
  // The options after a question are a question too.
  [
    /(\? (?!escr[ií]b|llam|mand|ven |pásate|reserva|pide|comenta)(?:[a-zà-ÿ]+,? ){1,3}o(?: [a-zà-ÿ]+){1,3})$/gi,
    '$1?',
  ],
  [
    /(\d(?: ?(?:€|hs?|[ap]m))?) (?=(?:solo )?quedan \d|entradas? \$?\d|envíos? (?:gratis|a ))/g,
    '$1, ',
  ],
  [
    /(\$\d+(?:[.,]\d+)*|\d ?€) (?=(?!(?:a|al|y|o|en|de|por|con|para|hasta|más|si|cada|el|la) )(?:[a-zà-ÿ]+ ){1,3}(?:\$\d|\d[\d.,]* ?€))/g,
    '$1, ',
  ],
  [
    /( a \d\d?(?::\d\d)? ?(?:hs?|[ap]m)?) (?=(?:viernes|sábados?|domingos?) (?:de \d|\d|cerrad))/g,
    '$1, ',
  ],
  [/(tiene \d+ (?:años?|meses)) (?=está |es )/gi, '$1, '],
  [
    /(\d:\d\d|\d ?(?:hs?|[ap]m)|las \d\d?) (?=[a-z]+[aei]mos |habrá |(?:el|la) [a-zà-ÿ]+ está )(?<=(?:[^\s,.]+ ){5})/g,
    '$1, ',
  ],
  [
    / (?=si (?:l[oa] ves|te interesa|quieres|tienes dudas) )(?<=[a-zà-ÿ]{5} )(?<!(?:porque|escríbe[a-z]+|incluso|ideal|perfect[oa]) )/g,
    ', ',
  ],
  [/(\d) ?m2\b/g, '$1 m²'],
  [
    / (?=\d+ (?:habitaciones|dormitorios|recámaras|ambientes|baños?|m²))(?<=[a-zà-ÿ]{4} |² )(?<!(?:tiene|incluye|desde|hasta|solo|casi|unos) )/g,
    ', ',
  ],
  [
    /(m²|baños?|habitaciones|dormitorios|recámaras|\d (?:personas|plazas|cupos|horas|días)) (?=\$\d|\d[\d.]* ?(?:€|euros|pesos))/g,
    '$1, ',
  ],
  [
    / (?=pero |así que |ojo (?:con|que) )(?<! (?:el|un|mucho) )(?<=[a-zà-ÿ]{2} )(?<=(?:[^\s,.]+ ){5})/g,
    ', ',
  ],
  [/ x (?=[a-zà-ÿ])(?<!\d x )/gi, ' por '],
  [/ d (?=[a-zà-ÿ])(?<!vitamina d )/g, ' de '],
  [/% (?:dto|desc|dcto|descuento)\b(?:\.(?= [a-z]))?/g, '% de descuento'],
  [/,? \b(?:(?:ja){2,}j?|(?:je){2,}|xd|lol)\b/g, ''],
  [
    /(\d ?€|\$\d[\d.,]*(?<![.,])|\d (?:euros|pesos|soles)) (?=incluye|hacemos env|todo incluido|te l[oa] |te [a-z]+mos |plazas|cupos?|máximo|solo |reserva|material)/g,
    '$1, ',
  ],
  [/(\d ?(?:hs?|[ap]m)|\d:\d\d) (?=\$\d|\d+ ?(?:€|euros|pesos))/g, '$1, '],
  [
    /^(¿?(?:qué|cuál) (?:[a-zà-ÿ]+ )?(?:prefieres|prefieren|preferís|(?:te|os|les) gusta más)),? (?!para |de |en |por )(?=[^,:?]+ o )/gi,
    '$1: ',
  ],
  [
    /^((?:(?:te|os|les) present(?:o|amos)|conoce|conozcan) a (?!mi |la |nuestr)[a-zà-ÿ]+) (?=nuestr|mi |la |el )/gi,
    '$1, ',
  ],
];

export const spelling: Spelling = {
  abbreviations: splitList(`
aprox, av, avda, col, cra, dr, dra, dto, dpto, ej, p.ej, lic, núm, pág, prof, pza, sr, sra,
srta, sta, tel, ud, uds, vs, a.m, p.m, máx, mín, ene, feb, abr, ago, sept, oct, nov, dic`),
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
    pa: 'para',
    pal: 'para el',
    tb: 'también',
    tmb: 'también',
    tbn: 'también',
    xfa: 'por favor',
    porfa: 'por favor',
    porfavor: 'por favor',
    finde: 'fin de semana',
    findes: 'fines de semana',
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
    insta: 'Instagram',
    aveces: 'a veces',
    osea: 'o sea',
    enserio: 'en serio',
    sobretodo: 'sobre todo',
    atravez: 'a través',
    nose: 'no sé',
    haci: 'así',
    oy: 'hoy',
    aki: 'aquí',
  },
  phraseRepairs: [...SUFFIX_REPAIRS, ...HOMOGRAPH_REPAIRS, ...PUNCTUATION_REPAIRS],
  capitalizedWords: properNouns,
  capitalizedSuffixes: [],
  namePatterns: [
    / (?<=\b[Dd]oña |^[Dd]on )[a-zà-ÿ]+/g,
    / (?<=\btallas? )[sml](?:(?:,| y| a la)? [sml])*(?![a-zà-ÿ])/g,
    /\b(?:luna|coco|max|canela|rosa|sol|pilar|alba|clara|paloma|leo)\b(?<=(?:gat[oa]|perr[oa]|perrit[oa]|clienta|alumn[oa]|hij[oa]|compañer[oa]) \w+)/g,
    /\b(?:black friday|cyber monday|hot sale|semana santa|san (?:valent[ií]n|[A-Z][a-zà-ÿ]+)|año nuevo|reyes magos|buenos aires|nueva york|costa rica|puerto rico|plaza mayor)(?![a-zà-ÿ])/g,
    /\b(?:reyes|muertos|madres?|padre|mujer)\b(?<=(?:[Dd]ía|[Rr]osc(?:a|as|ón|ones)) (?:de|del|de las?) \w+)/g,
    /día(?= (?:de|del|de las?) (?:Muertos|Madre|Padre|Mujer))/g,
    /\b(?:argentina|chile|lima|granada)\b(?<=\b(?:en|a|tod[oa]|desde) \w+)/g,
    / (?<=(?:present(?:o|amos) a|me llamo|bienvenida a) )(?!(?:mis?|l[oa]s?|el|una?|nuestr[oa]s?|tod[oa]s|est[ea]|quien) )[a-zà-ÿ]+/g,
    / (?<=\b(?:calle|avenida|av\.?) )(?!(?:de|del|el|a|con|por|desde|hasta|en) )[a-zà-ÿ]+(?= \d)/g,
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
