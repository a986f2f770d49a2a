import type { Lexicon } from './lexicon';
import type { TextModels } from './models/textModels';
import type { NicheContent } from './nicheContent';
import type { FactHook, Patterns } from './patterns';
import type { PhotoLabelId } from './photoLabels';
import type { SubjectGroup } from './subjects';

export interface LanguagePack {
  content: NicheContent;
  lexicon: Lexicon;
  models: TextModels;
  patterns: Patterns;
  factHooks: readonly FactHook[];
  subjectGroups: readonly SubjectGroup[];
  /** Nouns without an article, spelled as inside a sentence. Each also serves as a hashtag. */
  photoTopics: Record<PhotoLabelId, string>;
}
