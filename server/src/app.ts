import fastifyRateLimit from '@fastify/rate-limit';
import {
  fastify,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import type { ServerConfig } from './config';
import { createPool, migrateDatabase } from './database';
import { HttpError } from './errors';
import type { NameGenerator } from './nameGenerator';
import { registerRoutes } from './routes';

const MAX_BODY_BYTES = 2048;
const RECEIVE_TIMEOUT_MS = 10_000;

/** A 4xx is not logged, because its message can quote the request. */
function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  const message = statusCode === 500 ? 'Internal server error' : error.message;
  void reply.code(statusCode).send({ message });
}

/** Migrates the database and returns a server that is ready to listen. */
export async function buildApp(
  config: ServerConfig,
  generator: NameGenerator,
  logStream?: { write: (line: string) => void },
): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      // The default serializer logs the client's address and the query string.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  await migrateDatabase(config.DATABASE_URL, app.log);

  const pool = createPool(config.DATABASE_URL, app.log);
  app.addHook('onClose', () => pool.end());

  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'Expected POST /names, POST /names/report or GET /health');
  });
  await app.register(fastifyRateLimit, {
    global: false,
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });
  await app.register(registerRoutes, { generator, pool });
  return app;
}
