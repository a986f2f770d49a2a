import { z } from 'zod';
import { TAG_FLAGS, TAG_REASONS } from '../domain/trends/tagList';
import { TREND_KINDS, TREND_SCOPES, TREND_SOURCES } from '../domain/trends/trend';
import type { components } from './generated/schema';

/** Typed from openapi.json, so that a change to the API fails the type check until it is adopted. */
type ListSchema<Name extends keyof components['schemas']> = z.ZodType<
  components['schemas'][Name][]
>;

export const trendsSchema: ListSchema<'Trend'> = z.array(
  z.object({
    id: z.string(),
    kind: z.enum(TREND_KINDS),
    label: z.string().min(1),
    country: z.string(),
    score: z.number().min(0).max(100),
    delta: z.number(),
    fetchedAt: z.iso.datetime(),
    source: z.enum(TREND_SOURCES),
    scope: z.enum(TREND_SCOPES),
  }),
);

/** Rejects an empty list, which would replace the bundled one. */
export const keyDatesSchema: ListSchema<'KeyDate'> = z
  .array(
    z.object({
      date: z.iso.date(),
      country: z.string(),
      title: z.string(),
      titles: z.record(z.string(), z.string()),
      tags: z.array(z.string()),
    }),
  )
  .min(1);

/** Rejects an empty list, which would replace the bundled one. */
export const tagListSchema: ListSchema<'TagListEntry'> = z
  .array(
    z.object({
      tag: z.string(),
      flag: z.enum(TAG_FLAGS),
      reason: z.enum(TAG_REASONS),
      updatedAt: z.iso.date(),
    }),
  )
  .min(1);
