import type { IconName } from '@/components/ui/Icon';
import type { ShieldState } from '@/lib/post/shield-state';
import type { Tone } from '@/theme/palette';

export const SHIELD_LOOKS: Record<ShieldState, { icon: IconName; tone: Tone }> = {
  blocking: { icon: 'shield-checkmark', tone: 'good' },
  allowedHere: { icon: 'shield-half-outline', tone: 'warning' },
  off: { icon: 'shield-outline', tone: 'muted' },
};
