import { getLanguagePack } from '../../data/languagePacks';
import { classifyIntent } from './classifyIntent';
import { parseIdea } from './parseIdea';

const { lexicon } = getLanguagePack('en');
const listTexts = (idea, ideaLexicon = lexicon) =>
  parseIdea(idea, ideaLexicon).statements.map(({ text }) => text);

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
    const items = parseIdea(idea, lexicon).statements.filter(({ listStyle }) => listStyle);
    expect(items.map(({ text }) => text)).toEqual(['soak', 'wait', 'bake']);
  });

  it('ends no sentence at an ordinal or a dotted abbreviation', () => {
    const ordinalLexicon = {
      ...lexicon,
      spelling: { ...lexicon.spelling, hasOrdinalPeriod: true },
    };
    expect(listTexts('Ab 3. März z.B. Roggen. Kommt vorbei', ordinalLexicon)).toEqual([
      'Ab 3. März z.B. Roggen',
      'Kommt vorbei',
    ]);
  });

  it('keeps an inline hashtag as a word and removes a closing one', () => {
    expect(parseIdea('fresh #rye today #bakery', lexicon)).toMatchObject({
      statements: [{ text: 'fresh rye today' }],
      hashtags: ['rye', 'bakery'],
    });
  });
});

describe('classifyIntent', () => {
  it.each([
    ["don't miss 20% off rye", 'offer'],
    ['new pistachio croissant', 'launch'],
    ['bread workshop on saturday', 'event'],
    ['the workshop on saturday was great', 'anecdote'],
    ['tip: keep the oven door closed', 'tip'],
    ['how to store bread', 'openTopic'],
    ['packing 60 orders', 'behindTheScenes'],
    ['we turn 5 today', 'milestone'],
    ['closed monday for our anniversary', 'notice'],
    ['the launch is postponed', 'apology'],
    ['our founder passed away, 20% off goes to charity', 'somber'],
    ['no sale this black friday, we keep prices fair', 'update'],
    ['rye or spelt', 'question'],
    ['rye or spelt? we keep changing our minds', 'question'],
    ['sourdough', 'topic'],
  ])('classifies %j as %s', (idea, expectedIntent) => {
    expect(classifyIntent(parseIdea(idea, lexicon), 'engage', lexicon)).toBe(expectedIntent);
  });
});
