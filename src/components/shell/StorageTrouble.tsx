import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartRestore } from '@/components/backup/RestoreHost';
import { Button, type Action } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useToast } from '@/components/ui/Toast';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { selectUnreadableSlices } from '@/lib/store/storage-slice';

import { DeadEnd } from './DeadEnd';

const NAMED_PARTS = ['settings', 'boards', 'bookmarks', 'rules'] as const;

function useRetry(): Action {
  const { t } = useTranslation();
  const { persistence } = useAppStore();
  const toast = useToast();
  async function retry(): Promise<void> {
    if (!(await persistence.open())) toast({ message: t('backup.storage.stillUnreadable') });
  }
  return { label: t('common.retry'), onPress: () => void retry() };
}

export function SlowStorage(): ReactNode {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="hourglass-outline"
      title={t('backup.storage.slow')}
      message={t('backup.storage.slowMessage')}
      action={useRetry()}
    />
  );
}

export function UnreadableStorage(): ReactNode {
  const { t } = useTranslation();
  const { persistence } = useAppStore();
  const retry = useRetry();
  const startRestore = useStartRestore();
  const [isAsking, setIsAsking] = useState(false);
  const parts = useAppSelector(selectUnreadableSlices).map((slice) =>
    t(`backup.storage.parts.${NAMED_PARTS.find((part) => part === slice) ?? 'other'}`),
  );

  return (
    <DeadEnd
      icon="warning-outline"
      tone="danger"
      title={t('backup.storage.unreadable')}
      message={t('backup.storage.unreadableMessage')}
      action={retry}
    >
      <Button kind="tinted" label={t('backup.storage.restore')} onPress={startRestore} />
      <Button kind="plain" label={t('backup.storage.giveUp')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('backup.storage.giveUpQuestion')}
          message={t('backup.storage.giveUpMessage', { parts: [...new Set(parts)].join(', ') })}
          choices={[
            {
              label: t('backup.storage.giveUpConfirm'),
              kind: 'danger',
              onPress: () => void persistence.openAnyway(),
            },
          ]}
          dismiss={{ label: t('common.cancel'), onPress: () => setIsAsking(false) }}
        />
      )}
    </DeadEnd>
  );
}
