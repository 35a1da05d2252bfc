import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBand } from '@/components/ui/HeaderBand';

export default function BoardsRoute(): ReactNode {
  const { t } = useTranslation();
  return <HeaderBand title={t('common.tabs.boards')} />;
}
