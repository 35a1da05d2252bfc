import { disk } from './fake-file-system';

/** The test's side of the photo library. */
export const photoLibrary = {
  willAllow: true,
  isAllowed: false,
  prompts: 0,
  photos: [] as { name: string; bytes: Uint8Array }[],
  reset() {
    Object.assign(this, { willAllow: true, isAllowed: false, prompts: 0, photos: [] });
  },
};

const SIGNATURES: Record<string, RegExp> = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF....WEBP/,
};

export const mediaLibrary = {
  async requestPermissionsAsync(writeOnly = false) {
    if (!writeOnly) throw new Error('The app declares no permission to read photos');
    photoLibrary.prompts++;
    photoLibrary.isAllowed = photoLibrary.willAllow;
    return { granted: photoLibrary.isAllowed };
  },
  Asset: {
    async create(uri: string, album?: unknown) {
      if (!photoLibrary.isAllowed) throw new Error('Missing write permission');
      if (album) throw new Error('An album needs full access');
      const bytes = disk.files.get(uri);
      if (!bytes) throw new Error('The file does not exist');
      const name = uri.replace(/.*\//, '');
      const signature = SIGNATURES[name.replace(/.*\./, '')];
      if (!signature?.test(Buffer.from(bytes).toString('latin1')))
        throw new Error('Unknown or wrong media type');
      photoLibrary.photos.push({ name, bytes });
    },
  },
};
