import { TAG_GROUPS } from '../data/tagGroups.ts';
import type { TagListEntry } from '../schemas/tagList.ts';

export function listFlaggedTags(): TagListEntry[] {
  return TAG_GROUPS.flatMap(({ tags, ...labels }) =>
    Object.values(tags)
      .flatMap(languageTags => languageTags.split(/\s+/))
      .map(tag => ({ tag, ...labels })),
  );
}
