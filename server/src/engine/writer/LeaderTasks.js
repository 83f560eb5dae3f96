/** Work that runs only in the process that holds the writer lock. */
export class LeaderTasks {
  #logger;
  #tasks = new Set();
  #isLeader = false;

  constructor(logger) {
    this.#logger = logger;
  }

  /**
   * Calls `startTask` each time this process becomes the leader, and the function that it returns
   * when that ends. Resolves with a function that stops and removes the task.
   */
  async register(startTask) {
    const task = { startTask, stopFunctionPromise: null };
    this.#tasks.add(task);
    if (this.#isLeader) {
      await this.#start(task);
    }
    return () => {
      this.#tasks.delete(task);
      return this.#stop(task);
    };
  }

  /** Does not wait for the tasks, which may need the writer to run their commands. */
  startAll() {
    if (!this.#isLeader) {
      this.#isLeader = true;
      this.#tasks.forEach((task) => this.#start(task));
    }
  }

  async stopAll() {
    this.#isLeader = false;
    await Promise.all([...this.#tasks].map((task) => this.#stop(task)));
  }

  #start(task) {
    const startup = Promise.resolve().then(() => task.startTask());
    task.stopFunctionPromise = startup.catch((err) => {
      this.#logger.error({ err }, 'Leader task failed to start');
    });
    return startup;
  }

  async #stop(task) {
    const { stopFunctionPromise } = task;
    task.stopFunctionPromise = null;
    try {
      const stopTask = await stopFunctionPromise;
      await stopTask?.();
    } catch (err) {
      this.#logger.error({ err }, 'Leader task failed to stop');
    }
  }
}
