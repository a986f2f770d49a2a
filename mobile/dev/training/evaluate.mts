// Prints precision / recall of the committed text models on the notes that training leaves out.
import { LANGUAGES } from '../../src/domain/language';
import { evaluateTextModels } from './evaluateTextModels';
import { readNotes } from './notes';

const scores = LANGUAGES.map(language => {
  const { heldOutNotes } = readNotes(`${import.meta.dirname}/notes/${language}.txt`);
  const cells = Object.entries(evaluateTextModels(heldOutNotes, language)).map(
    ([name, { precision, recall }]) => [name, `${precision} / ${recall}`],
  );
  return [language, Object.fromEntries(cells)];
});
console.table(Object.fromEntries(scores));
