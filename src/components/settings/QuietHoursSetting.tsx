import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/ListRow';
import { moveQuietHour, QUIET_EDGES } from '@/lib/settings/move-quiet-hour';
import { useSetting } from '@/lib/settings/use-setting';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

export function QuietHoursSetting(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hours, setHours] = useSetting('quietHours');
  return (
    <View>
      <SwitchRow
        icon="moon-outline"
        label={t('settings.quietHours.label')}
        hint={t('settings.quietHours.hint')}
        isOn={hours.enabled}
        onChange={(enabled) => setHours({ ...hours, enabled })}
      />
      {hours.enabled && (
        <View style={styles.edges}>
          {QUIET_EDGES.map((edge) => (
            <View key={edge} style={styles.edge}>
              <AppText size="label" weight="semibold" color="muted">
                {t(`settings.quietHours.${edge}.label`)}
              </AppText>
              <View style={styles.stepper}>
                <IconButton
                  icon="remove"
                  color="brand"
                  label={t(`settings.quietHours.${edge}.earlier`)}
                  onPress={() => setHours(moveQuietHour(hours, edge, -1))}
                />
                <AppText weight="semibold" aria-live="polite">
                  {`${String(hours[edge]).padStart(2, '0')}:00`}
                </AppText>
                <IconButton
                  icon="add"
                  color="brand"
                  label={t(`settings.quietHours.${edge}.later`)}
                  onPress={() => setHours(moveQuietHour(hours, edge, 1))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  edges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium, paddingBottom: space.medium },
  edge: { flexGrow: 1, gap: space.tiny + space.hair },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.hair,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
}));
