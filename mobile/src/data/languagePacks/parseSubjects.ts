import type { Subject } from '../../domain/writing/subjects';
import { splitList } from './splitList';

/**
 * Reads one subject from each paragraph of `text`. Its six lines are the comma-separated terms,
 * the hook, the question, the pitch, the scene and the tip.
 */
export function parseSubjects(text: string): Subject[] {
  return text
    .trim()
    .split('\n\n')
    .map(paragraph => {
      const [terms, hook, question, pitch, scene, tip, extraLine] = paragraph.split('\n');
      if (!terms || !hook || !question || !pitch || !scene || !tip || extraLine) {
        throw new Error(`A subject must have exactly 6 lines: "${terms}"`);
      }
      return { terms: splitList(terms), hook, question, pitch, scene, tip };
    });
}
