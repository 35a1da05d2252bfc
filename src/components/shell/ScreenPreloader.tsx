import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useIsDrawn } from '@/components/ui/use-is-drawn';
import { afterNextFrame } from '@/lib/after-next-frame';

/** Once the first screen is whole, does a frame at a time what the router would do under each first tap. */
export function ScreenPreloader(): null {
  const isDrawn = useIsDrawn();
  useEffect(() => {
    if (isDrawn) void preloadScreens();
  }, [isDrawn]);
  return null;
}

async function preloadScreens(): Promise<void> {
  const screens = require.context('../../app', true, /\.tsx$/);
  for (const path of screens.keys()) {
    await afterNextFrame();
    screens(path);
  }
  // An empty feed, for the first board to fill. A phone's stack would take it for the top screen in a back swipe.
  if (Platform.OS === 'web' && !router.canDismiss()) router.prefetch('/board/none');
}
