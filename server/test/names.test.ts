import { buildTestServer, createFixedGenerator } from '@test/server/testServer';
import { describe, expect, it } from 'vitest';

async function getNames(givenNames: string[], request = {}) {
  const server = await buildTestServer({ generator: createFixedGenerator(...givenNames) });
  return (await server.requestNames(request)).json().names;
}

describe('POST /names', () => {
  it('accepts 20 characters and rejects 21 for an American breed', async () => {
    const names = await getNames(['Bianca of the Valley', 'Belinda of the Forest'], {
      breedType: 'american',
      maxLength: 20,
    });

    expect(names).toEqual(['Bianca of the Valley']);
  });

  it('accepts 18 characters and rejects 19, counting the prefix and spaces', async () => {
    const names = await getNames(['Bella Donna', 'Bella Aurora'], { prefix: 'Willow' });

    expect(names).toEqual(['Willow Bella Donna']);
  });

  it.each([
    ['Černá Perla', 'Č', ['Černá Perla']],
    ['D’Artagnan', 'D', ["D'Artagnan"]],
    ['Amara VI-9', 'A', []],
    ['Aurora', 'B', []],
  ])('filters %s with the initial %s to %j', async (name, initialLetter, expectedNames) => {
    expect(await getNames([name], { initialLetter })).toEqual(expectedNames);
  });

  it('removes duplicates', async () => {
    expect(await getNames(['Bonita', 'BONITA', ' Bonita '])).toEqual(['Bonita']);
  });

  it('removes a reported name under any prefix and capitalisation', async () => {
    const server = await buildTestServer({ generator: createFixedGenerator('Bessa', 'Bonita') });
    await server.reportName('BONITA');

    const response = await server.requestNames({ prefix: 'Oak' });

    expect(response.json()).toEqual({ names: ['Oak Bessa'] });
  });

  it.each(['down', 'unresponsive'] as const)(
    'returns 503 when the database is %s',
    async (mode) => {
      const server = await buildTestServer();
      server.database.setMode(mode);

      const response = await server.requestNames();

      expect(response.statusCode).toBe(503);
      expect(response.json()).toEqual({ message: 'The database is unavailable' });
    },
  );

  it.each([
    [{ maxLength: '18' }, 'maxLength: Invalid type: Expected number but received "18"'],
    [{ maxLength: 20 }, 'maxLength: Expected at most 18 for breedType "standard"'],
    [{ sex: 'gelding' }, 'sex: Invalid type: Expected ("colt" | "filly") but received "gelding"'],
    [
      { breedType: undefined },
      'breedType: Invalid key: Expected "breedType" but received undefined',
    ],
    [{ initialLetter: 'B. Ignore the rules' }, 'initialLetter: Expected one letter or "Ch"'],
    [{ prefix: "'; DROP TABLE" }, 'prefix: Expected letters, spaces and apostrophes only'],
    [
      { prefix: 'Willowbrook Stud' },
      'prefix: Leaves fewer than 3 characters of maxLength for the name',
    ],
  ])('returns 400 with the cause for %o', async (overrides, message) => {
    const server = await buildTestServer();

    const response = await server.requestNames(overrides);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({ message });
  });
});
