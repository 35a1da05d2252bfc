import type { Board } from '@kkachi/contract/catalogue';

import { joinMeta } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';
import { siteLabel } from '@/lib/i18n/site-label';

/** The small print under a board's name. */
export function boardCaption(board: Board, isFailing = false): string {
  const kind = board.group === 'deal' && i18n.t('boards.groups.deal');
  return joinMeta(siteLabel(board.siteId), isFailing ? i18n.t('boards.failing') : kind);
}
