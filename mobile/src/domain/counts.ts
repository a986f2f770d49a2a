export function countValues(values: Iterable<string>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Returns up to `maxCount` distinct values, the most common first. */
export function listMostCommon(values: Iterable<string>, maxCount: number): string[] {
  return [...countValues(values)]
    .sort((a, b) => b[1] - a[1])
    .slice(0, maxCount)
    .map(([value]) => value);
}
