import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Tag } from '@/components/ui/Tag';
import { TintedSquare } from '@/components/ui/TintedSquare';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import type { AlertRule } from '@/lib/rules/alert-rule';
import { openRule } from '@/lib/rules/open-editor';
import { ruleLabel, ruleName } from '@/lib/rules/rule-words';
import { ruleChanged } from '@/lib/rules/rules-slice';
import { useAppDispatch } from '@/lib/store/hooks';
import { useShownAhead } from '@/lib/use-shown-ahead';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { RuleStatus } from './RuleStatus';
import { useDeleteRule } from './use-delete-rule';

interface RuleCardProps {
  rule: AlertRule;
  failingSources: readonly string[];
}

export const RuleCard = memo(function RuleCard({ rule, failingSources }: RuleCardProps): ReactNode {
  const { t } = useTranslation();
  const { crowded } = useTheme();
  const styles = useStyles();
  const deleteRule = useDeleteRule();
  const look = rule.includeKeywords.length > 0 ? LOOKS.keywords : LOOKS.popular;

  return (
    <SwipeToRemove itemId={rule.id} onRemove={() => deleteRule(rule)}>
      <Card style={styles.card}>
        <Touchable
          accessibilityHint={t('rules.edit')}
          accessibilityActions={[{ name: 'delete', label: t('rules.delete') }]}
          onAccessibilityAction={() => deleteRule(rule)}
          onPress={() => openRule(rule.id)}
          style={styles.body}
        >
          {!crowded && <TintedSquare icon={look.icon} tone={rule.enabled ? look.tone : 'muted'} />}
          <View style={styles.words}>
            <AppText weight="semibold" color={rule.enabled ? 'text' : 'muted'}>
              {ruleName(rule)}
            </AppText>
            <Conditions rule={rule} />

            <RuleStatus rule={rule} failingSources={failingSources} />
          </View>
        </Touchable>
        <View style={styles.toggle}>
          <RuleSwitch rule={rule} />
        </View>
      </Card>
    </SwipeToRemove>
  );
});

function RuleSwitch({ rule }: Pick<RuleCardProps, 'rule'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOn, setOn] = useShownAhead(rule.enabled, (enabled) =>
    dispatch(ruleChanged({ id: rule.id, enabled })),
  );
  return <Toggle label={t('rules.switchNamed', { name: ruleLabel(rule) })} isOn={isOn} onChange={setOn} />;
}

const LOOKS = {
  keywords: { icon: 'pricetag-outline', tone: 'hot' },
  popular: { icon: 'flame-outline', tone: 'warning' },
} as const;

function Conditions({ rule }: Pick<RuleCardProps, 'rule'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { minUpvotes, minComments, excludeKeywords, enabled } = rule;
  if (minUpvotes === null && minComments === null && excludeKeywords.length === 0) return null;
  return (
    <View style={styles.tags}>
      {minUpvotes !== null && (
        <Tag tone={enabled ? 'hot' : 'muted'} label={t('rules.upvotesTag', { minimum: minUpvotes })} />
      )}
      {minComments !== null && (
        <Tag tone={enabled ? 'brand' : 'muted'} label={t('rules.commentsTag', { minimum: minComments })} />
      )}
      {excludeKeywords.length > 0 && (
        <Tag
          tone={enabled ? 'danger' : 'muted'}
          label={t('rules.excludeTag', { keywords: excludeKeywords.join(', ') })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', padding: 0 },
  body: { flex: 1, flexDirection: 'row', gap: space.medium, padding: space.large, paddingRight: space.small },
  words: { flex: 1, gap: space.tiny + space.hair },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny + space.hair },
  toggle: { paddingTop: space.small, paddingRight: space.large },
}));
