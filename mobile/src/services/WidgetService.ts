import type { WidgetEntry } from '../domain/widget/widgetEntry';

/** The home-screen and lock-screen widgets. */
export interface WidgetService {
  /** Replaces the stored timeline. `entries` are sorted by start time. */
  setTimeline(entries: readonly WidgetEntry[]): Promise<void>;
  /** Deletes the stored timeline, so that the widgets ask the user to set up the app. */
  clear(): Promise<void>;
}
