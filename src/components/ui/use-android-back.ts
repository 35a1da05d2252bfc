import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
