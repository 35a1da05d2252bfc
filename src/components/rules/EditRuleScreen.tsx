import type { RuleConditions } from '@kkachi/contract/rule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/shared/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/HeaderBand';
import { Page, PageScroll } from '@/components/ui/Page';
import { showAlertsTab } from '@/lib/alerts/show-alerts-tab';
import { goBack } from '@/lib/go-back';
import type { AlertRule } from '@/lib/rules/alert-rule';
import { ruleChanged, selectRule } from '@/lib/rules/rules-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { RuleEditor } from './RuleEditor';
import { useDeleteRule } from './use-delete-rule';
import { useFinish } from './use-finish';

export function EditRuleScreen({ ruleId }: { ruleId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteRule = useDeleteRule();
  const [isFinished, finish] = useFinish();
  const stored = useAppSelector((state) => selectRule(state, ruleId));
  // A rule that is deleted here stays in view while the screen slides away.
  const [opened] = useState(stored);
  const rule = isFinished ? opened : stored;

  function save(conditions: RuleConditions): void {
    dispatch(ruleChanged({ id: ruleId, ...conditions }));
    finish(goBack);
  }

  function remove(doomed: AlertRule): void {
    if (!isFinished) deleteRule(doomed);
    finish(goBack);
  }

  if (!rule) {
    return (
      <Page>
        <BackHeader title={t('rules.edit')} />
        <PageScroll>
          <EmptyState
            icon="notifications-off-outline"
            title={t('rules.gone.title')}
            message={t('rules.gone.message')}
            action={{ label: t('rules.gone.list'), onPress: showAlertsTab }}
          />
        </PageScroll>
      </Page>
    );
  }

  return (
    <RuleEditor
      title={t('rules.edit')}
      initial={rule}
      headerActions={
        <HeaderButton icon="trash-outline" label={t('rules.delete')} onPress={() => remove(rule)} />
      }
      isFinished={isFinished}
      onSave={save}
    />
  );
}
