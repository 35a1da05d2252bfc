import { getSite, SITES, type SiteId } from '@kkachi/contract/catalogue';
import type { ReactNode } from 'react';

import { TintedSquare } from '@/components/ui/TintedSquare';
import type { Tone } from '@/theme/palette';

interface SiteBadgeProps {
  siteId: SiteId;
  size?: number;
}

const TONES: Tone[] = ['brand', 'good', 'danger', 'warning', 'hot'];

export function SiteBadge({ siteId, size = 48 }: SiteBadgeProps): ReactNode {
  const site = getSite(siteId);
  return (
    <TintedSquare initial={site.initial} tone={TONES[SITES.indexOf(site) % TONES.length]!} size={size} />
  );
}
