import { buildClipboardText } from '../../../domain/text/clipboard';
import { cleanText } from '../../../domain/writing/cleanText';
import { composePost } from '../../../domain/writing/composePost';
import { languagePack } from '.';

const { lexicon } = languagePack;
const composeText = overrides =>
  buildClipboardText(
    composePost({
      language: 'nl',
      niche: 'Bakkerij',
      postType: 'engage',
      network: 'instagram',
      format: 'feed',
      voiceSamples: [],
      seed: 0,
      ...overrides,
    }),
  );

describe('language pack nl', () => {
  it.each([
    ['mn fotos uit belgie', "m'n foto's uit België"],
    ['plek voor n kleine tattoo', 'plek voor een kleine tattoo'],
    ['onze pony bles is jarig', 'onze pony Bles is jarig'],
    ['hond uitlaten is gezond', 'hond uitlaten is gezond'],
    ['dat gaf me nieuwe energie', 'dat gaf me nieuwe energie'],
    ['vandaag kwam meneer de wit langs', 'vandaag kwam meneer De Wit langs'],
    ['voor mevrouw van der berg', 'voor mevrouw Van der Berg'],
    ['een meneer van PostNL', 'een meneer van PostNL'],
    ['kom vroeg want op is op', 'kom vroeg, want op is op'],
    ['er ligt een want op de stoep', 'er ligt een want op de stoep'],
    ['435.000 k.k. open huis zaterdag', '435.000 kosten koper. open huis zaterdag'],
    ['verse pompoen soep', 'verse pompoensoep'],
    ['een bon twv 50 eu', 'een bon ter waarde van 50 euro'],
  ])('repairs the spelling of "%s"', (idea, expected) => {
    expect(cleanText(idea, lexicon.spelling)).toBe(expected);
  });

  it('uses no singular address when the idea addresses a group', () => {
    const texts = Array.from({ length: 20 }, (_, seed) =>
      composeText({ idea: 'welke kleur vinden jullie mooier?', seed }),
    );
    expect(texts.filter(text => /\b(?:je|jij|jouw?)\b/i.test(text))).toEqual([]);
  });

  it.each([
    ['Tattoostudio', 'cadeaubonnen', 'Iets uitzoeken voor een ander'],
    ['Meubelmaker', 'zwaluwstaarten', 'Geen twee stukken hout'],
  ])('writes a caption for the niche %j and the bare topic %j', (niche, idea, expectedText) => {
    expect(composeText({ niche, idea })).toContain(expectedText);
  });

  it.each([
    ['wij helpen u graag', true],
    ['open tot 18 u vandaag', false],
  ])('detects formal address in "%s": %s', (text, expected) => {
    expect(lexicon.voiceMarkers.formal.test(text)).toBe(expected);
  });
});
