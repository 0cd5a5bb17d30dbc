export function watchConnection(report: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => report(navigator.onLine), { signal: listening.signal });
  report(navigator.onLine);
  return () => listening.abort();
}
