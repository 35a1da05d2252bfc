import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/shell/DeadEnd';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="compass-outline"
      title={t('common.missing.title')}
      message={t('common.missing.message')}
      action={{ label: t('common.missing.home'), onPress: () => router.dismissTo('/') }}
    />
  );
}
