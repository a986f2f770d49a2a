import fc from 'fast-check';
import { getLanguagePack } from '../../data/languagePacks';
import { capitalizeNouns } from './capitalizeNouns';

const { spelling } = getLanguagePack('de').lexicon;

describe('capitalizeNouns', () => {
  it.each([
    'frische Dinkelbrötchen und Rhabarberkuchen aus Leipzig',
    'das Essen war gut, wir essen hier wieder',
    'bei Fragen einfach fragen',
    'wir laden euch in unseren kleinen Laden ein',
    'mit viel Liebe für eine liebe Kundin',
    'heute Morgen geht es nicht, aber morgen',
    'zum ersten Mal schauen wir mal',
    'danke an alle Kund*innen',
  ])('restores %j from lower case', expectedText => {
    expect(capitalizeNouns(expectedText.toLowerCase(), spelling)).toBe(expectedText);
  });

  it('keeps the homographs of text that has all its other capitals', () => {
    const text = 'Viele Bienen leben im Garten';
    expect(capitalizeNouns(text, spelling)).toBe(text);
  });

  it('leaves a language without noun suffixes unchanged', () => {
    const englishSpelling = getLanguagePack('en').lexicon.spelling;
    expect(capitalizeNouns('a winter workshop', englishSpelling)).toBe('a winter workshop');
  });

  it('changes nothing but letter case', () => {
    const words = fc.array(fc.stringMatching(/^[a-zäöüßA-Z\d_*.,-]{1,12}$/));
    fc.assert(
      fc.property(words, parts => {
        const text = parts.join(' ');
        expect(capitalizeNouns(text, spelling).toLowerCase()).toBe(text.toLowerCase());
      }),
    );
  });
});
