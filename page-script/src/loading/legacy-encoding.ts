// The shell is UTF-8, and the post that is written into it becomes so too. This gives an EUC-KR site back the
// things that would have followed its own encoding.
import { isElement } from '../elements';
import { hookMethod } from '../hooks';
import { attributeOf, withAttribute, type Tag } from '../markup';

const ENCODING_ATTRIBUTES = new Map([
  ['script', 'charset'],
  ['link', 'charset'],
  ['form', 'accept-charset'],
]);

export function declareEncoding(tag: Tag, encoding: string): Tag | null {
  const attribute = ENCODING_ATTRIBUTES.get(tag.name);
  if (encoding === 'utf-8' || !attribute || attributeOf(tag, attribute)) return null;
  return withAttribute(tag, attribute, encoding);
}

export function declareEncodingOnNewElements(encoding: string): void {
  if (encoding === 'utf-8') return;
  hookMethod(Document.prototype, 'createElement', (_, args, proceed) => {
    const element = proceed(...args) as Node;
    const attribute = isElement(element) && ENCODING_ATTRIBUTES.get(element.localName);
    if (attribute) element.setAttribute(attribute, encoding);
    return element;
  });
}

/** Browsers offer only the decoder, so the encoder is every pair of bytes, decoded. */
function tabulateEscapes(encoding: string): Map<string, string> {
  const decoder = new TextDecoder(encoding);
  const escapes = new Map<string, string>();
  for (let lead = 0x81; lead <= 0xfe; lead += 1) {
    for (let trail = 0x41; trail <= 0xfe; trail += 1) {
      escapes.set(
        decoder.decode(Uint8Array.of(lead, trail)),
        `%${lead.toString(16)}%${trail.toString(16)}`.toUpperCase(),
      );
    }
  }
  return escapes;
}

/** Escapes the Korean in an address's query as the site expects it. */
export function encodeQuery(address: string, encoding: string): string {
  const [, start = '', query = '', fragment = ''] = /^([^?#]*)([^#]*)(.*)$/s.exec(address) ?? [];
  const beyondAscii = /[\u0080-\uffff]/g;
  if (encoding === 'utf-8' || !beyondAscii.test(query)) return address;
  const escapes = tabulateEscapes(encoding);
  return start + query.replace(beyondAscii, (letter) => escapes.get(letter) ?? letter) + fragment;
}
