import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { normalizeKey } from '../core/text.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/time.ts';
import { SEARCH_COUNTRIES } from '../data/searchCountries.ts';
import { parseItems } from './parseItems.ts';
import type { Observation, ScoredItem, TrendSource } from './trendSource.ts';

const DELTA_PERIOD_MS = 3 * HOUR_MS;

const xmlParser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  isArray: tagName => tagName === 'item',
});

const documentSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(z.unknown()).default([]) }) }),
});

const itemSchema = z.object({
  title: z.string().trim().min(1),
  'ht:approx_traffic': z
    .string()
    .transform(traffic => Number(traffic.replace(/[,+]/g, '')))
    .pipe(z.int32().positive()),
});

export function parseSearches(body: string, fetchedAt: number): Observation[] {
  // The parser alone accepts truncated documents.
  const validation = XMLValidator.validate(body);
  if (validation !== true) throw new Error(`Invalid XML: ${validation.err.code}`);

  const items = documentSchema.parse(xmlParser.parse(body)).rss.channel.item;
  return parseItems(itemSchema, items).map(item => ({
    key: normalizeKey(item.title),
    label: item.title,
    observedAt: fetchedAt,
    value: item['ht:approx_traffic'],
  }));
}

/**
 * Scores the last 24 hours on the logarithm of traffic, with 100 for the most searched query.
 * The delta compares with three hours earlier, or with the first poll when history is shorter.
 */
export function scoreSearches(history: Observation[], fetchedAt: number): ScoredItem[] {
  const baselineAt = Math.max(fetchedAt - DELTA_PERIOD_MS, history[0]?.observedAt ?? 0);
  const baseline = getLatestByKey(history.filter(({ observedAt }) => observedAt <= baselineAt));
  const today = history.filter(({ observedAt }) => observedAt > fetchedAt - DAY_MS);
  const queries = [...getLatestByKey(today).values()];

  const maxTraffic = Math.max(...queries.map(query => query.value));
  const scoreTraffic = (traffic = 0) => (100 * Math.log1p(traffic)) / Math.log1p(maxTraffic);
  return queries.map(({ key, label, value }) => ({
    label,
    score: scoreTraffic(value),
    delta: scoreTraffic(value) - scoreTraffic(baseline.get(key)?.value),
  }));
}

function getLatestByKey(history: Observation[]): Map<string, Observation> {
  return new Map(history.map(observation => [observation.key, observation]));
}

export function createGoogleTrendsSource(origin: string): TrendSource {
  return {
    id: 'google_trends',
    // A feed holds only its ten newest queries, which span about 40 minutes in the US.
    refreshIntervalMs: 30 * MINUTE_MS,
    requestSpacingMs: 1_000,
    retentionMs: DAY_MS,
    selectFeeds: country => ({
      scope: 'country',
      feeds: SEARCH_COUNTRIES.has(country)
        ? [{ id: `search:${country}`, url: new URL(`/trending/rss?geo=${country}`, origin) }]
        : [],
    }),
    parseResponse: parseSearches,
    scoreHistory: scoreSearches,
  };
}
