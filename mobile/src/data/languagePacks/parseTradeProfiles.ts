import type { TradeProfile } from '../../domain/writing/patterns';
import { splitList } from './splitList';

/** Reads one trade from each line of `text`: `cue, cue: hashtag hashtag: optional audience`. */
export function parseTradeProfiles(text: string): TradeProfile[] {
  return text
    .trim()
    .split('\n')
    .map(line => {
      const [cues, hashtags, audience] = line.split(': ');
      if (!cues || !hashtags) throw new Error(`A trade must have cues and hashtags: "${line}"`);
      return { cues: splitList(cues), hashtags: hashtags.split(' '), audience };
    });
}
