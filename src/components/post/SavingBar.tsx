import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { SaveProgress } from '@/lib/images/save-images';
import { CONTROL_HEIGHT } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { ProgressLine } from './ProgressLine';

interface SavingBarProps extends SaveProgress {
  onCancel: () => void;
}

/** Lies over the foot of the page, which would jump if it were resized. */
export function SavingBar({ done, total, onCancel }: SavingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingHorizontal } = useContentStyle();
  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <ProgressLine label={t('post.actions.saveImages')} percent={total && (100 * done) / total} />
      <AppText size="label" weight="semibold" style={styles.words}>
        {total === 0
          ? t('post.images.finding')
          : t('post.images.saving', { current: Math.min(done + 1, total), total })}
      </AppText>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.large,
    paddingTop: space.tiny,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexBasis: '60%' },
}));
