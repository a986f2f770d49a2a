import type { WidgetEntry } from '../../src/domain/widget/widgetEntry';
import type { WidgetService } from '../../src/services/WidgetService';

export class FakeWidget implements WidgetService {
  entries: readonly WidgetEntry[] = [];

  async setTimeline(entries: readonly WidgetEntry[]): Promise<void> {
    this.entries = entries;
  }

  async clear(): Promise<void> {
    this.entries = [];
  }

  /** Returns the entry that a widget displays at `instant`. */
  getEntryAt(instant: Date): WidgetEntry | undefined {
    return this.entries.findLast(entry => entry.startsAtMs <= instant.getTime());
  }
}
