import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describeError, StartupError } from './errors.ts';

/** Longer than the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const REQUEST_BATCH_SIZE = 16;

/**
 * Node accepts one connection per event loop iteration. Without a bound on the requests of one
 * iteration, a few hundred busy connections keep new clients waiting until they time out.
 */
function batchRequests(listener: RequestListener): RequestListener {
  const queue: Parameters<RequestListener>[] = [];

  function handleBatch() {
    for (const [request, response] of queue.splice(0, REQUEST_BATCH_SIZE)) {
      listener(request, response);
    }
    if (queue.length > 0) setImmediate(handleBatch);
  }

  return (request, response) => {
    if (queue.length === 0) setImmediate(handleBatch);
    queue.push([request, response]);
  };
}

/** Listens on `port` (0 for any free port) of `host` (every interface by default). */
export async function startHttpServer(listener: RequestListener, port: number, host?: string) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, batchRequests(listener));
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
