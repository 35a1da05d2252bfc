import { LIMITS } from '@kkachi/contract/limits';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import type { AlertRule } from '@/lib/rules/alert-rule';
import { ruleAdded, ruleRemoved, selectAreRulesFull, selectRules } from '@/lib/rules/rules-slice';
import { useAppStore } from '@/lib/store/hooks';

/** Deletes at once and offers Undo. The rule comes back under its old id, so it repeats no alert. */
export function useDeleteRule(): (rule: AlertRule) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();

  return useCallback(
    (rule) => {
      const position = selectRules(store.getState()).findIndex(({ id }) => id === rule.id);

      function undo(): void {
        if (selectAreRulesFull(store.getState()))
          showToast({ message: t('rules.full', { limit: LIMITS.rulesPerDevice }) });
        else store.dispatch(ruleAdded(rule, position));
      }

      store.dispatch(ruleRemoved({ id: rule.id }));
      showToast({ message: t('rules.deleted'), action: { label: t('common.undo'), onPress: undo } });
    },
    [showToast, store, t],
  );
}
