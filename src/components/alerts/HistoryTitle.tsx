import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { allAlertsRead, selectUnreadAlertCount } from '@/lib/alerts/alerts-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { TOUCH_TARGET } from '@/theme/measures';

export function HistoryTitle(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnread = useAppSelector((state) => selectUnreadAlertCount(state) > 0);
  const markAllRead = { label: t('alerts.history.markAllRead'), onPress: () => dispatch(allAlertsRead()) };
  return (
    <View style={styles.title}>
      <SectionTitle title={t('alerts.history.title')} action={hasUnread ? markAllRead : undefined} />
    </View>
  );
}

// As tall without its button as with it, so that marking all read moves nothing.
const styles = StyleSheet.create({ title: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
