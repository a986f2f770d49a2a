import { normalizeHashtag } from '../text/hashtags';
import type { TagListEntry } from '../trends/tagList';
import { cacheByKey } from '../cacheByKey';

// The reach check runs on every keystroke, so each tag list is indexed once.
const indexTagList = cacheByKey(
  (tagList: readonly TagListEntry[]) =>
    new Map(tagList.map(entry => [normalizeHashtag(entry.tag), entry])),
);

/** Returns the entry that flags `tag`, ignoring case, Unicode composition and a leading `#`. */
export function findTagListEntry(
  tag: string,
  tagList: readonly TagListEntry[],
): TagListEntry | undefined {
  return indexTagList(tagList).get(normalizeHashtag(tag));
}
