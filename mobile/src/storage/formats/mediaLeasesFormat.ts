import { z } from 'zod';
import type { RecordFormat } from '../recordFormat';
import { idSchema, mediaPathSchema } from './fieldSchemas';

/** A temporary reference to media files, held during an import or while undo is offered. */
export interface MediaLease {
  id: string;
  paths: string[];
}

export const mediaLeasesFormat: RecordFormat<MediaLease[]> = {
  name: 'mediaLeases',
  migrations: [],
  schema: z.array(z.object({ id: idSchema, paths: z.array(mediaPathSchema) })),
};
