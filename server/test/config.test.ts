import { describe, expect, it } from 'vitest';

import { readProductionConfig } from '../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/foalward',
  MODEL_BASE_URL: 'http://localhost:8080/v1',
  MODEL_NAME: 'stand-in',
};

describe('readProductionConfig', () => {
  it('defaults to loopback port 3000', () => {
    expect(readProductionConfig(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  });

  it.each([
    ['MODEL_NAME', ' ', 'Required environment variable is not set'],
    ['DATABASE_URL', 'user:secret@localhost', 'Expected a postgres:// URL'],
    ['MODEL_BASE_URL', 'localhost:8080', 'Expected an http:// or https:// URL without credentials'],
    ['PORT', 'eighty', 'Expected a whole number'],
  ])('names %s when it is "%s"', (name, value, message) => {
    expect(() => readProductionConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      new Error(`${name}: ${message}`),
    );
  });
});
