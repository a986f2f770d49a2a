import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Hay promo
hook: Buenas noticias para el bolsillo
hook: Para aprovechar
hook: Atención a esta promo
hook: La excusa perfecta
engage: ¿Quién se anima?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para no perder de vista la promo.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien no se pierde una promo.
tag: promocion
fallbackTag: ofertas`),

  launch: parseCategory(`
hook: Se acabó la espera
hook: Qué ilusión
hook: Ya es oficial
hook: Por fin
hook: Va una primicia
engage: ¿Qué [te|le|os] parece?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
story: Qué ganas <tenía|teníamos> de contarlo.
remark: Qué ganas <tenía|teníamos> de contarlo.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le encante estrenar.
fallbackTag: novedades`),

  restock: parseCategory(`
hook: Se acabó la espera
hook: Buenas noticias
hook: Lo bueno siempre vuelve
hook: Ahora sí
hook: Por fin
engage: ¿Quién lo estaba esperando?
soft_sell: Si estaba en [tu|su|vuestra] lista, es el momento.
remark: Si estaba en [tu|su|vuestra] lista, es el momento.
remark: ¿Quién lo estaba esperando?
save: [Guárdalo|Guárdelo|Guardadlo] para [tu|su|vuestro] próximo pedido.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien se quedó con las ganas.`),

  lastChance: parseCategory(`
hook: Último aviso
hook: Ahora o nunca
hook: Recta final
hook: Todavía hay tiempo
hook: Que no se [te|le|os] pase
engage: ¿Quién se anima a última hora?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje cuanto antes.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje cuanto antes.
save: [Guárdalo|Guárdelo|Guardadlo] para que no se [te|le|os] pase.
share: [Envíaselo|Envíeselo|Enviádselo] ya a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien lo deja todo para el final.`),

  product: parseCategory(`
hook: Para [tu|su|vuestra] lista
hook: Por si lo [buscabas|buscaba|buscabais]
hook: <Mi|Nuestra> recomendación
hook: Atención a esto
hook: Para tener en cuenta
engage: ¿Qué [te|le|os] parece?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
soft_sell: Pedidos y consultas, por mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien esté buscando algo así.`),

  listing: parseCategory(`
hook: Disponible
hook: ¿Y si este es el lugar?
hook: Merece una visita
hook: Para ir haciendo planes
hook: Atención a esta oportunidad
engage: ¿Qué es lo que más [te|le|os] gusta?
soft_sell: Más información y visitas, por mensaje.
remark: Más información y visitas, por mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tener los datos a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a quien esté buscando por la zona.
fallbackTag: inmuebles`),

  booking: parseCategory(`
hook: Agenda abierta
hook: ¿Le ponemos fecha?
hook: Que no se [te|le|os] pase
hook: Así viene la agenda
hook: ¿Lo [tenías|tenía|teníais] pendiente?
engage: ¿Quién se anima?
soft_sell: Para reservar, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Para reservar, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para cuando [elijas|elija|elijáis] día.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien lo tenga pendiente.
fallbackTag: agendaabierta`),

  course: parseCategory(`
hook: Para la agenda
hook: [Date|Dese|Daos] el gusto
hook: ¿Con ganas de aprender?
hook: Un plan distinto
hook: Nos vemos en clase
engage: ¿Quién se anima?
soft_sell: Dudas e inscripciones, por mensaje.
remark: Dudas e inscripciones, por mensaje.
remark: ¿Quién se anima?
save: [Guárdalo|Guárdelo|Guardadlo] para tener los datos a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien se animaría [contigo|con usted|a venir].
fallbackTag: cursos
fallbackTag: talleres`),

  event: parseCategory(`
hook: Hay plan
hook: Para la agenda
hook: Tenemos una cita
hook: ¿Nos vemos?
hook: Plan a la vista
engage: ¿Quién se suma?
soft_sell: ¡[Te|Le|Os] <espero|esperamos>!
story: Qué ganas de que llegue el día.
remark: ¡[Te|Le|Os] <espero|esperamos>!
remark: ¿Quién se suma?
save: [Guárdalo|Guárdelo|Guardadlo] para tener el día a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a esa persona que se suma a todo.`),

  giveaway: parseCategory(`
