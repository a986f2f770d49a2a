import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['handmade', 'art', 'interior'],
    tradeCues: splitList(
      'ceramic*, alfarer*, vela*, jabon*, joy*, bisuter*, carpint*, madera, tejid*, costur*, regalo*',
    ),
    subjects: parseSubjects(`
taza, cerámica, barro, arcilla, gres
El barro tiene la última palabra
¿Acabado brillante o mate?
Una pieza hecha a mano cambia los gestos de cada día.
Abrir el horno siempre es una sorpresa.
Los cambios bruscos de temperatura son los que más agrietan la cerámica.

vela
Una llama y cambia el ambiente
¿Qué aroma huele a hogar?
Es la forma más rápida de hacer acogedor un rincón.
Un aroma puede traer de vuelta un lugar entero.
Con la mecha recortada, la llama arde más limpia.

jabón
Un pequeño lujo diario
¿Aromas cítricos, florales o amaderados?
Es un regalo fácil, si no da pena soltarlo.
Los días de producción se huelen desde la puerta.
En una jabonera que escurra, dura mucho más.

arete, collar, pulsera, anillo, colgante, joya
El detalle que completa todo
¿Dorado, plateado o los dos?
Cabe en una caja pequeña y se recuerda años.
Las piezas más pequeñas guardan los recuerdos más grandes.
Las joyas se ponen al final, después del perfume y la crema.

crochet, ganchillo, amigurumi, bordado, macramé
Hilo, manos y paciencia
¿Un proyecto cada vez o cinco a la vez?
Las horas de trabajo se notan al tacto.
Crece muy despacio y, de pronto, está terminado.
Conviene comprar todo el hilo de una vez, porque el tono varía entre lotes.

madera, roble, nogal
No hay dos vetas iguales
¿Madera clara u oscura?
La madera gana carácter con el uso.
La veta se revela con la primera mano de acabado.
La madera dura más lejos del calor directo y de la humedad.

cuero, marroquinería
Mejora con los años
¿Cuero impecable o con marcas de uso?
Con el uso, cada pieza se vuelve única.
En el cuero, cada corte es definitivo.
Si se moja, debe secarse al aire y lejos del calor.
`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('ilustr*, diseñ*, mural*'),
    subjects: parseSubjects(`
acuarela, óleo, lienzo, cuadro, mural
Todo empezó en blanco
¿Qué atrapa primero: el color o la forma?
Una obra cambia el aire de todo un espacio.
Lo más difícil es saber cuándo soltar el pincel.
Al alejarse y entrecerrar los ojos, se ven mejor las luces y las sombras.

boceto, dibujo, ilustración, sketchbook
Todo empieza con una línea
¿Lápiz, tinta o pantalla?
Un dibujo se fija en lo que una foto pasa por alto.
Hay ideas que solo aparecen con el lápiz en marcha.
Un dibujo visto en el espejo revela sus desproporciones.

lámina, print, póster, linograbado
¿Hay una pared vacía?
¿Una obra grande o muchas pequeñas?
Con un marco sencillo, el rincón ya es otro.
Ver la obra en papel nunca deja de emocionar.
El papel se conserva mejor lejos del sol directo.
`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('foto*, video*'),
    subjects: parseSubjects(`
boda, preboda, casamiento
El día pasa, las fotos quedan
¿Fotos posadas o espontáneas?
Son las imágenes que se vuelven a mirar en cada aniversario.
Lo mejor suele pasar cuando nadie mira a la cámara.
Vale la pena reservar un rato para retratos antes del atardecer.

retrato, sesión de fotos, mini sesión
No hace falta saber posar
¿Delante o detrás de la cámara?
Siempre es buen momento para tener una foto que guste de verdad.
La mejor toma llega cuando se olvida la cámara.
La ropa cómoda y sin logos deja el protagonismo a la cara.

recién nacido, newborn, embarazo, sesión familiar
Esta etapa pasa volando
¿Quién es la persona que nunca sale en las fotos familiares?
Estas fotos valen más cada año.
En estas sesiones, el ritmo lo marca la familia.
Con tiempo de sobra para hacer pausas, todo sale más natural.

atardecer, amanecer, hora dorada
Esta luz dura muy poco
¿Amanecer o atardecer?
Hay una luz que le sienta bien a todo.
El cielo nunca repite los mismos colores.
Al medir la luz en el cielo, los colores no se queman.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage, segunda mano, sastr*, modista, zapater*, calzado, accesorios'),
    subjects: parseSubjects(`
vestido
Una prenda y listo el look
¿Corto, midi o largo?
Resuelve la duda de qué ponerse en un minuto.
Cuando es el indicado, se nota en el espejo.
Con otros zapatos, el mismo vestido sirve para otra ocasión.

jeans, vaqueros, denim, mezclilla
El básico que nunca falla
¿Rectos, anchos o ajustados?
El denim combina con casi todo.
El denim se va amoldando a quien lo lleva.
Lavado del revés y con agua fría, conserva mejor el color.

abrigo, chaqueta, chamarra, blazer, campera
La capa que lo cambia todo
¿Color neutro o uno que se vea de lejos?
Hasta lo más básico mejora con algo bueno encima.
Siempre aparece algo olvidado en un bolsillo.
La talla se elige por los hombros, que es lo más difícil de arreglar.

bolso, cartera, mochila, tote
Aquí cabe el día entero
¿Lo justo o media casa encima?
Es el accesorio que más sale a la calle.
Las llaves siempre acaban en el fondo.
Con un poco de papel dentro al guardar, no se pierde la forma.

zapato, bota, sandalia, zapatilla
El look empieza por los pies
¿Comodidad o estilo, si hubiera que elegir?
Un par distinto renueva la ropa de siempre.
El par favorito se reconoce por la suela.
El calzado se prueba por la tarde, cuando el pie está más ancho.

camiseta, playera, remera, sudadera
Para ponerse una y otra vez
¿A la medida o bien holgada?
Siempre hay lugar para una nueva favorita.
La preferida nunca llega al fondo del cajón.
Lavar del revés protege el color y los estampados.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('músic*, banda, cantante, guitarr*, piano, canto'),
    subjects: parseSubjects(`
guitarra, piano, violín, ukelele
Todo empieza con una nota
¿Qué canción vale la pena aprender primero?
Nunca es tarde para hacer música.
El pasaje imposible, un día, sale solo.
Lo difícil se practica despacio y en fragmentos cortos.
`),
  },
];
