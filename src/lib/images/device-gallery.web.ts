import { downloadBlob } from '@/lib/download-blob';
import { imageAddress } from '@/lib/fetcher/addresses';

import { MAX_IMAGE_BYTES, type Gallery } from './gallery';
import { HEAD_BYTES } from './image-type';

// Chromium silently drops downloads beyond ten a second.
const DOWNLOAD_GAP_MS = 150;

export const deviceGallery: Gallery = {
  // The browser asks for itself before a second download.
  askToAdd: async () => true,

  async download({ url, referer, signal }) {
    const response = await fetch(imageAddress(url, referer), { signal });
    if (!response.ok) throw new Error(`The site answered ${response.status}`);
    const bytes = await response.arrayBuffer();
    if (bytes.byteLength > MAX_IMAGE_BYTES) throw new RangeError('The image is too large');
    return {
      head: new Uint8Array(bytes.slice(0, HEAD_BYTES)),
      keepAs: async (fileName) => {
        downloadBlob(fileName, new Blob([bytes], { type: 'application/octet-stream' }));
        await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
      },
    };
  },
};
