import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { cacheByKey, cacheLastResult } from '../cacheByKey';
import type { LanguagePack } from './languagePack';
import type { Grammar } from './lexicon';
import type { Niche, NicheId } from './nicheContent';
import { NICHE_IDS } from './nicheContent';
import { listContentWords, toStemText } from './words';

type IdentifiedNiche = Niche & { id: NicheId };

/** Longest first, so that "makeup artist" is found before "artist". */
const getNicheTerms = cacheByKey(({ content, lexicon: { grammar, signals } }: LanguagePack) => {
  const ambiguousStems = new Set(
    signals.ambiguousNicheTerms.map(term => toStemText(term, grammar)),
  );
  return NICHE_IDS.flatMap(id => {
    const niche: IdentifiedNiche = { ...content.niches[id], id };
    return [niche.name, ...niche.synonyms].map(term => {
      const stems = toStemText(term, grammar);
      return { niche, stems, isAmbiguous: ambiguousStems.has(stems) };
    });
  }).sort((a, b) => b.stems.length - a.stems.length);
});

const getNicheFinder = cacheByKey((pack: LanguagePack) =>
  cacheLastResult(text => {
    const stemText = toStemText(text, pack.lexicon.grammar);
    const term = getNicheTerms(pack).find(({ stems, isAmbiguous }) =>
      isAmbiguous ? stemText === stems : stemText.includes(stems),
    );
    return term?.niche ?? null;
  }),
);

/** Returns the listed niche that the user's own description names, or null for an unlisted one. */
export function findNiche(text: string, language: Language): IdentifiedNiche | null {
  return getNicheFinder(getLanguagePack(language))(text);
}

function compactTerm(term: string, grammar: Grammar): string {
  return listContentWords(term, grammar).join('');
}

const getTrendVocabulary = cacheByKey(({ lexicon, photoTopics }: LanguagePack) => {
  const compactTerms = (terms: readonly string[]) =>
    terms.map(term => compactTerm(term, lexicon.grammar));
  const subjects = new Set(
    compactTerms([...lexicon.hashtagSubjects, ...Object.values(photoTopics)]),
  );
  const isDistinctive = (topic: string) =>
    topic.includes(' ') || subjects.has(compactTerm(topic, lexicon.grammar));
  return {
    modifiers: new Set(['', ...compactTerms(lexicon.signals.trendModifiers)]),
    getNicheTerms: cacheByKey(({ synonyms, topics, hashtags }: Niche) =>
      compactTerms([
        ...synonyms,
        ...topics.filter(isDistinctive),
        ...Object.values(hashtags).flat(),
      ]),
    ),
  };
});

/**
 * Whether a trend `label` is about `niche`. Every word must be a niche term or a harmless modifier,
 * which excludes news and names: "sourdough recipe" matches, "bakery fire" and "Tom Baker" do not.
 */
export function isNicheMatch(label: string, niche: string, language: Language): boolean {
  const pack = getLanguagePack(language);
  const { grammar } = pack.lexicon;
  const vocabulary = getTrendVocabulary(pack);
  const listedNiche = findNiche(niche, language);
  const terms = [
    compactTerm(niche, grammar),
    ...(listedNiche ? vocabulary.getNicheTerms(listedNiche) : []),
  ];
  const isKnown = (part: string) => vocabulary.modifiers.has(part) || terms.includes(part);
  const compactLabel = compactTerm(label, grammar);
  return terms.some(term => {
    const index = term === '' ? -1 : compactLabel.indexOf(term);
    return (
      index !== -1 &&
      isKnown(compactLabel.slice(0, index)) &&
      isKnown(compactLabel.slice(index + term.length))
    );
  });
}
