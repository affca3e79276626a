import { sendPendingNameReports } from '@/actions/nameReports';
import { createHttpNameService } from '@/adapters/httpNameService';
import { createFakeServices } from '@test/fakes/fakeServices';
import { reloadContext } from '@test/loadContext';
import { buildNameRequest } from '@test/nameBuilders';
import { startStandInModel } from '@test/server/standInModel';
import { buildTestServer } from '@test/server/testServer';
import { describe, expect, it } from 'vitest';

import { createModelGenerator } from '../src/modelGenerator';

async function connectAdapter(serverOptions = {}) {
  const server = await buildTestServer(serverOptions);
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return { server, nameService: createHttpNameService(baseUrl) };
}

function loadPendingReports(nameService, ...givenNames: string[]) {
  const reportedNames = givenNames.map((givenName) => ({ givenName, isPending: true }));
  return reloadContext({
    services: { ...createFakeServices({ settings: { reportedNames } }), nameService },
  });
}

function listPendingNames({ store }) {
  const { reportedNames } = store.getState().settings;
  return reportedNames.filter(({ isPending }) => isPending).map(({ givenName }) => givenName);
}

describe('the app’s HTTP adapter against the server', () => {
  it('receives suggestions', async () => {
    const { nameService } = await connectAdapter();

    const names = await nameService.suggestNames(buildNameRequest({ prefix: 'Lipová' }));

    expect(names).toEqual([
      'Lipová Bonita',
      'Lipová Belinda',
      'Lipová Bella Donna',
      'Lipová Bessa',
    ]);
  });

  it('receives a 503 before its own timeout when the model never replies', async () => {
    const model = await startStandInModel(() => new Promise(() => {}));
    const { nameService } = await connectAdapter({ generator: createModelGenerator(model.config) });

    await expect(nameService.suggestNames(buildNameRequest())).rejects.toThrow('status 503');
  });

  it('delivers a report once the database is back', async () => {
    const { server, nameService } = await connectAdapter();
    const context = await loadPendingReports(nameService, 'Bonita');
    server.database.setMode('down');
    await sendPendingNameReports(context);
    expect(listPendingNames(context)).toEqual(['Bonita']);

    server.database.setMode('up');
    await sendPendingNameReports(context);

    expect(await server.listReports()).toMatchObject([{ name_key: 'bonita', report_count: 1 }]);
  });

  it('drops a report that the server rejects as invalid, and sends the next', async () => {
    const { server, nameService } = await connectAdapter();
    const context = await loadPendingReports(nameService, 'Amara VI-9', 'Bonita');

    await sendPendingNameReports(context);

    expect(listPendingNames(context)).toEqual([]);
    expect(await server.listReports()).toMatchObject([{ name_key: 'bonita' }]);
  });

  it('keeps a report that is rate limited', async () => {
    const { nameService } = await connectAdapter({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    const context = await loadPendingReports(nameService, 'Bonita', 'Bessa');

    await sendPendingNameReports(context);

    expect(listPendingNames(context)).toEqual(['Bessa']);
  });
});
