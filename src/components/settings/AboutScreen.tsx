import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page, PageScroll } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { APP_VERSION } from '@/lib/settings/about.generated';
import { themedStyles } from '@/theme/use-theme';

const RELAY_FACTS = [
  { name: 'id', icon: 'finger-print-outline', tone: 'brand' },
  { name: 'rules', icon: 'pricetag-outline', tone: 'hot' },
  { name: 'requests', icon: 'mail-outline', tone: 'warning' },
  { name: 'never', icon: 'lock-closed-outline', tone: 'good' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Page>
      <BackHeader title={t('settings.about.label')} />
      <PageScroll>
        <Card style={styles.identity}>
          <Image
            source={require('@/assets/images/icon.png')}
            accessibilityLabel={t('settings.about.mark')}
            style={styles.icon}
          />
          <AppText size="display" weight="bold">
            {t('common.appName')}
          </AppText>
          <AppText size="label" color="muted" centered>
            {t('settings.about.tagline')}
          </AppText>
          <Tag tone="brand" label={t('settings.about.version', { version: APP_VERSION })} />
        </Card>

        <SectionTitle title={t('settings.about.relayKnows')} />
        <RowGroup>
          {RELAY_FACTS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              label={t(`settings.about.${name}.label`)}
              hint={t(`settings.about.${name}.hint`)}
            />
          ))}
        </RowGroup>

        <RowGroup>
          <ListRow
            icon="document-text-outline"
            label={t('settings.about.licences')}
            onPress={() => router.navigate('/licences')}
          />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}

const useStyles = themedStyles(({ space, fit }) => ({
  identity: { alignItems: 'center', gap: space.small, paddingVertical: space.wide },
  icon: { width: fit(84), height: fit(84), borderRadius: fit(20) },
}));
