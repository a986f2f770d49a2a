import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | catering, comida*, chocolat*, helad*, postre*, pizzer*, taquer*, hamburgues*, dulce*, bar, hotel, food truck, cantina

hogaza, baguette, pan de centeno, pan integral, pan casero, pan artesanal, pan de pueblo, bolillo, chapata
Huele a pan recién hecho
¿El pan, con aceite o con mantequilla?
Con un buen pan, cualquier comida mejora.
La corteza sigue crujiendo un rato al salir del horno.
Congelado en rebanadas, el pan va directo a la tostadora.

masa madre
El buen pan no tiene prisa
¿Corteza bien tostada o miga tierna?
El tiempo de fermentación se nota en el sabor.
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

tarta de queso, cheesecake, pay de queso, tarta de la viña
Que alguien traiga una cuchara
¿Este postre, con mermelada o tal cual?
Se empieza compartiendo y se acaba defendiendo el plato.
Lo más difícil de la receta es esperar a que se enfríe.
Un cuchillo caliente y seco deja el corte limpio.

galleta, cookie, alfajor, brownie, muffin, macaron
Imposible parar en el primer bocado
¿Qué acompaña mejor: café o leche?
El antojo de media tarde tiene solución.
En cada horneada hay una pieza que desaparece misteriosamente.
Antes de guardar un horneado hay que dejarlo enfriar, o se humedece.

roscón, rosca de reyes, pan de muerto, panettone, torrija, buñuelo
Hay tradiciones que se comen
¿Qué acompaña mejor: chocolate o café?
Hay que aprovechar la temporada.
Basta el olor para saber en qué época del año estamos.
Las masas dulces se secan rápido al aire, así que conviene taparlas.

rol de canela, rollo de canela
Aquí huele a canela
¿Se empieza por el borde o por el centro?
Con un café al lado, la tarde está resuelta.
El olor a canela llena toda la cocina.
Un golpe suave de calor los deja tiernos otra vez.

bombón, trufa de chocolate, cacao, chocolate negro
Aquí manda el chocolate
¿Chocolate negro, con leche o blanco?
Pocos regalos se agradecen tan rápido.
Con el chocolate, un par de grados lo cambian todo.
El chocolate se guarda en un lugar fresco, seco y lejos de olores fuertes.

espresso, capuchino, cappuccino, latte, flat white, café de especialidad, café de olla, café con leche, cortado, café de filtro
Primero el café, luego lo demás
¿Cuál es [tu|su|vuestro] café de siempre?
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
¿El té, caliente o con hielo?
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
La pizza siempre es buen plan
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
Hay días que piden hamburguesa.
Nadie ha logrado comerse una con elegancia.
Con el pan tostado por dentro, la salsa no lo empapa.

lasaña, espagueti, raviol, ñoqui, pasta fresca, carbonara
La pasta nunca falla
¿Salsa de tomate o salsa cremosa?
Un buen plato de pasta reconcilia con cualquier día.
La mesa espera a la pasta, nunca al revés.
Un poco del agua de cocción ayuda a ligar la salsa.

paella, risotto, arroz negro, arroz meloso
El arroz no espera a nadie
¿Arroz de mar, de carne o de verduras?
Es de esos platos que piden mesa larga.
Alrededor de un arroz, todo el mundo tiene opinión.
El caldo se añade caliente, para no cortar la cocción.

sopa, guiso, cocido, pozole, lentejas, sancocho, crema de calabaza, caldo, puchero, fabada, locro
Esto se come con cuchara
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
La mesa sabe a mar
¿Con picante o solo con limón?
Es lo más parecido a comer frente al mar.
Con lo que viene del mar, el punto lo es todo.
Lo que viene del mar se mantiene en frío hasta el último momento.

empanada, croqueta, arepa, tamal
Lo mejor va por dentro
¿Cuál es el relleno ganador?
Conviene calcular de más, porque siempre alguien repite.
Tanto rato dando forma para que todo vuele en un minuto.
Con el relleno frío es mucho más fácil dar forma.

pan dulce, concha, magdalena, bollería, churro, dona, donut, berlina
Hay antojos que no esperan
¿Para el desayuno o para la merienda?
Con un café al lado, no hace falta más.
El olor llega antes que la bandeja.
Las masas dulces se disfrutan más en el día.

menú del día, menú degustación, comida corrida
La mesa está puesta
¿Qué plato no puede faltar en un menú?
Solo falta sentarse a la mesa.
Un menú empieza mucho antes del servicio.
Las alergias se avisan antes de pedir.

sushi, ramen
Palillos listos
¿Con palillos o con tenedor?
Hay antojos que saben a Japón.
Lo que parece simple lleva mucha práctica.
Conviene probar antes de añadir salsa.

batch cooking, menú semanal
La semana, resuelta
¿Menú planeado o improvisado?
Qué alivio es llegar y tener comida hecha.
Un rato de cocina rinde varios días.
Lo del final de la semana, mejor al congelador.

ensalada
Color en el plato
¿Qué no puede faltar en una ensalada?
Lo fresco siempre entra bien.
Un buen aliño lo cambia todo.
Las hojas se aliñan justo antes de servir.

