import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, deport*, running, boxeo, entrena*, atlet*'),
    subjects: parseSubjects(`
sentadilla, día de pierna, glúteos, zancada
Hoy toca pierna
¿El día de pierna se ama o se sufre?
Las escaleras de cada día lo agradecen.
La última repetición siempre parece la más larga.
Primero se domina el movimiento y después se añade peso.

peso muerto, pesas, mancuerna, kettlebell, entrenamiento de fuerza
La fuerza se construye
¿Peso libre o máquinas?
Para empezar no hace falta levantar mucho.
Un día, el peso que asustaba pasa a ser el de calentar.
Anotar cargas y repeticiones es la forma más simple de ver el progreso.

dominada, flexión, calistenia, lagartija
Con el propio peso basta
¿Qué ejercicio se [te|le] resiste todavía?
Hay una versión para cada punto de partida.
La primera repetición completa no se olvida.
Una variante fácil bien hecha enseña más que una difícil a medias.

running, maratón, salir a correr, trote
Kilómetro a kilómetro
¿Correr con música o en silencio?
Lo más difícil es cruzar la puerta.
El primer kilómetro casi siempre miente.
En los días suaves, el ritmo correcto es el que permite conversar.

hiit, funcional, bootcamp, spinning, cardio
Hoy se suda
¿Entrenar en grupo o a solas?
En compañía, el esfuerzo se lleva mejor.
Ningún minuto dura tanto como el último.
Empezar un poco por debajo del máximo ayuda a terminar con buena técnica.

entrenamiento personal, plan de entrenamiento
Cada cuerpo pide su plan
¿Qué cuesta más: empezar o mantenerse?
Con un plan claro, solo queda presentarse.
El progreso se nota primero en las cosas de todos los días.
Un plan que cabe en la semana vale más que uno perfecto.

boxeo, kickboxing
Guantes puestos
¿Técnica, saco o cuerda?
Durante un asalto no se piensa en nada más.
Tres minutos pueden ser larguísimos.
Después de cada golpe, la mano vuelve a la guardia.
`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates, fisio*, bienestar, medita*, danza, baile'),
    subjects: parseSubjects(`
estiramiento, movilidad, flexibilidad
El cuerpo pide espacio
¿Qué se queja primero: cuello, espalda o cadera?
Unos minutos bastan para empezar.
Siempre hay un lado que coopera más que el otro.
Al estirar se busca una tensión suave, nunca dolor.

pilates, reformer
Parece fácil hasta que se prueba
¿Suelo o máquina?
Es un rato para moverse con toda la atención.
El movimiento más pequeño es el que más hace temblar.
Cuanto más lento el movimiento, más fácil es controlarlo.

meditación, meditar, mindfulness, respiración, pranayama
Un momento para respirar
¿Al despertar o antes de dormir?
Es un rato en el que nadie pide nada.
La mente se va mil veces, y mil veces se vuelve.
Para empezar, unos minutos al día valen más que una sesión larga.

vinyasa, hatha, ashtanga, saludo al sol, clase de yoga
Respirar y moverse, nada más
¿Cuál es [tu|su] postura favorita?
No hace falta ser flexible para empezar.
Cada práctica es distinta, aunque la secuencia se repita.
Si la respiración se corta, conviene suavizar la postura.

yin yoga, yoga restaurativo, yoga nidra, savasana
Hoy toca ir despacio
¿Qué cuesta más: moverse o parar?
Descansar también merece un lugar en la agenda.
El silencio del final es parte de la práctica.
Conviene tener una manta cerca, porque el cuerpo se enfría en reposo.

bachata, zumba, baile, ballet
Que suene la música
¿Con qué canción es imposible no bailar?
El ritmo también se aprende.
Llega un día en que los pies dejan de contar.
Primero los pies, despacio. Los brazos se añaden después.
`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barber*, estilista, salón de belleza, trenza*'),
    subjects: parseSubjects(`
balayage, mechas, rubio, babylights
Un poco de luz lo cambia todo
¿Tonos cálidos o fríos?
A veces el cambio está en unos reflejos bien puestos.
El color de verdad aparece con el secado.
El protector térmico ayuda a que el tono dure más.

tinte, coloración, cobrizo, pelirrojo
Con ganas de otro color
¿Cambio sutil o cambio radical?
Un color nuevo se estrena todos los días.
La espera con el tinte puesto siempre tiene su intriga.
El agua tibia conserva el color mejor que la muy caliente.

corte de pelo, corte de cabello, flequillo, fleco, bob, pixie
Unas tijeras y aire nuevo
¿Solo las puntas o cambio de verdad?
Un buen corte facilita todas las mañanas.
El primer mechón que cae siempre impone.
Una foto de referencia evita casi todos los malentendidos.

rizo, rulos, método curly, pelo rizado
Cada rizo tiene su carácter
¿Definición o volumen?
Entender la propia textura cambia la rutina.
No hay dos días de rizos iguales.
Se desenredan mejor mojados y con acondicionador.

barba, afeitado, degradado, fade
La diferencia está en el contorno
¿Cada cuánto toca pasar por la barbería?
Es un rato en el sillón que se nota toda la semana.
Los últimos milímetros son los que llevan más tiempo.
El agua tibia ablanda el pelo antes de pasar la cuchilla.

keratina, alisado, tratamiento capilar
El pelo también pide mimos
¿Qué da más guerra: el frizz o la sequedad?
Dan ganas de tocarse el pelo a cada rato.
Al terminar, la mano se va sola al pelo.
Al secar, es mejor presionar con la toalla que frotar.

peinado, recogido, trenza
Cada mechón en su lugar
¿Pelo suelto o recogido?
Hay ocasiones que empiezan por el peinado.
Lo que parece natural suele llevar más trabajo.
El pelo con algo de textura se sujeta mejor.
`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('uñas, manicur*, nail*, pestaña*, ceja*, spa, masaj*, depila*'),
    subjects: parseSubjects(`
manicura, manicure, nail art, uñas acrílicas, uñas de gel, semipermanente, gelish, esmalte
Manos listas para lucirse
¿Tonos naturales o mucho color?
Es un pequeño gusto que se ve todo el día.
Elegir el color es la parte más larga de la cita.
Un poco de aceite de cutícula a diario mantiene el acabado bonito.

pedicura, pedicure
Los pies también cuentan
¿Del mismo color que las manos o distinto?
Cargan con todo el día y merecen su rato.
Hay pocos momentos tan tranquilos como tener los pies en remojo.
Las uñas de los pies se cortan rectas.

pestañas, cejas, microblading
Todo está en la mirada
¿Efecto natural o bien marcado?
Un detalle pequeño cambia toda la expresión.
Aquí se trabaja pelo a pelo.
Un cepillo limpio cada mañana las mantiene en su lugar.

limpieza facial, skincare, sérum, rutina facial, hidratante
Un rato para la piel
¿Rutina de tres pasos o de diez?
Cuidarse también es reservar un rato sin prisas.
Cada piel tiene sus tiempos.
Los productos nuevos se prueban de uno en uno.

protector solar, bloqueador, spf
El paso que nunca sobra
¿A diario o solo en la playa?
El mejor es el que da gusto ponerse cada día.
Las orejas y el cuello son los eternos olvidados.
Al aire libre, conviene reaplicarlo cada dos horas.

maquillaje, labial, delineado
Brochas listas
¿Labios u ojos protagonistas?
La idea es reconocerse en el espejo y sonreír.
El mejor momento es la primera mirada al espejo.
Las capas finas duran más que una gruesa.

masaje, spa
Hora de soltar los hombros
¿Presión suave o intensa?
Es un rato sin teléfono y sin pendientes.
A veces la tensión solo se nota cuando se va.
Decir qué presión resulta cómoda mejora toda la sesión.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tatua*, tattoo*'),
    subjects: parseSubjects(`
tatuaje, tattoo, tatu, flash
Hay historias que van en la piel
¿A color o en negro?
Una idea a medias basta para empezar a dibujar.
El momento de mirarse al espejo nunca cansa.
Una vez curado, el protector solar ayuda a conservarlo.
`),
  },
];
