const WRITE_DELAY_MS = 400;

type Write = () => Promise<void>;

/** Runs storage operations one at a time, and coalesces repeated writes of one record. */
export class StorageQueue {
  private readonly pendingWrites = new Map<string, Write>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  onFlush: ((isSaved: boolean) => void) | undefined;

  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Error('StorageQueue is closed.'));
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Replaces the pending write of `key`. It runs within `WRITE_DELAY_MS`. */
  scheduleWrite(key: string, write: Write): void {
    if (this.isClosed) return;
    this.pendingWrites.set(key, write);
    this.flushTimer ??= setTimeout(() => void this.flushWrites(), WRITE_DELAY_MS);
  }

  /** Returns false when a write failed. A failed write stays pending for the next flush. */
  async flushWrites(): Promise<boolean> {
    if (this.isClosed) return false;
    this.clearFlushTimer();
    return this.runOperation(async () => {
      let isSaved = true;
      for (const [key, write] of [...this.pendingWrites]) {
        try {
          await write();
          if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
        } catch {
          isSaved = false;
        }
      }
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

  private clearFlushTimer(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
  }
}
