import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Page, PageScroll } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { LICENCES } from '@/lib/settings/about.generated';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Page>
      <BackHeader title={t('settings.about.licences')} />
      <PageScroll>
        <RowGroup>
          {LICENCES.map((entry) => (
            <ListRow
              key={entry.name}
              label={entry.name}
              hint={entry.licence}
              onPress={entry.text ? () => setShown(entry) : undefined}
            />
          ))}
        </RowGroup>
      </PageScroll>
      {shown && (
        <Dialog title={shown.name} dismiss={{ label: t('common.close'), onPress: () => setShown(null) }}>
          <AppText size="caption" selectable>
            {shown.text}
          </AppText>
        </Dialog>
      )}
    </Page>
  );
}