hook: <Estoy|Estamos> de sorteo
hook: ¿Quién quiere probar suerte?
hook: Hay premio
hook: ¿Y si [te|le|os] toca?
hook: Alguien tiene que ganar
engage: ¿Quién participa?
soft_sell: ¡Mucha suerte!
remark: ¡Mucha suerte!
save: [Guárdalo|Guárdelo|Guardadlo] para que no se [te|le|os] pase participar.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien siempre tiene suerte.
fallbackTag: sorteo`),

  invitation: parseCategory(`
hook: Para la agenda
hook: Va una invitación
hook: Hay plan
hook: ¿Nos vemos?
hook: Hay lugar para [ti|usted|vosotros]
engage: ¿Quién se suma?
soft_sell: ¡[Te|Le|Os] <espero|esperamos>!
remark: ¡[Te|Le|Os] <espero|esperamos>!
save: [Guárdalo|Guárdelo|Guardadlo] para tener el día a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a esa persona que se suma a todo.
fallbackTag: quehacer`),

  goods: parseCategory(`
hook: Para [tu|su|vuestra] lista
hook: Atención a esto
hook: Por si lo [buscabas|buscaba|buscabais]
hook: Esto [te|le|os] va a encantar
engage: ¿Qué [te|le|os] parece?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien esté buscando algo así.`),

  promotion: parseCategory(`
hook: Atención a esto
hook: Que corra la voz
hook: ¿Qué tal suena esto?
hook: Para no perder de vista
hook: Va una propuesta
hook: Por si [te|le|os] interesa
engage: ¿Quién se anima?
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tener los datos a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien esté buscando algo así.
fallbackTag: negociolocal
fallbackTag: pequeñosnegocios`),

  newContent: parseCategory(`
hook: Recién salido del horno
hook: <Estoy|Estamos> de estreno
hook: Hecho con muchas ganas
hook: Hay contenido nuevo
hook: Para ponerse al día
engage: <Me|Nos> encantará saber qué [te|le|os] parece.
remark: <Me|Nos> encantará saber qué [te|le|os] parece.
save: [Guárdalo|Guárdelo|Guardadlo] para [tu|su|vuestro] próximo rato libre.
share: [Envíaselo|Envíeselo|Enviádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le guste el tema.
fallbackTag: nuevocontenido`),

  hiring: parseCategory(`
hook: El equipo crece
hook: ¿[Buscas|Busca|Buscáis] trabajo?
hook: Oferta de empleo
hook: Hay lugar en el equipo
hook: ¿Trabajamos juntos?
engage: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tener los datos a mano.
share: [Envíaselo|Envíeselo|Enviádselo] a quien encaje en el puesto.
share: [Pásaselo|Páseselo|Pasádselo] a quien esté buscando trabajo.
tag: empleo
fallbackTag: ofertadeempleo
fallbackTag: trabajo`),

  callout: parseCategory(`
hook: Que corra la voz
hook: Se busca
hook: ¿Alguien se anima?
hook: A ver si hay suerte
hook: Quizá [seas tú|sea usted|seáis vosotros]
engage: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
soft_sell: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] por si se [te|le|os] ocurre alguien.
share: ¿Se [te|le|os] ocurre alguien? [Pásaselo|Páseselo|Pasádselo].
fallbackTag: convocatoria`),

  recruitment: parseCategory(`
hook: Se busca
hook: Que corra la voz
hook: Quizá [seas tú|sea usted|seáis vosotros]
hook: Empieza la búsqueda
hook: ¿Quién se anima?
remark: Si [te|le|os] interesa, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] por si se [te|le|os] ocurre alguien.
share: ¿Se [te|le|os] ocurre alguien? [Pásaselo|Páseselo|Pasádselo].
fallbackTag: sebusca`),
};
