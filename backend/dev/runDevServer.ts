import { pino } from 'pino';
import { type Config, parseConfig } from '../src/core/config.ts';
import { runUntilSignal } from '../src/core/process.ts';
import { startServer } from '../src/server.ts';
import type { Upstream } from '../src/sources/trendSource.ts';
import { createLocalDatabase } from './localDatabase.ts';

/** Each `dataName` has a database of its own, so sample and live history never mix. */
export function runDevServer(
  dataName: 'sample' | 'live',
  createUpstream: (config: Config) => Upstream,
): Promise<void> {
  return runUntilSignal(async () => {
    const databaseUrl = await createLocalDatabase(dataName);
    const config = parseConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: databaseUrl });
    const server = await startServer({
      config,
      upstream: createUpstream(config),
      logger: pino({ level: config.LOG_LEVEL }),
      // The browser preview calls the API from another origin.
      wrapListener: listener => (request, response) =>
        listener(request, response.setHeader('Access-Control-Allow-Origin', '*')),
    });
    console.log(`Backend (${dataName} data): http://localhost:${server.port}`);
    return server;
  });
}
