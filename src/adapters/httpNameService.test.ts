import { buildNameRequest } from '@test/nameBuilders';

import { createHttpNameService } from './httpNameService';

const REPORT = { name: 'Bonita', reason: 'unsuitable' };
const nameService = createHttpNameService('https://names.invalid/api/');
const fetchMock = jest.fn();

function mockResponse(status: number, body?: unknown) {
  fetchMock.mockResolvedValue({ status, ok: status < 300, json: async () => body });
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(new AbortController().signal);
});

describe('createHttpNameService', () => {
  it('posts JSON under the base URL with a timeout of 8 seconds', async () => {
    mockResponse(204);

    await nameService.reportName(REPORT);

    expect(AbortSignal.timeout).toHaveBeenCalledWith(8000);
    expect(fetchMock).toHaveBeenCalledWith('https://names.invalid/api/names/report', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"name":"Bonita","reason":"unsuitable"}',
      signal: expect.any(AbortSignal),
    });
  });

  it('resolves with the names of the response', async () => {
    mockResponse(200, { names: ['Bella Aurora'] });

    expect(await nameService.suggestNames(buildNameRequest())).toEqual(['Bella Aurora']);
  });

  it('rejects a response of the wrong shape', async () => {
    mockResponse(200, { names: 'Bella Aurora' });

    await expect(nameService.suggestNames(buildNameRequest())).rejects.toThrow('Expected Array');
  });

  it('rejects when the build has no server address', async () => {
    await expect(createHttpNameService(undefined).reportName(REPORT)).rejects.toThrow(
      'NAME_SERVICE_URL',
    );
  });

  it.each([
    [204, 'accepted'],
    [400, 'invalid'],
    [413, 'invalid'],
  ])('resolves a report with status %i as %s', async (status, expectedResult) => {
    mockResponse(status);

    expect(await nameService.reportName(REPORT)).toBe(expectedResult);
  });

  // A captive portal answers with 200.
  it.each([200, 403, 404, 429, 503])('rejects a report with status %i', async (status) => {
    mockResponse(status);

    await expect(nameService.reportName(REPORT)).rejects.toThrow(`status ${status}`);
  });
});
