import type { Settings } from './settings';

type QuietHours = Settings['quietHours'];

export const QUIET_EDGES = ['fromHour', 'toHour'] as const;

/** Steps over the other edge, since equal hours could mean always or never. */
export function moveQuietHour(
  hours: QuietHours,
  edge: (typeof QUIET_EDGES)[number],
  step: 1 | -1,
): QuietHours {
  const moved = { ...hours, [edge]: (hours[edge] + step + 24) % 24 };
  return moved.fromHour === moved.toHour ? moveQuietHour(moved, edge, step) : moved;
}
