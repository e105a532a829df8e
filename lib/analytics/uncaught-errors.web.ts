export function onUncaughtError(listener: (error: unknown, isFatal: boolean) => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener('error', ({ error }) => listener(error, false), options);
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason, false), options);
  return () => listening.abort();
}