repostería, pastel de boda, tarta de boda, tarta personalizada, fondant
Primero se come con los ojos
¿Chocolate, vainilla o frutas?
Toda celebración merece un final dulce.
Horas de decoración, y luego da pena cortar.
El bizcocho se decora siempre bien frío.

tarta de manzana, tarta de limón, lemon pie, tartaleta, pay de limón
Una porción nunca alcanza
¿Lo mejor es la base o el relleno?
Con un café al lado, la merienda está resuelta.
Siempre hay alguien que pide solo un trocito y repite.
La masa se encoge menos si entra fría al horno.

pancake, waffle, tortita, hot cake, gofre, crepa, crepe
Sabe a mañana sin prisa
¿Con miel, con fruta o con chocolate?
Así da gusto levantarse.
Lo más difícil es decidir qué va encima.
Unos minutos de reposo le sientan bien a la masa.

sándwich, bocadillo, bagel, focaccia, tostada
Con buen pan, todo sale bien
¿Qué ingrediente no puede faltar?
Para cuando el hambre no espera.
Lo sencillo, bien hecho, no cansa nunca.
Tostar un poco el pan evita que se humedezca.

smoothie, batido, licuado, zumo, jugo natural, limonada
Un vaso lleno de color
¿Cuál es [tu|su|vuestra] combinación favorita?
Una pausa fresca siempre viene bien.
El primer sorbo es el mejor.
La fruta congelada enfría sin aguar el sabor.

curry, mole, especias
Se huele desde la puerta
¿Con mucho picante o con poco?
De esos sabores que piden repetir.
El aroma llega a la mesa antes que el plato.
Tostar las especias unos segundos despierta su aroma.

gazpacho, salmorejo
Bien frío sabe mejor
¿Con mucho ajo o con poco?
Pocas cosas refrescan tanto.
Cada casa jura tener la receta auténtica.
Cuanto más maduro el tomate, mejor sale.

tapas, picoteo, botana, pintxo
Un poco de todo, y al centro
¿Qué es lo primero que se acaba en [tu|su|vuestra] mesa?
Solo falta la buena compañía.
Siempre queda un último bocado que nadie se atreve a tocar.
Primero lo frío, y lo caliente según va saliendo.

chocolate
Con chocolate, todo mejora
¿Negro, con leche o blanco?
Hay antojos que merecen un sí.
Basta el aroma para caer en la tentación.
El chocolate se funde despacio y sin una gota de agua.

tiramisú, flan, arroz con leche, natillas
Siempre queda sitio para el postre
¿Una cuchara o dos?
El final que merece una buena comida.
Nadie quería postre, hasta que llega a la mesa.
Unas horas de frío asientan el sabor y la textura.

# restaurant, cafe | bar, bodega, vino*, vinoteca, cerve*, coctel*, mezcal*, cantina

vino tinto, vino blanco, vino natural, cata de vinos, vendimia
Hay motivos para descorchar
¿Vino tinto, blanco o rosado?
Solo falta elegir con quién brindar.
Cada botella guarda el clima de un año entero.
Si la copa se sujeta por el tallo, el vino no se calienta.

cóctel, mojito, margarita, vermut, negroni
Suena el hielo en la copa
¿Un cóctel dulce, cítrico o amargo?
La conversación se alarga sola.
Unas gotas de más o de menos y ya es otra bebida.
El hielo grande se derrite más despacio y diluye menos.

# | apicult*, miel, abeja*, colmena*

miel, colmena, panal, abeja
El mérito es de las abejas
¿La miel, en tostada o a cucharadas?
Un poco de miel alegra cualquier desayuno.
Cada cosecha sabe a las flores de su temporada.
Si la miel cristaliza, basta poner el frasco en agua tibia.

# fitness | crossfit, deport*, running, boxeo, entrena*, atlet*

sentadilla, día de pierna, glúteos, zancada
Toca trabajar pierna
¿El día de pierna se ama o se sufre?
Las escaleras de cada día lo agradecen.
La última repetición siempre parece la más larga.
Primero se domina el movimiento y después se añade peso.

peso muerto, pesas, mancuerna, kettlebell, entrenamiento de fuerza, press banca, hip thrust
La fuerza se construye
¿Peso libre o máquinas?
Para empezar no hace falta levantar mucho.
Un día, el peso que asustaba pasa a ser el de calentar.
Anotar cargas y repeticiones es la forma más simple de ver el progreso.

dominada, flexión, calistenia, lagartija
Con el propio peso basta
¿Qué ejercicio se [te|le|os] resiste todavía?
Hay una versión para cada punto de partida.
La primera repetición completa no se olvida.
Una variante fácil bien hecha enseña más que una difícil a medias.

running, maratón, salir a correr, trote
Kilómetro a kilómetro
¿Correr con música o en silencio?
Lo más difícil es cruzar la puerta.
El primer kilómetro es el que más cuesta.
En los días suaves, el ritmo correcto es el que permite conversar.

hiit, funcional, bootcamp, spinning, cardio
Toca sudar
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

abdominales, core, plancha
La fuerza empieza en el centro
¿La plancha se ama o se sufre?
Un centro fuerte se nota a diario.
En plancha, un minuto es eterno.
Hay que seguir respirando en cada repetición.

agujetas, día de descanso
Descansar también es entrenar
¿Sofá o paseo suave al día siguiente?
Un buen plan también incluye pausas.
Hay días en que las escaleras parecen el doble de largas.
Subir la carga poco a poco da tiempo a adaptarse.

