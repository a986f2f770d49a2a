import type { Lexicon } from './lexicon';
import type { NicheContent } from './nicheContent';
import type { Patterns } from './patterns';
import type { PhotoLabelId } from './photoLabels';
import type { SubjectGroup } from './subjects';

export interface LanguagePack {
  content: NicheContent;
  lexicon: Lexicon;
  patterns: Patterns;
  subjectGroups: readonly SubjectGroup[];
  /** Nouns without an article, spelled as inside a sentence. Each also serves as a hashtag. */
  photoTopics: Record<PhotoLabelId, string>;
}
