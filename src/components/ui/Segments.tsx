import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import type { ColorName } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  place?: 'card' | 'header';
}

const LOOKS: Record<'card' | 'header', Record<'rail' | 'ink' | 'chosen' | 'chosenInk', ColorName>> = {
  card: { rail: 'field', ink: 'muted', chosen: 'brand', chosenInk: 'onBrand' },
  header: { rail: 'headerTile', ink: 'onHeader', chosen: 'onHeader', chosenInk: 'headerStart' },
};

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  place = 'card',
}: SegmentsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const look = LOOKS[place];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.rail, { backgroundColor: colors[look.rail] }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: colors[look.chosen] }]}
          >
            <AppText
              size="label"
              weight="semibold"
              color={isChosen ? look.chosenInk : look.ink}
              chrome={place === 'header'}
              centered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  rail: { flexDirection: 'row', flexWrap: 'wrap', padding: space.hair, borderRadius: RADIUS.sheet },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: RADIUS.sheet - space.hair,
  },
}));