calentamiento, entrada en calor
Los minutos que nadie quiere hacer
¿Quién confiesa que a veces se lo salta?
Una buena sesión empieza antes de la primera serie.
El cuerpo también necesita su tiempo para arrancar.
Sirve repetir los movimientos de la sesión con poca carga.

motivación, constancia, disciplina
Los días sin ganas también cuentan
¿Qué [te|le|os] ayuda a no dejarlo?
En compañía cuesta menos seguir.
Lo más difícil suele ser salir de casa.
Con día y hora fijos, hay menos que negociar.

burpee
Una relación de amor y odio
¿Cuántos salen seguidos sin parar?
Poco espacio, cero material y mucho trabajo.
Basta nombrarlos para oír las quejas.
Sin el salto también cuentan: primero, la técnica.

# yoga, fitness | pilates, fisio*, bienestar, medita*, danza, baile

estiramiento, movilidad, flexibilidad
El cuerpo pide moverse
¿Qué se queja primero: cuello, espalda o cadera?
Unos minutos bastan para empezar.
Siempre hay un lado que coopera más que el otro.
Al estirar se busca una tensión suave, nunca dolor.

pilates, reformer
Parece fácil hasta que se prueba
¿Pilates en suelo o en máquina?
Un rato para moverse y desconectar.
El movimiento más pequeño es el que más hace temblar.
Cuanto más lento el movimiento, más fácil es controlarlo.

meditación, meditar, mindfulness, respiración, pranayama
Un momento para respirar
¿Meditar al despertar o antes de dormir?
Es un rato en el que nadie pide nada.
Distraerse y volver también es practicar.
Para empezar, unos minutos al día valen más que una sesión larga.

vinyasa, hatha, ashtanga, saludo al sol, clase de yoga, perro boca abajo, asana
Respirar y moverse, nada más
¿Cuál es [tu|su|vuestra] postura favorita?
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

yoga prenatal
Respirar por dos
¿Qué pide más el cuerpo en el embarazo?
Es una pausa entre tantos cambios.
Cada semana, la práctica es distinta.
Antes de empezar, conviene el visto bueno médico.

esterilla, mat, tapete de yoga
Un pequeño espacio propio
¿Practicar por la mañana o por la tarde?
No hace falta mucho más para empezar.
A veces lo más difícil es dar el primer paso.
Dejar el material a la vista ayuda a crear el hábito.

postura del árbol, postura de equilibrio, invertida, parada de manos
Tambalearse es parte del camino
¿Qué postura se [te|le|os] resiste más?
Con guía y paso a paso, impone menos.
Un día sale sola y al siguiente no hay manera.
Fijar la mirada en un punto da estabilidad.

# hair | barber*, estilista, salón de belleza, trenza*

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
¿Rizos con definición o con volumen?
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
El mejor momento es mirarse al espejo al terminar.
Al secar, es mejor presionar con la toalla que frotar.

peinado, recogido, trenza
Cada mechón en su lugar
¿Pelo suelto o recogido?
Hay ocasiones que empiezan por el peinado.
Lo que parece natural suele llevar más trabajo.
El pelo con algo de textura se sujeta mejor.

canas
Cada cana tiene su historia
¿Cubrirlas, difuminarlas o lucirlas?
Hay muchas formas de llevarlas bien.
La primera nunca se olvida.
Un champú violeta de vez en cuando apaga el tono amarillo.

frizz, encrespamiento, puntas abiertas, pelo seco, pelo dañado
Cuando el pelo pide mimos
¿Qué [te|le|os] ha funcionado mejor?
Todo empieza por ver qué necesita cada melena.
Hay días en que el pelo tiene sus propios planes.
Con la toalla se presiona, sin frotar.

cambio de look, extensiones
Ganas de verse diferente
¿Un cambio sutil o uno radical?
Para empezar basta una idea o una foto.
Nada como la primera mirada al espejo.
Antes de decidir, conviene preguntar por el mantenimiento.

# beauty | uñas, manicur*, nail*, pestaña*, ceja*, spa, masaj*, depila*

manicura, manicure, nail art, uñas acrílicas, uñas de gel, semipermanente, gelish, esmalte
Manos listas para lucirse
¿Tonos naturales o mucho color?
Es un pequeño gusto que se ve todo el día.
Elegir el color es la parte más larga de la cita.
Un poco de aceite de cutícula a diario mantiene el acabado bonito.

pedicura, pedicure
Los pies también cuentan
¿Del mismo color que las manos o distinto?
Los pies también merecen sus mimos.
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
¿Protector a diario o solo en la playa?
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
¿El masaje, suave o intenso?
Es un rato sin teléfono y sin pendientes.
A veces la tensión solo se nota cuando se va.
Decir qué presión resulta cómoda mejora toda la sesión.

depilación
Una cosa menos en que pensar
¿Qué método [te|le|os] resulta más cómodo?
Un rato de cuidado que se nota durante días.
Cada piel tiene su ritmo.
Después de la sesión, mejor evitar el sol.

piel seca, piel grasa, piel sensible, acné, ojeras, puntos negros
Cada piel es un mundo
¿Qué [te|le|os] ha funcionado mejor?
El primer paso es saber qué necesita la piel.
Lo que a una persona le va de maravilla, a otra no.
Los productos nuevos se prueban de uno en uno.

