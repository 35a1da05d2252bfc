import { ancestry, contains, hasArea, intersect, isScroller, isShown, quote, SLACK } from './boxes';
import type { TextRun } from './text-runs';

/** A site's title may end in an ellipsis. The app's own words must always fit. */
export function findClipping(run: TextRun, isOwnText: boolean): string[] {
  let boxes = run.words.flatMap((word) => word.boxes);
  let isInFlow = !run.isIcon;

  for (const element of ancestry(run.element)) {
    const style = getComputedStyle(element);
    if (style.display === 'inline' || style.display === 'contents') continue;
    const frame = element.getBoundingClientRect();

    if (isScroller(element)) {
      const [left, top] = [frame.left - element.scrollLeft, frame.top - element.scrollTop];
      const right = style.overflowX === 'hidden' ? frame.right : left + element.scrollWidth;
      const bottom = style.overflowY === 'hidden' ? frame.bottom : top + element.scrollHeight;
      const isReachable = boxes.every((box) => contains({ left, top, right, bottom }, box));
      return isReachable ? [] : [`${quote(run.text)} is clipped`];
    }

    if (!boxes.every((box) => contains(frame, box))) {
      if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none') {
        if (isOwnText) return [`${quote(run.text)} is cut short`];
        boxes = boxes.map((box) => intersect(box, frame)).filter(hasArea);
        if (!hasArea(frame)) return [`${quote(run.text)} is squeezed to nothing`];
      } else if (style.overflow !== 'visible') return [`${quote(run.text)} is clipped`];
      else if (isInFlow) return [`${quote(run.text)} spills out of its box`];
    }

    // A row that was swiped aside is meant to be partly out of sight.
    if (new DOMMatrix(style.transform).e !== 0) break;
    if (style.position === 'fixed') break;
    if (style.position === 'absolute') isInFlow = false;
  }
  return [];
}

export function findBrokenWords({ words }: TextRun): string[] {
  return words
    .filter(
      ({ word, boxes }) =>
        /^[\p{L}\d]+$/u.test(word) && boxes.some((box) => box.top >= boxes[0]!.bottom - SLACK),
    )
    .map(({ word }) => `${quote(word)} is broken across lines`);
}

export function findClippedFields(): string[] {
  const ruler = document.createElement('canvas').getContext('2d')!;
  return [...document.querySelectorAll('input')].filter(isShown).flatMap((field) => {
    const style = getComputedStyle(field);
    ruler.font = `${style.fontSize} ${style.fontFamily}`;
    const width = field.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    const fits =
      ruler.measureText(field.value ? '' : field.placeholder).width <= width + SLACK &&
      parseFloat(style.fontSize) <= field.clientHeight;
    return fits ? [] : [`${quote(field.value || field.placeholder)} is clipped in its field`];
  });
}
