import { Parser } from 'htmlparser2';

/** A plain object, because building htmlparser2's own DOM took two fifths of a reader's time. */
export interface Element {
  name: string;
  attribs: Record<string, string>;
  children: (Element | string)[];
  parent: Element | null;
  /** The elements on either side. */
  previous: Element | null;
  next: Element | null;
}

// Several times what the largest real list needs. They bound the time and stack that a page can cost.
const MAX_DEPTH = 400;
const MAX_ELEMENTS = 50_000;

export class MarkupLimitError extends Error {}

/** Gives the page's root. Throws MarkupLimitError as soon as the page passes a limit. */
export function parseMarkup(text: string, xmlMode: boolean): Element {
  const root: Element = { name: '', attribs: {}, children: [], parent: null, previous: null, next: null };
  let open = root;
  let previous: Element | null = null;
  let depth = 0;
  let elements = 0;

  const parser = new Parser(
    {
      onopentag(name, attribs) {
        if (++depth > MAX_DEPTH) throw new MarkupLimitError(`is nested over ${MAX_DEPTH} deep`);
        if (++elements > MAX_ELEMENTS) throw new MarkupLimitError(`has over ${MAX_ELEMENTS} elements`);
        const element: Element = { name, attribs, children: [], parent: open, previous, next: null };
        if (previous) previous.next = element;
        open.children.push(element);
        open = element;
        previous = null;
      },
      onclosetag() {
        depth--;
        previous = open;
        open = open.parent ?? root;
      },
      ontext(data) {
        open.children.push(data);
      },
    },
    { xmlMode, lowerCaseTags: true },
  );
  parser.end(text);
  return root;
}
