import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRow } from '@/components/backup/BackupRow';
import { useStartRestore } from '@/components/backup/RestoreHost';
import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useToast } from '@/components/ui/Toast';
import { report } from '@/lib/report';
import { deleteAllData } from '@/lib/settings/delete-all-data';
import { useAppDispatch } from '@/lib/store/hooks';
import { historyCleared } from '@/lib/store/shared-actions';
import type { Tone } from '@/theme/palette';

interface ErasingRowProps {
  name: 'clearHistory' | 'deleteAll';
  icon: IconName;
  tone: Tone;
  onConfirm: () => void;
}

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const startRestore = useStartRestore();

  function clearHistory(): void {
    dispatch(historyCleared());
    toast({ message: t('settings.clearHistory.done') });
  }

  async function deleteAll(): Promise<void> {
    try {
      await dispatch(deleteAllData());
      toast({ message: t('settings.deleteAll.done') });
    } catch (error) {
      report('Could not delete all data', error);
      toast({ message: t('settings.deleteAll.failed') });
    }
  }

  return (
    <RowGroup>
      <BackupRow />
      <ListRow
        icon="folder-open-outline"
        tone="good"
        label={t('backup.restore.label')}
        hint={t('backup.restore.hint')}
        onPress={startRestore}
      />
      <ErasingRow name="clearHistory" icon="time-outline" tone="warning" onConfirm={clearHistory} />
      <ErasingRow name="deleteAll" icon="trash-outline" tone="danger" onConfirm={() => void deleteAll()} />
    </RowGroup>
  );
}

function ErasingRow({ name, icon, tone, onConfirm }: ErasingRowProps): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  function confirm(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        label={t(`settings.${name}.label`)}
        hint={t(`settings.${name}.hint`)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t(`settings.${name}.question`)}
          message={t(`settings.${name}.message`)}
          choices={[{ label: t(`settings.${name}.confirm`), kind: 'danger', onPress: confirm }]}
          dismiss={{ label: t('common.cancel'), onPress: () => setIsAsking(false) }}
        />
      )}
    </>
  );
}
