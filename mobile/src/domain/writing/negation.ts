import { hasCue, removeCues, toSearchText } from './cues';
import type { Lexicon } from './lexicon';
import type { Token } from './models/tokens';
import { joinTokens } from './models/tokens';

/** An idiom such as "don't miss" negates nothing. */
export function hasNegation(tokens: readonly Token[], { grammar, signals }: Lexicon): boolean {
  return hasCue(removeCues(toSearchText(joinTokens(tokens)), signals.idioms), grammar.negations);
}
