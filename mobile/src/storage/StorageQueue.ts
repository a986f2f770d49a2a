const WRITE_DELAY_MS = 400;

interface Write {
  key: string;
  run: () => Promise<void>;
  /** A dependent write runs only after every independent one has succeeded. */
  isDependent: boolean;
}

/** Runs storage operations one at a time, and coalesces repeated writes of one record. */
export class StorageQueue {
  private readonly pendingWrites = new Map<string, Write>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  isWriteDelayEnabled = true;
  onFlush: ((isSaved: boolean) => void) | undefined;

  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('StorageQueue is closed.'));
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Replaces the pending write of `key`. It runs within `WRITE_DELAY_MS`. */
  scheduleWrite(key: string, run: Write['run'], { isDependent = false } = {}): void {
    if (this.isClosed) return;
    this.pendingWrites.set(key, { key, run, isDependent });
    if (this.isWriteDelayEnabled)
      this.flushTimer ??= setTimeout(() => void this.flushWrites(), WRITE_DELAY_MS);
    else void this.flushWrites();
  }

  /** Returns false when a write failed. A failed write stays pending for the next flush. */
  async flushWrites(): Promise<boolean> {
    if (this.isClosed) return false;
    this.clearFlushTimer();
    return this.runOperation(async () => {
      const writes = [...this.pendingWrites.values()];
      const isSaved =
        (await this.runWrites(writes.filter(write => !write.isDependent))) &&
        (await this.runWrites(writes.filter(write => write.isDependent)));
      this.onFlush?.(isSaved);
      return isSaved;
    });
  }

  /** Discards pending writes, waits for queued operations and refuses all later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.clearFlushTimer();
    this.pendingWrites.clear();
    await this.lastOperation;
  }

  private async runWrites(writes: Write[]): Promise<boolean> {
    let isSaved = true;
    for (const write of writes) {
      try {
        await write.run();
        if (this.pendingWrites.get(write.key) === write) this.pendingWrites.delete(write.key);
      } catch {
        isSaved = false;
      }
    }
    return isSaved;
  }

  private clearFlushTimer(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
  }
}
