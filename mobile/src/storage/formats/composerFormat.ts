import { z } from 'zod';
import { NETWORK_IDS, POST_FORMATS } from '../../domain/networks/network';
import type { Composer } from '../../domain/posts/composer';
import { POST_TYPES } from '../../domain/posts/post';
import type { RecordFormat } from '../recordFormat';
import { instantSchema, mediaPathSchema } from './fieldSchemas';

export const composerFormat: RecordFormat<Composer> = {
  name: 'composer',
  migrations: [],
  schema: z.object({
    idea: z.string(),
    suggestedIdea: z.string().nullable(),
    photoPath: mediaPathSchema.nullable(),
    photoTopics: z.array(z.string()),
    videoPath: mediaPathSchema.nullable(),
    hashtags: z.array(z.string()),
    scheduledAt: instantSchema.nullable(),
    postType: z.enum(POST_TYPES),
    network: z.enum(NETWORK_IDS).nullable(),
    format: z.enum(POST_FORMATS),
  }),
};
