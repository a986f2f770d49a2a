import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Viajes',
    synonyms: [
      'viajes',
      'viajar',
      'viajero',
      'viajera',
      'agencia de viajes',
      'agente de viajes',
      'asesora de viajes',
      'asesor de viajes',
      'blog de viajes',
      'turismo',
      'mochilero',
      'mochilera',
      'escapadas',
      'viajes a medida',
      'operador turístico',
      'travel blogger',
    ],
    topics: [
      'playa',
      'montaña',
      'ciudad',
      'maleta',
      'carretera',
      'mirador',
      'mercado local',
      'hotel',
      'aeropuerto',
      'escapada',
    ],
    hashtags: {
      large: ['viajes', 'turismo', 'viajeros', 'viajando', 'destinos'],
      medium: ['viajar', 'viajerosporelmundo', 'amoviajar', 'viajaresvivir', 'deviaje'],
      small: [
        'inspiracionviajera',
        'ganasdeviajar',
        'ideasdeviaje',
        'almaviajera',
        'comunidadviajera',
      ],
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
Se agradecen nombres concretos.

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
    synonyms: [
      'inmobiliaria',
      'bienes raíces',
      'agente inmobiliario',
      'agente inmobiliaria',
      'asesor inmobiliario',
      'asesora inmobiliaria',
      'agencia inmobiliaria',
      'corredor de propiedades',
      'corredora de propiedades',
      'corredor inmobiliario',
      'corredora inmobiliaria',
      'propiedades',
      'inmuebles',
      'venta de casas',
      'real estate',
      'realtor',
    ],
    topics: [
      'vivienda',
      'fachada',
      'llaves',
      'balcón',
      'vistas',
      'barrio',
      'visita',
      'plano',
      'apartamento',
      'mudanza',
    ],
    hashtags: {
      large: ['inmobiliaria', 'bienesraices', 'propiedades', 'inmuebles', 'vivienda'],
      medium: [
        'sectorinmobiliario',
        'mercadoinmobiliario',
        'asesoriainmobiliaria',
        'realestate',
        'inmobiliarias',
      ],
      small: [
        'serviciosinmobiliarios',
        'mundoinmobiliario',
        'gestioninmobiliaria',
        'vidainmobiliaria',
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
    synonyms: [
      'marketing',
      'marketing digital',
      'mercadotecnia',
      'mercadeo',
      'agencia de marketing',
      'community manager',
      'redes sociales',
      'social media',
      'social media manager',
      'publicidad',
      'publicista',
      'copywriter',
      'copywriting',
      'branding',
      'marca personal',
      'consultor de marketing',
      'consultora de marketing',
      'marketing de contenidos',
    ],
    topics: [
      'estrategia',
      'contenido',
      'marca',
      'redes sociales',
      'métricas',
      'campaña',
      'calendario',
      'reunión',
      'página web',
      'escritorio',
    ],
    hashtags: {
      large: ['marketing', 'marketingdigital', 'publicidad', 'negocios', 'emprendedores'],
      medium: [
        'estrategiadigital',
        'estrategiademarketing',
        'tipsdemarketing',
        'marketingonline',
        'comunicaciondigital',
      ],
      small: [
        'marketingparaemprendedores',
        'marketingparapymes',
        'ideasdemarketing',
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
    synonyms: [
      'libros',
      'lectura',
      'librería',
      'librero',
      'librera',
      'lector',
      'lectora',
      'club de lectura',
      'bookstagram',
      'booktok',
      'reseñas de libros',
      'literatura',
      'blog literario',
      'biblioteca',
      'editorial',
      'escritor',
      'escritora',
      'novelas',
    ],
    topics: [
      'libros',
      'novela',
      'lectura actual',
      'estantería',
      'portada',
      'poesía',
      'clásicos',
      'biblioteca',
      'páginas',
      'lecturas pendientes',
    ],
    hashtags: {
      large: ['libros', 'lectura', 'leer', 'bookstagram', 'literatura'],
      medium: ['amoleer', 'lectores', 'librosymaslibros', 'leeresvivir', 'comunidadlectora'],
      small: [
        'vidalectora',
        'entrelibros',
        'amorporloslibros',
        'momentodelectura',
        'pasionporleer',
      ],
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
} satisfies Record<string, Niche>;
