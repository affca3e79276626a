import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { Client, Pool } from 'pg';

const REQUEST_TIMEOUT_MS = 1000;
const STARTUP_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

export function createPool(connectionString: string, logger: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
    query_timeout: REQUEST_TIMEOUT_MS,
  });
  // Without a listener, losing an idle connection would end the process.
  pool.on('error', (error) => logger.warn(`Idle database connection failed: ${error.message}`));
  return pool;
}

/** Applies pending migrations to the first schema of the connection's `search_path`. */
export async function migrateDatabase(
  connectionString: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: STARTUP_TIMEOUT_MS });
  try {
    await client.connect();
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runner({
      dbClient: client,
      schema: rows[0]?.schema,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      // Instances that start together migrate one at a time.
      advisoryLockMode: 'wait',
      logger,
    });
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${String(error)}`, {
      cause: error,
    });
  } finally {
    await client.end();
  }
}
