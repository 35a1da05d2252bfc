import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

/** How the root stack presents a post. */
export function postScreenProps(animation: 'fade' | 'default'): ComponentProps<typeof Stack.Screen> {
  return {
    // A double tap opens a post once.
    dangerouslySingular: (_name, { url }) => String(url),
    // Android draws the screen beneath only under a transparent one, and the edge swipe has to uncover it.
    options: Platform.select({
      android: {
        presentation: 'transparentModal',
        animation: animation === 'fade' ? 'fade' : 'slide_from_right',
      } as const,
    }),
  };
}
