import { deflateAsync } from '@gfx/zopfli';

/** Returns the Base64 text that `createLanguagePack` reads. It is the same on every machine. */
export async function compressJson(value: unknown): Promise<string> {
  const bytes = await deflateAsync(Buffer.from(JSON.stringify(value)), { numiterations: 5 });
  return Buffer.from(bytes).toString('base64');
}
