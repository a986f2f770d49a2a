import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { POST_TYPES, type PostType } from '../../src/domain/posts/post';
import type { TextRange } from '../../src/domain/text/ranges';
import { INTENTS, type Intent } from '../../src/domain/writing/intent';

export interface Note {
  intent: Intent;
  postType: PostType;
  /** Correctly spelled and punctuated. */
  text: string;
  topicRange: TextRange | null;
}

/** Every twentieth account is kept out of training, to measure the models on. */
const HELD_OUT_INTERVAL = 20;

const lineSchema = z.tuple([z.enum(INTENTS), z.enum(POST_TYPES), z.string().min(1)]);

function parseNote(line: string): Note {
  const result = lineSchema.safeParse(line.split('|'));
  if (!result.success) throw new Error(`A note must be "intent|postType|text": "${line}"`);
  const [intent, postType, source] = result.data;
  const markedText = source.replaceAll('¿', '').replaceAll('’', "'");
  const start = markedText.indexOf('[');
  return {
    intent,
    postType,
    text: markedText.replace(/[[\]]/g, ''),
    topicRange: start === -1 ? null : { start, end: markedText.indexOf(']') - 1 },
  };
}

export function readNotes(filePath: string): { trainingNotes: Note[]; heldOutNotes: Note[] } {
  const accounts = readFileSync(filePath, 'utf8')
    .split(/^# .*/m)
    .slice(1)
    .map(block => block.split('\n').filter(Boolean).map(parseNote));
  return {
    trainingNotes: accounts.filter((_, index) => index % HELD_OUT_INTERVAL !== 0).flat(),
    heldOutNotes: accounts.filter((_, index) => index % HELD_OUT_INTERVAL === 0).flat(),
  };
}
