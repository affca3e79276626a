import * as v from 'valibot';

import {
  type BackupData,
  backupMetadataSchema,
  type BackupRecords,
  hasDuplicateIds,
  listMareCollections,
  type PregnancyLog,
} from '@/models/backup';
import { idSchema } from '@/models/fields';
import { logSchema } from '@/models/logEntries';
import { type Mare, mareSchema } from '@/models/mare';
import { settingsSchema } from '@/models/settings';

import { SCHEMA_VERSION, schemaVersionSchema } from '../manifest';
import { serializeValue } from '../storedValues';
import { BackupError } from './backupError';
import {
  combineChecksums,
  computeChecksum,
  encodeCanonicalJson,
  FORMAT_NAME,
  JSON_ENTRY_NAME,
  normalizeStrings,
} from './backupFormat';
import type { BackupJob } from './backupJob';

/** TextDecoder is implemented in JavaScript on the phone, so it gets small chunks. */
const DECODE_CHUNK_BYTES = 32 * 1024;

const formatSchema = v.object({ format: v.literal(FORMAT_NAME) });
const versionSchema = v.object({ schemaVersion: schemaVersionSchema });
const envelopeSchema = v.object({
  ...versionSchema.entries,
  checksum: v.string(),
  metadata: v.unknown(),
  settings: v.unknown(),
  mares: v.array(v.unknown()),
  logs: v.array(v.unknown()),
});

const logEnvelopeSchema = v.object({ pregnancyId: idSchema, entries: v.unknown() });

type Envelope = v.InferOutput<typeof envelopeSchema>;

async function parseJson(job: BackupJob, bytes: Uint8Array): Promise<unknown> {
  const decoder = new TextDecoder();
  const chunks = Array.from({ length: Math.ceil(bytes.length / DECODE_CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * DECODE_CHUNK_BYTES, (index + 1) * DECODE_CHUNK_BYTES),
  );
  const texts = await job.runStage('openingFile', chunks, (chunk) =>
    decoder.decode(chunk, { stream: true }),
  );
  try {
    return JSON.parse([...texts, decoder.decode()].join(''));
  } catch (cause) {
    throw new BackupError('invalidJson', `${JSON_ENTRY_NAME} is not valid JSON`, { cause });
  }
}

function parseEnvelope(json: unknown): Envelope {
  if (!v.is(formatSchema, json)) {
    throw new BackupError('notBackup', `format of ${JSON_ENTRY_NAME} is not "${FORMAT_NAME}"`);
  }
  // A newer version may have another layout, so its number is checked before anything else.
  if (v.is(versionSchema, json) && json.schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${json.schemaVersion} exceeds supported version ${SCHEMA_VERSION}`;
    throw new BackupError('newerSchema', message);
  }
  const result = v.safeParse(envelopeSchema, json);
  if (!result.success) throw new BackupError('damagedRecords', v.summarize(result.issues));
  return result.output;
}

async function verifyChecksum(job: BackupJob, envelope: Envelope): Promise<void> {
  const parts = [envelope.metadata, envelope.settings, ...envelope.mares, ...envelope.logs];
  const partChecksums = await job.runStage('checkingIntegrity', parts, (part) =>
    computeChecksum(job, encodeCanonicalJson(part)),
  );
  const checksum = await combineChecksums(job, partChecksums);
  if (checksum !== envelope.checksum) {
    const message = `Records have checksum ${checksum}, expected ${envelope.checksum}`;
    throw new BackupError('damagedRecords', message);
  }
}

/** Accepts only what storage can write and read back. `path` names the record in the JSON. */
function parseRecord<Value>(
  path: string,
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value {
  const result = v.safeParse(schema, normalizeStrings(input), { abortEarly: true });
  if (!result.success) {
    throw new BackupError('invalidRecord', `${path} is invalid: ${v.summarize(result.issues)}`);
  }
  try {
    serializeValue(path, result.output);
  } catch (cause) {
    throw new BackupError('oversizedRecord', `${path} does not fit a stored value`, { cause });
  }
  return result.output;
}

function assertUniqueIds(path: string, items: readonly { readonly id: string }[]): void {
  if (hasDuplicateIds(items)) throw new BackupError('duplicateId', `${path} has a duplicate id`);
}

function parseMare(input: unknown, index: number): Mare {
  const path = `mares[${index}]`;
  const mare = parseRecord(path, mareSchema, input);
  for (const collection of listMareCollections(mare)) assertUniqueIds(path, collection);
  return mare;
}

function parseLog(input: unknown, index: number): PregnancyLog {
  const path = `logs[${index}]`;
  if (!v.is(logEnvelopeSchema, input)) {
    throw new BackupError('invalidRecord', `${path} lacks a valid pregnancyId or entries`);
  }
  const entries = parseRecord(path, logSchema, input.entries);
  assertUniqueIds(path, entries);
  return { pregnancyId: input.pregnancyId, entries };
}

function assertReferences({ mares, logs }: BackupRecords): void {
  const pregnancies = mares.flatMap((mare) => mare.pregnancies);
  const logOwners = logs.map((log) => ({ id: log.pregnancyId }));
  assertUniqueIds('mares', mares);
  assertUniqueIds('pregnancies', pregnancies);
  assertUniqueIds('logs', logOwners);

  const pregnancyIds = new Set(pregnancies.map((pregnancy) => pregnancy.id));
  const danglingLog = logs.find((log) => !pregnancyIds.has(log.pregnancyId));
  if (danglingLog) {
    throw new BackupError('danglingLog', `No pregnancy has pregnancyId ${danglingLog.pregnancyId}`);
  }
}

/** Parses the backup's JSON and checks its version, checksum, records and references. */
export async function decodeBackupJson(job: BackupJob, bytes: Uint8Array): Promise<BackupData> {
  const envelope = parseEnvelope(await parseJson(job, bytes));
  await verifyChecksum(job, envelope);
  const data = {
    metadata: parseRecord('metadata', backupMetadataSchema, envelope.metadata),
    settings: parseRecord('settings', settingsSchema, envelope.settings),
    mares: await job.runStage('checkingRecords', envelope.mares, parseMare),
    logs: await job.runStage('checkingLogs', envelope.logs, parseLog),
  };
  assertReferences(data);
  return data;
}
