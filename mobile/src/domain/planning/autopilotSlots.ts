import type { NetworkId } from '../networks/network';
import { isPromotionalKeyDate, type KeyDate } from '../trends/keyDate';
import { findBestTime, type PlanningContext } from './bestTime';
import { addLocalDays, DAYS_PER_WEEK, formatLocalDate, listLocalDates } from './calendar';
import { getSectionId } from './postOrder';

export interface AutopilotSlot {
  at: Date;
  network: NetworkId;
}

export interface SlotRequest extends PlanningContext {
  postCount: number;
  networks: readonly NetworkId[];
  keyDates: readonly KeyDate[];
}

/**
 * Picks up to `count` indexes of free days. Days of the first week come first, then key dates,
 * then the day furthest from any other post. The second week fills from its start.
 */
function pickDayIndexes(days: { isFree: boolean; hasKeyDate: boolean }[], count: number): number[] {
  const busyIndexes = days.flatMap((day, index) => (day.isFree ? [] : index));
  const pickedIndexes: number[] = [];

  function getPriority(index: number): number {
    const hasKeyDate = days[index]?.hasKeyDate;
    if (index >= DAYS_PER_WEEK) return hasKeyDate ? 0 : -1;
    if (hasKeyDate) return DAYS_PER_WEEK + 1;
    const distances = [...busyIndexes, ...pickedIndexes].map(other => Math.abs(other - index));
    return Math.min(DAYS_PER_WEEK, ...distances);
  }

  const freeIndexes = days.flatMap((day, index) => (day.isFree ? index : []));
  while (pickedIndexes.length < count && freeIndexes.length > 0) {
    freeIndexes.sort((first, second) => getPriority(second) - getPriority(first) || first - second);
    pickedIndexes.push(...freeIndexes.splice(0, 1));
  }
  return pickedIndexes;
}

/** One slot on each of up to `postCount` free days, in time order, rotating `networks`. */
export function findAutopilotSlots(request: SlotRequest): AutopilotSlot[] {
  const { networks, keyDates, posts, now } = request;
  const busyDates = new Set(
    posts
      .filter(({ status }) => status === 'scheduled' || status === 'published')
      .map(getSectionId),
  );
  const promotionalDates = new Set(keyDates.filter(isPromotionalKeyDate).map(({ date }) => date));
  const listSlots = (localDate: string) =>
    networks.flatMap(network => {
      const at = findBestTime(network, localDate, request);
      return at ? { at, network } : [];
    });

  const today = formatLocalDate(now);
  const firstDate = listSlots(today).length > 0 ? today : addLocalDays(today, 1);
  const days = listLocalDates(firstDate, 2 * DAYS_PER_WEEK).map(localDate => {
    const slots = listSlots(localDate);
    const isFree = slots.length > 0 && !busyDates.has(localDate);
    return { slots, isFree, hasKeyDate: promotionalDates.has(localDate) };
  });
  const pickedIndexes = pickDayIndexes(days, request.postCount);

  let networkIndex = 0;
  return days.flatMap(({ slots }, dayIndex) => {
    // Late in the day, only some of the networks have a slot left.
    const slot = slots.find(({ network }) => network === networks[networkIndex]) ?? slots[0];
    if (!slot || !pickedIndexes.includes(dayIndex)) return [];
    networkIndex = (networks.indexOf(slot.network) + 1) % networks.length;
    return slot;
  });
}
