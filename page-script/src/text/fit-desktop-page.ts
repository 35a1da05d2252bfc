import type { SiteId } from '@kkachi/contract/catalogue';

import { declaredSize, elementsIn, holdsText, lineage, whenParsed } from '../elements';
import { findPostBody } from '../post-body';
import { createOverrides, type Overrides } from '../restyling/overrides';
import type { Declarations } from '../restyling/sheet';
import { createRoom } from './make-room';
import { isForDesktop, takeDeviceWidth } from './viewport';

const ROUNDS = 8;
/** A line narrower than this holds a word or two. */
const NARROWEST_COLUMN_PX = 160;
const SENTENCE_LENGTH = 30;
/** A positioned box that is taller than this is a side column, not a menu. */
const TALLEST_MENU_PX = 300;

const READING_MARGINS: Declarations = { 'padding-left': '10px', 'padding-right': '10px' };

const FULL_WIDTH: Declarations = {
  float: 'none',
  clear: 'both',
  width: 'auto',
  'box-sizing': 'border-box',
  'flex-basis': '100%',
  'grid-column': '1 / -1',
  'grid-template-columns': 'minmax(0, 1fr)',
  'margin-left': '0',
  'margin-right': '0',
  'white-space': 'normal',
};

function isPositioned(position: string): boolean {
  return position === 'absolute' || position === 'fixed';
}

function holdsSentence(box: HTMLElement | SVGElement): boolean {
  return 'innerText' in box && box.innerText.length > SENTENCE_LENGTH;
}

function isSideColumn(box: HTMLElement): boolean {
  const { left, right, width, height } = box.getBoundingClientRect();
  const pageWidth = document.documentElement.clientWidth;
  const isOnScreen = right > 0 && left < pageWidth;
  return isOnScreen && height > TALLEST_MENU_PX && width < pageWidth * 0.9 && holdsSentence(box);
}

function asColumn(box: HTMLElement): Declarations {
  const { display, position, whiteSpace, paddingLeft, paddingRight, flexDirection } = getComputedStyle(box);
  if (isPositioned(position)) {
    // A menu that sticks out is pulled in, but a wing from beside the page would then lie over the post.
    const isWing =
      box.getBoundingClientRect().left >= document.documentElement.clientWidth || isSideColumn(box);
    return isWing ? { ...FULL_WIDTH, position: 'static' } : { left: 'auto', right: '0', 'margin-right': '0' };
  }
  return {
    ...FULL_WIDTH,
    'padding-left': `min(${paddingLeft}, 6px)`,
    'padding-right': `min(${paddingRight}, 6px)`,
    ...(display.includes('table') && { display: 'block' }),
    ...(flexDirection === 'row' && { 'flex-wrap': 'wrap' }),
    ...(position === 'relative' && { left: '0' }),
    ...(whiteSpace.startsWith('pre') && { 'white-space': 'pre-wrap' }),
  };
}

function stack(columns: Overrides, boxes: HTMLElement[]): boolean {
  const changes = Array.from(new Set(boxes))
    .filter((box) => !columns.has(box))
    .map((box) => [box, asColumn(box)] as const);
  for (const [box, declarations] of changes) columns.set(box, declarations);
  return changes.length > 0;
}

/** A photo or player with a declared size would keep its height as it narrows. */
function keepProportions(columns: Overrides): void {
  const narrowed = elementsIn(document, 'img, video, iframe')
    .map((media) => ({ media, ...declaredSize(media) }))
    .filter(({ media, width, height }) => height > 0 && media.offsetWidth > 0 && media.offsetWidth < width);
  for (const { media, width, height } of narrowed) {
    columns.set(media, { height: 'auto', 'aspect-ratio': `${width} / ${height}` });
  }
}

/** The outermost boxes that run off the screen, lie over the post or squeeze sentences into a sliver. */
function findMisfits(columns: Overrides, parent: HTMLElement, pageWidth: number): HTMLElement[] {
  return (Array.from(parent.children) as HTMLElement[]).flatMap((box) => {
    const { left, right, width, height } = box.getBoundingClientRect();
    if (width + height === 0) return [];
    const { position, overflowX } = getComputedStyle(box);
    if (isPositioned(position) && isSideColumn(box)) return [box];
    if (position === 'fixed') return [];
    if (position === 'absolute') return right + scrollX > pageWidth + 1 ? [box] : [];
    const offScreen = right + scrollX > pageWidth + 1 || (left + scrollX < -1 && right > 0);
    const squeezed = width < NARROWEST_COLUMN_PX && height > width && holdsSentence(box);
    if ((offScreen || squeezed) && !columns.has(box)) return withRow(box, parent);
    return /auto|scroll/.test(overflowX) && !columns.has(box) ? [] : findMisfits(columns, box, pageWidth);
  });
}

/** A cell or a flex item can take the full width only if what holds it gives way too. */
function withRow(box: HTMLElement, parent: HTMLElement): HTMLElement[] {
  const { display } = getComputedStyle(parent);
  if (display === 'table-row') {
    // Cells that were stacked inside a row would all be squeezed into the table's first column.
    const table = lineage(parent)
      .slice(0, 3)
      .filter((each) => /table($|-row)/.test(getComputedStyle(each).display));
    return [...table, ...(Array.from(parent.children) as HTMLElement[])];
  }
  return /flex|grid/.test(display) || getComputedStyle(box).display.startsWith('inline')
    ? [parent, box]
    : [box];
}

/**
 * A page made for a desktop would be shown at a third of its size. It gets the phone's width instead, and its
 * columns are stacked, starting with those that hold the post.
 */
export function fitDesktopPage(siteId: SiteId | undefined): void {
  const columns = createOverrides('data-kkachi-column');
  const room = createRoom('data-kkachi-column');
  let fitted = false;

  function narrow(body: HTMLElement[]): void {
    if (!fitted) takeDeviceWidth();
    fitted = true;

    stack(columns, body.flatMap(lineage));
    for (const part of body) columns.set(part, { ...asColumn(part), ...READING_MARGINS });
    for (let round = 0; round < ROUNDS; round += 1) {
      if (!stack(columns, findMisfits(columns, document.body, document.documentElement.clientWidth))) break;
    }
    keepProportions(columns);
  }

  function fit(): void {
    const body = findPostBody(siteId);
    if (!fitted && !isForDesktop(body)) return;
    room.makeFor(elementsIn(document, 'body *').filter(holdsText), () => narrow(body));
  }

  whenParsed(fit);
  // Stylesheets and photos that arrive later change what fits.
  addEventListener('load', fit);
}
