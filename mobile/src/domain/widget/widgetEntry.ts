/** One tappable area of a widget. Its strings are translated and formatted. */
export interface WidgetRegion {
  label: string;
  text: string;
  url: string;
}

/**
 * What the widgets show from `startsAtMs` until the next entry starts. WidgetEntry.swift and
 * WidgetEntry.kt decode this shape from JSON.
 */
export interface WidgetEntry {
  startsAtMs: number;
  /** `detail` is the day, time and network of the next post; empty when none is scheduled. */
  post: WidgetRegion & { detail: string };
  trend: WidgetRegion;
  /** `progressPercent` is an integer from 0 to 100. */
  goal: WidgetRegion & { progressPercent: number };
}
