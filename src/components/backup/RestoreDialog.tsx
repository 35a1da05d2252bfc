import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { BACKUP_LIMITS, BACKUP_VERSION } from '@/lib/backup/backup-format';
import type { RestoreMode } from '@/lib/backup/plan-restore';
import type { RestoreStep } from '@/lib/backup/use-restore';
import { formatDate } from '@/lib/i18n/format';

import { BackupContents } from './BackupContents';
import { LeftOutList } from './LeftOutList';

interface RestoreDialogProps {
  step: RestoreStep;
  busyWith: RestoreMode | null;
  onChoose: (mode: RestoreMode) => void;
  onDismiss: () => void;
}

export function RestoreDialog({ step, busyWith, onChoose, onDismiss }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const close = { label: t('common.close'), onPress: onDismiss };

  switch (step.kind) {
    case 'valid':
      return (
        <Dialog
          title={t('backup.restore.question')}
          message={t('backup.restore.made', { date: formatDate(step.backup.exportedAt) })}
          choices={[
            {
              label: t('backup.restore.merge'),
              busy: busyWith === 'merge',
              onPress: () => onChoose('merge'),
            },
            {
              label: t('backup.restore.replace'),
              kind: 'danger',
              busy: busyWith === 'replace',
              onPress: () => onChoose('replace'),
            },
          ]}
          dismiss={{ label: t('common.cancel'), onPress: onDismiss }}
        >
          <BackupContents backup={step.backup} />
        </Dialog>
      );
    case 'invalid': {
      const cause = t(`backup.invalid.${step.cause}`, {
        ...BACKUP_LIMITS,
        version: BACKUP_VERSION,
        detail: step.detail ?? '',
      });
      return (
        <Dialog
          title={t('backup.invalid.title')}
          message={`${cause} ${t('backup.invalid.unchanged')}`}
          dismiss={close}
        />
      );
    }
    case 'unreadable':
    case 'unsaved':
      return (
        <Dialog
          title={t('backup.restore.failed')}
          message={t(`backup.restore.${step.kind}`)}
          dismiss={close}
        />
      );
    case 'partial':
      return (
        <Dialog title={t('backup.restore.done')} message={t('backup.leftOut.intro')} dismiss={close}>
          <LeftOutList leftOut={step.leftOut} />
        </Dialog>
      );
  }
}
