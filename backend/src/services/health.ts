import type { Database } from '../db/database.ts';
import type { Health } from '../schemas/health.ts';
import { TREND_KINDS } from '../schemas/trend.ts';
import type { TrendCache } from './trendCache.ts';

/** A replica is down only when it can serve no trends at all: no database and nothing cached. */
export async function checkHealth(database: Database, cache: TrendCache): Promise<Health> {
  const failingKinds = TREND_KINDS.filter(kind => cache.isFailing(kind));
  if (await database.isReachable()) {
    return { status: failingKinds.length > 0 ? 'degraded' : 'ok', database: 'up', failingKinds };
  }
  return { status: cache.hasTrends() ? 'degraded' : 'down', database: 'down', failingKinds };
}
