import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

import { unsubscribeAll } from './app-events';

/** Whether the screen has the focus. Unlike useIsFocused, it redraws nothing until the screens have changed places. */
export function useIsInView(): boolean {
  const navigation = useNavigation();
  const [isInView, setIsInView] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = (): void => startTransition(() => setIsInView(navigation.isFocused()));
    follow();
    return unsubscribeAll(navigation.addListener('focus', follow), navigation.addListener('blur', follow));
  }, [navigation]);
  return isInView;
}
