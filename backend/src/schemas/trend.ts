import { z } from '@hono/zod-openapi';

export const TREND_KINDS = ['search', 'hashtag', 'format'] as const;

export const trendSchema = z
  .object({
    id: z.string().openapi({ description: 'Stable across refreshes.', example: 'h-5d41402abc4b' }),
    kind: z.enum(TREND_KINDS),
    label: z.string().openapi({
      description: 'A query, a hashtag with its `#`, or text, link, photo, carousel or video.',
      example: '#mealprep',
    }),
    country: z.string().openapi({ example: 'DE' }),
    score: z.number().min(0).max(100),
    delta: z.number().openapi({ description: 'Change in score points; 0 without history.' }),
    fetchedAt: z.iso.datetime().openapi({ description: 'Last successful read of the source.' }),
    source: z.enum(['google_trends', 'mastodon', 'bluesky', 'sample']),
    scope: z
      .enum(['country', 'language', 'global'])
      .openapi({ description: 'The audience that the source measures.' }),
  })
  .openapi('Trend');

export type Trend = z.infer<typeof trendSchema>;
export type TrendKind = Trend['kind'];
