import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy, so that a test can take MySQL away from one replica. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 3306) };
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer(socket => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    setAvailable(value) {
      isAvailable = value;
      if (!value) sockets.forEach(socket => socket.destroy());
    },
  };
}
