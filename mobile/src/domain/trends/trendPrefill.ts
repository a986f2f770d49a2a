import type { ComposerPrefill } from '../posts/composer';
import { getTrendHashtag, type Trend } from './trend';

/** Returns what "Create with this" fills in. Every format but video is a kind of feed post. */
export function getTrendPrefill(trend: Trend): ComposerPrefill {
  switch (trend.kind) {
    case 'search':
      return { idea: trend.label };
    case 'hashtag':
      return { hashtag: getTrendHashtag(trend) };
    case 'format':
      return { format: trend.label === 'video' ? 'reel' : 'feed' };
  }
}
