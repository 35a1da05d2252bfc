import type { FeedItem } from '@kkachi/contract/feed';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { isSpoiler } from '@/lib/feed/post-filter';
import { formatCount, joinMeta } from '@/lib/i18n/format';
import type { JudgedDeal, RulePreview } from '@/lib/rules/preview-rule';
import { describeDeal, describeVerdict } from '@/lib/rules/rule-words';
import { useAppSelector } from '@/lib/store/hooks';
import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

import { DealTitle } from './DealTitle';

type Group = 'matches' | 'climbing' | 'excluded';

interface PreviewDealsProps extends Pick<RulePreview, 'keywordIn'> {
  group: Group;
  deals: JudgedDeal[];
}

interface RowProps {
  group: Group;
  deal: FeedItem;
  keyword: string | null;
  /** Why it did not match, if it did not. */
  reason: string | null;
}

const LOOKS: Record<Group, { icon: IconName; tone: Tone; shownAtFirst: number }> = {
  matches: { icon: 'checkmark-circle', tone: 'good', shownAtFirst: 3 },
  climbing: { icon: 'trending-up', tone: 'warning', shownAtFirst: 2 },
  excluded: { icon: 'remove-circle-outline', tone: 'danger', shownAtFirst: 2 },
};

const SHOWN_PER_STEP = 10;

export function PreviewDeals({ group, deals, keywordIn }: PreviewDealsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(LOOKS[group].shownAtFirst);
  const others = Math.min(deals.length - shown, SHOWN_PER_STEP);
  if (deals.length === 0) return null;

  return (
    <View style={styles.group}>
      <Divider />
      {group !== 'matches' && (
        <AppText size="caption" weight="bold" color="muted">
          {joinMeta(t(`rules.preview.${group}`), formatCount(deals.length))}
        </AppText>
      )}
      {deals.slice(0, shown).map(({ deal, verdict }, place) => (
        // Keyed by place: each keystroke brings other deals, and updating a row is cheaper than making one.
        <Row
          key={place}
          group={group}
          deal={deal}
          keyword={keywordIn(deal)}
          reason={verdict.kind === 'match' ? null : describeVerdict(verdict)}
        />
      ))}
      {others > 0 && (
        <View style={styles.more}>
          <TextButton label={t('rules.preview.more', { others })} onPress={() => setShown(shown + others)} />
        </View>
      )}
    </View>
  );
}

const Row = memo(function Row({ group, deal, keyword, reason }: RowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHidden = useAppSelector((state) => isSpoiler(deal, state.settings));
  const { icon, tone } = LOOKS[group];
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} size={18} />
      </View>
      <View style={styles.words}>
        {isHidden ? (
          <AppText size="label" color="muted">
            {t('alerts.hidden.spoiler')}
          </AppText>
        ) : (
          <DealTitle size="label" title={deal.title} keyword={keyword} />
        )}
        <AppText size="caption" weight={reason ? 'semibold' : 'regular'} color={reason ? tone : 'muted'}>
          {reason ?? describeDeal(deal)}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ space, type }) => ({
  group: { gap: space.medium },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.small },
  icon: { minHeight: type('label').lineHeight, justifyContent: 'center' },
  words: { flex: 1, gap: space.hair },
  more: { marginTop: -space.medium },
}));
