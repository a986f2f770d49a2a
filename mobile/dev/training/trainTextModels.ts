import type { Spelling } from '../../src/domain/writing/lexicon';
import { listNoteFeatures } from '../../src/domain/writing/models/features';
import { encodeList } from '../../src/domain/writing/models/frontCoding';
import { TAP_COUNT } from '../../src/domain/writing/models/network';
import type { LanguageModel, SharedModel } from '../../src/domain/writing/models/textModels';
import { splitTokens } from '../../src/domain/writing/models/tokens';
import type { Vocabulary } from '../../src/domain/writing/models/vocabulary';
import { buildVocabulary } from './buildVocabulary';
import { countValues, listMostCommon } from '../../src/domain/counts';
import { createSample, labelNote, type LabelledNote } from './createSample';
import { assignRows, listTokenRows, type FeatureRows } from './embeddingTable';
import type { Glossary } from './glossary';
import type { Note } from './notes';
import { quantizeEmbeddings, quantizeLayer } from './quantize';
import { createRandom, type Random } from './random';
import { trainNetwork, type EncodedSample } from './trainNetwork';

export interface Corpus {
  notes: Note[];
  glossary: Glossary;
  spelling: Spelling;
}

/** Set by the size limit of the language packs. */
const GLOSS_COUNT = 3000;
const EMPTY_VOCABULARY: Vocabulary = { words: '', tags: '', glossSizes: [] };

/** The app meets far more unknown words than the notes hold, so rare words are often masked. */
function getUnknownRate(wordCount: number): number {
  return 0.5 / (wordCount + 0.5) ** 1.5 + (wordCount < 100 ? 0.03 : 0);
}

function encodeSample(
  note: LabelledNote,
  keyCounts: Map<string, number>,
  featureRows: FeatureRows,
  getRandom: Random,
): EncodedSample {
  const { intent, postType, habits, tokens } = createSample(note, getRandom);
  const noteFeatures = listNoteFeatures(postType, habits);
  return {
    intent,
    tokens: tokens.map(token => {
      const isKnown = getRandom() >= getUnknownRate(keyCounts.get(token.key) ?? 0);
      return {
        rows: listTokenRows(
          isKnown ? token : { ...token, entry: undefined },
          noteFeatures,
          featureRows,
        ),
        labels: isKnown ? token.labels : { ...token.labels, accent: null },
      };
    }),
  };
}

/** Trains one network on all `corpora`. `languageModels` are in their order. */
export async function trainTextModels(
  corpora: readonly Corpus[],
  epochCount: number,
): Promise<{ sharedModel: SharedModel; languageModels: LanguageModel[] }> {
  const tokenizedCorpora = corpora.map(corpus => ({
    ...corpus,
    tokenLists: corpus.notes.map(({ text }) =>
      splitTokens(text, EMPTY_VOCABULARY, corpus.spelling),
    ),
  }));
  const glosses = listMostCommon(
    tokenizedCorpora.flatMap(({ tokenLists, glossary }) =>
      tokenLists.flat().flatMap(({ key }) => glossary.get(key)?.gloss ?? []),
    ),
    GLOSS_COUNT,
  ).sort();
  const getRandom = createRandom('features');
  const languages = tokenizedCorpora.map(({ notes, tokenLists, glossary, spelling }) => {
    const vocabulary = buildVocabulary(tokenLists, glossary, glosses);
    const labelledNotes = notes.map(note => labelNote(note, vocabulary, spelling));
    return {
      vocabulary,
      labelledNotes,
      samples: labelledNotes.map(note => createSample(note, getRandom)),
      keyCounts: countValues(tokenLists.flat().map(({ key }) => key)),
    };
  });
  const { featureRowsByLanguage, rowCount } = assignRows(languages, glosses.length);
  const getFeatureRows = (index: number): FeatureRows => featureRowsByLanguage[index] ?? new Map();

  const trainingNotes = languages.flatMap(({ labelledNotes, keyCounts }, index) =>
    labelledNotes.map(note => ({
      tokenCount: note.tokens.length,
      encodeSample: (getSampleRandom: Random) =>
        encodeSample(note, keyCounts, getFeatureRows(index), getSampleRandom),
    })),
  );
  const { embeddings, hiddenLayers, tokenLayer, noteLayer } = await trainNetwork(
    trainingNotes,
    rowCount,
    epochCount,
  );
  return {
    sharedModel: {
      glossEmbeddings: quantizeEmbeddings(
        embeddings,
        glosses.map((_, row) => [row]),
      ),
      network: {
        hiddenLayers: hiddenLayers.map(layer => quantizeLayer(layer, TAP_COUNT)),
        tokenLayer: quantizeLayer(tokenLayer, TAP_COUNT),
        noteLayer: quantizeLayer(noteLayer, 1),
      },
    },
    languageModels: languages.map(({ vocabulary }, index) => ({
      vocabulary,
      features: encodeList([...getFeatureRows(index).keys()]),
      featureEmbeddings: quantizeEmbeddings(embeddings, [...getFeatureRows(index).values()]),
    })),
  };
}
