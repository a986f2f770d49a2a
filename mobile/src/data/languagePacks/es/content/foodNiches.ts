import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Panadería y pastelería',
    synonyms: [
      'panadería',
      'panadero',
      'panadera',
      'pastelería',
      'pastelero',
      'pastelera',
      'repostería',
      'repostero',
      'repostera',
      'obrador',
      'pan',
      'pan artesano',
      'pan artesanal',
      'bollería',
      'masa madre',
      'tahona',
      'panificadora',
      'bakery',
    ],
    topics: [
      'pan',
      'masa',
      'croissants',
      'galletas',
      'bizcocho',
      'hojaldre',
      'pasteles',
      'harina',
      'horno',
      'vitrina',
    ],
    hashtags: {
      large: ['panaderia', 'obrador', 'pasteleria', 'reposteria', 'panaderiaartesanal'],
      medium: ['horneando', 'panaderiaypasteleria', 'delhorno', 'antojo', 'panaderos'],
      small: [
        'amorporhornear',
        'oficiopanadero',
        'pasionporhornear',
        'horneandoando',
        'vidadeobrador',
      ],
    },
    angles: parseAngles(`
teach: pan, conservación, rebanadas
El pan no se guarda refrigerado
Con el frío se endurece antes. Aguanta mejor a temperatura ambiente, en una bolsa de tela.
Si va a sobrar, [congélalo|congélelo] en rebanadas: van directas a la tostadora.

teach: harina, masa, receta
Una taza de harina nunca pesa lo mismo
Según cómo se llene, cabe bastante más harina y la masa sale seca. En gramos, la receta se repite igual.
[Pesa|Pese] también los líquidos y habrá menos que lavar.

teach: galletas, horno, mantequilla
¿Galletas que se desparraman en el horno?
Media hora de frío antes de hornear endurece la grasa y ayuda a que conserven la forma.
La bandeja también cuenta: [déjala|déjela] enfriar entre una tanda y otra.

teach: bizcocho, pasteles, horno
Por qué se hunde un bizcocho
Abrir el horno demasiado pronto baja la temperatura cuando la miga aún no ha cuajado.
[Espera|Espere] a que pasen tres cuartas partes del tiempo antes de probar con el palillo.

teach: hojaldre, croissants, mantequilla
Las capas del hojaldre las levanta el vapor
El agua de la masa y de la mantequilla se evapora en el horno y separa una lámina de otra.
Por eso se trabaja en frío: si la grasa se derrite antes, las capas se pegan.

engage: pan, corteza, miga
¿Corteza o miga?
Hay quien pelea por la punta del pan y quien va directo al centro. ¿De qué lado [estás|está]?
Pellizcarlo de camino a casa también cuenta como respuesta.

engage: dulces, vitrina, bollería
El dulce que sabe a infancia
¿Qué [pedías|pedía] en la panadería cuando apenas [llegabas|llegaba] al mostrador?
Seguro que el mismo dulce aparece con varios nombres.

engage: pasteles, chocolate, tarta
Queda un solo trozo de pastel
¿De qué sabor tendría que ser para que no lo [compartieras|compartiera] con nadie?
Chocolate, limón, dulce de leche: aquí no se juzga.

story: masa, horno, fermentación
La masa no mira el reloj
Un día de calor corre y un día de frío se hace esperar. La receta orienta, pero deciden las manos.
Luego se abre el horno y el olor compensa toda la espera.

soft_sell: celebración, horno
¿Hay alguna celebración a la vista?
[Cuénta|Cuénte]<me|nos> qué se celebra y cuántas personas serán, y pensamos qué puede salir del horno.
Un antojo sin motivo también es buen motivo.
`),
  },
  cafe: {
    name: 'Cafetería',
    synonyms: [
      'cafetería',
      'café',
      'barista',
      'café de especialidad',
      'cafetería de especialidad',
      'coffee shop',
      'coffee',
      'barra de café',
      'tostador de café',
      'tostadora de café',
      'tostaduría de café',
      'barismo',
      'tienda de café',
      'café bar',
      'café para llevar',
      'cafecito',
    ],
    topics: [
      'café',
      'espresso',
      'capuchino',
      'café con leche',
      'granos de café',
      'arte latte',
      'desayuno',
      'café frío',
      'barra',
      'terraza',
    ],
    hashtags: {
      large: ['cafe', 'cafeteria', 'barista', 'cafecito', 'amantesdelcafe'],
      medium: ['horadelcafe', 'buencafe', 'cafeteros', 'tazadecafe', 'momentocafe'],
      small: [
        'culturacafetera',
        'pasionporelcafe',
        'vidadebarista',
        'rutadelcafe',
        'pausaparaelcafe',
      ],
    },
    angles: parseAngles(`
teach: café, molienda, espresso
¿Café agrio o café amargo?
Si sale agrio y aguado, [muele|muela] más fino. Si amarga y seca la boca, más grueso.
Conviene cambiar una sola cosa cada vez para saber cuál funcionó.

teach: granos de café, molienda, aroma
El aroma del café se escapa al molerlo
En grano dura mucho más. Lo ideal es moler solo lo que se va a preparar en el momento.
El resto, en un recipiente hermético, lejos de la luz y del calor.

teach: café, filtro, agua
La proporción para un buen café de filtro
Con 15 gramos de café por 250 mililitros de agua sale una taza equilibrada.
A partir de ahí, [ajusta|ajuste] un gramo arriba o abajo hasta dar con [tu|su] punto.

teach: capuchino, leche, arte latte
La leche del capuchino no debe hervir
Entre 55 y 65 grados se percibe dulce y queda sedosa. Más caliente, sabe a leche cocida.
Sin termómetro, la señal es que ya cuesta dejar la mano en la jarra.

teach: café frío, hielo
Café con hielo que no queda aguado
[Congela|Congele] el café que sobre en cubitos y [úsalos|úselos] en lugar de hielo.
El último sorbo tendrá tanto sabor como el primero.

engage: café, cortado, café con leche
Cada quien tiene su forma de pedir café
Solo, cortado, con leche o con instrucciones de tres líneas: ¿cómo es el [tuyo|suyo]?
Cuantos más detalles, mejor.

engage: café, desayuno, sobremesa
¿El primer café o el de la sobremesa?
Uno pone el día en marcha y el otro alarga la conversación. ¿Con cuál [te quedas|se queda]?
Responder «los dos» es trampa, aunque se entiende.

engage: mesa, terraza, café
Una mesa libre y una hora sin prisa
¿Con quién [te tomarías|se tomaría] hoy ese café que lleva meses pendiente?
Un buen libro también vale como compañía.

story: café, taza, barra
«Vamos por un café» quiere decir muchas cosas
A veces es una noticia, a veces una disculpa y a veces solo ganas de verse.
Las mejores conversaciones se reconocen porque la taza se queda fría.

soft_sell: café, espresso
¿Siempre el mismo café?
[Di|Díga]<me|nos> si [te|le] gusta suave, intenso o dulce y buscamos otro que valga la pena probar.
No hace falta saberse ningún nombre en italiano.
`),
  },
  restaurant: {
    name: 'Restaurante',
    synonyms: [
      'restaurante',
      'restaurant',
      'restorán',
      'bistró',
      'taberna',
      'mesón',
      'casa de comidas',
      'fonda',
      'gastrobar',
      'bar de tapas',
      'asador',
      'marisquería',
      'bodegón',
      'hostelería',
      'restaurantero',
      'restaurantera',
      'trattoria',
    ],
    topics: [
      'plato del día',
      'entrantes',
      'postre',
      'pescado',
      'carne',
      'pasta',
      'mesa',
      'comedor',
      'menú',
      'equipo de cocina',
    ],
    hashtags: {
      large: ['gastronomia', 'restaurante', 'restaurantes', 'comerbien', 'buenacomida'],
      medium: ['dondecomer', 'experienciagastronomica', 'buenamesa', 'comerfuera', 'buencomer'],
      small: [
        'saliracomer',
        'amantesdelabuenamesa',
        'cocinaconalma',
        'planesgastronomicos',
        'entrefogones',
      ],
    },
    angles: parseAngles(`
teach: carne, parrilla, corte
La carne también necesita un descanso
Unos minutos de reposo antes de cortarla ayudan a que el jugo se quede dentro.
Después, el corte va contra la fibra para que cada bocado resulte más tierno.

teach: menú, entrantes, mesa
Cómo pedir cuando todo es para compartir
Algo fresco, algo crujiente y algo contundente: con contraste, ningún plato cansa.
Mejor empezar por los sabores suaves y dejar los intensos para el final.

teach: plato, salsa, pasta
Un plato caliente cambia toda la cena
La vajilla fría le roba calor a la comida y espesa las salsas antes de llegar a la mesa.
En casa basta con pasar los platos por agua muy caliente y secarlos.

teach: pescado, sartén
Así queda crujiente la piel del pescado
Piel muy seca, sartén bien caliente y una ligera presión durante los primeros segundos.
Luego toca no moverlo: cuando está dorado, se despega solo.

teach: carta, menú, plato del día
La mejor pregunta antes de abrir la carta
«¿Qué está especialmente bueno hoy?». Quien atiende la mesa sabe qué producto llegó en su punto.
Muchas veces es justo el plato que habría pasado inadvertido.

engage: postre, mesa
¿El postre se comparte?
Hay mesas de un postre con cuatro cucharas y mesas de cada quien el suyo. ¿Cómo es la [tuya|suya]?
Mención especial para quien dice «yo solo lo pruebo».

engage: carta, plato, menú
¿Lo de siempre o algo nuevo?
Al volver a un restaurante, ¿[repites tu|repite su] plato favorito o [te arriesgas|se arriesga]?
Leer toda la carta para acabar pidiendo lo mismo es un clásico.

engage: salsa, plato
Queda salsa en el plato y hay pan en la mesa
¿[Guardas|Guarda] las formas o [dejas|deja] el plato reluciente?
En cualquier cocina, lo segundo se toma como un cumplido.

story: servicio, comedor, equipo de cocina
El minuto antes del servicio
Las mesas puestas, los cuchillos afilados y un silencio que dura muy poco.
Entra la primera comanda y horas de preparación se convierten en la comida de alguien.

soft_sell: mesa, cena, grupo
Esa comida pendiente merece fecha
[Escríbe|Escríba]<me|nos> con el día y el número de personas, y vemos cómo organizarla.
Lo más difícil será poner de acuerdo al grupo.
`),
  },
  cooking: {
    name: 'Cocina y recetas',
    synonyms: [
      'cocina',
      'recetas',
      'cocina casera',
      'comida casera',
      'recetas fáciles',
      'blog de cocina',
      'blog de recetas',
      'cocinero',
      'cocinera',
      'chef',
      'chef a domicilio',
      'clases de cocina',
      'escuela de cocina',
      'cocinar',
      'food blogger',
      'gastronomía',
    ],
    topics: [
      'verduras',
      'pasta',
      'arroz',
      'ensalada',
      'sopa',
      'guiso',
      'especias',
      'ingredientes',
      'pollo',
      'cena',
    ],
    hashtags: {
      large: ['cocina', 'recetas', 'comidacasera', 'cocinacasera', 'cocinando'],
      medium: ['recetascaseras', 'cocinaencasa', 'cocinar', 'cocinandoencasa', 'megustacocinar'],
      small: [
        'ideasparacocinar',
        'cocinadiaria',
        'aprenderacocinar',
        'amorporlacocina',
        'cocinadeldiaadia',
      ],
    },
    angles: parseAngles(`
teach: guiso, sopa, limón
Cuando al guiso le falta algo
Antes de añadir más sal, [prueba|pruebe] con unas gotas de limón o vinagre. La acidez despierta los sabores.
Van al final, con el fuego ya apagado.

teach: pasta, salsa
El agua de la pasta es un ingrediente
Un cucharón en la sartén liga la salsa gracias al almidón y la deja cremosa.
[Aparta|Aparte] una taza antes de escurrir y [añádela|añádala] poco a poco.

teach: verduras, horno
Las verduras necesitan espacio para dorarse
Amontonadas se cuecen en su propio vapor. Secas y en una sola capa, se tuestan.
Con el horno a 220 grados y un poco de aceite, no piden mucho más.

teach: especias, sofrito, ingredientes
Medio minuto que despierta las especias
Al pasarlas por aceite caliente antes de añadir el líquido, sueltan mucho más aroma.
A fuego medio y sin dejar de remover, porque quemadas amargan.

teach: arroz, reposo
El arroz blanco se termina fuera del fuego
Diez minutos de reposo con la tapa puesta reparten la humedad y dejan el grano entero.
Después, [sepáralo|sepárelo] con un tenedor para que quede suelto.

engage: cena, huevo, despensa
La cena de los días sin ganas
¿Qué [preparas|prepara] cuando hay hambre, diez minutos y poco en la despensa?
Ponerle un huevo encima a lo que haya cuenta como receta.

engage: receta, guiso
Ese plato que a nadie le sale igual
¿Qué receta de [tu|su] familia [sigues|sigue] intentando copiar?
Las instrucciones suelen ser «a ojo» y «lo que pida».

engage: cilantro, ingredientes, ensalada
Cilantro: ¿un puñado o ni una hoja?
Pocos ingredientes dividen tanto una mesa. ¿Cuál es [tu|su] postura?
Se admiten también quejas sobre las pasas y la cebolla cruda.

story: cebolla, sofrito
Todo empieza con una cebolla en la sartén
Aún no hay plato, ni siquiera un plan, y ya aparece alguien diciendo que huele muy bien.
Pocas cosas reúnen a una casa tan rápido como un sofrito.

soft_sell: receta, plato
¿Qué receta se [te|le] resiste?
[Mánda|Mánde]<me|nos> un mensaje con el plato y el paso en el que se complica.
Muchas veces se arregla con un pequeño cambio de fuego o de tiempo.
`),
  },
} satisfies Record<string, Niche>;
