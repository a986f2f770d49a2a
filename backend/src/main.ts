import { pino } from 'pino';
import { parseConfig } from './core/config.ts';
import { runUntilSignal } from './core/process.ts';
import { startServer } from './server.ts';
import { createLiveUpstream } from './sources/liveUpstream.ts';

await runUntilSignal(async () => {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const server = await startServer({ config, logger, upstream: createLiveUpstream(config) });
  logger.info({ port: server.port }, 'Listening');
  return server;
});
