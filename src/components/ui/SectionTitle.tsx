import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { TextButton } from './TextButton';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} size="caption" weight="bold" color="muted" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.medium,
    paddingTop: space.tiny,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
}));
