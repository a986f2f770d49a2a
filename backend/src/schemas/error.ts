import { z } from '@hono/zod-openapi';

export const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(['invalid_parameter', 'not_found', 'unavailable', 'internal_error']),
      message: z.string(),
    }),
  })
  .openapi('Error');

type ErrorBody = z.infer<typeof errorSchema>;

export function createErrorBody(code: ErrorBody['error']['code'], message: string): ErrorBody {
  return { error: { code, message } };
}
