import type { PostType } from '../../posts/post';
import { hasCue, removeCues, toSearchText } from '../cues';
import type { Signals } from '../lexicon';
import type { Token } from './tokens';
import { EDGE_TOKEN, toMagnitude } from './tokens';

const STEM_LENGTH = 5;
const TYPICAL_TOKEN_COUNT = 14;

export function describeIntent(tokens: readonly Token[], postType: PostType, signals: Signals) {
  const [first = EDGE_TOKEN] = tokens;
  const stems = tokens.map(({ key }) => key.slice(0, STEM_LENGTH));
  const searchText = toSearchText(tokens.map(({ key }) => key).join(' '));
  const hasGraveWord = hasCue(removeCues(searchText, signals.idioms), signals.graveWords);
  const features = new Set([
    `type ${postType}`,
    `length ${Math.min(tokens.length, 5) + toMagnitude(tokens.length)}`,
    `asks ${tokens.some(({ mark }) => mark === '?')} ${tokens.at(-1)?.mark === '?'}`,
    `grave ${hasGraveWord}`,
    `w1 ${stems[0]}`,
    `c1 ${first.wordClass}`,
  ]);
  tokens.forEach(({ key }, index) => {
    features.add(`w ${stems[index]}`);
    features.add(`w ${stems[index]} ${stems[index + 1] ?? ''}`);
    if (key.length > STEM_LENGTH) features.add(`ending ${key.slice(-4)}`);
  });
  // Otherwise the many words of a long idea would add up to a false certainty.
  const scale = Math.sqrt(TYPICAL_TOKEN_COUNT / (tokens.length + 2));
  return { features: [...features], scale, hasGraveWord };
}
