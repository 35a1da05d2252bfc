import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { afterNextFrame } from '@/lib/after-next-frame';
import type { AppThunk } from '@/lib/store/create-store';

import type { PostLink } from './post-link';
import { postOpened } from './post-opened';

// Kept out of the route, whose every part a link can forge.
const addressesOpenedHere = new Set<string>();

export function openPost({ postId, boardId, title, url }: PostLink): AppThunk {
  return (dispatch) => {
    Keyboard.dismiss();
    addressesOpenedHere.add(url);
    router.push({ pathname: '/post', params: { url, postId, boardId, title } });
    void afterNextFrame().then(() => dispatch(postOpened({ postId })));
  };
}

export function wasOpenedInApp(url: string): boolean {
  return addressesOpenedHere.has(url);
}
