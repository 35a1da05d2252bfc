import { foldText } from '@kkachi/contract/fold';

/** The least number up to `most` that passes a test which, once passed, stays passed. */
function leastPassing(most: number, passes: (count: number) => boolean): number {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Splits a title around the first place that matches a keyword. Folding changes lengths (㎏ becomes
 * kg), so a position in the folded title says nothing: the place is found by narrowing the original.
 */
export function locateKeyword(
  title: string,
  keyword: string,
): [before: string, found: string, after: string] {
  const letters = Array.from(title.normalize('NFC'));
  const folded = foldText(keyword);
  const slice = (start: number, end?: number): string => letters.slice(start, end).join('');
  const holds = (start: number, end: number): boolean => foldText(slice(start, end)).includes(folded);
  if (!holds(0, letters.length)) return [title, '', ''];

  const end = leastPassing(letters.length, (count) => holds(0, count));
  const start = end - leastPassing(end, (count) => holds(end - count, end));
  return [slice(0, start), slice(start, end), slice(end)];
}
