import { deflateAsync } from '@gfx/zopfli';

/** Returns the Base64 text that `createLanguagePack` reads. It is the same on every machine. */
export async function compressBytes(bytes: Uint8Array): Promise<string> {
  return Buffer.from(await deflateAsync(bytes, { numiterations: 5 })).toString('base64');
}

export function compressJson(value: unknown): Promise<string> {
  return compressBytes(Buffer.from(JSON.stringify(value)));
}
