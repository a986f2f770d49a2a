import type { Lexicon } from './lexicon';
import type { NicheContent } from './nicheContent';
import type { Patterns } from './patterns';
import type { PhotoLabelId } from './photoLabels';

export interface LanguagePack {
  content: NicheContent;
  lexicon: Lexicon;
  patterns: Patterns;
  /** Nouns without an article, spelled as inside a sentence. Each also serves as a hashtag. */
  photoTopics: Record<PhotoLabelId, string>;
}
