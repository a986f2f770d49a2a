import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { buildTrends } from '../../dev/sampleTrends';
import { MemoryKeyValueStore } from '../../dev/standIns/MemoryKeyValueStore';
import { createPersistOptions, createQueryClient } from './queryClient';
import { getCachedTrends, getTrendsQueryKey } from './trends';

const SEARCHES = buildTrends('GB', 'search', new Date());

async function saveAndRestore(queryClient) {
  const persistOptions = createPersistOptions(new MemoryKeyValueStore());
  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...persistOptions });
}

test('restores trends for their own country only', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(getTrendsQueryKey('GB', 'search'), SEARCHES);

  await saveAndRestore(queryClient);

  expect(getCachedTrends(queryClient, 'GB')).toEqual(SEARCHES);
  expect(getCachedTrends(queryClient, 'DE')).toEqual([]);
});

test('does not persist device queries', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['albums'], ['Family']);

  await saveAndRestore(queryClient);

  expect(queryClient.getQueryData(['albums'])).toBeUndefined();
});

test('cached trends keep their reference between reads', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(getTrendsQueryKey('GB', 'search'), SEARCHES);
  expect(getCachedTrends(queryClient, 'GB')).toBe(getCachedTrends(queryClient, 'GB'));
});
