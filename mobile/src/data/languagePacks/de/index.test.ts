import { buildClipboardText } from '../../../domain/text/clipboard';
import { analyzeRequest, composePost } from '../../../domain/writing/composePost';
import { parseIdea } from '../../../domain/writing/parseIdea';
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
    ['ab 3. märz gibts kuchen zum mitnehmen', ["ab 3. März gibt's Kuchen zum Mitnehmen"]],
    ['mehr gemüse z.b. brokkoli', ['mehr Gemüse, z. B. Brokkoli']],
    ['urlaub bis 24.12.', ['Urlaub bis 24.12.']],
    ['frische broetchen fuer euch', ['frische Brötchen für euch']],
    ['schön dass ihr da wart', ['schön, dass ihr da wart']],
    ['die torte, die wir gebacken haben', ['die Torte, die wir gebacken haben']],
    ['danke für 1000 follower ihr seid toll', ['danke für 1000 Follower', 'ihr seid toll']],
    ['heute wg krankheit zu', ['heute wegen Krankheit zu']],
    ['neues sofa für unsere wg', ['neues Sofa für unsere WG']],
    ['sessel in senfgelbem samt', ['Sessel in senfgelbem Samt']],
    ['2-zi-whg in kassel', ['2-Zimmer-Wohnung in Kassel']],
    ['zwei voelker sind gesund', ['zwei Völker sind gesund']],
    ['3 zi whg mit balkon', ['3-Zimmer-Wohnung mit Balkon']],
    [
      'nudelwasser nicht wegkippen eine kelle davon macht die soße cremig',
      ['Nudelwasser nicht wegkippen', 'eine Kelle davon macht die Soße cremig'],
    ],
    ['die gebrannten mandeln sind da', ['die gebrannten Mandeln sind da']],
    [
      'wir sind zurück ab montag gibt es wieder brot',
      ['wir sind zurück', 'ab Montag gibt es wieder Brot'],
    ],
  ])('splits and cleans %j', (idea, expectedTexts) => {
    const { statements } = parseIdea(idea, languagePack.lexicon);
    expect(statements.map(({ text }) => text)).toEqual(expectedTexts);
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
    ['croissants kosten jetzt 20 cent mehr', 'notice'],
    ['kaffeemaschine streikt heute nur tee', 'apology'],
    ['wir sind zurück aus der sommerpause', 'launch'],
    ['bruno ist mit 13 jahren eingeschlafen', 'somber'],
    ['kugel kostet ab märz 1,90', 'notice'],
    ['rocky hat einen tumor', 'somber'],
    ['unser azubi ist kammersieger geworden', 'milestone'],
    ['frost hat uns die halbe ernte gekostet', 'setback'],
  ])('classifies %j as %s', (idea, expectedIntent) => {
    expect(analyzeRequest(createRequest({ idea })).intent).toBe(expectedIntent);
  });

  it.each([
    'rubbeln macht die haare kaputt',
    'nach einer grippe die zahnbürste wechseln',
    'hefeteig an einem warmen ort gehen lassen',
  ])('classifies the advice %j as a tip despite its serious cue', idea => {
    const request = createRequest({ idea, postType: 'teach' });
    expect(analyzeRequest(request).intent).toBe('tip');
  });
});
