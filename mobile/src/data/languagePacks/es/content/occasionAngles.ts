import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
¡Feliz Año Nuevo!
Con el calendario recién estrenado, ¿qué [te|le] gustaría hacer por primera vez?
Los planes pequeños también cuentan.

story
El año empieza despacio
Calles tranquilas, sobras de la cena y doce meses por delante. ¡Feliz año!
Que traiga salud, buena compañía y tiempo para disfrutarla.
`),
  valentines: parseAngles(`
engage
El cariño se nota en los detalles
En este San Valentín, ¿qué gesto cotidiano [te|le] dice «te quiero» sin palabras?
Ceder el último bocado puntúa doble.

story
Hoy caben muchos tipos de amor
El de pareja, el de familia y el de las amistades que contestan a cualquier hora. ¡Feliz San Valentín!
Es un buen día para decirlo en voz alta.
`),
  womensDay: parseAngles(`
engage
Una mujer que [te|le] abrió camino
En este 8 de marzo, ¿a quién [quieres|quiere] nombrar y qué [aprendiste|aprendió] de ella?
Hay historias que merecen contarse más.

story
8 de marzo: memoria y camino por delante
Muchos derechos que hoy parecen obvios existen porque hubo mujeres que insistieron.
Este día es por ellas y por la igualdad que aún falta.
`),
  easter: parseAngles(`
engage
¿A qué sabe la Pascua en [tu|su] casa?
Cada familia tiene un plato o un dulce que hoy no puede faltar. ¿Cuál es el de la [tuya|suya]?
¡Felices Pascuas!

story
Domingo de Pascua, sin prisa
Que el día traiga una mesa compartida y una sobremesa bien larga.
Felices Pascuas a quienes celebran y buen descanso a todo el mundo.
`),
  earthDay: parseAngles(`
engage
Un rincón del planeta que cuidar
En el Día de la Tierra, ¿qué paisaje [te|le] gustaría que siguiera igual dentro de cien años?
Puede ser el parque de la esquina.

story
Cuidar la Tierra se parece a lo de siempre
Reparar, aprovechar y no desperdiciar: en muchas casas se hacía antes de que tuviera nombre.
El Día de la Tierra es buen momento para retomarlo.
`),
  mothersDay: parseAngles(`
engage
Frases de madre que resultaron ciertas
¿En qué [tuviste|tuvo] que acabar dándole la razón?
Feliz día a todas las madres, que ya lo sabían.

story
Para las madres y para quienes cuidan como una
Gracias por tantas cosas hechas sin que nadie las viera. ¡Feliz día!
Y un abrazo especial para quien hoy extraña a la suya.
`),
  fathersDay: parseAngles(`
engage
Cosas que se aprenden de un padre
En el Día del Padre, ¿qué enseñanza, manía o chiste malo [heredaste|heredó]?
Vale también si vino de quien ocupó ese lugar.

story
Hay padres que lo dicen a su manera
«Avisa cuando llegues» también significa «te quiero». ¡Feliz Día del Padre!
Un abrazo para quienes hoy lo celebran y para quienes lo recuerdan.
`),
  halloween: parseAngles(`
engage
Una historia de terror en pocas palabras
Es Halloween: ¿qué frase de la vida diaria [te|le] pone los pelos de punta?
Para abrir la ronda: «Queda un uno por ciento de batería».

engage
¿Disfraz, película de miedo o solo los dulces?
Cada quien vive Halloween a su manera. ¿Cuál es [tu|su] plan para esta noche?
Apagar la luz y fingir que no hay nadie también es un plan.
`),
  blackFriday: parseAngles(`
engage
La compra que sí valió la pena
En pleno Black Friday, ¿qué [compraste|compró] hace años y [sigues|sigue] usando?
Esas son las recomendaciones que más sirven hoy.

teach
Una pregunta útil para el Black Friday
«¿Lo querría igual sin descuento?». Si la respuesta es sí, probablemente sea una buena compra.
Una lista hecha antes de mirar ayuda bastante.
`),
  christmas: parseAngles(`
story
¡Feliz Navidad!
Que hoy sobren sillas prestadas, risas y motivos para alargar la sobremesa.
Y para quien tiene a alguien lejos, un abrazo más fuerte.

engage
Sin esto no es Navidad
¿Qué tradición de [tu|su] casa habría que explicarle a alguien de fuera?
Que sea un día muy feliz, con todas sus rarezas.
`),
  newYearsEve: parseAngles(`
engage
¿Uvas, lentejas o vuelta con la maleta?
Cada casa despide el año con su ritual. ¿Cuál no va a faltar en la [tuya|suya] esta noche?
Por si acaso, se pueden hacer todos.

story
Última página del calendario
Hubo días para enmarcar y días de salir del paso. Gracias por acompañar<me|nos> hasta aquí.
¡Feliz fin de año!
`),
  other: parseAngles(`
engage
{occasion}: ¿cómo [vives|vive] este día?
Hay quien lo marca en el calendario y quien se entera el mismo día. ¿Cuál es [tu|su] caso?
<Me|Nos> encantará leerlo.

engage
Hoy en el calendario: {occasion}
¿Qué es lo primero que [te|le] viene a la cabeza con esta fecha?
Con una palabra basta.

engage
{occasion}: ¿en quién [piensas|piensa] hoy?
Hay fechas que traen enseguida a una persona a la memoria.
Puede ser buen momento para escribirle.

story
{occasion}: un motivo para hacer una pausa
Las semanas pasan volando y fechas como esta ayudan a levantar la vista.
Ojalá hoy haya un rato para eso.

engage
{occasion}: turno de los recuerdos
¿[Tienes|Tiene] alguna historia ligada a este día?
Las anécdotas pequeñas suelen ser las mejores.

story
Una fecha con nombre propio: {occasion}
Cada persona le da su propio significado, y eso la hace más interesante.
Sea cual sea el [tuyo|suyo], que [tengas|tenga] un buen día.
`),
};
