import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import { NETWORK_IDS, POST_FORMATS } from '../../domain/networks/network';
import { POST_SOURCE_TYPES, POST_STATUSES, POST_TYPES, type Post } from '../../domain/posts/post';
import type { RecordFormat } from '../recordFormat';
import { idSchema, instantSchema, mediaPathSchema } from './fieldSchemas';

export const postFormat: RecordFormat<Post> = {
  name: 'post',
  migrations: [],
  schema: z.object({
    id: idSchema,
    sourceType: z.enum(POST_SOURCE_TYPES),
    idea: z.string(),
    photoPath: mediaPathSchema.nullable(),
    photoTopics: z.array(z.string()),
    videoPath: mediaPathSchema.nullable(),
    postType: z.enum(POST_TYPES),
    network: z.enum(NETWORK_IDS),
    format: z.enum(POST_FORMATS),
    language: z.enum(LANGUAGES),
    hook: z.string(),
    caption: z.string(),
    cta: z.string(),
    hashtags: z.array(z.string()),
    userHashtags: z.array(z.string()),
    alternativeHooks: z.array(z.string()),
    patternIds: z.array(z.string()),
    status: z.enum(POST_STATUSES),
    scheduledAt: instantSchema.nullable(),
    publishedAt: instantSchema.nullable(),
    reachScore: z.number(),
    sortIndex: z.number(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
};

/** Lists new posts that are being saved together and are not committed yet. */
export interface PostBatch {
  id: string;
  postIds: string[];
}

export const postBatchFormat: RecordFormat<PostBatch> = {
  name: 'postBatch',
  migrations: [],
  schema: z.object({ id: idSchema, postIds: z.array(idSchema) }),
};
