import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentStyle } from '@/components/ui/use-content-style';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { usePageGround } from './use-page-ground';

/** The outline of a post. It covers the web view, which is white until its first paint. */
export function PagePlaceholder(): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal } = useContentStyle();
  const paragraph = (
    <View style={styles.lines}>
      <View style={styles.line} />
      <View style={styles.line} />
      <View style={[styles.line, { width: '70%' }]} />
    </View>
  );
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.page, { paddingHorizontal, backgroundColor: usePageGround() }]}
    >
      <View style={styles.lines}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.title, { width: '55%' }]} />
        <View style={[styles.line, { width: '35%' }]} />
      </View>
      {paragraph}
      <View style={styles.photo} />
      {paragraph}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  page: { gap: space.wide, paddingTop: space.wide, overflow: 'hidden' },
  lines: { gap: space.medium },
  line: { height: 12, borderRadius: RADIUS.small, backgroundColor: colors.line },
  title: { height: 20 },
  photo: { aspectRatio: 3 / 2, borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
