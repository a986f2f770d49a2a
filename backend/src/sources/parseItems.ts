import type { ZodType } from 'zod';

/** Returns the `items` that match `schema`, so that one malformed item does not discard a feed. */
export function parseItems<Item>(schema: ZodType<Item>, items: unknown[]): Item[] {
  return items.flatMap(item => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}
