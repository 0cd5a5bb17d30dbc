import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A nudge lasts a week, so older keys are of no use. */
const MOST_KEPT = 50;

export const useDismissedNudges = create(
  persist<{ keys: string[] }>(() => ({ keys: [] }), {
    name: 'tapat.dismissed-nudges',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const dismissNudge = (key: string) =>
  useDismissedNudges.setState(({ keys }) => ({ keys: [...keys, key].slice(-MOST_KEPT) }));
