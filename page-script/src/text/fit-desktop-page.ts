import type { SiteId } from '@kkachi/contract/catalogue';

import { beforePaint, declaredSize, elementsIn, lineage, whenParsed } from '../elements';
import { findPostBody } from '../post-body';
import { createOverrides, type Overrides } from '../restyling/overrides';
import { createSheet, type Declarations } from '../restyling/sheet';

const VIEWPORT = 'meta[name="viewport" i]';
const ROUNDS = 8;
/** A line narrower than this holds a word or two. */
const NARROWEST_COLUMN_PX = 160;
const SENTENCE_LENGTH = 30;

const FULL_WIDTH: Declarations = {
  float: 'none',
  clear: 'both',
  width: 'auto',
  'flex-basis': '100%',
  'grid-column': '1 / -1',
  'grid-template-columns': 'minmax(0, 1fr)',
  'margin-left': '0',
  'margin-right': '0',
  'white-space': 'normal',
};

function hasMobileViewport(): boolean {
  const content = elementsIn(document, VIEWPORT).at(-1)?.getAttribute('content') ?? '';
  const width = /\bwidth\s*=\s*([\w-]+)/i.exec(content)?.[1];
  return width ? !(Number(width) > 480) : /initial-scale\s*=\s*1/i.test(content);
}

function takeDeviceWidth(): void {
  const metas = elementsIn(document, VIEWPORT);
  if (metas.length === 0) {
    metas.push(
      document.head.appendChild(Object.assign(document.createElement('meta'), { name: 'viewport' })),
    );
  }
  for (const meta of metas) meta.setAttribute('content', 'width=device-width, initial-scale=1');

  const sheet = createSheet();
  sheet.add('html, body', { width: 'auto', 'min-width': '0', '-webkit-text-size-adjust': '100%' });
  sheet.add('body :not(svg *)', { 'min-width': '0', 'max-width': '100%', 'overflow-wrap': 'anywhere' });
  sheet.add('img, video', { 'object-fit': 'contain' });
}

function asColumn(box: HTMLElement): Declarations {
  const { display, position, whiteSpace, paddingLeft, paddingRight, flexDirection } = getComputedStyle(box);
  if (position === 'absolute') {
    // A menu that sticks out is pulled in, but a wing from beside the page would then lie over the post.
    const isWing = box.getBoundingClientRect().left >= document.documentElement.clientWidth;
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

/** The outermost boxes that run off the screen, or that squeeze sentences into a sliver. */
function findMisfits(columns: Overrides, parent: HTMLElement, pageWidth: number): HTMLElement[] {
  return (Array.from(parent.children) as HTMLElement[]).flatMap((box) => {
    const { left, right, width, height } = box.getBoundingClientRect();
    if (width + height === 0) return [];
    const { position, overflowX } = getComputedStyle(box);
    if (position === 'fixed') return [];
    if (position === 'absolute') return right + scrollX > pageWidth + 1 ? [box] : [];
    const offScreen = right + scrollX > pageWidth + 1 || (left + scrollX < -1 && right > 0);
    const squeezed = width < NARROWEST_COLUMN_PX && height > width && box.innerText.length > SENTENCE_LENGTH;
    if ((offScreen || squeezed) && !columns.has(box)) return withRow(box, parent);
    return /auto|scroll/.test(overflowX) && !columns.has(box) ? [] : findMisfits(columns, box, pageWidth);
  });
}

/** A cell or a flex item can take the full width only if what holds it gives way too. */
function withRow(box: HTMLElement, parent: HTMLElement): HTMLElement[] {
  const { display } = getComputedStyle(parent);
  if (display === 'table-row') return Array.from(parent.children) as HTMLElement[];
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

  function reflow(): void {
    stack(columns, findPostBody(siteId).flatMap(lineage));
    for (let round = 0; round < ROUNDS; round += 1) {
      if (!stack(columns, findMisfits(columns, document.body, document.documentElement.clientWidth))) break;
    }
    keepProportions(columns);
  }

  whenParsed(() => {
    if (document.contentType !== 'text/html' || hasMobileViewport()) return;
    takeDeviceWidth();
    reflow();
    addEventListener('load', beforePaint(reflow));
  });
}
