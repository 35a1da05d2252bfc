import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBand, type HeaderBandProps } from '@/components/ui/HeaderBand';
import { goBack } from '@/lib/go-back';

/** The header of a screen that was opened from another. */
export function BackHeader(props: Omit<HeaderBandProps, 'back'>): ReactNode {
  const { t } = useTranslation();
  return <HeaderBand back={{ label: t('common.back'), onPress: goBack }} {...props} />;
}
