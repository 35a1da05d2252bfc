import type { ImageSource } from 'expo-image';

import { imageAddress } from '@/lib/fetcher/addresses';

export function thumbnailSource(url: string, referer: string): ImageSource {
  return { uri: imageAddress(url, referer) };
}
