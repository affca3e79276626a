import * as v from 'valibot';

import type { ModelConfig } from './config';
import type { NameCriteria, NameGenerator } from './nameGenerator';
import { nameListSchema } from '../../src/models/foalNames';

/** With the two database timeouts of 1 s, a request ends within the app's timeout of 8 s. */
const MODEL_TIMEOUT_MS = 5500;
const NAME_COUNT = 12;
const MAX_TOKEN_COUNT = 400;

/** Both llama.cpp and Ollama read the schema from `json_schema.schema` and constrain decoding. */
const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'foal_names',
    schema: {
      type: 'object',
      properties: { names: { type: 'array', items: { type: 'string' }, maxItems: NAME_COUNT } },
      required: ['names'],
      additionalProperties: false,
    },
  },
};

const SYSTEM_PROMPT = [
  'You suggest names under which a breeder can register a foal in a studbook.',
  'Names are varied, dignified, and easy to say in English or Czech.',
  'They contain no digits, hyphens, brands, real people, vulgarity, or the words colt and filly.',
  'Reply with JSON only, on one line, in the form {"names": ["..."]}.',
].join(' ');

const CHARACTER_RULES = {
  standard: 'Use only letters, spaces and apostrophes.',
  american: 'The studbook is American: use only letters and spaces.',
};

const completionSchema = v.object({
  choices: v.looseTuple([
    v.object({ message: v.object({ content: v.pipe(v.string(), v.parseJson(), nameListSchema) }) }),
  ]),
});

function buildUserPrompt(criteria: NameCriteria): string {
  return [
    `Suggest ${NAME_COUNT} different names for a ${criteria.sex}.`,
    `Each starts with "${criteria.initialLetter}"`,
    `and has at most ${criteria.maxGivenNameLength} characters, counting spaces.`,
    CHARACTER_RULES[criteria.breedType],
  ].join(' ');
}

/** Asks a language model over the chat-completions protocol. */
export function createModelGenerator(config: ModelConfig): NameGenerator {
  const url = `${config.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(config.MODEL_API_KEY && { Authorization: `Bearer ${config.MODEL_API_KEY}` }),
  };

  return {
    async generateNames(criteria) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({
          model: config.MODEL_NAME,
          messages: [
            { role: 'system', content: SYSTEM_PROMPT },
            { role: 'user', content: buildUserPrompt(criteria) },
          ],
          response_format: RESPONSE_FORMAT,
          max_tokens: MAX_TOKEN_COUNT,
          temperature: 1,
          stream: false,
        }),
        signal: AbortSignal.timeout(MODEL_TIMEOUT_MS),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`POST ${url} returned status ${response.status}`);
      }
      const { choices } = v.parse(completionSchema, await response.json());
      return choices[0].message.content.names.slice(0, NAME_COUNT);
    },
  };
}
