import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import type { AppStorage } from '../storage/AppStorage';
import { createPersistenceMiddleware } from './persistenceMiddleware';
import { rootReducer, type RootState } from './rootReducer';
import { writesFlushed } from './storageStatusSlice';
import type { TaskGroup } from './TaskGroup';

export interface ThunkDependencies {
  services: Services;
  storage: AppStorage;
  queryClient: QueryClient;
  tasks: TaskGroup;
}

export function createStore(dependencies: ThunkDependencies, preloadedState: Partial<RootState>) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every post on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(dependencies.storage)),
  });
  dependencies.storage.queue.onFlush = isSaved => store.dispatch(writesFlushed({ isSaved }));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
