import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleCard } from '@/components/rules/RuleCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { useToast } from '@/components/ui/Toast';
import { sendTestAlert } from '@/lib/alerts/check-for-alerts';
import { report } from '@/lib/report';
import { selectRules } from '@/lib/rules/rules-slice';
import { useFailingSources } from '@/lib/rules/use-failing-sources';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { themedStyles } from '@/theme/use-theme';

const SHOWN_WHEN_FOLDED = 3;

/** The rules. Many of them fold while there is a history, which they would push screens away. */
export function RulesSection({ hasHistory }: { hasHistory: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const rules = useAppSelector(selectRules);
  const failingSources = useFailingSources();
  const [isUnfolded, setUnfolded] = useState(false);
  const folded = rules.filter(({ syncState }, place) => place < SHOWN_WHEN_FOLDED || syncState === 'failed');
  const canFold = hasHistory && rules.length > folded.length + 1;

  async function sendTest(): Promise<void> {
    try {
      await dispatch(sendTestAlert());
      showToast({ message: t('alerts.test.sent') });
    } catch (error) {
      report('Could not send a test alert', error);
      showToast({ message: t('alerts.test.failed') });
    }
  }

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('alerts.rules.title')}
        action={{ label: t('alerts.test.send'), onPress: () => void sendTest() }}
      />
      <View style={styles.cards}>
        {(canFold && !isUnfolded ? folded : rules).map((rule) => (
          <RuleCard key={rule.id} rule={rule} failingSources={failingSources} />
        ))}
      </View>
      {canFold && (
        <TextButton
          label={
            isUnfolded ? t('alerts.rules.showFewer') : t('alerts.rules.showAll', { total: rules.length })
          }
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // The title is as tall as its button, which is space enough above it.
  section: { marginTop: -space.small },
  cards: { gap: space.medium },
}));
