import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { reportAs } from '@/lib/report';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { selectIsSaveFailing } from '@/lib/store/storage-slice';
import { useTheme } from '@/theme/use-theme';

/** A strip under every screen for as long as storage refuses the person's changes. */
export function SaveWarning(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { persistence } = useAppStore();
  if (!useAppSelector(selectIsSaveFailing)) return null;
  return (
    <View style={{ paddingBottom: bottom, backgroundColor: colors.warningTint }}>
      <Notice
        tone="warning"
        icon="warning-outline"
        title={t('backup.storage.saveFailing')}
        detail={t('backup.storage.saveFailingDetail')}
        action={{
          label: t('common.retry'),
          onPress: () => void persistence.saveNow().catch(reportAs('Could not save')),
        }}
      />
    </View>
  );
}
