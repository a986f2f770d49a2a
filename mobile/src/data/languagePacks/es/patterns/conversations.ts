import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Algo a lo que le <doy|damos> vueltas
hook: Un momento de sinceridad
hook: Pensando en voz alta
hook: Esto es un poco personal
hook: De esto se habla poco
engage: ¿A alguien más le pasa?
engage: ¿[Te|Le|Os] suena?
remark: Quizá a alguien más le suene.
save: Para guardar y releer con calma.
share: Para compartir con quien lo entendería.
share: Para compartir con quien necesite leerlo.`),

  opinion: parseCategory(`
hook: Alguien tenía que decirlo
hook: Así lo <veo|vemos>
hook: <Mi|Nuestra> opinión, sin rodeos
hook: Las cosas claras
hook: Se abre el debate
engage: ¿De acuerdo o para nada?
engage: ¿Alguien lo ve de otra manera?
remark: Al menos, esa es <mi|nuestra> forma de verlo.
save: Para guardar hasta que vuelva a salir el tema.
share: Quien piense igual, que lo comparta.`),

  review: parseCategory(`
hook: <Mi|Nuestra> opinión sincera
hook: Ya hay veredicto
hook: Esto es lo que <me|nos> pareció
hook: Va una reseña rápida
hook: Por si alguien tenía curiosidad
engage: ¿Alguien coincide?
remark: Se aceptan segundas opiniones.
save: Para guardar y tenerlo en cuenta.
share: Para compartir con quien tenga la duda.
share: Para compartir con quien busque una opinión sincera.`),

  tip: parseCategory(`
hook: Para tomar nota
hook: Un detalle que marca la diferencia
hook: Por si [te|le|os] sirve
hook: Pequeños cambios que se notan
hook: Para ponerlo en práctica
hook: Esto ayuda más de lo que parece
hook: De lo más útil
engage: ¿Algún otro consejo para sumar?
engage: ¿Quién se anima a probarlo?
soft_sell: Para cualquier duda, <estoy|estamos> a un mensaje.
remark: Parece poca cosa, pero cuenta.
remark: Vale la pena tenerlo presente.
save: Vale la pena guardarlo para cuando haga falta.
save: Para guardar y poner en práctica.
share: Para compartir con quien lo necesite.
share: Los buenos consejos se comparten.`),

  fact: parseCategory(`
hook: Bueno saberlo
hook: Un dato que no todo el mundo conoce
hook: En pocas palabras
hook: Por si alguien se lo preguntaba
hook: Siempre se aprende algo
engage: ¿Quién lo sabía ya?
remark: De esas cosas que viene bien saber.
save: Vale la pena guardar el dato.
share: Para compartir con alguien curioso.
share: Para compartir con quien aún no lo sepa.`),

  recipe: parseCategory(`
hook: Para hacer en casa
hook: Una receta de las que se repiten
hook: Así se prepara
hook: Directo a la lista de pendientes
hook: Esto hay que probarlo
hook: Una más para el recetario
engage: ¿Quién se anima con la receta?
remark: <Me|Nos> encantará saber qué tal sale.
save: Para guardar en el recetario.
share: Las buenas recetas se comparten.`),

  warning: parseCategory(`
hook: Ojo con esto
hook: Esto conviene saberlo a tiempo
hook: Un detalle que se suele pasar por alto
hook: Para tenerlo en cuenta
hook: Mejor saberlo ahora
hook: Nunca está de más recordarlo
remark: Saberlo a tiempo ayuda mucho.
save: Vale la pena guardarlo para no olvidarlo.
share: Compartirlo puede ayudar a alguien.`),

  caseStudy: parseCategory(`
hook: Los resultados hablan solos
hook: Esto fue lo que pasó
hook: Lo que puede lograr un cambio
hook: Va un caso real
hook: ¿De verdad se nota la diferencia?
hook: De la teoría a la práctica
engage: ¿Alguien ha probado algo parecido?
soft_sell: Para hablar de [tu|su|vuestro] caso, basta un mensaje.
remark: A veces un cambio hace mucho.
save: Una idea para guardar y probar.
share: Para compartir con quien pueda aprovechar la idea.
share: Para compartir con quien lo necesite.`),

  poll: parseCategory(`
hook: <Necesito|Necesitamos> opiniones
hook: Se abre la votación
hook: Va una encuesta rápida
hook: A ver qué dice la mayoría
hook: Hay que salir de dudas
hook: Esto se decide votando
engage: Se vota en los comentarios.
remark: Se vota en los comentarios.
remark: Cada voto cuenta.
save: Para guardar y volver a ver qué gana.
share: Compartirlo ayuda a sumar votos.`),

  adviceRequest: parseCategory(`
hook: <Necesito|Necesitamos> una mano con esto
hook: <Recurro|Recurrimos> a la sabiduría colectiva
hook: Se aceptan sugerencias
hook: Seguro que alguien por aquí sabe
hook: Mejor preguntar a quien sabe
engage: <Leo|Leemos> todas las ideas en los comentarios.
remark: Toda idea es bienvenida en los comentarios.
save: Para guardar y volver a leer las respuestas.
share: Mil gracias por compartirlo con quien sepa del tema.
share: Compartirlo también <me|nos> ayuda.`),

  question: parseCategory(`
hook: <Tengo|Tenemos> curiosidad
hook: ~Momento de confesiones
hook: Va una pregunta
hook: Hay algo que <quiero|queremos> saber
engage: Nos leemos en los comentarios.
remark: Nos leemos en los comentarios.
remark: <Me|Nos> encantará leer las respuestas.
save: Para guardar y volver a leer las respuestas.
share: Para compartir con alguien y comparar respuestas.
share: Para compartir y comparar respuestas.`),

  quiz: parseCategory(`
