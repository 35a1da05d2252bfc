import { z } from 'zod';

import { BACKUP_LIMITS, BACKUP_MAX_BYTES, BACKUP_VERSION, backupSchema, type Backup } from './backup-format';
import { outlineJson } from './json-outline';

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface BackupFault {
  cause:
    | 'tooLarge'
    | 'empty'
    | 'notText'
    | 'tooDeep'
    | 'cutShort'
    | 'notJson'
    | 'otherJson'
    | 'otherVersion'
    | 'badAddress'
    | 'badField';
  /** The version, or the path of the field. */
  detail?: string;
}

export type BackupReading = { kind: 'valid'; backup: Backup } | ({ kind: 'invalid' } & BackupFault);

const headerSchema = z.object({ version: z.int() });

function invalid(cause: BackupFault['cause'], detail?: string): BackupReading {
  return { kind: 'invalid', cause, detail };
}

export async function readBackup(file: PickedFile): Promise<BackupReading> {
  if (file.size > BACKUP_MAX_BYTES) return invalid('tooLarge');
  const bytes = await file.bytes();
  const outline = outlineJson(bytes, BACKUP_LIMITS.depth);
  // A file that is cut short may end inside a letter. Only then a stream, which a phone decodes slowly.
  const stream = outline === 'unclosed';
  try {
    return readText(new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream }), outline);
  } catch (error) {
    return invalid(error instanceof SyntaxError ? 'notJson' : 'notText');
  }
}

function readText(text: string, outline: ReturnType<typeof outlineJson>): BackupReading {
  if (text.trim() === '') return invalid('empty');
  if (outline !== 'closed') return invalid(outline === 'tooDeep' ? 'tooDeep' : 'cutShort');
  return readJson(JSON.parse(text));
}

function readJson(json: unknown): BackupReading {
  const header = headerSchema.safeParse(json);
  if (!header.success) return invalid('otherJson');
  if (header.data.version !== BACKUP_VERSION) return invalid('otherVersion', String(header.data.version));

  const parsed = backupSchema.safeParse(json);
  if (parsed.success) return { kind: 'valid', backup: parsed.data };
  const { path } = parsed.error.issues[0]!;
  return invalid(path.at(-1) === 'url' ? 'badAddress' : 'badField', z.core.toDotPath(path));
}
