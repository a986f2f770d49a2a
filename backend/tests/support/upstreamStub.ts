import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** A loopback host that records its requests and answers with `body` until told otherwise. */
export async function startUpstreamStub(body) {
  let handleRequest = response => response.end(body);
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers, receivedAt: performance.now() });
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    setHandler(handler) {
      handleRequest = handler;
    },
    setResponse(nextBody, status = 200, headers = {}) {
      handleRequest = response => response.writeHead(status, headers).end(nextBody);
    },
  };
}
