import { z } from 'zod';

export interface RecordFormat<Data> {
  name: string;
  /** The current shape. It has no length limits, so that whatever was saved also loads. */
  schema: z.ZodType<Data>;
  /** The function at index `i` converts version `i + 1` to version `i + 2`. */
  migrations: readonly ((data: unknown) => unknown)[];
}

export class NewerVersionError extends Error {}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function getFormatVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

export function encodeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: getFormatVersion(format), data });
}

/** Throws when `text` is malformed, invalid or written by a newer release. */
export function decodeRecord<Data>(format: RecordFormat<Data>, text: string): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  const currentVersion = getFormatVersion(format);
  if (version > currentVersion) {
    throw new NewerVersionError(
      `${format.name} version ${version} is newer than ${currentVersion}.`,
    );
  }
  const migrations = format.migrations.slice(version - 1);
  return format.schema.parse(migrations.reduce((value, migrate) => migrate(value), data));
}
