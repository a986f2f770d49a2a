import type { NetworkId } from '../networks/network';
import type { Post } from '../posts/post';
import type { KeyDate } from '../trends/keyDate';
import { findBestTime, type PlanningContext } from './bestTime';
import { addLocalDays, formatLocalDate, getWeekDays } from './calendar';
import { DRAFTS_SECTION_ID } from './postOrder';

export interface AgendaDay {
  localDate: string;
  isPast: boolean;
  keyDates: KeyDate[];
  posts: Post[];
  /** On the next day when this one has no slot left. Null for a past day. */
  bestTime: Date | null;
}

export interface Agenda {
  days: AgendaDay[];
  drafts: Post[];
}

interface AgendaContext extends Omit<PlanningContext, 'posts'> {
  /** From `groupPostsBySection`, so that the cost of a week does not grow with the history. */
  postsBySection: ReadonlyMap<string, Post[]>;
  keyDates: readonly KeyDate[];
  /** The network whose best time an empty day offers. */
  network: NetworkId;
}

/** Builds Monday to Sunday of the week that contains `date`, and the list of drafts. */
export function buildAgenda(date: Date, context: AgendaContext): Agenda {
  const today = formatLocalDate(context.now);
  const listPosts = (sectionId: string) => context.postsBySection.get(sectionId) ?? [];
  const findSlot = (localDate: string) =>
    findBestTime(context.network, localDate, { ...context, posts: listPosts(localDate) });
  return {
    days: getWeekDays(date).map(localDate => {
      const isPast = localDate < today;
      return {
        localDate,
        isPast,
        keyDates: context.keyDates.filter(keyDate => keyDate.date === localDate),
        posts: listPosts(localDate),
        bestTime: isPast ? null : (findSlot(localDate) ?? findSlot(addLocalDays(localDate, 1))),
      };
    }),
    drafts: listPosts(DRAFTS_SECTION_ID),
  };
}

function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function areDaysEqual(first: AgendaDay, second: AgendaDay): boolean {
  return (
    first.localDate === second.localDate &&
    first.isPast === second.isPast &&
    first.bestTime?.getTime() === second.bestTime?.getTime() &&
    haveSameItems(first.keyDates, second.keyDates) &&
    haveSameItems(first.posts, second.posts)
  );
}

/** Returns the value of `next`, made of the objects of `previous` wherever they are equal. */
export function reuseEqualDays(previous: Agenda, next: Agenda): Agenda {
  const days = next.days.map(day => previous.days.find(other => areDaysEqual(day, other)) ?? day);
  const isUnchanged =
    haveSameItems(days, previous.days) && haveSameItems(next.drafts, previous.drafts);
  return isUnchanged ? previous : { days, drafts: next.drafts };
}
