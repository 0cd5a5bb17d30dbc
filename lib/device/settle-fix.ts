import type { ReportedFix } from '@/shared/punch-place';
import type { Located } from './sensors';

const DEADLINE_MS = 20_000;
/** Accuracy that has not improved for this long is as good as it will get. */
const PATIENCE_MS = 8_000;

type Watch = (report: (located: Located) => void) => Promise<{ remove(): void }>;

/** Watches the position until one is good enough, or else gives the most accurate that came in time. */
export function settleFix(watch: Watch, isEnough: (fix: ReportedFix) => boolean = () => true): Promise<Located> {
  return new Promise((resolve) => {
    let best: ReportedFix | undefined;
    let finished = false;
    let patience: ReturnType<typeof setTimeout> | undefined;
    const deadline = setTimeout(() => finish(), DEADLINE_MS);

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
      if (gain > 0 || !best) {
        clearTimeout(patience);
        patience = setTimeout(() => finish(), PATIENCE_MS);
      }
      best = located;
      if (isEnough(best)) finish();
    }

    const watching = Promise.resolve(report)
      .then(watch)
      .catch(() => finish());
  });
}
