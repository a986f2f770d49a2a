import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Spanish spelling', () => {
  it.each([
    ['20% dto en la panaderia este sabado', '20% de descuento en la panadería este sábado'],
    ['la coleccion ya esta disponible', 'la colección ya está disponible'],
    ['estas regando demasiado', 'estás regando demasiado'],
    ['como cuidar a tu bebe', 'cómo cuidar a tu bebé'],
    ['que prefieres cafe o te', 'qué prefieres café o té'],
    ['no se que leer', 'no sé qué leer'],
    ['no lo dejeis pal ultimo dia', 'no lo dejéis para el último día'],
    ['vendriais', 'vendríais'],
    ['llevabamos meses', 'llevábamos meses'],
    ['sigue tiñendose', 'sigue tiñéndose'],
    ['sigue recuperandose', 'sigue recuperándose'],
    ['vino doña amparo', 'vino doña Amparo'],
    ['nadie se hizo daño pero hoy cerramos', 'nadie se hizo daño, pero hoy cerramos'],
    ['8 fotos x $1200', '8 fotos por $1200'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'mira estas tazas y esta preciosa jarra',
    'bebe agua',
    'acabamos y grabamos',
    'quito el esmalte por 20 lucas',
    'pollo en chile verde',
    'tinte para cubrir canas',
    'depilación de axilas e ingles',
    'para que quede suelto',
    'porque te lo mereces',
    'la feria funcionó',
    'limited edition',
    'cerramos el lunes el martes abrimos antes',
    'tenemos unos preciosos ramos de novia',
    'mono de lino',
    'deseando que llegara este día',
    'vinisteis cuando estabais de viaje',
    'ustedes son lo mejor',
    'vos elegís envío o retiro',
    'tiene un don especial',
    'pequeño pero luminoso',
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
