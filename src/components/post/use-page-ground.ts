import { DARK_PAGE } from '@page-script/page-options';

import { useTheme } from '@/theme/use-theme';

/** The colour behind a post, which shows until it draws and wherever it paints nothing. */
export function usePageGround(): string {
  const { scheme, colors } = useTheme();
  return scheme === 'dark' ? DARK_PAGE.background : colors.card;
}
