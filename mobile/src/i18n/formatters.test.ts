import { createFormatters } from './formatters';

test.each([
  ['en', 22_800, '0:22.8'],
  ['it', 22_800, '0:22,8'],
  ['fr', 0, '0:00,0'],
  ['en', 59_999, '0:59.9'],
  ['de', 605_250, '10:05,2'],
] as const)('formatTimecode in %s formats %d ms as %s', (language, timeMs, expected) => {
  expect(createFormatters(language, 'GB', true).formatTimecode(timeMs)).toBe(expected);
});
