import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { tintOf, type Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TintedSquareProps = { tone: Tone; size?: number } & ({ icon: IconName } | { initial: string });

/** Decoration beside a row's text, so it keeps its size when the text grows. */
export const TintedSquare = memo(function TintedSquare({
  tone,
  size = 40,
  ...content
}: TintedSquareProps): ReactNode {
  const styles = useStyles(tone, size);
  return (
    <View aria-hidden style={styles.square}>
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} size={size * 0.52} />
      ) : (
        <AppText weight="bold" color={tone} style={styles.initial}>
          {content.initial}
        </AppText>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, fit }, tone: Tone, size: number) => {
  const side = fit(size);
  return {
    square: {
      width: side,
      height: side,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: side / 4,
      backgroundColor: colors[tintOf(tone)],
    },
    initial: { fontSize: side * 0.38, lineHeight: side * 0.6 },
  };
});
