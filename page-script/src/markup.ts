// Markup is edited in place, tag by tag. Parsing and printing it again would close what `document.write` left
// open and move the misnested forms that old boards rely on.

export interface Attribute {
  /** In lower case. */
  name: string;
  /** As written, so entities are not decoded. */
  value: string;
}

export interface Tag {
  /** In lower case. */
  name: string;
  attributes: Attribute[];
  /** The content of a script, a style or another element that holds no markup; otherwise empty. */
  text: string;
}

export const HOLDS_NO_MARKUP = new Set(['script', 'style', 'textarea', 'title', 'noscript', 'iframe', 'xmp']);

function readAttributes(html: string, from: number): { attributes: Attribute[]; end: number } | null {
  const next = /[\s/]*(?:>|([^\s/>][^\s/>=]*)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|([^\s>]*)))?)/y;
  const attributes: Attribute[] = [];
  next.lastIndex = from;
  for (let match = next.exec(html); match; match = next.exec(html)) {
    if (match[1] === undefined) return { attributes, end: next.lastIndex };
    attributes.push({ name: match[1].toLowerCase(), value: match[2] ?? match[3] ?? match[4] ?? '' });
  }
  return null;
}

function readText(html: string, name: string, from: number): string {
  // Only inside SVG do these two close themselves, and nowhere else are they written so.
  const closesItself = html[from - 2] === '/' && (name === 'title' || name === 'style');
  if (!HOLDS_NO_MARKUP.has(name) || closesItself) return '';
  const closing = new RegExp(`</${name}[\\s/>]`, 'gi');
  closing.lastIndex = from;
  return html.slice(from, closing.exec(html)?.index);
}

function printTag({ name, attributes, text }: Tag, ending: string): string {
  const printed = attributes.map((each) => ` ${each.name}="${each.value.replaceAll('"', '&quot;')}"`);
  return `<${name}${printed.join('')}${ending}${text}`;
}

export interface EditedMarkup {
  html: string;
  /** A last tag that was cut short, left out of `html`. */
  unfinished: string;
}

/** Offers each start tag to `edit`, which returns a replacement or null. All else stays as it was written. */
export function editTags(html: string, edit: (tag: Tag) => Tag | null): EditedMarkup {
  const opening = /<!(?=--)[\s\S]*?(?:--!?>|$)|<([a-z][^\s/>]*)/gi;
  let edited = '';
  let copiedTo = 0;

  for (let match = opening.exec(html); match; match = opening.exec(html)) {
    const name = match[1]?.toLowerCase();
    if (name === undefined) continue;
    const read = readAttributes(html, opening.lastIndex);
    if (!read)
      return { html: edited + html.slice(copiedTo, match.index), unfinished: html.slice(match.index) };

    const text = readText(html, name, read.end);
    opening.lastIndex = read.end + text.length;
    const replacement = edit({ name, attributes: read.attributes, text });
    if (!replacement) continue;
    edited +=
      html.slice(copiedTo, match.index) + printTag(replacement, html[read.end - 2] === '/' ? '/>' : '>');
    copiedTo = opening.lastIndex;
  }
  return { html: edited + html.slice(copiedTo), unfinished: '' };
}

export function attributeOf(tag: Tag, name: string): string | undefined {
  return tag.attributes.find((attribute) => attribute.name === name)?.value;
}

export function withAttribute(tag: Tag, name: string, value: string): Tag {
  return { ...tag, attributes: [{ name, value }, ...tag.attributes.filter((each) => each.name !== name)] };
}
