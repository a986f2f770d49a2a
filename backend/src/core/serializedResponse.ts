import { hashText } from './text.ts';

/** A JSON response that is encoded once and sent many times. */
export interface SerializedResponse {
  body: Uint8Array<ArrayBuffer>;
  headers: Record<'content-type' | 'content-length' | 'cache-control' | 'etag', string>;
}

export function serializeResponse(value: unknown, maxAgeSeconds: number): SerializedResponse {
  const json = JSON.stringify(value);
  const body = new TextEncoder().encode(json);
  return {
    body,
    headers: {
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      'cache-control': `public, max-age=${maxAgeSeconds}, stale-if-error=86400`,
      // Derived from the content, so that every replica sends the same ETag.
      etag: `"${hashText(json)}"`,
    },
  };
}
