import { DEAL_BOARDS, type Board } from '@kkachi/contract/catalogue';
import { memo, startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextButton } from '@/components/ui/TextButton';
import { joinMeta } from '@/lib/i18n/format';
import { ALL_SOURCE_IDS } from '@/lib/rules/rule-form';
import { describeSources, isMainSource, sourceLabel } from '@/lib/rules/rule-words';
import { useFailingSources } from '@/lib/rules/use-failing-sources';
import { themedStyles } from '@/theme/use-theme';

interface SourcePickerProps {
  chosen: string[];
  onChange: (boardIds: string[]) => void;
  error?: string;
}

// Enough to show what a source is, and few enough to leave the preview on the first screen.
const SHOWN_AT_FIRST = 4;

function inOrderOfInterest(chosen: string[]): Board[] {
  const rank = (board: Board): number => (chosen.includes(board.id) ? 0 : 2) + (isMainSource(board) ? 0 : 1);
  return [...DEAL_BOARDS].sort((a, b) => rank(a) - rank(b));
}

export const SourcePicker = memo(function SourcePicker({
  chosen,
  onChange,
  error,
}: SourcePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const failing = useFailingSources();
  // Ordered once, so that no chip moves under a finger.
  const [boards] = useState(() => inOrderOfInterest(chosen));
  const [isExpanded, setExpanded] = useState(false);
  const hasAll = chosen.length === boards.length;
  const chosenFailing = chosen.filter((id) => failing.includes(id));

  function toggleAll(): void {
    onChange(hasAll ? [] : ALL_SOURCE_IDS);
    if (hasAll) startTransition(() => setExpanded(true));
  }

  function chipFor(board: Board): ReactNode {
    const source = sourceLabel(board);
    const isChosen = chosen.includes(board.id);
    const isFailing = failing.includes(board.id);
    return (
      <Chip
        key={board.id}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={isFailing ? t('rules.form.failingSource', { source }) : source}
        label={source}
        tone={isChosen ? 'brand' : 'muted'}
        icon={isChosen ? 'checkmark' : 'add'}
        trailingIcon={isFailing ? 'warning-outline' : undefined}
        onPress={() =>
          onChange(ALL_SOURCE_IDS.filter((id) => (id === board.id ? !isChosen : chosen.includes(id))))
        }
      />
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText size="label" weight="semibold" color="muted" style={styles.label}>
          {joinMeta(
            t('rules.form.sources'),
            t('rules.form.chosen', { chosen: chosen.length, total: boards.length }),
          )}
        </AppText>
        <TextButton
          label={t(hasAll ? 'rules.form.selectNone' : 'rules.form.selectAll')}
          onPress={toggleAll}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" size="caption" color="danger">
          {error}
        </AppText>
      )}
      <View style={styles.chips}>
        {(isExpanded ? boards : boards.slice(0, SHOWN_AT_FIRST)).map(chipFor)}
        {!isExpanded && (
          <Chip
            label={t('rules.form.moreSources', { others: boards.length - SHOWN_AT_FIRST })}
            tone="muted"
            trailingIcon="chevron-down"
            onPress={() => setExpanded(true)}
          />
        )}
      </View>
      {chosenFailing.length > 0 && (
        <AppText size="caption" color="warning">
          {t('rules.status.failing', { sources: describeSources(chosenFailing) })}
        </AppText>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.medium,
  },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small },
}));
