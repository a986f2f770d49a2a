import type { NicheContent } from '../../../../domain/writing/nicheContent';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: [
    {
      postType: 'engage',
      hook: '¡Feliz Año Nuevo!',
      lines: [
        'Con el calendario recién estrenado, ¿qué [te|le] gustaría hacer por primera vez?',
        'Los planes pequeños también cuentan.',
      ],
    },
    {
      postType: 'story',
      hook: 'El año empieza despacio',
      lines: [
        'Calles tranquilas, sobras de la cena y doce meses por delante. ¡Feliz año!',
        'Que traiga salud, buena compañía y tiempo para disfrutarla.',
      ],
    },
  ],
  valentines: [
    {
      postType: 'engage',
      hook: 'El cariño se nota en los detalles',
      lines: [
        'En este San Valentín, ¿qué gesto cotidiano [te|le] dice «te quiero» sin palabras?',
        'Ceder el último bocado puntúa doble.',
      ],
    },
    {
      postType: 'story',
      hook: 'Hoy caben muchos tipos de amor',
      lines: [
        'El de pareja, el de familia y el de las amistades que contestan a cualquier hora. ¡Feliz San Valentín!',
        'Es un buen día para decirlo en voz alta.',
      ],
    },
  ],
  womensDay: [
    {
      postType: 'engage',
      hook: 'Una mujer que [te|le] abrió camino',
      lines: [
        'En este 8 de marzo, ¿a quién [quieres|quiere] nombrar y qué [aprendiste|aprendió] de ella?',
        'Hay historias que merecen contarse más.',
      ],
    },
    {
      postType: 'story',
      hook: '8 de marzo: memoria y camino por delante',
      lines: [
        'Muchos derechos que hoy parecen obvios existen porque hubo mujeres que insistieron.',
        'Este día es por ellas y por la igualdad que aún falta.',
      ],
    },
  ],
  easter: [
    {
      postType: 'engage',
      hook: '¿A qué sabe la Pascua en [tu|su] casa?',
      lines: [
        'Cada familia tiene un plato o un dulce que hoy no puede faltar. ¿Cuál es el de la [tuya|suya]?',
        '¡Felices Pascuas!',
      ],
    },
    {
      postType: 'story',
      hook: 'Domingo de Pascua, sin prisa',
      lines: [
        'Que el día traiga una mesa compartida y una sobremesa bien larga.',
        'Felices Pascuas a quienes celebran y buen descanso a todo el mundo.',
      ],
    },
  ],
  earthDay: [
    {
      postType: 'engage',
      hook: 'Un rincón del planeta que cuidar',
      lines: [
        'En el Día de la Tierra, ¿qué paisaje [te|le] gustaría que siguiera igual dentro de cien años?',
        'Puede ser el parque de la esquina.',
      ],
    },
    {
      postType: 'story',
      hook: 'Cuidar la Tierra se parece a lo de siempre',
      lines: [
        'Reparar, aprovechar y no desperdiciar: en muchas casas se hacía antes de que tuviera nombre.',
        'El Día de la Tierra es buen momento para retomarlo.',
      ],
    },
  ],
  mothersDay: [
    {
      postType: 'engage',
      hook: 'Frases de madre que resultaron ciertas',
      lines: [
        '¿En qué [tuviste|tuvo] que acabar dándole la razón?',
        'Feliz día a todas las madres, que ya lo sabían.',
      ],
    },
    {
      postType: 'story',
      hook: 'Para las madres y para quienes cuidan como una',
      lines: [
        'Gracias por tantas cosas hechas sin que nadie las viera. ¡Feliz día!',
        'Y un abrazo especial para quien hoy extraña a la suya.',
      ],
    },
  ],
  fathersDay: [
    {
      postType: 'engage',
      hook: 'Cosas que se aprenden de un padre',
      lines: [
        'En el Día del Padre, ¿qué enseñanza, manía o chiste malo [heredaste|heredó]?',
        'Vale también si vino de quien ocupó ese lugar.',
      ],
    },
    {
      postType: 'story',
      hook: 'Hay padres que lo dicen a su manera',
      lines: [
        '«Avisa cuando llegues» también significa «te quiero». ¡Feliz Día del Padre!',
        'Un abrazo para quienes hoy lo celebran y para quienes lo recuerdan.',
      ],
    },
  ],
  halloween: [
    {
      postType: 'engage',
      hook: 'Una historia de terror en pocas palabras',
      lines: [
        'Es Halloween: ¿qué frase de la vida diaria [te|le] pone los pelos de punta?',
        'Para abrir la ronda: «Queda un uno por ciento de batería».',
      ],
    },
    {
      postType: 'engage',
      hook: '¿Disfraz, película de miedo o solo los dulces?',
      lines: [
        'Cada quien vive Halloween a su manera. ¿Cuál es [tu|su] plan para esta noche?',
        'Apagar la luz y fingir que no hay nadie también es un plan.',
      ],
    },
  ],
  blackFriday: [
    {
      postType: 'engage',
      hook: 'La compra que sí valió la pena',
      lines: [
        'En pleno Black Friday, ¿qué [compraste|compró] hace años y [sigues|sigue] usando?',
        'Esas son las recomendaciones que más sirven hoy.',
      ],
    },
    {
      postType: 'teach',
      hook: 'Una pregunta útil para el Black Friday',
      lines: [
        '«¿Lo querría igual sin descuento?». Si la respuesta es sí, probablemente sea una buena compra.',
        'Una lista hecha antes de mirar ayuda bastante.',
      ],
    },
  ],
  christmas: [
    {
      postType: 'story',
      hook: '¡Feliz Navidad!',
      lines: [
        'Que hoy sobren sillas prestadas, risas y motivos para alargar la sobremesa.',
        'Y para quien tiene a alguien lejos, un abrazo más fuerte.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Sin esto no es Navidad',
      lines: [
        '¿Qué tradición de [tu|su] casa habría que explicarle a alguien de fuera?',
        'Que sea un día muy feliz, con todas sus rarezas.',
      ],
    },
  ],
  newYearsEve: [
    {
      postType: 'engage',
      hook: '¿Uvas, lentejas o vuelta con la maleta?',
      lines: [
        'Cada casa despide el año con su ritual. ¿Cuál no va a faltar en la [tuya|suya] esta noche?',
        'Por si acaso, se pueden hacer todos.',
      ],
    },
    {
      postType: 'story',
      hook: 'Última página del calendario',
      lines: [
        'Hubo días para enmarcar y días de salir del paso. Gracias por acompañar<me|nos> hasta aquí.',
        '¡Feliz fin de año!',
      ],
    },
  ],
  other: [
    {
      postType: 'engage',
      hook: '{occasion}: ¿cómo [vives|vive] este día?',
      lines: [
        'Hay quien lo marca en el calendario y quien se entera el mismo día. ¿Cuál es [tu|su] caso?',
        '<Me|Nos> encantará leerlo.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Hoy en el calendario: {occasion}',
      lines: [
        '¿Qué es lo primero que [te|le] viene a la cabeza con esta fecha?',
        'Con una palabra basta.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: ¿en quién [piensas|piensa] hoy?',
      lines: [
        'Hay fechas que traen enseguida a una persona a la memoria.',
        'Puede ser buen momento para escribirle.',
      ],
    },
    {
      postType: 'story',
      hook: '{occasion}: un motivo para hacer una pausa',
      lines: [
        'Las semanas pasan volando y fechas como esta ayudan a levantar la vista.',
        'Ojalá hoy haya un rato para eso.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: turno de los recuerdos',
      lines: [
        '¿[Tienes|Tiene] alguna historia ligada a este día?',
        'Las anécdotas pequeñas suelen ser las mejores.',
      ],
    },
    {
      postType: 'story',
      hook: 'Una fecha con nombre propio: {occasion}',
      lines: [
        'Cada persona le da su propio significado, y eso la hace más interesante.',
        'Sea cual sea el [tuyo|suyo], que [tengas|tenga] un buen día.',
      ],
    },
  ],
};
