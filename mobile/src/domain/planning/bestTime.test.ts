/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { buildScheduledPost, TIME_ZONES } from '../../../test/fixtures/posts';
import { NETWORK_IDS } from '../networks/network';
import { findBestTime, suggestBestTime } from './bestTime';
import { formatLocalDate } from './calendar';

function buildContext(now, fields = {}) {
  return { now: new Date(now), posts: [], postingHours: {}, ...fields };
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-02-09T08:30', '2027-02-09T09:00'],
    ['2027-02-09T08:31', '2027-02-09T12:00'],
    ['2027-02-09T17:45', '2027-02-10T09:00'],
  ])('at %s suggests %s', (now, expectedTime) => {
    expect(suggestBestTime('instagram', '2027-02-09', buildContext(now))).toEqual(
      new Date(expectedTime),
    );
  });

  it('skips a time that a post on any network has taken', () => {
    const posts = [buildScheduledPost('a', '2027-02-10T09:00', { network: 'x' })];
    const context = buildContext('2027-02-09T10:00', { posts });
    expect(findBestTime('instagram', '2027-02-10', context)).toEqual(new Date('2027-02-10T12:00'));
  });

  it("prefers the user's own hours", () => {
    const context = buildContext('2027-02-09T10:00', { postingHours: { instagram: [21, 7] } });
    expect(findBestTime('instagram', '2027-02-10', context)).toEqual(new Date('2027-02-10T07:00'));
  });

  it('never suggests a time that is past or taken', () => {
    const anyCase = fc.record({
      minuteOfYear: fc.nat(525_600),
      network: fc.constantFrom(...NETWORK_IDS),
      hours: fc.uniqueArray(fc.nat(23), { maxLength: 4 }),
      takenHours: fc.array(fc.nat(72), { minLength: 30, maxLength: 120 }),
    });
    fc.assert(
      fc.property(anyCase, ({ minuteOfYear, network, hours, takenHours }) => {
        const now = new Date(2027, 0, 1, 0, minuteOfYear);
        const posts = takenHours.map(hour =>
          buildScheduledPost(`${hour}`, new Date(2027, now.getMonth(), now.getDate(), hour)),
        );
        const context = { now, posts, postingHours: { [network]: hours } };
        const at = suggestBestTime(network, formatLocalDate(now), context);
        expect(at - now).toBeGreaterThanOrEqual(30 * 60_000);
        expect(posts.map(post => post.scheduledAt)).not.toContain(at.toISOString());
      }),
    );
  });
});

it('keeps daily posts at 18:00 across a daylight saving change', () => {
  setTimeZone('America/New_York');
  const context = buildContext('2027-03-12T10:00', { postingHours: { instagram: [18] } });
  const times = ['2027-03-13', '2027-03-14', '2027-03-15'].map(localDate =>
    findBestTime('instagram', localDate, context).toISOString(),
  );
  expect(times).toEqual([
    '2027-03-13T23:00:00.000Z',
    '2027-03-14T22:00:00.000Z',
    '2027-03-15T22:00:00.000Z',
  ]);
});
