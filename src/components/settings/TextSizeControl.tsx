import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StepSlider } from '@/components/ui/StepSlider';
import { Touchable } from '@/components/ui/Touchable';
import { hapticTick } from '@/lib/haptic-tick';
import { TEXT_SCALES, type TextScale } from '@/lib/settings/settings';
import { useShownAhead } from '@/lib/use-shown-ahead';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

interface TextSizeControlProps {
  value: TextScale;
  onChange: (value: TextScale) => void;
}

interface LetterButtonProps {
  label: string;
  fontSize: number;
  disabled: boolean;
  onPress: () => void;
}

export function TextSizeControl({ value, onChange }: TextSizeControlProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, choose] = useShownAhead(value, onChange);
  const step = TEXT_SCALES.indexOf(shown);
  const percent = `${Math.round(shown * 100)}%`;

  function moveTo(nextStep: number): void {
    const next = TEXT_SCALES[nextStep];
    if (next === undefined || next === shown) return;
    hapticTick();
    choose(next);
  }

  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <AppText weight="semibold" style={styles.title}>
          {t('settings.textSize.label')}
        </AppText>
        <AppText size="caption" color="muted" aria-live="polite">
          {percent}
        </AppText>
      </View>
      <View style={styles.row}>
        <LetterButton
          label={t('settings.textSize.smaller')}
          fontSize={13}
          disabled={step === 0}
          onPress={() => moveTo(step - 1)}
        />
        <StepSlider
          label={t('settings.textSize.label')}
          valueText={percent}
          steps={TEXT_SCALES.length}
          step={step}
          onChange={moveTo}
        />
        <LetterButton
          label={t('settings.textSize.larger')}
          fontSize={22}
          disabled={step === TEXT_SCALES.length - 1}
          onPress={() => moveTo(step + 1)}
        />
      </View>
      <View style={styles.sample}>
        <AppText>{t('settings.textSize.sample')}</AppText>
      </View>
    </View>
  );
}

/** Its size is fixed, so that the slider between the two does not shift under a finger. */
function LetterButton({ label, fontSize, disabled, onPress }: LetterButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.letter}>
      <AppText weight="bold" color={disabled ? 'track' : 'text'} style={{ fontSize, lineHeight: 30 }}>
        {t('settings.textSize.letter')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  control: { gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  title: { flex: 1 },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  sample: {
    marginTop: space.tiny,
    padding: space.medium,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
}));
