import type { NetworkId } from '../networks/network';
import { getPostInstant, type Post } from '../posts/post';
import type { KeyDate } from '../trends/keyDate';
import { findBestTime, type PlanningContext } from './bestTime';
import { formatLocalDate, getWeekDays, getWeekRange, isInRange } from './calendar';
import { DRAFTS_SECTION_ID, listSectionPosts } from './postOrder';

export interface AgendaDay {
  localDate: string;
  isPast: boolean;
  keyDates: KeyDate[];
  posts: Post[];
  /** Null when the day has no slot left. */
  bestTime: Date | null;
}

export interface Agenda {
  days: AgendaDay[];
  drafts: Post[];
}

interface AgendaContext extends PlanningContext {
  keyDates: readonly KeyDate[];
  /** The network whose best time an empty day offers. */
  network: NetworkId;
}

/** Builds Monday to Sunday of the week that contains `date`, and the list of drafts. */
export function buildAgenda(date: Date, context: AgendaContext): Agenda {
  const weekRange = getWeekRange(date);
  const weekPosts = context.posts.filter(post => isInRange(getPostInstant(post), weekRange));
  const today = formatLocalDate(context.now);
  return {
    days: getWeekDays(date).map(localDate => ({
      localDate,
      isPast: localDate < today,
      keyDates: context.keyDates.filter(keyDate => keyDate.date === localDate),
      posts: listSectionPosts(weekPosts, localDate),
      bestTime: findBestTime(context.network, localDate, { ...context, posts: weekPosts }),
    })),
    drafts: listSectionPosts(context.posts, DRAFTS_SECTION_ID),
  };
}
