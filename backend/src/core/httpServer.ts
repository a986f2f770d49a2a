import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describeError, StartupError } from './errors.ts';

/** Longer than the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Listens on `port` (0 for any free port) of `host` (every interface by default). */
export async function startHttpServer(listener: RequestListener, port: number, host?: string) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on port ${port} (${describeError(error)}): set PORT.`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    /** Stops accepting connections and resolves when the requests in flight are answered. */
    async close(): Promise<void> {
      // `close` ends only the connections that are idle at the time of the call.
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
