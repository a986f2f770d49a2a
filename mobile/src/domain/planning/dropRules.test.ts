/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import fc from 'fast-check';
import {
  buildDraft,
  buildPublishedPost,
  buildScheduledPost,
  TIME_ZONES,
} from '../../../test/fixtures/posts';
import { resolveDrop } from './dropRules';
import { listSectionPosts } from './postOrder';

function dropPost(post, target, { otherPosts = [], now = '2027-02-09T10:00' } = {}) {
  return resolveDrop(post, target, {
    posts: [post, ...otherPosts],
    postingHours: {},
    now: new Date(now),
  });
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  let post;
  beforeEach(() => {
    setTimeZone(timeZone);
    post = buildScheduledPost('a', '2027-02-10T08:15');
  });

  it('keeps the local time on another day', () => {
    expect(dropPost(post, { sectionId: '2027-02-12' }).at).toEqual(new Date('2027-02-12T08:15'));
  });

  it('takes the best time when the local time is past', () => {
    expect(dropPost(post, { sectionId: '2027-02-09' }).at).toEqual(new Date('2027-02-09T12:00'));
  });

  it('takes the best time when the local time is taken', () => {
    const otherPosts = [buildScheduledPost('b', '2027-02-12T08:15')];
    expect(dropPost(post, { sectionId: '2027-02-12' }, { otherPosts }).at).toEqual(
      new Date('2027-02-12T09:00'),
    );
  });

  it('defers to the next day when no slot is left', () => {
    expect(dropPost(post, { sectionId: '2027-02-09' }, { now: '2027-02-09T22:00' })).toMatchObject({
      outcome: 'deferred',
      at: new Date('2027-02-10T09:00'),
    });
  });

  it('rejects a past day', () => {
    expect(dropPost(post, { sectionId: '2027-02-08' })).toEqual({ outcome: 'pastDay' });
  });
});

it('schedules a draft that is dropped on a day', () => {
  expect(dropPost(buildDraft('a'), { sectionId: '2027-02-11' }).changedPosts).toMatchObject([
    { status: 'scheduled', scheduledAt: new Date('2027-02-11T09:00').toISOString() },
  ]);
});

it('clears the time of a post that is dropped on the drafts', () => {
  const post = buildScheduledPost('a', '2027-02-10T09:00');
  expect(dropPost(post, { sectionId: 'drafts' }).changedPosts).toMatchObject([
    { status: 'draft', scheduledAt: null },
  ]);
});

it('does not move a published post', () => {
  const post = buildPublishedPost('a', '2027-02-09T09:00');
  expect(dropPost(post, { sectionId: '2027-02-11' })).toEqual({ outcome: 'published' });
});

it('changes only the sortIndex of one post when reordering', () => {
  const post = buildScheduledPost('a', '2027-02-10T18:00');
  const otherPosts = ['09', '12'].map(hour => buildScheduledPost(hour, `2027-02-10T${hour}:00`));
  const { changedPosts } = dropPost(post, { sectionId: '2027-02-10', index: 0 }, { otherPosts });
  expect(changedPosts).toEqual([{ ...post, sortIndex: expect.any(Number) }]);
});

it('orders a section like an array after any sequence of reorders', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4))), moves => {
      const expectedIds = [...'abcde'];
      let posts = expectedIds.map(id => buildDraft(id));
      for (const [sourceIndex, index] of moves) {
        const context = { posts, postingHours: {}, now: new Date('2027-02-09T10:00') };
        const movedPost = listSectionPosts(posts, 'drafts')[sourceIndex];
        const { changedPosts = [] } = resolveDrop(
          movedPost,
          { sectionId: 'drafts', index },
          context,
        );
        posts = posts.map(post => changedPosts.find(({ id }) => id === post.id) ?? post);
        expectedIds.splice(index, 0, ...expectedIds.splice(sourceIndex, 1));
      }
      expect(listSectionPosts(posts, 'drafts').map(post => post.id)).toEqual(expectedIds);
    }),
  );
});
