export const TAG_FLAGS = ['banned', 'restricted', 'generic'] as const;
export const TAG_REASONS = ['engagement_bait', 'spam', 'adult', 'self_harm', 'too_broad'] as const;

export interface TagListEntry {
  /** NFC, lower case, without `#`. */
  tag: string;
  flag: (typeof TAG_FLAGS)[number];
  /** A code that the interface translates. */
  reason: (typeof TAG_REASONS)[number];
  /** Date of the last review, as `YYYY-MM-DD`. */
  updatedAt: string;
}
