import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from './DeadEnd';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
