import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewRuleScreen } from '@/components/rules/NewRuleScreen';

export default function NewRuleRoute(): ReactNode {
  const { like } = useLocalSearchParams();
  return <NewRuleScreen like={typeof like === 'string' ? like : undefined} />;
}
