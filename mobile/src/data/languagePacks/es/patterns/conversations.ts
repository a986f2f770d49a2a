import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Pensando en voz alta
hook: Entre nosotros
hook: De esto se habla poco
hook: Con sinceridad
hook: Para pensar
engage: ¿A alguien más le pasa?
engage: ¿[Te|Le|Os] suena?
remark: ¿A alguien más le pasa?
save: [Guárdalo|Guárdelo|Guardadlo] para cuando haga falta recordarlo.
share: [Mándaselo|Envíeselo|Mandádselo] a quien necesite leerlo hoy.`),

  opinion: parseCategory(`
hook: Alguien tenía que decirlo
hook: Así lo <veo|vemos>
hook: Sin rodeos
hook: Las cosas claras
hook: <Abro|Abrimos> debate
engage: ¿De acuerdo o para nada?
remark: ¿De acuerdo o para nada?
save: [Guárdalo|Guárdelo|Guardadlo] para cuando vuelva a salir el tema.
share: [Mándaselo|Envíeselo|Mandádselo] a quien siempre [te|le|os] discute esto.
fallbackTag: opinion`),

  review: parseCategory(`
hook: <Mi|Nuestra> opinión sincera
hook: Sin filtros
hook: Por experiencia propia
hook: De primera mano
hook: Ya hay veredicto
engage: ¿Alguien coincide?
remark: Se aceptan segundas opiniones.
save: [Guárdalo|Guárdelo|Guardadlo] si lo [tienes|tiene|tenéis] en [tu|su|vuestra] lista.
share: [Mándaselo|Envíeselo|Mandádselo] a quien lo tenga en su lista.
fallbackTag: reseña`),

  tip: parseCategory(`
hook: Esto [te|le|os] va a servir
hook: Ojalá lo supiera más gente
hook: Conviene saberlo
hook: Un consejo de confianza
hook: Que no se [te|le|os] escape
engage: ¿Qué otro consejo [sumarías|sumaría|sumaríais]?
engage: ¿Ya lo [hacías|hacía|hacíais] así?
soft_sell: Si queda alguna duda, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: ¿Ya lo [sabías|sabía|sabíais]?
save: [Guárdalo|Guárdelo|Guardadlo] para tener el consejo a mano.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le venga bien el consejo.
fallbackTag: trucos`),

  fact: parseCategory(`
hook: No todo el mundo lo sabe
hook: Para mentes curiosas
hook: Ojo al dato
hook: Quizá [te|le|os] sorprenda
hook: Siempre se aprende algo
engage: ¿Ya lo [sabías|sabía|sabíais]?
remark: ¿Ya lo [sabías|sabía|sabíais]?
save: [Guárdalo|Guárdelo|Guardadlo] para tener el dato a mano.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a alguien curioso.
fallbackTag: sabiasque`),

  recipe: parseCategory(`
hook: Para hacer en casa
hook: Vamos a la cocina
hook: Esto hay que probarlo
hook: Para el recetario
hook: Manos a la obra
engage: ¿Quién se anima con la receta?
remark: <Me|Nos> encantará saber qué tal [te|le|os] sale.
save: [Guárdalo|Guárdelo|Guardadlo] en [tu|su|vuestro] recetario.
share: [Mándaselo|Envíeselo|Mandádselo] a quien [te|se|os] lo va a preparar.
fallbackTag: recetas
fallbackTag: hechoencasa`),

  warning: parseCategory(`
hook: Ojo
hook: Mucho cuidado
hook: Importante
hook: Mejor saberlo a tiempo
hook: Atención
remark: Más vale prevenir.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo presente.
share: [Pásaselo|Páseselo|Pasádselo] a quien deba saberlo.
fallbackTag: prevencion`),

  caseStudy: parseCategory(`
hook: Un caso real
hook: Así fue
hook: De la teoría a la práctica
hook: Los resultados hablan
hook: ¿Se nota la diferencia?
engage: ¿Alguien ha probado algo parecido?
soft_sell: Para hablar de [tu|su|vuestro] caso, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: ¿Alguien ha probado algo parecido?
save: [Guárdalo|Guárdelo|Guardadlo] como referencia.
share: [Mándaselo|Envíeselo|Mandádselo] a quien esté en las mismas.
fallbackTag: casoreal`),

  poll: parseCategory(`
hook: Encuesta rápida
hook: Hay que elegir
hook: A votar
hook: Salgamos de dudas
hook: <Necesito|Necesitamos> opiniones
engage: [Te|Le|Os] <leo|leemos> en los comentarios.
remark: [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para ver después qué gana.
share: [Mándaselo|Envíeselo|Mandádselo] a alguien con buen ojo y que vote.
fallbackTag: encuesta`),

  adviceRequest: parseCategory(`
hook: <Necesito|Necesitamos> una mano
hook: Se aceptan ideas
hook: Una consulta
hook: Seguro que alguien sabe
hook: ¿Alguna sugerencia?
engage: Toda idea es bienvenida en los comentarios.
remark: Toda idea es bienvenida en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo], que las respuestas pueden servir[te|le|os].
share: [Mándaselo|Envíeselo|Mandádselo] a quien siempre tiene buenas ideas.
fallbackTag: recomendaciones`),

  question: parseCategory(`
