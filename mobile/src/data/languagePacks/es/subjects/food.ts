import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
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
];
