import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { exportBackup } from '@/lib/backup/export-backup';
import type { Destination, SaveFile } from '@/lib/backup/file-access';
import { files } from '@/lib/backup/files';
import { report } from '@/lib/report';
import { useAppDispatch } from '@/lib/store/hooks';

const ICONS: Record<Destination, IconName> = {
  folder: 'folder-outline',
  share: 'share-outline',
  download: 'download-outline',
};

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  async function backUp(save: SaveFile): Promise<void> {
    setIsChoosing(false);
    try {
      if ((await dispatch(exportBackup(save))) === 'saved') toast({ message: t('backup.export.saved') });
    } catch (error) {
      report('Could not save the backup', error);
      toast({ message: t('backup.export.failed') });
    }
  }

  function start(): void {
    const [first, ...others] = files.savers;
    if (first && others.length === 0) void backUp(first.save);
    else setIsChoosing(true);
  }

  return (
    <>
      <ListRow
        icon="archive-outline"
        label={t('backup.export.label')}
        hint={t('backup.export.hint')}
        onPress={start}
      />
      <Sheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('backup.export.label')}
        closeLabel={t('common.close')}
      >
        {files.savers.map(({ destination, save }) => (
          <ListRow
            key={destination}
            icon={ICONS[destination]}
            label={t(`backup.export.${destination}`)}
            onPress={() => void backUp(save)}
          />
        ))}
      </Sheet>
    </>
  );
}
