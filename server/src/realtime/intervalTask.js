/**
 * Calls `runTask` every `intervalMs`, unless its previous call is still running. `stop` waits for that call.
 * @param {{ intervalMs: number, runTask: () => Promise<void>, onError: (error: Error) => void }} options
 */
export function startIntervalTask({ intervalMs, runTask, onError }) {
  let runningTask = null;

  const timer = setInterval(() => {
    runningTask ??= runTask()
      .catch(onError)
      .finally(() => {
        runningTask = null;
      });
  }, intervalMs).unref();

  async function stopIntervalTask() {
    clearInterval(timer);
    await runningTask;
  }

  return { stop: stopIntervalTask };
}
