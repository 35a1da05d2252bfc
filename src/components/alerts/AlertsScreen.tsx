import type { ReactNode } from 'react';

import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Page, PageScroll } from '@/components/ui/Page';
import { selectAlertHistory } from '@/lib/alerts/alerts-slice';
import { selectRules } from '@/lib/rules/rules-slice';
import { useAppSelector } from '@/lib/store/hooks';
import { useFrameLater } from '@/lib/use-frame-later';
import { useNow } from '@/lib/use-now';

import { AlertList } from './AlertList';
import { AlertsHeader } from './AlertsHeader';
import { AlertsOverview } from './AlertsOverview';

export function AlertsScreen(): ReactNode {
  const now = useNow();
  const history = useFrameLater(useAppSelector(selectAlertHistory));
  const hasRules = useAppSelector((state) => selectRules(state).length > 0);

  const hasContent = hasRules || history.length > 0;
  return (
    <Page>
      <AlertsHeader now={now} hasCounts={hasContent} />
      {hasContent ? (
        <AfterFirstFrame>
          <AlertList history={history} hasRules={hasRules} now={now} />
        </AfterFirstFrame>
      ) : (
        <PageScroll>
          <AlertsOverview hasRules={false} hasHistory={false} />
        </PageScroll>
      )}
    </Page>
  );
}
