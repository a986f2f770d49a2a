import { expect, test } from 'vitest';
import { normalizeKey } from '../core/text.ts';
import { listFlaggedTags } from './tagList.ts';

const entries = listFlaggedTags();
const tags = entries.map(entry => entry.tag);

test('lists each tag once', () => {
  expect(tags.filter((tag, index) => tags.indexOf(tag) !== index)).toEqual([]);
});

test('tags are normalised and contain only letters and digits', () => {
  expect(tags.filter(tag => tag !== normalizeKey(tag) || /[^\p{L}\d]/u.test(tag))).toEqual([]);
});

test.each([
  ['followforfollow', 'banned'],
  ['sigodevolta', 'banned'],
  ['argentfacile', 'restricted'],
  ['love', 'generic'],
  ['fürdich', 'generic'],
  ['bakery', undefined],
  ['fitness', undefined],
  ['yoga', undefined],
])('the flag of #%s is %s', (tag, expected) => {
  expect(entries.find(entry => entry.tag === tag)?.flag).toBe(expected);
});
