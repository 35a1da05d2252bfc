import { compile, type Options } from 'css-select';

import type { Element } from './parse-markup';

type Node = Element | string;
type Scope = Element | null | undefined;
type Matcher = (element: Element) => boolean;

function isElement(node: Node): node is Element {
  return typeof node !== 'string';
}

function gatherText(node: Node, isUnwanted?: Matcher): string {
  if (!isElement(node)) return node;
  return isUnwanted?.(node) ? '' : node.children.map((child) => gatherText(child, isUnwanted)).join('');
}

const adapter: Options<Node, Element>['adapter'] = {
  isTag: isElement,
  getName: (element) => element.name,
  getAttributeValue: (element, name) => element.attribs[name],
  hasAttrib: (element, name) => name in element.attribs,
  getParent: (element) => element.parent,
  getChildren: (node) => (isElement(node) ? node.children : []),
  getSiblings: (node) => (isElement(node) && node.parent ? node.parent.children : [node]),
  prevElementSibling: (node) => (isElement(node) ? node.previous : null),
  getText: (node) => gatherText(node),
  removeSubsets: (nodes) => nodes,
};

// Selectors are constants of the readers, so this stays small.
const matchers = new Map<string, Matcher>();

function matcher(selector: string): Matcher {
  let compiled = matchers.get(selector);
  if (!compiled) matchers.set(selector, (compiled = compile(selector, { adapter })));
  return compiled;
}

function collect(scope: Scope, matches: Matcher, limit: number, found: Element[] = []): Element[] {
  for (const child of scope?.children ?? []) {
    if (found.length >= limit) break;
    if (!isElement(child)) continue;
    if (matches(child)) found.push(child);
    collect(child, matches, limit, found);
  }
  return found;
}

export function all(scope: Scope, selector: string, limit = Infinity): Element[] {
  return collect(scope, matcher(selector), limit);
}

export function first(scope: Scope, selector: string): Element | undefined {
  return all(scope, selector, 1)[0];
}

export function is(element: Element, selector: string): boolean {
  return matcher(selector)(element);
}

export function has(scope: Scope, selector: string): boolean {
  return first(scope, selector) !== undefined;
}

export function attribute(scope: Scope, selector: string, name: string): string | undefined {
  return first(scope, selector)?.attribs[name];
}

export function textOf(element: Scope): string | undefined {
  return element ? gatherText(element).trim() : undefined;
}

export function textOutside(element: Element, unwanted: string): string {
  return gatherText(element, matcher(unwanted)).trim();
}

export function text(scope: Scope, selector: string): string | undefined {
  return textOf(first(scope, selector));
}

/** Text without the badges and counts that sit inside it. Highlighted search words stay. */
export function textExcept(scope: Scope, selector: string, unwanted: string): string | undefined {
  const element = first(scope, selector);
  return element && textOutside(element, unwanted);
}

/** The groups that `pattern` captures from a link's address; none when it does not match. */
export function linkParts(scope: Scope, selector: string, pattern: RegExp): (string | undefined)[] {
  return captures(attribute(scope, selector, 'href'), pattern);
}

export function captures(source: string | undefined, pattern: RegExp): (string | undefined)[] {
  return pattern.exec(source ?? '')?.slice(1) ?? [];
}

/** A board key or post number from an address's query. */
export function queryWord(address: string | undefined, name: string): string | undefined {
  const [query] = captures(address, /\?([^#]*)/);
  return captures(new URLSearchParams(query).get(name) ?? '', /^(\w+)$/)[0];
}

export function backgroundImage(scope: Scope, selector: string): string | undefined {
  // Of several, the last is the fallback that every phone can decode.
  const images = attribute(scope, selector, 'style')?.matchAll(/url\(\s*['"]?([^'")\s]+)/g) ?? [];
  return Array.from(images).at(-1)?.[1];
}
