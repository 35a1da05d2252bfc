import type { FormikHelpers } from 'formik';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import type { RuleForm } from '@/lib/rules/rule-form';
import { themedStyles } from '@/theme/use-theme';

import type { FieldScroll } from './use-field-scroll';

interface MinimumFieldProps extends Pick<FormikHelpers<RuleForm>, 'setFieldValue'> {
  name: 'minUpvotes' | 'minComments';
  text: string;
  hint?: string;
  error?: string;
  scroll: FieldScroll;
}

export const MinimumField = memo(function MinimumField({
  name,
  text,
  hint,
  error,
  scroll,
  setFieldValue,
}: MinimumFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`rules.form.${name}`);
  return (
    <Field label={label} hint={hint} error={error} style={styles.field}>
      <Input
        aria-label={label}
        placeholder={t('rules.form.noMinimum')}
        inputMode="numeric"
        enterKeyHint="done"
        value={text}
        onChangeText={(typed) => void setFieldValue(name, typed)}
        onFocus={() => scroll.reveal('minUpvotes')}
      />
    </Field>
  );
});

const useStyles = themedStyles(({ crowded }) => ({ field: crowded ? {} : { flex: 1 } }));
