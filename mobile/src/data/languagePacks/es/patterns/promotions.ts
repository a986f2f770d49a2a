import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: ¿A quién no le gusta una buena promo?
hook: Buenas noticias para el bolsillo
hook: Esta promo vale la pena
hook: Esto hay que aprovecharlo
hook: <Tengo|Tenemos> una promo que contar
hook: Ahorrar siempre viene bien
hook: ~La excusa perfecta ya está aquí
engage: ¿Quién se anima?
engage: ¿Quién lo va a aprovechar?
soft_sell: Es buen momento para animarse.
soft_sell: Para cualquier duda, <estoy|estamos> a un mensaje.
story: Ojalá [te|le|os] venga bien.
remark: Es buen momento para animarse.
save: Para guardar y no perder de vista la promo.
share: Las buenas promos se comparten.
share: Para compartir con quien pueda aprovecharlo.
tag: promocion`),

  launch: parseCategory(`
hook: Qué ganas <tenía|teníamos> de contarlo
hook: <Vengo|Venimos> con novedades
hook: Por aquí <estoy|estamos> de estreno
hook: Ya es oficial
hook: Por fin <puedo|podemos> contarlo
hook: Hay algo nuevo por aquí
hook: Va una primicia
engage: ¿Qué [te|le|os] parece?
soft_sell: Para saber más, basta un mensaje.
soft_sell: Qué ganas de saber qué [te|le|os] parece.
story: Qué alegría poder contarlo por fin.
teach: Cualquier duda, la <respondo|respondemos> en los comentarios.
remark: Qué alegría poder contarlo por fin.
save: Para guardar y tenerlo a mano.
share: Compartirlo <me|nos> ayuda un montón.
share: Las buenas noticias se comparten.`),

  restock: parseCategory(`
hook: Se acabó la espera
hook: Buenas noticias para quien esperaba
hook: Qué gusto dar esta noticia
hook: Lo bueno siempre vuelve
hook: La espera valió la pena
hook: Hay regresos que alegran el día
engage: ¿Quién esperaba esta noticia?
engage: ¿A quién le alegra leer esto?
soft_sell: Si estaba en [tu|su|vuestra] lista, es el momento.
story: Qué gusto poder decirlo.
remark: Si estaba en [tu|su|vuestra] lista, es el momento.
remark: Ya había ganas, la verdad.
save: Para guardar y no olvidarlo.
share: Las buenas noticias se comparten.
share: Para compartir con quien estaba esperando.`),

  lastChance: parseCategory(`
hook: Mejor no dejarlo para después
hook: Para quien lo sigue pensando
hook: Que nadie diga que no <avisé|avisamos>
hook: Es el momento de decidirse
hook: Antes de que sea tarde
hook: ~Va un empujoncito
engage: ¿Quién se anima a última hora?
soft_sell: Sería una pena dejarlo pasar.
remark: Sería una pena dejarlo pasar.
save: Para guardar como recordatorio.
share: Para compartir con quien siempre lo deja para el final.
share: Mejor compartirlo cuanto antes.`),

  product: parseCategory(`
hook: Esto [te|le|os] puede gustar
hook: Para tener en la lista
hook: Por si alguien lo andaba buscando
hook: Esto merecía su propio post
hook: Va una propuesta
engage: ¿Qué [te|le|os] parece?
engage: ¿Quién se anima?
soft_sell: Para saber más, basta un mensaje.
soft_sell: Si [te|le|os] interesa, <estoy|estamos> a un mensaje.
remark: Para saber más, basta un mensaje.
save: Para guardar y tenerlo a mano.
share: Para compartir con quien lo ande buscando.
share: Compartirlo <me|nos> ayuda mucho.`),

  listing: parseCategory(`
