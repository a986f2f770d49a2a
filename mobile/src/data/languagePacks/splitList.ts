/** Splits comma-separated `text`, so that a long word list takes few lines. */
export function splitList(text: string): string[] {
  return text
    .split(',')
    .map(entry => entry.trim().replace(/\s+/g, ' '))
    .filter(entry => entry !== '');
}
