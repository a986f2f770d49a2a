import { z } from 'zod';

export const MEDIA_DIRECTORY = 'media';

/** Ids become file names, so they cannot contain a dot or a path separator. */
export const idSchema = z.string().regex(/^[\w-]+$/);

export const instantSchema = z.iso.datetime();

export const mediaPathSchema = z.string().regex(new RegExp(`^${MEDIA_DIRECTORY}/[\\w-]+\\.\\w+$`));
