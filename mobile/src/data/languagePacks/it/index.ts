import { COMPRESSED_TEXTS } from '../../generated/packTexts/it';
import { COMPRESSED_MODEL } from '../../generated/textModels/it';
import { createLanguagePack } from '../createLanguagePack';
import { factHooks } from './factHooks';
import { lexicon } from './lexicon';
import { photoTopics } from './photoTopics';

export const languagePack = createLanguagePack(
  { factHooks, lexicon, photoTopics },
  COMPRESSED_TEXTS,
  COMPRESSED_MODEL,
);
