import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

// Spanish omits subject pronouns, so the verb identifies the person.
const singularVerbs = splitList(`
soy, estoy, tengo, voy, hago, quiero, puedo, he, necesito, busco, ofrezco, acabo, llevo, sigo,
creo, abro, vuelvo, hice, tuve, fui, estuve, estaré, empecé, aprendí, decidí, abrí, terminé,
dejé`);
const pluralVerbs = splitList(`
somos, estamos, tenemos, hacemos, queremos, podemos, hemos, necesitamos, buscamos, ofrecemos,
acabamos, llevamos, seguimos, abrimos, cerramos, volvemos, hicimos, tuvimos, fuimos,
estuvimos, estaremos, tendremos, empezamos, cumplimos, lanzamos, estrenamos, enviamos,
aceptamos, sorteamos, regalamos, preparamos, usamos, trabajamos, vendemos, atendemos,
esperamos, llegamos, ganamos, abriremos, cerraremos, sentimos, lamentamos, presentamos,
entregamos, tocamos, cambiamos, terminamos, perdimos, inauguramos`);
const informalGroup = splitList(`
os, vosotr*, vuestr*, sois, vais, veis, estáis, tenéis, podéis, queréis, sabéis, habéis, hacéis,
dejéis, olvidéis, conocéis, recomendáis, opináis, *ríais, *asteis, *isteis, mirad, venid, traed,
pasaos, avisad*, escribid*, contadme, contadnos, decidme`);

export const grammar: Grammar = {
  stopWords: splitList(`
el, la, los, las, lo, un, una, unos, al, del, este, esta, estos, estas, esto, ese, esa, eso,
mi, mis, tu, tus, su, sus, nuestro, nuestra, nuestros, nuestras, vuestro, vuestra, yo, me, te,
se, nos, os, le, les, y, e, o, u, ni, pero, si, que, porque, como, cuando, donde, quien, cual,
mientras, aunque, a, de, en, con, sin, por, para, desde, hasta, entre, sobre, hacia, tras, es,
son, soy, somos, estoy, estamos, están, fue, era, ser, hay, he, ha, has, han, hemos, no, muy,
más, menos, ya, tan, también, todo, toda, cada, mucho, mucha, muchos, muchas, muchísimas, mil,
así, tengo, tiene, tienen, tenemos, hacemos, ofrecemos, aceptamos, acepto, tomamos, tomo,
recibimos, habrá, será, siendo, quedan, decir, dar, siempre, solo, dos, tres`),
  continuations: splitList(`
^y, ^e, ^o, ^ni, ^pero, ^sino, ^porque, ^así que, ^ya que, ^que es, ^que son, ^que se,
^que no, ^que ya, ^lo que, ^donde, ^con, ^sin, ^incluso, ^sobre todo, ^aunque, ^salvo,
^excepto, ^como, ^para, ^por, ^hasta, ^mientras, ^luego, ^en vez de, ^en lugar de,
^debido a, ^además de, ^no el, ^no la, ^no en, ^no un, ^no una, ^no solo, ^nuestra nueva,
^nuestro nuevo`),
  subordinators: splitList(`
^si, ^cuando, ^después de, ^antes de, ^porque, ^como no, ^como ya, ^aunque, ^mientras,
^una vez, ^debido a, ^a partir de*, ^para, ^por, ^en vez de, ^en lugar de, ^a pesar de,
^cuanto más, ^tras, ^ya que, ^desde que, ^con motivo`),
  articles: splitList('el, la, los, las, un, una'),
  andWords: ['y', 'e'],
  negations: splitList('no, nunca, jamás, nadie, tampoco, ningún, ninguna, ninguno'),
  nounSuffixes: ['es', 's', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lunes, martes, miércoles, jueves, viernes, sábado, sábados, domingo, domingos, enero,
febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, setiembre, octubre,
noviembre, diciembre, feb, abr, sept, oct, nov, dic, hoy, mañana, esta noche, esta tarde,
fin de semana, próxima semana, semana que viene`),
  timePattern:
    /\d ?(?:[ap]\.?m|hs?|hrs)\b|\b\d{1,2}:\d\d\b|\ba las \d|\b(?:mediodía|medianoche)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: [
    ...singularVerbs,
    ...splitList(
      'yo, me, mi, mis, conmigo, escríbeme, escríbanme, cuéntame, mándame, lo siento, presento',
    ),
  ],
  plural: [
    ...pluralVerbs,
    ...splitList(
      'nosotros, nosotras, nos, nuestro, nuestra, nuestros, nuestras, escríbenos, escríbanos, llámanos, cuéntanos, síguenos',
    ),
  ],
  pluralNiches: splitList(`
*ería, tienda, café, restaurante, bar, obrador, salón, estudio, gimnasio, boutique, agencia,
clínica, taller, granja, hotel, escuela, academia, empresa, centro, inmobiliaria, vivero`),
  informal: [
    ...informalGroup,
    ...splitList(
      'tú, tus, ti, contigo, vos, tienes, puedes, quieres, escríbeme, escríbenos, te esperamos',
    ),
  ],
  informalGroup,
  // "Ustedes" is excluded: it is also the informal plural in Latin America.
  formal:
    /\b(?:[Uu]sted|Ud|(?:[Rr]eserve|[Aa]gende|[Pp]ida|[Ss]olicite) su|[Pp]ermíta(?:nos|me)|[Ee]scríbanos|(?:acompañ|ayud|asesor)arle con|[Cc]ontáctenos|[Ll]lámenos|[Vv]isítenos|[Cc]onsúltenos|[Dd]isculpen? las molestias|[Ll]e (?:esperamos|invitamos|atenderemos|informamos))\b/,
  greetings: splitList(
    '^hola, ^holi*, ^buenos días, ^buen día, ^buenas tardes, ^buenas noches, ^buenas$, ^muy buenas, ^hey, ^querida comunidad, ^queridos, ^estimad*',
  ),
  signOffs: splitList(
    '^un abrazo, ^abrazos, ^un beso, ^besos, ^besitos, ^saludos, ^un saludo, ^con cariño, ^con amor, ^nos vemos, ^hasta pronto, ^hasta la próxima, ^atentamente, ^bendiciones, ^namaste',
  ),
};
