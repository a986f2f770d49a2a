import { createConnection } from 'mysql2/promise';
import { StartupError } from '../src/core/errors.ts';
import { createConnectionError } from '../src/db/database.ts';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/hookline';

/**
 * Creates `<database>_<suffix>` beside the database of DATABASE_URL, which is itself never
 * touched, and returns its URL.
 */
export async function createLocalDatabase(suffix: string): Promise<string> {
  const baseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(baseUrl)) throw new StartupError('DATABASE_URL is not a valid URL.');

  const url = new URL(baseUrl);
  url.pathname = `/${url.pathname.slice(1) || 'hookline'}_${suffix}`;
  await runDatabaseStatement('CREATE DATABASE IF NOT EXISTS ??', url.href);
  return url.href;
}

export function dropLocalDatabase(url: string): Promise<void> {
  return runDatabaseStatement('DROP DATABASE IF EXISTS ??', url);
}

async function runDatabaseStatement(statement: string, url: string): Promise<void> {
  try {
    const serverUrl = new URL(url);
    serverUrl.pathname = '/';
    const connection = await createConnection(serverUrl.href);
    const databaseName = decodeURIComponent(new URL(url).pathname.slice(1));
    await connection.query(statement, [databaseName]).finally(() => connection.end());
  } catch (error) {
    throw createConnectionError(url, error);
  }
}
