import { z } from '@hono/zod-openapi';
import { TREND_KINDS } from './trend.ts';

export const healthSchema = z
  .object({
    status: z.enum(['ok', 'degraded', 'down']),
    database: z.enum(['up', 'down']),
    failingKinds: z
      .array(z.enum(TREND_KINDS))
      .openapi({ description: 'Trend kinds with a feed whose last refresh failed.' }),
  })
  .openapi('Health');

export type Health = z.infer<typeof healthSchema>;
