import { createPersistOptions, createQueryClient } from '../api/queryClient';
import type { Services } from '../services/Services';
import { AppStorage } from '../storage/AppStorage';
import { createStore } from '../store/createStore';
import { loadState } from '../store/loadState';
import { TaskGroup } from '../store/TaskGroup';

/** The objects that live from launch until the process ends or the user deletes all data. */
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

export async function createRuntime(services: Services) {
  const storage = new AppStorage(services.keyValueStore, services.fileStore);
  const dependencies = {
    services,
    storage,
    queryClient: createQueryClient(),
    tasks: new TaskGroup(),
  };
  return {
    ...dependencies,
    persistOptions: createPersistOptions(services.keyValueStore),
    store: createStore(dependencies, await loadState(storage)),
  };
}

/** Afterwards `runtime` cannot write, so a late autosave, generation or export leaves nothing. */
export async function deleteAllData({
  services,
  storage,
  queryClient,
  tasks,
}: Runtime): Promise<void> {
  queryClient.clear();
  await tasks.abortTasks();
  await services.reminders.cancelAll();
  await services.widget.clear();
  await storage.deleteAll();
}