# | tatua*, tattoo*

tatuaje, tattoo, tatu, flash
Hay historias que van en la piel
¿Tatuajes a color o en negro?
Siempre queda lugar para un tatuaje más.
El momento de mirarse al espejo nunca cansa.
Una vez curado, el protector solar ayuda a conservarlo.

# handmade, art, interior | ceramic*, alfarer*, vela*, jabon*, joy*, bisuter*, carpint*, madera, tejid*, costur*, regalo*

taza, cerámica, barro, arcilla, gres, jarrón, torno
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
Un buen jabón alegra la rutina.
Los días de producción se huelen desde la puerta.
En una jabonera que escurra, dura mucho más.

arete, collar, pulsera, anillo, colgante, joya
El detalle que completa todo
¿Dorado, plateado o los dos?
Cabe en una caja pequeña y se recuerda años.
Las piezas más pequeñas guardan los recuerdos más grandes.
Las joyas se ponen al final, después del perfume y la crema.

crochet, ganchillo, amigurumi, bordado, macramé, lana, tejido a mano
Hilo, manos y paciencia
¿Un proyecto cada vez o cinco a la vez?
Las horas de trabajo se notan al tacto.
Cada pieza crece poco a poco entre las manos.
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

# art, handmade | ilustr*, diseñ*, mural*

acuarela, óleo, lienzo, cuadro, mural, pintura, gouache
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

# photography | foto*, video*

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

# fashion | vintage, segunda mano, sastr*, modista, zapater*, calzado, accesorios

vestido
Un vestido y listo
¿Vestido corto, midi o largo?
Resuelve la duda de qué ponerse en un minuto.
Cuando es el indicado, se nota en el espejo.
Con otros zapatos, el mismo vestido sirve para otra ocasión.

jeans, vaqueros, denim, mezclilla
El básico que nunca falla
¿Jeans rectos, anchos o ajustados?
Unos buenos jeans nunca sobran.
El denim se va amoldando a quien lo lleva.
Lavado del revés y con agua fría, conserva mejor el color.

abrigo, chaqueta, chamarra, blazer, campera
La capa que lo cambia todo
¿Color neutro o uno que se vea de lejos?
Es la prenda que completa cualquier look.
Siempre aparece algo olvidado en un bolsillo.
La talla se elige por los hombros, que es lo más difícil de arreglar.

bolso, cartera, mochila, tote
Aquí cabe el día entero
¿Salir con lo justo o con media casa?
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
¿La ropa, ajustada o bien holgada?
Siempre hay lugar para una nueva favorita.
La preferida nunca llega al fondo del cajón.
Lavar del revés protege el color y los estampados.

jersey, suéter, cárdigan, bufanda
Como un abrazo para llevar puesto
¿Tonos neutros o mucho color?
Para que el frío tenga su lado bueno.
Hay prendas que dan ganas de que refresque.
El punto se guarda doblado: colgado se deforma.

falda, blusa, camisa
Una prenda, muchos looks
¿Lisa o estampada?
Del trabajo a la cena con solo cambiar de zapatos.
Siempre hay una favorita que sale más que las demás.
Lavada del revés, conserva mejor el color.

armario cápsula, fondo de armario, cambio de armario
Menos prendas, más combinaciones
¿Qué prenda no se va nunca?
Vestirse por la mañana puede ser más fácil.
Tanta ropa, y siempre acabamos usando lo mismo.
Lo que lleva un año sin usarse pide una decisión.

vintage, segunda mano
Ropa con historia
¿Cuál ha sido [tu|su|vuestro] mejor hallazgo?
Lo bueno merece otra vida.
Buscar es la mitad de la diversión.
Las medidas dicen más que la talla de la etiqueta.

# | músic*, banda, cantante, guitarr*, piano, canto

guitarra, piano, violín, ukelele
Todo empieza con una nota
¿Qué canción vale la pena aprender primero?
Nunca es tarde para hacer música.
El pasaje imposible, un día, sale solo.
Lo difícil se practica despacio y en fragmentos cortos.

# plants, interior | flor*, jardin*, huert*

monstera, potos, pothos, filodendro, ficus, calathea, planta de interior, helecho, sansevieria, alocasia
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
¿Cuál es [tu|su|vuestro] truco con las orquídeas?
Sus flores acompañan durante semanas.
Meses sin novedades y, de pronto, una vara nueva.
Después de regar, hay que dejar escurrir toda el agua.

esqueje, propagación
De una planta salen muchas
¿Enraizar en agua o directo en tierra?
Toda selva casera empezó con un tallito.
La primera raíz se mira diez veces al día.
El corte se hace justo debajo de un nudo, que es de donde salen las raíces.

ramo, tulipán, peonía, girasol, ranúnculo, dalia, clavel, arreglo floral, hortensia, rosas rojas
Las flores no necesitan motivo
¿Cuál es [tu|su|vuestra] flor favorita?
Hay cosas que se dicen mejor con flores.
Unas flores alegran cualquier rincón.
Con agua limpia y los tallos recortados, las flores duran más.

