/**
 * Runs `task` in this process every `intervalMs`, skipping a run while the previous one is active.
 * Returns a function that stops the timer and resolves when the active run has ended.
 */
export function startPeriodicTask(logger, intervalMs, task) {
  let activeRun = null;

  async function runTask() {
    try {
      await task();
    } catch (err) {
      logger.warn({ err, task: task.name }, 'Periodic task failed');
    }
  }

  const timer = setInterval(() => {
    activeRun ??= runTask().finally(() => {
      activeRun = null;
    });
  }, intervalMs);

  return async function stopPeriodicTask() {
    clearInterval(timer);
    await activeRun;
  };
}
