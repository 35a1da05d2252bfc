type Executor = () => Promise<number>;

/** The test's side of the system's scheduler. */
export const scheduler = {
  /** Lost with the JavaScript runtime. */
  defined: new Map<string, Executor>(),
  /** Kept by the system between runs of the app. */
  registered: new Map<string, { minimumInterval: number }>(),
  reset: () => scheduler.registered.clear(),
  /** Runs each registered task. One that the app did not define at load is unregistered instead. */
  async runTasks() {
    const results = [];
    for (const name of scheduler.registered.keys()) {
      const executor = scheduler.defined.get(name);
      if (executor) results.push(await executor());
      else scheduler.registered.delete(name);
    }
    return results;
  },
};

export const taskManager = {
  defineTask: (name: string, executor: Executor) => void scheduler.defined.set(name, executor),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string, { minimumInterval = 24 * 60 } = {}) {
    if (!scheduler.defined.has(name)) throw new Error(`Task '${name}' is not defined`);
    if (!scheduler.registered.has(name)) scheduler.registered.set(name, { minimumInterval });
  },
};
