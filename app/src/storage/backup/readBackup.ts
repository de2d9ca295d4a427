import { z } from 'zod';

import type { PickedFile } from '../../services/types';
import { FORMAT_VERSION, RECORD_SCHEMAS, SINGLETON_ID, type RecordTypes } from '../collections';
import { instantSchema } from '../schemas/fieldSchemas';
import {
  BACKUP_COLLECTION_NAMES,
  BACKUP_FORMAT_NAME,
  createBackupRecords,
  MAX_BACKUP_SIZE_MB,
  type Backup,
  type BackupCollectionName,
} from './backupFormat';

const BYTES_PER_MB = 1_000_000;

export type BackupFault =
  | { code: 'tooLarge' | 'empty' | 'foreign' | 'truncated' | 'newer' | 'invalidStructure' }
  | {
      code: 'invalidRecord';
      collectionName: BackupCollectionName;
      index: number;
      fieldName: string;
    };

export class InvalidBackupError extends Error {
  readonly fault: BackupFault;

  constructor(fault: BackupFault) {
    super(`Invalid backup file: ${JSON.stringify(fault)}`);
    this.fault = fault;
  }
}

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });
const contentSchema = z.object({
  version: z.int().positive(),
  exportedAt: instantSchema,
  records: z.partialRecord(z.enum(BACKUP_COLLECTION_NAMES), z.array(z.unknown())),
});

/** Reads and validates all of `file`. Rejects with an `InvalidBackupError` at the first fault. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    throw new InvalidBackupError({ code: 'tooLarge' });
  }
  // `trim` also removes the byte order mark that some editors add.
  const document = parseJson((await file.readText()).trim());

  if (!formatSchema.safeParse(document).success) throw new InvalidBackupError({ code: 'foreign' });
  if (newerVersionSchema.safeParse(document).success)
    throw new InvalidBackupError({ code: 'newer' });

  const content = contentSchema.safeParse(document);
  if (!content.success) throw new InvalidBackupError({ code: 'invalidStructure' });

  const { exportedAt, records } = content.data;
  return {
    exportedAt,
    records: createBackupRecords((name) => parseRecords(name, records[name] ?? [])),
  };
}

function parseJson(text: string): unknown {
  if (text === '') throw new InvalidBackupError({ code: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    const isBackup = text.includes(`"${BACKUP_FORMAT_NAME}"`);
    throw new InvalidBackupError({ code: isBackup ? 'truncated' : 'foreign' });
  }
}

function parseRecords<Name extends BackupCollectionName>(
  collectionName: Name,
  values: unknown[],
): RecordTypes[Name][] {
  const isSingleton = collectionName === 'profile' || collectionName === 'settings';
  const parsedIds = new Set<string>();

  return values.map((value, index) => {
    const { data: record, error } = RECORD_SCHEMAS[collectionName].safeParse(value);
    if (!record || parsedIds.has(record.id) || (isSingleton && record.id !== SINGLETON_ID)) {
      const fieldName = String(error?.issues[0]?.path[0] ?? 'id');
      throw new InvalidBackupError({ code: 'invalidRecord', collectionName, index, fieldName });
    }
    parsedIds.add(record.id);
    return record;
  });
}
