/** Returns a function under which concurrent calls with the same `key` share one run of `task`. */
export function createSingleFlight<Result>() {
  const runningTasks = new Map<string, Promise<Result>>();

  return function runOnce(key: string, task: () => Promise<Result>): Promise<Result> {
    const runningTask = runningTasks.get(key) ?? task().finally(() => runningTasks.delete(key));
    runningTasks.set(key, runningTask);
    return runningTask;
  };
}
