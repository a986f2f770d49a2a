import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: 'Decoración e interiorismo',
    synonyms: [
      'decoración',
      'interiorismo',
      'interiorista',
      'diseño de interiores',
      'diseñadora de interiores',
      'diseñador de interiores',
      'decoradora',
      'decorador',
      'decoración de interiores',
      'decoración del hogar',
      'tienda de decoración',
      'home staging',
      'arquitectura de interiores',
      'muebles',
      'mueblería',
      'home decor',
      'deco',
    ],
    topics: [
      'sala de estar',
      'dormitorio',
      'sofá',
      'iluminación',
      'cortinas',
      'alfombra',
      'paredes',
      'muebles',
      'textiles',
      'rincón de lectura',
    ],
    hashtags: {
      large: ['decoracion', 'interiorismo', 'diseñodeinteriores', 'hogar', 'deco'],
      medium: [
        'decoraciondeinteriores',
        'ideasdeco',
        'decoracionhogar',
        'inspiraciondeco',
        'casasbonitas',
      ],
      small: [
        'casasconalma',
        'espaciosconencanto',
        'hogaracogedor',
        'ideasparadecorar',
        'espaciosqueinspiran',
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
    synonyms: [
      'plantas',
      'jardinería',
      'jardinero',
      'jardinera',
      'vivero',
      'tienda de plantas',
      'plantas de interior',
      'plantas de exterior',
      'jardín',
      'jardines',
      'centro de jardinería',
      'cuidado de plantas',
      'huerto urbano',
      'jardinería urbana',
      'plant lover',
      'paisajismo',
      'paisajista',
    ],
    topics: [
      'plantas de interior',
      'macetas',
      'hojas',
      'esquejes',
      'flores',
      'suculentas',
      'monstera',
      'jardín',
      'riego',
      'sustrato',
    ],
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
        'mundoplantas',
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
    synonyms: [
      'mascotas',
      'tienda de mascotas',
      'pet shop',
      'perros y gatos',
      'animales de compañía',
      'cuidado de mascotas',
      'cuidador de mascotas',
      'cuidadora de mascotas',
      'pet sitter',
      'guardería de mascotas',
      'hotel para mascotas',
      'accesorios para mascotas',
      'veterinaria',
      'veterinario',
      'clínica veterinaria',
      'peluquería canina',
      'peluquera canina',
      'estética canina',
      'tienda de animales',
    ],
    topics: [
      'perro',
      'gato',
      'cachorro',
      'paseo',
      'juguetes',
      'siesta',
      'premios',
      'juego',
      'cepillado',
      'patitas',
    ],
    hashtags: {
      large: ['mascotas', 'animales', 'pets', 'petlovers', 'mascota'],
      medium: ['amoranimal', 'peludos', 'bienestaranimal', 'amordemascotas', 'mundoanimal'],
      small: [
        'vidaconmascotas',
        'cuidadodemascotas',
        'familiapeluda',
        'amigosdecuatropatas',
        'animalesdecompañia',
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
    synonyms: [
      'crianza',
      'maternidad',
      'paternidad',
      'familia',
      'mamá',
      'papá',
      'madre',
      'padre',
      'vida en familia',
      'crianza respetuosa',
      'crianza positiva',
      'disciplina positiva',
      'blog de maternidad',
      'mamá bloguera',
      'asesora de crianza',
      'asesor de crianza',
      'hijos',
    ],
    topics: [
      'juego',
      'cuentos',
      'rutina',
      'parque',
      'familia',
      'juguetes',
      'hora de dormir',
      'merienda',
      'dibujos',
      'abrazos',
    ],
    hashtags: {
      large: ['crianza', 'familia', 'hijos', 'infancia', 'enfamilia'],
      medium: ['vidaenfamilia', 'tiempoenfamilia', 'crianzaconamor', 'mamasypapas', 'serpadres'],
      small: [
        'crianzareal',
        'criarentribu',
        'cosasdepeques',
        'creciendoenfamilia',
        'maternidadypaternidad',
      ],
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
} satisfies Record<string, Niche>;
