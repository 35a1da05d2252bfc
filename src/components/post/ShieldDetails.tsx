import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { siteLabel } from '@/lib/i18n/site-label';
import { siteAt } from '@/lib/post/addresses';
import type { Visit } from '@/lib/post/session/session';
import type { ShieldState } from '@/lib/post/shield-state';
import { useSetting } from '@/lib/settings/use-setting';
import { RADIUS } from '@/theme/measures';
import { tintOf } from '@/theme/palette';
import { themedStyles, useTheme } from '@/theme/use-theme';

import { SHIELD_LOOKS } from './shield-look';
import { StoppedHosts } from './StoppedHosts';

interface ShieldDetailsProps {
  state: ShieldState;
  visit: Visit;
}

export function ShieldDetails({ state, visit: { url, stopped } }: ShieldDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [, setAdBlock] = useSetting('adBlock');
  const [allowedIds, setAllowedIds] = useSetting('adsAllowedSiteIds');
  const { icon, tone } = SHIELD_LOOKS[state];
  const site = siteAt(url);
  const isClean = state === 'blocking' && stopped.total === 0;

  return (
    <View style={styles.details}>
      <View style={[styles.summary, { backgroundColor: colors[tintOf(tone)] }]}>
        <Icon name={icon} color={tone} size={32} />
        <View style={styles.words}>
          <AppText weight="bold" color={tone}>
            {t(`post.shield.${state}`, { count: stopped.total })}
          </AppText>
          <AppText size="caption" color={tone}>
            {t(`post.shield.detail.${isClean ? 'clean' : state}`)}
          </AppText>
        </View>
      </View>
      {state === 'off' && (
        <Button label={t('post.shield.turnOn')} onPress={() => setAdBlock(true)} style={styles.turnOn} />
      )}
      {state !== 'off' && site && (
        <SwitchRow
          label={t('post.shield.allow', { site: siteLabel(site.id) })}
          hint={t('post.shield.allowHint')}
          isOn={state === 'allowedHere'}
          onChange={(isAllowed) =>
            setAllowedIds(isAllowed ? [...allowedIds, site.id] : allowedIds.filter((id) => id !== site.id))
          }
        />
      )}
      {stopped.total > 0 && <StoppedHosts {...stopped} />}
    </View>
  );
}

const useStyles = themedStyles(({ space, crowded }) => ({
  details: { gap: space.tiny, paddingTop: space.tiny },
  summary: {
    flexDirection: crowded ? 'column' : 'row',
    alignItems: crowded ? 'stretch' : 'center',
    gap: crowded ? space.small : space.medium,
    padding: space.large,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1, gap: space.hair },
  turnOn: { marginTop: space.medium },
}));
