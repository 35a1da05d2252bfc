import { elementsIn } from '../elements';
import { createSheet, type Declarations } from './sheet';

export interface Overrides {
  /** Replaces the element's overrides. With none, it has the page's own style again and can be measured. */
  set(element: HTMLElement, declarations: Declarations): void;
  has(element: Element): boolean;
  /** Leaves the page exactly as it was. */
  clear(): void;
}

/** While a size or colour is in transition, its computed value is neither the old one nor the new. */
export const NO_RESTYLING_TRANSITIONS = { 'transition-property': 'transform, opacity' };

interface Demotion {
  before: string;
  after: string | null;
  properties: string[];
}

/**
 * Styles single elements through an attribute that names a shared rule. Unlike an inline style, it is known
 * for ours when the page clones the element, and removing it undoes everything.
 */
export function createOverrides(attribute: string): Overrides {
  const sheet = createSheet();
  const rules = new Map<string, string>();
  const demotions = new WeakMap<Element, Demotion>();

  /** Only an important inline style outranks our rules, so it is made ordinary for the time being. */
  function demote(element: HTMLElement, overridden: string[]): void {
    const before = element.getAttribute('style');
    if (!before?.includes('!')) return;
    const { style } = element;
    const properties = overridden.filter((property) => style.getPropertyPriority(property));
    for (const property of properties) style.setProperty(property, style.getPropertyValue(property));
    if (properties.length > 0)
      demotions.set(element, { before, after: element.getAttribute('style'), properties });
  }

  function reinstate(element: HTMLElement): void {
    const demotion = demotions.get(element);
    if (!demotion) return;
    demotions.delete(element);
    const { style } = element;
    if (element.getAttribute('style') === demotion.after) element.setAttribute('style', demotion.before);
    else
      for (const each of demotion.properties)
        style.setProperty(each, style.getPropertyValue(each), 'important');
  }

  function ruleFor(declarations: Declarations): string {
    const key = JSON.stringify(declarations);
    const known = rules.get(key);
    if (known !== undefined) return known;
    if (rules.size === 0) sheet.add(`[${attribute}], [${attribute}] *`, NO_RESTYLING_TRANSITIONS);
    const name = String(rules.size);
    rules.set(key, name);
    sheet.add(`[${attribute}="${name}"]`, declarations);
    return name;
  }

  function set(element: HTMLElement, declarations: Declarations): void {
    const rule = ruleFor(declarations);
    reinstate(element);
    demote(element, Object.keys(declarations));
    if (element.getAttribute(attribute) !== rule) element.setAttribute(attribute, rule);
  }

  return {
    set,
    has: (element) => element.hasAttribute(attribute),
    clear() {
      const elements = elementsIn(document, `[${attribute}]`);
      for (const element of elements) set(element, {});
      // Measuring applies the page's own style while transitions are still held off.
      elements[0]?.getBoundingClientRect();
      for (const element of elements) element.removeAttribute(attribute);
      rules.clear();
      sheet.clear();
    },
  };
}
