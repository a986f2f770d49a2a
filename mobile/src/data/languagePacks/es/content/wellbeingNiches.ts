import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'gimnasio',
      'gym',
      'entrenador personal',
      'entrenadora personal',
      'entrenamiento',
      'entrenamiento personal',
      'entrenamiento funcional',
      'entrenamiento de fuerza',
      'musculación',
      'preparador físico',
      'preparadora física',
      'personal trainer',
      'pesas',
      'ejercicio',
      'coach fitness',
    ],
    topics: [
      'entrenamiento',
      'pesas',
      'sentadillas',
      'mancuernas',
      'calentamiento',
      'flexiones',
      'cardio',
      'gimnasio',
      'estiramientos',
      'descanso',
    ],
    hashtags: {
      large: ['fitness', 'entrenamiento', 'ejercicio', 'deporte', 'vidafitness'],
      medium: ['entrenar', 'vidaactiva', 'motivacionfitness', 'ponteenforma', 'actividadfisica'],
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
    synonyms: [
      'yoga',
      'profesor de yoga',
      'profesora de yoga',
      'instructor de yoga',
      'instructora de yoga',
      'maestro de yoga',
      'maestra de yoga',
      'estudio de yoga',
      'centro de yoga',
      'clases de yoga',
      'hatha yoga',
      'vinyasa',
      'ashtanga',
      'yin yoga',
      'yogui',
      'yoguini',
      'yoga y meditación',
    ],
    topics: [
      'posturas',
      'respiración',
      'meditación',
      'equilibrio',
      'saludo al sol',
      'savasana',
      'bloques',
      'clase de yoga',
      'flexibilidad',
      'relajación',
    ],
    hashtags: {
      large: ['yoga', 'yogaenespañol', 'yogui', 'bienestar', 'yogaparatodos'],
      medium: ['practicadeyoga', 'yogadiario', 'clasesdeyoga', 'yogaymeditacion', 'practicayoga'],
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
    synonyms: [
      'belleza',
      'estética',
      'esteticista',
      'centro de estética',
      'centro de belleza',
      'cosmética',
      'cosmética natural',
      'cosmetología',
      'cosmetóloga',
      'cosmetólogo',
      'cuidado de la piel',
      'cuidado facial',
      'skincare',
      'maquillaje',
      'maquilladora',
      'maquillador',
      'maquillista',
      'makeup',
    ],
    topics: [
      'piel',
      'rutina facial',
      'sérum',
      'crema hidratante',
      'maquillaje',
      'labios',
      'brochas',
      'mascarilla',
      'limpieza facial',
      'protector solar',
    ],
    hashtags: {
      large: ['belleza', 'estetica', 'beauty', 'autocuidado', 'cuidadopersonal'],
      medium: [
        'bellezaycuidado',
        'mundobelleza',
        'esteticaybelleza',
        'tiempoparati',
        'bellezaybienestar',
      ],
      small: [
        'momentodebelleza',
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
    synonyms: [
      'peluquería',
      'peluquero',
      'peluquera',
      'estilista de cabello',
      'estilista capilar',
      'salón de peluquería',
      'colorista',
      'cabello',
      'pelo',
      'cuidado del cabello',
      'cuidado capilar',
      'peinados',
      'peinadora',
      'peinador',
      'mechas',
      'balayage',
      'hair stylist',
    ],
    topics: [
      'corte de pelo',
      'color',
      'mechas',
      'rizos',
      'peinado',
      'flequillo',
      'melena',
      'trenzas',
      'secado',
      'cambio de look',
    ],
    hashtags: {
      large: ['cabello', 'peluqueria', 'pelo', 'estilista', 'hair'],
      medium: ['estilistas', 'cuidadodelcabello', 'peluqueros', 'salondebelleza', 'pelobonito'],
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
} satisfies Record<string, Niche>;
