import { z } from 'zod';
import { decodeRecord, encodeRecord, NewerVersionError } from './recordFormat';

const format = {
  name: 'note',
  schema: z.object({ lines: z.array(z.string()) }),
  migrations: [text => ({ text }), ({ text }) => ({ lines: text.split('\n') })],
};

test.each([
  [1, 'a\nb'],
  [2, { text: 'a\nb' }],
  [3, { lines: ['a', 'b'] }],
])('migrates version %i to the current shape', (version, data) => {
  expect(decodeRecord(format, JSON.stringify({ version, data }))).toEqual({ lines: ['a', 'b'] });
});

test('writes the current version', () => {
  expect(JSON.parse(encodeRecord(format, { lines: [] })).version).toBe(3);
});

test('refuses a record from a newer release', () => {
  expect(() => decodeRecord(format, '{"version":4,"data":{"lines":[]}}')).toThrow(
    NewerVersionError,
  );
});
