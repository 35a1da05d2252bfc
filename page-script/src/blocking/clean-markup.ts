import { editTags, withAttribute, type Attribute, type EditedMarkup, type Tag } from '../markup';
import { BLOCKED_MARK, type AdFilter } from './ad-filter';

/** The attributes that make a request, and the elements on which they do. A link's `href` makes none. */
const REQUESTING = new Map([
  ['src', ['script', 'img', 'iframe', 'frame', 'embed', 'video', 'audio', 'source', 'track', 'input']],
  ['href', ['link', 'image', 'use', 'script']],
  ['xlink:href', ['image', 'use', 'script']],
  ['data', ['object']],
  ['poster', ['video']],
  ['background', ['body', 'table', 'td', 'th']],
  ['ping', ['a', 'area']],
]);

/** Without one of these the element is nothing, whereas a video can do without its poster. */
export function isMainAddress(attribute: string): boolean {
  return ['src', 'href', 'data'].includes(attribute);
}

/** The value without its ads, or null if nothing would be left. */
export function cleanAttribute(filter: AdFilter, tag: string, name: string, value: string): string | null {
  if (name === 'style') return filter.cleanCss(value);
  if (name === 'srcset' || name === 'imagesrcset') return value && (filter.cleanSourceSet(value) || null);
  if (name === 'srcdoc') return cleanFrameMarkup(filter, value);
  return REQUESTING.get(name)?.includes(tag) && filter.refuses(value) ? null : value;
}

function cleanFrameMarkup(filter: AdFilter, html: string): string {
  // Reading `contentWindow` is what guards a frame, and this has it read before the frame's own scripts run.
  const guard = '<script>frameElement?.contentWindow</script>';
  const cleaned = cleanMarkup(filter, html).html;
  return cleaned.includes(guard) ? cleaned : cleaned.replace(/<script\b/i, (opening) => guard + opening);
}

function decodeEntities(value: string): string {
  // A plain `&` between query parameters is common, and parsing is slow.
  if (!/&#|&(?!amp;)\w+;/.test(value)) return value.replaceAll('&amp;', '&');
  const parsed = new DOMParser().parseFromString(
    `<body title="${value.replaceAll('"', '&quot;')}">`,
    'text/html',
  );
  return parsed.body.title;
}

/** The text of a style or script element, without its ads. */
export function cleanText(filter: AdFilter, tag: string, text: string): string {
  if (tag === 'style') return filter.cleanCss(text);
  return tag === 'script' ? filter.cleanScript(text) : text;
}

function cleanTag(filter: AdFilter, tag: Tag): Tag | null {
  const text = cleanText(filter, tag.name, tag.text);
  const attributes: Attribute[] = [];
  let changed = text !== tag.text;
  let blocked = false;

  for (const attribute of tag.attributes) {
    const value = decodeEntities(attribute.value);
    const cleaned = cleanAttribute(filter, tag.name, attribute.name, value);
    changed ||= cleaned !== value;
    if (cleaned === null) blocked ||= isMainAddress(attribute.name);
    else
      attributes.push(
        cleaned === value ? attribute : { ...attribute, value: cleaned.replaceAll('&', '&amp;') },
      );
  }

  if (!blocked) return changed ? { ...tag, attributes, text } : null;
  // A script that loses its address would otherwise run the text inside it.
  return withAttribute({ ...tag, attributes, text: '' }, BLOCKED_MARK, '');
}

export function cleanMarkup(filter: AdFilter, html: string): EditedMarkup {
  return editTags(html, (tag) => cleanTag(filter, tag));
}
