import axios, { type AxiosResponse } from 'axios';
import type { Clock } from '../core/time.ts';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
/** Google answers 403 as well as 429 when it throttles. */
const RATE_LIMIT_STATUSES = [403, 429];

/** Resolves to the body of a 200 response and rejects on anything else. */
export type FetchUpstream = (url: URL, signal: AbortSignal) => Promise<string>;

export class RateLimitError extends Error {
  /** `resetAt` is undefined when the response does not say when the limit resets. */
  constructor(readonly resetAt: number | undefined) {
    super('Rate limited by the upstream host.');
  }
}

interface UpstreamClientOptions {
  contact: string | undefined;
  timeoutMs?: number;
  clock?: Clock;
}

export function createUpstreamClient(options: UpstreamClientOptions): FetchUpstream {
  const { contact, timeoutMs = 10_000, clock = Date.now } = options;
  const description = ['public trend aggregator', contact].filter(Boolean).join('; ');
  const client = axios.create({
    headers: { 'User-Agent': `Hookline/1.0 (${description})`, Accept: '*/*' },
    responseType: 'text',
    maxContentLength: MAX_RESPONSE_BYTES,
    // A redirect leads to a consent page or to a host that is not in the configuration.
    maxRedirects: 0,
    validateStatus: null,
  });

  return async function fetchUpstream(url, signal) {
    // The `timeout` option of axios does not end a body that keeps arriving slowly.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const response = await client
      .get<string>(url.href, { signal: AbortSignal.any([signal, timeoutSignal]) })
      .catch((error: unknown) => {
        throw timeoutSignal.aborted ? new Error(`Timed out after ${timeoutMs} ms.`) : error;
      });
    if (RATE_LIMIT_STATUSES.includes(response.status)) {
      throw new RateLimitError(parseResetTime(response.headers, clock()));
    }
    if (response.status !== 200) throw new Error(`Unexpected status ${response.status}.`);
    return response.data;
  };
}

export function parseResetTime(headers: AxiosResponse['headers'], now: number): number | undefined {
  return [
    now + Number(headers['retry-after']) * 1000,
    Date.parse(String(headers['retry-after'])),
    // Mastodon sends an ISO 8601 instant.
    Date.parse(String(headers['x-ratelimit-reset'])),
    // Bluesky sends seconds since the Unix epoch.
    Number(headers['ratelimit-reset']) * 1000,
  ].find(Number.isFinite);
}
