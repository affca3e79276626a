import { buildApp } from './app';
import type { ServerConfig } from './config';
import type { NameGenerator } from './nameGenerator';

export function exitWithError(error: unknown): never {
  console.error(String(error));
  process.exit(1);
}

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress and closes the pool. */
export async function startServer(config: ServerConfig, generator: NameGenerator): Promise<void> {
  const app = await buildApp(config, generator);

  // A keep-alive connection that is busy at shutdown would otherwise stay open for 72 s.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) void reply.header('Connection', 'close');
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'shutting down');
      app.close().catch(exitWithError);
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}
