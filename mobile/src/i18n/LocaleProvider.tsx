import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { selectLanguage, type Language } from '../domain/language';
import { useServices } from '../services/ServicesContext';
import { selectNow } from '../store/clockSlice';
import { useAppSelector } from '../store/hooks';
import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';

const FormattersContext = createContext<Formatters | null>(null);

/** The profile's language, or the device's before onboarding. */
export function useLanguage(): Language {
  const { system } = useServices();
  const profileLanguage = useAppSelector(state => state.profile?.language);
  return profileLanguage ?? selectLanguage(system.getLanguageTags());
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters was called outside LocaleProvider.');
  return formatters;
}

export function LocaleProvider({ children }: { children: ReactNode }) {
  // React Compiler cannot see that `createFormatters` depends on the time zone.
  'use no memo';
  const { system } = useServices();
  const language = useLanguage();
  const country = useAppSelector(state => state.profile?.country) ?? system.getCountry();
  const utcOffset = useAppSelector(state => selectNow(state).getTimezoneOffset());

  const i18n = useMemo(() => createI18n(language), [language]);
  // A formatter keeps the time zone of its construction, so a new `utcOffset` replaces it.
  const formatters = useMemo(
    () => ({ ...createFormatters(language, country, system.uses24HourClock()), utcOffset }),
    [language, country, system, utcOffset],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
