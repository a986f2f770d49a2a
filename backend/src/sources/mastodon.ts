import { z } from 'zod';
import { normalizeKey } from '../core/text.ts';
import { DAY_MS, HOUR_MS } from '../core/time.ts';
import { getCountryLanguage } from '../data/countryLanguages.ts';
import type { Language } from '../schemas/language.ts';
import { isSuggestibleTag } from './mastodonTagFilter.ts';
import { parseItems } from './parseItems.ts';
import type { Feed, Observation, ScoredItem, TrendSource } from './trendSource.ts';

const WEEK_DAYS = 7;
/** Half of the six complete days in a response, so that the first response yields a delta. */
const DELTA_DAYS = 3;

const integerSchema = z.string().regex(/^\d+$/).transform(Number);

const tagSchema = z.object({
  name: z.string().regex(/^[^\s#]+$/),
  history: z.array(
    z.object({ day: integerSchema.pipe(z.uint32()), accounts: integerSchema.pipe(z.int32()) }),
  ),
});

/** Returns one observation per tag and UTC day: the number of accounts that used the tag. */
export function parseHashtags(body: string): Observation[] {
  const tags = parseItems(tagSchema, z.array(z.unknown()).parse(JSON.parse(body)));
  return tags.flatMap(({ name, history }) => {
    const key = normalizeKey(name);
    return history.map(({ day, accounts }) => ({
      key,
      label: `#${key}`,
      observedAt: day * 1000,
      value: accounts,
    }));
  });
}

/**
 * Scores the accounts of the last seven complete days, with 100 for the most used tag. The delta
 * is the last three days minus the three before, on the same scale.
 */
export function scoreHashtags(history: Observation[], fetchedAt: number): ScoredItem[] {
  const tags = [...countDailyAccounts(history, fetchedAt)].map(([label, days]) => ({
    label,
    total: sumCounts(days),
    change:
      sumCounts(days.slice(0, DELTA_DAYS)) - sumCounts(days.slice(DELTA_DAYS, 2 * DELTA_DAYS)),
  }));
  const maxTotal = Math.max(...tags.map(tag => tag.total));
  return tags.map(({ label, total, change }) => ({
    label,
    score: (100 * total) / maxTotal,
    delta: (100 * change) / maxTotal,
  }));
}

/** Maps each label to its accounts per day, where index 0 is yesterday. */
function countDailyAccounts(history: Observation[], fetchedAt: number): Map<string, number[]> {
  const accountsByLabel = new Map<string, number[]>();
  for (const { key, label, observedAt, value } of history) {
    const dayIndex = Math.floor(fetchedAt / DAY_MS) - Math.floor(observedAt / DAY_MS) - 1;
    if (value === 0 || dayIndex < 0 || dayIndex >= WEEK_DAYS || !isSuggestibleTag(key)) continue;

    const days = accountsByLabel.get(label) ?? new Array<number>(WEEK_DAYS).fill(0);
    // Hosts federate and count the same accounts, so a sum would count them twice.
    days[dayIndex] = Math.max(days[dayIndex] ?? 0, value);
    accountsByLabel.set(label, days);
  }
  return accountsByLabel;
}

function sumCounts(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

export function createMastodonSource(origins: [Language, string][]): TrendSource {
  function listFeeds(language: Language | undefined): Feed[] {
    return origins
      .filter(([hostLanguage]) => hostLanguage === language)
      .map(([, origin]) => new URL('/api/v1/trends/tags?limit=20', origin))
      .map(url => ({ id: `hashtag:${url.host}`, url }));
  }

  return {
    id: 'mastodon',
    refreshIntervalMs: HOUR_MS,
    // Mastodon allows 300 requests in 5 minutes.
    requestSpacingMs: 1_000,
    retentionMs: (WEEK_DAYS + 1) * DAY_MS,
    selectFeeds(country) {
      const feeds = listFeeds(getCountryLanguage(country));
      return feeds.length > 0
        ? { feeds, scope: 'language' }
        : { feeds: listFeeds('en'), scope: 'global' };
    },
    parseResponse: parseHashtags,
    scoreHistory: scoreHashtags,
  };
}
