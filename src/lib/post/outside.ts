import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { PostLink } from './post-link';

export type SharedLink = Pick<PostLink, 'title' | 'url'>;

/** Rejects when no app on the phone takes the address. */
export async function openAddress(url: string): Promise<void> {
  await openURL(url);
}

export async function shareAddress({ title, url }: SharedLink): Promise<'offered' | 'copied'> {
  // Android drops `url`, and iOS draws a link's preview only from it.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'offered';
}
