import { onTestFinished } from 'vitest';

import { createTemporarySchema, runQuery } from '@dev/server/localDatabase';
import { standInGenerator } from '@dev/server/standInGenerator';

import { startDatabaseProxy } from './databaseProxy';
import { buildApp } from '../../server/src/app';
import { readServerConfig } from '../../server/src/config';
import { buildNameRequest } from '../nameBuilders';

export function createFixedGenerator(...givenNames: string[]) {
  return { generateNames: async () => givenNames };
}

/** Returns the URL of an empty schema that is dropped after the test. */
export async function createTestDatabase() {
  const { databaseUrl, dropSchema } = await createTemporarySchema();
  onTestFinished(dropSchema);
  return databaseUrl;
}

/** Builds the real server on a schema of its own, and closes it after the test. */
export async function buildTestServer({ generator = standInGenerator, environment = {} } = {}) {
  const databaseUrl = await createTestDatabase();
  const database = await startDatabaseProxy(databaseUrl);
  const logLines: string[] = [];
  const config = readServerConfig({ DATABASE_URL: database.url, ...environment });
  const app = await buildApp(config, generator, { write: (line) => void logLines.push(line) });
  onTestFinished(() => app.close());

  const postBody = (url: string, payload, options = {}) =>
    app.inject({ method: 'POST', url, payload, ...options });

  return {
    app,
    database,
    logLines,
    postBody,
    requestNames: (overrides = {}, options = {}) =>
      postBody('/names', buildNameRequest(overrides), options),
    reportName: (name, reason: unknown = 'unsuitable') =>
      postBody('/names/report', { name, reason }),
    listReports: () => runQuery(databaseUrl, 'SELECT * FROM name_reports ORDER BY name_key'),
  };
}
