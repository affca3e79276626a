import { buildTestServer } from '@test/server/testServer';
import { describe, expect, it } from 'vitest';

describe('POST /names/report', () => {
  it('returns 204 and stores only the name, the reason, a count and a date', async () => {
    const server = await buildTestServer();

    const response = await server.reportName('Černá Perla');

    expect(response.statusCode).toBe(204);
    expect(await server.listReports()).toEqual([
      {
        name_key: 'černá perla',
        reason: 'unsuitable',
        report_count: 1,
        last_reported_on: expect.any(Date),
      },
    ]);
  });

  it('counts concurrent reports of one name in one row', async () => {
    const server = await buildTestServer();

    await Promise.all(['Bonita', 'bonita', 'BONITA'].map((name) => server.reportName(name)));

    expect(await server.listReports()).toMatchObject([{ name_key: 'bonita', report_count: 3 }]);
  });

  it('stores SQL in a field as text', async () => {
    const server = await buildTestServer();

    await server.reportName("x' or true or 'x", "'); DROP TABLE name_reports; --");

    expect(await server.listReports()).toMatchObject([
      { name_key: "x' or true or 'x", reason: "'); DROP TABLE name_reports; --" },
    ]);
  });

  it.each([
    [7, 'unsuitable', 'name: Invalid type: Expected string but received 7'],
    ['Amara VI-9', 'unsuitable', 'name: Expected letters, spaces and apostrophes only'],
    ['Belinda of the Forest', 'unsuitable', 'name: Expected at most 20 characters'],
    ['Bonita', 'x'.repeat(101), 'reason: Invalid length: Expected <=100 but received 101'],
    ['Bonita', 'a\0b', 'reason: Expected text without a NUL character'],
  ])('returns 400 with the cause for invalid report %#', async (name, reason, message) => {
    const server = await buildTestServer();

    const response = await server.reportName(name, reason);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({ message });
  });

  it('returns 503 after the database drops its connections', async () => {
    const server = await buildTestServer();
    await server.reportName('Bessa');
    server.database.setMode('down');

    const response = await server.reportName('Bonita');

    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({ message: 'The database is unavailable' });
  });
});
