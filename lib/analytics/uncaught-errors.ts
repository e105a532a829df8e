/** Tells of each error that nothing caught, then lets it run its course. Returns a way to stop. */
export function onUncaughtError(listener: (error: unknown, isFatal: boolean) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error, isFatal === true);
    usual(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
