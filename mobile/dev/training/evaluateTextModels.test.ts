import { LANGUAGES } from '../../src/domain/language';
import { evaluateTextModels } from './evaluateTextModels';
import { readNotes } from './notes';

// These fail when a model's features change and the bundled models are not trained again.
describe.each(LANGUAGES)('the bundled %s models on held-out notes', language => {
  const { heldOutNotes } = readNotes(`${__dirname}/notes/${language}.txt`);
  const scores = evaluateTextModels(heldOutNotes, language);

  it.each([
    ['punctuation', 78, 55],
    ['questions', 80, 50],
    ['capitals', 88, 42],
    ['categories', 83, 75],
  ])('%s has a precision of %i%% and a recall of %i%%', (name, minPrecision, minRecall) => {
    expect(scores[name].precision).toBeGreaterThanOrEqual(minPrecision);
    expect(scores[name].recall).toBeGreaterThanOrEqual(minRecall);
  });
});