hook: ¿Y si este es el lugar?
hook: Esto merece una visita
hook: Para quien sigue buscando
hook: Una opción para tener en la lista
hook: Un lugar para imaginar planes
hook: Puede que la búsqueda termine aquí
hook: ¿Con ganas de un cambio?
hook: Hay lugares que hay que ver en persona
engage: ¿Qué es lo que más [te|le|os] gusta?
soft_sell: Más información y visitas, por mensaje.
remark: Más información y visitas, por mensaje.
save: Para guardar y tener los datos a mano.
share: Para compartir con quien esté buscando.
share: Compartirlo puede ayudar a alguien que está buscando.`),

  booking: parseCategory(`
hook: Hay lugar en la agenda
hook: ¿Le ponemos fecha?
hook: Buen momento para reservar
hook: Para quien lo tenía pendiente
hook: Todavía se puede reservar
hook: Así viene la agenda
hook: Solo falta reservar
engage: ¿Quién se anima?
soft_sell: Para reservar, basta un mensaje.
soft_sell: Un mensaje y lo organizamos.
remark: Para reservar, basta un mensaje.
remark: Mejor no dejarlo para el final.
save: Para guardar y no olvidarlo.
share: Para compartir con quien lo tenga pendiente.
share: Compartirlo <me|nos> ayuda mucho.`),

  course: parseCategory(`
hook: ¿Con ganas de probar algo nuevo?
hook: Vale la pena sacar tiempo para esto
hook: Un buen plan para la agenda
hook: Para quien siempre quiso probar
hook: Siempre hay algo nuevo que aprender
engage: ¿Quién se anima?
engage: ¿Quién se suma?
soft_sell: Dudas e inscripciones, por mensaje.
soft_sell: Para inscribirse, basta un mensaje.
story: Qué ganas de que llegue el día.
remark: <Me|Nos> encantaría ver[te|le|os] allí.
save: Para guardar y tener los datos a mano.
share: Para compartir con quien pueda animarse.
share: Para compartir con esa persona que siempre dice que sí.`),

  event: parseCategory(`
hook: Hay plan a la vista
hook: Esto va directo a la agenda
hook: Para quien anda buscando plan
hook: <Tengo|Tenemos> un plan que proponer
hook: Tenemos una cita
engage: ¿Quién se suma?
soft_sell: <Me|Nos> encantaría ver[te|le|os] por ahí.
story: Qué ganas de que llegue.
remark: <Me|Nos> encantaría ver[te|le|os] por ahí.
save: Para guardar y que no se pase la fecha.
share: Los buenos planes se comparten.
share: Para compartir con esa persona que se suma a todo.`),

  giveaway: parseCategory(`
hook: ¿Quién quiere probar suerte?
hook: <Estoy|Estamos> de sorteo
hook: Hay premio en juego
hook: La suerte anda cerca
hook: Alguien tiene que ganar
hook: ~¿A quién no le gusta un sorteo?
engage: ¿Quién participa?
soft_sell: Mucha suerte a todo el mundo.
remark: Mucha suerte a todo el mundo.
save: Para guardar y no olvidarse de participar.
share: Para compartir con quien quiera probar suerte.
share: La suerte también se comparte.`),

  invitation: parseCategory(`
hook: Esto va directo a la agenda
hook: Va una invitación
hook: Hay plan a la vista
hook: Un plan para esperar con ganas
hook: Para marcar en el calendario
hook: ¿Nos vemos?
engage: ¿Quién se suma?
soft_sell: <Me|Nos> encantaría ver[te|le|os] por ahí.
remark: <Me|Nos> encantaría ver[te|le|os] por ahí.
save: Para guardar y tener los datos a mano.
share: Los buenos planes se comparten.`),

  goods: parseCategory(`
hook: Para tener en la lista
hook: <Creo|Creemos> que esto [te|le|os] va a gustar
hook: Esto merece un vistazo
hook: Por si alguien no lo había visto
engage: ¿Qué [te|le|os] parece?
soft_sell: Para saber más, basta un mensaje.
remark: Para saber más, basta un mensaje.
save: Para guardar y tenerlo a mano.
share: Para compartir con quien lo ande buscando.
share: Compartirlo <me|nos> ayuda mucho.`),

  promotion: parseCategory(`
