import { configureStore, type Store } from '@reduxjs/toolkit';

import { createListeners } from './listeners';
import { queueSlice } from './queue/slice';
import { recordsSlice } from './records/slice';
import { createStoreRuntime } from './runtime';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const extraArgument = { ...dependencies, runtime: createStoreRuntime() };
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      records: recordsSlice.reducer,
      queue: queueSlice.reducer,
      sync: syncSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole state on every action, which takes seconds with a full cache.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).prepend(
        createListeners(extraArgument).middleware,
      ),
  });
}
