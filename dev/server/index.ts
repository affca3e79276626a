import { createSchema } from './localDatabase';
import { standInGenerator } from './standInGenerator';
import { readServerConfig } from '../../server/src/config';
import { exitWithError, startServer } from '../../server/src/startServer';

async function startDevServer(): Promise<void> {
  const environment: NodeJS.Dict<string> = process.env;
  const databaseUrl = environment.DATABASE_URL || (await createSchema('foalward_dev'));
  const config = readServerConfig({ ...environment, DATABASE_URL: databaseUrl });
  await startServer(config, standInGenerator);
}

startDevServer().catch(exitWithError);
