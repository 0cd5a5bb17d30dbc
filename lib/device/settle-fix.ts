import { isAccurateEnough } from '@/shared/geofence';
import type { ReportedFix } from '@/shared/punch-place';
import type { Located } from './sensors';

/** A phone with no data connection can take most of this to find its satellites. */
const DEADLINE_MS = 60_000;
/** For a screen that only shows the place, and has other things to load. */
const GLANCE_MS = 10_000;
/** A usable accuracy that has not improved for this long is as good as it will get. */
const PATIENCE_MS = 15_000;

type Watch = (report: (located: Located) => void) => Promise<{ remove(): void }>;

/** Watches the position until one is good enough, or else gives the most accurate that came in time. */
export function settleFix(
  watch: Watch,
  isEnough?: (fix: ReportedFix) => boolean,
  stop?: AbortSignal,
): Promise<Located> {
  return new Promise((resolve) => {
    if (stop?.aborted) return resolve('unavailable');
    let best: ReportedFix | undefined;
    let finished = false;
    let patience: ReturnType<typeof setTimeout> | undefined;
    const deadline = setTimeout(() => finish(), isEnough ? DEADLINE_MS : GLANCE_MS);
    stop?.addEventListener('abort', () => finish());

    function finish(otherwise: Located = 'unavailable') {
      if (finished) return;
      finished = true;
      clearTimeout(deadline);
      clearTimeout(patience);
      void watching.then((subscription) => subscription?.remove());
      resolve(best ?? otherwise);
    }

    function report(located: Located) {
      // A signal that drops out while it settles may come back.
      if (located === 'unavailable' && best) return;
      if (typeof located === 'string') return finish(located);
      // A phone that doesn't know its accuracy gives 0.
      const gain = (best?.accuracyM || Number.MAX_VALUE) - (located.accuracyM || Number.MAX_VALUE);
      if (finished || gain < 0) return;
      // A cell tower's fix doesn't improve by degrees: it stands still until the satellites answer.
      if (gain > 0 && isAccurateEnough(located)) {
        clearTimeout(patience);
        patience = setTimeout(() => finish(), PATIENCE_MS);
      }
      best = located;
      if (!isEnough || isEnough(best)) finish();
    }

    const watching = Promise.resolve(report)
      .then(watch)
      .catch(() => finish());
  });
}
