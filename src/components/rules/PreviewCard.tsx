import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Tag } from '@/components/ui/Tag';
import { TintedSquare } from '@/components/ui/TintedSquare';
import type { RulePreview } from '@/lib/rules/preview-rule';
import type { LivePreview } from '@/lib/rules/use-rule-preview';
import { themedStyles } from '@/theme/use-theme';

import { PreviewDeals } from './PreviewDeals';

const GROUPS = ['matches', 'climbing', 'excluded'] as const;

export const PreviewCard = memo(function PreviewCard({ live }: { live: LivePreview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lack, preview, failure, retry } = live;

  if (failure) {
    return (
      <Notice
        tone="muted"
        icon="cloud-offline-outline"
        title={t(`rules.preview.${failure}`)}
        detail={t('rules.preview.canSave')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (lack) {
    return (
      <Card style={styles.prompt}>
        <TintedSquare icon="eye-outline" tone="brand" />
        <AppText size="label" color="muted" style={styles.promptText}>
          {t(`rules.preview.${lack}`)}
        </AppText>
      </Card>
    );
  }
  if (!preview) return <SkeletonRows label={t('common.loading')} count={2} />;

  return (
    <Card style={styles.card}>
      <View>
        <AppText weight="semibold">{t('rules.preview.matches', { count: preview.matches.length })}</AppText>
        <AppText size="caption" color="muted">
          {t('rules.preview.checked', { count: preview.total })}
        </AppText>
      </View>
      {preview.finds.length > 0 && (
        <View style={styles.finds}>
          {preview.finds.map((find, place) => (
            <KeywordCount key={place} {...find} />
          ))}
        </View>
      )}
      {GROUPS.map((group) => (
        <PreviewDeals key={group} group={group} deals={preview[group]} keywordIn={preview.keywordIn} />
      ))}
    </Card>
  );
});

const KeywordCount = memo(function KeywordCount({ keyword, found }: RulePreview['finds'][number]): ReactNode {
  const { t } = useTranslation();
  return <Tag tone={found > 0 ? 'brand' : 'muted'} label={t('rules.preview.finds', { keyword, found })} />;
});

const useStyles = themedStyles(({ space }) => ({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  promptText: { flex: 1 },
  card: { gap: space.medium },
  finds: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny + space.hair },
}));
