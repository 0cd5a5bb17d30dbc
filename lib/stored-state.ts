import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** A store that outlasts a restart, once `restoreState` has read it. The usual storage is not encrypted. */
export const storedState = <State extends object>(name: string, initial: State, storage: StateStorage = AsyncStorage) =>
  create<State>()(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
