// Hermes has no Intl.DisplayNames, so the app bundles the CLDR names that Node provides.
import { writeFileSync } from 'node:fs';
import countries from 'i18n-iso-countries';
import { LANGUAGES } from '../src/domain/language';

const countryCodes = Object.keys(countries.getAlpha2Codes());

for (const language of LANGUAGES) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const entries = countryCodes
    .map(code => [code, displayNames.of(code) ?? code] as const)
    .sort(([, firstName], [, secondName]) => firstName.localeCompare(secondName, language));
  writeFileSync(
    `${import.meta.dirname}/../src/data/generated/countryNames/${language}.json`,
    `${JSON.stringify(Object.fromEntries(entries))}\n`,
  );
}
