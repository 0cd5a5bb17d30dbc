import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that outlasts a restart, once `restoreState` has read it. It is not encrypted, so it holds no secret. */
export const storedState = <State extends object>(name: string, initial: State) =>
  create<State>()(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
