import type { RuleConditions } from '@kkachi/contract/rule';
import { useState } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Both minimums share one row. */
export type FieldRow = Exclude<keyof RuleConditions, 'minComments'>;

export interface FieldScroll {
  scrollProps: ScrollViewProps & { ref: (view: ScrollView | null) => void };
  /** For a row of the card that the scroll view starts with. */
  track: (row: FieldRow) => Pick<ViewProps, 'onLayout'>;
  /** Keeps a row in view, as the keyboard opens or chips make it grow, until the person scrolls. */
  reveal: (row: FieldRow) => void;
}

// The page's padding above the card, and a little air.
const MARGIN = 24;

function createFieldScroll(animated: boolean): FieldScroll {
  const rows = new Map<FieldRow, LayoutRectangle>();
  let view: ScrollView | null = null;
  let revealed: FieldRow | null = null;
  let offset = 0;
  let height = 0;

  function follow(): void {
    const row = revealed && rows.get(revealed);
    if (!row) return;
    // The input comes last in its row, so the end wins where the row does not fit.
    const y = Math.max(Math.min(offset, row.y), row.y + row.height + MARGIN - height);
    if (y !== offset) view?.scrollTo({ y, animated });
  }

  return {
    scrollProps: {
      ref: (scrollView) => void (view = scrollView),
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => (offset = nativeEvent.contentOffset.y),
      onTouchMove: () => (revealed = null),
      onScrollBeginDrag: () => (revealed = null),
      onLayout: ({ nativeEvent }) => {
        height = nativeEvent.layout.height;
        follow();
      },
    },
    track: (row) => ({
      onLayout: ({ nativeEvent }) => {
        rows.set(row, nativeEvent.layout);
        follow();
      },
    }),
    reveal: (row) => {
      revealed = row;
      follow();
    },
  };
}

export function useFieldScroll(): FieldScroll {
  const isStill = useReducedMotion();
  return useState(() => createFieldScroll(!isStill))[0];
}
