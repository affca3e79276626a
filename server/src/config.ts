import * as v from 'valibot';

import { formatIssues } from './errors';

type Environment = Record<string, string | undefined>;

const MISSING_MESSAGE = 'Required environment variable is not set';

const integerSchema = v.pipe(v.string(), v.digits('Expected a whole number'), v.transform(Number));

// The messages for URLs leave out the received value, which can hold a password.
const serverConfigSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(v.pipe(integerSchema, v.maxValue(65_535)), '3000'),
    TRUSTED_PROXIES: v.optional(v.string(), 'loopback,uniquelocal'),
    RATE_LIMIT_PER_MINUTE: v.optional(v.pipe(integerSchema, v.minValue(1)), '30'),
    LOG_LEVEL: v.optional(v.picklist(['info', 'warn', 'error', 'silent']), 'info'),
  },
  MISSING_MESSAGE,
);

const productionConfigSchema = v.object(
  {
    ...serverConfigSchema.entries,
    MODEL_BASE_URL: v.pipe(
      v.string(),
      v.check(
        (url) => /^https?:\/\/[^@]+$/.test(url) && URL.canParse(url),
        'Expected an http:// or https:// URL without credentials',
      ),
    ),
    MODEL_NAME: v.string(),
    MODEL_API_KEY: v.optional(v.string()),
  },
  MISSING_MESSAGE,
);

export type ServerConfig = v.InferOutput<typeof serverConfigSchema>;
type ProductionConfig = v.InferOutput<typeof productionConfigSchema>;
export type ModelConfig = Omit<ProductionConfig, keyof ServerConfig>;

/** Throws an error that names every missing or invalid variable. A blank variable is unset. */
function parseEnvironment<Config>(
  schema: v.GenericSchema<unknown, Config>,
  environment: Environment,
): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(variables), { abortPipeEarly: true });
  if (!result.success) throw new Error(formatIssues(result.issues));
  return result.output;
}

/** Reads the variables that the server needs with any `NameGenerator`. */
export function readServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** Reads the server's variables and those of the language model. */
export function readProductionConfig(environment: Environment): ProductionConfig {
  return parseEnvironment(productionConfigSchema, environment);
}
