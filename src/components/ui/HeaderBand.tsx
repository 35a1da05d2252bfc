import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, TOUCH_TARGET } from '@/theme/measures';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';
import { useContentStyle } from './use-content-style';

export interface HeaderBandProps {
  title: string;
  subtitle?: string;
  back?: Action;
  /** `HeaderButton`s. */
  actions?: ReactNode;
  /** A slim band with a one-line title, to leave the screen to a post. */
  slim?: boolean;
  /** Under the title: a search field, count tiles. */
  children?: ReactNode;
}

export function HeaderBand({
  title,
  subtitle,
  back,
  actions,
  slim = false,
  children,
}: HeaderBandProps): ReactNode {
  const { colors, space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentStyle();
  const padding = slim ? space.small : space.large;
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.32, y: 0 }}
      end={{ x: 0.68, y: 1 }}
      style={[
        styles.band,
        !slim && styles.rounded,
        { paddingHorizontal, paddingTop: top + padding, paddingBottom: padding },
      ]}
    >
      <View style={styles.row}>
        {back && (
          <IconButton
            icon="chevron-back"
            color="onHeader"
            label={back.label}
            onPress={() => back.onPress()}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            size={slim ? 'body' : 'title'}
            weight="bold"
            color="onHeader"
            numberOfLines={slim ? 1 : 2}
            chrome
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText size="caption" color="onHeader" numberOfLines={slim ? 1 : 2} chrome>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </LinearGradient>
  );
}

export function HeaderButton(props: IconButtonProps): ReactNode {
  return <IconButton color="onHeader" fill="headerTile" {...props} />;
}

const useStyles = themedStyles(({ colors, space }) => ({
  band: { gap: space.medium, backgroundColor: colors.headerStart },
  rounded: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.small },
  back: { marginLeft: -space.medium, marginRight: -space.small },
  titles: { flex: 1 },
}));
