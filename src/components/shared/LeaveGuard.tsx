import { useNavigation } from 'expo-router';
import { CommonActions, usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

import { useBrowserLeave } from './use-browser-leave';

/** Asks before a screen with unsaved changes is left, by its button, the system's Back or a swipe. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setExit(data.action));
  useBrowserLeave(
    hasChanges,
    useCallback(() => setExit(CommonActions.goBack()), []),
  );
  if (!exit) return null;

  function discard(action: NavigationAction): void {
    setExit(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={t('rules.leave.title')}
      message={t('rules.leave.message')}
      choices={[{ label: t('rules.leave.discard'), kind: 'danger', onPress: () => discard(exit) }]}
      dismiss={{ label: t('rules.leave.stay'), onPress: () => setExit(null) }}
    />
  );
}
