/** Resolves on Ctrl-C, a closed terminal, or a process manager's stop request. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay: npm forwards the terminal's SIGINT, so it can arrive twice.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
