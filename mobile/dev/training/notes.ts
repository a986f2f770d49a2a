import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { POST_TYPES, type PostType } from '../../src/domain/posts/post';
import type { TextRange } from '../../src/domain/text/ranges';
import { INTENTS, type Intent } from '../../src/domain/writing/intent';

export interface Note {
  intent: Intent;
  postType: PostType;
  /** Correctly spelled and punctuated, but without "¿". */
  text: string;
  topicRanges: TextRange[];
  questionRanges: TextRange[];
}

/** Every twentieth account is kept out of training, to measure the models on. */
const HELD_OUT_INTERVAL = 20;

const ANNOTATION = /[[\]¿]/g;
const TOPIC = /\[.*?\]/g;
/** From "¿" or the start of the sentence. A period without a space, as in "7.30", ends none. */
const QUESTION = /(?:[^.?!:¿]|[.:](?! ))*\?/g;

const lineSchema = z.tuple([z.enum(INTENTS), z.enum(POST_TYPES), z.string().min(1)]);

export function parseNote(line: string): Note {
  const result = lineSchema.safeParse(line.split('|'));
  if (!result.success) throw new Error(`A note must be "intent|postType|text": "${line}"`);
  const [intent, postType, typedSource] = result.data;
  const source = typedSource.replaceAll('’', "'");
  const toTextIndex = (index: number) => source.slice(0, index).replace(ANNOTATION, '').length;
  const findRanges = (pattern: RegExp) =>
    [...source.matchAll(pattern)].map(({ 0: match, index }) => ({
      start: toTextIndex(index),
      end: toTextIndex(index + match.length),
    }));
  return {
    intent,
    postType,
    text: source.replace(ANNOTATION, ''),
    topicRanges: findRanges(TOPIC),
    questionRanges: source.includes('?') ? findRanges(QUESTION) : [],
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