huerto, cosecha, semilla, tomate, albahaca
Todo empieza en la tierra
¿Qué no puede faltar en un huerto?
Lo que se cultiva en casa se disfruta el doble.
El primer brote siempre parece un milagro.
Regar temprano y al pie de la planta aprovecha mejor el agua.

poda
Cortar también es cuidar
¿Podar da gusto o da pena?
Una buena poda se nota todo el año.
Cada corte se piensa dos veces.
Las tijeras se limpian entre planta y planta.

compost, sustrato, abono
Todo empieza por la raíz
¿Mezcla propia o ya preparada?
Las plantas lo agradecen.
Lo más importante pasa bajo tierra.
Con el abono, es mejor quedarse corto.

plaga, cochinilla, pulgón, mosca del sustrato, mosquita del sustrato, mosquito del sustrato, mosquita, araña roja, trips
Visitas que nadie invitó
¿Qué remedio [te|le|os] ha funcionado?
Detectarlo pronto lo hace todo más fácil.
Tarde o temprano, pasa hasta en las mejores macetas.
Lo primero es apartar la planta afectada de las demás.

riego, regar, hoja amarilla
Las plantas avisan a su manera
¿Quién más se pasa de agua por puro cariño?
Entender qué pide cada planta ahorra disgustos.
Cada maceta lleva su propio calendario.
Antes de regar, conviene hundir un dedo en la tierra.

trasplante, trasplantar
Toca mudanza de maceta
¿Barro o plástico?
Un poco más de espacio para seguir creciendo.
Siempre acaba más tierra en el suelo de la prevista.
Basta una maceta dos dedos más ancha que la anterior.

jardín, rosal, césped
Un rincón verde para respirar
¿Todo en orden o un poco silvestre?
Dan ganas de pasar más tiempo al aire libre.
Un jardín nunca está terminado, y esa es la gracia.
Al regar temprano se evapora menos agua.

# interior | reforma*, remodela*, carpint*, arquitect*, tapicer*

sofá, sala de estar, sillón
El mejor lugar de la casa
¿Cada quien tiene su lugar fijo en el sofá?
Dan ganas de cancelar los planes y quedarse.
Las mejores conversaciones acaban en el sofá.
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

cojín, cortina, alfombra
Los textiles hacen hogar
¿Telas lisas o estampadas?
Es un cambio de aire sin obras.
Con las telas, el espacio se vuelve acogedor.
Repetir un color ayuda a unir el conjunto.

# realEstate | hipotec*, alquiler*

piso, departamento, depa, apartamento, ático, chalet
Un lugar al que llamar hogar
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

mudanza, entrega de llaves, primera vivienda, primera casa
Empieza una nueva etapa
¿Qué es lo primero que debe entrar en una casa nueva?
Un paso así se da mejor en buena compañía.
La primera vez que se abre esa puerta no se olvida.
El primer día conviene anotar las lecturas de luz y agua.

tasación, avalúo, valoración
¿Cuánto vale de verdad?
¿Qué pesa más: la zona o el estado?
Conocer el valor es el primer paso para decidir.
Los recuerdos no tienen precio, pero los metros sí.
Las ventas cerradas orientan mejor que los anuncios.

# pets | perr*, gat*, canin*, felin*, adiestra*, animal*

perro, perrito, cachorro
La vida es mejor con perro
¿Cómo se llama el perro de la casa?
Ellos lo dan todo y merecen lo mismo.
Nadie celebra una llegada como un perro.
Los premios enseñan más si llegan justo después de la conducta.

gato, gatito, michi
Aquí manda el gato
¿Cama propia o caja de cartón?
Quien manda en casa merece lo mejor.
Un gato elige cuándo, dónde y con quién.
Muchos gatos beben más si el agua está lejos de la comida.

peluquería canina, baño y corte, estética canina, deslanado
Día de spa a cuatro patas
¿El baño es fiesta o drama?
Los abrazos se disfrutan más con el pelo limpio.
La sacudida llega siempre antes que la toalla.
Los nudos se deshacen antes del baño, porque el agua los aprieta.

adiestramiento, educación canina
Entenderse también se entrena
¿Qué le cuesta más aprender a [tu|su|vuestro] perro?
Entenderse mejor cambia la convivencia.
Se aprende a ambos lados de la correa.
Las sesiones cortas funcionan mejor.

adopción
Un hogar lo cambia todo
¿Cómo llegó [tu|su|vuestra] mascota a casa?
Adoptar cambia más de una vida.
La primera siesta en casa no se olvida.
Los primeros días piden calma y rutina.

paseo, correa, arnés
El mejor momento del día
¿Quién elige la ruta: la persona o el perro?
Salir a gusto se nota al volver a casa.
Basta acercarse a la puerta para que empiece la fiesta.
Dejar tiempo para olfatear vale tanto como caminar.

petardo, pirotecnia, fuegos artificiales
Para ellos no es una fiesta
¿Cómo lo pasa [tu|su|vuestra] mascota?
Prepararse con tiempo ayuda mucho.
Unos minutos de ruido se les hacen eternos.
Ayudan un refugio tranquilo y las ventanas cerradas.

# | mecánic*, automotriz, limpieza, bici*, ciclismo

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
Al limpiar, reaparece el color original.
Las manchas se absorben con un paño, sin frotar.

# parenting | infantil, guardería, bebé*, doula, niñ*

