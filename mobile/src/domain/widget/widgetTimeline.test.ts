/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';
import {
  buildDraft,
  buildPublishedPost,
  buildScheduledPost,
  TIME_ZONES,
} from '../../../test/fixtures/posts';
import { buildWidgetTimeline, MAX_WIDGET_STATES } from './widgetTimeline';

const TUESDAY_MORNING = '2027-02-09T09:41';

function buildTimeline(sources, now = TUESDAY_MORNING) {
  return buildWidgetTimeline(
    { posts: [], topTrend: null, weeklyGoal: 5, ...sources },
    new Date(now),
  );
}

function getStateAt(timeline, time) {
  return timeline.findLast(state => state.startsAt <= new Date(time));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

test('the next post advances when its time passes', () => {
  const timeline = buildTimeline({
    posts: [
      buildScheduledPost('second', '2027-02-12T11:00'),
      buildScheduledPost('first', '2027-02-09T18:00'),
    ],
  });
  expect(getStateAt(timeline, '2027-02-09T17:59').nextPost.id).toBe('first');
  expect(getStateAt(timeline, '2027-02-09T18:00').nextPost.id).toBe('second');
  expect(getStateAt(timeline, '2027-02-12T11:00').nextPost).toBeNull();
});

test('a draft, a past post and a post published early are never next', () => {
  const timeline = buildTimeline({
    posts: [
      buildDraft('draft'),
      buildScheduledPost('past', '2027-02-09T09:00'),
      buildPublishedPost('early', '2027-02-08T09:00', { scheduledAt: '2027-02-10T09:00:00.000Z' }),
    ],
  });
  expect(timeline.filter(state => state.nextPost)).toEqual([]);
});

test.each(TIME_ZONES)('the goal resets at the start of Monday in %s', timeZone => {
  setTimeZone(timeZone);
  const posts = [buildPublishedPost('a', '2027-03-22T09:00')];
  const timeline = buildTimeline({ posts }, '2027-03-23T10:00');
  expect(getStateAt(timeline, '2027-03-28T23:59').publishedCount).toBe(1);
  expect(getStateAt(timeline, '2027-03-29T00:00').publishedCount).toBe(0);
});

test('the trend disappears when its day ends', () => {
  const timeline = buildTimeline({ topTrend: { label: 'rye', fetchedAt: '2027-02-09T07:00:00Z' } });
  expect(getStateAt(timeline, '2027-02-09T23:59').trendLabel).toBe('rye');
  expect(getStateAt(timeline, '2027-02-10T00:00').trendLabel).toBeNull();
});

test('a trend cached on an earlier day is not shown', () => {
  const timeline = buildTimeline({ topTrend: { label: 'rye', fetchedAt: '2027-02-08T07:00:00Z' } });
  expect(timeline[0].trendLabel).toBeNull();
});

test('the number of states is limited', () => {
  const posts = Array.from({ length: 70 }, (_, index) =>
    buildScheduledPost(String(index), new Date(2027, 1, 10 + index, 18)),
  );
  expect(buildTimeline({ posts })).toHaveLength(MAX_WIDGET_STATES);
});

test('a stored timeline shows what a timeline rebuilt at any later time would', () => {
  const now = new Date('2027-03-10T12:00:00Z');
  const instant = fc.nat(40 * 48).map(halfHours => new Date(+now + halfHours * 1_800_000));
  const getDisplay = (state, time) => ({
    ...state,
    startsAt: null,
    dayOffset:
      state.nextPost && Math.min(2, differenceInCalendarDays(state.nextPost.scheduledAt, time)),
  });

  fc.assert(
    fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.array(instant, { maxLength: 12 }),
      instant,
      (timeZone, postTimes, time) => {
        setTimeZone(timeZone);
        const sources = {
          posts: [
            buildPublishedPost('published', now),
            ...postTimes.map((postTime, index) => buildScheduledPost(String(index), postTime)),
          ],
          topTrend: { label: 'rye', fetchedAt: now.toISOString() },
        };
        const storedState = getStateAt(buildTimeline(sources, now), time);
        const [rebuiltState] = buildTimeline(sources, time);
        expect(getDisplay(storedState, time)).toEqual(getDisplay(rebuiltState, time));
      },
    ),
  );
});
