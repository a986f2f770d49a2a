import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
¿Cómo [llegaste|llegó] hasta aquí?
Una recomendación, una búsqueda o pura casualidad: <me|nos> da curiosidad saberlo.
Si fue gracias a alguien, esa persona merece un saludo.

engage
La pregunta que parece demasiado básica
¿Qué [has|ha] querido saber siempre sobre lo que <hago|hacemos>?
Seguro que alguien más tiene la misma duda.

engage
¿El proceso o el resultado?
Hay quien disfruta viendo cada paso y quien prefiere ir directo al final. ¿Qué [te|le] gusta más?
La respuesta <me|nos> ayuda a decidir qué mostrar.

engage
Se buscan buenas noticias
¿Qué [te|le] salió bien en estos últimos días, por pequeño que sea?
Hacer por fin esa llamada pendiente cuenta.

engage
¿Qué [querías|quería] ser a los ocho años?
<Me|Nos> encantaría saber cuánto se parece a lo que [haces|hace] hoy.
Los giros inesperados suelen ser la mejor parte.

engage
Hoy el día trae una hora de regalo
No vale usarla para trabajar ni para limpiar. ¿En qué la [gastas|gasta]?
Dormir es una respuesta perfectamente válida.

engage
Un consejo que sí sirvió
¿Cuál [sigues|sigue] aplicando años después, y quién [te|se] lo dio?
Los refranes de familia también entran.

engage
¿Con música o en silencio?
Cuando algo pide toda [tu|su] atención, ¿qué suena de fondo?
Se aceptan recomendaciones.

engage
Pasemos lista
¿Desde qué ciudad o pueblo <me|nos> [lees|lee]?
[Añade|Añada] algo de allí que todo el mundo debería conocer.

engage
Lo que hace que alguien inspire confianza
Al elegir a un profesional, ¿qué pesa más para [ti|usted]: una recomendación, sus trabajos o el trato?
A veces lo decide un detalle mínimo.

engage
Media hora de charla sin preparar nada
¿De qué tema [podrías|podría] hablar sin mirar un solo apunte?
Cuanto más raro, más ganas de escucharlo.

engage
¿Papel, teléfono o pura memoria?
Cada quien lleva sus pendientes como puede. ¿Cuál es [tu|su] sistema?
Anotar algo ya hecho solo para tacharlo también vale.

teach
Cómo recibir una respuesta útil a la primera
Al hacer una consulta, [incluye|incluya] qué [necesitas|necesita], para qué y para cuándo.
Esas pocas líneas ahorran varios días de mensajes.

teach
Una buena reseña cuenta un detalle
«Todo perfecto» alegra, pero explicar qué se buscaba y cómo resultó ayuda a otros a decidir.
Con dos frases es suficiente.

teach
Dos precios solo se comparan si incluyen lo mismo
Antes de decidir, [revisa|revise] qué cubre cada uno, en qué plazo y qué se paga aparte.
La diferencia suele estar en lo que no aparece escrito.

teach
Un ejemplo explica más que diez adjetivos
«Sencillo» significa algo distinto para cada persona. Una foto o un enlace evitan malentendidos.
Mostrar lo que no gusta ayuda igual.

teach
Las fechas importantes se planean hacia atrás
[Parte|Parta] del día señalado, [resta|reste] lo que tarda cada paso y [deja|deje] margen para imprevistos.
Lo que depende de otras personas va primero.

teach
La pregunta que conviene hacerle a quien sabe
«¿Cuál es el error más común al empezar?». La respuesta resume años de oficio en un minuto.
Y casi todo el mundo disfruta contestándola.

teach
Para aprender algo, mejor poco y seguido
Un cuarto de hora varios días suele rendir más que una tarde entera de vez en cuando.
[Conserva|Conserve] el primer intento: será la mejor medida del avance.

teach
Las opiniones intermedias son las que más cuentan
Las reseñas de tres y cuatro estrellas suelen explicar con calma lo bueno y lo mejorable.
[Fíjate|Fíjese] en las recientes y en lo que se repite.

teach
Lo hablado se recuerda mejor por escrito
Tras acordar algo, un mensaje breve con el qué y el cuándo evita dos versiones distintas.
Lleva un minuto y las dos partes lo agradecen.

story
Lo que parece fácil llevó su tiempo
Detrás de un gesto rápido y seguro hay muchos intentos lentos y torpes.
La práctica tiene esa costumbre de borrar sus propias huellas.

story
Nadie nace sabiendo
Toda persona que domina algo tuvo un primer día y una pregunta que no se atrevía a hacer.
Recordarlo ayuda a explicar las cosas con más calma.

story
El detalle que casi nadie va a notar
Se podría dejar como está y no pasaría nada. Pero quien lo hizo sabe que está ahí.
En ese último repaso vive el cariño por un oficio.

story
La mayoría de los días no da para foto
Preparar, ordenar, responder, corregir y vuelta a empezar.
Todo lo que luego vale la pena mostrar sale de ahí.

story
Un «gracias» puede arreglar una semana
Se escribe en diez segundos y quien lo recibe lo relee varias veces.
A quienes se toman ese momento con el trabajo ajeno: se nota, y mucho.

story
Las ideas no respetan horarios
Se esconden toda la tarde y aparecen en la ducha o justo antes de dormir.
A veces, alejarse un rato es la forma más rápida de avanzar.

story
Hay cosas que solo enseña un error
Se pueden leer cien veces, pero se aprenden el día en que toca repetirlo todo.
Con el tiempo, a esa colección se le llama experiencia.

story
«Conozco a alguien que te puede ayudar»
Muchos proyectos salen adelante gracias a esa frase, dicha en una sobremesa cualquiera.
Quien recomienda presta su palabra, y eso obliga a cuidarla.

soft_sell
Preguntar no compromete a nada
Si algo de lo que [ves|ve] por aquí [te|le] interesa, [escríbe|escríba]<me|nos> y lo hablamos.
Un «hola, tengo una duda» es suficiente.

soft_sell
Las ideas a medias son bienvenidas
No hace falta tenerlo todo claro para mandar un mensaje. [Cuénta|Cuénte]<me|nos> lo que [tengas|tenga].
Hablando suele aparecer el resto.

soft_sell
¿Será esto lo que [buscas|busca]?
[Explíca|Explíque]<me|nos> qué [necesitas|necesita] y [te|le] <diré|diremos> con sinceridad si <puedo|podemos> ayudar.
Salir de dudas lleva solo un mensaje.

soft_sell
Para quien lleva tiempo mirando en silencio
Gracias por estar ahí. Cuando [quieras|quiera] saber más, <estoy|estamos> a un mensaje de distancia.
Sin ninguna prisa.

soft_sell
En una publicación no cabe todo
Si [te|le] falta algún detalle sobre lo que <hago|hacemos>, [pregunta|pregunte] con confianza.
Es un tema del que siempre <tengo|tenemos> ganas de hablar.

soft_sell
¿Algo en mente para los próximos meses?
Si [crees|cree] que <puedo|podemos> aportar algo, este es buen momento para conversarlo.
Con tiempo, siempre hay más opciones.

soft_sell
Ese mensaje que siempre queda para mañana
Si [tenías|tenía] pendiente escribir<me|nos>, aquí va el recordatorio amable.
Con dos líneas ya hay por dónde empezar.
`);
