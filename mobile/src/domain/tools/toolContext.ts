import type { Language } from '../language';
import type { TagListEntry } from '../trends/tagList';

export interface ToolContext {
  language: Language;
  /** The profile's niche, as the user typed it. */
  niche: string;
  tagList: readonly TagListEntry[];
}
