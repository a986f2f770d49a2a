import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
// Not the global timers, which are fake.
import { clearTimeout, setTimeout } from 'node:timers';
import { buildTrends } from '../../dev/sampleTrends';
import { BUNDLED_TAG_LIST } from '../../src/data/generated/tagList';
import { getBundledKeyDates } from '../../src/data/keyDates';
import type { TrendKind } from '../../src/domain/trends/trend';

/** A loopback stand-in for the backend, with switches for delay, 500 and offline. */
export class StubTrendsServer {
  delayMs = 0;
  isFailing = false;
  /** Resets each connection without an answer, as a lost network does. */
  isOffline = false;
  fetchedAt = new Date();
  /** Bodies that replace the fixtures, by path with query. */
  readonly responses: Record<string, unknown> = {};
  readonly requests: Pick<IncomingMessage, 'method' | 'url' | 'headers'>[] = [];

  private readonly server = createServer(({ method, url = '/', headers }, response) => {
    if (this.isOffline) return void response.destroy();
    this.requests.push({ method, url, headers });

    const body = this.isFailing ? { error: { code: 'internal_error' } } : this.getBody(url);
    response.writeHead(this.isFailing ? 500 : 200, {
      'Content-Type': 'application/json',
      Connection: 'close',
    });
    const timer = setTimeout(() => response.end(JSON.stringify(body)), this.delayMs);
    response.on('close', () => clearTimeout(timer));
  });

  /** Resolves to the base URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private getBody(url: string): unknown {
    if (url in this.responses) return this.responses[url];
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const country = searchParams.get('country') ?? '';
    if (pathname === '/taglist') return BUNDLED_TAG_LIST;
    if (pathname === '/keydates') return getBundledKeyDates(country);
    return buildTrends(country, searchParams.get('kind') as TrendKind, this.fetchedAt);
  }
}
