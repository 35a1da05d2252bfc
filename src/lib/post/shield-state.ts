import type { Settings } from '@/lib/settings/settings';

import { siteAt } from './addresses';

export type ShieldState = 'blocking' | 'allowedHere' | 'off';

export function shieldStateAt(
  url: string,
  { adBlock, adsAllowedSiteIds }: Pick<Settings, 'adBlock' | 'adsAllowedSiteIds'>,
): ShieldState {
  if (!adBlock) return 'off';
  const site = siteAt(url);
  return site && adsAllowedSiteIds.includes(site.id) ? 'allowedHere' : 'blocking';
}
