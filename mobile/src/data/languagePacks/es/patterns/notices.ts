import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Un aviso rápido
hook: Esto viene bien saberlo
hook: Por si había dudas
hook: Para tenerlo en cuenta
hook: Para que todo el mundo esté al tanto
remark: Para cualquier duda, aquí <estoy|estamos>.
save: Conviene guardarlo para tenerlo a mano.
share: Gracias por compartirlo con quien necesite saberlo.
share: Gracias por compartir el aviso.`),

  vacation: parseCategory(`
hook: Para organizarse con tiempo
hook: Toca hacer una pausa
hook: Para anotar en el calendario
hook: Un pequeño paréntesis
remark: Nos vemos a la vuelta.
save: Conviene guardarlo para tener las fechas a mano.
share: Gracias por compartirlo con quien necesite saberlo.
share: Gracias por compartir el aviso.`),

  priceRise: parseCategory(`
hook: Toca hablar de precios
hook: <Prefiero|Preferimos> decirlo con claridad
hook: Para que no haya sorpresas
hook: Con total transparencia
story: Gracias por la comprensión.
remark: Gracias por la confianza de siempre.
save: Conviene guardarlo para tenerlo a mano.
share: Gracias por compartir el aviso.`),

  disruption: parseCategory(`
hook: Hay cambio de planes
hook: Surgió un imprevisto
hook: No todo sale según lo previsto
story: Gracias por la paciencia.
story: Gracias por la comprensión.
remark: Gracias por la paciencia.
remark: Gracias por la comprensión.
share: Gracias por compartir el aviso.
share: Gracias por compartirlo con quien necesite saberlo.`),

  recall: parseCategory(`
hook: Hay cambio de planes
hook: Surgió un imprevisto
hook: No todo sale según lo previsto
story: Gracias por la paciencia.
story: Gracias por la comprensión.
remark: Gracias por la paciencia.
remark: Gracias por la comprensión.
share: Gracias por compartir el aviso.
share: Gracias por compartirlo con quien necesite saberlo.`),

  apology: parseCategory(`
hook: Lo <siento|sentimos> de verdad
hook: [Te|Le|Os] <debo|debemos> una explicación
hook: Ojalá <tuviera|tuviéramos> mejores noticias
hook: <Prefiero|Preferimos> decirlo con claridad
story: Gracias por la paciencia.
remark: Gracias por la paciencia.
share: Gracias por compartirlo con quien necesite saberlo.
share: Gracias por compartir este mensaje.`),

  setback: parseCategory(`
hook: No es lo que <quería|queríamos> publicar
hook: Esto duele
hook: Hay días más difíciles que otros
hook: Lo malo también se cuenta
hook: No siempre sale como se espera
remark: Cuesta asimilarlo.
share: Compartir también es una forma de apoyar.
share: Compartir también es acompañar.`),

  farewell: parseCategory(`
hook: Se cierra una etapa
hook: Las despedidas nunca son fáciles
hook: <Quería|Queríamos> contarlo personalmente
hook: Toca decir adiós
story: Gracias por todo este tiempo.
remark: Gracias por todo este tiempo.
share: Gracias por compartirlo con quien fue parte de esta etapa.
share: Gracias por compartir este mensaje.`),

  appeal: parseCategory(`
hook: <Necesito|Necesitamos> ayuda
hook: Toda ayuda cuenta
hook: Un minuto, por favor
hook: ¿Alguien puede ayudar?
hook: Por favor, que esto no pase de largo
hook: Cualquier ayuda puede ser decisiva
hook: Esto es importante
hook: Que llegue a quien pueda ayudar
remark: Cualquier ayuda significa mucho.
share: Compartirlo ya es ayudar. Gracias.
share: Gracias por compartirlo: puede llegar a la persona indicada.`),

  hardship: parseCategory(`
hook: Son momentos difíciles
hook: No es fácil escribir esto
hook: <Tengo|Tenemos> una noticia difícil
remark: Gracias por acompañar<me|nos> en este momento.
share: Gracias por compartirlo con quien necesite saberlo.
share: Compartir también es acompañar.`),

  mourning: parseCategory(`
hook: Con mucha tristeza
hook: Cuesta mucho escribir esto
hook: Una noticia muy triste
hook: El adiós más difícil
hook: Siempre en el recuerdo
hook: No hay forma fácil de decirlo
remark: No hay palabras que alcancen.
share: Quien quiera puede compartir aquí un recuerdo.
share: Compartir un recuerdo también acompaña.`),

  mishap: parseCategory(`
hook: No es la noticia que <quería|queríamos> dar
hook: Las cosas no salieron según el plan
hook: <Traigo|Traemos> una mala noticia
hook: Lo <cuento|contamos> tal como es
remark: No es lo que <esperaba|esperábamos>.
share: Gracias por compartirlo con quien necesite saberlo.`),

  sadNews: parseCategory(`
hook: Este mensaje cuesta escribirlo
hook: Una noticia difícil
hook: Ojalá <tuviera|tuviéramos> mejores noticias
hook: Cuesta encontrar las palabras
remark: Gracias por estar ahí.
share: Compartir también es acompañar.`),

  announcement: parseCategory(`
hook: Un aviso rápido
hook: <Prefiero|Preferimos> avisar
hook: Para que todo el mundo esté al tanto
hook: Para tenerlo en cuenta
hook: Por si [te|le|os] afecta
remark: Gracias por la comprensión.
share: Gracias por compartir el aviso.`),

  serious: parseCategory(`
hook: <Quería|Queríamos> contar[te|le|os] algo
hook: Para quienes <me|nos> acompañan por aquí
hook: <Prefiero|Preferimos> contarlo de primera mano
hook: <Tengo|Tenemos> algo que contar
hook: Para quien aún no lo sepa
hook: <Quería|Queríamos> contarlo por aquí
hook: No <quería|queríamos> dejar de decirlo
hook: Con toda sinceridad
hook: Así están las cosas
hook: Lo <cuento|contamos> tal como es
hook: Para quienes <me|nos> leen
hook: <Tengo|Tenemos> una noticia que dar
remark: Gracias por estar ahí.
share: Gracias por leer y por compartir.`),
};
