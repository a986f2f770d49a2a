import type { Patterns } from '../../domain/writing/patterns';
import { splitList } from './splitList';

/** Reads one trade from each line of `text`: `cue, cue: hashtag hashtag`. */
export function parseTradeHashtags(text: string): Patterns['tradeHashtags'] {
  return text
    .trim()
    .split('\n')
    .map(line => {
      const [cues, hashtags] = line.split(': ');
      if (!cues || !hashtags) throw new Error(`A trade must have cues and hashtags: "${line}"`);
      return { cues: splitList(cues), hashtags: hashtags.split(' ') };
    });
}
