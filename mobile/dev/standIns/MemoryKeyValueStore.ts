import type { KeyValueStore } from '../../src/services/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Called before each change; throwing from it fails that change. */
  onWrite: ((key: string) => void) | undefined;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.onWrite?.(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.onWrite?.(key);
    this.values.delete(key);
  }

  async clear(): Promise<void> {
    for (const key of this.values.keys()) await this.removeItem(key);
  }
}
