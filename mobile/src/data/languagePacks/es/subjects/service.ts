import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('infantil, guardería, bebé*, doula, niñ*'),
    subjects: parseSubjects(`
rabieta, berrinche
Emociones grandes, cuerpos pequeños
¿Cuál ha sido el motivo más insólito de un berrinche?
Con compañía, estos momentos pesan menos.
A veces todo empieza por el color de un vaso.
Primero llega la calma, y después la explicación.

siesta, hora de dormir, sueño infantil
Misión: hora de dormir
¿Cuento, canción o las dos cosas?
Una noche tranquila la agradece toda la casa.
La sed aparece justo al apagar la luz.
Repetir los mismos pasos cada día ayuda a anticipar el sueño.

juguete, juego libre, manualidad
Jugar es cosa seria
¿Cuál es el juego favorito en casa?
Un rato de juego juntos vale por toda la tarde.
A veces la caja gana al juguete.
Con menos juguetes a la vista, el juego suele durar más.
`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList('hotel, hostal, casa rural, cabaña*, camping, senderis*, tour*, surf*'),
    subjects: parseSubjects(`
playa, caribe
Con ganas de mar
¿Toalla y libro o todo el día en el agua?
Unos días junto al mar cambian el ánimo.
La arena sigue apareciendo semanas después.
A primera hora hay menos gente, menos calor y mejor luz.

senderismo, montaña, trekking, sendero
Las vistas se ganan paso a paso
¿Qué cuesta más: la subida o la bajada?
Allá arriba, todo lo demás se ve pequeño.
«Ya falta poco» es la frase más repetida del camino.
Conviene descargar el mapa y avisar de la ruta antes de salir.

escapada, casa rural, cabaña
Cambiar de aire sienta bien
¿Todo planeado o sobre la marcha?
Unos días fuera se disfrutan desde que hay fecha.
Fuera de casa, los días parecen más largos.
En un viaje corto, un solo plan al día es suficiente.

vuelo, maleta, equipaje
El viaje empieza antes de salir
¿Maleta con días de antelación o la noche anterior?
Poner fecha ya es media ilusión.
Siempre vuelve algo sin usar en la maleta.
Los documentos y una muda van en el equipaje de mano.
`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('autor*, poeta, poesía'),
    subjects: parseSubjects(`
novela, thriller, saga
Solo un capítulo más
¿Qué historia [te|le] quitó el sueño por última vez?
Hay historias que piden una tarde libre.
Algunos personajes se quedan mucho después del final.
Leer la primera página orienta más que la contraportada.

poesía, poema, poemario
Pocas palabras, mucho eco
¿Qué verso merece saberse de memoria?
Un poema cabe en cualquier rato del día.
A veces un solo verso acompaña toda la semana.
En voz alta, el ritmo de un poema se entiende mejor.

club de lectura
Un libro, muchas lecturas
¿Qué libro da para horas de debate?
Terminar un libro es mejor si hay con quién comentarlo.
Parece que cada persona leyó un libro distinto.
Llevar un pasaje marcado ayuda a romper el hielo.
`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('diseño web, diseño gráfico, consultor*, freelance, emprend*, negocio*'),
    subjects: parseSubjects(`
redes sociales, reel, calendario de contenido
Publicar con un porqué
¿Qué cuesta más: la idea o la constancia?
Con un plan, publicar deja de ser una urgencia.
El post hecho en cinco minutos a veces gana a todos.
Cada pregunta frecuente de un cliente es una idea de post.

logo, branding, identidad visual, marca personal
Una marca se reconoce de lejos
¿Qué marca se reconoce solo por el color?
La primera impresión también se diseña.
Lo simple llega después de muchos descartes.
Un buen logo funciona en pequeño y a una sola tinta.

página web, sitio web, seo, tienda online
Una web trabaja a todas horas
¿Qué hace cerrar una web al instante?
Una web clara responde antes de que pregunten.
Detrás de un botón hay más decisiones de las que parece.
Conviene revisar cada página primero en el teléfono.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('contab*, contador*, gestor*, fiscal, finanz*'),
    subjects: parseSubjects(`
declaración de la renta, declaración anual, impuesto, factura
Papeles en orden, cabeza tranquila
¿Con tiempo o el último día?
Delegar los números deja tiempo para lo demás.
El comprobante que falta siempre aparece al final.
Archivar los comprobantes cada mes ahorra prisas después.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('inglés, idioma*, profesor*, academia, escuela, clases particulares'),
    subjects: parseSubjects(`
inglés, francés, alemán, idioma
Un idioma se aprende hablando
¿Qué cuesta más: hablar o entender?
Cada idioma abre conversaciones nuevas.
Entender el primer chiste en otro idioma no se olvida.
Las frases completas se recuerdan mejor que las palabras sueltas.

examen, oposición, matemáticas
Estudiar también se aprende
¿Estudiar de mañana o de noche?
Con un buen método, el esfuerzo rinde más.
El mejor momento es el «ah, ya lo entendí».
Ponerse a prueba fija más que releer los apuntes.
`),
  },
];
