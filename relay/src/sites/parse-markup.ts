import { DomHandler, type ChildNode, type Document } from 'domhandler';
import { Parser } from 'htmlparser2';

// Several times what the largest real list needs. They bound the time and stack that a page can cost.
const MAX_DEPTH = 400;
const MAX_NODES = 100_000;

export class MarkupLimitError extends Error {}

class BoundedHandler extends DomHandler {
  private nodes = 0;

  protected override addNode(node: ChildNode): void {
    if (this.tagStack.length > MAX_DEPTH) throw new MarkupLimitError(`nested over ${MAX_DEPTH} deep`);
    if (++this.nodes > MAX_NODES) throw new MarkupLimitError(`over ${MAX_NODES} nodes long`);
    super.addNode(node);
  }
}

/** Throws MarkupLimitError as soon as the page passes a limit. */
export function parseMarkup(text: string, xmlMode: boolean): Document {
  const handler = new BoundedHandler(null, { xmlMode });
  new Parser(handler, { xmlMode, lowerCaseTags: true }).end(text);
  return handler.root;
}
