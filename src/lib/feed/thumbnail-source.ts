import type { ImageSource } from 'expo-image';

/** Several sites refuse an image unless it is asked for from one of their own pages. */
export function thumbnailSource(url: string, referer: string): ImageSource {
  return { uri: url, headers: { Referer: referer } };
}
