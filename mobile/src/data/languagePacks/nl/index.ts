import type { LanguagePack } from '../../../domain/writing/languagePack';
import { languagePack as englishPack } from '../en';
import { nicheContent } from './content';

export const languagePack: LanguagePack = { ...englishPack, content: nicheContent };
