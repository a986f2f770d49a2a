/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { TIME_ZONES } from '../../../test/fixtures/posts';
import {
  addLocalDays,
  formatLocalDate,
  getWeekDays,
  getWeekRange,
  isInRange,
  moveDateToDay,
  parseLocalDate,
} from './calendar';

const anyDate = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it.each(['2027-02-08T00:00', '2027-02-14T23:59'])('lists Monday to Sunday for %s', time => {
    expect(getWeekDays(new Date(time))).toEqual(
      ['08', '09', '10', '11', '12', '13', '14'].map(day => `2027-02-${day}`),
    );
  });

  it('steps through every day of a year once', () => {
    for (let index = 0; index < 366; index++) {
      const expectedDate = new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10);
      expect(addLocalDays('2027-01-01', index)).toBe(expectedDate);
    }
  });

  it('puts any instant in a week that starts on Monday', () => {
    fc.assert(
      fc.property(anyDate, date => {
        const weekDays = getWeekDays(date);
        expect(weekDays).toContain(formatLocalDate(date));
        expect(parseLocalDate(weekDays[0]).getDay()).toBe(1);
        expect(isInRange(date.toISOString(), getWeekRange(date))).toBe(true);
      }),
    );
  });

  it('moves any instant onto the target day', () => {
    fc.assert(
      fc.property(anyDate, anyDate.map(formatLocalDate), (date, localDate) => {
        expect(formatLocalDate(moveDateToDay(date, localDate))).toBe(localDate);
      }),
    );
  });
});

it.each([
  ['Europe/Berlin', '2027-03-27', '2027-03-28', '2027-03-28T07:00:00Z'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-07T14:00:00Z'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-04', '2027-04-03T21:00:00Z'],
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-05T12:00:00Z'],
])('keeps 09:00 across a daylight saving change in %s', (timeZone, source, target, expected) => {
  setTimeZone(timeZone);
  expect(moveDateToDay(new Date(`${source}T09:00`), target)).toEqual(new Date(expected));
});

it('moves a skipped wall-clock time forward', () => {
  setTimeZone('Europe/Berlin');
  expect(moveDateToDay(new Date('2027-03-27T02:30'), '2027-03-28')).toEqual(
    new Date('2027-03-28T03:30+02:00'),
  );
});

it.each(['2027-02-30', '14.02.2027', ''])('rejects the local date "%s"', localDate => {
  expect(() => parseLocalDate(localDate)).toThrow('localDate must be an existing day');
});
