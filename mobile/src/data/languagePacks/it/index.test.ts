import { analyzeRequest } from '../../../domain/writing/composePost';

describe('Italian pack', () => {
  it.each([
    ["lo spazzolino va cambiato dopo l'influenza", 'teach', 'tip'],
    ["ho l'influenza, ci rivediamo presto", 'story', 'notice'],
    ['briciola si è persa ieri sera, se la vedete chiamateci', 'engage', 'notice'],
    ['non mi hanno presa alla mostra', 'story', 'setback'],
    // A setback cue cancels the launch cue "è arrivato".
    ['il pacco è arrivato schiacciato', 'story', 'update'],
    ['cocciniglia', 'teach', 'topic'],
  ])('classifies %j with post type %s as %s', (idea, postType, expectedIntent) => {
    const { intent } = analyzeRequest({
      idea,
      postType,
      language: 'it',
      niche: 'panificio',
      network: 'instagram',
      format: 'feed',
      voiceSamples: [],
      seed: 1,
    });
    expect(intent).toBe(expectedIntent);
  });
});
