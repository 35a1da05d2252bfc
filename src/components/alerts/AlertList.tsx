import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { PageList } from '@/components/ui/PageList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { AlertEvent } from '@/lib/alerts/alert-event';
import { useDealUpdates } from '@/lib/alerts/use-deal-updates';
import { themedStyles } from '@/theme/use-theme';

import { AlertsOverview } from './AlertsOverview';
import { ExcludeWords } from './ExcludeWords';
import { HistoryCard } from './HistoryCard';
import { HistoryTitle } from './HistoryTitle';

interface AlertListProps {
  history: AlertEvent[];
  hasRules: boolean;
  now: number;
}

// Holding the first entry still would push the rules off the screen with each new alert.
const FREE_SCROLL = { disabled: true };

/** The rules, and the history below them. */
export const AlertList = memo(function AlertList({ history, hasRules, now }: AlertListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The entry outlasts the open sheet, which would otherwise empty as it slides away.
  const [sheet, setSheet] = useState<{ entry?: AlertEvent; isOpen: boolean }>({ isOpen: false });
  const openSheet = useCallback((entry: AlertEvent) => setSheet({ entry, isOpen: true }), []);
  const closeSheet = useCallback(() => setSheet(({ entry }) => ({ entry, isOpen: false })), []);
  useDealUpdates(history, now);

  const renderEntry = useCallback<ListRenderItem<AlertEvent>>(
    ({ item }) => (
      <View style={styles.entry}>
        <HistoryCard entry={item} now={now} onExclude={openSheet} />
      </View>
    ),
    [now, openSheet, styles],
  );

  return (
    <>
      <PageList
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        maintainVisibleContentPosition={FREE_SCROLL}
        ListHeaderComponent={
          <>
            <AlertsOverview hasRules={hasRules} hasHistory={history.length > 0} />
            <HistoryTitle />
          </>
        }
        ListEmptyComponent={
          history.length > 0 ? null : (
            <RowGroup>
              <ListRow
                icon="file-tray-outline"
                label={t('alerts.history.emptyTitle')}
                hint={t('alerts.history.emptyMessage')}
              />
            </RowGroup>
          )
        }
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t('alerts.exclude.title')}
        closeLabel={t('common.close')}
      >
        {sheet.entry && <ExcludeWords entry={sheet.entry} onDone={closeSheet} />}
      </Sheet>
    </>
  );
});

const useStyles = themedStyles(({ space }) => ({ entry: { paddingBottom: space.small } }));
