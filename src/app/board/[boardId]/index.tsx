import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedScreen } from '@/components/feed/FeedScreen';

export default function FeedRoute(): ReactNode {
  return <FeedScreen listId={useLocalSearchParams<{ boardId: string }>().boardId} />;
}
