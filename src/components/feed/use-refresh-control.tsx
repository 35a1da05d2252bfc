import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/use-theme';

/** Pull to refresh. It spins only for a pull, not for the refreshes that happen by themselves. */
export function useRefreshControl(refresh: () => Promise<void>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  function pull(): void {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={colors.muted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
