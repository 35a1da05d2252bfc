import { isScroller, isShown, quote, SLACK } from './boxes';
import { findBrokenWords, findClippedFields, findClipping } from './clipping';
import { findControlFaults } from './controls';
import { findOverlaps } from './overlaps';
import { measureTextRuns, type TextRun } from './text-runs';

export interface Inspection {
  /** The app's own strings, with each number or count as `#`. */
  ownTexts: string[];
  /** At three times the size, a long word is wider than a phone. */
  wordsMayBreak: boolean;
}

const LEAST_SCROLLING_HEIGHT = 120;

function findScrollFaults(): string[] {
  const scrollers = [...document.body.querySelectorAll(':not(textarea)')].filter(isScroller).filter(isShown);
  const sideways = [
    document.documentElement,
    ...scrollers.filter((one) => getComputedStyle(one).overflowX !== 'hidden'),
  ].filter((one) => one.scrollWidth > one.clientWidth + SLACK);
  const cramped = scrollers.filter(
    (one) => one.scrollHeight > one.clientHeight + SLACK && one.clientHeight < LEAST_SCROLLING_HEIGHT,
  );
  return [
    ...sideways.map((one) => `${quote((one as HTMLElement).innerText)} scrolls sideways`),
    ...cramped.map((one) => `${quote(one.textContent)} has too little room to scroll in`),
  ];
}

export function inspect({ ownTexts, wordsMayBreak }: Inspection): string[] {
  const isOwn = ({ text }: TextRun): boolean => ownTexts.includes(text.replace(/\d+/g, '#'));
  const runs = measureTextRuns();
  return [
    ...runs.flatMap((run) => findClipping(run, isOwn(run))),
    ...(wordsMayBreak ? [] : runs.filter(isOwn).flatMap(findBrokenWords)),
    ...findClippedFields(),
    ...findOverlaps(runs),
    ...findScrollFaults(),
    ...findControlFaults(),
  ];
}
