import fc from 'fast-check';
import { getLanguagePack } from '../../data/languagePacks';
import { LANGUAGES } from '../language';
import { foldText } from '../text/fold';
import { cleanText } from './cleanText';
import { parseIdea } from './parseIdea';

const parse = (idea, language = 'en') => parseIdea(idea, 'engage', getLanguagePack(language));
const listTexts = (idea, language) => parse(idea, language).statements.map(({ text }) => text);

describe('parseIdea', () => {
  it.each([
    ['open at 7.30am. dont be late', ['open at 7.30am', "don't be late"]],
    ['rye is back, we missed it', ['rye is back', 'we missed it']],
    ['if it rains, we move indoors', ['if it rains, we move indoors']],
    ['we bake rye, spelt and wheat', ['we bake rye, spelt and wheat']],
    ['two loaves left dm to order', ['two loaves left', 'DM to order']],
    ['SALE ON FRIDAY WITH CODE CRUST', ['sale on Friday with code CRUST']],
    ['Rye is back, we missed it.', ['Rye is back, we missed it']],
    ['our oldest loaf, the dark rye, is back', ['our oldest loaf, the dark rye, is back']],
    ['tea or coffee', ['tea or coffee?']],
    ['write a post about our new oven', ['our new oven']],
  ])('splits and cleans %j', (idea, expectedTexts) => {
    expect(listTexts(idea)).toEqual(expectedTexts);
  });

  it.each([
    'rye tips\n- soak\n- wait\n- bake',
    'rye tips - soak - wait - bake',
    'rye tips: soak, wait, and bake',
    '3 rye tips: soak, wait and bake',
    'rye tips 1. soak 2. wait 3. bake',
    'rye tips:\r\nsoak\r\nwait\r\nbake',
  ])('finds the list in %j', idea => {
    const items = parse(idea).statements.filter(({ listStyle }) => listStyle);
    expect(items.map(({ text }) => text)).toEqual(['soak', 'wait', 'bake']);
  });

  it('ends no sentence at an ordinal or a dotted abbreviation', () => {
    expect(listTexts('Ab 3. März z.B. Roggen. Kommt vorbei', 'de')).toEqual([
      expect.stringMatching(/^Ab 3\. März,? z\.\sB\. Roggen$/),
      'Kommt vorbei',
    ]);
  });

  it('keeps an inline hashtag as a word and removes a closing one', () => {
    expect(parse('fresh #rye today #bakery')).toMatchObject({
      statements: [{ text: 'fresh rye today' }],
      hashtags: ['rye', 'bakery'],
    });
  });

  it.each([
    [
      'en',
      'thinking of opening sundays would you come',
      'thinking of opening Sundays, would you come?',
    ],
    ['es', 'el local esta cerrado hasta el miercoles', 'el local está cerrado hasta el miércoles'],
    ['pt', 'a loja esta fechada ate amanha', 'a loja está fechada até amanhã'],
    ['fr', 'le magasin est ferme cet apres midi', 'le magasin est fermé cet après-midi'],
    ['de', 'schön dass ihr da wart', 'schön, dass ihr da wart'],
    ['it', 'il negozio e chiuso fino a lunedi', 'il negozio è chiuso fino a lunedì'],
    [
      'nl',
      'zaterdag staan we in utrecht wie komt er langs',
      'zaterdag staan we in Utrecht|wie komt er langs?',
    ],
  ])(
    'restores the marks, accents and capitals of the %s idea %j',
    (language, idea, expectedText) => {
      expect(listTexts(idea, language).join('|')).toBe(expectedText);
    },
  );

  it('adds no period for a writer who types periods', () => {
    expect(listTexts('rye is back, we missed it. baked this morning')).toEqual([
      'rye is back, we missed it',
      'baked this morning',
    ]);
  });

  it('adds no accent that changes a word', () => {
    expect(listTexts('doble empanado y te la llevas', 'es')).toEqual([
      'doble empanado y te la llevas',
    ]);
  });

  it('keeps the dash of a route', () => {
    expect(listTexts('vienna - venice by night train')).toEqual(['Vienna - Venice by night train']);
  });

  it.each([
    ['en', 'open at 9 a.m.?', 'a.m.?'],
    ['en', 'we sold out today…, thanks everyone', 'today…,'],
    ['en', 'rye is back; we missed it', 'back;'],
    ['en', 'I Love rye', 'Love'],
    ['fr', 'mon livret A est plein', ' A '],
  ])('keeps what was typed in the %s idea %j', (language, idea, expectedText) => {
    expect(listTexts(idea, language).join(' ')).toContain(expectedText);
  });

  it('adds no question mark after a quoted question', () => {
    expect(listTexts('« vous venez ? »', 'fr').join(' ')).toMatch(/»$/);
  });

  it('adds no mark inside quotes', () => {
    expect(listTexts('the sign says "we are closed we are sorry" today')[0]).toContain(
      '"we are closed we are sorry"',
    );
  });

  it('lets the models change nothing but marks, apostrophes, accents and capitals', () => {
    const words = 'we are closed esta der que 12 7.30 sam l’atelier week-end ist a e 🥐 ß İ'.split(
      ' ',
    );
    const toLetters = text => foldText(text).replace(/[\s,.:?¿'’-]/g, '');
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 30 }),
        fc.constantFrom(...LANGUAGES),
        (ideaWords, language) => {
          const idea = ideaWords.join(' ');
          const cleanedIdea = cleanText(idea, getLanguagePack(language).lexicon.spelling);
          expect(toLetters(listTexts(idea, language).join(' '))).toBe(toLetters(cleanedIdea));
        },
      ),
    );
  });
});
