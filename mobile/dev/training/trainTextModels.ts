import { INTENTS } from '../../src/domain/writing/intent';
import type { Lexicon } from '../../src/domain/writing/lexicon';
import type { TextModels } from '../../src/domain/writing/models/textModels';
import type { Mark } from '../../src/domain/writing/models/tokens';
import { buildVocabulary, classifyWords, listLinkingWords } from './buildVocabulary';
import {
  createAccentSamples,
  createCapitalSamples,
  createIntentSamples,
  createPunctuationSamples,
  createQuestionSamples,
  createTopicSamples,
  tokenizeNote,
  type TokenizedNote,
} from './createSamples';
import type { Note } from './notes';
import { trainLinearModel, type TrainingOptions } from './trainLinearModel';

const BOOLEANS = [false, true];
const MARKS: Mark[] = ['', '-', ',', ':', '.'];
const FOLD_COUNT = 10;

/** The weight counts divide the room that the bundle's limit leaves. */
const OPTIONS = {
  punctuation: { weightCount: 5500, epochCount: 2, dropoutRate: 0.1, learningRate: 0.13 },
  questions: { weightCount: 1200, epochCount: 8, dropoutRate: 0.2, learningRate: 0.3 },
  accents: { weightCount: 1000, epochCount: 5, dropoutRate: 0.1, learningRate: 0.3 },
  capitals: { weightCount: 1300, epochCount: 4, dropoutRate: 0.1, learningRate: 0.3 },
  topics: { weightCount: 1500, epochCount: 4, dropoutRate: 0.1, learningRate: 0.2 },
  intents: { weightCount: 8000, epochCount: 8, dropoutRate: 0.3, learningRate: 0.3 },
} satisfies Record<string, TrainingOptions>;

/**
 * Reads each note with a vocabulary built without it, so that training meets unknown and
 * misleading words as often as the app does.
 */
function tokenizeOutOfFold(
  notes: TokenizedNote[],
  classes: Map<string, number>,
  { spelling }: Lexicon,
): TokenizedNote[] {
  const foldSize = Math.ceil(notes.length / FOLD_COUNT);
  return Array.from({ length: FOLD_COUNT }, (_, fold) => fold * foldSize).flatMap(start => {
    const otherNotes = [...notes.slice(0, start), ...notes.slice(start + foldSize)];
    const vocabulary = buildVocabulary(otherNotes, classes, spelling);
    return notes
      .slice(start, start + foldSize)
      .map(note => tokenizeNote(note, vocabulary, spelling));
  });
}

export function trainTextModels(trainingNotes: Note[], lexicon: Lexicon): TextModels {
  const { grammar, signals, spelling } = lexicon;
  const plainNotes = trainingNotes.map(note => tokenizeNote(note, [], spelling));
  const classes = classifyWords(plainNotes);
  const notes = tokenizeOutOfFold(plainNotes, classes, lexicon);
  const linkingWords = listLinkingWords(notes);
  return {
    linkingWords,
    vocabulary: buildVocabulary(plainNotes, classes, spelling),
    punctuation: trainLinearModel(
      notes.flatMap(note => createPunctuationSamples(note, linkingWords)),
      MARKS,
      OPTIONS.punctuation,
    ),
    questions: trainLinearModel(notes.flatMap(createQuestionSamples), BOOLEANS, OPTIONS.questions),
    accents: trainLinearModel(notes.flatMap(createAccentSamples), BOOLEANS, OPTIONS.accents),
    capitals: trainLinearModel(
      notes.flatMap(note => createCapitalSamples(note, spelling)),
      BOOLEANS,
      OPTIONS.capitals,
    ),
    topics: trainLinearModel(
      notes.flatMap(note => createTopicSamples(note, grammar)),
      BOOLEANS,
      OPTIONS.topics,
    ),
    intents: trainLinearModel(
      notes.flatMap(note => createIntentSamples(note, signals)),
      INTENTS,
      OPTIONS.intents,
    ),
  };
}
