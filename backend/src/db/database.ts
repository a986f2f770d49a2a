import { fileURLToPath } from 'node:url';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createPool, type Pool, type RowDataPacket } from 'mysql2/promise';
import pTimeout from 'p-timeout';
import { describeError, StartupError } from '../core/errors.ts';
import { hashText } from '../core/text.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 5_000;
const PING_TIMEOUT_MS = 2_000;
const LOCK_TIMEOUT_SECONDS = 60;

export class Database {
  readonly orm: MySql2Database;
  private readonly queryPool: Pool;
  /** Separate from `queryPool`, so that lock holders can never exhaust the connections they need. */
  private readonly lockPool: Pool;

  constructor(private readonly url: string) {
    this.queryPool = createPool({ uri: url, connectTimeout: CONNECT_TIMEOUT_MS });
    this.lockPool = createPool({ uri: url, connectTimeout: CONNECT_TIMEOUT_MS });
    this.orm = drizzle(this.queryPool);
  }

  async applyMigrations(): Promise<void> {
    await this.queryPool.query('SELECT 1').catch((error: unknown) => {
      throw createConnectionError(this.url, error);
    });
    await this.runWithLock('migrations', () =>
      migrate(this.orm, { migrationsFolder: MIGRATIONS_DIRECTORY }),
    );
  }

  async isReachable(): Promise<boolean> {
    try {
      await pTimeout(this.queryPool.query('SELECT 1'), { milliseconds: PING_TIMEOUT_MS });
      return true;
    } catch {
      return false;
    }
  }

  /** Runs `task` while no other replica of this database holds the lock `name`. */
  async runWithLock(name: string, task: () => Promise<void>): Promise<void> {
    // Lock names are global to the MySQL server and limited to 64 characters.
    const lockName = hashText(`${new URL(this.url).pathname}:${name}`);
    const connection = await this.lockPool.getConnection();
    try {
      const [[row]] = await connection.query<RowDataPacket[]>('SELECT GET_LOCK(?, ?) AS acquired', [
        lockName,
        LOCK_TIMEOUT_SECONDS,
      ]);
      if (row?.acquired !== 1) throw new Error(`Timed out waiting for the lock "${name}".`);
      await task();
    } finally {
      await connection.query('DO RELEASE_LOCK(?)', [lockName]).then(
        () => connection.release(),
        () => connection.destroy(),
      );
    }
  }

  async close(): Promise<void> {
    await Promise.allSettled([this.queryPool.end(), this.lockPool.end()]);
  }
}

/** Describes a failed connection in one line, without the credentials in `url`. */
export function createConnectionError(url: string, cause: unknown): StartupError {
  return new StartupError(
    `Cannot use MySQL at ${new URL(url).host} (${describeError(cause)}): start it or set DATABASE_URL.`,
  );
}
