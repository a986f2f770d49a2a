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
  ])('leaves "%s" unchanged', text => {
    expect(cleanText(text, spelling)).toBe(text);
  });
});
