import { z } from '@hono/zod-openapi';

export const tagListEntrySchema = z
  .object({
    tag: z.string().openapi({ description: 'NFC, lower case, without `#`.', example: 'like4like' }),
    flag: z.enum(['banned', 'restricted', 'generic']),
    reason: z.enum(['engagement_bait', 'spam', 'adult', 'self_harm', 'too_broad']),
    updatedAt: z.iso.date().openapi({ description: 'Date of the last review.' }),
  })
  .openapi('TagListEntry');

export type TagListEntry = z.infer<typeof tagListEntrySchema>;
