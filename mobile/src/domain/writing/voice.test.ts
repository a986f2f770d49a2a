import { measureVoice } from './voice';

describe('measureVoice', () => {
  it('is neutral without samples', () => {
    expect(measureVoice([' '], 'en')).toMatchObject({
      sampleCount: 0,
      emojiRate: 0,
      casing: 'sentence',
      person: null,
    });
  });

  it.each([
    [
      ['slow morning. i love this light'],
      { casing: 'lower', person: 'singular', lineBreaks: 'none' },
    ],
    [
      ['WE ARE OPEN!\nCOME IN.'],
      { casing: 'upper', person: 'plural', lineBreaks: 'single', exclamationRate: 0.5 },
    ],
    [['Rye ✨ Spelt 🥐🥐'], { emojis: ['🥐', '✨'], emojiRate: 1.5 }],
    [
      ['Hi all, rye is back.\n\nCheers,\nSam\n#rye'],
      { greeting: 'Hi all,', signOff: 'Cheers, Sam' },
    ],
    [['Rye is back. Stay crusty!', 'Spelt is next. Stay crusty!'], { signOff: 'Stay crusty!' }],
    [['Rye is back. Closed on Monday.'], { greeting: null, signOff: null }],
  ])('measures %j', (samples, expectedVoice) => {
    expect(measureVoice(samples, 'en')).toMatchObject(expectedVoice);
  });
});
