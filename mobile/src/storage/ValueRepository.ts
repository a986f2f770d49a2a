import type { KeyValueStore } from '../services/KeyValueStore';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';

/** Stores one record per format in the key-value store, under the format's name. */
export class ValueRepository {
  readonly unreadableKeys = new Set<string>();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Returns undefined when the record is absent or unreadable. */
  async load<Data>(format: RecordFormat<Data>): Promise<Data | undefined> {
    const text = await this.keyValueStore.getItem(format.name);
    if (text === null) return undefined;
    try {
      return decodeRecord(format, text);
    } catch {
      this.unreadableKeys.add(format.name);
      return undefined;
    }
  }

  async save<Data>(format: RecordFormat<Data>, data: Data): Promise<void> {
    if (this.unreadableKeys.has(format.name)) await this.preserveUnreadableRecord(format.name);
    await this.keyValueStore.setItem(format.name, encodeRecord(format, data));
  }

  private async preserveUnreadableRecord(key: string): Promise<void> {
    const text = await this.keyValueStore.getItem(key);
    if (text !== null) await this.keyValueStore.setItem(`${key}.unreadable.${Date.now()}`, text);
    this.unreadableKeys.delete(key);
  }
}
