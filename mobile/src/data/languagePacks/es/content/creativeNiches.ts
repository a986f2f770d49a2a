import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Moda',
    synonyms: [
      'moda',
      'ropa',
      'tienda de ropa',
      'boutique',
      'marca de ropa',
      'moda femenina',
      'moda masculina',
      'asesora de imagen',
      'asesor de imagen',
      'asesoría de imagen',
      'personal shopper',
      'estilista de moda',
      'diseñadora de moda',
      'diseñador de moda',
      'indumentaria',
      'ropa vintage',
      'blog de moda',
    ],
    topics: [
      'look del día',
      'vestido',
      'camisa',
      'jeans',
      'chaqueta',
      'accesorios',
      'zapatos',
      'tejidos',
      'básicos',
      'probador',
    ],
    hashtags: {
      large: ['moda', 'ropa', 'estilo', 'outfit', 'looks'],
      medium: ['estilopersonal', 'estilismo', 'fashion', 'modayestilo', 'estilopropio'],
      small: [
        'ideasdelooks',
        'vestirconestilo',
        'inspiraciondemoda',
        'vestirbien',
        'amantesdelamoda',
      ],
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
    synonyms: [
      'artesanía',
      'artesanías',
      'artesano',
      'artesana',
      'hecho a mano',
      'handmade',
      'manualidades',
      'taller artesanal',
      'productos artesanales',
      'cerámica',
      'ceramista',
      'crochet',
      'ganchillo',
      'macramé',
      'bordado',
      'bisutería artesanal',
      'joyería artesanal',
      'marroquinería',
      'amigurumis',
    ],
    topics: [
      'pieza artesanal',
      'taller',
      'materiales',
      'herramientas',
      'proceso',
      'detalles',
      'texturas',
      'regalo',
      'mesa de trabajo',
      'acabados',
    ],
    hashtags: {
      large: ['artesania', 'hechoamano', 'artesanal', 'artesanos', 'handmade'],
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
    synonyms: [
      'arte',
      'artista',
      'ilustración',
      'ilustrador',
      'ilustradora',
      'dibujo',
      'dibujante',
      'pintura artística',
      'artista plástico',
      'artista plástica',
      'artes plásticas',
      'artista visual',
      'acuarela',
      'acuarelista',
      'pintura al óleo',
      'bellas artes',
      'clases de dibujo',
      'taller de arte',
    ],
    topics: [
      'boceto',
      'ilustración',
      'lienzo',
      'acuarela',
      'pinceles',
      'paleta',
      'retrato',
      'cuaderno',
      'dibujo',
      'obra en proceso',
    ],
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
Las llamadas largas han dado grandes obras.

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
    synonyms: [
      'fotografía',
      'fotógrafo',
      'fotógrafa',
      'estudio fotográfico',
      'estudio de fotografía',
      'fotos',
      'sesiones de fotos',
      'fotografía de retrato',
      'fotografía de bodas',
      'fotógrafo de bodas',
      'fotógrafa de bodas',
      'fotografía familiar',
      'fotografía infantil',
      'fotografía de eventos',
      'foto estudio',
      'photographer',
    ],
    topics: [
      'retrato',
      'sesión de fotos',
      'luz natural',
      'cámara',
      'atardecer',
      'paisaje',
      'blanco y negro',
      'edición',
      'álbum',
      'encuadre',
    ],
    hashtags: {
      large: ['fotografia', 'fotos', 'fotografos', 'fotografiaprofesional', 'photography'],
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
        'mundofotografico',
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
} satisfies Record<string, Niche>;
