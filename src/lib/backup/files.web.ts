import { getDocumentAsync } from 'expo-document-picker';

import { downloadBlob } from '@/lib/download-blob';

import { JSON_TYPE, type FileAccess, type SaveOutcome } from './file-access';

async function download(name: string, text: string): Promise<SaveOutcome> {
  downloadBlob(name, new Blob([text], { type: JSON_TYPE }));
  return 'saved';
}

export const files: FileAccess = {
  savers: [{ destination: 'download', save: download }],
  discardCopies: () => undefined,
  async pick(read) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file
      ? read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) })
      : null;
  },
};
