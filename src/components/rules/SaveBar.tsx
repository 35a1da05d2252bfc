import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useContentStyle } from '@/components/ui/use-content-style';
import { joinMeta } from '@/lib/i18n/format';
import type { LivePreview } from '@/lib/rules/use-rule-preview';
import { themedStyles } from '@/theme/use-theme';

interface SaveBarProps {
  live: LivePreview;
  refusal?: string;
  isSaving: boolean;
  onSave: () => void;
}

/** Save, under the gist of the preview: with the keyboard open, the preview itself is out of sight. */
export function SaveBar({ live: { preview, advice }, refusal, isSaving, onSave }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useContentStyle();
  const isWarning = refusal !== undefined || advice !== null;
  const gist =
    refusal ??
    joinMeta(
      advice && t(`rules.advice.brief.${advice.kind}`),
      preview && t('rules.preview.brief', { count: preview.matches.length }),
    );
  return (
    <View style={[content, styles.bar]}>
      {gist !== '' && (
        <View aria-live="polite" style={styles.gist}>
          {isWarning && <Icon name="warning" color="warning" size={14} />}
          <AppText
            size="caption"
            weight="semibold"
            color={isWarning ? 'warning' : 'muted'}
            chrome
            centered
            style={styles.gistText}
          >
            {gist}
          </AppText>
        </View>
      )}
      <Button
        label={t('rules.form.save')}
        onPress={onSave}
        busy={isSaving}
        disabled={refusal !== undefined}
        chrome
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: { gap: space.small, borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  gist: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    marginTop: -space.tiny,
  },
  gistText: { flexShrink: 1 },
}));
