export interface DecodedPage {
  html: string;
  /** The standard name, such as `utf-8` or `euc-kr`. */
  encoding: string;
}

const HEAD_BYTES = 8192;
const HEADER_LABEL = /charset\s*=\s*["']?([\w-]+)/i;
const META_LABEL = /<meta[^>]+charset\s*=\s*["']?([\w-]+)/i;

/** Decodes a page in the encoding that it declares. Throws a RangeError for one that browsers do not know. */
export function decodePage(bytes: Uint8Array, contentType: string | null): DecodedPage {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  const decoder = new TextDecoder((HEADER_LABEL.exec(contentType ?? '') ?? META_LABEL.exec(head))?.[1]);
  return { html: decoder.decode(bytes), encoding: decoder.encoding };
}
