import { COMPRESSED_TEXTS } from '../../generated/packTexts/pt';
import { COMPRESSED_MODEL } from '../../generated/textModels/pt';
import { createLanguagePack } from '../createLanguagePack';
import { factHooks } from './factHooks';
import { lexicon } from './lexicon';
import { photoTopics } from './photoTopics';

export const languagePack = createLanguagePack(
  { factHooks, lexicon, photoTopics },
  COMPRESSED_TEXTS,
  COMPRESSED_MODEL,
);
