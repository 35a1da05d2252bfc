import { memo, type ComponentProps, type ReactNode } from 'react';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { locateKeyword } from '@/lib/rules/locate-keyword';

interface DealTitleProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  title: string;
  keyword: string | null;
}

/** A title with the keyword that matched it picked out. */
export const DealTitle = memo(function DealTitle({ title, keyword, ...text }: DealTitleProps): ReactNode {
  const [before, found, after] = keyword === null ? [title] : locateKeyword(title, keyword);
  return (
    <AppText {...text}>
      {before}
      {found ? (
        <TextSpan weight="bold" color="brand">
          {found}
        </TextSpan>
      ) : null}
      {after}
    </AppText>
  );
});
