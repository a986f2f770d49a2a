import { pino } from 'pino';
import { parseConfig } from './core/config.ts';
import { runUntilSignal } from './core/process.ts';
import { startServer } from './server.ts';
import { createLiveSources } from './sources/liveSources.ts';
import { createUpstreamClient } from './sources/upstreamClient.ts';

await runUntilSignal(async () => {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const server = await startServer({
    config,
    logger,
    sources: createLiveSources(config),
    fetchUpstream: createUpstreamClient({ contact: config.UPSTREAM_CONTACT }),
  });
  logger.info({ port: server.port }, 'Listening');
  return server;
});
