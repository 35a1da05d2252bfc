import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tintOf, type Tone } from '@/theme/palette';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TintedSquareProps = { tone: Tone; size?: number } & ({ icon: IconName } | { initial: string });

/** Decoration beside a row's text, so it keeps its size when the text grows. */
export function TintedSquare({ tone, size = 40, ...content }: TintedSquareProps): ReactNode {
  const { colors, fit } = useTheme();
  const side = fit(size);
  return (
    <View
      aria-hidden
      style={[
        styles.square,
        { width: side, height: side, borderRadius: side / 4, backgroundColor: colors[tintOf(tone)] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} size={size * 0.52} />
      ) : (
        <AppText weight="bold" color={tone} style={{ fontSize: side * 0.38, lineHeight: side * 0.6 }}>
          {content.initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
