import type { CommunityRequest } from '@kkachi/contract/community-request';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { LeaveGuard } from '@/components/shared/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/Page';
import { findRequestProblems, toRequest } from '@/lib/boards/request-form';
import { troubleOf } from '@/lib/feed/trouble';
import { goBack } from '@/lib/go-back';
import { useRequestCommunityMutation } from '@/lib/relay/community-requests';

import { RequestFields } from './RequestFields';

export function RequestScreen({ siteName }: { siteName: string }): ReactNode {
  const { t } = useTranslation();
  const [send, { isSuccess, error }] = useRequestCommunityMutation();
  const form = useFormik<CommunityRequest>({
    initialValues: { siteName, boardAddress: '' },
    validate: findRequestProblems,
    onSubmit: (typed) => send(toRequest(typed)),
  });

  return (
    <KeyboardPage>
      <BackHeader title={t('boards.request.title')} />
      <PageScroll>
        {isSuccess ? (
          <EmptyState
            icon="checkmark"
            tone="good"
            title={t('boards.request.sent.title')}
            message={t('boards.request.sent.message', { site: form.values.siteName.trim() })}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        ) : (
          <>
            <RequestFields form={form} />
            {error && (
              <Notice
                tone="warning"
                icon="alert-circle-outline"
                title={t('boards.request.failed')}
                detail={t(`boards.request.reasons.${troubleOf(error.code)}`)}
              />
            )}
            <Button label={t('boards.request.send')} busy={form.isSubmitting} onPress={form.handleSubmit} />
          </>
        )}
      </PageScroll>
      <LeaveGuard hasChanges={form.dirty && !isSuccess} />
    </KeyboardPage>
  );
}
