import { z } from 'zod';
import { NICHE_IDS } from '../../domain/writing/nicheContent';
import type { Subject, SubjectGroup, SubjectLines, Trade } from '../../domain/writing/subjects';
import { splitList } from './splitList';

/** Splits `text` at its headings, which have the form `# nicheId, nicheId | cue, cue`. */
function splitByTrade(text: string): { trade: Trade; body: string }[] {
  return text
    .split(/^#/m)
    .slice(1)
    .map(section => {
      const [heading = '', ...lines] = section.split('\n');
      const [nicheIds = '', cues = ''] = heading.split('|');
      return {
        trade: {
          nicheIds: z.array(z.enum(NICHE_IDS)).parse(splitList(nicheIds)),
          tradeCues: splitList(cues),
        },
        body: lines.join('\n').trim(),
      };
    });
}

function parseLines(lines: string[]): SubjectLines {
  const [question, pitch, scene, tip, extraLine] = lines;
  if (!question || !pitch || !scene || !tip || extraLine) {
    throw new Error(`Expected a question, a pitch, a scene and a tip: "${lines.join('\n')}"`);
  }
  return { question, pitch, scene, tip };
}

function parseSubject(paragraph: string): Subject {
  const [terms = '', hook = '', ...lines] = paragraph.split('\n');
  return { terms: splitList(terms), hook, ...parseLines(lines) };
}

/**
 * Reads one subject from each paragraph below a heading. Its six lines are the comma-separated
 * terms, the hook, the question, the pitch, the scene and the tip.
 */
export function parseSubjectGroups(text: string): SubjectGroup[] {
  return splitByTrade(text).map(({ trade, body }) => ({
    ...trade,
    subjects: body.split('\n\n').map(parseSubject),
  }));
}

/** Reads the question, the pitch, the scene and the tip below each heading. */
export function parseTradeLines(text: string): (Trade & SubjectLines)[] {
  return splitByTrade(text).map(({ trade, body }) => ({
    ...trade,
    ...parseLines(body.split('\n')),
  }));
}
