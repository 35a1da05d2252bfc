import { TOUCH_TARGET } from '../../../src/theme/measures';
import { isScroller, isShown, quote } from './boxes';

const ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'slider', 'menuitem', 'option'];
const CONTROL = ['button', 'a[href]', 'input', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();
// A dialog's focus trap has an empty stop at each end.
const FOCUSABLE = '[tabindex="0"]:not([role="presentation"]:empty)';

function labelOf(element: Element): string {
  const labels = element.getAttribute('aria-labelledby')?.split(' ') ?? [];
  const named = labels.map((id) => document.getElementById(id)?.textContent).join('');
  return (named || element.ariaLabel || element.textContent).replace(/\p{Co}/gu, '').trim();
}

function faultsOf(element: Element): string[] {
  const label = labelOf(element);
  const name = label ? quote(label) : `A ${element.role ?? element.localName}`;
  const { width, height } = element.getBoundingClientRect();
  const [wide, high] = [Math.round(width), Math.round(height)];
  return [
    !element.matches(CONTROL) && `${name} takes focus but has no role`,
    !label && `${name} has no label`,
    Math.min(wide, high) < TOUCH_TARGET && `${name} is a target of only ${wide}×${high}`,
  ].filter((fault) => fault !== false);
}

export function findControlFaults(): string[] {
  return [...document.querySelectorAll(`${CONTROL}, ${FOCUSABLE}`)]
    .filter((element) => isShown(element) && !element.closest('[aria-hidden="true"]'))
    .filter((element) => element.matches(CONTROL) || !isScroller(element))
    .flatMap(faultsOf);
}
