import type { EntityState, Middleware } from '@reduxjs/toolkit';
import type { AppStorage } from '../storage/AppStorage';
import type { FileRepository } from '../storage/FileRepository';
import { VALUE_FORMATS, VALUE_NAMES, type StoredValues } from '../storage/formats/valueFormats';
import { postsLoaded } from './postsSlice';
import type { RootState } from './rootReducer';

/**
 * These records clear input or charge quota for a result, such as a generated post. Written before
 * that result, they would lose the input or the quota to a termination.
 */
const DEPENDENT_VALUE_NAMES: (keyof StoredValues)[] = ['composer', 'onboardingDraft', 'usage'];

/** Schedules one write for each record that an action changed. */
export function createPersistenceMiddleware(storage: AppStorage): Middleware<object, RootState> {
  function persistValue<Name extends keyof StoredValues>(name: Name, value: StoredValues[Name]) {
    storage.queue.scheduleWrite(name, () => storage.values.save(VALUE_FORMATS[name], value), {
      isDependent: DEPENDENT_VALUE_NAMES.includes(name),
    });
  }

  function persistCollection<Data extends { id: string }>(
    repository: FileRepository<Data>,
    previous: EntityState<Data, string>,
    current: EntityState<Data, string>,
  ) {
    if (previous.entities === current.entities) return;
    const ids =
      previous.ids === current.ids ? current.ids : new Set([...previous.ids, ...current.ids]);
    for (const id of ids) {
      const record = current.entities[id];
      if (record === previous.entities[id]) continue;
      storage.queue.scheduleWrite(id, () =>
        record ? repository.save(record) : repository.delete(id),
      );
    }
  }

  return store => next => action => {
    if (postsLoaded.match(action)) return next(action);
    const previous = store.getState();
    const result = next(action);
    const current = store.getState();

    persistCollection(storage.posts, previous.posts, current.posts);
    persistCollection(storage.reels, previous.reels, current.reels);
    for (const name of VALUE_NAMES) {
      if (previous[name] !== current[name]) persistValue(name, current[name]);
    }
    return result;
  };
}
