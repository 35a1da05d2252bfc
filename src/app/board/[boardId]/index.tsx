import { findBoard } from '@kkachi/contract/catalogue';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedScreen } from '@/components/feed/FeedScreen';
import { ALL_DEALS } from '@/lib/feed/feed-source';

export default function FeedRoute(): ReactNode {
  const { boardId } = useLocalSearchParams<{ boardId: string }>();
  // Redirect waits for the focus, so the empty feed that is prefetched stays where it is.
  return findBoard(boardId) || boardId === ALL_DEALS ? (
    <FeedScreen listId={boardId} />
  ) : (
    <Redirect href="/" />
  );
}
