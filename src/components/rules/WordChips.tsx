import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { themedStyles } from '@/theme/use-theme';

interface WordChipsProps extends Pick<ComponentProps<typeof Chip>, 'icon' | 'tone'> {
  words: string[];
  /** What a screen reader says of picking a word. */
  describe: (word: string) => string;
  onPick: (word: string) => void;
}

/** Words of a title to pick from. */
export function WordChips({ words, describe, onPick, ...look }: WordChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      {words.map((word) => (
        <Chip key={word} label={word} aria-label={describe(word)} onPress={() => onPick(word)} {...look} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small },
}));
