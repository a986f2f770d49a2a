import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../core/time.ts';
import { parseSearches, scoreSearches } from './googleTrends.ts';

const NOW = 10 * DAY_MS;

const buildFeed = items =>
  `<rss><channel>${items.map(([title, traffic]) => `<item><title>${title}</title><ht:approx_traffic>${traffic}</ht:approx_traffic></item>`).join('')}</channel></rss>`;
const createObservation = (key, value, ageHours) => ({
  key,
  label: key,
  value,
  observedAt: NOW - ageHours * HOUR_MS,
});

test('decodes entities and traffic with separators', () => {
  expect(parseSearches(buildFeed([['Caf&#233; d&apos;Or', '20,000+']]), NOW)).toEqual([
    { key: "café d'or", label: "Café d'Or", value: 20_000, observedAt: NOW },
  ]);
});

test('skips a malformed item and keeps the others', () => {
  const feed = buildFeed([
    ['', '100+'],
    ['no traffic', 'many'],
    ['eclipse', '500+'],
  ]);
  expect(parseSearches(feed, NOW)).toMatchObject([{ label: 'eclipse' }]);
});

test('compares with the traffic of three hours earlier', () => {
  const history = [
    createObservation('eclipse', 9, 6),
    createObservation('eclipse', 99, 3),
    createObservation('eclipse', 999, 1),
    createObservation('eclipse', 9_999, 0),
  ];
  expect(scoreSearches(history, NOW)).toEqual([{ label: 'eclipse', score: 100, delta: 50 }]);
});

test('counts a query that entered the list from zero', () => {
  const history = [createObservation('old', 9_999, 4), createObservation('new', 99, 0)];
  expect(scoreSearches(history, NOW)).toContainEqual({ label: 'new', score: 50, delta: 50 });
});

test('any history gives each query one score from 0 to 100, and the top query 100', () => {
  const observations = fc.array(
    fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 1 }), fc.nat(23)),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(observations, rows => {
      const history = rows
        .map(row => createObservation(...row))
        .toSorted((a, b) => a.observedAt - b.observedAt);
      const scores = scoreSearches(history, NOW).map(item => item.score);
      expect(scores).toHaveLength(new Set(rows.map(([key]) => key)).size);
      expect(Math.min(...scores)).toBeGreaterThan(0);
      expect(Math.max(...scores)).toBeCloseTo(100);
    }),
    { seed: 1 },
  );
});
