import type { LanguagePack } from '../../../domain/writing/languagePack';
import { nicheContent } from './content';
import { lexicon } from './lexicon';
import { patterns } from './patterns';
import { photoTopics } from './photoTopics';
import { subjectGroups } from './subjects';

export const languagePack: LanguagePack = {
  content: nicheContent,
  lexicon,
  patterns,
  photoTopics,
  subjectGroups,
};
