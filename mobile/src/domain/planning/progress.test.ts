/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import {
  buildDraft,
  buildPublishedPost,
  buildScheduledPost,
  TIME_ZONES,
} from '../../../test/fixtures/posts';
import { countPublishedInWeek, findNextPost } from './progress';

it.each([
  ['2027-02-09T08:00Z', 'first'],
  ['2027-02-10T08:59Z', 'first'],
  ['2027-02-10T09:00Z', 'second'],
  ['2027-02-13T09:00Z', undefined],
])('at %s the next post is %s', (now, expectedId) => {
  const posts = [
    buildDraft('draft'),
    buildScheduledPost('second', '2027-02-12T09:00Z'),
    buildScheduledPost('first', '2027-02-09T09:00Z'),
  ];
  expect(findNextPost(posts, new Date(now))?.id).toBe(expectedId);
});

it('prefers today’s post to one that is overdue since yesterday', () => {
  const posts = [
    buildScheduledPost('overdue', '2027-02-08T18:00'),
    buildScheduledPost('today', '2027-02-09T09:00'),
  ];
  expect(findNextPost(posts, new Date('2027-02-09T09:05')).id).toBe('today');
});

it.each(TIME_ZONES)('counts posts published from Monday to Sunday in %s', timeZone => {
  setTimeZone(timeZone);
  const posts = ['2027-02-07T23:59', '2027-02-08T00:00', '2027-02-14T23:58'].map(time =>
    buildPublishedPost(time, time),
  );
  expect(countPublishedInWeek(posts, new Date('2027-02-14T23:59'))).toBe(2);
  expect(countPublishedInWeek(posts, new Date('2027-02-15T00:00'))).toBe(0);
});