rabieta, berrinche
Emociones grandes, cuerpos pequeños
¿Cuál ha sido el motivo de llanto más insólito?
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

lactancia, posparto
Cada historia es distinta
¿Qué ayuda se agradece más con un bebé?
Con apoyo, esta etapa pesa menos.
Los días son largos y los meses vuelan.
Si hay dolor o dudas, conviene consultar pronto.

vuelta al cole, regreso a clases, vuelta a clases, primer día de cole
Mochilas listas, nervios también
¿A quién le cuesta más: a peques o a mayores?
Con un poco de orden, el arranque cuesta menos.
Vuelven las prisas y el zapato que no aparece.
Dejar todo listo la noche anterior salva la mañana.

parque infantil, columpio, tobogán
Cinco minutos más, por favor
¿Algún truco para volver a casa sin drama?
Un plan sencillo que casi nunca falla.
La última vez nunca es la última.
Avisar un poco antes de irse facilita la despedida.

blw, alimentación complementaria, papilla
Un mundo de sabores por descubrir
¿Qué alimento triunfó primero en casa?
Con buena información, se disfruta más.
Un poco en la boca y el resto en el suelo.
Se come siempre sentado y con un adulto al lado.

dejar el pañal, operación pañal, orinal
Cada peque tiene su momento
¿Cómo fue en [tu|su|vuestra] casa?
Con calma, el cambio se lleva mejor.
Son días de paciencia y mucha ropa tendida.
Una muda extra en cada salida da tranquilidad.

# travel | hotel, hostal, casa rural, cabaña*, camping, senderis*, tour*, surf*

playa, caribe, cala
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
¿Escapadas planeadas o sobre la marcha?
Unos días fuera se disfrutan desde que hay fecha.
Fuera de casa, los días parecen más largos.
En un viaje corto, un solo plan al día es suficiente.

vuelo, maleta, equipaje
El viaje empieza antes de salir
¿Maleta con días de antelación o la noche anterior?
La ilusión empieza al poner fecha.
Siempre vuelve algo sin usar en la maleta.
Los documentos y una muda van en el equipaje de mano.

# books | autor*, poeta, poesía

novela, thriller, saga, novela negra, ciencia ficción, fantasía
Solo un capítulo más
¿Qué historia [te|le|os] quitó el sueño por última vez?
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

cuento, álbum ilustrado
Había una vez
¿Qué cuento marcó [tu|su|vuestra] infancia?
Un buen cuento se lee mil veces.
En pocas páginas cabe un mundo.
En voz alta, los cuentos ganan mucho.

bloqueo lector, resaca literaria
Cuando ningún libro engancha
¿Qué título [te|le|os] devolvió las ganas?
A veces solo falta dar con la historia adecuada.
La misma página tres veces, y nada.
Algo corto y sin presión ayuda a retomar.

releer, relectura
Volver a donde fuimos felices
¿Qué libro merece una segunda vuelta?
Hay historias que conviene tener siempre cerca.
Las páginas son las mismas, pero quien lee ya cambió.
Anotar la fecha en cada lectura deja un bonito rastro.

libros pendientes, pila de libros, tbr, estantería
Siempre cabe uno más
¿Cuál lleva más tiempo esperando?
La próxima gran lectura puede estar muy cerca.
Comprar libros y leerlos son dos aficiones distintas.
Elegir solo los tres siguientes quita agobio.

# marketing | diseño web, diseño gráfico, consultor*, freelance, emprend*, negocio*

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

newsletter, email marketing
Directo a la bandeja de entrada
¿Qué hace que un correo se abra?
Un buen correo se lee como una carta.
El asunto cuesta más que todo el texto.
Cada correo, con una sola idea.

algoritmo, alcance, engagement, métricas
Detrás de cada cifra hay personas
¿Qué tipo de publicación [te|le|os] funciona mejor?
Con un plan claro, los números se entienden mejor.
A veces triunfa justo lo que menos costó hacer.
Comparar meses dice más que comparar días.

inteligencia artificial, chatgpt
El criterio sigue siendo humano
¿Para qué tarea [te|le|os] resulta más útil?
Bien usada, la tecnología libera tiempo.
Las herramientas cambian más rápido que las costumbres.
Todo dato se comprueba antes de publicarlo.

# | contab*, contador*, gestor*, fiscal, finanz*

declaración de la renta, declaración anual, impuesto, factura
Papeles en orden, cabeza tranquila
¿Los trámites, con tiempo o el último día?
Delegar los números deja tiempo para lo demás.
El comprobante que falta siempre aparece al final.
Archivar los comprobantes cada mes ahorra prisas después.

# | inglés, idioma*, matemáticas, oposiciones, clases particulares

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

# restaurant, cooking | carnic*, asador, parrilla*, charcuter*, queser*, queso*, gourmet

chuletón, carne asada, parrillada, entrecot, arrachera, costillar, carne a la parrilla
Que se enciendan las brasas
¿La carne, jugosa o bien hecha?
Solo falta decidir a quién invitar.
Junto a la parrilla nunca faltan opiniones.
Unos minutos de reposo antes de cortar dejan la carne más jugosa.

tabla de quesos, queso curado, queso artesanal, queso de oveja
Con queso, todo mejora
¿Queso suave, curado o azul?
Con pan y buena compañía, ya hay cena.
El último trozo siempre tiene varios pretendientes.
El queso sabe más si sale del frío un rato antes.

