import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { AppText } from './AppText';

interface FieldProps {
  label: string;
  /** Shown beneath, until an error takes its place. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  /** An `Input`, perhaps after some chips. They wrap inside the filled box. */
  children: ReactNode;
}

export function Field({ label, hint, error, style, children }: FieldProps): ReactNode {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <AppText size="label" weight="semibold" color="muted">
        {label}
      </AppText>
      <View style={[styles.box, error !== undefined && styles.refused]}>{children}</View>
      {note !== undefined && (
        <AppText size="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  field: { gap: space.tiny + space.hair },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.small,
    paddingHorizontal: space.medium,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  refused: { borderColor: colors.danger },
}));
