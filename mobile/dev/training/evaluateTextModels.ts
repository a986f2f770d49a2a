import { classifyIntent } from '../../src/domain/writing/classifyIntent';
import { classifyAs } from '../../src/domain/writing/intent';
import type { Lexicon } from '../../src/domain/writing/lexicon';
import { predictLabels, type LinearModel } from '../../src/domain/writing/models/linearModel';
import { predictMarks } from '../../src/domain/writing/models/punctuation';
import type { TextModels } from '../../src/domain/writing/models/textModels';
import type { Mark, Token } from '../../src/domain/writing/models/tokens';
import {
  detectTypingHabits,
  type TypingHabits,
} from '../../src/domain/writing/models/typingHabits';
import {
  createAccentSamples,
  createCapitalSamples,
  createQuestionSamples,
  createTopicSamples,
  tokenizeNote,
  type TokenizedNote,
} from './createSamples';
import type { Note } from './notes';
import type { Sample } from './trainLinearModel';

type Decision = [isPredicted: boolean, isExpected: boolean];

function getPercentage(flags: boolean[]): number {
  return Math.round((100 * flags.filter(Boolean).length) / flags.length);
}

function scoreDecisions(decisions: Decision[]) {
  return {
    precision: getPercentage(
      decisions.flatMap(([isPredicted, isExpected]) => (isPredicted ? isExpected : [])),
    ),
    recall: getPercentage(
      decisions.flatMap(([isPredicted, isExpected]) => (isExpected ? isPredicted : [])),
    ),
  };
}

function scoreModel(model: LinearModel<boolean>, samples: Sample<boolean>[]) {
  return scoreDecisions(
    samples.map(({ features, label }) => [predictLabels(model, features)(true) > 0.5, label]),
  );
}

/** Removes every mark, and counts a comma in place of a period as found. */
function scoreBreaks(models: TextModels, notes: TokenizedNote[], habits: TypingHabits) {
  const isBreak = (mark: Mark = '') => mark !== '' && mark !== '-';
  return scoreDecisions(
    notes.flatMap(({ tokens }) => {
      const marks = predictMarks(
        tokens.map((token): Token => ({ ...token, mark: '' })),
        models,
        habits,
      );
      return tokens
        .slice(0, -1)
        .map(({ mark }, index): Decision => [isBreak(marks[index]), isBreak(mark)]);
    }),
  );
}

/** Precision is among the notes that get a narrower category than `any`. */
function scoreCategories(models: TextModels, notes: TokenizedNote[], lexicon: Lexicon) {
  const results = notes.map(({ tokens, postType, intent }) => {
    const [category = 'any'] = classifyIntent({ tokens }, postType, { models, lexicon }).categories;
    return category === 'any' ? null : classifyAs(intent).categories.includes(category);
  });
  return {
    precision: getPercentage(results.filter(result => result !== null)),
    recall: getPercentage(results.map(Boolean)),
  };
}

/** Returns each model's precision and recall on `heldOutNotes`, in percent. */
export function evaluateTextModels(models: TextModels, heldOutNotes: Note[], lexicon: Lexicon) {
  const { grammar, spelling } = lexicon;
  const notes = heldOutNotes.map(note => tokenizeNote(note, models.vocabulary, spelling));
  return {
    punctuation: scoreBreaks(models, notes, detectTypingHabits('', spelling)),
    questions: scoreModel(models.questions, notes.flatMap(createQuestionSamples)),
    accents: scoreModel(models.accents, notes.flatMap(createAccentSamples)),
    capitals: scoreModel(
      models.capitals,
      notes.flatMap(note => createCapitalSamples(note, spelling)),
    ),
    topics: scoreModel(
      models.topics,
      notes.flatMap(note => createTopicSamples(note, grammar)),
    ),
    intents: scoreCategories(models, notes, lexicon),
  };
}
