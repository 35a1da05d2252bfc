import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { AlertRule } from '@/lib/rules/alert-rule';
import { canNeverFire } from '@/lib/rules/rule-advice';
import { describeSources } from '@/lib/rules/rule-words';
import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/use-theme';

interface RuleStatusProps {
  rule: AlertRule;
  failingSources: readonly string[];
}

const SYNC_LOOKS: Record<AlertRule['syncState'], { icon: IconName; tone: Tone }> = {
  synced: { icon: 'checkmark', tone: 'muted' },
  pending: { icon: 'sync-outline', tone: 'brand' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** Where a rule is watching, and whatever keeps it from alerting as it should. */
export function RuleStatus({ rule, failingSources }: RuleStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const failing = rule.sourceBoardIds.filter((id) => failingSources.includes(id));
  return (
    <>
      <View style={styles.sources}>
        <AppText size="caption" color="muted" style={styles.text}>
          {describeSources(rule.sourceBoardIds)}
        </AppText>
        {(rule.enabled || rule.syncState !== 'synced') && (
          <Line {...SYNC_LOOKS[rule.syncState]} text={t(`rules.status.${rule.syncState}`)} />
        )}
      </View>
      {rule.enabled && canNeverFire(rule) && (
        <Line icon="warning" tone="warning" text={t('rules.status.neverFires')} />
      )}
      {rule.enabled && failing.length > 0 && (
        <Line
          icon="warning"
          tone="warning"
          text={t('rules.status.failing', { sources: describeSources(failing) })}
        />
      )}
    </>
  );
}

function Line({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} size="caption" />
      </View>
      <AppText
        size="caption"
        weight={tone === 'muted' ? 'regular' : 'semibold'}
        color={tone}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ space, type }) => ({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small, rowGap: space.tiny },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-start', gap: space.tiny },
  icon: { minHeight: type('caption').lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
}));
