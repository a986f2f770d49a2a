import { expect, test } from 'vitest';
import { buildFormatResponse } from '../../dev/responseBuilders.ts';
import { DAY_MS } from '../core/time.ts';
import { parseFormats, scoreFormats } from './bluesky.ts';

const NOW = Date.parse('2027-02-09T12:00:00Z');
const PREVIOUS_WEEK = NOW - 8 * DAY_MS;

const createEmbed = (type, fields) => ({ $type: `app.bsky.embed.${type}#view`, ...fields });
const scoreBatches = (...batches) => scoreFormats(parseFormats(buildFormatResponse(batches)), NOW);

function parsePost(fields) {
  const post = {
    uri: 'at://did:example:baker/post/1',
    indexedAt: '2027-02-09T11:00:00.000Z',
    ...fields,
  };
  return parseFormats(JSON.stringify({ feed: [{ post }] }))[0];
}

test.each([
  ['text', undefined],
  ['text', createEmbed('record')],
  ['link', createEmbed('external')],
  ['photo', createEmbed('images', { images: [{}] })],
  ['carousel', createEmbed('images', { images: [{}, {}] })],
  ['carousel', createEmbed('gallery')],
  ['video', createEmbed('video')],
  ['video', createEmbed('recordWithMedia', { media: createEmbed('video') })],
])('classifies as %s: %j', (expected, embed) => {
  expect(parsePost({ embed }).label).toBe(expected);
});

test('keeps no text, author or URI', () => {
  const observation = parsePost({ author: { handle: 'baker' }, record: { text: 'Fresh bread' } });
  expect(JSON.stringify(observation)).not.toMatch(/baker|bread/);
});

test('scores the share of this week and its change from the previous week', () => {
  expect(
    scoreBatches(
      { indexedAt: PREVIOUS_WEEK, counts: { photo: 50, video: 50 } },
      { indexedAt: NOW, counts: { photo: 1, video: 3 } },
    ),
  ).toEqual([
    { label: 'photo', score: 25, delta: -25 },
    { label: 'video', score: 75, delta: 25 },
  ]);
});

test('reports no change against a previous week with few posts', () => {
  expect(
    scoreBatches(
      { indexedAt: PREVIOUS_WEEK, counts: { text: 2 } },
      { indexedAt: NOW, counts: { photo: 5 } },
    ),
  ).toEqual([{ label: 'photo', score: 100, delta: 0 }]);
});

test('counts a post once when several polls return it', () => {
  const batch = { indexedAt: NOW, counts: { photo: 1 } };
  expect(scoreBatches(batch, batch, { indexedAt: NOW, counts: { video: 1 } })).toMatchObject([
    { score: 50 },
    { score: 50 },
  ]);
});
