import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Repositories } from '@/repositories';
import type { ApiClient } from '@/services/apiClient';
import type { DeviceServices } from '@/services/types';

import type { QueueState } from './queue/slice';
import type { RecordsState } from './records/slice';
import type { StoreRuntime } from './runtime';
import type { SessionState } from './session/slice';
import type { SyncState } from './sync/slice';

export interface RootState {
  session: SessionState;
  records: RecordsState;
  queue: QueueState;
  sync: SyncState;
}

export interface StoreDependencies {
  apiClient: ApiClient;
  repositories: Repositories;
  device: DeviceServices;
}

export type ThunkExtra = StoreDependencies & { runtime: StoreRuntime };
export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
