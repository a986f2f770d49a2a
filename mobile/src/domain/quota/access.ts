import { NETWORK_IDS, type NetworkId } from '../networks/network';
import { isUpcomingPost, type Post } from '../posts/post';

export const FREE_DAILY_LIMITS = {
  postsGenerated: 3,
  reelsExported: 3,
  shadowbanChecks: 1,
} as const;

export const AUTOPILOT_POST_LIMITS = { free: 3, premium: 7 } as const;

export type UsageKind = keyof typeof FREE_DAILY_LIMITS;

export interface UsageCounter extends Record<UsageKind, number> {
  /** The local date (`YYYY-MM-DD`) that the counts belong to. */
  day: string;
}

export interface Entitlement {
  isPremium: boolean;
  expiresAt: string | null;
  lastCheckedAt: string | null;
}

/** An action that the free tier limits. */
export type Feature =
  | { kind: UsageKind }
  | { kind: 'network'; network: NetworkId }
  | { kind: 'autopilotPosts'; posts: readonly Post[]; now: Date }
  | { kind: 'autopilotWeek' | 'premiumTool' };

/** The limit or lock that leads to the paywall. */
export type Restriction = Feature['kind'];

export interface Access {
  isPremium: boolean;
  /** Today's counts. */
  usage: UsageCounter;
  mainNetworks: readonly NetworkId[];
}

export function isEntitlementActive(entitlement: Entitlement, now: Date): boolean {
  return (
    entitlement.isPremium &&
    (entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now)
  );
}

export function createUsageCounter(day: string): UsageCounter {
  return { day, postsGenerated: 0, reelsExported: 0, shadowbanChecks: 0 };
}

export function getUsageOnDay(usage: UsageCounter, day: string): UsageCounter {
  return usage.day === day ? usage : createUsageCounter(day);
}

export function incrementUsage(usage: UsageCounter, kind: UsageKind, day: string): UsageCounter {
  const usageOnDay = getUsageOnDay(usage, day);
  return { ...usageOnDay, [kind]: usageOnDay[kind] + 1 };
}

/** Infinity on Premium. */
export function getRemainingCount({ isPremium, usage }: Access, kind: UsageKind): number {
  return isPremium ? Infinity : Math.max(0, FREE_DAILY_LIMITS[kind] - usage[kind]);
}

/** The main networks come first. */
export function getUnlockedNetworks({ isPremium, mainNetworks }: Access): readonly NetworkId[] {
  return isPremium ? [...new Set([...mainNetworks, ...NETWORK_IDS])] : mainNetworks;
}

export function canUseFeature(access: Access, feature: Feature): boolean {
  switch (feature.kind) {
    case 'network':
      return getUnlockedNetworks(access).includes(feature.network);
    case 'autopilotPosts':
      return getAutopilotAllowance(access, feature.posts, feature.now) > 0;
    case 'autopilotWeek':
    case 'premiumTool':
      return access.isPremium;
    default:
      return getRemainingCount(access, feature.kind) > 0;
  }
}

/** The number of posts that one Autopilot run may create. */
export function getAutopilotAllowance(
  { isPremium }: Access,
  posts: readonly Post[],
  now: Date,
): number {
  if (isPremium) return AUTOPILOT_POST_LIMITS.premium;
  const upcomingPosts = posts.filter(
    post => post.sourceType === 'autopilot' && isUpcomingPost(post, now),
  );
  return Math.max(0, AUTOPILOT_POST_LIMITS.free - upcomingPosts.length);
}
