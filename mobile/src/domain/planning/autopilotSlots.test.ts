/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import fc from 'fast-check';
import {
  buildKeyDate,
  buildPublishedPost,
  buildScheduledPost,
  TIME_ZONES,
} from '../../../test/fixtures/posts';
import { NETWORK_IDS } from '../networks/network';
import { findAutopilotSlots } from './autopilotSlots';
import { formatLocalDate } from './calendar';

function findSlots(fields) {
  return findAutopilotSlots({
    now: new Date('2027-02-09T10:00'),
    posts: [],
    postingHours: {},
    keyDates: [],
    networks: ['instagram'],
    postCount: 3,
    ...fields,
  });
}

const listDays = slots => slots.map(slot => slot.at.getDate());

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('spreads three posts over the next seven days', () => {
    expect(listDays(findSlots({}))).toEqual([9, 12, 15]);
  });

  it('prefers a promotional key date, but not a solemn one', () => {
    const keyDates = [
      buildKeyDate('2027-02-10', 'Day of Mourning', ['holiday', 'solemn']),
      buildKeyDate('2027-02-14', 'Valentine’s Day', ['celebration']),
    ];
    expect(listDays(findSlots({ keyDates }))).toEqual([9, 11, 14]);
  });

  it('extends into the second week when too few days are free', () => {
    const posts = [
      buildPublishedPost('a', '2027-02-09T09:00'),
      buildScheduledPost('b', '2027-02-12T09:00'),
    ];
    expect(listDays(findSlots({ posts, postCount: 7 }))).toEqual([10, 11, 13, 14, 15, 16, 17]);
  });

  it('starts tomorrow when today has no slot left', () => {
    const slots = findSlots({ now: new Date('2027-02-09T22:00'), postCount: 7 });
    expect(listDays(slots)).toEqual([10, 11, 12, 13, 14, 15, 16]);
  });

  it('only takes future slots on distinct free days', () => {
    const anyCase = fc.record({
      minuteOfYear: fc.nat(525_600),
      networks: fc.subarray([...NETWORK_IDS], { minLength: 1 }),
      busyDayOffsets: fc.array(fc.nat(14), { maxLength: 7 }),
    });
    fc.assert(
      fc.property(anyCase, ({ minuteOfYear, networks, busyDayOffsets }) => {
        const now = new Date(2027, 0, 1, 0, minuteOfYear);
        const busyTimes = busyDayOffsets.map(
          offset => new Date(now.getTime() + offset * 86_400_000),
        );
        const posts = busyTimes.map((time, index) => buildScheduledPost(`${index}`, time));
        const slots = findSlots({ now, networks, posts, postCount: 7 });
        const freeDates = slots
          .map(slot => formatLocalDate(slot.at))
          .filter(date => !busyTimes.map(formatLocalDate).includes(date));
        expect(new Set(freeDates).size).toBe(7);
        expect(slots[0].at - now).toBeGreaterThanOrEqual(30 * 60_000);
      }),
      { numRuns: 30 },
    );
  });
});

it('rotates the chosen networks', () => {
  const slots = findSlots({ networks: ['tiktok', 'x'] });
  expect(slots.map(slot => slot.network)).toEqual(['tiktok', 'x', 'tiktok']);
});
