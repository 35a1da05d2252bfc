import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';

import { JSON_TYPE, type FileAccess, type SaveOutcome } from './file-access';

// Android's code, then iOS's.
const cancelledSchema = z.object({ code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) });

async function saveToFolder(name: string, text: string): Promise<SaveOutcome> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(name, JSON_TYPE).write(text);
    return 'saved';
  } catch (error) {
    if (cancelledSchema.safeParse(error).success) return 'cancelled';
    throw error;
  }
}

function outbox(): Directory {
  return new Directory(Paths.cache, 'backups');
}

function discardCopies(): void {
  if (outbox().exists) outbox().delete();
}

async function share(name: string, text: string): Promise<SaveOutcome> {
  // The receiving app may read the file long after the sheet closes, so it stays until the next one.
  discardCopies();
  outbox().create();
  const file = outbox().createFile(name, JSON_TYPE);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
  return 'handedOver';
}

export const files: FileAccess = {
  savers: [
    { destination: 'folder', save: saveToFolder },
    { destination: 'share', save: share },
  ],
  discardCopies,
  async pick(read) {
    // Some Android providers call JSON octet-stream, and a filter would grey the backup out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      return await read(copy);
    } finally {
      copy.delete();
    }
  },
};
