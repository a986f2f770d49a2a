import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Hay algo que celebrar
hook: Todavía lo <estoy|estamos> asimilando
hook: Esto significa más de lo que parece
hook: Qué alegría poder contar esto
hook: ~Que alguien <me|nos> pellizque
hook: Un momento de los que no se olvidan
hook: Qué orgullo escribir esto
engage: Gracias por acompañar<me|nos> hasta aquí.
story: Y esto no termina aquí.
remark: Qué bien se siente poder decirlo.
remark: Y esto no termina aquí.
share: Las alegrías están para compartirlas.
share: Compartirlo también es una forma de celebrar.`),

  clientWin: parseCategory(`
hook: Esto merece un aplauso
hook: Un logro que hay que celebrar
hook: Decir orgullo es poco
hook: Por momentos así vale la pena todo
hook: ~Toca presumir un poquito
hook: De esto se trata
hook: Hay noticias que alegran el día
engage: Se aceptan aplausos en los comentarios.
story: Todavía <me|nos> dura la sonrisa.
remark: No <me|nos> cabe más orgullo.
share: Las buenas noticias se comparten.
share: Para compartir con quien necesite una buena noticia.`),

  thanks: parseCategory(`
hook: Esto había que decirlo
hook: Esto significa muchísimo
hook: Qué suerte <tengo|tenemos>
hook: Con el corazón lleno
hook: Toca dar las gracias
hook: De todo corazón
story: Lo <valoro|valoramos> muchísimo.
remark: De verdad, lo <valoro|valoramos> muchísimo.
remark: Así da gusto seguir.
share: El cariño también se comparte.
share: Para compartir y que el agradecimiento llegue lejos.`),

  introduction: parseCategory(`
hook: Toca hacer las presentaciones
hook: Faltaba esta presentación
hook: Una presentación como corresponde
hook: Para conocernos un poco más
hook: Va una presentación oficial
engage: Se aceptan saludos en los comentarios.
remark: Se aceptan saludos en los comentarios.
share: Compartirlo ayuda a que más gente pase a saludar.
share: Gracias por compartirlo.`),

  touching: parseCategory(`
hook: Hay momentos que se quedan
hook: Una pequeña gran historia
hook: <Sigo|Seguimos> pensando en esto
hook: Por cosas así vale la pena
hook: De esas historias que hacen bien
hook: <Me quedo|Nos quedamos> con esto
hook: Hay cosas que no tienen precio
hook: Esto no lo <voy|vamos> a olvidar
engage: ¿Alguien más con una historia así?
remark: Hay cosas que no se olvidan.
save: Para guardar y releer en un día gris.
share: Las buenas historias se comparten.
share: Para compartir con quien disfrute de una buena historia.`),

  showcase: parseCategory(`
hook: Esto había que mostrarlo
hook: <Me|Nos> encanta el resultado
hook: Para mirar de cerca
hook: Esto merecía su propio post
hook: De esos trabajos que dan orgullo
hook: Aquí está el resultado
hook: ~Toca presumir un poquito
engage: ¿Qué [te|le|os] parece el resultado?
engage: ¿Qué detalle [te|le|os] gusta más?
soft_sell: Si [te|le|os] gustaría algo así, <estoy|estamos> a un mensaje.
teach: Las dudas sobre el proceso, en los comentarios.
remark: No <me canso|nos cansamos> de mirar el resultado.
save: Para guardar como inspiración.
share: Si [te|le|os] gusta, compartirlo ayuda mucho.`),

  behindTheScenes: parseCategory(`
hook: Lo que no se suele ver
hook: Un vistazo detrás de escena
hook: Mientras tanto, por aquí
hook: Así es esto por dentro
hook: Cosas del oficio
hook: Un pedacito del día a día
engage: ¿Qué [te|le|os] parece?
engage: Nos leemos en los comentarios.
teach: Cualquier curiosidad, en los comentarios.
remark: Todo es parte del proceso.
save: Para guardar, si [te|le|os] gusta ver lo que hay detrás.
share: Para compartir con alguien curioso.
share: Para compartir con quien disfruta viendo lo que hay detrás.`),

  funny: parseCategory(`
hook: Basado en hechos reales
hook: Aquí nadie se aburre
hook: Parece chiste, pero es anécdota
hook: ~Cosas que pasan
hook: Mejor tomarlo con humor
hook: Un día cualquiera por aquí
hook: La vida misma
hook: No hay dos días iguales
hook: ~Sí, en serio
engage: ¿Alguien más con una historia así?
engage: ¿Alguien lo supera?
remark: Aburrirse, imposible.
remark: Sin más comentarios.
save: Para guardar y reírse otro día.
share: Para compartir con quien necesite reírse.
share: Las risas están para compartirlas.`),

  diary: parseCategory(`
hook: Un pedacito de <mis|nuestros> días
hook: Así va la vida por aquí
hook: Una página de <mi|nuestro> diario
hook: Una postal de <mi|nuestro> mundo
hook: Para el álbum de recuerdos
hook: De esos pequeños momentos
engage: ¿Qué tal va [tu|su|vuestra] semana?
remark: De estos ratos se hacen los días.
share: Si [te|le|os] gustó, compartirlo <me|nos> ayuda un montón.
share: Los buenos ratos se comparten.`),

  wishes: parseCategory(`
hook: Con mucho cariño
hook: La ocasión lo merece
hook: No <podía|podíamos> dejarlo pasar
hook: <Paso|Pasamos> a dejar un deseo
hook: Van los mejores deseos
hook: Una pausa para lo importante
hook: Unas líneas con cariño
hook: Va un abrazo grande
hook: Este mensaje no podía faltar
hook: Solo <quería|queríamos> decir esto
hook: Esto va con dedicatoria
hook: De todo corazón
engage: En los comentarios caben más buenos deseos.
remark: Un abrazo enorme.
share: Los buenos deseos se comparten.`),

  work: parseCategory(`
hook: En esto <estuve|estuvimos> trabajando
hook: Un vistazo a <mi|nuestro> trabajo
hook: En esto se <me|nos> van las horas
hook: Una muestra de lo que <hago|hacemos>
engage: ¿Qué [te|le|os] parece?
remark: Detrás hay mucho cariño.
save: Para guardar y volver a verlo.
share: Si [te|le|os] gusta, compartirlo ayuda mucho.`),

  goodNews: parseCategory(`
hook: Esto <me|nos> alegró el día
hook: Demasiado bueno para no contarlo
hook: Un motivo para sonreír
hook: De esas cosas que hacen bien
remark: Todavía <me|nos> dura la sonrisa.
share: Las alegrías están para compartirlas.`),

  moment: parseCategory(`
hook: Cosas que pasan por aquí
hook: No <me lo podía|nos lo podíamos> callar
hook: Basado en hechos reales
hook: No hay dos días iguales
hook: Un pedacito de <mi|nuestro> mundo
hook: Para el recuerdo
hook: Así va la vida por aquí
hook: Va una pequeña historia
hook: Mientras tanto, por aquí
hook: Una más para el álbum
hook: La vida misma
hook: <Me quedo|Nos quedamos> con este momento
engage: ¿A alguien le ha pasado algo parecido?
remark: Y así, cada día trae lo suyo.
share: Si [te|le|os] sacó una sonrisa, vale la pena compartirlo.
share: Las sonrisas se comparten.`),
};
