import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { newId } from '@/lib/new-id';

import { MAX_IMAGE_BYTES, type Download, type Gallery, type ImageRequest } from './gallery';
import { HEAD_BYTES } from './image-type';

function readHead(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(HEAD_BYTES);
  } finally {
    handle.close();
  }
}

async function downloadInto(folder: Directory, { url, referer, signal }: ImageRequest): Promise<Download> {
  const tooLarge = new AbortController();
  const file = await File.downloadFileAsync(url, new File(folder, 'download'), {
    headers: { Referer: referer },
    signal: AbortSignal.any([signal, tooLarge.signal]),
    onProgress: ({ bytesWritten, totalBytes }) => {
      if (Math.max(bytesWritten, totalBytes) > MAX_IMAGE_BYTES) tooLarge.abort();
    },
  });
  return {
    head: readHead(file),
    keepAs: async (fileName) => {
      const named = new File(folder, fileName);
      await file.move(named);
      // No album: making one needs the right to read the whole library.
      await Asset.create(named.uri);
    },
    release: () => folder.delete(),
  };
}

export const deviceGallery: Gallery = {
  askToAdd: async () => (await requestPermissionsAsync(true, [])).granted,

  async download(request) {
    const folder = new Directory(Paths.cache, `image-${newId()}`);
    folder.create();
    try {
      return await downloadInto(folder, request);
    } catch (error) {
      // Android leaves behind the part that had arrived.
      folder.delete();
      throw error;
    }
  },
};
