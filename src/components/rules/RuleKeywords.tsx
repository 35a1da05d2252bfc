import { LIMITS } from '@kkachi/contract/limits';
import type { FormikHelpers } from 'formik';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeywordField } from '@/components/shared/KeywordField';
import { enterKeywords } from '@/lib/rules/keyword-entry';
import type { RuleForm } from '@/lib/rules/rule-form';

import type { FieldScroll } from './use-field-scroll';
import { WordChips } from './WordChips';

interface RuleKeywordsProps extends Pick<FormikHelpers<RuleForm>, 'setFieldValue'> {
  list: 'include' | 'exclude';
  keywords: string[];
  suggestions?: string[];
  error?: string;
  scroll: FieldScroll;
}

export const RuleKeywords = memo(function RuleKeywords({
  list,
  keywords,
  suggestions = [],
  error,
  scroll,
  setFieldValue,
}: RuleKeywordsProps): ReactNode {
  const { t } = useTranslation();
  const name = `${list}Keywords` as const;
  const setKeywords = useCallback((next: string[]) => void setFieldValue(name, next), [name, setFieldValue]);
  const withWord = (word: string): string[] => enterKeywords(keywords, word, LIMITS.keywordsPerList).keywords;

  return (
    <View {...scroll.track(name)}>
      <KeywordField
        label={t(`rules.form.${list}`)}
        hint={list === 'include' ? t('rules.form.includeHint') : undefined}
        tone={list === 'include' ? 'brand' : 'danger'}
        limit={LIMITS.keywordsPerList}
        keywords={keywords}
        error={error}
        onChange={setKeywords}
        onDraftChange={(draft) => void setFieldValue(`${list}Draft`, draft)}
        onFocus={() => scroll.reveal(name)}
      />
      <WordChips
        words={suggestions.filter((word) => withWord(word).length > keywords.length)}
        icon="add"
        tone="muted"
        describe={(keyword) => t('rules.form.addSuggestion', { keyword })}
        onPick={(word) => setKeywords(withWord(word))}
      />
    </View>
  );
});
