import { z } from 'zod';
import type { RecordFormat } from '../recordFormat';
import { instantSchema, mediaPathSchema } from './fieldSchemas';

/** Each record keeps its own version, so an old backup passes through the usual migrations. */
const encodedRecordSchema = z.string();

const manifestSchema = z.object({
  createdAt: instantSchema,
  profile: encodedRecordSchema,
  preferences: encodedRecordSchema,
  posts: z.array(encodedRecordSchema),
  photos: z.array(z.object({ path: mediaPathSchema, byteCount: z.int().positive() })),
});

export const backupManifestFormat: RecordFormat<z.infer<typeof manifestSchema>> = {
  name: 'backupManifest',
  migrations: [],
  schema: manifestSchema,
};
