import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { findNiche } from './niches';
import { PHOTO_LABEL_IDS } from './photoLabels';

const MIN_CONFIDENCE = 0.3;
const MAX_TOPIC_COUNT = 4;

/** Translates Vision's `labels`, most confident first. "birthday cake" supersedes "cake". */
export function getPhotoTopics(
  labels: readonly { identifier: string; confidence: number }[],
  language: Language,
): string[] {
  const { photoTopics } = getLanguagePack(language);
  const labelIds = labels
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((a, b) => b.confidence - a.confidence)
    .flatMap(({ identifier }) => PHOTO_LABEL_IDS.find(id => id === identifier) ?? []);
  const specificIds = labelIds.filter(id => !labelIds.some(otherId => otherId.endsWith(`_${id}`)));
  return [...new Set(specificIds.map(id => photoTopics[id]))].slice(0, MAX_TOPIC_COUNT);
}

/** Returns what photos in `niche` often show. An unlisted niche is its own topic. */
export function suggestPhotoTopics(niche: string, language: Language): string[] {
  return findNiche(niche, language)?.topics ?? [niche.trim()].filter(Boolean);
}
