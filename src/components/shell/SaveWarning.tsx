import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useContentStyle } from '@/components/ui/use-content-style';
import { reportAs } from '@/lib/report';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { selectIsSaveFailing } from '@/lib/store/storage-slice';
import { themedStyles } from '@/theme/use-theme';

/** A strip under every screen for as long as storage refuses the person's changes. */
export function SaveWarning(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useContentStyle();
  const { persistence } = useAppStore();
  if (!useAppSelector(selectIsSaveFailing)) return null;
  return (
    <View role="alert" style={[content, styles.strip]}>
      <View style={styles.words}>
        <AppText size="label" weight="semibold" color="warning" chrome>
          {t('backup.storage.saveFailing')}
        </AppText>
        <AppText size="caption" color="warning" chrome>
          {t('backup.storage.saveFailingDetail')}
        </AppText>
      </View>
      <IconButton
        icon="refresh"
        color="warning"
        label={t('common.retry')}
        onPress={() => void persistence.saveNow().catch(reportAs('Could not save'))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.warningTint },
  words: { flex: 1 },
}));
