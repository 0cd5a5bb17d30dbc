import { useMemo, useState } from 'react';

const MOST_STEPS = 200;

interface History<State> {
  past: State[];
  present: State;
  future: State[];
  /** Names the changes that are being gathered into one step, such as the keys typed in one cell. */
  run?: string;
}

/** State whose changes can be undone and redone. */
export function useHistory<State>(initial: State) {
  const [history, setHistory] = useState<History<State>>({ past: [], present: initial, future: [] });
  const actions = useMemo(() => {
    function steppedBack(now: History<State>): History<State> {
      const { past, present, future } = now;
      return past.length ? { past: past.slice(0, -1), present: past.at(-1)!, future: [present, ...future] } : now;
    }
    function steppedOn(now: History<State>): History<State> {
      const { past, present, future } = now;
      return future.length ? { past: [...past, present], present: future[0]!, future: future.slice(1) } : now;
    }
    return {
      change: (update: (state: State) => State, run?: string) =>
        setHistory((now) => ({
          past: run && run === now.run ? now.past : [...now.past, now.present].slice(-MOST_STEPS),
          present: update(now.present),
          future: [],
          run,
        })),
      endRun: () => setHistory((now) => (now.run ? { ...now, run: undefined } : now)),
      cancelRun: () => setHistory((now) => (now.run ? steppedBack(now) : now)),
      undo: () => setHistory(steppedBack),
      redo: () => setHistory(steppedOn),
      /** For after a save, which can't be undone from here. */
      restart: (update: (state: State) => State) =>
        setHistory(({ present }) => ({ past: [], present: update(present), future: [] })),
    };
  }, []);
  return { ...actions, state: history.present, canUndo: history.past.length > 0 };
}
