import type { HeadTurn } from '@/shared/api/face-check';
import { storedState } from './stored-state';

const MOST_REMEMBERED = 100;

/** Offline, the time clock that the app last saw still lists the head turns that queued punches have used. */
export const spentHeadTurns = storedState('tapat.spent-head-turns', { ids: [] as string[] });

export const nextHeadTurn = (turns: HeadTurn[] = []) =>
  turns.find(({ id }) => !spentHeadTurns.getState().ids.includes(id));

export const spendHeadTurn = (id: string) =>
  spentHeadTurns.setState(({ ids }) => ({ ids: [...ids, id].slice(-MOST_REMEMBERED) }));
