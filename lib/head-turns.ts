import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { HeadTurn } from '@/shared/api/face-check';

const MOST_REMEMBERED = 100;

/** Offline, the time clock that the app last saw still lists the head turns that queued punches have used. */
const spent = create<{ ids: string[] }>()(
  persist(() => ({ ids: [] as string[] }), {
    name: 'tapat.spent-head-turns',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const nextHeadTurn = (turns: HeadTurn[] = []) => turns.find(({ id }) => !spent.getState().ids.includes(id));

export const spendHeadTurn = (id: string) =>
  spent.setState(({ ids }) => ({ ids: [...ids, id].slice(-MOST_REMEMBERED) }));
