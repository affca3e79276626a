import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import * as v from 'valibot';

import { formatIssues, HttpError } from './errors';
import type { NameGenerator } from './nameGenerator';
import { findReportedKeys, insertReport } from './reportQueries';
import {
  addPrefix,
  getMaxGivenNameLength,
  getNameKey,
  nameReportSchema,
  type NameRequest,
  nameRequestSchema,
  selectValidNames,
} from '../../src/models/foalNames';

interface RouteDependencies {
  readonly generator: NameGenerator;
  readonly pool: Pool;
}

/** Gives a route a counter of its own, with the limits that the plugin was registered with. */
const RATE_LIMITED_ROUTE = { config: { rateLimit: {} } };

function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, body: unknown): Body {
  const result = v.safeParse(schema, body, { abortPipeEarly: true });
  if (!result.success) throw new HttpError(400, formatIssues(result.issues));
  return result.output;
}

function throwModelError(cause: unknown): never {
  throw new HttpError(503, 'The language model is unavailable', cause);
}

function throwDatabaseError(cause: unknown): never {
  throw new HttpError(503, 'The database is unavailable', cause);
}

async function suggestNames(
  { generator, pool }: RouteDependencies,
  request: NameRequest,
): Promise<string[]> {
  const { prefix, maxLength, sex, initialLetter, breedType } = request;
  const maxGivenNameLength = getMaxGivenNameLength(prefix, maxLength);
  const givenNames = await generator
    .generateNames({ sex, initialLetter, breedType, maxGivenNameLength })
    .catch(throwModelError);

  const validNames = selectValidNames(givenNames, {
    prefix: '',
    initialLetter,
    maxLength: maxGivenNameLength,
  });

  // Without the reports an unsuitable name could be served again, so a database failure is a 503.
  const nameKeys = validNames.map(getNameKey);
  const reportedKeys = await findReportedKeys(pool, nameKeys).catch(throwDatabaseError);
  return validNames
    .filter((givenName) => !reportedKeys.has(getNameKey(givenName)))
    .map((givenName) => addPrefix(givenName, prefix));
}

export async function registerRoutes(
  app: FastifyInstance,
  dependencies: RouteDependencies,
): Promise<void> {
  const { pool } = dependencies;

  app.post('/names', RATE_LIMITED_ROUTE, async ({ body }) => ({
    names: await suggestNames(dependencies, parseBody(nameRequestSchema, body)),
  }));

  app.post('/names/report', RATE_LIMITED_ROUTE, async ({ body }, reply) => {
    await insertReport(pool, parseBody(nameReportSchema, body)).catch(throwDatabaseError);
    return reply.code(204).send();
  });

  app.get('/health', { logLevel: 'error' }, async () => {
    await pool.query('SELECT 1').catch(throwDatabaseError);
    return { status: 'ok' };
  });
}
