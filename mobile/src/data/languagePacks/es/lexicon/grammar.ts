import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

// Spanish omits subject pronouns, so the verb identifies the person and starts the clause.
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

const subjectOpeners = [
  ...[...singularVerbs, ...pluralVerbs].map(verb => `^${verb}`),
  ...splitList(
    '^yo, ^nosotr*, ^ella, ^ellos, ^me, ^nos, ^hoy, ^ahora, ^esto, ^eso, ^al final, ^la verdad, ^vamos',
  ),
];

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
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^es, ^son, ^fue, ^hay, ^habrá, ^ya, ^se, ^te, ^os, ^les, ^no hay, ^no te, ^no se, ^no es,
^no hace falta, ^no necesitas, ^no olvides, ^lo siento, ^lo sentimos, ^perdón, ^perdon*,
^disculp*, ^gracias, ^muchas gracias, ^mil gracias, ^escríbe*, ^escríba*, ^llama, ^lláma*,
^manda*, ^envía*, ^reserva*, ^pide, ^pedidos, ^encargos, ^agenda, ^apúnta*, ^inscríbete,
^inscripci*, ^ven, ^vengan, ^venid, ^pásate, ^trae, ^traer, ^traigan, ^usa, ^prueba,
^etiqueta, ^síguenos, ^comenta, ^cuénta*, ^aprovecha*, ^link en, ^enlace en, ^info,
^más info*, ^informes, ^interesad*, ^plazas, ^cupo*, ^entrada*, ^incluye, ^quedan,
^solo quedan, ^disponible*, ^empieza, ^termina, ^recuerda, ^evita, ^pon, ^añade, ^deja,
^nunca, ^siempre, ^ojalá, ^espero, ^resulta que, ^qué ganas, ^los esperamos, ^desliza`),
  ],
  runOnOpeners: splitList(`
^escríbenos, ^escríbeme, ^escríbanos, ^escríbanme, ^llámanos, ^mándame, ^mándanos, ^link en,
^enlace en, ^reserva ya, ^reserva tu, ^reserva por, ^reservas por, ^reservas al,
^pedidos por whatsapp, ^pedidos al, ^pedidos hasta, ^encargos hasta, ^encargos por,
^citas por, ^turnos por, ^inscripciones en, ^inscripciones por, ^válido hasta, ^válido solo,
^no lo puedo creer, ^gracias$, ^pide el tuyo, ^pide la tuya, ^pide tu, ^agenda tu, ^aparta tu,
^aparta la tuya, ^aparta el tuyo, ^reserva el tuyo, ^reserva la tuya, ^encarga el tuyo,
^encarga la tuya, ^haz tu pedido, ^presupuesto sin, ^últimas plazas, ^últimos lugares,
^ven a ver*, ^venid a, ^vengan a, ^ven a conocer*, ^ven por, ^pásate por, ^envíos a todo,
^apúntate, ^inscríbete, ^usa el código, ^más info, ^info por, ^informes al,
^interesados escrib*, ^interesadas escrib*, ^interesados llam*, ^interesados env*,
^lo siento$, ^lo siento mucho, ^lo sentimos, ^perdón por, ^disculpen, ^disculpad,
^disculpa las, ^perdonad, ^sentimos las, ^gracias por, ^gracias a todos, ^muchas gracias,
^mil gracias, ^te esperamos$, ^os esperamos$, ^los esperamos$, ^las esperamos$, ^te espero$,
^los espero$, ^os espero$, ^les esperamos$, ^no te lo pierdas, ^no se lo pierdan,
^ven a probar*, ^plazas limitadas, ^cupo limitado, ^cupos limitados, ^entrada libre,
^entrada gratuita, ^trae tu, ^etiqueta a, ^manda tu cv, ^envía tu cv, ^enviar cv, ^qué opinas,
^qué opinan, ^qué opináis, ^qué os parece$, ^qué les parece$, ^qué te parece$, ^no me lo creo,
^manden dm, ^manden mensaje, ^manda dm, ^pide presupuesto, ^pide cita, ^mandar cv,
^enhorabuena, ^felicidades, ^volvemos el, ^no hace falta pareja, ^no hace falta experiencia,
^alguien sabe, ^alguna recomendación, ^quién se apunta, ^quién se anima, ^para participar,
^escribidme, ^escribidnos, ^escribinos, ^escribime, ^consultas por, ^reservas en el,
^avisadme, ^avísenme, ^cuál prefier*, ^cuál preferís, ^cuál te gusta*, ^cuál os gusta*,
^cuál les gusta*, ^cuál elig*, ^cuál elegís, ^con cuál, ^alguien más así, ^alguien más igual,
^a alguien más le`),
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
  finiteVerbs: [
    ...singularVerbs,
    ...pluralVerbs,
    ...splitList(`
