import {createStore, type Mutate, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {PreferenceStore} from '../services/types';

export type Language = 'es' | 'en';

export interface Preferences {
  /** Undefined follows the device. */
  language?: Language;
  filters: Record<string, string | undefined>;
}

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

/** Returns a store that is saved under name. Call its persist.rehydrate before reading it. */
export function createPersistedStore<State>(
  storage: PreferenceStore,
  name: string,
  initialState: State,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
