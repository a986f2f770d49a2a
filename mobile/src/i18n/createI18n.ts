import './pluralRulesPolyfill';
import { createInstance, type BackendModule, type i18n } from 'i18next';
import { selectLanguage, type Language } from '../domain/language';
import { getCatalog } from './catalogs';
import type { Catalog } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

const catalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (languageTag, _namespace, onLoad) =>
    onLoad(null, getCatalog(selectLanguage([languageTag]))),
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(catalogBackend);
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // Unless it is explicit, i18next tests each key for being a sentence.
    keySeparator: '.',
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return instance;
}
