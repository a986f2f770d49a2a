import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

const DATABASE_URL = 'mysql://user@127.0.0.1/hookline';

test('an empty variable takes its default', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(8787);
});

test.each([
  ['DATABASE_URL', 'hookline'],
  ['DATABASE_URL', 'postgres://user@127.0.0.1/hookline'],
  ['DATABASE_URL', 'mysql://user@127.0.0.1'],
  ['PORT', 'http'],
  ['MASTODON_ORIGINS', 'https://social.example'],
  ['MASTODON_ORIGINS', 'xx=https://social.example'],
  ['GOOGLE_TRENDS_ORIGIN', 'trends.example'],
])('rejects %s=%s by name', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
