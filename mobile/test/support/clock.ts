import { act } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

/** A Tuesday. */
export const START_INSTANT = '2027-02-09T10:00:00Z';

/** Fakes `Date` and all timers, and discards pending timers. It runs before each test. */
export function resetClock() {
  jest.useFakeTimers({ now: new Date(START_INSTANT), doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** Renders after each minute, because the app schedules its next clock tick in an effect. */
export async function advanceMinutes(minuteCount: number) {
  for (let index = 0; index < minuteCount; index++)
    await act(async () => jest.advanceTimersByTime(millisecondsInMinute));
}
