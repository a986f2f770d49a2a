import { customType, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

/** In UTF-16 code units, which is never fewer than MySQL's characters. */
export const MAX_TEXT_LENGTH = 200;

/** Servers can default to utf8mb3, which rejects emoji, and to a collation where año = ano. */
const binaryText = customType<{ data: string }>({
  dataType: () => `varchar(${MAX_TEXT_LENGTH}) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`,
});

/** Milliseconds since the Unix epoch. */
const instant = customType<{ data: number }>({ dataType: () => 'bigint', fromDriver: Number });

export const observations = mysqlTable(
  'observations',
  {
    feedId: binaryText('feed_id').notNull(),
    key: binaryText('item_key').notNull(),
    observedAt: instant('observed_at').notNull(),
    label: binaryText('label').notNull(),
    value: int('value', { unsigned: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.feedId, table.observedAt, table.key] }),
    index('observations_observed_at').on(table.observedAt),
  ],
);

export const feeds = mysqlTable('feeds', {
  id: binaryText('id').primaryKey(),
  fetchedAt: instant('fetched_at'),
  nextAttemptAt: instant('next_attempt_at').notNull(),
  failureCount: int('failure_count').notNull(),
});

export const upstreamHosts = mysqlTable('upstream_hosts', {
  host: binaryText('host').primaryKey(),
  nextRequestAt: instant('next_request_at').notNull(),
});

export const requestedCountries = mysqlTable('requested_countries', {
  country: binaryText('country').primaryKey(),
  requestedAt: instant('requested_at').notNull(),
});
