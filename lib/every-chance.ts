import { focusManager, onlineManager } from '@tanstack/react-query';

/** Runs `work` now, on foreground, on reconnect and at intervals while the app shows. Gives the function that stops it. */
export function atEveryChance(work: () => Promise<unknown>, intervalMs: number): () => void {
  // What fails is tried again at the next chance.
  const runIf = (due: boolean) => void (due && work().catch(() => {}));
  const timer = setInterval(() => runIf(focusManager.isFocused()), intervalMs);
  const stops = [focusManager.subscribe(runIf), onlineManager.subscribe(runIf), () => clearInterval(timer)];
  runIf(true);
  return () => stops.forEach((stop) => stop());
}
