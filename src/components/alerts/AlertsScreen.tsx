import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Page, PageScroll } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { AlertEvent } from '@/lib/alerts/alert-event';
import { selectAlertHistory } from '@/lib/alerts/alerts-slice';
import { useDealUpdates } from '@/lib/alerts/use-deal-updates';
import { selectRules } from '@/lib/rules/rules-slice';
import { useAppSelector } from '@/lib/store/hooks';
import { useIsDrawn } from '@/lib/use-is-drawn';
import { useNow } from '@/lib/use-now';
import { themedStyles } from '@/theme/use-theme';

import { AlertsHeader } from './AlertsHeader';
import { AlertsOverview } from './AlertsOverview';
import { ExcludeWords } from './ExcludeWords';
import { HistoryCard } from './HistoryCard';
import { HistoryTitle } from './HistoryTitle';

// Holding the first entry still would push the rules off the screen with each new alert.
const FREE_SCROLL = { disabled: true };

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useContentStyle();
  const now = useNow();
  const isDrawn = useIsDrawn();
  const history = useAppSelector(selectAlertHistory);
  const hasRules = useAppSelector((state) => selectRules(state).length > 0);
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

  const hasContent = hasRules || history.length > 0;
  const overview = <AlertsOverview hasRules={hasRules} hasHistory={history.length > 0} />;
  return (
    <Page>
      <AlertsHeader now={now} hasCounts={hasContent} />
      {hasContent ? (
        <FlashList
          data={isDrawn ? history : null}
          keyExtractor={({ id }) => id}
          renderItem={renderEntry}
          contentContainerStyle={content}
          maintainVisibleContentPosition={FREE_SCROLL}
          ListHeaderComponent={
            <>
              {overview}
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
      ) : (
        <PageScroll>{overview}</PageScroll>
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t('alerts.exclude.title')}
        closeLabel={t('common.close')}
      >
        {sheet.entry && <ExcludeWords entry={sheet.entry} onDone={closeSheet} />}
      </Sheet>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({ entry: { paddingBottom: space.small } }));
