import { encodeList } from '../../src/domain/writing/models/frontCoding';
import type { Token } from '../../src/domain/writing/models/tokens';
import type { Vocabulary } from '../../src/domain/writing/models/vocabulary';
import { countValues, listMostCommon } from '../../src/domain/counts';
import type { Glossary } from './glossary';

/** Set by the size limit of the language packs. */
const MAX_WORD_COUNT = 10_000;
const MAX_TAG_COUNT = 2;
const MAX_EXCEPTION_COUNT = 2;

export function isSentenceStart(tokens: readonly Token[], index: number): boolean {
  return ['.', '?', ':', undefined].includes(tokens[index - 1]?.mark);
}

/** Has the word's accents unless they are an exception, and its capitals if they are usual. */
function selectSpelling(key: string, forms: string[], innerForms: string[]): string {
  const accentedForms = forms.map(form => form.toLowerCase()).filter(form => form !== key);
  const isAccented = accentedForms.length > Math.min(forms.length / 2, MAX_EXCEPTION_COUNT);
  const [lowerCaseForm = key] = isAccented ? listMostCommon(accentedForms, 1) : [];
  const [usualForm] = listMostCommon(innerForms, 1);
  return usualForm?.toLowerCase() === lowerCaseForm ? usualForm : lowerCaseForm;
}

/** Lists the commonest words of `glossary` in the order of `glosses`, spelled as the notes spell them. */
export function buildVocabulary(
  tokenLists: readonly Token[][],
  glossary: Glossary,
  glosses: readonly string[],
): Vocabulary {
  const formsByKey = new Map<string, { forms: string[]; innerForms: string[] }>();
  for (const tokens of tokenLists) {
    tokens.forEach(({ key, text }, index) => {
      const entry = formsByKey.get(key) ?? { forms: [], innerForms: [] };
      formsByKey.set(key, entry);
      entry.forms.push(text.replace(/\.$/, ''));
      if (!isSentenceStart(tokens, index)) entry.innerForms.push(text.replace(/\.$/, ''));
    });
  }

  const glossIndices = new Map<string | undefined, number>(glosses.map((id, index) => [id, index]));
  const getCount = (key: string) => formsByKey.get(key)?.forms.length ?? 0;
  // Of two equally rare words, the shorter is cheaper to list and likelier to be typed.
  const listedEntries = [...glossary]
    .sort(([a], [b]) => getCount(b) - getCount(a) || a.length - b.length)
    .slice(0, MAX_WORD_COUNT);
  const words = listedEntries.map(([key, { word, tags, gloss }]) => {
    const { forms = [word], innerForms = [word] } = formsByKey.get(key) ?? {};
    return {
      spelling: selectSpelling(key, forms, innerForms),
      tags: tags.slice(0, MAX_TAG_COUNT),
      glossIndex: glossIndices.get(gloss) ?? glosses.length,
    };
  });
  words.sort((a, b) => a.glossIndex - b.glossIndex || (a.spelling < b.spelling ? -1 : 1));
  const glossSizes = countValues(words.map(({ glossIndex }) => `${glossIndex}`));
  return {
    words: encodeList(words.map(({ spelling }) => spelling)),
    tags: words.map(({ tags }) => tags).join(' '),
    glossSizes: glosses.map((_, index) => glossSizes.get(`${index}`) ?? 0),
  };
}
