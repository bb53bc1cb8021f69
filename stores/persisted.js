import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that is kept on the phone. It is read back by `store.persist.rehydrate()` at startup. */
export function createPersistedStore(name, initialState) {
  return create(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
