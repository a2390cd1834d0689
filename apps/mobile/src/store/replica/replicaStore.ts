import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { Http } from '@/services/http';
import { type Uploads, uploadsSlice } from '../proof/uploadsSlice';
import type { ReplicaStorage } from '../storage/replicaStorage';
import { remote } from './remote';
import { replicaSlice, type ReplicaState } from './replicaSlice';
import { type Status, statusSlice } from './statusSlice';

export interface WorkspaceState {
  replica: ReplicaState;
  status: Status;
  uploads: Uploads;
  remote: ReturnType<typeof remote.reducer>;
}

export type ReplicaStore = EnhancedStore<WorkspaceState>;

/** Each open workspace has a store of its own, so a late reply cannot land in another's. */
export function createReplicaStore(storage: ReplicaStorage, http: Http): ReplicaStore {
  const persistence: PersistConfig<ReplicaState> & { deserialize: false } = {
    key: 'replica',
    storage,
    whitelist: ['copy', 'outbox', 'refused'],
    // The storage engine splits the state into many keys, and serialises each itself.
    serialize: false,
    deserialize: false,
    // By default a slow read counts as an empty one.
    timeout: 0,
  };
  return configureStore({
    reducer: combineReducers({
      replica: persistReducer(persistence, replicaSlice.reducer),
      status: statusSlice.reducer,
      uploads: uploadsSlice.reducer,
      remote: remote.reducer,
    }),
    // Both checks would walk every row on every action.
    middleware: (defaults) =>
      defaults({
        serializableCheck: false,
        immutableCheck: false,
        thunk: { extraArgument: http },
      }).concat(remote.middleware),
    devTools: false,
  });
}
