import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palette';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'brand' }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText size="label" weight="bold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
});
