import { MINUTE_MS } from '@kkachi/contract/limits';
import { useMemo } from 'react';

import { useBoardStatusesQuery } from '@/lib/relay/board-statuses';
import { useIsInView } from '@/lib/use-is-in-view';

import { ALL_SOURCE_IDS } from './rule-form';

/** The ids of the deal boards that the relay cannot read just now. */
export function useFailingSources(): readonly string[] {
  const { data } = useBoardStatusesQuery('all', {
    pollingInterval: useIsInView() ? MINUTE_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return useMemo(() => ALL_SOURCE_IDS.filter((id) => data?.[id]?.failing), [data]);
}
