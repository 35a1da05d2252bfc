import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { useContentStyle } from './use-content-style';

/** A recycling list under a header. */
export function PageList<Row>({
  contentContainerStyle,
  ...rest
}: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactNode {
  const content = useContentStyle();
  return (
    <FlashList
      // A phone's default. In a browser it is twice that.
      drawDistance={250}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[content, contentContainerStyle]}
      {...rest}
    />
  );
}
