import { LIMITS } from '@kkachi/contract/limits';
import type { RuleConditions, RuleProblems } from '@kkachi/contract/rule';
import type { FormikProps } from 'formik';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeywordField } from '@/components/shared/KeywordField';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { enterKeywords } from '@/lib/rules/keyword-entry';
import type { RuleForm } from '@/lib/rules/rule-form';
import { describeProblem } from '@/lib/rules/rule-words';
import type { LivePreview } from '@/lib/rules/use-rule-preview';
import { themedStyles } from '@/theme/use-theme';

import { SourcePicker } from './SourcePicker';
import type { FieldScroll } from './use-field-scroll';
import { WordChips } from './WordChips';

interface RuleFieldsProps {
  form: FormikProps<RuleForm>;
  live: LivePreview;
  scroll: FieldScroll;
  suggestions: string[];
}

const LIMIT = LIMITS.keywordsPerList;

export function RuleFields({ form, live, scroll, suggestions }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { values, setFieldValue } = form;
  const setSources = useCallback(
    (ids: string[]) => void setFieldValue('sourceBoardIds', ids),
    [setFieldValue],
  );
  const withWord = (word: string): string[] => enterKeywords(values.includeKeywords, word, LIMIT).keywords;

  function errorOf(name: keyof RuleConditions): string | undefined {
    const problem = (form.errors as RuleProblems)[name];
    return problem && (form.submitCount > 0 || form.touched[name]) ? describeProblem(problem) : undefined;
  }

  function keywordField(list: 'include' | 'exclude'): ReactNode {
    const name = `${list}Keywords` as const;
    return (
      <KeywordField
        label={t(`rules.form.${list}`)}
        hint={list === 'include' ? t('rules.form.includeHint') : undefined}
        tone={list === 'include' ? 'brand' : 'danger'}
        limit={LIMIT}
        keywords={values[name]}
        error={errorOf(name)}
        onChange={(keywords) => void setFieldValue(name, keywords)}
        onDraftChange={(draft) => void setFieldValue(`${list}Draft`, draft)}
        onFocus={() => scroll.reveal(name)}
      />
    );
  }

  function minimumField(name: 'minUpvotes' | 'minComments'): ReactNode {
    const minimum = live.conditions[name];
    const hint =
      minimum && live.preview
        ? t('rules.form.reach', { minimum, count: live.preview.reach[name] })
        : undefined;
    return (
      <Field label={t(`rules.form.${name}`)} hint={hint} error={errorOf(name)} style={styles.minimum}>
        <Input
          aria-label={t(`rules.form.${name}`)}
          placeholder={t('rules.form.noMinimum')}
          inputMode="numeric"
          enterKeyHint="done"
          value={values[name]}
          onChangeText={(text) => void setFieldValue(name, text)}
          onFocus={() => scroll.reveal('minUpvotes')}
          onBlur={() => void form.setFieldTouched(name)}
        />
      </Field>
    );
  }

  return (
    <Card style={styles.card}>
      <View {...scroll.track('includeKeywords')}>
        {keywordField('include')}
        <WordChips
          words={suggestions.filter((word) => withWord(word).length > values.includeKeywords.length)}
          icon="add"
          tone="muted"
          describe={(keyword) => t('rules.form.addSuggestion', { keyword })}
          onPick={(word) => void setFieldValue('includeKeywords', withWord(word))}
        />
      </View>
      <View {...scroll.track('excludeKeywords')}>{keywordField('exclude')}</View>
      <View {...scroll.track('minUpvotes')} style={styles.minimums}>
        {minimumField('minUpvotes')}
        {minimumField('minComments')}
      </View>
      <View {...scroll.track('sourceBoardIds')} style={styles.sources}>
        <SourcePicker
          chosen={values.sourceBoardIds}
          onChange={setSources}
          error={errorOf('sourceBoardIds')}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space, crowded }) => ({
  card: { gap: space.medium, paddingBottom: space.medium },
  minimums: { flexDirection: crowded ? 'column' : 'row', gap: space.medium },
  minimum: crowded ? {} : { flex: 1 },
  // Its heading is as tall as a touch target already.
  sources: { marginTop: -space.small },
}));