hook: <Tengo|Tenemos> curiosidad
hook: Con sinceridad
hook: Va una pregunta
hook: [Te|Le|Os] toca responder
hook: <Quiero|Queremos> saber
engage: [Te|Le|Os] <leo|leemos> en los comentarios.
remark: [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] y [vuelve|vuelva|volved] a ver las respuestas.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}, a ver qué dice.
share: [Pásaselo|Páseselo|Pasádselo] a alguien, a ver qué responde.`),

  quiz: parseCategory(`
hook: A ver quién acierta
hook: Va un reto
hook: ¿Jugamos?
hook: Sin hacer trampa
hook: Hora de adivinar
engage: Se aceptan apuestas en los comentarios.
remark: Se aceptan apuestas en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para ver después quién acertó.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}, a ver si acierta.
share: [Pásaselo|Páseselo|Pasádselo] a alguien, a ver si acierta.
fallbackTag: adivina`),

  openTopic: parseCategory(`
hook: Hablemos de esto
hook: ¿Qué [te|le|os] gustaría saber?
hook: Se aceptan preguntas
hook: ¿Por dónde empezamos?
hook: Que no quede en el aire
hook: Vamos por partes
remark: ¿Cuál es [tu|su|vuestra] mayor duda? [Te|Le|Os] <leo|leemos> en los comentarios.
remark: [Deja|Deje|Dejad] [tu|su|vuestra] duda en los comentarios y la <respondo|respondemos>.
save: [Guárdalo|Guárdelo|Guardadlo] para leer después las respuestas.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien tenga la misma duda.`),

  topic: parseCategory(`
hook: Hablemos de esto
hook: Tema del día
engage: ¿Qué es lo primero que se [te|le|os] viene a la cabeza?
soft_sell: Para más detalles, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
teach: ¿Qué [te|le|os] gustaría saber? <Respondo|Respondemos> en los comentarios.
remark: ¿Cuál es [tu|su|vuestra] historia con esto?
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le guste el tema.`),

  thought: parseCategory(`
hook: Pensando en voz alta
hook: Así lo <veo|vemos>
hook: Con sinceridad
hook: Sin filtros
hook: Para pensar
hook: Había que decirlo
engage: ¿Qué [te|le|os] parece?
remark: ¿Alguien más lo ve así?
save: [Guárdalo|Guárdelo|Guardadlo] para cuando vuelva a salir el tema.
share: [Mándaselo|Envíeselo|Mandádselo] a quien lo vaya a entender.
fallbackTag: reflexiones
fallbackTag: pensamientos`),

  advice: parseCategory(`
hook: Conviene saberlo
hook: Esto [te|le|os] va a servir
hook: Ojalá lo supiera más gente
hook: Ojo al dato
hook: Que no se [te|le|os] olvide
hook: Para tener en cuenta
engage: ¿Qué [agregarías|agregaría|añadiríais]?
remark: ¿Alguna duda? [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para repasarlo con calma.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le venga bien saberlo.
fallbackTag: consejos
fallbackTag: tips
fallbackTag: datosutiles`),

  request: parseCategory(`
hook: <Tengo|Tenemos> curiosidad
hook: <Soy|Somos> todo oídos
hook: A ver qué [opinas|opina|opináis]
hook: Hablemos un rato
hook: ¿Quién rompe el hielo?
hook: [Te|Le|Os] toca
engage: [Te|Le|Os] <leo|leemos> en los comentarios.
remark: [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] y [vuelve|vuelva|volved] a ver las respuestas.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}, a ver qué dice.
share: [Pásaselo|Páseselo|Pasádselo] a alguien, a ver qué responde.
fallbackTag: preguntadeldia
fallbackTag: opiniones`),

  everyday: parseCategory(`
hook: <Tenía|Teníamos> que contarlo
hook: Aquí, en confianza
hook: Esto [te|le|os] va a gustar
hook: No <me lo podía|nos lo podíamos> callar
hook: Atención a esto
hook: [Te|Le|Os] <cuento|contamos>
hook: Entre nosotros
hook: Tal cual
engage: [Te|Le|Os] <leo|leemos> en los comentarios.
remark: ¿Qué [te|le|os] parece?
remark: [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para verlo después.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: Si [te|le|os] vino alguien a la mente, [mándaselo|envíeselo|mandádselo].`),

  any: parseCategory(`
hook: [Te|Le|Os] <cuento|contamos>
hook: <Tenía|Teníamos> que contarlo
hook: Esto [te|le|os] puede interesar
hook: Aquí, en confianza
hook: Con sinceridad
hook: Entre nosotros
hook: Había que decirlo
hook: Para que [lo sepas|lo sepa|lo sepáis]
hook: Sin rodeos
hook: Tal cual
hook: De primera mano
hook: Así están las cosas
remark: [Te|Le|Os] <leo|leemos> en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: Si [te|le|os] vino alguien a la mente, [mándaselo|envíeselo|mandádselo].`),
};
