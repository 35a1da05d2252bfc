import { findBoard } from '@kkachi/contract/catalogue';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '@/components/feed/SearchScreen';

export default function SearchRoute(): ReactNode {
  const board = findBoard(useLocalSearchParams<{ boardId: string }>().boardId);
  return board?.searchable ? <SearchScreen key={board.id} board={board} /> : <Redirect href="/" />;
}
