import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('flor*, jardin*, huert*'),
    subjects: parseSubjects(`
monstera, potos, pothos, filodendro, ficus, calathea, planta de interior
Siempre cabe una planta más
¿Cuántas plantas son demasiadas?
Un poco de verde cambia cualquier rincón.
Cada hoja nueva se celebra como un logro.
Antes de regar, conviene comprobar con un dedo si la tierra sigue húmeda.

suculenta, cactus
Poca agua y mucho carácter
¿Con espinas o sin ellas?
Solo piden un lugar con mucha luz.
Crecen tan despacio que cada brote es noticia.
Se riegan solo cuando la tierra está seca del todo.

orquídea
La paciencia también florece
¿Cuál es [tu|su] truco con las orquídeas?
Sus flores acompañan durante semanas.
Meses sin novedades y, de pronto, una vara nueva.
Después de regar, hay que dejar escurrir toda el agua.

esqueje, propagación
De una planta salen muchas
¿Enraizar en agua o directo en tierra?
Toda selva casera empezó con un tallito.
La primera raíz se mira diez veces al día.
El corte se hace justo debajo de un nudo, que es de donde salen las raíces.

ramo, tulipán, peonía, girasol, ranúnculo, dalia, clavel, arreglo floral
Las flores no necesitan motivo
¿Cuál es [tu|su] flor favorita?
Hay cosas que se dicen mejor con flores.
Cada tallo acaba encontrando su lugar.
Con agua limpia y los tallos recortados, las flores duran más.

huerto, cosecha, semilla, tomate, albahaca
Todo empieza en la tierra
¿Qué no puede faltar en un huerto?
Lo que se cultiva en casa se disfruta el doble.
El primer brote siempre parece un milagro.
Regar temprano y al pie de la planta aprovecha mejor el agua.
`),
  },
  {
    nicheIds: ['interior'],
    tradeCues: splitList('reforma*, remodela*, carpint*, arquitect*, tapicer*'),
    subjects: parseSubjects(`
sofá, sala de estar, sillón
El mejor lugar de la casa
¿Cada quien tiene su lugar fijo en el sofá?
Dan ganas de cancelar los planes y quedarse.
Las mejores conversaciones acaban siempre aquí.
Antes de comprar un mueble grande, hay que medir también las puertas.

dormitorio, cabecero, ropa de cama
Aquí empieza el descanso
¿La cama se hace todos los días?
Es lo primero y lo último que se ve cada día.
Hay espacios que invitan a bajar la voz.
Una luz cálida y baja hace más acogedor el dormitorio.

recibidor, pasillo
La casa empieza en la puerta
¿Dónde acaban las llaves al llegar a casa?
Llegar a casa se disfruta desde el primer paso.
Los espacios de paso son los que más se viven.
Los muebles suspendidos despejan el suelo y dan amplitud.

lámpara, iluminación
La luz lo cambia todo
¿Luz cálida o luz blanca?
El mismo espacio parece otro con la luz adecuada.
Una casa se conoce de verdad al anochecer.
Varios puntos de luz funcionan mejor que uno solo en el techo.

reforma, remodelación
La misma casa, otra vida
¿Primero la cocina o el baño?
A veces la casa ideal es la que ya se tiene.
Antes del resultado siempre hay mucho polvo.
Conviene reservar parte del presupuesto para imprevistos.
`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('hipotec*, alquiler*'),
    subjects: parseSubjects(`
piso, departamento, depa, apartamento, ático, chalet
¿Y si el próximo hogar es este?
¿Qué pesa más: la luz, el espacio o la zona?
Las fotos ayudan, pero una casa se entiende al visitarla.
En cada visita, alguien empieza a colocar muebles con la mirada.
Una segunda visita a otra hora revela la luz y el ruido reales.

hipoteca, crédito hipotecario
Primero los números, luego las llaves
¿Qué parte del proceso genera más dudas?
Con las cuentas claras, se busca con más calma.
Detrás de cada firma hay muchas cuentas hechas de noche.
Hay que comparar el costo total, y no solo la cuota mensual.
`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('perr*, gat*, canin*, felin*, adiestra*, animal*'),
    subjects: parseSubjects(`
perro, perrito, cachorro
La vida es mejor con perro
¿Cómo se llama el perro de la casa?
Ellos lo dan todo y merecen lo mismo.
Nadie celebra una llegada como un perro.
Los premios enseñan más si llegan justo después de la conducta.

gato, gatito, michi
Aquí manda el gato
¿Cama propia o caja de cartón?
Su majestad merece lo mejor.
Un gato elige cuándo, dónde y con quién.
Muchos gatos beben más si el agua está lejos de la comida.

peluquería canina, baño y corte, estética canina, deslanado
Día de spa a cuatro patas
¿El baño es fiesta o drama?
Los abrazos se disfrutan más con el pelo limpio.
La sacudida llega siempre antes que la toalla.
Los nudos se deshacen antes del baño, porque el agua los aprieta.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('mecánic*, automotriz, limpieza, bici*, ciclismo'),
    subjects: parseSubjects(`
cambio de aceite, frenos, neumático, llanta
Mejor revisar que lamentar
¿Revisión a tiempo o cuando suena algo raro?
Se viaja mejor sin ruidos sospechosos.
Cada ruido cuenta algo a quien sabe escucharlo.
Anotar la fecha de cada revisión ayuda a no saltarse la siguiente.

limpieza profunda, colchón, tapicería, alfombra
Qué bien sienta lo limpio
¿Qué tarea se deja siempre para el final?
Es casi como volver a estrenar.
El color original suele ser una sorpresa.
Las manchas se absorben con un paño, sin frotar.
`),
  },
];
