import { createRoute, z } from '@hono/zod-openapi';
import { countryParameterSchema } from '../schemas/country.ts';
import { errorSchema } from '../schemas/error.ts';
import { healthSchema } from '../schemas/health.ts';
import { keyDateSchema } from '../schemas/keyDate.ts';
import { tagListEntrySchema } from '../schemas/tagList.ts';
import { TREND_KINDS, trendSchema } from '../schemas/trend.ts';

function describeJson<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

const NOT_MODIFIED = { description: '`If-None-Match` matches the current `ETag`.' };
const INVALID_PARAMETER = describeJson(errorSchema, 'The message names each invalid parameter.');

export const trendsRoute = createRoute({
  method: 'get',
  path: '/trends',
  operationId: 'listTrends',
  summary: 'Searches of the day, or hashtags or formats of the week',
  request: { query: z.object({ country: countryParameterSchema, kind: z.enum(TREND_KINDS) }) },
  responses: {
    200: describeJson(z.array(trendSchema), 'Highest score first; empty when there is no data.'),
    304: NOT_MODIFIED,
    400: INVALID_PARAMETER,
    503: describeJson(errorSchema, 'The list is not cached and the database is down.'),
  },
});

export const keyDatesRoute = createRoute({
  method: 'get',
  path: '/keydates',
  operationId: 'listKeyDates',
  summary: 'Holidays and marketing dates of this year and the next',
  request: { query: z.object({ country: countryParameterSchema }) },
  responses: {
    200: describeJson(z.array(keyDateSchema), 'Sorted by date.'),
    304: NOT_MODIFIED,
    400: INVALID_PARAMETER,
  },
});

export const tagListRoute = createRoute({
  method: 'get',
  path: '/taglist',
  operationId: 'listFlaggedTags',
  summary: 'Hashtags that are likely to limit reach',
  responses: {
    200: describeJson(z.array(tagListEntrySchema), 'Model-labelled advice in seven languages.'),
    304: NOT_MODIFIED,
  },
});

export const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'State of this replica',
  responses: {
    200: describeJson(healthSchema, 'The status is ok or degraded.'),
    503: describeJson(healthSchema, 'The status is down.'),
  },
});
