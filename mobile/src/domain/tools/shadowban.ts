import { getLanguagePack } from '../../data/languagePacks';
import { findTagListEntry } from '../reach/tagFlags';
import { normalizeHashtag } from '../text/hashtags';
import { TAG_FLAGS, type TagListEntry } from '../trends/tagList';
import { findNiche } from '../writing/niches';
import { suggestHashtags } from '../writing/suggestHashtags';
import { findIndexedHashtag } from './hashtagIndex';
import type { ToolContext } from './toolContext';

const MAX_REPLACEMENT_COUNT = 2;

export interface FlaggedTag extends Pick<TagListEntry, 'flag' | 'reason'> {
  /** As typed. */
  tag: string;
  /** Best first. No two flagged tags share a replacement. */
  replacements: string[];
}

export interface ShadowbanReport {
  /** In the pasted order. */
  tags: readonly string[];
  /** Most severe first. */
  flaggedTags: FlaggedTag[];
  fineTags: string[];
}

/** Maps a flagged tag to its replacement. A tag without a value is removed. */
export type ReplacementSelection = ReadonlyMap<string, string | undefined>;

/** Returns the profile's niche, unless the known `tags` all belong to other niches. */
function inferNiche(tags: readonly string[], { niche, language }: ToolContext): string {
  const nicheIds = tags.flatMap(tag => findIndexedHashtag(tag, language)?.nicheId ?? []);
  const profileNiche = findNiche(niche, language);
  if (profileNiche && nicheIds.includes(profileNiche.id)) return niche;
  // One tag, such as `#smallbusiness`, is too little evidence of another subject.
  const repeatedId = nicheIds.find((nicheId, tagIndex) => nicheIds.indexOf(nicheId) < tagIndex);
  return repeatedId ? getLanguagePack(language).content.niches[repeatedId].name : niche;
}

/** `tags` must be unique. `text` is the caption that they came from, which guides replacements. */
export function checkTags(
  tags: readonly string[],
  text: string,
  context: ToolContext,
): ShadowbanReport {
  const entries = tags.flatMap(tag => {
    const entry = findTagListEntry(tag, context.tagList);
    return entry ? { tag, flag: entry.flag, reason: entry.reason } : [];
  });
  const fineTags = tags.filter(tag => !findTagListEntry(tag, context.tagList));
  const pastedKeys = new Set(tags.map(normalizeHashtag));
  const candidates = suggestHashtags({
    ...context,
    text,
    niche: inferNiche(fineTags, context),
  }).filter(tag => !pastedKeys.has(normalizeHashtag(tag)));
  const sortedEntries = TAG_FLAGS.flatMap(flag => entries.filter(entry => entry.flag === flag));
  const flaggedTags = sortedEntries.map((entry, entryIndex) => ({
    ...entry,
    replacements: candidates
      .filter((_, candidateIndex) => candidateIndex % entries.length === entryIndex)
      .slice(0, MAX_REPLACEMENT_COUNT),
  }));
  return { tags, flaggedTags, fineTags };
}

/** Selects each tag's best replacement while the cleaned set stays within `hashtagMax`. */
export function selectDefaultReplacements(
  { flaggedTags, fineTags }: ShadowbanReport,
  hashtagMax: number,
): ReplacementSelection {
  const replacedTags = flaggedTags.slice(0, Math.max(0, hashtagMax - fineTags.length));
  return new Map(replacedTags.map(({ tag, replacements }) => [tag, replacements[0]]));
}

/** Returns the fine tags and the selected replacements, in the pasted order. */
export function buildCleanedTags(
  { tags, fineTags }: ShadowbanReport,
  selection: ReplacementSelection,
): string[] {
  const keptTags = new Set(fineTags);
  return tags.flatMap(tag => (keptTags.has(tag) ? tag : (selection.get(tag) ?? [])));
}

/** Returns the latest review date in `tagList` as `YYYY-MM-DD`, or null for an empty list. */
export function getTagListDate(tagList: readonly TagListEntry[]): string | null {
  return tagList.reduce<string | null>(
    (latest, { updatedAt }) => (latest && latest > updatedAt ? latest : updatedAt),
    null,
  );
}
