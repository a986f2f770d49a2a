import { getLanguagePack } from '../../src/data/languagePacks';
import { LANGUAGES } from '../../src/domain/language';
import { evaluateTextModels } from './evaluateTextModels';
import { readNotes } from './notes';

// These fail when a model's features change and the bundled models are not trained again.
describe.each(LANGUAGES)('the bundled %s models on held-out notes', language => {
  const { lexicon, models } = getLanguagePack(language);
  const { heldOutNotes } = readNotes(`${__dirname}/notes/${language}.txt`);
  const scores = evaluateTextModels(models, heldOutNotes, lexicon);

  it.each([
    ['punctuation', 75, 35],
    ['questions', 85, 70],
    ['capitals', 80, 45],
    ['intents', 85, 75],
  ])('%s has a precision of %i%% and a recall of %i%%', (name, minPrecision, minRecall) => {
    expect(scores[name].precision).toBeGreaterThanOrEqual(minPrecision);
    expect(scores[name].recall).toBeGreaterThanOrEqual(minRecall);
  });
});
