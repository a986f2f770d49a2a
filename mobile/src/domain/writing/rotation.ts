/** FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Derived from the text, so that reordering a pack keeps the ids stored on posts valid. */
export function createPatternId(template: string): string {
  return hashText(template).toString(36);
}

/** Unlike a shuffle, a rotation gives consecutive seeds different first items. */
export function rotateItems<Item>(items: readonly Item[], seed: number): Item[] {
  const offset = seed % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}

/** Orders `items` by `seed`, with those in `recentIds` (newest first) last, oldest use first. */
export function orderByFreshness<Item extends { id: string }>(
  items: readonly Item[],
  seed: number,
  recentIds: readonly string[],
): Item[] {
  const unusedItems = items.filter(({ id }) => !recentIds.includes(id));
  const usedItems = items
    .filter(item => !unusedItems.includes(item))
    .sort((a, b) => recentIds.indexOf(b.id) - recentIds.indexOf(a.id));
  return [...rotateItems(unusedItems, seed), ...usedItems];
}
