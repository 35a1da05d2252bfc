import { i18n } from '@/lib/i18n/i18n';

import type { SaveOutcome } from './save-images';

export function describeOutcome(outcome: SaveOutcome): string {
  if (outcome.kind !== 'saved') return i18n.t(`post.images.${outcome.kind}`);
  const { saved, total, found } = outcome;
  const result =
    saved === total
      ? i18n.t('post.images.saved', { count: saved })
      : i18n.t('post.images.savedSome', { saved, total });
  return found > total ? i18n.t('post.images.overLimit', { result, limit: total, found }) : result;
}