hook: A ver quién lo adivina
hook: Va un pequeño reto
hook: ¿Jugamos?
hook: Hora de ponerse a prueba
hook: ~No vale hacer trampa
engage: Se aceptan apuestas en los comentarios.
remark: Se aceptan apuestas en los comentarios.
save: Para guardar y volver a ver quién acertó.
share: Para compartir y retar a alguien.`),

  openTopic: parseCategory(`
hook: Abrimos la charla
hook: ¿Alguna duda?
hook: Hablemos de esto
hook: Un tema que da para mucho
hook: Se aceptan preguntas
hook: ¿Quién se lo ha preguntado alguna vez?
hook: ¿[Te|Le|Os] da curiosidad este tema?
hook: Este tema merece una charla
hook: Entremos en materia
hook: <Pongo|Ponemos> el tema sobre la mesa
hook: ¿A quién le interesa este tema?
hook: De esto hay que hablar
remark: ¿Qué [te|le|os] gustaría saber? <Respondo|Respondemos> en los comentarios.
remark: Las dudas son bienvenidas: las <respondo|respondemos> una por una.
save: Para guardar y volver a leer las respuestas.
share: Para compartir con quien tenga la duda.`),

  topic: parseCategory(`
hook: Esto merecía un post
hook: Un tema que da para mucho
engage: ¿A quién más le interesa? Nos leemos en los comentarios.
soft_sell: Para saber más, basta un mensaje.
teach: ¿Qué [te|le|os] gustaría saber? <Respondo|Respondemos> en los comentarios.
remark: Hay cosas que merecen su propio post.
save: Para guardar y volver cuando [te|le|os] venga bien.
share: Compartirlo <me|nos> ayuda mucho.`),

  thought: parseCategory(`
hook: Pensando en voz alta
hook: <Tenía|Teníamos> ganas de decir esto
hook: Así lo <veo|vemos>
hook: Con toda sinceridad
hook: Esto <me|nos> ronda la cabeza
hook: Por si a alguien le sirve
hook: Hablemos de esto
hook: Para pensarlo un momento
hook: Sin filtros
hook: Esto había que decirlo
hook: Lo <dejo|dejamos> por aquí
hook: Desde <mi|nuestra> experiencia
engage: ¿Qué [te|le|os] parece?
remark: Al menos, esa es <mi|nuestra> forma de verlo.
save: Para guardar y releer con calma.
share: Para compartir con quien lo entendería.`),

  advice: parseCategory(`
hook: Para tomar nota
hook: Por si [te|le|os] sirve
hook: Los detalles cuentan
hook: Cosas que enseña la experiencia
hook: En pocas palabras
hook: Esto viene bien saberlo
hook: Vale la pena fijarse en esto
hook: Directo al grano
hook: Siempre se aprende algo
hook: Vamos por partes
hook: Apuntes del oficio
hook: Aquí hay más de lo que parece
engage: ¿Qué [te|le|os] parece?
remark: Cualquier duda, en los comentarios.
save: Para guardar y releer con calma.
share: Para compartir con quien pueda aprovecharlo.
share: Compartirlo puede ayudar a alguien.`),

  request: parseCategory(`
hook: <Tengo|Tenemos> una pregunta
hook: <Quiero|Queremos> leer opiniones
hook: <Tengo|Tenemos> curiosidad
hook: Una pregunta rápida
hook: <Soy|Somos> todo oídos
hook: ¿Quién rompe el hielo?
hook: Salgamos de dudas
hook: Aquí toda respuesta vale
hook: <Lanzo|Lanzamos> una pregunta al aire
hook: A ver quién responde primero
hook: Ahora [te|le|os] toca responder
hook: Charlemos un rato
engage: Nos leemos en los comentarios.
remark: Nos leemos en los comentarios.
remark: <Me|Nos> encantará leer las respuestas.
save: Para guardar y volver a leer las respuestas.
share: Compartirlo ayuda a sumar respuestas.
share: Para compartir con quien tenga algo que decir.`),

  everyday: parseCategory(`
hook: Lo que <tengo|tenemos> entre manos
hook: [Te|Le|Os] <cuento|contamos>
hook: Lo último por aquí
hook: Entre nosotros
hook: Un pedacito de <mi|nuestro> mundo
hook: <Tenía|Teníamos> ganas de hablar de esto
hook: A ver qué [te|le|os] parece
hook: Esto [te|le|os] puede interesar
hook: Charlemos un rato
hook: Directo al grano
hook: Lo que <tengo|tenemos> en mente
hook: Mientras tanto, por aquí
engage: Nos leemos en los comentarios.
remark: Nos leemos en los comentarios.
save: Para guardar y volver más tarde.
share: Compartirlo <me|nos> ayuda un montón.
share: Si [te|le|os] gustó, mil gracias por compartirlo.`),

  any: parseCategory(`
hook: <Quería|Queríamos> contar[te|le|os] algo
hook: Para quienes <me|nos> acompañan por aquí
hook: <Tengo|Tenemos> algo que contar
hook: <Quería|Queríamos> contarlo por aquí
hook: No <quería|queríamos> dejar de decirlo
hook: Para quienes <me|nos> leen
hook: [Te|Se|Os] lo <cuento|contamos> de primera mano
hook: Hay algo que <quiero|queremos> decir
hook: Lo <cuento|contamos> tal como es
hook: Para quien aún no lo sepa
hook: Entre nosotros
hook: Lo que <tengo|tenemos> en mente
soft_sell: Para cualquier duda, aquí <estoy|estamos>.
teach: Para cualquier duda, aquí <estoy|estamos>.
remark: Gracias por estar ahí.
share: Gracias por leer y por compartir.`),
};
