import { buildClipboardText } from '../../../domain/text/clipboard';
import { cleanText } from '../../../domain/writing/cleanText';
import { analyzeRequest, composePost } from '../../../domain/writing/composePost';
import { languagePack } from '.';

const createRequest = overrides => ({
  idea: 'neue sorte ab montag',
  language: 'de',
  niche: 'Bäckerei',
  postType: 'soft_sell',
  network: 'instagram',
  format: 'feed',
  voiceSamples: [],
  seed: 1,
  ...overrides,
});

describe('German pack', () => {
  it.each([
    ['ab 3. märz gibts kuchen', "ab 3. März gibt's Kuchen"],
    ['frische broetchen fuer euch', 'frische Brötchen für euch'],
    ['heute wg krankheit zu', 'heute wegen Krankheit zu'],
    ['neues sofa für unsere wg', 'neues Sofa für unsere WG'],
    ['3 zi whg mit balkon', '3-Zimmer-Wohnung mit Balkon'],
    ['nur noch in gr 38', 'nur noch in Größe 38'],
    ['heute u morgen', 'heute und morgen'],
    ['dauert ca. ne woche', 'dauert ca. eine Woche'],
    ['am we geschlossen', 'am Wochenende geschlossen'],
    ['schön dass ihr da wart', 'schön, dass ihr da wart'],
    ['ohne dass es auffällt', 'ohne dass es auffällt'],
    ['schön, ne?', 'schön, ne?'],
    ['Frau Weiss und Herr Gross', 'Frau Weiss und Herr Gross'],
  ])('repairs %j, letter case aside', (idea, expectedText) => {
    expect(cleanText(idea, languagePack.lexicon.spelling).toLowerCase()).toBe(
      expectedText.toLowerCase(),
    );
  });

  it.each([
    ['the idea', { idea: 'neue sorte für euch' }],
    ['a voice sample', { voiceSamples: ['Wir freuen uns auf euch.'] }],
  ])('never says "du" when %s addresses a group', (_, overrides) => {
    const texts = Array.from({ length: 20 }, (__, seed) =>
      buildClipboardText(composePost(createRequest({ ...overrides, seed }))),
    );
    expect(texts.filter(text => /\b(?:du|dich|dir|dein\w*)\b/i.test(text))).toEqual([]);
  });

  it.each([
    ['Tattoostudio', 'gutscheine', 'Ein Gutschein schenkt'],
    ['Tischlerei', 'lofttüren', 'Aus einer Idee wird etwas'],
  ])('writes a caption for the niche %j and the bare topic %j', (niche, idea, expectedText) => {
    expect(buildClipboardText(composePost(createRequest({ niche, idea })))).toContain(expectedText);
  });

  it.each(['rocky hat einen tumor', 'vier völker haben den winter nicht überlebt'])(
    'selects the serious tone for %j',
    idea => {
      expect(analyzeRequest(createRequest({ idea })).style.tone).toBe('serious');
    },
  );
});
