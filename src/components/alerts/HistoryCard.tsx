import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DealTitle } from '@/components/rules/DealTitle';
import { PostMeta } from '@/components/shared/PostMeta';
import { AppText, TextSpan } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { isTestAlert, type AlertEvent } from '@/lib/alerts/alert-event';
import { filterReason } from '@/lib/feed/post-filter';
import { formatTimeAgo, joinMeta } from '@/lib/i18n/format';
import { openPost } from '@/lib/post/open-post';
import { describeSources, ruleLabel } from '@/lib/rules/rule-words';
import { selectRule } from '@/lib/rules/rules-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { RADIUS, TOUCH_TARGET } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

interface HistoryCardProps {
  entry: AlertEvent;
  now: number;
  onExclude: (entry: AlertEvent) => void;
}

export const HistoryCard = memo(function HistoryCard({ entry, now, onExclude }: HistoryCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  // Only its label, or every card would be drawn again as the rule is switched and synced.
  const ruleName = useAppSelector((state) => {
    const rule = selectRule(state, entry.ruleId);
    return rule && ruleLabel(rule);
  });
  const filter = useAppSelector((state) => filterReason(entry, state.settings));
  // An id rather than a flag, because the list hands this card to other entries.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const hiddenBy = revealedId === entry.id ? null : filter;
  const isTest = isTestAlert(entry);
  const title = isTest ? t('alerts.test.title') : entry.title;
  const when = formatTimeAgo(entry.receivedAt, now);

  return (
    <Card tinted={!entry.read} style={styles.card}>
      <Touchable
        onPress={() => (hiddenBy ? setRevealedId(entry.id) : dispatch(openPost({ ...entry, title })))}
        style={styles.body}
      >
        {hiddenBy ? (
          <AppText size="label" color="muted">
            {t(`alerts.hidden.${hiddenBy}`)}{' '}
            <TextSpan weight="bold" color="brand">
              {t('alerts.history.reveal')}
            </TextSpan>
          </AppText>
        ) : (
          <DealTitle
            title={title}
            keyword={entry.keyword}
            weight={entry.read ? 'regular' : 'semibold'}
            color={entry.ended ? 'muted' : 'text'}
          />
        )}
        {isTest ? (
          <AppText size="caption" color="muted">
            {joinMeta(t('alerts.test.body'), when)}
          </AppText>
        ) : (
          <>
            <PostMeta post={entry} note={joinMeta(describeSources([entry.boardId]), when)} />
            <View style={styles.footer}>
              {entry.ended && <Tag label={t('common.ended')} />}
              <View style={styles.rule}>
                <Icon name="notifications-outline" size="caption" />
                <AppText size="caption" color="muted" style={styles.ruleName}>
                  {ruleName ?? t('alerts.history.deletedRule')}
                </AppText>
              </View>
            </View>
          </>
        )}
      </Touchable>
      <View style={styles.side}>
        {!entry.read && (
          <View accessible role="img" aria-label={t('alerts.history.unread')} style={styles.dot} />
        )}
        {ruleName !== undefined && !hiddenBy && (
          <IconButton
            icon="ellipsis-vertical"
            label={t('alerts.history.options', { title })}
            onPress={() => onExclude(entry)}
            style={styles.options}
          />
        )}
      </View>
    </Card>
  );
});

const DOT = 10;

const useStyles = themedStyles(({ colors, space }) => ({
  card: { flexDirection: 'row', padding: 0 },
  body: { flex: 1, gap: space.tiny, paddingVertical: space.medium, paddingLeft: space.large },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  rule: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  ruleName: { flexShrink: 1 },
  side: { width: TOUCH_TARGET, alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: space.large + space.hair,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  options: { marginTop: 'auto' },
}));