hook: Esto [te|le|os] puede interesar
hook: Para no dejarlo pasar
hook: Va una propuesta
hook: ¿Qué tal suena esto?
hook: Para no perderlo de vista
hook: Esto había que contarlo
hook: Por si alguien aún no se enteró
hook: <Tengo|Tenemos> algo que proponer
hook: Que corra la voz
hook: Esto merece un minuto
hook: A ver qué [te|le|os] parece
hook: <Traigo|Traemos> algo bueno
engage: ¿A quién le interesa?
soft_sell: Para cualquier duda, <estoy|estamos> a un mensaje.
remark: Para cualquier duda, <estoy|estamos> a un mensaje.
save: Para guardar y tener los datos a mano.
share: Compartirlo <me|nos> ayuda mucho.
share: ¿Se [te|le|os] ocurre a quién le vendría bien? Gracias por compartirlo.`),

  newContent: parseCategory(`
hook: Hay contenido nuevo
hook: Para el próximo rato libre
hook: Esto es lo último que <preparé|preparamos>
hook: Qué ganas <tenía|teníamos> de publicarlo
hook: Recién salido del horno
hook: Por si alguien se lo perdió
hook: Para disfrutar con calma
hook: En esto <estuve|estuvimos> trabajando
hook: Buena compañía para una pausa
hook: Para ponerse al día
hook: <Creo|Creemos> que esto [te|le|os] va a gustar
hook: <Estoy|Estamos> de estreno
engage: <Me|Nos> encantará saber qué [te|le|os] parece.
remark: <Me|Nos> encantará saber qué [te|le|os] parece.
save: Para guardar y disfrutarlo en un rato libre.
share: Compartirlo <me|nos> ayuda un montón.`),

  hiring: parseCategory(`
hook: ¿Quién se suma al equipo?
hook: Hay lugar en el equipo
hook: El equipo quiere crecer
hook: Para quien anda buscando trabajo
hook: ¿Con ganas de un cambio?
hook: El próximo trabajo puede estar aquí
engage: Si [te|le|os] interesa, <estoy|estamos> a un mensaje.
soft_sell: Si [te|le|os] interesa, <estoy|estamos> a un mensaje.
remark: Si [te|le|os] interesa, <me|nos> encantará conocer[te|le|os].
save: Para guardar y tener los datos a mano.
share: Compartirlo <me|nos> ayuda a dar con la persona indicada.
share: Compartirlo <me|nos> ayuda mucho.
tag: empleo`),

  callout: parseCategory(`
hook: Que corra la voz
hook: A ver si por aquí hay suerte
hook: ¿Alguien <me|nos> da una mano?
hook: Ojalá llegue a las personas indicadas
engage: Para saber más, basta un mensaje.
soft_sell: Para saber más, basta un mensaje.
remark: Para saber más, basta un mensaje.
save: Para guardar y tenerlo presente.
share: Compartirlo <me|nos> ayuda mucho.
share: Mil gracias por compartirlo: así llega a más gente.`),

  recruitment: parseCategory(`
hook: <Ando|Andamos> buscando
hook: Que corra la voz
hook: A ver si por aquí hay suerte
hook: Seguro que alguien conoce a alguien
hook: Empieza la búsqueda
hook: El boca a boca nunca falla
hook: ¿Se [te|le|os] ocurre alguien?
hook: Esto [te|le|os] puede interesar
hook: ¿Quién se anima?
hook: Por preguntar no se pierde nada
hook: Puede ser una buena oportunidad
hook: <Recurro|Recurrimos> a esta comunidad
remark: Para saber más, basta un mensaje.
save: Para guardar y tenerlo presente.
share: Compartirlo <me|nos> ayuda mucho.`),
};
