import type { Language } from '../../domain/language';
import type { LanguagePack } from '../../domain/writing/languagePack';
import { languagePack as dePack } from './de';
import { languagePack as enPack } from './en';
import { languagePack as esPack } from './es';
import { languagePack as frPack } from './fr';
import { languagePack as itPack } from './it';
import { languagePack as nlPack } from './nl';
import { languagePack as ptPack } from './pt';

// Metro's inline requires evaluate a module at its first use, so only the requested pack loads.
const PACK_LOADERS: Record<Language, () => LanguagePack> = {
  en: () => enPack,
  es: () => esPack,
  pt: () => ptPack,
  fr: () => frPack,
  de: () => dePack,
  it: () => itPack,
  nl: () => nlPack,
};

export function getLanguagePack(language: Language): LanguagePack {
  return PACK_LOADERS[language]();
}
