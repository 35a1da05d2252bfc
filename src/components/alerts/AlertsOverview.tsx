import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { checkForAlerts } from '@/lib/alerts/check-for-alerts';
import { openNewRule } from '@/lib/rules/open-editor';
import { selectActiveRuleCount } from '@/lib/rules/rules-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { themedStyles } from '@/theme/use-theme';

import { PermissionNotice } from './PermissionNotice';
import { RulesSection } from './RulesSection';
import { TimingNote } from './TimingNote';

interface AlertsOverviewProps {
  hasRules: boolean;
  hasHistory: boolean;
}

/** All that stands above the history. */
export const AlertsOverview = memo(function AlertsOverview({
  hasRules,
  hasHistory,
}: AlertsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(
    (state) => state.pushStatus.isInboxUnreachable && selectActiveRuleCount(state) > 0,
  );

  if (!hasRules) {
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('alerts.empty.title')}
        message={t('alerts.empty.message')}
        action={{ label: t('alerts.empty.create'), onPress: openNewRule }}
      />
    );
  }

  return (
    <View style={styles.overview}>
      <PermissionNotice />
      {isOffline && (
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          title={t('common.offline')}
          detail={t('alerts.offlineDetail')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(checkForAlerts()) }}
        />
      )}
      <RulesSection hasHistory={hasHistory} />
      <TimingNote />
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({ overview: { gap: space.small } }));
