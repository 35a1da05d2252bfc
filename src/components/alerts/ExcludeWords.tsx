import { LIMITS } from '@kkachi/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WordChips } from '@/components/rules/WordChips';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { useToast } from '@/components/ui/Toast';
import type { AlertEvent } from '@/lib/alerts/alert-event';
import { openRule } from '@/lib/rules/open-editor';
import { ruleLabel, ruleName } from '@/lib/rules/rule-words';
import { ruleChanged, selectRule } from '@/lib/rules/rules-slice';
import { wordsToExclude } from '@/lib/rules/title-words';
import { useAppSelector, useAppStore } from '@/lib/store/hooks';
import { themedStyles } from '@/theme/use-theme';

interface ExcludeWordsProps {
  entry: AlertEvent;
  onDone: () => void;
}

/** Offers the words of an unwanted alert's title, to add one to its rule's exclusions. */
export function ExcludeWords({ entry: { ruleId, title }, onDone }: ExcludeWordsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const showToast = useToast();
  const rule = useAppSelector((state) => selectRule(state, ruleId));
  if (!rule) return null;

  const isFull = rule.excludeKeywords.length >= LIMITS.keywordsPerList;
  const words = isFull ? [] : wordsToExclude(title, rule);
  const whyNone = isFull
    ? t('alerts.exclude.full', { limit: LIMITS.keywordsPerList })
    : t('alerts.exclude.noWords');

  function setExcluded(word: string, isExcluded: boolean): void {
    const others =
      selectRule(store.getState(), ruleId)?.excludeKeywords.filter((other) => other !== word) ?? [];
    store.dispatch(ruleChanged({ id: ruleId, excludeKeywords: isExcluded ? [...others, word] : others }));
  }

  function exclude(word: string): void {
    setExcluded(word, true);
    onDone();
    showToast({
      message: t('alerts.exclude.done', { word }),
      action: { label: t('common.undo'), onPress: () => setExcluded(word, false) },
    });
  }

  function edit(): void {
    onDone();
    openRule(ruleId);
  }

  return (
    <View style={styles.content}>
      <AppText size="label" color="muted">
        {words.length > 0 ? t('alerts.exclude.message', { rule: ruleName(rule) }) : whyNone}
      </AppText>
      <WordChips
        words={words}
        icon="remove"
        tone="danger"
        describe={(word) => t('alerts.exclude.word', { word })}
        onPick={exclude}
      />
      <Divider />
      <ListRow icon="create-outline" label={t('rules.edit')} hint={ruleLabel(rule)} onPress={edit} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ content: { gap: space.small } }));
