import { INTERNATIONAL_HASHTAGS } from '../../data/internationalHashtags';
import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { foldText } from '../text/fold';
import { normalizeHashtag } from '../text/hashtags';
import { cacheByKey } from '../cacheByKey';
import {
  NICHE_IDS,
  type HashtagSize,
  type NicheContent,
  type NicheId,
} from '../writing/nicheContent';

export const HASHTAG_SIZES = ['small', 'medium', 'large'] as const satisfies HashtagSize[];

export interface IndexedHashtag {
  tag: string;
  /** `tag` without diacritics, for approximate matching. */
  foldedTag: string;
  nicheId: NicheId;
  /** Null for a niche's synonym or topic that has no estimate. */
  size: HashtagSize | null;
}

const buildIndex = cacheByKey(({ niches }: NicheContent) => {
  const index = new Map<string, IndexedHashtag>();

  function addTags(tags: readonly string[], nicheId: NicheId, size: HashtagSize | null) {
    for (const tag of tags) {
      const key = normalizeHashtag(tag);
      if (!index.has(key)) index.set(key, { tag, foldedTag: foldText(key), nicheId, size });
    }
  }

  function addSizedTags(getTags: (nicheId: NicheId) => Record<HashtagSize, string[]>) {
    for (const nicheId of NICHE_IDS) {
      for (const size of HASHTAG_SIZES) addTags(getTags(nicheId)[size], nicheId, size);
    }
  }

  // The first source that has a tag takes precedence.
  addSizedTags(nicheId => niches[nicheId].hashtags);
  addSizedTags(nicheId => getLanguagePack('en').content.niches[nicheId].hashtags);
  addSizedTags(nicheId => INTERNATIONAL_HASHTAGS[nicheId]);
  for (const nicheId of NICHE_IDS) {
    const { synonyms, topics } = niches[nicheId];
    const tags = [...synonyms, ...topics].map(term => term.toLowerCase().replace(/[\s'’&.-]/g, ''));
    addTags(tags, nicheId, null);
  }
  return index;
});

/** Returns the bundled tags that a user of `language` can look up, by `normalizeHashtag` key. */
export function getHashtagIndex(language: Language): ReadonlyMap<string, IndexedHashtag> {
  return buildIndex(getLanguagePack(language).content);
}

/** Looks up a tag or a phrase, ignoring letter case and spaces. */
export function findIndexedHashtag(text: string, language: Language): IndexedHashtag | undefined {
  return getHashtagIndex(language).get(normalizeHashtag(text.replace(/\s/g, '')));
}
