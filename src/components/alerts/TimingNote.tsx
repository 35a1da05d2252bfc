import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/use-theme';

const CASES = [
  { name: 'open', icon: 'flash-outline', tone: 'good' },
  { name: 'android', icon: 'logo-android', tone: 'warning' },
  { name: 'ios', icon: 'logo-apple', tone: 'warning' },
  { name: 'web', icon: 'globe-outline', tone: 'brand' },
] as const;

/** How soon a closed app hears: in one sentence, and in full on a sheet. */
export function TimingNote(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.note}>
        <Icon name="time-outline" size={18} />
        <AppText size="caption" color="muted" style={styles.text}>
          {t('alerts.timing.brief')}{' '}
          <TextSpan weight="bold" color="brand">
            {t('alerts.timing.more')}
          </TextSpan>
        </AppText>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        title={t('alerts.timing.title')}
        subtitle={t('alerts.timing.why')}
        closeLabel={t('common.close')}
      >
        {CASES.filter(({ name }) => name !== 'web' || Platform.OS === 'web').map(({ name, ...look }) => (
          <ListRow
            key={name}
            {...look}
            label={t(`alerts.timing.${name}`)}
            hint={t(`alerts.timing.${name}Detail`)}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.small, paddingHorizontal: space.tiny },
  text: { flex: 1 },
}));
