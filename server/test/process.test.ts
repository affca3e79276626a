import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createHttpNameService } from '@/adapters/httpNameService';
import { buildNameRequest } from '@test/nameBuilders';
import { startDatabaseProxy } from '@test/server/databaseProxy';
import { buildCompletion, startStandInModel } from '@test/server/standInModel';
import { createTestDatabase } from '@test/server/testServer';
import { describe, expect, it, onTestFinished } from 'vitest';

const COMPLETION = buildCompletion('{"names": ["Bonita", "Bessa"]}');

/** Runs the production entry with `environment` as its only variables. */
function spawnServer(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/index.ts'], {
    env: { PORT: '0', ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logLines = createInterface(child.stdout);

  function waitForLog(pattern: RegExp) {
    return new Promise<string>((resolve) => {
      logLines.on('line', (line) => {
        const match = pattern.exec(line);
        if (match) resolve(match[0]);
      });
    });
  }

  return {
    child,
    waitForLog,
    exitCode: once(child, 'exit').then(([code]) => code),
    errorOutput: text(child.stderr),
    connectAdapter: async () =>
      createHttpNameService(await waitForLog(/http:\/\/127\.0\.0\.1:\d+/)),
  };
}

describe('the server process', () => {
  it('exits with the name of every missing variable', async () => {
    const server = spawnServer({});

    expect(await server.exitCode).toBe(1);
    expect(await server.errorOutput).toMatch(/DATABASE_URL: .*MODEL_BASE_URL: .*MODEL_NAME: /);
  });

  it('exits naming DATABASE_URL when the database is unreachable', async () => {
    const model = await startStandInModel(() => COMPLETION);
    const database = await startDatabaseProxy(await createTestDatabase());
    database.setMode('down');

    const server = spawnServer({ ...model.config, DATABASE_URL: database.url });

    expect(await server.exitCode).toBe(1);
    expect(await server.errorOutput).toContain('Cannot migrate the database at DATABASE_URL');
  });

  it('finishes a request in progress on SIGTERM, then exits', async () => {
    const model = await startStandInModel(async () => {
      server.child.kill('SIGTERM');
      await server.waitForLog(/shutting down/);
      return COMPLETION;
    });
    const server = spawnServer({ ...model.config, DATABASE_URL: await createTestDatabase() });
    const nameService = await server.connectAdapter();

    expect(await nameService.suggestNames(buildNameRequest())).toEqual(['Bonita', 'Bessa']);
    expect(await server.exitCode).toBe(0);
  });

  it('shares reports with an instance that starts on the migrated database', async () => {
    const model = await startStandInModel(() => COMPLETION);
    const environment = { ...model.config, DATABASE_URL: await createTestDatabase() };
    const firstService = await spawnServer(environment).connectAdapter();
    await firstService.reportName({ name: 'Bonita', reason: 'unsuitable' });

    const secondService = await spawnServer(environment).connectAdapter();

    expect(await secondService.suggestNames(buildNameRequest())).toEqual(['Bessa']);
  });
});
