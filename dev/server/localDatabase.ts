import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns the address that `psql postgres` uses: Debian's socket, or Homebrew's localhost. */
function getLocalDatabaseUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  const parameters = new URLSearchParams({ host, user: userInfo().username });
  return `postgres:///postgres?${parameters.toString()}`;
}

/** Runs `sql` on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  connectionString: string,
  sql: string,
): Promise<Row[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a schema at `TEST_DATABASE_URL` or on the local server. Returns a URL that selects it. */
export async function createSchema(schemaName: string): Promise<string> {
  const environment: NodeJS.Dict<string> = process.env;
  const url = new URL(environment.TEST_DATABASE_URL || getLocalDatabaseUrl());
  try {
    await runQuery(url.href, `CREATE SCHEMA IF NOT EXISTS ${escapeIdentifier(schemaName)}`);
  } catch (error) {
    throw new Error(
      `Cannot create a schema in PostgreSQL (${String(error)}). Start the local server so that ` +
        '`psql postgres` works with CREATE on that database, or set TEST_DATABASE_URL. ' +
        'See docs/server.md.',
      { cause: error },
    );
  }
  url.searchParams.set('options', `--search_path=${schemaName}`);
  return url.href;
}

interface TemporarySchema {
  readonly databaseUrl: string;
  readonly dropSchema: () => Promise<void>;
}

export async function createTemporarySchema(): Promise<TemporarySchema> {
  const schemaName = `foalward_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await createSchema(schemaName);
  return {
    databaseUrl,
    async dropSchema() {
      await runQuery(databaseUrl, `DROP SCHEMA ${escapeIdentifier(schemaName)} CASCADE`);
    },
  };
}
