import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Advice } from '@/lib/rules/rule-advice';

export function AdviceNotice({ advice }: { advice: Advice }): ReactNode {
  const { t } = useTranslation();
  const detail =
    'keyword' in advice
      ? t('rules.advice.blockedDetail', { ...advice })
      : t(advice.kind === 'outOfReach' ? 'rules.advice.outOfReachDetail' : 'rules.advice.narrowDetail');
  return (
    <Notice tone="warning" icon="warning-outline" title={t(`rules.advice.${advice.kind}`)} detail={detail} />
  );
}
