import { readFileSync } from 'node:fs';
import { foldText } from '../../src/domain/text/fold';

export interface GlossaryEntry {
  word: string;
  tags: string;
  /** Undefined for a name. */
  gloss: string | undefined;
}

/** Keyed by the word in lower case, without accents. */
export type Glossary = Map<string, GlossaryEntry>;

export function readGlossary(filePath: string): Glossary {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return new Map(
    lines.map(line => {
      const [word, tags, gloss] = line.split(' ');
      if (!word || !tags || !gloss)
        throw new Error(`A glossary line must be "word tags gloss": "${line}"`);
      return [foldText(word), { word, tags, gloss: gloss === '-' ? undefined : gloss }];
    }),
  );
}
