import { normalizeHashtag } from '../text/hashtags';
import type { TagListEntry } from '../trends/tagList';

// The reach check runs on every keystroke, so each tag list is indexed once.
const indexesByTagList = new WeakMap<readonly TagListEntry[], Map<string, TagListEntry>>();

/** Returns the entry that flags `tag`, ignoring case, Unicode composition and a leading `#`. */
export function findTagListEntry(
  tag: string,
  tagList: readonly TagListEntry[],
): TagListEntry | undefined {
  let entriesByKey = indexesByTagList.get(tagList);
  if (!entriesByKey) {
    entriesByKey = new Map(tagList.map(entry => [normalizeHashtag(entry.tag), entry]));
    indexesByTagList.set(tagList, entriesByKey);
  }
  return entriesByKey.get(normalizeHashtag(tag));
}
