import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Panadería y pastelería',
    synonyms: splitList(`
panadería, panadero, panadera, pastelería, pastelero, pastelera, repostería, repostero, repostera,
obrador, pan, pan artesano, pan artesanal, bollería, masa madre, tahona, panificadora, bakery`),
    topics: splitList(`
pan, masa, croissants, galletas, bizcocho, hojaldre, pasteles, harina, horno, vitrina`),
    hashtags: {
      large: ['panaderia', 'obrador', 'pasteleria', 'reposteria', 'panaderiaartesanal'],
      medium: ['horneando', 'panaderiaypasteleria', 'delhorno', 'hornear', 'panaderos'],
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
    synonyms: splitList(`
cafetería, café, barista, café de especialidad, cafetería de especialidad, coffee shop, coffee,
barra de café, tostador de café, tostadora de café, tostaduría de café, barismo, tienda de café,
café bar, café para llevar, cafecito`),
    topics: splitList(`
café, espresso, capuchino, café con leche, granos de café, arte latte, desayuno, café frío, barra,
terraza`),
    hashtags: {
      large: ['cafe', 'cafeteria', 'barista', 'cafecito', 'amantesdelcafe'],
      medium: ['horadelcafe', 'buencafe', 'cafeteros', 'cafeterias', 'momentocafe'],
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
    synonyms: splitList(`
restaurante, restaurant, restorán, bistró, taberna, mesón, casa de comidas, fonda, gastrobar,
bar de tapas, asador, marisquería, bodegón, hostelería, restaurantero, restaurantera, trattoria`),
    topics: splitList(`
plato del día, entrantes, postre, pescado, carne, pasta, mesa, comedor, menú, equipo de cocina`),
    hashtags: {
      large: ['gastronomia', 'restaurante', 'foodie', 'hosteleria', 'cocina'],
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
    synonyms: splitList(`
cocina, recetas, cocina casera, comida casera, recetas fáciles, blog de cocina, blog de recetas,
cocinero, cocinera, chef, chef a domicilio, clases de cocina, escuela de cocina, cocinar,
food blogger, gastronomía`),
    topics: splitList(`
verduras, pasta, arroz, ensalada, sopa, guiso, especias, ingredientes, pollo, cena`),
    hashtags: {
      large: ['cocina', 'recetas', 'comidacasera', 'cocinacasera', 'gastronomia'],
      medium: ['cocineros', 'cocinaencasa', 'cocinar', 'cocinandoencasa', 'megustacocinar'],
      small: [
        'entrefogones',
        'cocinafacil',
        'pasionporlacocina',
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
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, gimnasio, gym, entrenador personal, entrenadora personal, entrenamiento,
entrenamiento personal, entrenamiento funcional, entrenamiento de fuerza, musculación,
preparador físico, preparadora física, personal trainer, pesas, ejercicio, coach fitness`),
    topics: splitList(`
entrenamiento, pesas, sentadillas, mancuernas, calentamiento, flexiones, cardio, gimnasio,
estiramientos, descanso`),
    hashtags: {
      large: ['fitness', 'entrenamiento', 'ejercicio', 'deporte', 'vidafitness'],
      medium: ['entrenar', 'vidaactiva', 'comunidadfitness', 'mundofitness', 'actividadfisica'],
      small: [
        'entrenaconcabeza',
        'entrenabien',
        'constanciaydisciplina',
        'entrenamientointeligente',
        'mueveteadiario',
      ],
    },
    angles: parseAngles(`
teach: pesas, progreso, mancuernas
Progresar sin añadir más peso
Una repetición más, una bajada más lenta o un recorrido más amplio también son progreso.
[Anota|Anote] cada sesión para saber qué toca superar en la siguiente.

teach: calentamiento, entrenamiento
El calentamiento se parece al ejercicio
Antes de una serie pesada, [haz|haga] el mismo movimiento con poca carga y [sube|suba] por etapas.
Así la técnica llega ensayada a la serie que cuenta.

teach: sentadillas, técnica, piernas
La sentadilla empieza en los pies
El talón y la base de los dedos se quedan pegados al suelo durante todo el movimiento.
Las rodillas apuntan hacia donde apuntan los pies.

teach: flexiones, técnica
¿Todavía no sale la primera flexión?
[Apoya|Apoye] las manos en una superficie alta y firme, con el cuerpo recto como una tabla.
Cuando salgan diez con control, toca bajar un poco el apoyo.

teach: descanso, series, pesas
Descansar entre series también es entrenar
En los ejercicios pesados, dos o tres minutos de pausa permiten repetir con buena técnica.
Un temporizador evita tanto las prisas como perderse en el teléfono.

engage: entrenamiento, rutina
¿Entrenar al amanecer o al final del día?
Hay quien lo deja hecho temprano y quien necesita cerrar así la jornada. ¿Cuál es [tu|su] hora?
«Cuando puedo» es una respuesta muy respetable.

engage: ejercicio, cardio, burpees
Un ejercicio desaparece para siempre
Si [pudieras|pudiera] borrar uno de todas las rutinas del mundo, ¿cuál sería?
Los burpees parten como favoritos.

engage: música, gimnasio
La canción de la última serie
¿Qué tiene que sonar para que [te|le] salga una repetición más?
Los gustos inconfesables suelen ser los que mejor funcionan.

story: constancia, entrenamiento
El entrenamiento que nadie aplaude
Sin récord, sin foto y con pocas ganas. Solo llegar, cumplir y volver a casa.
Casi todo el progreso está hecho de días así.

soft_sell: objetivo, rutina
No hace falta estar en forma para empezar
[Cuénta|Cuénte]<me|nos> qué [te|le] gustaría conseguir y cuánto tiempo [tienes|tiene] a la semana.
Con eso ya se puede pensar en un primer paso realista.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, profesor de yoga, profesora de yoga, instructor de yoga, instructora de yoga, maestro de yoga,
maestra de yoga, estudio de yoga, centro de yoga, clases de yoga, hatha yoga, vinyasa, ashtanga,
yin yoga, yogui, yoguini, yoga y meditación`),
    topics: splitList(`
posturas, respiración, meditación, equilibrio, saludo al sol, savasana, bloques, clase de yoga,
flexibilidad, relajación`),
    hashtags: {
      large: ['yoga', 'yogaenespañol', 'yogui', 'bienestar', 'yogaparatodos'],
      medium: ['practicadeyoga', 'yogadiario', 'yoguis', 'yogaymeditacion', 'practicayoga'],
      small: ['yogacadadia', 'vidayogui', 'yogaconsciente', 'comunidadyoga', 'amoelyoga'],
    },
    angles: parseAngles(`
teach: posturas, perro boca abajo
En el perro boca abajo, las rodillas se pueden doblar
Lo primero es alargar la espalda. Los talones no tienen por qué tocar el suelo.
[Empuja|Empuje] con toda la mano y [lleva|lleve] la cadera hacia arriba y atrás.

teach: equilibrio, drishti, posturas
El equilibrio empieza en la mirada
Un punto fijo a la altura de los ojos hace que la postura del árbol tiemble mucho menos.
En yoga se llama drishti. Tener una pared cerca también ayuda.

teach: bloques, flexibilidad, triángulo
Los bloques acercan el suelo
Con uno bajo la mano en el triángulo, el pecho puede girar sin que el costado se hunda.
Tienen tres alturas: [empieza|empiece] por la más alta.

teach: respiración, posturas
La respiración marca hasta dónde llegar
Si una postura obliga a contener el aire, conviene salir un poco hasta que vuelva a fluir.
Esa versión más sencilla es la que toca practicar hoy.

teach: meditación, cojín
Un cojín cambia la forma de sentarse a meditar
Con la cadera más alta que las rodillas, la espalda se sostiene con menos esfuerzo.
Una silla sirve igual de bien, con los pies apoyados en el suelo.

engage: posturas, clase de yoga
Esa postura que siempre dura demasiado
¿En cuál se [te|le] hacen eternas las cinco respiraciones?
La silla suele reunir muchos votos.

engage: saludo al sol, relajación
¿Yoga para despertar o para cerrar el día?
Saludos al sol a primera hora o posturas lentas con poca luz: ¿qué [te|le] pide el cuerpo?
La respuesta puede cambiar de un día para otro.

engage: savasana, relajación
Confesiones de savasana
¿Mente en calma, lista de pendientes o siesta en toda regla?
Las tres cosas pasan en cualquier clase.

story: práctica, equilibrio
La misma postura nunca es la misma
Ayer salía sola y hoy tiembla todo. Un lado cede y el otro se lo piensa.
Practicar tiene mucho de escuchar cómo llega el cuerpo cada día.

soft_sell: flexibilidad, clase de yoga
Para hacer yoga no hay que tocarse los pies
Si [tienes|tiene] curiosidad y alguna duda [te|le] impide empezar, [escríbe|escríba]<me|nos>.
La práctica se adapta al punto de partida de cada persona.
`),
  },
  beauty: {
    name: 'Belleza y cuidado de la piel',
    synonyms: splitList(`
belleza, estética, esteticista, centro de estética, centro de belleza, cosmética, cosmética natural,
cosmetología, cosmetóloga, cosmetólogo, cuidado de la piel, cuidado facial, skincare, maquillaje,
maquilladora, maquillador, maquillista, makeup`),
    topics: splitList(`
piel, rutina facial, sérum, crema hidratante, maquillaje, labios, brochas, mascarilla,
limpieza facial, protector solar`),
    hashtags: {
      large: ['belleza', 'estetica', 'cosmetica', 'autocuidado', 'cuidadopersonal'],
      medium: ['beauty', 'beautylovers', 'esteticaybelleza', 'cuidate', 'bellezaybienestar'],
      small: [
        'tipsdebelleza',
        'ritualdebelleza',
        'amantesdelabelleza',
        'bellezaconsciente',
        'pasionporlabelleza',
      ],
    },
    angles: parseAngles(`
teach: rutina facial, sérum, protector solar
¿Qué va primero en la rutina facial?
Con la piel limpia, de lo más ligero a lo más denso: sérum, crema y, de día, protector solar.
El maquillaje llega al final, cuando todo se ha asentado.

teach: maquillaje, base, crema hidratante
Cuando la base se hace bolitas
Suele haber demasiado producto debajo o poco tiempo entre una capa y otra.
[Usa|Use] menos crema, [espera|espere] un minuto y [aplica|aplique] la base a toquecitos.

teach: brochas, maquillaje
Las brochas se secan en horizontal
De pie, el agua baja hasta el pegamento y el pelo acaba soltándose.
Jabón suave, agua tibia y a secar con la punta fuera del borde de la mesa.

teach: base, tono, maquillaje
El tono de la base se prueba en la mandíbula
La mano suele tener otro color. El tono correcto desaparece entre la cara y el cuello.
[Míralo|Mírelo] con luz natural tras unos minutos, porque puede oscurecer al secarse.

teach: piel, cosméticos, sérum
Los cosméticos nuevos, de uno en uno
Al estrenar varios a la vez, es imposible saber cuál le sienta bien a la piel y cuál no.
[Prueba|Pruebe] primero en una zona pequeña y [deja|deje] un par de semanas antes del siguiente.

engage: neceser, cosméticos
Solo cabe un producto en el neceser
¿Cuál se va [contigo|con usted] sin pensarlo dos veces?
El que siempre se termina hasta la última gota es buena pista.

engage: labios, maquillaje, ojos
¿Labios protagonistas o mirada intensa?
Con cinco minutos frente al espejo, ¿a qué se los [dedicas|dedica]?
Cara lavada y un poco de crema también es una elección.

engage: cejas, maquillaje
La moda de belleza que ojalá no vuelva
Cejas finísimas, labios borrados, brillo por todas partes: ¿cuál [probaste|probó]?
No hace falta aportar pruebas fotográficas.

story: limpieza facial, piel, mascarilla
Los minutos más tranquilos del día
Agua tibia, una toalla limpia y el teléfono lejos porque las manos tienen crema.
A veces lo mejor de cuidarse la piel es ese rato sin que nadie pida nada.

soft_sell: rutina facial, piel
Tantos frascos y tantas dudas
[Cuénta|Cuénte]<me|nos> qué [usas|usa] ahora y qué resultado [buscas|busca], y vemos por dónde empezar.
Las preguntas básicas son siempre bienvenidas.
`),
  },
  hair: {
    name: 'Peluquería',
    synonyms: splitList(`
peluquería, peluquero, peluquera, estilista de cabello, estilista capilar, salón de peluquería,
colorista, cabello, pelo, cuidado del cabello, cuidado capilar, peinados, peinadora, peinador,
mechas, balayage, hair stylist`),
    topics: splitList(`
corte de pelo, color, mechas, rizos, peinado, flequillo, melena, trenzas, secado, cambio de look`),
    hashtags: {
      large: ['cabello', 'peluqueria', 'pelo', 'estilista', 'hair'],
      medium: ['estilistas', 'cuidadodelcabello', 'peluqueros', 'salondebelleza', 'estilismo'],
      small: [
        'peluqueriaprofesional',
        'amorporelcabello',
        'cuidatupelo',
        'pasionporlapeluqueria',
        'vidadeestilista',
      ],
    },
    angles: parseAngles(`
teach: champú, lavado, melena
Champú arriba, acondicionador abajo
El champú se masajea en el cuero cabelludo. El acondicionador va de medios a puntas.
Así la raíz conserva el volumen y el largo queda suave.

teach: plancha, secado, peinado
La plancha, solo con el pelo seco
Ese chisporroteo es agua hirviendo dentro de la fibra, y la deja quebradiza.
Primero protector térmico, luego secado completo y la temperatura más baja que funcione.

teach: corte de pelo, cambio de look
La foto que más ayuda antes de un corte
Es la de alguien con una textura y una cantidad de pelo parecidas a las [tuyas|suyas].
Otra de lo que no [quieres|quiere] aclara todavía más.

teach: rizos, definición
Los rizos se definen mojados
El producto se aplica con el pelo empapado, apretando de las puntas hacia la raíz.
Después, manos quietas hasta que seque: tocarlos deshace la forma.

teach: color, mechas, tinte
El agua muy caliente se lleva el color
Con agua tibia y lavados más espaciados, el tono aguanta más tiempo.
El sol y el cloro también lo apagan, así que vale la pena cubrir el pelo.

engage: flequillo, corte de pelo
Flequillo: ¿sí, no o nunca más?
Casi todo el mundo tiene una historia con uno. ¿Cómo acabó la [tuya|suya]?
Puntos extra si hubo tijeras de cocina.

engage: color, cambio de look
Un color de pelo por un solo día
Si mañana todo volviera a la normalidad, ¿con cuál [te atreverías|se atrevería]?
Cobrizo, platino, azul eléctrico: todo vale.

engage: puntas, melena, corte de pelo
¿Cuánto es «solo las puntas»?
Para algunas personas es un centímetro y para otras, cuatro dedos. ¿Para [ti|usted]?
Es la unidad de medida más discutida de la peluquería.

story: espejo, corte de pelo
Ese segundo frente al espejo
Fuera la capa, un giro de cabeza y la mano que se va sola al pelo.
Un buen corte se nota hasta en la forma de salir por la puerta.

soft_sell: cambio de look, color
¿Hay un cambio de look dando vueltas?
[Envía|Envíe]<me|nos> una foto de [tu|su] pelo hoy y otra de la idea, y vemos qué es posible.
Preguntar no compromete ni un centímetro.
`),
  },
  fashion: {
    name: 'Moda',
    synonyms: splitList(`
moda, ropa, tienda de ropa, boutique, marca de ropa, moda femenina, moda masculina,
asesora de imagen, asesor de imagen, asesoría de imagen, personal shopper, estilista de moda,
diseñadora de moda, diseñador de moda, indumentaria, ropa vintage, blog de moda`),
    topics: splitList(`
look del día, vestido, camisa, jeans, chaqueta, accesorios, zapatos, tejidos, básicos, probador`),
    hashtags: {
      large: ['moda', 'ropa', 'estilo', 'fashion', 'outfit'],
      medium: ['estilopersonal', 'estilismo', 'modayaccesorios', 'modayestilo', 'estilopropio'],
      small: ['ootd', 'vestirconestilo', 'amolamoda', 'vestirbien', 'amantesdelamoda'],
    },
    angles: parseAngles(`
teach: básicos, compras, prendas
La pregunta que ahorra compras inútiles
¿Combina con al menos tres prendas que ya [tienes|tiene]? Entonces saldrá mucho a la calle.
Si exige comprar otra cosa para funcionar, conviene pensarlo un día más.

teach: probador, talla, vestido
En el probador también hay que sentarse
[Siéntate|Siéntese], [camina|camine] y [levanta|levante] los brazos. La talla correcta es cómoda en movimiento.
El número de la etiqueta cambia de una marca a otra.

teach: lana, tejidos, suéter
La lana se guarda doblada
Colgada se estira por su propio peso y los hombros se deforman.
Después de lavarla, se seca en horizontal sobre una toalla.

teach: chaqueta, blazer, talla
Una chaqueta se elige por los hombros
En un corte clásico, la costura cae justo donde termina el hombro.
Las mangas y la cintura tienen fácil arreglo. Los hombros, casi nunca.

teach: jeans, lavado
Jeans que conservan su color
Se lavan del revés, con agua fría y solo cuando de verdad hace falta.
Secados al aire y a la sombra, también mantienen mejor la forma.

engage: prendas, armario
La prenda más veterana del armario
¿Cuál lleva más años [contigo|con usted] y sigue saliendo a la calle?
Las heredadas y las «prestadas» para siempre también cuentan.

engage: look del día, zapatos, accesorios
¿Por dónde empieza un buen look?
Hay quien elige primero los zapatos y quien los decide ya en la puerta. ¿Y [tú|usted]?
Empezar por lo que está planchado también es un método.

engage: color, look del día
Un solo color durante todo un mes
Si [tuvieras|tuviera] que vestir así de pies a cabeza, ¿cuál [elegirías|elegiría]?
Nivel difícil: no vale el negro.

story: camisa, prendas
La ropa tiene buena memoria
La camisa de aquella entrevista, el abrigo de aquel viaje, los zapatos de bailar hasta tarde.
Por eso cuesta tanto despedirse de algunas prendas.

soft_sell: look del día, vestido
¿Un plan a la vista y nada que ponerse?
[Cuénta|Cuénte]<me|nos> cuál es la ocasión y con qué [te sientes|se siente] a gusto, y buscamos ideas.
A veces solo falta una pieza para que todo encaje.
`),
  },
  handmade: {
    name: 'Artesanía',
    synonyms: splitList(`
artesanía, artesanías, artesano, artesana, hecho a mano, handmade, manualidades, taller artesanal,
productos artesanales, cerámica, ceramista, crochet, ganchillo, macramé, bordado,
bisutería artesanal, joyería artesanal, marroquinería, amigurumis`),
    topics: splitList(`
pieza artesanal, taller, materiales, herramientas, proceso, detalles, texturas, regalo,
mesa de trabajo, acabados`),
    hashtags: {
      large: ['artesania', 'hechoamano', 'artesanal', 'artesanos', 'oficiosartesanos'],
      medium: [
        'trabajoartesanal',
        'tallerartesanal',
        'diseñoartesanal',
        'productosartesanales',
        'procesoartesanal',
      ],
      small: [
        'valoralohechoamano',
        'manosquecrean',
        'oficioartesano',
        'creadoamano',
        'artesaniaconalma',
      ],
    },
    angles: parseAngles(`
teach: acabados, detalles, pieza artesanal
Una pieza artesanal se conoce por detrás
El reverso, la base y las uniones muestran cuánto cuidado hubo en el trabajo.
La próxima vez que [tengas|tenga] una en las manos, [dale|dele] la vuelta.

teach: pieza artesanal, materiales, texturas
Por qué no salen dos piezas iguales
El material cambia de un lote a otro y la mano nunca repite el gesto exacto.
Si [quieres|quiere] varias a juego, lo mejor es elegirlas a la vez.

teach: muestra, proceso, materiales
Primero la muestra, luego la pieza
Probar un color o una técnica en un sobrante cuesta minutos y puede ahorrar días.
Con una nota de lo que se usó, cada prueba sirve para el siguiente proyecto.

teach: cuidados, materiales
Lo hecho a mano dura más a la sombra
El sol directo apaga muchos colores y la humedad estropea fibras, maderas y metales.
Lo que no está en uso se guarda limpio, seco y sin peso encima.

teach: medidas, regalo
Las fotos engañan con el tamaño
Antes de elegir una pieza en internet, [dibuja|dibuje] sus medidas en un papel.
Puesto en el lugar donde irá, despeja las dudas en un momento.

engage: regalo, pieza artesanal
Eso que alguien hizo a mano para [ti|usted]
¿Qué objeto [conservas|conserva] por las manos que lo hicieron?
<Me|Nos> encantaría conocer su historia.

engage: oficio, herramientas
Un oficio aprendido en una noche
Barro, madera, hilo o metal: ¿cuál [te|le] gustaría dominar al despertar?
Las herramientas vienen incluidas en el sueño.

engage: proyecto, materiales, mesa de trabajo
¿Cuántos proyectos a medias hay en [tu|su] casa?
Casi siempre queda alguno esperando en un cajón. ¿Cuál lleva más tiempo?
Comprar el material y no empezar también cuenta.

story: proceso, taller
Las horas que no salen en la foto
Medir, probar, deshacer y volver a empezar. La pieza terminada no cuenta nada de eso.
Pero al tenerla en las manos, se nota.

soft_sell: pieza artesanal, materiales
Cada pieza tiene más que contar
Si alguna [te|le] ha llamado la atención, [pregúnta|pregúnte]<me|nos> por sus materiales o sus medidas.
Hablar de cómo se hace es parte del gusto de hacerla.
`),
  },
  art: {
    name: 'Arte e ilustración',
    synonyms: splitList(`
arte, artista, ilustración, ilustrador, ilustradora, dibujo, dibujante, pintura artística,
artista plástico, artista plástica, artes plásticas, artista visual, acuarela, acuarelista,
pintura al óleo, bellas artes, clases de dibujo, taller de arte`),
    topics: splitList(`
boceto, ilustración, lienzo, acuarela, pinceles, paleta, retrato, cuaderno, dibujo, obra en proceso`),
    hashtags: {
      large: ['arte', 'artesvisuales', 'artista', 'artistas', 'creatividad'],
      medium: [
        'procesocreativo',
        'artistavisual',
        'arteoriginal',
        'artistasindependientes',
        'creacionartistica',
      ],
      small: [
        'procesoartistico',
        'vidadeartista',
        'tallerdeartista',
        'creandoarte',
        'diariodeartista',
      ],
    },
    angles: parseAngles(`
teach: dibujo, retrato, proporciones
El espejo encuentra los errores de un dibujo
Al verlo invertido, el ojo lo mira como nuevo y las desproporciones saltan a la vista.
Una foto volteada en el teléfono hace el mismo trabajo.

teach: contraste, lienzo, obra en proceso
¿La obra se ve plana?
[Mírala|Mírela] en blanco y negro. Si todo queda en el mismo gris, falta contraste entre luces y sombras.
El contraste más fuerte funciona mejor donde debe ir la mirada.

teach: color, paleta, acuarela
Sombras con color, sin tocar el negro
Un poco del complementario apaga un tono sin quitarle vida: verde en el rojo, violeta en el amarillo.
Para un oscuro profundo, azul ultramar con sombra tostada.

teach: dibujo, boceto, espacio negativo
Dibujar los huecos también es dibujar
El espacio entre un brazo y el cuerpo tiene forma propia. Al copiarla, la figura encaja sola.
Una silla es un modelo perfecto para practicarlo.

teach: paleta, ilustración, pinceles
Menos colores, más armonía
Cuando todas las mezclas salen de tres colores, se parecen entre sí y la imagen gana unidad.
Una carta de mezclas antes de empezar muestra hasta dónde llega la paleta.

engage: cuaderno, boceto
¿Qué aparece en los márgenes de [tus|sus] cuadernos?
Ojos, flores, cubos, espirales: todo el mundo tiene un garabato que le sale solo.
Se aceptan todos, hasta los más raros.

engage: cuadro, museo, lienzo
Un cuadro de cualquier museo, en casa
Si [pudieras|pudiera] elegir uno para verlo cada mañana, ¿cuál sería?
El tamaño de la pared no es problema.

engage: boceto, obra en proceso
¿El boceto o la obra terminada?
Uno conserva las dudas y la otra, las decisiones. ¿Cuál [te|le] gusta más mirar?
Hay líneas sueltas que da pena cubrir.

story: obra en proceso, lienzo
Toda obra pasa por una fase fea
Llega un punto en que nada encaja y dan ganas de empezar otra cosa.
Buena parte del oficio consiste en quedarse un rato más.

soft_sell: obra, ilustración
Para preguntar por una obra no hay que saber de arte
Si una imagen [te|le] hizo mirar dos veces, [escríbe|escríba]<me|nos> y hablamos de ella.
Con la curiosidad es suficiente.
`),
  },
  photography: {
    name: 'Fotografía',
    synonyms: splitList(`
fotografía, fotógrafo, fotógrafa, estudio fotográfico, estudio de fotografía, fotos,
sesiones de fotos, fotografía de retrato, fotografía de bodas, fotógrafo de bodas,
fotógrafa de bodas, fotografía familiar, fotografía infantil, fotografía de eventos, foto estudio,
photographer`),
    topics: splitList(`
retrato, sesión de fotos, luz natural, cámara, atardecer, paisaje, blanco y negro, edición, álbum,
encuadre`),
    hashtags: {
      large: ['fotografia', 'fotos', 'fotografos', 'fotografiaprofesional', 'artefotografico'],
      medium: [
        'detrasdelacamara',
        'amorporlafotografia',
        'fotografiacreativa',
        'capturandomomentos',
        'fotografiando',
      ],
      small: [
        'historiasenfotos',
        'miradafotografica',
        'fotosconalma',
        'pasionporlafotografia',
        'fotografiar',
      ],
    },
    angles: parseAngles(`
teach: luz natural, retrato
El mejor foco de la casa es una ventana
Con la persona girada hacia ella y las lámparas apagadas, el retrato gana luz suave y volumen.
Si entra sol directo, una cortina blanca lo difumina.

teach: poses, sesión de fotos
¿Qué hacer con las manos en una foto?
Darles una tarea: un bolsillo, una taza, el borde de la chaqueta.
Cuando las manos están ocupadas, los hombros se relajan solos.

teach: retrato, cámara, zoom
Unos pasos atrás mejoran un retrato
De muy cerca, la perspectiva agranda la nariz y la frente. Mejor alejarse y usar el zoom.
Con el teléfono, el 2x suele ser suficiente.

teach: luz natural, atardecer, sombra
A mediodía, las fotos se hacen a la sombra
El sol alto marca ojeras y obliga a entrecerrar los ojos. Al borde de una sombra, la luz es pareja.
Para tonos dorados, hay que esperar a la última hora de la tarde.

teach: encuadre, paisaje, edición
Un vistazo a los bordes antes de disparar
Ahí se esconden los pies cortados, el horizonte torcido y ese objeto que distrae.
Un paso a un lado ahorra mucho tiempo de edición.

engage: recuerdos, álbum
La foto que jamás [borrarías|borraría]
Puede estar movida o mal encuadrada y aun así ser la favorita. ¿Qué sale en la [tuya|suya]?
Las mejores suelen venir con una historia.

engage: blanco y negro, retrato
¿Color o blanco y negro?
Para un retrato que va a pasar veinte años en la pared, ¿qué [elegirías|elegiría]?
Uno guarda el ambiente y el otro se queda con el gesto.

engage: cámara, poses
Alguien saca una cámara
¿[Posas|Posa], [te escondes|se esconde] o [te ofreces|se ofrece] a hacer la foto para no salir?
En todos los grupos hay de los tres tipos.

story: sesión de fotos, retrato
La foto buena llega justo después
Se deshace la pose, alguien se ríe y por un segundo nadie se acuerda de la cámara.
Por eso conviene no bajarla todavía.

soft_sell: sesión de fotos, poses
«Es que yo salgo mal en las fotos»
Si esa frase [te|le] suena, [cuénta|cuénte]<me|nos> qué imágenes [te|le] gustaría tener.
Con buena luz y un poco de guía, no hace falta saber posar.
`),
  },
  interior: {
    name: 'Decoración e interiorismo',
    synonyms: splitList(`
decoración, interiorismo, interiorista, diseño de interiores, diseñadora de interiores,
diseñador de interiores, decoradora, decorador, decoración de interiores, decoración del hogar,
tienda de decoración, home staging, arquitectura de interiores, muebles, mueblería, home decor, deco`),
    topics: splitList(`
sala de estar, dormitorio, sofá, iluminación, cortinas, alfombra, paredes, muebles, textiles,
rincón de lectura`),
    hashtags: {
      large: ['decoracion', 'interiorismo', 'diseñodeinteriores', 'hogar', 'deco'],
      medium: [
        'decoraciondeinteriores',
        'interioristas',
        'decoracionhogar',
        'interiores',
        'diseñointerior',
      ],
      small: [
        'casasconalma',
        'espaciosconencanto',
        'hogaracogedor',
        'pasionporladecoracion',
        'mundodeco',
      ],
    },
    angles: parseAngles(`
teach: cortinas, ventana, textiles
Cortinas que levantan el techo
Con la barra cerca del techo y la tela rozando el suelo, la habitación parece más alta.
Si además sobresale a los lados, la ventana queda libre y entra más luz.

teach: iluminación, lámparas, dormitorio
Una sola lámpara de techo no basta
Varios puntos de luz a distintas alturas dan profundidad y hacen acogedor el espacio.
Para las zonas de descanso, luz cálida de unos 2700 K.

teach: alfombra, sofá, sala de estar
La alfombra pequeña encoge la habitación
Al menos las patas delanteras del sofá y de los sillones deberían quedar encima.
[Marca|Marque] la medida en el suelo con cinta antes de comprar.

teach: paredes, color, pintura
El color de la pared se elige en casa
El mismo tono cambia con la luz. [Pinta|Pinte] una cartulina grande y [mírala|mírela] de día y de noche.
Junto al suelo y al sofá es donde revela su matiz.

teach: cuadros, paredes, muebles
Casi todos los cuadros cuelgan demasiado alto
El centro de la obra queda bien a la altura de los ojos, a un metro y medio del suelo.
Sobre un mueble, bastan unos 20 centímetros de separación.

engage: rincón de lectura, sala de estar
Toda casa tiene un rincón favorito
¿Cuál es el [tuyo|suyo] y a qué hora del día está más bonito?
A veces es solo una silla donde da el sol.

engage: paredes, color, dormitorio
¿Paredes blancas o color sin miedo?
Si mañana tocara pintar [tu|su] dormitorio, ¿qué tono [elegirías|elegiría]?
Dudar entre doce blancos distintos es completamente normal.

engage: muebles, mudanza
El mueble que sobrevive a todas las mudanzas
¿Cuál se iría [contigo|con usted] a cualquier casa, aunque no combine con nada?
Suele ser el que tiene mejor historia.

story: hogar, muebles
Una casa nunca se termina del todo
Llega un cuadro, el sillón busca la ventana y la mesa gana una marca nueva.
Así, poco a poco, empieza a parecerse a quien vive en ella.

soft_sell: distribución, sala de estar
¿Hay un espacio que no acaba de funcionar?
[Mánda|Mánde]<me|nos> una foto y [explica|explique] cómo [te|le] gustaría usarlo.
Otra mirada ayuda a ver posibilidades nuevas.
`),
  },
  plants: {
    name: 'Plantas y jardinería',
    synonyms: splitList(`
plantas, jardinería, jardinero, jardinera, vivero, tienda de plantas, plantas de interior,
plantas de exterior, jardín, jardines, centro de jardinería, cuidado de plantas, huerto urbano,
jardinería urbana, plant lover, paisajismo, paisajista`),
    topics: splitList(`
plantas de interior, macetas, hojas, esquejes, flores, suculentas, monstera, jardín, riego, sustrato`),
    hashtags: {
      large: ['plantas', 'jardineria', 'naturaleza', 'botanica', 'plantlover'],
      medium: [
        'amantesdelasplantas',
        'plantasencasa',
        'cuidadodeplantas',
        'amoalasplantas',
        'plantitas',
      ],
      small: [
        'vidaentreplantas',
        'rinconverde',
        'pasionporlasplantas',
        'jardineriaencasa',
        'plantlovers',
      ],
    },
    angles: parseAngles(`
teach: riego, sustrato, plantas de interior
Antes de regar, un dedo en la tierra
Si a unos centímetros sigue húmeda, la mayoría de las plantas puede esperar.
Cuando toque, [riega|riegue] a fondo y [vacía|vacíe] el plato después.

teach: macetas, trasplante, raíces
La maceta nueva, solo un poco más grande
Demasiada tierra retiene agua que las raíces no alcanzan a usar. Bastan de 2 a 5 centímetros más.
Y siempre con agujero de drenaje.

teach: esquejes, monstera, potos
Sin nudo no hay planta nueva
En un potos o una monstera, el esqueje necesita ese bulto del tallo del que nace la hoja.
El nudo va dentro del agua y las hojas, fuera.

teach: luz, hojas, suculentas
Una planta estirada está pidiendo luz
Tallos largos, hojas pequeñas y muy separadas: es hora de acercarla a la ventana.
Mejor poco a poco, porque el sol de golpe quema las hojas.

teach: plagas, hojas, jardín
Las plagas se esconden bajo las hojas
Un vistazo al reverso en cada riego permite ver puntitos o telarañas antes de que se extiendan.
Las plantas recién llegadas, mejor apartadas un par de semanas.

engage: plantas de interior, esquejes
Hora de hacer el censo de plantas
¿Cuántas [tienes|tiene] en casa, contando los esquejes que viven en vasos?
La cifra real, por favor.

engage: plantas de interior, riego
La planta que lo aguanta todo
¿Cuál ha sobrevivido a [tus|sus] olvidos, viajes y mudanzas?
La respuesta puede servirle mucho a quien está empezando.

engage: flores, jardín
Hay flores que huelen a un patio concreto
Jazmín, rosas, azahar: ¿cuál [te|le] trae un recuerdo al instante?
Casi siempre viene con la persona que las cuidaba.

story: hojas, brotes
La alegría de una hoja nueva
Semanas sin que pase nada y, una mañana cualquiera, asoma una punta verde.
Todo ese tiempo, el trabajo iba por debajo de la tierra.

soft_sell: luz, macetas
Cada rincón tiene su planta
[Cuénta|Cuénte]<me|nos> cuánta luz recibe el [tuyo|suyo] y cuánto tiempo [puedes|puede] dedicarle.
Elegir bien es la mitad del cuidado.
`),
  },
  pets: {
    name: 'Mascotas',
    synonyms: splitList(`
mascotas, tienda de mascotas, pet shop, perros y gatos, animales de compañía, cuidado de mascotas,
cuidador de mascotas, cuidadora de mascotas, pet sitter, guardería de mascotas, hotel para mascotas,
accesorios para mascotas, veterinaria, veterinario, clínica veterinaria, peluquería canina,
peluquera canina, estética canina, tienda de animales`),
    topics: splitList(`
perro, gato, cachorro, paseo, juguetes, siesta, premios, juego, cepillado, patitas`),
    hashtags: {
      large: ['mascotas', 'animales', 'pets', 'cuidadoanimal', 'petlovers'],
      medium: ['amoranimal', 'peludos', 'bienestaranimal', 'amordemascotas', 'mascotasfelices'],
      small: [
        'vidaconmascotas',
        'cuidadodemascotas',
        'familiapeluda',
        'amigosdecuatropatas',
        'instapet',
      ],
    },
    angles: parseAngles(`
teach: perro, paseo
Olfatear es la mejor parte del paseo
Un perro conoce el barrio por la nariz. Dejarle oler sin prisa también le da trabajo a su cabeza.
[Reserva|Reserve] un tramo con la correa floja y a su ritmo.

teach: premios, cachorro, educación
El premio tiene que llegar a tiempo
Si llega en uno o dos segundos, el animal lo relaciona con lo que acaba de hacer.
Las sesiones cortas y frecuentes enseñan más que una larga.

teach: juguetes, juego
Juguetes viejos que parecen nuevos
[Deja|Deje] solo unos pocos a la vista y [cámbialos|cámbielos] cada semana. La novedad despierta las ganas de jugar.
Es buen momento para retirar los que estén rotos.

teach: gato, caricias
Con un gato, primero se pide permiso
[Acerca|Acerque] la mano y [espera|espere]. Si frota la cara contra ella, las caricias son bienvenidas.
Si sacude la cola o echa las orejas atrás, toca parar.

teach: cepillado, pelaje
Cepillar sin persecuciones por la casa
Al principio bastan un par de pasadas suaves y un premio. Se termina antes de que quiera irse.
Con los días, el cepillo pasa a anunciar algo bueno.

engage: nombre, perro, gato
Un nombre oficial y veinte apodos
¿Cómo se llama [tu|su] mascota y cómo le [dices|dice] en realidad?
Cuanto menos se parezcan, mejor.

engage: siesta, cama
¿De quién es realmente el sofá?
Tiene su propia cama, pero ¿dónde acaba durmiendo [tu|su] mascota?
Las cajas de cartón y la ropa recién doblada también cuentan.

engage: premios, perro, gato
El sonido que oye desde cualquier rincón
¿Qué ruido hace que [tu|su] mascota aparezca en un segundo?
Curiosamente, casi nunca es su nombre.

story: patitas, hogar
El mejor recibimiento del día
Da igual cómo haya ido todo: suena la llave y unas patitas se acercan a la puerta.
Los pelos en la ropa son un precio muy razonable.

soft_sell: perro, gato
Cada animal tiene sus manías
[Hábla|Háble]<me|nos> del [tuyo|suyo]: su edad, su carácter y lo que necesita ahora.
Si el mensaje viene con foto, todavía mejor.
`),
  },
  parenting: {
    name: 'Crianza y familia',
    synonyms: splitList(`
crianza, maternidad, paternidad, familia, mamá, papá, madre, padre, vida en familia,
crianza respetuosa, crianza positiva, disciplina positiva, blog de maternidad, mamá bloguera,
asesora de crianza, asesor de crianza, hijos`),
    topics: splitList(`
juego, cuentos, rutina, parque, familia, juguetes, hora de dormir, merienda, dibujos, abrazos`),
    hashtags: {
      large: ['crianza', 'familia', 'hijos', 'infancia', 'mapaternidad'],
      medium: [
        'vidaenfamilia',
        'tiempoenfamilia',
        'crianzaconamor',
        'crianzarespetuosa',
        'serpadres',
      ],
      small: ['crianzareal', 'criarentribu', 'cosasdepeques', 'creciendoenfamilia', 'maternidad'],
    },
    angles: parseAngles(`
teach: rutina, autonomía
¿La camiseta roja o la azul?
Elegir entre dos opciones les da a los peques algo que decidir y acorta muchas discusiones.
La clave es que las dos [te|le] parezcan bien.

teach: parque, juego
Irse del parque empieza un rato antes
«Dos saltos más y nos vamos» se entiende mejor que «cinco minutos».
Puede haber protesta igualmente, pero el final ya no llega por sorpresa.

teach: límites, comunicación
Las instrucciones, mejor en positivo
«Camina despacio» explica qué hacer. «No corras» deja esa parte sin resolver.
De cerca, a su altura y con pocas palabras, llega todavía mejor.

teach: cuentos, hora de dormir
Otra vez el mismo cuento
Repetir les permite anticipar lo que viene y quedarse con palabras nuevas.
[Deja|Deje] una frase a medias y [verás|verá] quién la termina.

teach: conversación, merienda, escuela
Cuando la respuesta siempre es «bien»
«¿Qué te hizo reír hoy?» abre más conversación que «¿qué tal el día?».
Suele funcionar mejor después de la merienda que a la salida de clase.

engage: familia, palabras
Palabras que deberían estar en el diccionario
¿Qué palabra mal dicha se quedó para siempre en [tu|su] familia?
Con traducción, por favor.

engage: familia, infancia
«Yo eso no lo voy a decir nunca»
¿Qué frase de [tu|su] infancia [te|le] sale ahora con el mismo tono?
«¿Y si voy yo y lo encuentro?» pasa de generación en generación.

engage: juguetes, parque
Inventario de bolsillos
Piedras, media galleta, un dinosaurio: ¿qué es lo más raro que [has|ha] llevado encima?
Todo era importantísimo, por supuesto.

story: hora de dormir, abrazos
Por fin hay silencio en casa
Toda la tarde esperando la hora de dormir, para acabar en el sofá mirando sus fotos.
El cansancio y la ternura caben en el mismo día.

soft_sell: familia, rutina
Criar pesa menos cuando se habla
Si hay un tema que [te|le] ronda la cabeza estos días, [escríbe|escríba]<me|nos>.
Cada familia es distinta y aquí nadie pone nota.
`),
  },
  travel: {
    name: 'Viajes',
    synonyms: splitList(`
viajes, viajar, viajero, viajera, agencia de viajes, agente de viajes, asesora de viajes,
asesor de viajes, blog de viajes, turismo, mochilero, mochilera, escapadas, viajes a medida,
operador turístico, travel blogger`),
    topics: splitList(`
playa, montaña, ciudad, maleta, carretera, mirador, mercado local, hotel, aeropuerto, escapada`),
    hashtags: {
      large: ['viajes', 'turismo', 'viajeros', 'viajando', 'destinos'],
      medium: ['viajar', 'viajerosporelmundo', 'amoviajar', 'viajaresvivir', 'deviaje'],
      small: ['vidaviajera', 'ganasdeviajar', 'pasionporviajar', 'almaviajera', 'comunidadviajera'],
    },
    angles: parseAngles(`
teach: maleta, equipaje
Una semana de ropa alcanza para un mes
Con prendas que combinen entre sí y una lavandería por el camino, la maleta pesa mucho menos.
El calzado más voluminoso viaja puesto.

teach: mapa, aeropuerto, carretera
Lo que conviene descargar antes de salir
El mapa de la zona, las reservas y el idioma en el traductor, para usarlos sin conexión.
La dirección del alojamiento, también en papel, por si falla la batería.

teach: itinerario, ciudad, escapada
Un solo plan grande por día
Los traslados y las filas siempre duran más de lo previsto. Con margen, el viaje se disfruta.
El resto del día se llena solo con lo que aparece cerca.

teach: mercado local, ciudad
Para conocer una ciudad, al mercado
Por la mañana se ve qué se come, cuánto cuesta y dónde hace fila la gente del barrio.
[Pregunta|Pregunte] en un puesto adónde van a comer al cerrar.

teach: hotel, alojamiento, presupuesto
El alojamiento barato puede salir caro
Al precio por noche hay que sumarle el transporte y el tiempo de cada ida y vuelta.
Antes de reservar, [mira|mire] también cómo se regresa de noche.

engage: avión, aeropuerto
¿Ventanilla o pasillo?
Las vistas o la libertad de levantarse sin pedir permiso: ¿qué [eliges|elige]?
Si alguien prefiere el asiento del medio, que lo explique.

engage: destino, escapada
Ese lugar al que siempre se quiere volver
Con todo el mundo por conocer, ¿qué destino [repetirías|repetiría] mañana mismo?
Puede estar a diez horas de vuelo o a media hora de casa.

engage: playa, montaña, mirador
¿Despertar con olas o entre montañas?
Hay tres días libres y la maleta está hecha. ¿Hacia dónde [vas|va]?
Y si ya hay un lugar en mente, <quiero|queremos> saber cuál.

story: ciudad, destino
La primera mañana en un lugar nuevo
La calle suena distinta, el desayuno es un misterio y hasta el supermercado parece interesante.
Viajar devuelve las ganas de fijarse en todo.

soft_sell: destino, itinerario
El viaje de «algún día»
[Di|Díga]<me|nos> qué destino [tienes|tiene] en mente y qué duda [te|le] impide ponerle fecha.
Muchos viajes empiezan con una simple pregunta.
`),
  },
  realEstate: {
    name: 'Inmobiliaria',
    synonyms: splitList(`
inmobiliaria, bienes raíces, agente inmobiliario, agente inmobiliaria, asesor inmobiliario,
asesora inmobiliaria, agencia inmobiliaria, corredor de propiedades, corredora de propiedades,
corredor inmobiliario, corredora inmobiliaria, propiedades, inmuebles, venta de casas, real estate,
realtor`),
    topics: splitList(`
vivienda, fachada, llaves, balcón, vistas, barrio, visita, plano, apartamento, mudanza`),
    hashtags: {
      large: ['inmobiliaria', 'bienesraices', 'propiedades', 'inmuebles', 'vivienda'],
      medium: [
        'sectorinmobiliario',
        'mercadoinmobiliario',
        'asesoriainmobiliaria',
        'bienesinmuebles',
        'inmobiliarias',
      ],
      small: [
        'serviciosinmobiliarios',
        'mundoinmobiliario',
        'nuevohogar',
        'buscocasa',
        'agentesinmobiliarios',
      ],
    },
    angles: parseAngles(`
teach: visita, barrio
La segunda visita, a otra hora
La luz, el ruido y el tráfico cambian mucho entre un martes por la mañana y un viernes por la noche.
[Aprovecha|Aproveche] para recorrer el barrio a pie.

teach: anuncio, vivienda, venta
La primera visita ocurre en las fotos
Superficies despejadas, cortinas abiertas y luz de día hacen que una vivienda se entienda mejor.
Con menos objetos personales, es más fácil imaginarse viviendo allí.

teach: ubicación, vistas, balcón
Lo que ninguna obra puede cambiar
La ubicación, la orientación y la altura se quedan como están. Conviene mirarlas antes que los acabados.
Una pared fea se resuelve en un fin de semana.

teach: plano, apartamento, distribución
Los mismos metros pueden rendir muy distinto
Un pasillo largo ocupa tanto como un cuarto pequeño. El plano dice más que la cifra del anuncio.
[Lleva|Lleve] a la visita las medidas de [tus|sus] muebles grandes.

teach: edificio, fachada, visita
El edificio también se visita
La entrada, las escaleras y la fachada cuentan cómo se cuida lo que es de todos.
[Pregunta|Pregunte] por los gastos comunes y por las obras previstas.

engage: ubicación, barrio, vivienda
¿Más espacio o mejor ubicación?
Con el mismo presupuesto, ¿[prefieres|prefiere] una habitación extra o ir caminando a todas partes?
Pocas preguntas animan tanto una cena.

engage: vistas, balcón, casa
El capricho de la casa soñada
Terraza, cocina enorme o vistas al mar: si solo [pudieras|pudiera] pedir uno, ¿cuál sería?
Hoy el presupuesto no cuenta.

engage: mudanza, llaves
La primera cena entre cajas
¿Qué [comiste|comió] la primera noche en [tu|su] casa actual?
La pizza en el suelo tiene muchas posibilidades de ganar.

story: llaves, vivienda
Lo poco que pesan unas llaves
Detrás hay visitas, cuentas, dudas y alguna noche sin dormir.
Luego se abre la puerta y alguien empieza a decir dónde irá el sofá.

soft_sell: vivienda, mudanza
¿Pensando en cambiar de casa?
Aunque todavía sea solo una idea, [cuénta|cuénte]<me|nos> qué zona y qué plazos [tienes|tiene] en mente.
Una conversación a tiempo ayuda a ordenar los pasos.
`),
  },
  marketing: {
    name: 'Marketing',
    synonyms: splitList(`
marketing, marketing digital, mercadotecnia, mercadeo, agencia de marketing, community manager,
redes sociales, social media, social media manager, publicidad, publicista, copywriter, copywriting,
branding, marca personal, consultor de marketing, consultora de marketing, marketing de contenidos`),
    topics: splitList(`
estrategia, contenido, marca, redes sociales, métricas, campaña, calendario, reunión, página web,
escritorio`),
    hashtags: {
      large: ['marketing', 'marketingdigital', 'publicidad', 'negocios', 'emprendedores'],
      medium: [
        'estrategiadigital',
        'estrategiademarketing',
        'mercadotecnia',
        'marketingonline',
        'comunicaciondigital',
      ],
      small: [
        'marketingparaemprendedores',
        'marketingparapymes',
        'marketeros',
        'comunicaciondemarca',
        'marketinghumano',
      ],
    },
    angles: parseAngles(`
teach: textos, reseñas, contenido
Los mejores textos ya los escribió la clientela
En reseñas y mensajes están las palabras exactas con las que la gente describe lo que necesita.
[Busca|Busque] la frase que más se repite y [pruébala|pruébela] como titular.

teach: contenido, redes sociales
Una publicación, una sola petición
Cuando se pide comentar, comprar y suscribirse a la vez, lo más fácil es no hacer nada.
[Decide|Decida] el siguiente paso antes de escribir la primera línea.

teach: página web, marca
La prueba de los cinco segundos
[Muestra tu|Muestre su] web un instante a alguien que no la conozca. ¿Sabría decir qué [ofreces|ofrece] y a quién?
Si duda, el titular necesita más claridad.

teach: métricas, campaña, estrategia
Cada objetivo tiene su métrica
Para darse a conocer, importa el alcance. Para vender, las consultas y los pedidos.
Elegirla antes de la campaña evita quedarse después con el número más bonito.

teach: calendario, contenido
Una buena idea da para varias semanas
La misma duda de un cliente puede ser un tutorial, un ejemplo y una comparación.
Casi nadie ve todo lo que publica una marca, así que repetir ayuda.

engage: anuncio, campaña
Ese anuncio que no se olvida
¿Qué eslogan o canción de hace años [puedes|puede] repetir todavía de memoria?
Mientras tanto, la contraseña de ayer sigue sin aparecer.

engage: contenido, redes sociales
¿Qué cuesta más al publicar?
Tener la idea, escribirla o ponerse frente a la cámara: ¿dónde [te atascas|se atasca]?
La carpeta de borradores sabe la verdad.

engage: marca, recomendación
Marcas que se recomiendan solas
¿De cuál [hablas|habla] bien sin que nadie [te|le] pague, y qué hizo para ganárselo?
Rara vez la respuesta es el logo.

story: textos, reunión, escritorio
Detrás de una frase sencilla
Hay veinte versiones descartadas, una reunión larga y una discusión por una coma.
Cuando por fin parece obvia, está terminada.

soft_sell: estrategia, marca
Explicar el propio negocio cuesta
[Cuénta|Cuénte]<me|nos> qué [haces|hace] y a quién [quieres|quiere] llegar, tal como salga.
Desde fuera suele verse antes qué lo hace distinto.
`),
  },
  books: {
    name: 'Libros y lectura',
    synonyms: splitList(`
libros, lectura, librería, librero, librera, lector, lectora, club de lectura, bookstagram, booktok,
reseñas de libros, literatura, blog literario, biblioteca, editorial, escritor, escritora, novelas`),
    topics: splitList(`
libros, novela, lectura actual, estantería, portada, poesía, clásicos, biblioteca, páginas,
lecturas pendientes`),
    hashtags: {
      large: ['libros', 'lectura', 'leer', 'bookstagram', 'literatura'],
      medium: ['amoleer', 'lectores', 'librosymaslibros', 'leeresvivir', 'comunidadlectora'],
      small: ['vidalectora', 'entrelibros', 'amorporloslibros', 'mundolector', 'pasionporleer'],
    },
    angles: parseAngles(`
teach: lectura actual, novela
Para salir de un bloqueo lector
Un libro corto, de capítulos breves, devuelve enseguida el gusto de avanzar.
Releer un favorito también funciona, y dejar uno a medias está permitido.

teach: portada, páginas
Una página al azar dice más que la portada
[Abre|Abra] el libro por el primer tercio y [lee|lea] un poco. Si dan ganas de pasar la hoja, buena señal.
Esa es la voz que sonará durante horas.

teach: estantería, biblioteca, libros
Los libros envejecen mejor a la sombra
El sol destiñe los lomos y la humedad ondula el papel. Van de pie, sin apretar y en un lugar seco.
Para sacarlos, se sujetan por el centro del lomo.

teach: clásicos, traducción, novela
Con los clásicos, la traducción importa
La misma novela puede resultar ágil o pesada según quién la haya traducido.
[Compara|Compare] la primera página de dos ediciones antes de elegir.

teach: poesía, poema
La poesía se entiende mejor en voz alta
El ritmo aparece al decirla, y muchas veces el sentido llega con él.
Un poema al día, leído dos veces, es un buen comienzo.

engage: novela, libros
Volver a leerlo por primera vez
¿Qué libro [te|le] gustaría olvidar solo para descubrirlo de nuevo?
Sin contar el final, que alguien aún tiene esa suerte.

engage: páginas, libros
¿Doblar la esquina de la página es delito?
Hay quien subraya y anota, y quien apenas abre el libro para no marcar el lomo. ¿Y [tú|usted]?
Usar un recibo como separador es terreno neutral.

engage: lecturas pendientes, estantería
La pila de pendientes sigue creciendo
¿Qué título lleva más tiempo esperando turno en [tu|su] casa?
Quizá alguien por aquí dé el empujón que le falta.

story: lectura actual, capítulo
«Un capítulo más y apago la luz»
Pocas promesas se rompen con tanto gusto.
Al día siguiente hay sueño, y también unos personajes que acompañan a todas partes.

soft_sell: recomendación, libros
Un libro lleva a otro
[Di|Díga]<me|nos> cuál fue el último que no [pudiste|pudo] soltar y pensamos en el siguiente.
Saber cuál [abandonaste|abandonó] también da buenas pistas.
`),
  },
};
