import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { cacheByKey } from '../cacheByKey';
import type { Angle } from './nicheContent';
import { findNiche } from './niches';
import { createPatternId } from './rotation';
import { findPhrases, toStemText } from './words';

export type IdentifiedAngle = Angle & { id: string };

const identifyAngles = cacheByKey((angles: readonly Angle[]): IdentifiedAngle[] =>
  angles.map(angle => ({ ...angle, id: createPatternId(angle.hook) })),
);

/** `nicheAngles` is empty for an unlisted niche. */
export function listAngles(
  niche: string,
  language: Language,
): { nicheAngles: IdentifiedAngle[]; generalAngles: IdentifiedAngle[] } {
  const listedNiche = findNiche(niche, language);
  return {
    nicheAngles: listedNiche ? identifyAngles(listedNiche.angles) : [],
    generalAngles: identifyAngles(getLanguagePack(language).content.generalAngles),
  };
}

/** `title` must be in `language`. The caller decides whether the occasion suits a post. */
export function listOccasionAngles(
  { title, tags }: { title: string; tags: readonly string[] },
  language: Language,
): IdentifiedAngle[] {
  const { occasionAngles } = getLanguagePack(language).content;
  const angles =
    Object.entries(occasionAngles).find(([id]) => tags.includes(id))?.[1] ?? occasionAngles.other;
  const insertTitle = (text: string) => text.replaceAll('{occasion}', () => title);
  return identifyAngles(angles).map(angle => ({
    ...angle,
    hook: insertTitle(angle.hook),
    lines: angle.lines.map(insertTitle),
  }));
}

/** Returns the niche's angles that have a keyword in `topic`. */
export function findAnglesByTopic(
  topic: string,
  niche: string,
  language: Language,
): IdentifiedAngle[] {
  const { grammar } = getLanguagePack(language).lexicon;
  const stemText = toStemText(topic, grammar);
  return listAngles(niche, language).nicheAngles.filter(
    ({ keywords }) => findPhrases(stemText, keywords, grammar).length > 0,
  );
}
