import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient } from '../src/api/queryClient';
import { getTrendsQueryKey } from '../src/api/trends';
import { type Trend, TREND_KINDS, type TrendKind } from '../src/domain/trends/trend';
import type { FakeServices } from './standIns/createFakeServices';

interface SampleList extends Pick<Trend, 'source' | 'scope'> {
  rows: [label: string, score: number, delta: number][];
}

const SAMPLE_LISTS: Record<TrendKind, SampleList> = {
  search: {
    source: 'google_trends',
    scope: 'country',
    rows: [
      ['northern lights', 100, 31],
      ['sourdough starter', 91, 26.4],
      ['what time does the cup final kick off on saturday', 84, 84],
      ['weekend weather', 77, -7.5],
      ['train times', 62, 0],
    ],
  },
  hashtag: {
    source: 'mastodon',
    scope: 'language',
    rows: [
      ['#pancakeday', 100, 38],
      ['#sourdough', 88, 21],
      ['#sixnations', 79, 12],
      ['#mealprep', 71, 6.5],
      ['#halfterm', 64, 9],
      ['#snowdrops', 52, 4],
      ['#winterwalk', 41, -3],
      ['#knitting', 37, 2],
      ['#streetphotography', 30, 0.2],
      ['#slowtravel', 22, -5],
    ],
  },
  format: {
    source: 'bluesky',
    scope: 'global',
    rows: [
      ['photo', 38, -2],
      ['video', 24, 6],
      ['text', 17, -4],
      ['carousel', 14, 3],
      ['link', 7, -3],
    ],
  },
};

export function buildTrends(country: string, kind: TrendKind, fetchedAt: Date): Trend[] {
  const { rows, source, scope } = SAMPLE_LISTS[kind];
  const sharedFields = { kind, country, source, scope, fetchedAt: fetchedAt.toISOString() };
  return rows.map(([label, score, delta]) => ({
    id: `${kind}-${label}`,
    label,
    score,
    delta,
    ...sharedFields,
  }));
}

/** Stores the three lists of the device's country as if the app had loaded them `ageMs` ago. */
export async function seedTrends(
  services: FakeServices,
  { ageMs = 0, mapTrends = (trends: Trend[]) => trends } = {},
): Promise<void> {
  const country = services.system.getCountry();
  const updatedAt = Date.now() - ageMs;
  const queryClient = createQueryClient();
  for (const kind of TREND_KINDS) {
    const trends = mapTrends(buildTrends(country, kind, new Date(updatedAt)));
    queryClient.setQueryData(getTrendsQueryKey(country, kind), trends, { updatedAt });
  }
  await persistQueryClientSave({ queryClient, ...createPersistOptions(services.keyValueStore) });
}
