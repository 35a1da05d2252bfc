import type { CommunityRequest } from '@kkachi/contract/community-request';
import { LIMITS } from '@kkachi/contract/limits';
import type { FormikProps } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Input, type InputHandle } from '@/components/ui/Input';
import type { RequestProblem } from '@/lib/boards/request-form';
import { themedStyles } from '@/theme/use-theme';

export function RequestFields({ form }: { form: FormikProps<CommunityRequest> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const address = useRef<InputHandle>(null);

  function errorOf(field: keyof CommunityRequest): string | undefined {
    const problem = form.submitCount > 0 ? (form.errors[field] as RequestProblem | undefined) : undefined;
    return problem && t(`boards.request.${problem}`, { limit: LIMITS.siteNameLength });
  }

  return (
    <Card style={styles.card}>
      <AppText size="label" color="muted">
        {t('boards.request.intro')}
      </AppText>
      <Field
        label={t('boards.request.siteName')}
        hint={t('boards.request.siteNameHint')}
        error={errorOf('siteName')}
      >
        <Input
          aria-label={t('boards.request.siteName')}
          value={form.values.siteName}
          onChangeText={form.handleChange('siteName')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => address.current?.focus()}
        />
      </Field>
      <Field
        label={t('boards.request.boardAddress')}
        hint={t('boards.request.boardAddressHint')}
        error={errorOf('boardAddress')}
      >
        <Input
          ref={address}
          aria-label={t('boards.request.boardAddress')}
          placeholder="https://"
          inputMode="url"
          value={form.values.boardAddress}
          onChangeText={form.handleChange('boardAddress')}
          enterKeyHint="send"
          onSubmitEditing={form.isSubmitting ? undefined : () => form.handleSubmit()}
        />
      </Field>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({ card: { gap: space.large } }));
