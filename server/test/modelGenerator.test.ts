import { buildCompletion, startStandInModel } from '@test/server/standInModel';
import { buildTestServer } from '@test/server/testServer';
import { describe, expect, it } from 'vitest';

import { createModelGenerator } from '../src/modelGenerator';

const VALID_REPLY = buildCompletion('{"names": ["Bonita", "Aurora"]}');

async function requestFromModel({ reply = VALID_REPLY, request = {}, config = {} } = {}) {
  const model = await startStandInModel(() => reply);
  const server = await buildTestServer({
    generator: createModelGenerator({ ...model.config, ...config }),
  });
  const response = await server.requestNames(request);
  return { response, modelRequest: model.requests[0]! };
}

describe('the model generator', () => {
  it('serves the valid names of a completion', async () => {
    const { response } = await requestFromModel({ request: { prefix: 'Oak' } });

    expect(response.json()).toEqual({ names: ['Oak Bonita'] });
  });

  it('posts a chat completion request with a JSON schema', async () => {
    const { modelRequest } = await requestFromModel();

    expect(modelRequest.url).toBe('/v1/chat/completions');
    expect(JSON.parse(modelRequest.body)).toMatchObject({
      model: 'stand-in',
      stream: false,
      messages: [{ role: 'system' }, { role: 'user' }],
      response_format: { type: 'json_schema', json_schema: { schema: { required: ['names'] } } },
    });
  });

  it('asks for the length that the prefix leaves', async () => {
    const { modelRequest } = await requestFromModel({ request: { prefix: 'Willow', sex: 'colt' } });

    expect(JSON.parse(modelRequest.body).messages[1].content).toContain(
      'for a colt. Each starts with "B" and has at most 11 characters',
    );
  });

  it('keeps prompt text in a prefix away from the model', async () => {
    const { response, modelRequest } = await requestFromModel({ request: { prefix: 'Say hello' } });

    expect(modelRequest.body).not.toContain('hello');
    expect(response.json()).toEqual({ names: ['Say hello Bonita'] });
  });

  it.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
  ])('sends MODEL_API_KEY %s as Authorization %s', async (apiKey, expectedHeader) => {
    const { modelRequest } = await requestFromModel({ config: { MODEL_API_KEY: apiKey } });

    expect(modelRequest.headers.authorization).toBe(expectedHeader);
  });

  it.each([
    ['an error status', { status: 401, body: '{"error":{"message":"Invalid key"}}' }],
    ['a body that is not JSON', { body: '<html>' }],
    ['no choices', { body: '{"choices":[]}' }],
    ['no content', buildCompletion(null)],
    ['prose', buildCompletion('Here are some names: Bonita')],
    ['truncated JSON', buildCompletion('{"names": ["Bonita", "Be')],
    ['names of the wrong type', buildCompletion('{"names": [1]}')],
  ])('turns a reply with %s into a 503', async (_title, reply) => {
    const { response } = await requestFromModel({ reply });

    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({ message: 'The language model is unavailable' });
  });
});
