import type { Settings } from '@/lib/settings/settings';

const HOURS_A_DAY = 24;

/** The span may cross midnight, and one that ends at the hour at which it starts lasts all day. */
export function isInQuietHours({ enabled, fromHour, toHour }: Settings['quietHours'], now: Date): boolean {
  const sinceStart = (hour: number): number => (hour - fromHour + HOURS_A_DAY) % HOURS_A_DAY;
  return enabled && sinceStart(now.getHours()) < (sinceStart(toHour) || HOURS_A_DAY);
}
