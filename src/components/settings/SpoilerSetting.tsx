import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeywordField } from '@/components/shared/KeywordField';
import { SwitchRow } from '@/components/ui/ListRow';
import { MAX_SPOILER_KEYWORDS } from '@/lib/settings/settings';
import { useSetting } from '@/lib/settings/use-setting';
import { useTheme } from '@/theme/use-theme';

export function SpoilerSetting(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [isOn, setIsOn] = useSetting('spoilerFilter');
  const [keywords, setKeywords] = useSetting('spoilerKeywords');
  return (
    <View style={isOn && { paddingBottom: space.medium }}>
      <SwitchRow
        icon="eye-off-outline"
        tone="warning"
        label={t('settings.spoilers.label')}
        hint={t('settings.spoilers.hint')}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && (
        <KeywordField
          label={t('settings.spoilers.keywords')}
          hint={t('settings.spoilers.keywordsHint')}
          tone="warning"
          keywords={keywords}
          onChange={setKeywords}
          limit={MAX_SPOILER_KEYWORDS}
        />
      )}
    </View>
  );
}
