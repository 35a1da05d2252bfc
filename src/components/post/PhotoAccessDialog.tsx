import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { reportAs } from '@/lib/report';

export function PhotoAccessDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function goToSettings(): void {
    onClose();
    openSettings().catch(reportAs('Could not open the settings'));
  }

  return (
    <Dialog
      title={t('post.images.denied')}
      message={t('post.images.deniedWhy')}
      choices={[{ label: t('common.openSettings'), onPress: goToSettings }]}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}
