const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Array.from('"\\[]{}', (mark) =>
  mark.charCodeAt(0),
);

/** Follows the brackets of JSON without parsing it, since deep nesting overflows a phone's parser. */
export function outlineJson(bytes: Uint8Array, maxDepth: number): 'closed' | 'unclosed' | 'tooDeep' {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth++;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    if (depth > maxDepth) return 'tooDeep';
  }
  return depth > 0 ? 'unclosed' : 'closed';
}
