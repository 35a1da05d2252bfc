import { compile } from 'css-select';
import { isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';

type Scope = ParentNode | null | undefined;
type Matcher = (element: Element) => boolean;

// Selectors are constants of the readers, so this stays small.
const matchers = new Map<string, Matcher>();

function matcher(selector: string): Matcher {
  let compiled = matchers.get(selector);
  if (!compiled) matchers.set(selector, (compiled = compile<AnyNode, Element>(selector)));
  return compiled;
}

export function all(scope: Scope, selector: string): Element[] {
  return scope ? findAll(matcher(selector), scope.children) : [];
}

export function first(scope: Scope, selector: string): Element | undefined {
  return (scope && findOne(matcher(selector), scope.children)) ?? undefined;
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

export function textOf(node: AnyNode | null | undefined): string | undefined {
  return node ? textContent(node).trim() : undefined;
}

export function text(scope: Scope, selector: string): string | undefined {
  return textOf(first(scope, selector));
}

/** Text without the badges and counts that sit inside it. Highlighted search words stay. */
export function textExcept(scope: Scope, selector: string, unwanted: string): string | undefined {
  const isUnwanted = matcher(unwanted);
  const gather = (node: AnyNode): string => {
    if (isText(node)) return node.data;
    return 'attribs' in node && !isUnwanted(node) ? node.children.map(gather).join('') : '';
  };
  return first(scope, selector)?.children.map(gather).join('').trim();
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
