import { buildTestServer } from '@test/server/testServer';
import { describe, expect, it } from 'vitest';

describe.each(['/names', '/names/report'])('the body of POST %s', (url) => {
  it.each([
    ['malformed JSON', 400, '{"name":', 'application/json', /not valid JSON/],
    ['an empty body', 400, '', 'application/json', /cannot be empty/],
    ['null', 400, 'null', 'application/json', /^body: .*Expected Object/],
    ['more than 2 KiB', 413, `"${'a'.repeat(2047)}"`, 'application/json', /too large/],
    ['plain text', 415, 'Bonita', 'text/plain', /Unsupported Media Type/],
  ])('is refused for %s with status %i', async (_title, statusCode, body, contentType, message) => {
    const server = await buildTestServer();

    const response = await server.postBody(url, body, { headers: { 'content-type': contentType } });

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toMatch(message);
  });
});

// Injected requests open no socket: these addresses are only values of the request.
const FIRST_CLIENT = '203.0.113.1';
const SECOND_CLIENT = '203.0.113.2';

function buildProxyOptions(forwardedFor: string, remoteAddress = '127.0.0.1') {
  return { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
}

describe('the rate limit', () => {
  const buildLimitedServer = () => buildTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });

  it('returns 429 with Retry-After past the limit', async () => {
    const server = await buildLimitedServer();
    await server.requestNames();

    const response = await server.requestNames();

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  it('counts reports apart from suggestions', async () => {
    const server = await buildLimitedServer();
    await server.requestNames();

    const responses = [await server.reportName('Bonita'), await server.reportName('Bessa')];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 429]);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const server = await buildLimitedServer();
    await server.requestNames({}, buildProxyOptions(FIRST_CLIENT));

    const response = await server.requestNames({}, buildProxyOptions(SECOND_CLIENT));

    expect(response.statusCode).toBe(200);
  });

  it('uses the address that the trusted proxy appended', async () => {
    const server = await buildLimitedServer();
    await server.requestNames({}, buildProxyOptions(FIRST_CLIENT));

    const response = await server.requestNames(
      {},
      buildProxyOptions(`${SECOND_CLIENT}, ${FIRST_CLIENT}`),
    );

    expect(response.statusCode).toBe(429);
  });

  it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const server = await buildLimitedServer();
    await server.requestNames({}, { remoteAddress: FIRST_CLIENT });

    const response = await server.requestNames({}, buildProxyOptions(SECOND_CLIENT, FIRST_CLIENT));

    expect(response.statusCode).toBe(429);
  });

  it('does not apply to the health check', async () => {
    const server = await buildLimitedServer();
    await server.app.inject('/health');

    expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
  });
});

describe('GET /health', () => {
  it('returns 503 when the database is down', async () => {
    const server = await buildTestServer();
    server.database.setMode('down');

    expect((await server.app.inject('/health')).statusCode).toBe(503);
  });
});

describe('the log', () => {
  it('has JSON lines with the route and the status', async () => {
    const server = await buildTestServer();

    await server.requestNames();

    expect(server.logLines.slice(-2).map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'POST', url: '/names' } },
      { res: { statusCode: 200 } },
    ]);
  });

  it('has no client address or stud prefix, whatever the status', async () => {
    const server = await buildTestServer();
    const options = buildProxyOptions(FIRST_CLIENT);

    await server.requestNames({ prefix: 'Willow' }, options);
    await server.requestNames({ sex: 'Willow' }, options);
    await server.postBody('/Willow?prefix=Willow', {}, options);
    server.database.setMode('down');
    await server.requestNames({ prefix: 'Willow' }, options);

    const statusCodes = server.logLines.flatMap((line) => JSON.parse(line).res?.statusCode ?? []);
    expect(statusCodes).toEqual([200, 400, 404, 503]);
    expect(server.logLines.join()).not.toMatch(/Willow|203\.0\.113/);
  });
});
