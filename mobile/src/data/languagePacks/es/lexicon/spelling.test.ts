import { cleanText } from '../../../../domain/writing/cleanText';
import { spelling } from './spelling';

describe('Spanish spelling', () => {
  it.each([
    ['20% dto en la panaderia este sabado', '20% de descuento en la panadería este sábado'],
    ['la coleccion ya esta disponible', 'la colección ya está disponible'],
    ['estas regando demasiado', 'estás regando demasiado'],
    ['como cuidar a tu bebe', 'cómo cuidar a tu bebé'],
    ['que prefieres cafe o te', 'qué prefieres: café o té'],
    ['no se que leer', 'no sé qué leer'],
    ['estoy con fiebre muevo las citas', 'estoy con fiebre, muevo las citas'],
    ['si te duele la rodilla baja el peso', 'si te duele la rodilla, baja el peso'],
    ['no lo dejeis pal ultimo dia', 'no lo dejéis para el último día'],
    ['el pedido llegara el lunes', 'el pedido llegará el lunes'],
    ['menu del dia lentejas y merluza', 'menú del día: lentejas y merluza'],
    ['si tiene hojas amarillas puede ser el riego', 'si tiene hojas amarillas, puede ser el riego'],
    ['ustedes madrugan o trasnochan', 'ustedes madrugan o trasnochan?'],
    ['sigue recuperandose', 'sigue recuperándose'],
    ['probando un latte nuevo, os gusta?', 'probando un latte nuevo, ¿os gusta?'],
  ])('repairs "%s"', (text, expected) => {
    expect(cleanText(text, spelling)).toBe(expected);
  });

  it.each([
    'mira estas tazas y esta preciosa jarra',
    'bebe agua',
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
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
