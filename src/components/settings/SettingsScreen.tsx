import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { KeyboardPage } from '@/components/ui/KeyboardPage';
import { ListRow } from '@/components/ui/ListRow';
import { PageScroll } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { AppearanceControls } from './AppearanceControls';
import { DataSettings } from './DataSettings';
import { PermissionRow } from './PermissionRow';
import { QuietHoursSetting } from './QuietHoursSetting';
import { ReadingSettings } from './ReadingSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <KeyboardPage>
      <HeaderBand title={t('common.tabs.settings')} subtitle={t('settings.subtitle')} />

      <PageScroll>
        <SectionTitle title={t('settings.sections.appearance')} />
        <Card>
          <AppearanceControls />
        </Card>

        <SectionTitle title={t('settings.sections.reading')} />
        <ReadingSettings />

        <SectionTitle title={t('settings.sections.alerts')} />
        <RowGroup>
          <PermissionRow />
          <QuietHoursSetting />
        </RowGroup>

        <SectionTitle title={t('settings.sections.data')} />
        <DataSettings />

        <RowGroup>
          <ListRow
            icon="information-circle-outline"
            label={t('settings.about.label')}
            hint={t('settings.about.hint')}
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </PageScroll>
    </KeyboardPage>
  );
}
