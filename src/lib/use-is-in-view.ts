import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { afterNextFrame } from './after-next-frame';
import { unsubscribeAll } from './app-events';

/** Whether the screen has the focus. Unlike useIsFocused, it redraws nothing until the screens have changed places. */
export function useIsInView(): boolean {
  const navigation = useNavigation();
  const [isInView, setIsInView] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = (): void => void afterNextFrame().then(() => setIsInView(navigation.isFocused()));
    if (navigation.isFocused() !== isInView) follow();
    return unsubscribeAll(navigation.addListener('focus', follow), navigation.addListener('blur', follow));
  }, [navigation, isInView]);
  return isInView;
}
