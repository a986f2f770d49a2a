import { expect, test } from 'vitest';
import { buildHashtagResponse } from '../../dev/responseBuilders.ts';
import { parseHashtags, scoreHashtags } from './mastodon.ts';

const NOW = Date.parse('2027-02-09T12:00:00Z');

const scoreResponses = (...responses) =>
  scoreHashtags(
    responses.flatMap(tags => parseHashtags(buildHashtagResponse(tags, NOW))),
    NOW,
  );

test('scores accounts over the week, with a negative delta for a falling tag', () => {
  expect(
    scoreResponses({ Rising: [0, 30, 30, 20, 10, 5, 5], Falling: [0, 5, 5, 5, 10, 10, 15] }),
  ).toEqual([
    { label: '#rising', score: 100, delta: 60 },
    { label: '#falling', score: 50, delta: -20 },
  ]);
});

test('ignores the incomplete day and days before the week', () => {
  const tags = { today: [900], old: [0, 0, 0, 0, 0, 0, 0, 0, 900], steady: [900, 10] };
  expect(scoreResponses(tags)).toMatchObject([{ label: '#steady' }]);
});

test('counts accounts once when two hosts report them', () => {
  const items = scoreResponses({ bread: [0, 10], cake: [0, 20] }, { Bread: [0, 8] });
  expect(items).toMatchObject([
    { label: '#bread', score: 50 },
    { label: '#cake', score: 100 },
  ]);
});

test.each(['MastoArt', 'Fediverse', 'Introduction', 'HashtagGames', 'BakeASongOrPoem', 'NSFW'])(
  'omits #%s',
  name => {
    expect(scoreResponses({ [name]: [0, 50] })).toEqual([]);
  },
);

test.each(['toothpaste', 'groeten', 'bookclub', 'songwriting'])('keeps #%s', name => {
  expect(scoreResponses({ [name]: [0, 50] })).toHaveLength(1);
});
