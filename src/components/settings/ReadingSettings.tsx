import { SITES } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { siteLabel } from '@/lib/i18n/site-label';
import { selectStoppedTotal } from '@/lib/post/shield-slice';
import { useSetting } from '@/lib/settings/use-setting';
import { useAppSelector } from '@/lib/store/hooks';
import { themedStyles } from '@/theme/use-theme';

import { SpoilerSetting } from './SpoilerSetting';

export function ReadingSettings(): ReactNode {
  const { t } = useTranslation();
  const [adultFilter, setAdultFilter] = useSetting('adultFilter');
  return (
    <RowGroup>
      <AdBlockSetting />
      <SpoilerSetting />
      <SwitchRow
        icon="alert-circle-outline"
        tone="danger"
        label={t('settings.adult.label')}
        hint={t('settings.adult.hint')}
        isOn={adultFilter}
        onChange={setAdultFilter}
      />
    </RowGroup>
  );
}

function AdBlockSetting(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOn, setIsOn] = useSetting('adBlock');
  const [allowedIds, setAllowedIds] = useSetting('adsAllowedSiteIds');
  const count = useAppSelector(selectStoppedTotal);
  const allowedSites = SITES.filter(({ id }) => allowedIds.includes(id));
  return (
    <View>
      <SwitchRow
        icon="shield-checkmark-outline"
        tone="good"
        label={t('settings.adBlock.label')}
        hint={count > 0 ? t('settings.adBlock.stopped', { count }) : t('settings.adBlock.hint')}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && allowedSites.length > 0 && (
        <View style={styles.exceptions}>
          <AppText size="label" weight="semibold" color="muted" style={styles.heading}>
            {t('settings.adBlock.exceptions')}
          </AppText>
          {allowedSites.map(({ id }) => (
            <Chip
              key={id}
              tone="warning"
              label={siteLabel(id)}
              aria-label={t('settings.adBlock.blockAgain', { site: siteLabel(id) })}
              trailingIcon="close"
              onPress={() => setAllowedIds(allowedIds.filter((other) => other !== id))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  exceptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small, paddingBottom: space.medium },
  heading: { width: '100%' },
}));