es, son, eres, era, fue, fueron, será, están, estaba, estará, ya está, está en, no está,
hay, había, habrá, ha, han, has, tiene, tienes, tienen, puede, puedes, pueden, va, van,
vamos, hace, hacen, necesita, necesitas, necesitan, empieza, empiezan, termina, abre,
cierra, llega, llegó, llegan, llegaron, vuelve, vuelven, volvió, volvieron, queda, quedan,
quedó, lleva, incluye, cuesta, dura, funciona, importa, gusta, encanta, encantan, amo,
quiere, dijo, vino a, salió, sale, salen, viene, sube, suben, sigue, siguen, falta, faltan,
existe, cambia, merece, hizo, llueve, huele, sabe a, floreció, *ieron, *taron, *garon, se`),
  ],
  questionOpeners: splitList(`
^cuál, ^cuáles, ^con cuál, ^qué prefier*, ^qué preferís, ^qué opin*, ^qué te parece*,
^qué os parece*, ^qué les parece*, ^qué te gusta*, ^qué os gusta*, ^qué les gusta*, ^qué tal,
^qué sabor, ^qué color, ^qué libro, ^qué me recom*, ^qué nos recom*, ^qué haces, ^qué planes,
^quién se apunta, ^quién se anima, ^quién se suma, ^quién viene, ^quién más, ^a quién más,
^alguien más, ^a alguien más, ^alguien sabe, ^alguna recomendación, ^algún consejo,
^sabías que, ^sabíais que, ^sabían que, ^te gustaría, ^os gustaría, ^les gustaría,
^te ha pasado, ^os pasa, ^les pasa, ^eres de, ^eres más de, ^sois más de, ^prefieres,
^prefieren, ^preferís, ^ya probaste, ^has probado, ^cuántas veces, ^cuántos, ^cada cuánto,
^te animas, ^te apuntas, ^te vienes, ^y tú qué, ^y tú cuál, ^y tú$, sí o no$, ^cómo hacéis,
^cómo hacen para, ^cómo haces para, ^ustedes qué, ^ustedes cómo, ^ustedes cuál, ^y ustedes,
^vosotros qué, ^vosotras qué, ^vosotros cómo, ^vosotras cómo, ^y vosotr*, ^y vos, ^vos qué,
^sos de, ^sos más de, ^sois de, ^soy la única que, ^soy el único que, ^soy la única a,
^soy yo o, ^solo a mí me, ^a alguien le, ^alguien conoce, ^alguien me recomienda,
^te pasa que, ^les ha pasado, ^os ha pasado, ^ya probaron, ^habéis probado, ^conocías,
^conocíais, ^qué estás leyendo, ^qué están leyendo, ^qué estáis leyendo, ^qué harías,
^qué harían, ^qué haríais, ^qué nombre, ^alguna idea, ^algún truco`),
  andWords: ['y', 'e'],
  butWords: ['pero'],
  choiceWords: ['o'],
  negations: splitList('no, nunca, jamás, nadie, tampoco, ningún, ninguna, ninguno'),
  nounSuffixes: ['es', 's', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lunes, martes, miércoles, jueves, viernes, sábado, sábados, domingo, domingos, enero,
febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, setiembre, octubre,
noviembre, diciembre, feb, abr, sept, oct, nov, dic, hoy, mañana, esta noche, esta tarde,
fin de semana, próxima semana, semana que viene`),
  dateConnectors: splitList(
    'este, esta, el, los, próximo, próxima, cada, todos, desde, hasta, del, solo',
  ),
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
  informal: splitList(
    'tú, tus, ti, contigo, vos, os, vosotr*, tenéis, podéis, dejéis, olvidéis, tienes, puedes, quieres, escríbeme, escríbenos, te esperamos',
  ),
  // "Ustedes" is excluded: it is also the informal plural in Latin America.
  formal:
    /\b(?:[Uu]sted|Ud|(?:[Rr]eserve|[Aa]gende|[Pp]ida|[Ss]olicite) su|[Cc]ontáctenos|[Ll]lámenos|[Vv]isítenos|[Cc]onsúltenos|[Dd]isculpen? las molestias|[Ll]e (?:esperamos|invitamos|atenderemos|informamos))\b/,
  greetings: splitList(
    '^hola, ^holi*, ^buenos días, ^buen día, ^buenas tardes, ^buenas noches, ^buenas$, ^muy buenas, ^hey, ^querida comunidad, ^queridos, ^estimad*',
  ),
  signOffs: splitList(
    '^un abrazo, ^abrazos, ^un beso, ^besos, ^besitos, ^saludos, ^un saludo, ^con cariño, ^con amor, ^nos vemos, ^hasta pronto, ^hasta la próxima, ^atentamente, ^bendiciones, ^namaste',
  ),
};
