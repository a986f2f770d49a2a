/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import { buildDraft, buildScheduledPost } from '../../../test/fixtures/posts';
import { POST_STATUSES } from '../posts/post';
import { canTransitionPost, markMissedPosts, transitionPost } from './postStatus';

const now = new Date('2027-02-09T10:00Z');
const at = new Date('2027-02-09T10:02Z');

it.each([
  ['draft', ['scheduled', 'published']],
  ['scheduled', ['draft', 'scheduled', 'published', 'missed']],
  ['missed', ['draft', 'scheduled', 'published']],
  ['published', []],
])('lets a %s post become %j', (currentStatus, expectedStatuses) => {
  const post = buildScheduledPost('a', '2027-02-01T09:00Z', { status: currentStatus });
  expect(POST_STATUSES.filter(status => canTransitionPost(post, { status, at }, now))).toEqual(
    expectedStatuses,
  );
});

it('schedules a draft for any future time', () => {
  expect(transitionPost(buildDraft('a'), { status: 'scheduled', at }, now)).toMatchObject({
    status: 'scheduled',
    scheduledAt: at.toISOString(),
  });
});

it('rejects a time that is not in the future', () => {
  expect(() => transitionPost(buildDraft('a'), { status: 'scheduled', at: now }, now)).toThrow(
    RangeError,
  );
});

it('clears the time of a post that becomes a draft', () => {
  expect(
    transitionPost(buildScheduledPost('a', at), { status: 'draft' }, now).scheduledAt,
  ).toBeNull();
});

it('records when a post was published', () => {
  expect(transitionPost(buildDraft('a'), { status: 'published' }, now).publishedAt).toBe(
    now.toISOString(),
  );
});

it('marks a post missed after 24 elapsed hours, across a daylight saving change', () => {
  setTimeZone('America/New_York');
  const posts = [buildScheduledPost('a', '2027-03-13T18:00')];
  expect(markMissedPosts(posts, new Date('2027-03-14T18:59'))).toEqual([]);
  expect(markMissedPosts(posts, new Date('2027-03-14T19:00'))).toMatchObject([
    { status: 'missed' },
  ]);
});

describe('updatedAt', () => {
  const updatedAt = '2027-01-31T08:00:00.000Z';

  it('stays when a post is marked missed', () => {
    const post = buildScheduledPost('a', '2027-02-01T09:00Z', { updatedAt });
    expect(markMissedPosts([post], now)).toMatchObject([{ status: 'missed', updatedAt }]);
  });

  it('stays when a corrected clock returns a missed post to its time', () => {
    const post = buildScheduledPost('a', at, { status: 'missed', updatedAt });
    expect(transitionPost(post, { status: 'scheduled', at }, now).updatedAt).toBe(updatedAt);
  });

  it('advances when a missed post gets a new time', () => {
    const post = buildScheduledPost('a', '2027-02-01T09:00Z', { status: 'missed', updatedAt });
    expect(transitionPost(post, { status: 'scheduled', at }, now).updatedAt).toBe(
      now.toISOString(),
    );
  });
});
