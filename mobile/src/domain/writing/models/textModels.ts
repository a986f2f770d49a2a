import type { Intent } from '../intent';
import type { LinearModel } from './linearModel';
import type { Mark } from './tokens';
import type { Vocabulary } from './vocabulary';

/** What `dev/training/` learns about one language. */
export interface TextModels {
  vocabulary: Vocabulary;
  /** Common words that a mark almost never follows. Skipping them saves a third of the work. */
  linkingWords: readonly string[];
  /** The mark between two tokens. A sentence end is `.`, whether or not it ends a question. */
  punctuation: LinearModel<Mark>;
  /** Whether a statement is a question. */
  questions: LinearModel<boolean>;
  /** Whether a word takes the accents of its vocabulary spelling. */
  accents: LinearModel<boolean>;
  /** Whether a word inside a sentence takes a capital. */
  capitals: LinearModel<boolean>;
  /** Whether a run of tokens is the idea's topic. */
  topics: LinearModel<boolean>;
  intents: LinearModel<Intent>;
}
