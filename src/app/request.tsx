import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequestScreen } from '@/components/boards/RequestScreen';

export default function RequestRoute(): ReactNode {
  const { siteName = '' } = useLocalSearchParams();
  return <RequestScreen siteName={String(siteName)} />;
}
