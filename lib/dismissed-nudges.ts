import { storedState } from './stored-state';

/** A nudge lasts a week, so older keys are of no use. */
const MOST_KEPT = 50;

export const useDismissedNudges = storedState('tapat.dismissed-nudges', { keys: [] as string[] });

export const dismissNudge = (key: string) =>
  useDismissedNudges.setState(({ keys }) => ({ keys: [...keys, key].slice(-MOST_KEPT) }));
