import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page, PageScroll } from '@/components/ui/Page';

/** A whole screen that says why the app cannot go on, and how to get out. */
export function DeadEnd(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <HeaderBand title={t('common.appName')} />
      <PageScroll>
        <EmptyState {...props} />
      </PageScroll>
    </Page>
  );
}
