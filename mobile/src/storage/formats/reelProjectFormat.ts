import { z } from 'zod';
import {
  ASPECT_RATIOS,
  REEL_STATUSES,
  SUBTITLE_STYLE_IDS,
  type ReelProject,
} from '../../domain/reels/reelProject';
import type { RecordFormat } from '../recordFormat';
import { idSchema, instantSchema, mediaPathSchema } from './fieldSchemas';

const timeRangeSchema = z.object({ startMs: z.number(), endMs: z.number() });

export const reelProjectFormat: RecordFormat<ReelProject> = {
  name: 'reelProject',
  migrations: [],
  schema: z.object({
    id: idSchema,
    video: z.object({
      durationMs: z.number(),
      encodedWidth: z.number(),
      encodedHeight: z.number(),
      rotationDegrees: z.number(),
      hasAudio: z.boolean(),
    }),
    sourcePath: mediaPathSchema,
    thumbnailPath: mediaPathSchema,
    audioPath: mediaPathSchema.nullable(),
    analysisPath: mediaPathSchema,
    exportedPath: mediaPathSchema.nullable(),
    status: z.enum(REEL_STATUSES),
    trim: timeRangeSchema,
    trimsSilences: z.boolean(),
    thresholdOffset: z.number(),
    keptRanges: z.array(timeRangeSchema),
    cuts: z.array(timeRangeSchema),
    showsSubtitles: z.boolean(),
    subtitleStyleId: z.enum(SUBTITLE_STYLE_IDS),
    words: z.array(timeRangeSchema.extend({ text: z.string() })),
    wordSource: z.enum(['recognized', 'manual']),
    aspect: z.enum(ASPECT_RATIOS),
    cropPosition: z.number(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
};
