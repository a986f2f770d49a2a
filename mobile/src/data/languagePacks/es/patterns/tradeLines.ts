import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | apicult*, miel, abeja*, colmena*
¿Qué [te|le|os] intriga de la vida en la colmena?
Detrás hay miles de vuelos.
Con las abejas siempre se aprende algo.
Plantar flores de la zona ayuda a las abejas.

# | tatua*, tattoo*
¿Cuál sería [tu|su|vuestro] próximo tatuaje?
Siempre queda lugar para más tinta.
Cada piel cuenta una historia distinta.
A la sesión se llega habiendo comido y dormido bien.

# | músic*, banda, cantante, guitarr*, piano, canto
¿Qué canción [te|le|os] acompaña siempre?
Con música, todo se disfruta más.
La música llega donde no llegan las palabras.
En la segunda escucha aparecen los detalles.

# | contab*, contador*, gestor*, fiscal, finanz*
¿Qué dudas [te|le|os] surgen con este tema?
Con las cuentas claras se duerme mejor.
Los números asustan menos al entenderlos.
Revisar las cuentas cada mes evita sustos.

# | inglés, idioma*, matemáticas, oposiciones, clases particulares
¿Este tema [te|le|os] resulta fácil o difícil?
Con buena guía se aprende mejor.
Nada como el momento en que algo por fin se entiende.
Un rato diario rinde más que un atracón de estudio.

# | fruter*, verduler*, agric*, granja, finca
¿Qué producto de temporada se espera más?
Lo que viene del campo se nota en la mesa.
En el campo, todo tiene su tiempo.
Comprar poco y a menudo evita tirar comida.

# | dental, dentista, odonto*, ortodon*
¿Qué [te|le|os] gustaría saber sobre esto?
Una boca cuidada se nota al sonreír.
No hay dos sonrisas iguales.
Al dentista conviene ir antes de que duela.

# | fontaner*, plomer*, electric*, climatiza*, reforma*, instala*
¿Qué arreglo sigue pendiente en casa?
Un trabajo bien hecho da tranquilidad.
Cada casa guarda alguna sorpresa.
Unas fotos ayudan a afinar el presupuesto.

# | bici*, ciclis*
¿Cuál es [tu|su|vuestra] ruta favorita?
Siempre hay una excusa para pedalear.
En bici, el camino es la mejor parte.
Antes de salir se revisan frenos y ruedas.

# | gaming, gamer, videojuego*, stream*, juegos de mesa
¿Cuál es [tu|su|vuestra] experiencia con esto?
En compañía se juega mejor.
La última partida nunca es la última.
Una pausa a tiempo mejora la siguiente partida.

# | óptica, optometr*
¿Cuándo fue [tu|su|vuestra] última revisión?
Ver bien cambia el día entero.
No hay dos miradas iguales.
Mirar a lo lejos cada rato descansa la vista.

# | uñas, manicur*, nail*
¿Cómo [te|le|os] gusta llevar las uñas?
Unas manos cuidadas alegran el día.
Cada milímetro cuenta.
Las uñas se liman en una sola dirección.

# | barber*
¿Look clásico o moderno?
Un buen corte se nota toda la semana.
En la barbería, cada milímetro cuenta.
Una foto explica el corte mejor que mil palabras.

# | fisio*, kinesi*, podólog*, masaje*
¿Cuál es [tu|su|vuestra] experiencia con esto?
El cuerpo agradece que lo cuiden.
Cada cuerpo tiene su historia y su ritmo.
Una molestia que no se va merece una consulta.

# | psic*, coach*
¿Se habla lo suficiente de este tema?
Con apoyo, el primer paso cuesta menos.
Muchos cambios empiezan con una conversación.
Escribir lo que preocupa ayuda a ordenarlo.

# | nutri*, dietista
¿Qué dudas [te|le|os] surgen con este tema?
Comer bien también es disfrutar.
No hay dos personas que coman igual.
Los hábitos duran más si se cambian de uno en uno.

# | abogad*, legal, jurídic*
¿Qué [te|le|os] gustaría aclarar sobre esto?
Consultar a tiempo da tranquilidad.
Cada caso tiene su letra pequeña.
Lo importante, siempre por escrito y con copia.

# | mecánic*, automotriz
¿Revisión a tiempo o cuando algo suena?
Con todo a punto se viaja mejor.
Cada vehículo tiene sus manías.
Un ruido nuevo conviene revisarlo pronto.

# | flor*
¿Cuál es [tu|su|vuestra] flor favorita?
Las flores no necesitan motivo.
En este oficio no hay dos semanas iguales.
Las flores duran más lejos del calor.

# | carpint*, ebanist*
¿Qué [te|le|os] da curiosidad de este oficio?
Lo bien hecho dura años.
Trabajar la madera enseña paciencia.
Se mide dos veces y se corta una.

# | baile, danza
¿Con qué canción es imposible no bailar?
Nunca es tarde para bailar.
Suena la música y se olvida todo lo demás.
Un paso nuevo se aprende primero despacio.

# | helad*, chocolat*, postre*, dulce*
¿Cuál es [tu|su|vuestra] debilidad dulce?
Siempre hay lugar para algo dulce.
Hay sabores que llevan a la infancia.
Al probar sabores, se empieza por el más suave.

