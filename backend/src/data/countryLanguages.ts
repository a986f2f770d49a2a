import { type Language, LANGUAGES } from '../schemas/language.ts';

const COUNTRIES_BY_LANGUAGE: Record<Language, string> = {
  en: 'AU BB BS BZ CA GB GG GH GI GY IE IM JE JM KE NG NZ SG TT UG US ZA ZM ZW',
  es: 'AR BO CL CO CR CU DO EC ES GQ GT HN MX NI PA PE PR PY SV UY VE',
  pt: 'AO BR CV GW MZ PT ST',
  fr: 'BF BJ BL CD CG CI CM FR GA GF GN GP LU MC MF MQ NC PF PM RE SN TG WF YT',
  de: 'AT CH DE LI',
  it: 'IT SM VA',
  nl: 'AW BE BQ CW NL SR',
};

/** Returns the most used language of `country`, if the app supports it. */
export function getCountryLanguage(country: string): Language | undefined {
  return LANGUAGES.find(language => COUNTRIES_BY_LANGUAGE[language].includes(country));
}
