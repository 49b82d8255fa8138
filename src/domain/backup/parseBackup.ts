import {z} from 'zod';

import {timestampSchema} from '../record';
import {
  type BackupData,
  COLLECTION_NAMES,
  type CollectionName,
  mapCollections,
  RECORD_SCHEMAS,
} from './backupData';
import {BackupError} from './BackupError';
import {type Backup, BACKUP_KINDS, FORMAT_NAME, FORMAT_VERSION} from './backupFile';
import {integritySchema} from './integritySchema';

const RECORDS_PER_PROGRESS_REPORT = 250;
const JSON_OBJECT_START = /^\{\s*("|$)/;

const formatSchema = z.object({format: z.literal(FORMAT_NAME)});
const versionSchema = z.object({version: z.int().min(1)});
const envelopeSchema = z.object({
  kind: z.enum(BACKUP_KINDS),
  exportedAt: timestampSchema,
  data: z.object(mapCollections(() => z.array(z.unknown()))),
});

/** Receives the validated share of the records, 0-1. Parsing waits for its result. */
type ProgressListener = (progress: number) => Promise<void>;

/** Rejects with a BackupError unless `text` is a valid file. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  if (!formatSchema.safeParse(json).success) throw new BackupError('unknownFormat');
  if (parseValue(versionSchema, json).version > FORMAT_VERSION) throw new BackupError('newerVersion');

  const envelope = parseValue(envelopeSchema, json);
  const data = await parseCollections(envelope.data, onProgress);
  return {...envelope, data: parseValue(integritySchema, data, ['data'])};
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupError('empty');
  try {
    return JSON.parse(text);
  } catch (error) {
    // With another key order, a truncated file can end before its format name.
    const isLikelyBackup = text.includes(FORMAT_NAME) || JSON_OBJECT_START.test(text);
    throw isLikelyBackup ? new BackupError('invalidJson', String(error)) : new BackupError('unknownFormat');
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: PropertyKey[] = []): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new BackupError(
    'invalidRecord',
    issue && `${z.core.toDotPath([...path, ...issue.path])}: ${issue.message}`,
  );
}

async function parseCollections(
  collections: Record<CollectionName, unknown[]>,
  onProgress?: ProgressListener,
): Promise<BackupData> {
  const recordCount = COLLECTION_NAMES.reduce((count, name) => count + collections[name].length, 0);
  const data = mapCollections((): unknown[] => []);
  let parsedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of collections[name].entries()) {
      data[name].push(parseValue<unknown>(RECORD_SCHEMAS[name], record, ['data', name, index]));
      parsedCount++;
      if (parsedCount % RECORDS_PER_PROGRESS_REPORT === 0) await onProgress?.(parsedCount / recordCount);
    }
  }
  return data as BackupData;
}
