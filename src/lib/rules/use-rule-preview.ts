import { foldPost } from '@kkachi/contract/match';
import type { RuleConditions } from '@kkachi/contract/rule';
import { useMemo } from 'react';

import { useDealsQuery } from '@/lib/relay/deals';
import { useSetting } from '@/lib/settings/use-setting';

import { previewRule, type RulePreview } from './preview-rule';
import { adviseOn, type Advice } from './rule-advice';
import { ALL_SOURCE_IDS, type FormReading } from './rule-form';

type Lack = 'prompt' | 'noSource' | 'badMinimum';

export interface LivePreview {
  conditions: RuleConditions;
  /** What the form needs before there is anything to preview. */
  lack: Lack | null;
  /** Null while the form lacks something, or the deals are not here. */
  preview: RulePreview | null;
  advice: Advice | null;
  failure: 'offline' | 'failed' | null;
  retry: () => void;
}

const FRESH_SECONDS = 30;

function findLack({ conditions, problems }: FormReading): Lack | null {
  if (problems.minUpvotes ?? problems.minComments) return 'badMinimum';
  if (problems.includeKeywords && conditions.includeKeywords.length === 0) return 'prompt';
  return problems.sourceBoardIds ? 'noSource' : null;
}

export function useRulePreview(reading: FormReading): LivePreview {
  const [adultFilter] = useSetting('adultFilter');
  // Every source at once, so that choosing sources waits for nothing.
  const { data, error, refetch } = useDealsQuery(ALL_SOURCE_IDS, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  const deals = useMemo(() => data?.map(foldPost), [data]);

  return useMemo(() => {
    const { conditions } = reading;
    const lack = findLack(reading);
    const preview = deals && !lack ? previewRule(deals, { ...conditions, adultFilter }) : null;
    const cause = error?.code === 'unreachable' ? 'offline' : 'failed';
    return {
      conditions,
      lack,
      preview,
      advice: lack ? null : adviseOn(conditions, preview),
      failure: error && !deals ? cause : null,
      retry: () => void refetch(),
    };
  }, [reading, deals, adultFilter, error, refetch]);
}
