import { configureStore, type EnhancedStore, type Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';
import type { z } from 'zod';
import type { KeyValueStorage } from '@/services/device';
import { type Preferences, preferencesSchema, preferencesSlice } from './preferencesSlice';
import { type Session, sessionSchema, sessionSlice } from './sessionSlice';

export interface SessionState {
  session: Session;
  preferences: Preferences;
}

export type SessionStore = EnhancedStore<SessionState>;

/** After a failed read, redux-persist writes its defaults over what is stored. This drops that write. */
function sparingUnread(storage: KeyValueStorage): KeyValueStorage {
  let unread = false;
  return {
    getItem: (key) =>
      storage.getItem(key).catch(() => {
        unread = true;
        return null;
      }),
    async setItem(key, value) {
      if (unread) unread = false;
      else await storage.setItem(key, value);
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

/** Resolves once the stored session and preferences have been read. */
export function openSessionStore(storage: KeyValueStorage): Promise<SessionStore> {
  const persisted = <T>(
    slice: { name: string; reducer: Reducer<T> },
    schema: z.ZodType<T>,
  ): Reducer<T> =>
    persistReducer(
      {
        keyPrefix: 'crewlark.',
        key: slice.name,
        version: 1,
        storage: sparingUnread(storage),
        timeout: 0,
        migrate: async (stored) => schema.parse(stored ?? {}) as PersistedState,
      },
      slice.reducer,
    ) as unknown as Reducer<T>;

  const store = configureStore({
    reducer: {
      session: persisted(sessionSlice, sessionSchema),
      preferences: persisted(preferencesSlice, preferencesSchema),
    },
    // redux-persist's own actions carry functions.
    middleware: (defaults) => defaults({ serializableCheck: false }),
    devTools: false,
  });
  return new Promise((resolve) => persistStore(store, null, () => resolve(store)));
}
