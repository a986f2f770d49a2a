import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const tradeSubjects: SubjectGroup[] = [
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
