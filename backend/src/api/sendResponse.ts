import type { HttpBindings } from '@hono/node-server';
import type { SerializedResponse } from '../core/serializedResponse.ts';

/** Answers with `response`, or with 304 when the client already has it. */
export function sendResponse({ incoming }: HttpBindings, response: SerializedResponse): Response {
  // Node's parsed headers and a plain object avoid two `Headers` instances per request.
  const headers = { ...response.headers };
  const clientEtags = incoming.headers['if-none-match'];
  return clientEtags === '*' || clientEtags?.includes(headers.etag)
    ? new Response(null, { status: 304, headers })
    : new Response(response.body, { headers });
}
