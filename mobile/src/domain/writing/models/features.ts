import type { PostType } from '../../posts/post';
import type { Token } from './tokens';
import type { TypingHabits } from './typingHabits';

/** These are added to every token. */
export function listNoteFeatures(postType: PostType, habits: TypingHabits): string[] {
  return [
    `type ${postType}`,
    `marks ${habits.typesCommas} ${habits.typesPeriods}`,
    `letters ${habits.typesAccents} ${habits.typesCapitals}`,
  ];
}

/** The first of these that has an embedding, or else the word's gloss, stands for the word. */
export function listWordFeatures({ key, entry }: Pick<Token, 'key' | 'entry'>): string[] {
  if (entry?.glossIndex !== undefined) return [`word ${key}`];
  return [`word ${key}`, `ending ${key.slice(-3)}`, `ending ${key.slice(-1)}`];
}

/** Whether the vocabulary spells `token` with an accent. An apostrophe counts as one. */
export function mayHaveAccent({ key, entry }: Pick<Token, 'key' | 'entry'>): boolean {
  return entry !== undefined && entry.spelling.toLowerCase() !== key;
}

/** Describes the word's parts of speech and how it was typed. */
export function listFormFeatures(token: Pick<Token, 'text' | 'key' | 'entry' | 'mark'>): string[] {
  const { text, key, entry, mark } = token;
  const features = [`tags ${entry?.tags ?? ''}`];
  const lowerCaseText = text.toLowerCase();
  if (mark !== '') features.push(`mark ${mark}`);
  if (lowerCaseText !== text) features.push('capital');
  if (mayHaveAccent(token)) {
    // An accent near the end is often an inflection, so that the word is also correct without it.
    const ending = entry?.spelling.toLowerCase().replace(/^[a-z]*(?:.[a-z]{3}.*)?/, '');
    features.push(lowerCaseText === key ? `accent ${ending}` : 'typed accent');
  }
  return features;
}
