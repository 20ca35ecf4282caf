/** Returns a function that runs `task` one at a time. Calls made during a run share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRerunRequested = false;

  async function runUntilSettled(): Promise<void> {
    try {
      while (isRerunRequested) {
        isRerunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return () => {
    isRerunRequested = true;
    activeRun ??= runUntilSettled();
    return activeRun;
  };
}
