import type { FeedItem } from '@kkachi/contract/feed';
import { isInAlertWindow } from '@kkachi/contract/match';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { selectSeenAlertIds } from '@/lib/alerts/alerts-slice';
import { showAlertsTab } from '@/lib/alerts/show-alerts-tab';
import { explainRule, type Explanation } from '@/lib/rules/explain-rule';
import { openRule, openRuleLike } from '@/lib/rules/open-editor';
import { ruleLabel } from '@/lib/rules/rule-words';
import { selectRules } from '@/lib/rules/rules-slice';
import { useSetting } from '@/lib/settings/use-setting';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/use-now';
import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

interface WhyNoAlertProps {
  post: FeedItem;
  /** Closes the sheet that holds this, just before another screen opens. */
  onLeave: () => void;
}

const LOOKS: Record<Explanation['kind'], { icon: IconName; tone: Tone }> = {
  alerted: { icon: 'checkmark-circle-outline', tone: 'good' },
  match: { icon: 'checkmark-circle-outline', tone: 'good' },
  belowUpvotes: { icon: 'trending-up', tone: 'warning' },
  belowComments: { icon: 'trending-up', tone: 'warning' },
  unsynced: { icon: 'cloud-offline-outline', tone: 'warning' },
  off: { icon: 'notifications-off-outline', tone: 'warning' },
  excluded: { icon: 'remove-circle-outline', tone: 'danger' },
  adult: { icon: 'eye-off-outline', tone: 'danger' },
  noKeyword: { icon: 'search-outline', tone: 'muted' },
  otherSource: { icon: 'albums-outline', tone: 'muted' },
  tooOld: { icon: 'time-outline', tone: 'muted' },
};

/** What each rule makes of one deal. */
export function WhyNoAlert({ post, onLeave }: WhyNoAlertProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rules = useAppSelector(selectRules);
  const seenIds = useAppSelector(selectSeenAlertIds);
  const [adultFilter] = useSetting('adultFilter');
  const now = useNow();

  function leaveFor(open: () => void): void {
    onLeave();
    open();
  }

  if (rules.length === 0) {
    return (
      <View style={styles.empty}>
        <Notice tone="muted" icon="notifications-off-outline" title={t('rules.why.noRules')} />
        <Button label={t('rules.likeThis')} onPress={() => leaveFor(() => openRuleLike(post))} />
      </View>
    );
  }

  return (
    <View>
      {!isInAlertWindow(post.postedAt, now) && (
        <Notice tone="muted" icon="time-outline" title={t('rules.why.closed')} />
      )}
      {rules.map((rule) => {
        const { kind, text } = explainRule(rule, post, { adultFilter, seenIds, now });
        return (
          <ListRow
            key={rule.id}
            {...LOOKS[kind]}
            label={ruleLabel(rule)}
            hint={text}
            onPress={() => leaveFor(kind === 'off' ? showAlertsTab : () => openRule(rule.id))}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  empty: { gap: space.large, paddingTop: space.small },
}));
