import { lineage } from '../elements';
import { createOverrides } from '../restyling/overrides';
import type { Declarations } from '../restyling/sheet';

/** How far up from a text to look for the box that confines it. */
const LEVELS = 5;
const SLACK_PX = 2;
/** Wrapping a line makes its box too short, and growing that box can overfill the next. */
const ROUNDS = 4;

interface Fit {
  wide: boolean;
  tall: boolean;
}

export interface Room {
  /** Runs `crowd`, then lets the boxes around these texts wrap or grow wherever they no longer fit. */
  makeFor(texts: HTMLElement[], crowd: () => void): void;
  clear(): void;
}

function fitOf(box: HTMLElement, pageWidth: number): Fit {
  return {
    wide:
      box.scrollWidth > box.clientWidth + SLACK_PX ||
      box.getBoundingClientRect().right + scrollX > pageWidth + 0.5,
    tall: box.scrollHeight > box.clientHeight + SLACK_PX,
  };
}

function wrapping(box: HTMLElement, style: CSSStyleDeclaration): Declarations {
  // A line that ends in an ellipsis, or a strip that scrolls, was designed to run out of room.
  const designed = lineage(box)
    .slice(0, LEVELS)
    .some((each) => {
      const { textOverflow, overflowX } = getComputedStyle(each);
      return !each.contains(document.body) && (textOverflow === 'ellipsis' || /auto|scroll/.test(overflowX));
    });
  if (designed) return {};
  return {
    'white-space': style.whiteSpace.startsWith('pre') ? 'pre-wrap' : 'normal',
    'overflow-wrap': 'anywhere',
    'flex-wrap': style.flexDirection.startsWith('row') ? 'wrap' : style.flexWrap,
    'min-width': '0',
    'max-width': '100%',
    'box-sizing': 'border-box',
  };
}

function growing(style: CSSStyleDeclaration): Declarations {
  if (/auto|scroll/.test(style.overflowY) || style.webkitLineClamp !== 'none') return {};
  // With its height gone, a block no longer encloses its floats unless its content is aligned.
  const enclosing: Declarations = style.display === 'block' ? { 'align-content': 'start' } : {};
  return { height: 'auto', 'max-height': 'none', 'min-height': style.height, ...enclosing };
}

/** `attribute` starts the names of the attributes that mark the boxes. */
export function createRoom(attribute: string): Room {
  const widths = createOverrides(`${attribute}-wrap`);
  const heights = createOverrides(`${attribute}-grow`);

  function findRelief(before: Map<HTMLElement, Fit>): (() => void)[] {
    const pageWidth = document.documentElement.clientWidth;
    const changes = [];
    for (const [box, was] of before) {
      const { wide, tall } = fitOf(box, pageWidth);
      if (wide && !was.wide && !widths.has(box)) {
        const declarations = wrapping(box, getComputedStyle(box));
        changes.push(() => widths.set(box, declarations));
      }
      if (tall && !was.tall && !heights.has(box)) {
        const declarations = growing(getComputedStyle(box));
        changes.push(() => heights.set(box, declarations));
      }
    }
    return changes;
  }

  return {
    makeFor(texts, crowd) {
      const pageWidth = document.documentElement.clientWidth;
      const boxes = new Set(texts.flatMap((text) => lineage(text).slice(0, -2).slice(0, LEVELS)));
      const before = new Map(Array.from(boxes, (box) => [box, fitOf(box, pageWidth)]));
      crowd();
      for (let round = 0; round < ROUNDS; round += 1) {
        const changes = findRelief(before);
        if (changes.length === 0) return;
        for (const change of changes) change();
      }
    },
    clear() {
      widths.clear();
      heights.clear();
    },
  };
}
