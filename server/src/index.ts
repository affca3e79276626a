import { readProductionConfig } from './config';
import { createModelGenerator } from './modelGenerator';
import { exitWithError, startServer } from './startServer';

async function startProductionServer(): Promise<void> {
  const config = readProductionConfig(process.env);
  await startServer(config, createModelGenerator(config));
}

startProductionServer().catch(exitWithError);
