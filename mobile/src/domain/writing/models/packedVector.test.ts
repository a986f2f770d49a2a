import fc from 'fast-check';
import {
  createRectifier,
  createSlicer,
  packColumn,
  packVector,
  sumLanes,
  unpackVector,
} from './packedVector';

const createValuesArbitrary = (maxMagnitude, maxLength = 30) =>
  fc.array(fc.integer({ min: -maxMagnitude, max: maxMagnitude }), { minLength: 1, maxLength });
const valuesArbitrary = createValuesArbitrary(2 ** 23 - 1);

describe('a packed vector', () => {
  it('unpacks to its values', () => {
    fc.assert(
      fc.property(valuesArbitrary, values => {
        expect(unpackVector(packVector(values), values.length)).toEqual(values);
      }),
    );
  });

  it('is the same from a column of rows', () => {
    fc.assert(
      fc.property(valuesArbitrary, values => {
        expect(
          packColumn(
            values.map(value => [0, value]),
            1,
          ),
        ).toBe(packVector(values));
      }),
    );
  });

  it('is convolved by a multiplication', () => {
    expect(unpackVector(packVector([1, -2, 3]) * packVector([10, -1]), 4)).toEqual([
      10, -21, 32, -3,
    ]);
  });

  it('is sliced like an array', () => {
    fc.assert(
      fc.property(valuesArbitrary, valuesArbitrary, valuesArbitrary, (before, middle, after) => {
        const vector = packVector([...before, ...middle, ...after]);
        expect(createSlicer(before.length, middle.length)(vector)).toBe(packVector(middle));
      }),
    );
  });

  it('is rectified lane by lane', () => {
    fc.assert(
      fc.property(valuesArbitrary, values => {
        expect(createRectifier(values.length, 5n)(packVector(values))).toBe(
          packVector(values.map(value => Math.max(value, 0) >> 5)),
        );
      }),
    );
  });

  it('sums its lanes', () => {
    fc.assert(
      fc.property(createValuesArbitrary(100_000), values => {
        expect(sumLanes(packVector(values))).toBe(values.reduce((sum, value) => sum + value));
      }),
    );
  });
});
