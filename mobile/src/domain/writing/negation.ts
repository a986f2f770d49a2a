import { hasCue, removeCues, toSearchText } from './cues';
import type { Lexicon } from './lexicon';
import type { Token } from './models/tokens';
import { joinTokens } from './models/tokens';

/** Leaves out idioms: "don't miss" negates nothing, and "to die for" is not about a death. */
export function toLiteralSearchText(text: string, { signals }: Lexicon): string {
  return removeCues(toSearchText(text), signals.idioms);
}

export function hasNegation(tokens: readonly Token[], lexicon: Lexicon): boolean {
  return hasCue(toLiteralSearchText(joinTokens(tokens), lexicon), lexicon.grammar.negations);
}
