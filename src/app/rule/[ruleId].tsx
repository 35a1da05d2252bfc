import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditRuleScreen } from '@/components/rules/EditRuleScreen';

export default function EditRuleRoute(): ReactNode {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  return <EditRuleScreen key={ruleId} ruleId={ruleId} />;
}
