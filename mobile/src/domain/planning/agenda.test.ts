/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import {
  buildDraft,
  buildKeyDate,
  buildPublishedPost,
  buildScheduledPost,
  TIME_ZONES,
} from '../../../test/fixtures/posts';
import { buildAgenda, reuseEqualDays } from './agenda';
import { groupPostsBySection } from './postOrder';

function buildWeek({ posts = [], ...fields }) {
  const now = new Date('2027-02-09T10:00');
  return buildAgenda(now, {
    now,
    postsBySection: groupPostsBySection(posts),
    keyDates: [],
    postingHours: {},
    network: 'instagram',
    ...fields,
  });
}

const listIds = posts => posts.map(post => post.id);

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('marks a key date on its own day', () => {
    const { days } = buildWeek({ keyDates: [buildKeyDate('2027-02-14', 'Valentine’s Day', [])] });
    expect(days.map(day => day.keyDates.length)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });

  it('lists posts under their local day in time order', () => {
    const posts = [
      buildScheduledPost('late', '2027-02-14T23:59'),
      buildScheduledPost('early', '2027-02-14T00:00'),
      buildPublishedPost('published', '2027-02-08T00:00'),
      buildScheduledPost('nextWeek', '2027-02-15T00:00'),
    ];
    expect(buildWeek({ posts }).days.map(day => listIds(day.posts))).toEqual([
      ['published'],
      [],
      [],
      [],
      [],
      [],
      ['early', 'late'],
    ]);
  });

  it('offers a best time from today on', () => {
    expect(buildWeek({}).days.map(day => day.bestTime?.getHours())).toEqual([
      undefined,
      12,
      9,
      9,
      9,
      9,
      9,
    ]);
  });
});

it('lists the newest draft first', () => {
  const posts = [buildDraft('old'), buildDraft('new', { createdAt: '2027-02-01T00:00:00.000Z' })];
  expect(listIds(buildWeek({ posts }).drafts)).toEqual(['new', 'old']);
});

describe('reuseEqualDays', () => {
  it('returns the previous agenda when only another week changed', () => {
    const previous = buildWeek({});
    const next = buildWeek({ posts: [buildScheduledPost('a', '2027-03-01T12:00')] });

    expect(reuseEqualDays(previous, next)).toBe(previous);
  });

  it('replaces only the day that changed', () => {
    const previous = buildWeek({});
    const next = buildWeek({ posts: [buildScheduledPost('a', '2027-02-11T12:00')] });

    const { days } = reuseEqualDays(previous, next);

    expect(days.filter(day => !previous.days.includes(day))).toEqual([next.days[3]]);
  });

  it('includes a new draft', () => {
    const next = buildWeek({ posts: [buildDraft('a')] });

    expect(reuseEqualDays(buildWeek({}), next)).toEqual(next);
  });
});
