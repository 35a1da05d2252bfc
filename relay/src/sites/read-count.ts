const MAX_INTEGER_COLUMN = 2 ** 31 - 1;
const UNITS: Record<string, number> = { k: 1e3, 천: 1e3, 만: 1e4, m: 1e6 };
const COUNT = /([-−])?(\d[\d,]*(?:\.\d+)?)\s?([천만]|[km](?![a-z]))?/;

/** The first number in texts such as `[12]`, `3 - 0`, `1,204` and `2.9천`. A blank is 0. */
export function readCount(text = ''): number {
  const [, minus, digits = '0', unit = ''] = COUNT.exec(text.toLowerCase()) ?? [];
  const size = Math.round(Number(digits.replaceAll(',', '')) * (UNITS[unit] ?? 1));
  const bounded = Math.min(size, MAX_INTEGER_COLUMN);
  return minus && bounded > 0 ? -bounded : bounded;
}
