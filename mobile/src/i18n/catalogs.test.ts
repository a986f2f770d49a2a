import { LANGUAGES } from '../domain/language';
import { getCatalog } from './catalogs';
import { createI18n } from './createI18n';

function listEntries(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(language) {
  return Object.fromEntries(
    listEntries(getCatalog(language)).map(([key, text]) => [
      key,
      text.match(/\{\{(?!count).+?\}\}/g)?.sort(),
    ]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s catalogue', language => {
  test('has the keys and placeholders of the English one', () => {
    expect(mapPlaceholders(language)).toEqual(mapPlaceholders('en'));
  });

  test('has no English sentence', () => {
    const englishTexts = new Set(listEntries(getCatalog('en')).map(([, text]) => text));
    const isSentence = text => /[a-z]+ [a-z]+ [a-z]+/i.test(text);

    expect(
      listEntries(getCatalog(language)).filter(
        ([, text]) => isSentence(text) && englishTexts.has(text),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['fr', 'sampleCount_one'],
  ['de', 'sampleCount_other'],
])('%s uses %s for a count of 0', (language, expectedKey) => {
  const expectedText = getCatalog(language).settings[expectedKey].replace('{{count}}', '0');

  expect(createI18n(language).t('settings.sampleCount', { count: 0 })).toBe(expectedText);
});

test.each(['{{item}}', '$t(common.undo)', '<b>&', '$& $1'])(
  'the user text %s stays literal',
  item => {
    expect(createI18n('en').t('common.removeItem', { item })).toBe(`Remove ${item}`);
  },
);
