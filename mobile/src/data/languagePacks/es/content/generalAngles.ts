import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: '¿Cómo [llegaste|llegó] hasta aquí?',
    lines: [
      'Una recomendación, una búsqueda o pura casualidad: <me|nos> da curiosidad saberlo.',
      'Si fue gracias a alguien, esa persona merece un saludo.',
    ],
  },
  {
    postType: 'engage',
    hook: 'La pregunta que parece demasiado básica',
    lines: [
      '¿Qué [has|ha] querido saber siempre sobre lo que <hago|hacemos>?',
      'Seguro que alguien más tiene la misma duda.',
    ],
  },
  {
    postType: 'engage',
    hook: '¿El proceso o el resultado?',
    lines: [
      'Hay quien disfruta viendo cada paso y quien prefiere ir directo al final. ¿Qué [te|le] gusta más?',
      'La respuesta <me|nos> ayuda a decidir qué mostrar.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Se buscan buenas noticias',
    lines: [
      '¿Qué [te|le] salió bien en estos últimos días, por pequeño que sea?',
      'Hacer por fin esa llamada pendiente cuenta.',
    ],
  },
  {
    postType: 'engage',
    hook: '¿Qué [querías|quería] ser a los ocho años?',
    lines: [
      '<Me|Nos> encantaría saber cuánto se parece a lo que [haces|hace] hoy.',
      'Los giros inesperados suelen ser la mejor parte.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Hoy el día trae una hora de regalo',
    lines: [
      'No vale usarla para trabajar ni para limpiar. ¿En qué la [gastas|gasta]?',
      'Dormir es una respuesta perfectamente válida.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Un consejo que sí sirvió',
    lines: [
      '¿Cuál [sigues|sigue] aplicando años después, y quién [te|se] lo dio?',
      'Los refranes de familia también entran.',
    ],
  },
  {
    postType: 'engage',
    hook: '¿Con música o en silencio?',
    lines: [
      'Cuando algo pide toda [tu|su] atención, ¿qué suena de fondo?',
      'Se aceptan recomendaciones.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Pasemos lista',
    lines: [
      '¿Desde qué ciudad o pueblo <me|nos> [lees|lee]?',
      '[Añade|Añada] algo de allí que todo el mundo debería conocer.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Lo que hace que alguien inspire confianza',
    lines: [
      'Al elegir a un profesional, ¿qué pesa más para [ti|usted]: una recomendación, sus trabajos o el trato?',
      'A veces lo decide un detalle mínimo.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Media hora de charla sin preparar nada',
    lines: [
      '¿De qué tema [podrías|podría] hablar sin mirar un solo apunte?',
      'Cuanto más raro, más ganas de escucharlo.',
    ],
  },
  {
    postType: 'engage',
    hook: '¿Papel, teléfono o pura memoria?',
    lines: [
      'Cada quien lleva sus pendientes como puede. ¿Cuál es [tu|su] sistema?',
      'Anotar algo ya hecho solo para tacharlo también vale.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Cómo recibir una respuesta útil a la primera',
    lines: [
      'Al hacer una consulta, [incluye|incluya] qué [necesitas|necesita], para qué y para cuándo.',
      'Esas pocas líneas ahorran varios días de mensajes.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Una buena reseña cuenta un detalle',
    lines: [
      '«Todo perfecto» alegra, pero explicar qué se buscaba y cómo resultó ayuda a otros a decidir.',
      'Con dos frases es suficiente.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Dos precios solo se comparan si incluyen lo mismo',
    lines: [
      'Antes de decidir, [revisa|revise] qué cubre cada uno, en qué plazo y qué se paga aparte.',
      'La diferencia suele estar en lo que no aparece escrito.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Un ejemplo explica más que diez adjetivos',
    lines: [
      '«Sencillo» significa algo distinto para cada persona. Una foto o un enlace evitan malentendidos.',
      'Mostrar lo que no gusta ayuda igual.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Las fechas importantes se planean hacia atrás',
    lines: [
      '[Parte|Parta] del día señalado, [resta|reste] lo que tarda cada paso y [deja|deje] margen para imprevistos.',
      'Lo que depende de otras personas va primero.',
    ],
  },
  {
    postType: 'teach',
    hook: 'La pregunta que conviene hacerle a quien sabe',
    lines: [
      '«¿Cuál es el error más común al empezar?». La respuesta resume años de oficio en un minuto.',
      'Y casi todo el mundo disfruta contestándola.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Para aprender algo, mejor poco y seguido',
    lines: [
      'Un cuarto de hora varios días suele rendir más que una tarde entera de vez en cuando.',
      '[Conserva|Conserve] el primer intento: será la mejor medida del avance.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Las opiniones intermedias son las que más cuentan',
    lines: [
      'Las reseñas de tres y cuatro estrellas suelen explicar con calma lo bueno y lo mejorable.',
      '[Fíjate|Fíjese] en las recientes y en lo que se repite.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Lo hablado se recuerda mejor por escrito',
    lines: [
      'Tras acordar algo, un mensaje breve con el qué y el cuándo evita dos versiones distintas.',
      'Lleva un minuto y las dos partes lo agradecen.',
    ],
  },
  {
    postType: 'story',
    hook: 'Lo que parece fácil llevó su tiempo',
    lines: [
      'Detrás de un gesto rápido y seguro hay muchos intentos lentos y torpes.',
      'La práctica tiene esa costumbre de borrar sus propias huellas.',
    ],
  },
  {
    postType: 'story',
    hook: 'Nadie nace sabiendo',
    lines: [
      'Toda persona que domina algo tuvo un primer día y una pregunta que no se atrevía a hacer.',
      'Recordarlo ayuda a explicar las cosas con más calma.',
    ],
  },
  {
    postType: 'story',
    hook: 'El detalle que casi nadie va a notar',
    lines: [
      'Se podría dejar como está y no pasaría nada. Pero quien lo hizo sabe que está ahí.',
      'En ese último repaso vive el cariño por un oficio.',
    ],
  },
  {
    postType: 'story',
    hook: 'La mayoría de los días no da para foto',
    lines: [
      'Preparar, ordenar, responder, corregir y vuelta a empezar.',
      'Todo lo que luego vale la pena mostrar sale de ahí.',
    ],
  },
  {
    postType: 'story',
    hook: 'Un «gracias» puede arreglar una semana',
    lines: [
      'Se escribe en diez segundos y quien lo recibe lo relee varias veces.',
      'A quienes se toman ese momento con el trabajo ajeno: se nota, y mucho.',
    ],
  },
  {
    postType: 'story',
    hook: 'Las ideas no respetan horarios',
    lines: [
      'Se esconden toda la tarde y aparecen en la ducha o justo antes de dormir.',
      'A veces, alejarse un rato es la forma más rápida de avanzar.',
    ],
  },
  {
    postType: 'story',
    hook: 'Hay cosas que solo enseña un error',
    lines: [
      'Se pueden leer cien veces, pero se aprenden el día en que toca repetirlo todo.',
      'Con el tiempo, a esa colección se le llama experiencia.',
    ],
  },
  {
    postType: 'story',
    hook: '«Conozco a alguien que te puede ayudar»',
    lines: [
      'Muchos proyectos salen adelante gracias a esa frase, dicha en una sobremesa cualquiera.',
      'Quien recomienda presta su palabra, y eso obliga a cuidarla.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Preguntar no compromete a nada',
    lines: [
      'Si algo de lo que [ves|ve] por aquí [te|le] interesa, [escríbe|escríba]<me|nos> y lo hablamos.',
      'Un «hola, tengo una duda» es suficiente.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Las ideas a medias son bienvenidas',
    lines: [
      'No hace falta tenerlo todo claro para mandar un mensaje. [Cuénta|Cuénte]<me|nos> lo que [tengas|tenga].',
      'Hablando suele aparecer el resto.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: '¿Será esto lo que [buscas|busca]?',
    lines: [
      '[Explíca|Explíque]<me|nos> qué [necesitas|necesita] y [te|le] <diré|diremos> con sinceridad si <puedo|podemos> ayudar.',
      'Salir de dudas lleva solo un mensaje.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Para quien lleva tiempo mirando en silencio',
    lines: [
      'Gracias por estar ahí. Cuando [quieras|quiera] saber más, <estoy|estamos> a un mensaje de distancia.',
      'Sin ninguna prisa.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'En una publicación no cabe todo',
    lines: [
      'Si [te|le] falta algún detalle sobre lo que <hago|hacemos>, [pregunta|pregunte] con confianza.',
      'Es un tema del que siempre <tengo|tenemos> ganas de hablar.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: '¿Algo en mente para los próximos meses?',
    lines: [
      'Si [crees|cree] que <puedo|podemos> aportar algo, este es buen momento para conversarlo.',
      'Con tiempo, siempre hay más opciones.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Ese mensaje que siempre queda para mañana',
    lines: [
      'Si [tenías|tenía] pendiente escribir<me|nos>, aquí va el recordatorio amable.',
      'Con dos líneas ya hay por dónde empezar.',
    ],
  },
];
