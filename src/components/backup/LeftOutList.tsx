import { findBoard } from '@kkachi/contract/catalogue';
import { LIMITS } from '@kkachi/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { LeftOut } from '@/lib/backup/plan-restore';
import { ruleLabel } from '@/lib/rules/rule-words';
import { MAX_SPOILER_KEYWORDS } from '@/lib/settings/settings';

export function LeftOutList({ leftOut }: { leftOut: LeftOut }): ReactNode {
  const { t } = useTranslation();
  const groups: [title: string, names: string[]][] = [
    [t('backup.leftOut.unknownBoards'), leftOut.unknownBoardIds],
    [
      t('backup.leftOut.boardsOverLimit', { limit: LIMITS.boardsPerUser }),
      leftOut.boardIdsOverLimit.map((id) => findBoard(id)?.name ?? id),
    ],
    [t('backup.leftOut.unusableRules'), leftOut.unusableRules.map(ruleLabel)],
    [
      t('backup.leftOut.rulesOverLimit', { limit: LIMITS.rulesPerDevice }),
      leftOut.rulesOverLimit.map(ruleLabel),
    ],
    [
      t('backup.leftOut.keywordsOverLimit', { limit: MAX_SPOILER_KEYWORDS }),
      leftOut.spoilerKeywordsOverLimit,
    ],
  ];
  return groups
    .filter(([, names]) => names.length > 0)
    .map(([title, names]) => (
      <Notice
        key={title}
        tone="warning"
        icon="remove-circle-outline"
        title={title}
        detail={names.join(', ')}
      />
    ));
}
