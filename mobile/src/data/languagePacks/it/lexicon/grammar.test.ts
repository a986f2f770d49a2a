import { toSearchText } from '../../../../domain/writing/cues';
import { detectAddress } from '../../../../domain/writing/voice';
import { voiceMarkers } from './grammar';

const detectIdeaAddress = idea => detectAddress(idea, toSearchText(idea), voiceMarkers);

describe('Italian address', () => {
  it.each([
    'rispondete entro un giorno',
    'annaffiate le piante la sera',
    'quale comprereste',
    'ci trovate in piazza',
    'volevo ringraziarvi',
    'portatene almeno una',
    'Passate in bottega',
  ])('detects "voi" in "%s"', idea => {
    expect(detectIdeaAddress(idea)).toBe('formal');
  });

  it.each(['se li metti in frigo durano meno', 'prenota entro venerdì'])(
    'detects "tu" in "%s"',
    idea => {
      expect(detectIdeaAddress(idea)).toBe('informal');
    },
  );

  it.each([
    'arrivate le fragole',
    'parete in abete',
    'torte decorate a mano',
    'in estate il forno apre prima',
    'catene da neve',
  ])('detects no address in "%s"', idea => {
    expect(detectIdeaAddress(idea)).toBeNull();
  });
});
