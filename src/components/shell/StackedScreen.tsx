import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { HiddenWhileCovered } from '@/components/shared/covered-screens';
import { useAppStore } from '@/lib/store/hooks';
import { lagUnless } from '@/lib/store/lag-unless';

interface StackedScreenProps {
  isFocused: () => boolean;
  children: ReactNode;
}

/** A covered screen stays up to date for a back swipe, but is never redrawn ahead of the one on top. */
export function StackedScreen({ isFocused, children }: StackedScreenProps): ReactNode {
  const store = useAppStore();
  return (
    <Provider store={useMemo(() => lagUnless(isFocused, store), [isFocused, store])}>
      <HiddenWhileCovered>{children}</HiddenWhileCovered>
    </Provider>
  );
}
