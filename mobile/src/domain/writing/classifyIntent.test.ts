import { createWritingRequest } from '../../../test/fixtures/writingRequests';
import { analyzeRequest } from './composePost';

const classify = (idea, postType, language = 'en') =>
  analyzeRequest(createWritingRequest({ idea, postType, language })).style;

describe('classifyIntent', () => {
  it.each([
    ["don't miss 20% off rye", 'soft_sell', 'offer'],
    ['new pistachio croissant from friday', 'soft_sell', 'launch'],
    ['bread workshop on saturday', 'soft_sell', 'invitation'],
    ['tip: keep the oven door closed', 'teach', 'advice'],
    ['how to store bread', 'teach', 'openTopic'],
    ['packing 60 orders', 'story', 'behindTheScenes'],
    ['we turn 5 today', 'story', 'milestone'],
    ['closed monday for our anniversary', 'story', 'announcement'],
    ['the launch is postponed', 'story', 'announcement'],
    ['rye or spelt', 'engage', 'request'],
    ['rye or spelt? we keep changing our minds', 'engage', 'request'],
    ['sourdough', 'engage', 'topic'],
  ])('classifies %j (%s) as %s', (idea, postType, expectedCategory) => {
    expect(classify(idea, postType).categories).toContain(expectedCategory);
  });

  it.each([
    ['en', 'our founder passed away, 20% off goes to charity'],
    ['es', 'falleció nuestra fundadora, el 20% de las ventas irá a su fundación'],
    ['pt', 'nossa fundadora faleceu, 20% das vendas vão para doação'],
    ['fr', 'notre fondatrice est décédée, 20% des ventes iront à son association'],
    ['de', 'unsere gründerin ist verstorben, 20% vom umsatz spenden wir'],
    ['it', 'è venuta a mancare la nostra fondatrice, il 20% va in beneficenza'],
    ['nl', 'onze oprichter is overleden, 20% van de omzet gaat naar het goede doel'],
  ])('is serious about a death in %s, even in a sales post', (language, idea) => {
    expect(classify(idea, 'soft_sell', language).tone).toBe('serious');
  });

  it('takes laughter as the sign of a joke', () => {
    expect(classify('lost a whole tray of buns to the floor haha', 'story').categories[0]).toBe(
      'funny',
    );
  });

  it.each(['not at the farmers market this saturday', 'the workshop on saturday was great'])(
    'does not take %j for an invitation',
    idea => {
      expect(classify(idea, 'story').categories).not.toContain('invitation');
    },
  );

  it('does not mourn a machine', () => {
    expect(classify('the mixer died so no bread until friday', 'story').categories[0]).toBe(
      'disruption',
    );
  });

  it('does not take a list for a title without content', () => {
    const idea = 'what i need for your tax return:\n- bank statements\n- mileage log';
    expect(classify(idea, 'teach').categories).not.toContain('openTopic');
  });
});
