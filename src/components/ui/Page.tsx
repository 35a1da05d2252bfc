import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { AfterFirstFrame } from './AfterFirstFrame';
import { useContentStyle } from './use-content-style';

/** The ground of a screen. */
export function Page({ style, ...rest }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ flex: 1, backgroundColor: colors.page }, style]} {...rest} />;
}

/** A scrolling column of cards under a header. The cards are built once the header is on screen. */
export function PageScroll({
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { space } = useTheme();
  const content = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[content, { flexGrow: 1, gap: space.medium }, contentContainerStyle]}
      {...rest}
    >
      <AfterFirstFrame>{children}</AfterFirstFrame>
    </ScrollView>
  );
}
