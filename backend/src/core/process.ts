import { StartupError } from './errors.ts';

const SHUTDOWN_TIMEOUT_MS = 9_000;

/** Runs a server until SIGINT or SIGTERM. A `StartupError` prints one line and exits with 1. */
export async function runUntilSignal(start: () => Promise<{ stop(): Promise<void> }>) {
  try {
    const server = await start();
    await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.stop();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