# restaurant | cerve*, bar, pub

cerveza, ipa, lager, stout
Aquí se brinda con espuma
¿Cerveza rubia, tostada o negra?
Con una cerveza, la charla viene sola.
El primer sorbo se toma en silencio.
Servida en vaso, la cerveza suelta mucho más aroma.

# | fruter*, verduler*, agric*, granja, finca

cereza, fresa, naranja, mandarina, melocotón, durazno, mango, fruta
El postre lo pone el campo
¿Qué fruta se espera todo el año?
Hay antojos que no necesitan receta.
En el campo, el calendario lo marca el cielo.
La fruta dura más si se lava justo antes de comerla.

# | dental, dentista, odonto*, ortodon*

ortodoncia, brackets, alineador
Una sonrisa, paso a paso
¿Qué genera más dudas de la ortodoncia?
El primer paso es resolver las dudas.
El cambio se ve de golpe al comparar las fotos.
Un cepillo de viaje facilita la limpieza fuera de casa.

limpieza dental, higiene dental, cepillado
La sonrisa se cuida a diario
¿Cepillo manual o eléctrico?
Qué bien sienta una boca recién cuidada.
Dos minutos de cepillado duran más de lo que parece.
El cepillo se cambia en cuanto se abren las cerdas.

# | fontaner*, plomer*, electric*, climatiza*, reforma*, instala*

fuga, grifo, tubería, desagüe
El agua siempre encuentra camino
¿Quién sabe dónde está la llave de paso de su casa?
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
Una buena instalación da tranquilidad.
Cada pared guarda alguna sorpresa.
Con los circuitos etiquetados, cualquier revisión es más rápida.

# | bici*, ciclis*

bici, bicicleta, pedalear
La vida, mejor sobre dos ruedas
¿Bici de carretera, montaña o ciudad?
Dan ganas de volver por el camino largo.
Una bici bien ajustada casi no se oye.
La cadena se limpia y se seca antes de engrasarla.

# fashion | costur*, modista, sastr*, arreglos

dobladillo, arreglo de ropa, cremallera, remiendo
Esa prenda tiene más vida
¿Qué prenda lleva meses esperando un arreglo?
Recuperar una prenda favorita es casi estrenarla.
El mejor arreglo es el que no se nota.
Un descosido pequeño se arregla antes de lavar, para que no crezca.

# | músic*, banda, cantante, cantautor*, rock, dj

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

# | podcast*, radio

episodio, podcast
Micrófonos abiertos
¿Los pódcast, en casa o de camino?
Es buena compañía para el próximo trayecto.
Lo mejor de una charla nunca está en el guion.
Un episodio descargado se escucha también sin cobertura.

# | gaming, gamer, videojuego*, stream*, juegos de mesa

partida, videojuego, juego de mesa
Una partida más y ya
¿A qué juego se vuelve siempre?
En compañía se juega mejor.
La última partida nunca es la última.
Tras varias derrotas seguidas, una pausa ayuda más que otro intento.

# | papeler*, encuaderna*, lettering

cuaderno, libreta, planificador
El gusto de estrenar página
¿Hojas lisas, de rayas o de puntos?
Las ideas se ordenan mejor en papel.
La primera página siempre lleva la mejor letra.
Dejar libres las primeras hojas permite añadir un índice después.

# | óptica, optometr*

gafas, anteojos, montura, armazón
Otra forma de mirar
¿Montura discreta o con carácter?
Pocos accesorios se lucen tantas horas.
Elegir montura lleva su rato de espejo.
Los cristales se limpian con microfibra, porque el papel los raya.

# cooking | nutri*, fruter*, verduler*, agric*

verdura, hortaliza, calabaza, alcachofa, berenjena, calabacín
De la huerta al plato
¿Al horno, a la plancha o en crema?
Con buen producto, la receta casi se hace sola.
Cada temporada trae sus colores a la cocina.
Para que se doren, las verduras necesitan espacio y calor fuerte.

freidora de aire, air fryer, airfryer
Crujiente y sin complicarse
¿Qué receta [te|le|os] sale mejor ahí?
Para los días con poco tiempo y mucha hambre.
Se empieza por curiosidad y se acaba probando de todo.
Con la cesta a medio llenar, todo se dora mejor.

sobras, aprovechamiento, táper, tupper
Aquí no se tira nada
¿Qué plato sabe mejor al día siguiente?
Cocinar una vez y comer dos: buen trato.
Grandes recetas nacieron de lo que quedó de ayer.
Poner la fecha en cada recipiente evita dudas.

# interior | reforma*, remodela*

cocina, encimera
El corazón de la casa
¿Espacio abierto o independiente?
Un espacio bien pensado se disfruta a diario.
Todas las reuniones acaban en el mismo sitio.
Conviene dejar superficie libre entre el agua y el fuego.

baño, ducha
Pocos metros, muchas posibilidades
¿Ducha o bañera?
El día empieza mejor en un espacio agradable.
Es la habitación donde más cuenta cada centímetro.
La luz a los lados del espejo evita sombras en la cara.

