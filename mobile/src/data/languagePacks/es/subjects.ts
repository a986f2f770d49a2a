import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'catering, comida*, chocolat*, helad*, postre*, pizzer*, taquer*, hamburgues*, dulce*, bar, hotel, food truck, cantina',
    ),
    subjects: parseSubjects(`
hogaza, baguette, pan de centeno, pan integral, pan casero, pan artesanal, pan de pueblo, bolillo, chapata
Huele a pan recién hecho
¿Con aceite, con mantequilla o solo?
Con un buen pan, cualquier comida mejora.
La corteza sigue crujiendo un rato al salir del horno.
Congelado en rebanadas, el pan va directo a la tostadora.

masa madre
El buen pan no tiene prisa
¿Corteza bien tostada o miga tierna?
Una rebanada tostada y se entiende todo.
La masa madre tiene su propio horario y no lo negocia.
Conviene dejar enfriar el pan antes de cortarlo, para que la miga se asiente.

croissant, cruasán, medialuna, hojaldre
Capa a capa, hasta la última miga
¿Relleno dulce, salado o sin nada?
Ese primer crujido arregla cualquier mañana.
Doblar, enfriar, esperar y volver a doblar: así nace cada capa.
Unos minutos de horno devuelven el crujiente. El microondas lo ablanda.

pastel de chocolate, pastel de cumpleaños, tarta de cumpleaños, torta de cumpleaños, tarta de chocolate, torta de chocolate, pastel de zanahoria, tarta de zanahoria, bizcocho, tres leches, cupcake
Siempre queda lugar para el postre
¿Qué sabor no puede faltar en un cumpleaños?
No hace falta cumplir años para merecer una porción.
Cuando llega el primer bocado, toda la mesa se calla.
Con los huevos a temperatura ambiente, la masa se mezcla mejor.

tarta de queso, cheesecake, pay de queso
Que alguien traiga una cuchara
¿Con mermelada o tal cual?
Se empieza compartiendo y se acaba defendiendo el plato.
Lo más difícil de la receta es esperar a que se enfríe.
Un cuchillo caliente y seco deja el corte limpio.

galleta, cookie, alfajor, brownie
Imposible parar en el primer bocado
¿Con café, con leche o sin nada?
El antojo de media tarde tiene solución.
En cada horneada hay una pieza que desaparece misteriosamente.
Antes de guardar un horneado hay que dejarlo enfriar, o se humedece.

roscón, rosca de reyes, pan de muerto, panettone, torrija, buñuelo
Hay tradiciones que se comen
¿Con chocolate caliente o con café?
Es la excusa perfecta para reunir a la familia.
Basta el olor para saber en qué época del año estamos.
Las masas dulces se secan rápido al aire, así que conviene taparlas.

rol de canela, rollo de canela
Aquí huele a canela
¿Se empieza por el borde o por el centro?
Con un café al lado, la tarde está resuelta.
El aroma sale del horno mucho antes que ellos.
Un golpe suave de calor los deja tiernos otra vez.

bombón, trufa de chocolate, cacao, chocolate negro
Hoy manda el chocolate
¿Negro, con leche o blanco?
Pocos regalos se agradecen tan rápido.
Con el chocolate, un par de grados lo cambian todo.
El chocolate se guarda en un lugar fresco, seco y lejos de olores fuertes.

espresso, capuchino, cappuccino, latte, flat white, café de especialidad, café de olla, café con leche
Primero el café, luego lo demás
¿Cuál es [tu|su] pedido de siempre?
Hay pausas que mejoran el día entero.
El ruido del molino anuncia que el día ha empezado.
Con la taza precalentada, el café aguanta más en su punto.

cold brew, café frío, café helado, frappé
El café también se toma con hielo
¿Café frío todo el año o solo con calor?
Refresca y despierta en el mismo sorbo.
El hielo sonando en el vaso ya refresca un poco.
Con cubitos hechos de café, la bebida no se agua.

matcha, chai, té verde, té negro, infusión
Una taza para bajar el ritmo
¿Caliente o con hielo?
Es una buena excusa para parar cinco minutos.
Hay bebidas que piden calma desde que se preparan.
Lejos de la luz y la humedad, el té conserva mejor su aroma.

desayuno, brunch, chilaquiles
Así da gusto levantarse
¿Desayuno dulce o salado?
La mañana cambia cuando empieza en la mesa.
Los mejores desayunos son los que se alargan sin querer.
Los huevos se retiran un poco antes, porque siguen haciéndose en el plato.

helado, gelato, sorbete
Siempre es buen día para un helado
¿El sabor de siempre o uno nuevo?
Cualquier paseo mejora con uno en la mano.
Elegir sabor lleva más tiempo que terminarlo.
Unos minutos fuera del congelador y el sabor se nota mucho más.

pizza
Hoy el plan es pizza
¿El borde se come o se deja?
Pocas cosas ponen de acuerdo a una mesa tan rápido.
La última porción siempre provoca un cruce de miradas.
Recalentada en sartén, la base vuelve a quedar crujiente.

taco, quesadilla, burrito, birria
Este antojo se come con las manos
¿Salsa verde o salsa roja?
Hay antojos que no conviene dejar para mañana.
Siempre hay alguien que pregunta si la salsa pica.
Una tortilla bien caliente se dobla sin romperse.

hamburguesa, burger
Van a hacer falta servilletas
¿Con pepinillos o sin ellos?
Hay días que solo se arreglan a dos manos.
Nadie ha logrado comerse una con elegancia.
Con el pan tostado por dentro, la salsa no lo empapa.

lasaña, espagueti, raviol, ñoqui, pasta fresca, carbonara
Hoy toca pasta
¿Salsa de tomate o salsa cremosa?
Un buen plato de pasta reconcilia con cualquier día.
La mesa espera a la pasta, nunca al revés.
Un poco del agua de cocción ayuda a ligar la salsa.

paella, risotto, arroz negro, arroz meloso
El arroz no espera a nadie
¿De mar, de carne o de verduras?
Es de esos platos que piden mesa larga.
Alrededor de un arroz, todo el mundo tiene opinión.
El caldo se añade caliente, para no cortar la cocción.

sopa, guiso, cocido, pozole, lentejas, sancocho
Hoy se come con cuchara
¿Qué plato de cuchara sabe a casa?
Reconforta desde la primera cucharada.
El fuego lento hace la mitad del trabajo.
La sal se ajusta al final, porque el caldo se concentra.

tortilla de patata, tortilla de papa, pincho de tortilla
La tortilla es cosa seria
¿Con cebolla o sin cebolla?
Con un trozo de pan, no hace falta más.
Al darle la vuelta, nadie respira.
Queda más jugosa si la mezcla reposa unos minutos antes de cuajar.

ceviche, aguachile, marisco, pulpo
Hoy la mesa sabe a mar
¿Con picante o solo con limón?
Es lo más parecido a comer frente al mar.
Aquí, un minuto de más se nota.
Lo que viene del mar se mantiene en frío hasta el último momento.

empanada, croqueta, arepa, tamal
Lo mejor va por dentro
¿Cuál es el relleno ganador?
Conviene calcular de más, porque siempre alguien repite.
Tanto rato dando forma para que todo vuele en un minuto.
Con el relleno frío es mucho más fácil dar forma.
`),
  },
  {
    nicheIds: ['restaurant', 'cafe'],
    tradeCues: splitList('bar, bodega, vino*, vinoteca, cerve*, coctel*, mezcal*, cantina'),
    subjects: parseSubjects(`
vino tinto, vino blanco, vino natural, cata de vinos, vendimia
Hay motivos para descorchar
¿Tinto, blanco o rosado?
Solo falta elegir con quién brindar.
Cada botella guarda el clima de un año entero.
Si la copa se sujeta por el tallo, el vino no se calienta.

cóctel, mojito, margarita, vermut, negroni
Suena el hielo en la copa
¿Dulce, cítrico o amargo?
La conversación se alarga sola.
Unas gotas de más o de menos y ya es otra bebida.
El hielo grande se derrite más despacio y diluye menos.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('apicult*, miel, abeja*, colmena*'),
    subjects: parseSubjects(`
miel, colmena, panal
El mérito es de las abejas
¿En tostada, en infusión o a cucharadas?
Una cucharada sobre pan caliente lo explica todo.
Cada cosecha sabe a las flores de su temporada.
Si la miel cristaliza, basta poner el frasco en agua tibia.
`),
  },
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, deport*, running, boxeo, entrena*, atlet*'),
    subjects: parseSubjects(`
sentadilla, día de pierna, glúteos, zancada
Hoy toca pierna
¿El día de pierna se ama o se sufre?
Las escaleras de cada día lo agradecen.
La última repetición siempre parece la más larga.
Primero se domina el movimiento y después se añade peso.

peso muerto, pesas, mancuerna, kettlebell, entrenamiento de fuerza
La fuerza se construye
¿Peso libre o máquinas?
Para empezar no hace falta levantar mucho.
Un día, el peso que asustaba pasa a ser el de calentar.
Anotar cargas y repeticiones es la forma más simple de ver el progreso.

dominada, flexión, calistenia, lagartija
Con el propio peso basta
¿Qué ejercicio se [te|le] resiste todavía?
Hay una versión para cada punto de partida.
La primera repetición completa no se olvida.
Una variante fácil bien hecha enseña más que una difícil a medias.

running, maratón, salir a correr, trote
Kilómetro a kilómetro
¿Correr con música o en silencio?
Lo más difícil es cruzar la puerta.
El primer kilómetro casi siempre miente.
En los días suaves, el ritmo correcto es el que permite conversar.

hiit, funcional, bootcamp, spinning, cardio
Hoy se suda
¿Entrenar en grupo o a solas?
En compañía, el esfuerzo se lleva mejor.
Ningún minuto dura tanto como el último.
Empezar un poco por debajo del máximo ayuda a terminar con buena técnica.

entrenamiento personal, plan de entrenamiento
Cada cuerpo pide su plan
¿Qué cuesta más: empezar o mantenerse?
Con un plan claro, solo queda presentarse.
El progreso se nota primero en las cosas de todos los días.
Un plan que cabe en la semana vale más que uno perfecto.

boxeo, kickboxing
Guantes puestos
¿Técnica, saco o cuerda?
Durante un asalto no se piensa en nada más.
Tres minutos pueden ser larguísimos.
Después de cada golpe, la mano vuelve a la guardia.
`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates, fisio*, bienestar, medita*, danza, baile'),
    subjects: parseSubjects(`
estiramiento, movilidad, flexibilidad
El cuerpo pide espacio
¿Qué se queja primero: cuello, espalda o cadera?
Unos minutos bastan para empezar.
Siempre hay un lado que coopera más que el otro.
Al estirar se busca una tensión suave, nunca dolor.

pilates, reformer
Parece fácil hasta que se prueba
¿Suelo o máquina?
Es un rato para moverse con toda la atención.
El movimiento más pequeño es el que más hace temblar.
Cuanto más lento el movimiento, más fácil es controlarlo.

meditación, meditar, mindfulness, respiración, pranayama
Un momento para respirar
¿Al despertar o antes de dormir?
Es un rato en el que nadie pide nada.
La mente se va mil veces, y mil veces se vuelve.
Para empezar, unos minutos al día valen más que una sesión larga.

vinyasa, hatha, ashtanga, saludo al sol, clase de yoga
Respirar y moverse, nada más
¿Cuál es [tu|su] postura favorita?
No hace falta ser flexible para empezar.
Cada práctica es distinta, aunque la secuencia se repita.
Si la respiración se corta, conviene suavizar la postura.

yin yoga, yoga restaurativo, yoga nidra, savasana
Hoy toca ir despacio
¿Qué cuesta más: moverse o parar?
Descansar también merece un lugar en la agenda.
El silencio del final es parte de la práctica.
Conviene tener una manta cerca, porque el cuerpo se enfría en reposo.

bachata, zumba, baile, ballet
Que suene la música
¿Con qué canción es imposible no bailar?
El ritmo también se aprende.
Llega un día en que los pies dejan de contar.
Primero los pies, despacio. Los brazos se añaden después.
`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barber*, estilista, salón de belleza, trenza*'),
    subjects: parseSubjects(`
balayage, mechas, rubio, babylights
Un poco de luz lo cambia todo
¿Tonos cálidos o fríos?
A veces el cambio está en unos reflejos bien puestos.
El color de verdad aparece con el secado.
El protector térmico ayuda a que el tono dure más.

tinte, coloración, cobrizo, pelirrojo
Con ganas de otro color
¿Cambio sutil o cambio radical?
Un color nuevo se estrena todos los días.
La espera con el tinte puesto siempre tiene su intriga.
El agua tibia conserva el color mejor que la muy caliente.

corte de pelo, corte de cabello, flequillo, fleco, bob, pixie
Unas tijeras y aire nuevo
¿Solo las puntas o cambio de verdad?
Un buen corte facilita todas las mañanas.
El primer mechón que cae siempre impone.
Una foto de referencia evita casi todos los malentendidos.

rizo, rulos, método curly, pelo rizado
Cada rizo tiene su carácter
¿Definición o volumen?
Entender la propia textura cambia la rutina.
No hay dos días de rizos iguales.
Se desenredan mejor mojados y con acondicionador.

barba, afeitado, degradado, fade
La diferencia está en el contorno
¿Cada cuánto toca pasar por la barbería?
Es un rato en el sillón que se nota toda la semana.
Los últimos milímetros son los que llevan más tiempo.
El agua tibia ablanda el pelo antes de pasar la cuchilla.

keratina, alisado, tratamiento capilar
El pelo también pide mimos
¿Qué da más guerra: el frizz o la sequedad?
Dan ganas de tocarse el pelo a cada rato.
Al terminar, la mano se va sola al pelo.
Al secar, es mejor presionar con la toalla que frotar.

peinado, recogido, trenza
Cada mechón en su lugar
¿Pelo suelto o recogido?
Hay ocasiones que empiezan por el peinado.
Lo que parece natural suele llevar más trabajo.
El pelo con algo de textura se sujeta mejor.
`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('uñas, manicur*, nail*, pestaña*, ceja*, spa, masaj*, depila*'),
    subjects: parseSubjects(`
manicura, manicure, nail art, uñas acrílicas, uñas de gel, semipermanente, gelish, esmalte
Manos listas para lucirse
¿Tonos naturales o mucho color?
Es un pequeño gusto que se ve todo el día.
Elegir el color es la parte más larga de la cita.
Un poco de aceite de cutícula a diario mantiene el acabado bonito.

pedicura, pedicure
Los pies también cuentan
¿Del mismo color que las manos o distinto?
Cargan con todo el día y merecen su rato.
Hay pocos momentos tan tranquilos como tener los pies en remojo.
Las uñas de los pies se cortan rectas.

pestañas, cejas, microblading
Todo está en la mirada
¿Efecto natural o bien marcado?
Un detalle pequeño cambia toda la expresión.
Aquí se trabaja pelo a pelo.
Un cepillo limpio cada mañana las mantiene en su lugar.

limpieza facial, skincare, sérum, rutina facial, hidratante
Un rato para la piel
¿Rutina de tres pasos o de diez?
Cuidarse también es reservar un rato sin prisas.
Cada piel tiene sus tiempos.
Los productos nuevos se prueban de uno en uno.

protector solar, bloqueador, spf
El paso que nunca sobra
¿A diario o solo en la playa?
El mejor es el que da gusto ponerse cada día.
Las orejas y el cuello son los eternos olvidados.
Al aire libre, conviene reaplicarlo cada dos horas.

maquillaje, labial, delineado
Brochas listas
¿Labios u ojos protagonistas?
La idea es reconocerse en el espejo y sonreír.
El mejor momento es la primera mirada al espejo.
Las capas finas duran más que una gruesa.

masaje, spa
Hora de soltar los hombros
¿Presión suave o intensa?
Es un rato sin teléfono y sin pendientes.
A veces la tensión solo se nota cuando se va.
Decir qué presión resulta cómoda mejora toda la sesión.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tatua*, tattoo*'),
    subjects: parseSubjects(`
tatuaje, tattoo, tatu, flash
Hay historias que van en la piel
¿A color o en negro?
Una idea a medias basta para empezar a dibujar.
El momento de mirarse al espejo nunca cansa.
Una vez curado, el protector solar ayuda a conservarlo.
`),
  },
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
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('flor*, jardin*, huert*'),
    subjects: parseSubjects(`
monstera, potos, pothos, filodendro, ficus, calathea, planta de interior
Siempre cabe una planta más
¿Cuántas plantas son demasiadas?
Un poco de verde cambia cualquier rincón.
Cada hoja nueva se celebra como un logro.
Antes de regar, conviene comprobar con un dedo si la tierra sigue húmeda.

suculenta, cactus
Poca agua y mucho carácter
¿Con espinas o sin ellas?
Solo piden un lugar con mucha luz.
Crecen tan despacio que cada brote es noticia.
Se riegan solo cuando la tierra está seca del todo.

orquídea
La paciencia también florece
¿Cuál es [tu|su] truco con las orquídeas?
Sus flores acompañan durante semanas.
Meses sin novedades y, de pronto, una vara nueva.
Después de regar, hay que dejar escurrir toda el agua.

esqueje, propagación
De una planta salen muchas
¿Enraizar en agua o directo en tierra?
Toda selva casera empezó con un tallito.
La primera raíz se mira diez veces al día.
El corte se hace justo debajo de un nudo, que es de donde salen las raíces.

ramo, tulipán, peonía, girasol, ranúnculo, dalia, clavel, arreglo floral
Las flores no necesitan motivo
¿Cuál es [tu|su] flor favorita?
Hay cosas que se dicen mejor con flores.
Cada tallo acaba encontrando su lugar.
Con agua limpia y los tallos recortados, las flores duran más.

huerto, cosecha, semilla, tomate, albahaca
Todo empieza en la tierra
¿Qué no puede faltar en un huerto?
Lo que se cultiva en casa se disfruta el doble.
El primer brote siempre parece un milagro.
Regar temprano y al pie de la planta aprovecha mejor el agua.
`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList('reforma*, remodela*, carpint*, arquitect*, tapicer*'),
    subjects: parseSubjects(`
sofá, sala de estar, sillón
El mejor lugar de la casa
¿Cada quien tiene su lugar fijo en el sofá?
Dan ganas de cancelar los planes y quedarse.
Las mejores conversaciones acaban siempre aquí.
Antes de comprar un mueble grande, hay que medir también las puertas.

dormitorio, cabecero, ropa de cama
Aquí empieza el descanso
¿La cama se hace todos los días?
Es lo primero y lo último que se ve cada día.
Hay espacios que invitan a bajar la voz.
Una luz cálida y baja hace más acogedor el dormitorio.

recibidor, pasillo
La casa empieza en la puerta
¿Dónde acaban las llaves al llegar a casa?
Llegar a casa se disfruta desde el primer paso.
Los espacios de paso son los que más se viven.
Los muebles suspendidos despejan el suelo y dan amplitud.

lámpara, iluminación
La luz lo cambia todo
¿Luz cálida o luz blanca?
El mismo espacio parece otro con la luz adecuada.
Una casa se conoce de verdad al anochecer.
Varios puntos de luz funcionan mejor que uno solo en el techo.

reforma, remodelación
La misma casa, otra vida
¿Primero la cocina o el baño?
A veces la casa ideal es la que ya se tiene.
Antes del resultado siempre hay mucho polvo.
Conviene reservar parte del presupuesto para imprevistos.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('hipotec*, alquiler*'),
    subjects: parseSubjects(`
piso, departamento, depa, apartamento, ático, chalet
¿Y si el próximo hogar es este?
¿Qué pesa más: la luz, el espacio o la zona?
Las fotos ayudan, pero una casa se entiende al visitarla.
En cada visita, alguien empieza a colocar muebles con la mirada.
Una segunda visita a otra hora revela la luz y el ruido reales.

hipoteca, crédito hipotecario
Primero los números, luego las llaves
¿Qué parte del proceso genera más dudas?
Con las cuentas claras, se busca con más calma.
Detrás de cada firma hay muchas cuentas hechas de noche.
Hay que comparar el costo total, y no solo la cuota mensual.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('perr*, gat*, canin*, felin*, adiestra*, animal*'),
    subjects: parseSubjects(`
perro, perrito, cachorro
La vida es mejor con perro
¿Cómo se llama el perro de la casa?
Ellos lo dan todo y merecen lo mismo.
Nadie celebra una llegada como un perro.
Los premios enseñan más si llegan justo después de la conducta.

gato, gatito, michi
Aquí manda el gato
¿Cama propia o caja de cartón?
Su majestad merece lo mejor.
Un gato elige cuándo, dónde y con quién.
Muchos gatos beben más si el agua está lejos de la comida.

peluquería canina, baño y corte, estética canina, deslanado
Día de spa a cuatro patas
¿El baño es fiesta o drama?
Los abrazos se disfrutan más con el pelo limpio.
La sacudida llega siempre antes que la toalla.
Los nudos se deshacen antes del baño, porque el agua los aprieta.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('mecánic*, automotriz, limpieza, bici*, ciclismo'),
    subjects: parseSubjects(`
cambio de aceite, frenos, neumático, llanta
Mejor revisar que lamentar
¿Revisión a tiempo o cuando suena algo raro?
Se viaja mejor sin ruidos sospechosos.
Cada ruido cuenta algo a quien sabe escucharlo.
Anotar la fecha de cada revisión ayuda a no saltarse la siguiente.

limpieza profunda, colchón, tapicería, alfombra
Qué bien sienta lo limpio
¿Qué tarea se deja siempre para el final?
Es casi como volver a estrenar.
El color original suele ser una sorpresa.
Las manchas se absorben con un paño, sin frotar.
`),
  },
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
  {
    nicheIds: ['restaurant', 'cooking'],
    tradeCues: splitList('carnic*, asador, parrilla*, charcuter*, queser*, queso*, gourmet'),
    subjects: parseSubjects(`
chuletón, carne asada, parrillada, entrecot, arrachera, costillar
Que se enciendan las brasas
¿La carne, jugosa o bien hecha?
Solo falta decidir a quién invitar.
Junto a la parrilla nunca faltan opiniones.
Unos minutos de reposo antes de cortar dejan la carne más jugosa.

tabla de quesos, queso curado, queso artesanal, queso de oveja
Con queso, todo mejora
¿Suave, curado o azul?
Con pan y buena compañía, ya hay cena.
El último trozo siempre tiene varios pretendientes.
El queso sabe más si sale del frío un rato antes.
`),
  },
  {
    nicheIds: ['restaurant'],
    tradeCues: splitList('cerve*, bar, pub'),
    subjects: parseSubjects(`
cerveza, ipa, lager, stout
Hoy se brinda con espuma
¿Rubia, tostada o negra?
La buena charla viene sola.
El primer sorbo se toma en silencio.
Servida en vaso, la cerveza suelta mucho más aroma.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fruter*, verduler*, agric*, granja, finca'),
    subjects: parseSubjects(`
cereza, fresa, naranja, mandarina, melocotón, durazno, mango, fruta
El postre lo pone el campo
¿Qué fruta [esperas|espera] todo el año?
Hay antojos que no necesitan receta.
En el campo, el calendario lo marca el cielo.
La fruta dura más si se lava justo antes de comerla.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('dental, dentista, odonto*, ortodon*'),
    subjects: parseSubjects(`
ortodoncia, brackets, alineador
Una sonrisa, paso a paso
¿Qué duda [tienes|tiene] sobre la ortodoncia?
El primer paso es resolver las dudas.
El cambio se ve de golpe al comparar las fotos.
Un cepillo de viaje facilita la limpieza fuera de casa.

limpieza dental, higiene dental, cepillado
La sonrisa se cuida a diario
¿Cepillo manual o eléctrico?
Qué bien sienta una boca recién cuidada.
Dos minutos de cepillado duran más de lo que parece.
El cepillo se cambia en cuanto se abren las cerdas.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fontaner*, plomer*, electric*, climatiza*, pintor*, reforma*, instala*'),
    subjects: parseSubjects(`
fuga, grifo, tubería, desagüe
El agua siempre encuentra camino
¿[Sabes|Sabe] dónde está la llave de paso de [tu|su] casa?
Un arreglo a tiempo ahorra muchos sustos.
La gota aparece en un lugar y el origen está en otro.
Antes de un viaje largo, conviene cerrar la llave de paso.

aire acondicionado, minisplit, caldera, calefacción
La casa, a la temperatura justa
¿Quién manda en el termostato de casa?
Estar a gusto en casa se nota todos los días.
Nadie se acuerda del equipo hasta que hace falta.
La revisión se pide antes de la temporada, cuando hay menos espera.

enchufe, cuadro eléctrico, instalación eléctrica, cableado
Lo importante va tras la pared
¿En qué rincón de casa falta siempre un enchufe?
Una buena instalación es la que se olvida.
Cada pared guarda alguna sorpresa.
Con los circuitos etiquetados, cualquier revisión es más rápida.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bici*, ciclis*'),
    subjects: parseSubjects(`
bici, bicicleta, pedalear
La vida, mejor sobre dos ruedas
¿Carretera, montaña o ciudad?
Dan ganas de volver por el camino largo.
Una bici bien ajustada casi no se oye.
La cadena se limpia y se seca antes de engrasarla.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('costur*, modista, sastr*, arreglos'),
    subjects: parseSubjects(`
dobladillo, arreglo de ropa, cremallera, remiendo
Esa prenda tiene más vida
¿Qué prenda lleva meses esperando un arreglo?
Recuperar una prenda favorita es casi estrenarla.
El mejor arreglo es el que no se nota.
Un descosido pequeño se arregla antes de lavar, para que no crezca.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('músic*, banda, cantante, cantautor*, rock, dj'),
    subjects: parseSubjects(`
concierto, gira, tocamos
En vivo suena distinto
¿Qué canción no puede faltar?
Hay cosas que no caben en unos auriculares.
Nada se parece al segundo antes de la primera nota.
Cerca de la mesa de sonido suele oírse mejor.

canción, single, disco, álbum
Hora de subir el volumen
¿Qué atrapa primero: la letra o la melodía?
La música se completa cuando alguien la escucha.
Detrás de cada minuto de música hay muchas tomas.
Con auriculares aparecen detalles que el teléfono esconde.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('podcast*, radio'),
    subjects: parseSubjects(`
episodio, podcast
Micrófonos abiertos
¿Dónde [escuchas|escucha]: en casa o de camino?
Es buena compañía para el próximo trayecto.
Lo mejor de una charla nunca está en el guion.
Un episodio descargado se escucha también sin cobertura.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('gaming, gamer, videojuego*, stream*, juegos de mesa'),
    subjects: parseSubjects(`
partida, videojuego, juego de mesa
Una partida más y ya
¿A qué juego [vuelves|vuelve] siempre?
En compañía se juega mejor.
La última partida nunca es la última.
Tras varias derrotas seguidas, una pausa ayuda más que otro intento.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('papeler*, encuaderna*, lettering'),
    subjects: parseSubjects(`
cuaderno, libreta, planificador
El gusto de estrenar página
¿Hojas lisas, de rayas o de puntos?
Las ideas se ordenan mejor en papel.
La primera página siempre lleva la mejor letra.
Dejar libres las primeras hojas permite añadir un índice después.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('óptica, optometr*'),
    subjects: parseSubjects(`
gafas, anteojos, montura, armazón
Otra forma de mirar
¿Montura discreta o con carácter?
Pocos accesorios se lucen tantas horas.
Se buscan por toda la casa y estaban en la cabeza.
Los cristales se limpian con microfibra, porque el papel los raya.
`),
  },
];
