import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Aviso
hook: Para tener en cuenta
hook: Por si había dudas
hook: Que no se [te|le|os] pase
hook: Atención
remark: Cualquier duda, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.`),

  vacation: parseCategory(`
hook: Toca hacer una pausa
hook: Para organizarse
hook: Para el calendario
hook: Un pequeño paréntesis
hook: Para que no haya sorpresas
remark: Nos vemos a la vuelta.
save: [Guárdalo|Guárdelo|Guardadlo] para tener las fechas a mano.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.
fallbackTag: horarios`),

  priceRise: parseCategory(`
hook: Hablemos de precios
hook: Con transparencia
hook: Para que no haya sorpresas
hook: Aviso sobre precios
hook: <Prefiero|Preferimos> avisar
remark: Gracias por la confianza de siempre.
save: [Guárdalo|Guárdelo|Guardadlo] para tenerlo en cuenta.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.`),

  disruption: parseCategory(`
hook: Aviso importante
hook: <Siento|Sentimos> dar esta noticia
hook: Surgió un imprevisto
hook: Atención
hook: Para que [lo sepas|lo sepa|lo sepáis]
story: Gracias por la comprensión.
remark: Gracias por la comprensión.
save: [Guarda|Guarde|Guardad] el aviso para tenerlo en cuenta.
share: [Pásaselo|Páseselo|Pasádselo] a quien le pueda afectar.`),

  recall: parseCategory(`
hook: Aviso importante
hook: Aviso de seguridad
hook: Atención, por favor
hook: Aviso urgente
hook: Por [tu|su|vuestra] seguridad
remark: Ante cualquier duda, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje cuanto antes.
save: [Guarda|Guarde|Guardad] este aviso para comprobar los datos.
share: Por favor, [pásaselo|páseselo|pasádselo] a quien pueda haberlo comprado.
fallbackTag: avisoimportante
fallbackTag: retiradadeproducto
fallbackTag: seguridad`),

  apology: parseCategory(`
hook: Lo <siento|sentimos> de verdad
hook: [Te|Le|Os] <debo|debemos> una explicación
hook: Toca dar la cara
hook: <Me|Nos> da mucha pena
hook: Con sinceridad
remark: Gracias por la paciencia.
save: [Guarda|Guarde|Guardad] el aviso por si [te|le|os] afecta.
share: [Pásaselo|Páseselo|Pasádselo] a quien le haya afectado.`),

  setback: parseCategory(`
hook: Un golpe duro
hook: Esto duele
hook: Hay días difíciles
hook: Lo malo también se cuenta
hook: Malas noticias
remark: Cuesta asimilarlo.
share: Si [te|le|os] ha pasado algo así, gracias por compartirlo.`),

  farewell: parseCategory(`
hook: Cuesta decir adiós
hook: Con un nudo en la garganta
hook: Se cierra una etapa
hook: No es fácil contarlo
hook: Fin de un capítulo
story: Gracias por tanto.
remark: Gracias por tanto.
share: [Compártelo|Compártalo|Compartidlo] con quien quiera despedirse.
fallbackTag: despedida`),

  appeal: parseCategory(`
hook: <Necesito|Necesitamos> ayuda
hook: Toda ayuda cuenta
hook: Un minuto, por favor
hook: ¿Alguien puede ayudar?
hook: Es importante
remark: Cualquier ayuda significa mucho.
share: Por favor, [compártelo|compártalo|compartidlo] para que llegue a más gente.
share: [Pásaselo|Páseselo|Pasádselo] a quien pueda ayudar, por favor.
fallbackTag: ayuda
fallbackTag: difusion
fallbackTag: solidaridad`),

  hardship: parseCategory(`
hook: Son días difíciles
hook: No es fácil escribir esto
hook: Una noticia difícil
hook: Con el corazón en la mano
hook: Cuesta contarlo
remark: Gracias por acompañar<me|nos> en este momento.
share: Gracias por compartir este momento <conmigo|con nosotros>.`),

  mourning: parseCategory(`
hook: Con mucha tristeza
hook: Cuesta escribir esto
hook: El adiós más difícil
hook: Siempre en el recuerdo
hook: Con todo el dolor
remark: No hay palabras que alcancen.
share: Gracias por guardar su recuerdo <conmigo|con nosotros>.
tag: hastasiempre
fallbackTag: enmemoria
fallbackTag: duelo`),

  mishap: parseCategory(`
hook: Malas noticias
hook: Un contratiempo
hook: <Prefiero|Preferimos> avisar
hook: Así están las cosas
remark: Gracias por la comprensión.
save: [Guarda|Guarde|Guardad] el aviso por si [te|le|os] afecta.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.`),

  sadNews: parseCategory(`
hook: Cuesta escribir esto
hook: Una noticia difícil
hook: Ojalá <tuviera|tuviéramos> mejores noticias
hook: Cuesta encontrar las palabras
remark: Gracias por estar ahí.
share: Gracias por compartir este momento <conmigo|con nosotros>.
fallbackTag: momentosdificiles
fallbackTag: apoyo`),

  announcement: parseCategory(`
hook: Aviso
hook: Atención
hook: Para tener en cuenta
hook: <Prefiero|Preferimos> avisar
hook: Por si [te|le|os] afecta
remark: Gracias por la comprensión.
save: [Guarda|Guarde|Guardad] el aviso para tenerlo en cuenta.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.
fallbackTag: avisoimportante`),

  serious: parseCategory(`
hook: Importante
hook: Así están las cosas
hook: Un minuto, por favor
hook: Para que [lo sepas|lo sepa|lo sepáis]
hook: De primera mano
hook: Sin rodeos
hook: <Tengo|Tenemos> que contarlo
hook: Para quien aún no lo sepa
remark: Gracias por estar ahí.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite saberlo.`),
};
