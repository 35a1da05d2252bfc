import { LIMITS } from '@kkachi/contract/limits';
import type { RuleConditions } from '@kkachi/contract/rule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { showAlertsTab } from '@/lib/alerts/show-alerts-tab';
import { goBack } from '@/lib/go-back';
import { newId } from '@/lib/new-id';
import { usePushPermission } from '@/lib/push/use-push-permission';
import { BLANK_RULE } from '@/lib/rules/rule-form';
import { ruleAdded, selectAreRulesFull } from '@/lib/rules/rules-slice';
import { productWords } from '@/lib/rules/title-words';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { RuleEditor } from './RuleEditor';
import { useFinish } from './use-finish';

interface NewRuleScreenProps {
  /** The title of a deal to start from. */
  like?: string;
}

const MOST_SUGGESTIONS = 6;

// The title comes from the address, which a link can fill with anything.
const TITLE_LENGTH = 300;

export function NewRuleScreen({ like }: NewRuleScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const permission = usePushPermission();
  const isFull = useAppSelector(selectAreRulesFull);
  const [isFinished, finish] = useFinish();
  // Made up front, so that a double tap on Save adds one rule.
  const [id] = useState(newId);
  const [words] = useState(() => productWords(like?.slice(0, TITLE_LENGTH) ?? '').slice(0, MOST_SUGGESTIONS));

  function save(conditions: RuleConditions): void {
    dispatch(ruleAdded({ id, enabled: true, ...conditions }));
    // Someone who came from a feed keeps their place, unless the tab has a permission to ask for.
    const returnsToFeed = like !== undefined && permission.status === 'granted';
    if (returnsToFeed) showToast({ message: t('rules.saved') });
    finish(returnsToFeed ? goBack : showAlertsTab);
  }

  return (
    <RuleEditor
      title={t('rules.create')}
      initial={{ ...BLANK_RULE, includeKeywords: words.slice(0, 1) }}
      suggestions={words}
      refusal={isFull && !isFinished ? t('rules.full', { limit: LIMITS.rulesPerDevice }) : undefined}
      isFinished={isFinished}
      onSave={save}
    />
  );
}
