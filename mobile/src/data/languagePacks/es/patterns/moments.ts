import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Día para recordar
hook: Todavía lo <estoy|estamos> asimilando
hook: Hoy toca celebrar
hook: Qué alegría contarlo
hook: Qué orgullo
engage: Gracias por acompañar<me|nos> hasta aquí.
remark: Gracias por acompañar<me|nos> hasta aquí.
save: [Guárdalo|Guárdelo|Guardadlo] para los días en que falten ánimos.
share: [Compártelo|Compártalo|Compartidlo] y [celebra|celebre|celebrad] <conmigo|con nosotros>.
fallbackTag: logros`),

  clientWin: parseCategory(`
hook: Qué alegría verlo
hook: Qué orgullo
hook: Esto se celebra
hook: Por esto vale la pena
hook: Así da gusto
hook: ~Toca presumir
engage: Se aceptan aplausos en los comentarios.
remark: Se aceptan aplausos en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] para los días en que falten ánimos.
share: [Mándaselo|Envíeselo|Mandádselo] a quien necesite un empujón.
fallbackTag: superacion`),

  thanks: parseCategory(`
hook: De corazón
hook: Qué suerte <tengo|tenemos>
hook: Con el corazón lleno
hook: Toca dar las gracias
hook: Así da gusto
remark: De verdad, lo <valoro|valoramos> muchísimo.
save: [Guárdalo|Guárdelo|Guardadlo] de recuerdo: también es [tuyo|suyo|vuestro].
share: [Compártelo|Compártalo|Compartidlo] con quien también fue parte de esto.
fallbackTag: gracias`),

  introduction: parseCategory(`
hook: Toca presentarse
hook: Presentación oficial
hook: Mucho gusto
hook: Para conocernos mejor
hook: Faltaba esta presentación
engage: Se aceptan saludos en los comentarios.
remark: Se aceptan saludos en los comentarios.
save: [Guárdalo|Guárdelo|Guardadlo] y [pasa|pase|pasad] a saludar.
share: [Compártelo|Compártalo|Compartidlo] y [pasa|pase|pasad] a saludar.`),

  touching: parseCategory(`
hook: Directo al corazón
hook: <Me quedo|Nos quedamos> con esto
hook: Esto no tiene precio
hook: Todavía <me|nos> emociona
hook: <Sigo|Seguimos> pensando en esto
engage: ¿[Te|Le|Os] ha pasado algo así?
remark: Hay cosas que no se olvidan.
save: [Guárdalo|Guárdelo|Guardadlo] para un día gris.
share: [Mándaselo|Envíeselo|Mandádselo] a quien necesite una historia bonita.
fallbackTag: historiasreales`),

  showcase: parseCategory(`
hook: Así quedó
hook: <Me|Nos> encanta el resultado
hook: Para mirar de cerca
hook: Qué orgullo
hook: Había que mostrarlo
hook: ~Toca presumir
engage: ¿Qué detalle [te|le|os] gusta más?
soft_sell: Si [te|le|os] gustaría algo así, [mánda<me|nos>|envíe<me|nos>|mandad<me|nos>] un mensaje.
teach: ¿Qué [te|le|os] gustaría saber del proceso?
remark: ¿Qué [te|le|os] parece el resultado?
remark: No <me canso|nos cansamos> de mirarlo.
save: [Guárdalo|Guárdelo|Guardadlo] como inspiración.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien sepa apreciarlo.
fallbackTag: inspiracion`),

  behindTheScenes: parseCategory(`
hook: Lo que no se ve
hook: Detrás de escena
hook: Cosas del oficio
hook: [Pasa y mira|Pase y mire|Pasad y mirad]
hook: Así es por dentro
engage: ¿[Te|Se|Os] lo [imaginabas|imaginaba|imaginabais] así?
remark: ¿[Te|Se|Os] lo [imaginabas|imaginaba|imaginabais] así?
save: [Guárdalo|Guárdelo|Guardadlo] si [te|le|os] gusta ver lo que hay detrás.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a alguien curioso.
fallbackTag: detrasdeescena`),

  funny: parseCategory(`
hook: Basado en hechos reales
hook: Cosas que pasan
hook: La vida misma
hook: Aquí nadie se aburre
hook: Sí, en serio
hook: Parece chiste, pero es anécdota
engage: ¿Alguien lo supera?
engage: ¿A alguien más le pasa?
remark: ¿Alguien lo supera?
save: [Guárdalo|Guárdelo|Guardadlo] para cuando haga falta una risa.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien necesite reírse hoy.
fallbackTag: humor
fallbackTag: cosasquepasan`),

  diary: parseCategory(`
hook: <Me|Nos> encanta contar estas cosas
hook: Para el recuerdo
hook: Un trocito de <mi|nuestra> vida
hook: Así va la vida
hook: Postal del día
engage: ¿Qué tal va [tu|su|vuestra] semana?
remark: ¿Qué tal va [tu|su|vuestra] semana?
save: [Guárdalo|Guárdelo|Guardadlo] para cuando haga falta un respiro.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien se sumaría al plan.`),

  wishes: parseCategory(`
hook: Con mucho cariño
hook: De corazón
hook: Con toda el alma
hook: La ocasión lo merece
hook: No podía faltar
remark: Un abrazo enorme.
save: [Guárdalo|Guárdelo|Guardadlo], que va con cariño.
share: [Mándaselo|Envíeselo|Mandádselo] a alguien especial.
fallbackTag: buenosdeseos`),

  work: parseCategory(`
hook: Manos a la obra
hook: Cosas del oficio
hook: Un vistazo a <mi|nuestro> trabajo
hook: En esto se <me|nos> van las horas
engage: ¿Qué [te|le|os] parece?
remark: ¿Qué [te|le|os] parece?
save: [Guárdalo|Guárdelo|Guardadlo] como inspiración.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien sepa apreciarlo.
fallbackTag: proceso
fallbackTag: hechoconamor`),

  goodNews: parseCategory(`
hook: Qué alegría
hook: Esto alegra el día
hook: Así da gusto
hook: Había que contarlo
remark: Todavía <me|nos> dura la sonrisa.
save: [Guárdalo|Guárdelo|Guardadlo] para un día gris.
share: [Mándaselo|Envíeselo|Mandádselo] a quien necesite una buena noticia.
fallbackTag: buenasnoticias
fallbackTag: gratitud`),

  moment: parseCategory(`
hook: Para el recuerdo
hook: Había que contarlo
hook: Cosas que pasan
hook: La vida misma
hook: Esto no se <me|nos> olvida
hook: Basado en hechos reales
engage: ¿[Te|Le|Os] ha pasado algo así?
remark: ¿[Te|Le|Os] ha pasado algo así?
save: [Guárdalo|Guárdelo|Guardadlo] si [te|le|os] sacó una sonrisa.
share: [Mándaselo|Envíeselo|Mandádselo] a {audience}.
share: [Pásaselo|Páseselo|Pasádselo] a quien le vaya a sacar una sonrisa.
fallbackTag: anecdotas`),
};
