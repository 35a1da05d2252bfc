import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '@/components/ui/Segments';
import { THEME_CHOICES } from '@/lib/settings/settings';
import { useSetting } from '@/lib/settings/use-setting';
import { useShownAhead } from '@/lib/use-shown-ahead';
import { useTheme } from '@/theme/use-theme';

import { TextSizeControl } from './TextSizeControl';

/** Theme and text size, as Settings and the Post view both offer them. */
export function AppearanceControls(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [theme, setTheme] = useShownAhead(...useSetting('theme'));
  const [textScale, setTextScale] = useSetting('textScale');
  const options = THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }));
  return (
    <View style={{ gap: space.large }}>
      <Segments label={t('settings.theme.label')} options={options} value={theme} onChange={setTheme} />
      <TextSizeControl value={textScale} onChange={setTextScale} />
    </View>
  );
}
