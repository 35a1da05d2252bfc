import { cleanArgument, cleanAssignment, hookMethod, type Realm } from '../hooks';
import { HOLDS_NO_MARKUP } from '../markup';
import type { AdFilter } from './ad-filter';
import { cleanMarkup, cleanText } from './clean-markup';
import { cleanNodes } from './clean-nodes';

const NODE_INSERTIONS = ['appendChild', 'insertBefore', 'replaceChild'];
const ELEMENT_INSERTIONS = [
  'append',
  'prepend',
  'before',
  'after',
  'replaceWith',
  'replaceChildren',
  'insertAdjacentElement',
];

function isNode(value: unknown): value is Node {
  return typeof value === 'object' && value !== null && 'nodeType' in value;
}

function guardMarkup(realm: Realm, filter: AdFilter): void {
  const clean = (markup: string): string => {
    const { html, unfinished } = cleanMarkup(filter, markup);
    return html + unfinished;
  };
  const cleanTextOf = (text: string, node: Node): string =>
    cleanText(filter, node.nodeName.toLowerCase(), text);
  const cleanContentOf = (markup: string, node: Node): string =>
    HOLDS_NO_MARKUP.has(node.nodeName.toLowerCase()) ? cleanTextOf(markup, node) : clean(markup);
  cleanAssignment(realm.Element.prototype, 'innerHTML', cleanContentOf);
  cleanAssignment(realm.ShadowRoot.prototype, 'innerHTML', cleanContentOf);
  cleanAssignment(realm.Element.prototype, 'outerHTML', (markup, element) =>
    cleanContentOf(markup, element.parentNode ?? element),
  );
  cleanAssignment(realm.Node.prototype, 'textContent', cleanTextOf);
  cleanAssignment(realm.HTMLElement.prototype, 'innerText', cleanTextOf);
  cleanArgument(realm.Element.prototype, 'insertAdjacentHTML', 1, clean);
  cleanArgument(realm.Element.prototype, 'setHTMLUnsafe', 0, clean);
  cleanArgument(realm.Range.prototype, 'createContextualFragment', 0, clean);
}

function guardWriting(realm: Realm, filter: AdFilter): void {
  // Ad tags are often written a few letters at a time, so a tag is held back until it is whole.
  const held = new WeakMap<Document, string>();
  for (const method of ['write', 'writeln']) {
    hookMethod(realm.Document.prototype, method, (target, parts, proceed) => {
      const { html, unfinished } = cleanMarkup(filter, (held.get(target) ?? '') + parts.map(String).join(''));
      held.set(target, unfinished && method === 'writeln' ? `${unfinished}\n` : unfinished);
      return proceed(html);
    });
  }
}

function guardInsertion(realm: Realm, filter: AdFilter): void {
  const cleanChild = (parent: Node, child: unknown): unknown => {
    const inStyle = parent.nodeName === 'STYLE';
    if (!isNode(child)) return inStyle && typeof child === 'string' ? filter.cleanCss(child) : child;
    if (inStyle && child.nodeValue) child.nodeValue = filter.cleanCss(child.nodeValue);
    // What DOMParser made has requested nothing yet, and has passed no hook.
    else if (child.ownerDocument !== (parent.ownerDocument ?? parent)) cleanNodes(filter, child);
    return child;
  };
  const insertions: [Node, string[]][] = [
    [realm.Node.prototype, NODE_INSERTIONS],
    [realm.Element.prototype, ELEMENT_INSERTIONS],
    [realm.Document.prototype, ['importNode', 'adoptNode']],
  ];
  for (const [owner, methods] of insertions) {
    for (const method of methods) {
      hookMethod(owner, method, (parent, args, proceed) =>
        proceed(...args.map((child) => cleanChild(parent, child))),
      );
    }
  }
}

/** Markup and ready-made elements that scripts add to the page. */
export function guardContent(realm: Realm, filter: AdFilter): void {
  guardMarkup(realm, filter);
  guardWriting(realm, filter);
  guardInsertion(realm, filter);
}