papel pintado, papel tapiz, color de pared, molduras
Una pared lo cambia todo
¿Algo discreto o algo atrevido?
Otra habitación sin mover un solo mueble.
Elegir suele llevar más tiempo que hacerlo.
Las muestras se miran en casa, de día y de noche.

almacenaje, espacio pequeño, orden en casa
Un lugar para cada cosa
¿Qué rincón se desordena primero?
Con una buena distribución cabe más de lo que parece.
Toda casa tiene un cajón donde acaba todo.
Primero se descarta, y solo después se compran cajas.

# | florist*, florer*, floral*

flor, rosa
Las flores no necesitan motivo
¿Un solo color o un poco de todo?
Para regalar o para alegrar la propia mesa.
Bastan unos tallos para cambiar una habitación.
Duran más si se cambia el agua cada dos días.

# pets, photography | hípic*, ecuestre, equitación, granja

caballo, yegua, potro
Nobleza sobre cuatro patas
¿Quién más podría mirarlos durante horas?
Un rato entre caballos cambia el día.
Su confianza se gana despacio.
Conviene acercarse de lado, con calma y a la vista.

ave, pájaro
Un mundo de plumas
¿Cuál es [tu|su|vuestra] especie favorita?
Vale la pena detenerse a mirar.
Casi siempre se oyen antes de verse.
Sin movimientos bruscos, se dejan observar mejor.

# travel, photography | hotel, casa rural, cabaña*, camping, senderis*, tour*

bosque, selva, hayedo
Aquí el ruido se queda lejos
¿Cuál es [tu|su|vuestro] lugar para desconectar?
Unas horas entre árboles rinden mucho.
Entre árboles, el paso se hace más lento sin querer.
A primera hora hay mejor luz y menos gente.

lago, laguna, cascada, catarata
El agua siempre invita a quedarse
¿Meterse o mirar desde la orilla?
Hay paisajes que justifican el camino.
Se llega para un rato y cuesta irse.
Las piedras mojadas resbalan: mejor con buen calzado.

castillo, casco antiguo, centro histórico, ruinas
Si estas piedras hablaran
¿Con visita guiada o sin rumbo?
Un viaje en el tiempo que se hace a pie.
Cuesta no imaginar quién pasó antes por aquí.
Llegar temprano permite verlo con más calma.

vistas de la ciudad, mirador, skyline
Todo cambia desde arriba
¿De día o con las luces encendidas?
Hay vistas que valen cada escalón.
De lejos, hasta el tráfico parece tranquilo.
Justo después de la puesta de sol salen las mejores fotos.

camping, acampada, camper, autocaravana
Dormir más cerca de las estrellas
¿Qué no puede faltar en el equipaje?
Despertar al aire libre sabe distinto.
El primer café sabe mejor al aire libre.
Conviene llegar con luz para instalarse sin prisa.

# bakery |

pan
Huele a recién horneado
¿Para el desayuno o para la merienda?
Lo difícil es que llegue entero a casa.
Pocas cosas ganan al olor de un horno en marcha.
Lo que no se coma pronto se conserva mejor congelado.

# | *

tarjeta regalo, tarjeta de regalo, vale regalo, bono regalo
Para acertar con el regalo
¿Regalo sorpresa o a elegir?
Regalar es fácil cuando elige quien recibe.
Siempre hay alguien difícil de sorprender.
Con una nota a mano, el regalo gana mucho.

nuestro equipo, trabajo en equipo
Las personas detrás de todo
¿Qué no puede faltar en un buen equipo?
La diferencia la hacen las personas.
En buena compañía se trabaja mejor.
Dar las gracias también hace equipo.

otoño
Vuelven los colores cálidos
¿Qué es lo mejor del otoño?
Es buena época para darse un gusto.
El otoño trae otro ritmo.
Los días se acortan: hay que aprovechar la luz.

invierno, nieve
El frío tiene su encanto
¿Con frío, salir o quedarse en casa?
El frío también trae buenos planes.
Con el frío, todo va más despacio.
Varias capas abrigan más que una gruesa.

primavera
Todo vuelve a empezar
¿Qué es lo mejor de la primavera?
Es buena época para estrenar planes.
Con más luz, todo se ve distinto.
El tiempo cambia rápido: mejor tener un plan B.

verano
Días largos por delante
¿Qué no puede faltar en verano?
El verano está para disfrutarlo.
El verano tiene su propio ritmo.
Con calor, las primeras horas rinden más.

atardecer, amanecer, hora dorada
Esta luz dura muy poco
¿Amanecer o atardecer?
Hay una luz que le sienta bien a todo.
El cielo nunca repite los mismos colores.
Al bajar la exposición, el cielo gana color en la foto.

Navidad
Ya huele a fiestas
¿Qué tradición no puede faltar en Navidad?
Son fechas para tener un detalle.
Cada casa tiene su forma de celebrar.
Lo que se prepara con tiempo se disfruta más.

San Valentín, día de los enamorados
Una excusa para decirlo
¿Un detalle o un plan juntos?
El cariño también se nota en los detalles.
Cada cual tiene su forma de decir te quiero.
Pensarlo con tiempo evita las prisas del último día.

Halloween
Se acerca una noche de miedo
¿Sustos o dulces?
Una buena excusa para salir de la rutina.
Por una vez, las telarañas cuentan como decoración.
Con poca luz y alguna calabaza ya hay ambiente.`);
