/** NetInfo misses Chromium's online and offline events, so this listens to them itself. */
export function watchConnection(report: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const reportNow = (): void => report(navigator.onLine);
  window.addEventListener('online', reportNow, { signal: listening.signal });
  window.addEventListener('offline', reportNow, { signal: listening.signal });
  reportNow();
  return () => listening.abort();
}