# | vino*, bodega, viñedo*
¿Tinto, blanco o rosado?
Solo falta elegir con quién brindar.
Detrás de cada copa hay un año de trabajo.
El vino se guarda lejos de la luz y del calor.

# bakery |
¿A quién más se le abre el apetito?
Hay antojos que merecen un sí.
Pocas cosas ganan al olor de un horno en marcha.
Al hornear, pesar los ingredientes evita sorpresas.

# cafe |
¿Cuál es [tu|su|vuestro] pedido de siempre?
Una buena pausa mejora el día entero.
Las mejores charlas empiezan con una taza.
El primer sorbo, mejor sin azúcar: dice mucho.

# restaurant | taquer*, pizzer*, bar, catering
¿Qué no puede faltar en [tu|su|vuestra] comida ideal?
Comer bien siempre es buen plan.
Los mejores ratos pasan alrededor de una mesa.
Pidiendo al centro se prueba un poco de todo.

# cooking |
¿Cuál es el truco en [tu|su|vuestra] casa?
Lo hecho en casa sabe distinto.
En cada cocina hay una forma de hacer las cosas.
Conviene leer la receta entera antes de empezar.

# fitness | deport*, boxeo, running
¿Cómo [te|le|os] va con esto al entrenar?
Moverse siempre es buena idea.
El progreso se construye sesión a sesión.
Primero la técnica, después la intensidad.

# yoga | pilates, medita*
¿Cuál es [tu|su|vuestra] experiencia con esto?
Un rato de práctica cambia el día.
Cada práctica enseña algo distinto.
La práctica se adapta al cuerpo, y no al revés.

# beauty | pestaña*, depila*
¿Cuál es [tu|su|vuestra] experiencia con esto?
Dedicarse un rato siempre hace bien.
En belleza, los detalles lo son todo.
Un producto nuevo se prueba antes en una zona pequeña.

# hair |
¿Cuál es [tu|su|vuestra] experiencia con esto?
Con el pelo a gusto, el día empieza mejor.
Cada pelo tiene su historia.
El punto de partida siempre es conocer el propio tipo de pelo.

# fashion |
¿Qué lugar tiene esto en [tu|su|vuestra] forma de vestir?
Un detalle puede renovar todo el look.
El estilo propio se encuentra probando.
Antes de comprar, ayuda pensar tres combinaciones.

# handmade | artesan*
¿Qué [te|le|os] gustaría ver del proceso?
Lo hecho a mano se nota.
Detrás de cada pieza hay horas de paciencia.
Cada material pide su cuidado: conviene preguntarlo.

# art |
¿Qué [te|le|os] transmite esto?
Con arte cerca se vive mejor.
Crear es aprender a mirar despacio.
Tomar distancia ayuda a ver la obra entera.

# photography |
¿Qué es lo primero que [te|le|os] atrapa de una imagen?
Una buena foto gana con los años.
La fotografía enseña a mirar dos veces.
Antes de disparar, hay que ver de dónde viene la luz.

# interior |
¿Cómo se resuelve esto en [tu|su|vuestra] casa?
Un solo cambio puede renovar un espacio.
Un hogar se hace detalle a detalle.
Las muestras se miran en casa, de día y de noche.

# plants | huert*
¿Cómo [te|le|os] ha ido con esto en casa?
Un poco de verde siempre viene bien.
Las plantas enseñan a ir sin prisa.
Mirar las hojas y la tierra cada semana ayuda a actuar a tiempo.

# pets | canin*, felin*, perr*
¿Cuál es [tu|su|vuestra] experiencia con esto?
Dan mucho y merecen lo mejor.
Con los animales se aprende algo cada día.
Observar a diario a nuestros animales ayuda a notar a tiempo cualquier cambio.

# parenting |
¿Cómo se vive esto en [tu|su|vuestra] casa?
En compañía, criar es más fácil.
A criar se aprende sobre la marcha.
Lo que sirve a una familia no siempre sirve a otra.

# travel | hotel, hostal, casa rural
¿Alguien lo ha vivido de primera mano?
Un viaje se disfruta desde que tiene fecha.
De cada viaje se vuelve con algo que contar.
Conviene dejar un rato libre para improvisar.

# realEstate |
¿Qué [te|le|os] gustaría saber sobre esto?
Con buena información se decide mejor.
Detrás de cada propiedad hay una gran decisión.
Antes de firmar, todo se lee con calma.

# marketing |
¿Cómo va este tema en [tu|su|vuestro] negocio?
Un buen negocio merece que lo conozcan.
El buen marketing empieza por escuchar.
Antes del mensaje, hay que saber a quién va dirigido.

# books |
¿Cuál es [tu|su|vuestra] experiencia con esto?
Siempre hay lugar para un libro más.
Cada persona vive la lectura a su manera.
Al leer no hay reglas: cada cual marca su ritmo.

# | queser*, quesos
¿Sabores suaves o intensos?
Con un buen queso, cualquier mesa mejora.
Cada queso necesita su tiempo.
El queso sabe más si sale del frío un rato antes.

# | carnic*, pescader*
¿A la plancha, al horno o en guiso?
Una buena comida empieza en la compra.
Cada pieza tiene su corte y su receta.
Al comprar, ayuda decir cómo se va a cocinar.`);
