import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TintedSquare } from './TintedSquare';
import { ToggleTrack } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContent {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContent, Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  /** In place of the chevron of a row that can be pressed; null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

interface SwitchRowProps extends RowContent, Pick<TouchableProps, 'aria-label'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

// Beyond this the icon would squeeze the label to a few letters a line.
const ICON_ZOOM_LIMIT = 2;

/** A row of a settings group or a sheet. */
export function ListRow({
  label,
  hint,
  icon,
  tone = 'brand',
  leading,
  trailing,
  onPress,
  ...access
}: ListRowProps): ReactNode {
  const { zoom } = useTheme();
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...access} {...(onPress && { onPress: () => onPress() })}>
      {zoom.content <= ICON_ZOOM_LIMIT && (leading ?? (icon && <TintedSquare icon={icon} tone={tone} />))}
      <View style={styles.words}>
        <AppText weight="semibold">{label}</AppText>
        {hint !== undefined && (
          <AppText size="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </Row>
  );
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
      {...content}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium, paddingVertical: space.medium },
  words: { flex: 1, gap: space.hair },
}));
