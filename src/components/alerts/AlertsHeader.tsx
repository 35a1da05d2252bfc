import { LIMITS } from '@kkachi/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { HeaderBand, HeaderButton } from '@/components/ui/HeaderBand';
import { formatTimeAgo } from '@/lib/i18n/format';
import { openNewRule } from '@/lib/rules/open-editor';
import { selectActiveRuleCount, selectAreRulesFull } from '@/lib/rules/rules-slice';
import { useAppSelector } from '@/lib/store/hooks';

import { CountTiles } from './CountTiles';

interface AlertsHeaderProps {
  now: number;
  hasCounts: boolean;
}

export function AlertsHeader({ now, hasCounts }: AlertsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWatching = useAppSelector((state) => selectActiveRuleCount(state) > 0);
  const lastCheckedAt = useAppSelector((state) => state.push.lastCheckedAt);
  const isFull = useAppSelector(selectAreRulesFull);
  const [isRefusing, setRefusing] = useState(false);
  const checked = lastCheckedAt
    ? t('alerts.lastChecked', { when: formatTimeAgo(lastCheckedAt, now) })
    : t('alerts.neverChecked');

  return (
    <>
      <HeaderBand
        title={t('common.tabs.alerts')}
        subtitle={isWatching ? checked : t('alerts.tagline')}
        actions={
          <HeaderButton
            icon="add"
            label={t('rules.create')}
            onPress={() => (isFull ? setRefusing(true) : openNewRule())}
          />
        }
      >
        {hasCounts && <CountTiles now={now} />}
      </HeaderBand>
      {isRefusing && (
        <Dialog
          title={t('rules.full', { limit: LIMITS.rulesPerDevice })}
          message={t('rules.fullHint')}
          dismiss={{ label: t('common.close'), onPress: () => setRefusing(false) }}
        />
      )}
    </>
  );
}
