import type { IncomingMessage, RequestListener } from 'node:http';
import type { HttpBindings } from '@hono/node-server';
import type { SerializedResponse } from '../core/serializedResponse.ts';
import { TREND_KINDS } from '../schemas/trend.ts';
import type { TrendService } from '../services/trendService.ts';

/** The URL exactly as the app writes it. */
const TRENDS_URL = /^\/trends\?country=([A-Z]{2})&kind=([a-z]+)$/;

function isNotModified(request: IncomingMessage, { headers }: SerializedResponse): boolean {
  const clientEtags = request.headers['if-none-match'] ?? '';
  return clientEtags === '*' || clientEtags.includes(headers.etag);
}

/** Answers a Hono route with `response`, or with 304 when the client already has it. */
export function sendResponse({ incoming }: HttpBindings, response: SerializedResponse): Response {
  const { body, headers } = response;
  return isNotModified(incoming, response)
    ? new Response(null, { status: 304, headers })
    : new Response(body, { headers });
}

/**
 * Answers the app's requests for cached trend lists and passes every other request to `next`.
 * Routing and validation would more than double their cost, and a list can only be in the cache
 * under parameters that were validated.
 */
export function serveCachedTrends(
  getCachedTrends: TrendService['getCachedTrends'],
  next: RequestListener,
): RequestListener {
  return (request, response) => {
    const [, country, kindName] = TRENDS_URL.exec(request.url ?? '') ?? [];
    const kind = TREND_KINDS.find(candidate => candidate === kindName);
    const cached = request.method === 'GET' && country && kind && getCachedTrends(country, kind);

    if (!cached) next(request, response);
    else if (isNotModified(request, cached)) response.writeHead(304, cached.headers).end();
    else response.writeHead(200, cached.headers).end(cached.body);
  };
}
