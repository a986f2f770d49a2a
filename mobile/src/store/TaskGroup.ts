/** Tracks long operations that write files, so that Delete all data can stop them first. */
export class TaskGroup {
  private readonly runningTasks = new Map<AbortController, Promise<unknown>>();
  private readonly resultByKey = new Map<string, Promise<unknown>>();

  /** The task's signal aborts with `callerSignal` and on `abortTasks`. */
  async runTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    if (callerSignal?.aborted) controller.abort();
    callerSignal?.addEventListener('abort', () => controller.abort());

    const result = task(controller.signal);
    this.runningTasks.set(controller, result);
    try {
      return await result;
    } finally {
      this.runningTasks.delete(controller);
    }
  }

  /** While a task with `key` is running, a further call shares its result and starts nothing. */
  runDeduplicatedTask<Result>(
    key: string,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const result =
      this.resultByKey.get(key) ?? this.runTask(task).finally(() => this.resultByKey.delete(key));
    this.resultByKey.set(key, result);
    return result as Promise<Result>;
  }

  /** Resolves when every running task has settled. */
  async abortTasks(): Promise<void> {
    for (const controller of this.runningTasks.keys()) controller.abort();
    await Promise.allSettled(this.runningTasks.values());
  }
}
