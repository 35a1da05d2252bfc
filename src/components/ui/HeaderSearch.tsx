import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface HeaderSearchProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
}

export function HeaderSearch({ clearLabel, ...input }: HeaderSearchProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search" color="onHeader" size={18} />
      <Input onHeader enterKeyHint="search" {...input} />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          color="onHeader"
          label={clearLabel}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.medium,
    borderRadius: RADIUS.field,
    backgroundColor: colors.headerTile,
  },
}));
