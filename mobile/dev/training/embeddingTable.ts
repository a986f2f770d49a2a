// The app has one embedding for each feature of a language. In training, that is the sum of the
// language's own row and a row that all languages share, so that each learns from the others.
import {
  listFormFeatures,
  listNoteFeatures,
  listWordFeatures,
} from '../../src/domain/writing/models/features';
import type { Token } from '../../src/domain/writing/models/tokens';
import { lookUpWord, type Vocabulary } from '../../src/domain/writing/models/vocabulary';
import { countValues, listMostCommon } from '../../src/domain/counts';
import type { Sample } from './createSample';

/** Other words have only the embedding of their gloss or their ending. */
const OWN_WORD_COUNT = 500;
const ENDING_COUNT = 170;
const MIN_FEATURE_COUNT = 15;

/** The rows whose sum is each feature's embedding. */
export type FeatureRows = Map<string, number[]>;

function selectFeatures(samples: readonly Sample[]): string[] {
  const tokens = samples.flatMap(sample => sample.tokens);
  const words = listMostCommon(
    tokens.map(({ key }) => `word ${key}`),
    OWN_WORD_COUNT,
  );
  const wordSet = new Set(words);
  const endings = tokens
    .map(listWordFeatures)
    .flatMap(([word = '', ...others]) => (wordSet.has(word) ? [] : others));
  const formCounts = countValues([
    ...tokens.flatMap(listFormFeatures),
    ...samples.flatMap(({ postType, habits }) => listNoteFeatures(postType, habits)),
  ]);
  const forms = [...formCounts].flatMap(([form, count]) => (count < MIN_FEATURE_COUNT ? [] : form));
  return [...words, ...listMostCommon(endings, ENDING_COUNT), ...forms].sort();
}

/** Assigns rows to the features of each language. The first `glossCount` rows are the glosses'. */
export function assignRows(
  languages: readonly { samples: readonly Sample[]; vocabulary: Vocabulary }[],
  glossCount: number,
): { featureRowsByLanguage: FeatureRows[]; rowCount: number } {
  let rowCount = glossCount;
  const sharedRows = new Map<string, number>();
  const findSharedRow = (feature: string, vocabulary: Vocabulary) => {
    const [kind, value = ''] = feature.split(' ');
    if (kind === 'word') return lookUpWord(value, vocabulary)?.glossIndex;
    if (kind === 'ending' || kind === 'accent') return undefined;
    const name = kind === 'tags' ? `tags ${value.charAt(0)}` : feature;
    if (!sharedRows.has(name)) sharedRows.set(name, rowCount++);
    return sharedRows.get(name);
  };
  const featureRowsByLanguage = languages.map(
    ({ samples, vocabulary }) =>
      new Map(
        selectFeatures(samples).map(feature => {
          const sharedRow = findSharedRow(feature, vocabulary);
          return [feature, sharedRow === undefined ? [rowCount++] : [rowCount++, sharedRow]];
        }),
      ),
  );
  return { featureRowsByLanguage, rowCount };
}

/** Returns the rows whose sum is the embedding that `predictNote` gives `token`. */
export function listTokenRows(token: Token, noteFeatures: string[], featureRows: FeatureRows) {
  const wordFeature = listWordFeatures(token).find(feature => featureRows.has(feature));
  const glossIndex = token.entry?.glossIndex;
  const rows = wordFeature === undefined && glossIndex !== undefined ? [glossIndex] : [];
  for (const feature of [wordFeature ?? '', ...listFormFeatures(token), ...noteFeatures]) {
    rows.push(...(featureRows.get(feature) ?? []));
  }
  return rows;
}
