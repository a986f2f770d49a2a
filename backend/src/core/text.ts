import { createHash } from 'node:crypto';

/** Returns the form under which spellings of one query or tag are merged. Accents are kept. */
export function normalizeKey(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}
