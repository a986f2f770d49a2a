import fc from 'fast-check';
import { decodeList, encodeList } from './frontCoding';

describe('front coding', () => {
  it('replaces a shared prefix with its length', () => {
    expect(encodeList(['bake', 'baker', 'bakery', 'rye'])).toBe('0bake\n4r\n5y\n0rye');
  });

  it('decodes what it encoded', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'é', '1', ' ', 'b'.repeat(20)) });
    fc.assert(
      fc.property(fc.array(textArbitrary), texts => {
        const sortedTexts = [...texts].sort();
        expect(decodeList(encodeList(sortedTexts))).toEqual(sortedTexts);
      }),
    );
  });
});
