import { findTopTrend } from './topTrend';

const TRENDS = [
  { kind: 'search', label: 'train times', score: 60 },
  { kind: 'search', label: 'northern lights', score: 90 },
  { kind: 'search', label: 'bakery near me', score: 20 },
  { kind: 'hashtag', label: '#sixnations', score: 100 },
  { kind: 'hashtag', label: '#sourdough', score: 40 },
  { kind: 'format', label: 'photo', score: 95 },
];

test('prefers the highest-scoring match for the niche', () => {
  expect(findTopTrend(TRENDS, { niche: 'bakery', language: 'en' }).label).toBe('#sourdough');
});

test('falls back to the highest-scoring search, never a format', () => {
  expect(findTopTrend(TRENDS, { niche: 'photo', language: 'en' }).label).toBe('northern lights');
});

test('is undefined without trends', () => {
  expect(findTopTrend([], { niche: 'bakery', language: 'en' })).toBeUndefined();
});
