import type { Language } from '../../src/domain/language';
import { getLanguagePack } from '../../src/data/languagePacks';
import { classifyIntent } from '../../src/domain/writing/classifyIntent';
import { classifyAs } from '../../src/domain/writing/intent';
import { splitTokens, type Token } from '../../src/domain/writing/models/tokens';
import { parseIdea } from '../../src/domain/writing/parseIdea';
import { isSentenceStart } from './buildVocabulary';
import { removeAccents } from './createSample';
import type { Note } from './notes';

/** In percent. */
interface Score {
  precision: number;
  recall: number;
}

type Decision = [isPredicted: boolean, isExpected: boolean];

function getPercentage(flags: boolean[]): number {
  return Math.round((100 * flags.filter(Boolean).length) / flags.length);
}

function scoreDecisions(decisions: Decision[]): Score {
  const precision = getPercentage(decisions.filter(([a]) => a).map(([, isExpected]) => isExpected));
  const recall = getPercentage(decisions.filter(([, b]) => b).map(([isPredicted]) => isPredicted));
  return { precision, recall };
}

/** Types `text` in lower case, without accents or any mark but hyphens. */
function toRoughIdea(text: string): string {
  return text
    .toLowerCase()
    .replace(/[à-ÿ]/g, removeAccents)
    .replace(/ ?[,.:;?!]+(?= |$)/g, '');
}

/** What a word of a note has or lacks. A comma counts for a period. */
const TOKEN_TESTS: Record<string, (token: Token, index: number, tokens: Token[]) => boolean> = {
  punctuation: ({ mark }, index, tokens) => index < tokens.length - 1 && !/^-?$/.test(mark),
  questions: ({ mark }) => mark === '?',
  accents: ({ text }) => text.replace(/[à-ÿ]/gi, removeAccents) !== text,
};

/** Scores the writer's reading of `notes` when they are typed roughly. */
export function evaluateTextModels(notes: Note[], language: Language): Record<string, Score> {
  const pack = getLanguagePack(language);
  const { lexicon, models } = pack;
  const results = notes.map(note => ({
    note,
    expectedTokens: splitTokens(note.text, models.vocabulary, lexicon.spelling),
    idea: parseIdea(toRoughIdea(note.text), note.postType, pack),
  }));
  // Expanding shorthand or removing a preamble leaves no word to compare with.
  const alignedResults = results.filter(
    ({ expectedTokens, idea }) => idea.tokens.length === expectedTokens.length,
  );
  const scoreTokens = (test: (typeof TOKEN_TESTS)[string], skipsSentenceStart = false) =>
    scoreDecisions(
      alignedResults.flatMap(({ expectedTokens, idea }) =>
        idea.tokens.flatMap((token, index): Decision[] => {
          const expected = expectedTokens[index];
          if (!expected || (skipsSentenceStart && isSentenceStart(expectedTokens, index)))
            return [];
          return [[test(token, index, idea.tokens), test(expected, index, expectedTokens)]];
        }),
      ),
    );
  const categoryResults = results.map(({ note, idea }) => {
    const [category = 'any'] = classifyIntent(idea, note.postType, pack).categories;
    return category === 'any' ? null : classifyAs(note.intent).categories.includes(category);
  });
  const categoryPrecision = getPercentage(categoryResults.filter(result => result !== null));
  return {
    ...Object.fromEntries(
      Object.entries(TOKEN_TESTS).map(([name, test]) => [name, scoreTokens(test)]),
    ),
    capitals: scoreTokens(({ text }) => text !== text.toLowerCase(), true),
    categories: {
      precision: categoryPrecision,
      recall: getPercentage(categoryResults.map(Boolean)),
    },
  };
}
