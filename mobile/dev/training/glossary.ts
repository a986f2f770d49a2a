import { readFileSync } from 'node:fs';
import { toWordKey } from '../../src/domain/writing/models/vocabulary';

export interface GlossaryEntry {
  word: string;
  tags: string;
  /** Undefined for a name. */
  gloss: string | undefined;
}

/** Keyed by `toWordKey`. */
export type Glossary = Map<string, GlossaryEntry>;

export function readGlossary(filePath: string): Glossary {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return new Map(
    lines.map(line => {
      const [word, tags, gloss] = line.split(' ');
      if (!word || !tags || !gloss)
        throw new Error(`A glossary line must be "word tags gloss": "${line}"`);
      return [toWordKey(word), { word, tags, gloss: gloss === '-' ? undefined : gloss }];
    }),
  );
}
