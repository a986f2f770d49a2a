import { z } from '@hono/zod-openapi';
import { LANGUAGES } from './language.ts';

export const keyDateSchema = z
  .object({
    date: z.iso.date().openapi({ description: 'A calendar date without a time zone.' }),
    country: z.string().openapi({ example: 'DE' }),
    title: z.string().openapi({ description: 'The English title.', example: 'Valentine’s Day' }),
    titles: z
      .partialRecord(z.enum(LANGUAGES), z.string())
      .openapi({ description: 'By language; the English title where no translation exists.' }),
    tags: z.array(z.string()).openapi({
      description: 'holiday, celebration, commercial and solemn as they apply, and an occasion id.',
      example: ['celebration', 'commercial', 'valentines'],
    }),
  })
  .openapi('KeyDate');

export type KeyDate = z.infer<typeof keyDateSchema>;
