import { getCountryNames } from '../data/countryNames';
import type { Language } from '../domain/language';

const DATE_STYLES = {
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long' },
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthWithYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language, country: string, uses24HourClock: boolean) {
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  // Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
  const formatCache = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  let secondsFormat: Intl.NumberFormat | undefined;
  let timecodeFormat: Intl.NumberFormat | undefined;

  function getDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formatCache.get(options) ??
      new Intl.DateTimeFormat([`${language}-${country}`, language], options);
    formatCache.set(options, format);
    return format;
  }

  return {
    formatTime: (date: Date) => getDateFormat(timeOptions).format(date),
    formatDate: (date: Date, style: keyof typeof DATE_STYLES) =>
      getDateFormat(DATE_STYLES[style]).format(date),
    /** Returns seconds with at most one decimal. */
    formatSeconds(durationMs: number) {
      secondsFormat ??= new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
      return secondsFormat.format(durationMs / 1000);
    },
    /** Returns `m:ss.t` with the language's decimal separator. */
    formatTimecode(timeMs: number) {
      timecodeFormat ??= new Intl.NumberFormat(language, {
        minimumIntegerDigits: 2,
        minimumFractionDigits: 1,
      });
      const seconds = Math.floor((timeMs % 60_000) / 100) / 10;
      return `${Math.floor(timeMs / 60_000)}:${timecodeFormat.format(seconds)}`;
    },
    formatCountry: (countryCode: string) => getCountryNames(language)[countryCode] ?? countryCode,
  };
}

/** Returns `m:ss`. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
