import { useMemo } from 'react';
import { useLanguage } from '../../i18n/LocaleProvider';

/** Returns a function that formats a duration as seconds with at most one decimal. */
export function useFormatSeconds(): (durationMs: number) => string {
  const language = useLanguage();
  const numberFormat = useMemo(
    () => new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
    [language],
  );
  return durationMs => numberFormat.format(durationMs / 1000);
}
