/** Lower-cases `text` and removes Latin diacritics, for matching words however they were typed. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}
