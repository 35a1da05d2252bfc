import type { RuleConditions, RuleProblems } from '@kkachi/contract/rule';
import type { FormikProps } from 'formik';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { isHalfTypedNumber, type RuleForm } from '@/lib/rules/rule-form';
import { describeProblem } from '@/lib/rules/rule-words';
import type { LivePreview } from '@/lib/rules/use-rule-preview';
import { themedStyles } from '@/theme/use-theme';

import { MinimumField } from './MinimumField';
import { RuleKeywords } from './RuleKeywords';
import { SourcePicker } from './SourcePicker';
import type { FieldScroll } from './use-field-scroll';

interface RuleFieldsProps {
  form: FormikProps<RuleForm>;
  problems: RuleProblems;
  live: LivePreview;
  scroll: FieldScroll;
  suggestions?: string[];
}

/** Each field is memoised, so that a keystroke draws only its own again. */
export function RuleFields({ form, problems, live, scroll, suggestions }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { values, setFieldValue, submitCount } = form;
  const shared = { scroll, setFieldValue };
  const setSources = useCallback(
    (ids: string[]) => void setFieldValue('sourceBoardIds', ids),
    [setFieldValue],
  );

  function errorOf(name: keyof RuleConditions, isDueBeforeSave = false): string | undefined {
    const problem = problems[name];
    return problem && (submitCount > 0 || isDueBeforeSave) ? describeProblem(problem) : undefined;
  }

  function minimumField(name: 'minUpvotes' | 'minComments'): ReactNode {
    const [text, minimum, count] = [values[name], live.conditions[name], live.preview?.reach[name]];
    const hint = minimum && count !== undefined ? t('rules.form.reach', { minimum, count }) : undefined;
    return (
      <MinimumField
        name={name}
        text={text}
        hint={hint}
        error={errorOf(name, !isHalfTypedNumber(text))}
        {...shared}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <RuleKeywords
        list="include"
        keywords={values.includeKeywords}
        suggestions={suggestions}
        error={errorOf('includeKeywords')}
        {...shared}
      />
      <RuleKeywords
        list="exclude"
        keywords={values.excludeKeywords}
        error={errorOf('excludeKeywords')}
        {...shared}
      />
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
  // Its heading is as tall as a touch target already.
  sources: { marginTop: -space.small },
}));
