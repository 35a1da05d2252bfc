import { BLOCKED_MARK, type AdFilter } from './ad-filter';
import { cleanAttribute, isMainAddress } from './clean-markup';
import { hookMethod, hookSetter, type Realm } from '../hooks';

const REQUESTING_PROPERTIES = [
  ['HTMLScriptElement', 'src'],
  ['HTMLImageElement', 'src', 'srcset'],
  ['HTMLSourceElement', 'src', 'srcset'],
  ['HTMLIFrameElement', 'src', 'srcdoc'],
  ['HTMLLinkElement', 'href', 'imageSrcset'],
  ['HTMLMediaElement', 'src'],
  ['HTMLVideoElement', 'poster'],
  ['HTMLTrackElement', 'src'],
  ['HTMLEmbedElement', 'src'],
  ['HTMLInputElement', 'src'],
  ['HTMLObjectElement', 'data'],
] as const;

/** Addresses that scripts give to elements. */
export function guardAttributes(realm: Realm, filter: AdFilter): void {
  function assign(
    element: Element,
    attribute: unknown,
    value: unknown,
    proceed: (value: unknown) => void,
  ): void {
    const name = String(attribute).toLowerCase();
    const text = String(value);
    const cleaned = cleanAttribute(filter, element.localName, name, text);
    if (cleaned !== null) proceed(cleaned === text ? value : cleaned);
    if (!isMainAddress(name)) return;
    const wasBlocked = element.hasAttribute(BLOCKED_MARK);
    element.toggleAttribute(BLOCKED_MARK, cleaned === null);
    // A loader that waits for its ad carries on at the error. Once only, or one that retries would spin.
    if (cleaned === null && !wasBlocked) setTimeout(() => element.dispatchEvent(new Event('error')));
  }

  for (const [type, ...properties] of REQUESTING_PROPERTIES) {
    for (const property of properties) {
      hookSetter<Element>(realm[type].prototype, property, (element, value, proceed) =>
        assign(element, property, value, proceed),
      );
    }
  }
  hookMethod(realm.Element.prototype, 'setAttribute', (element, [name, value], proceed) =>
    assign(element, name, value, (next) => proceed(name, next)),
  );
  hookMethod(realm.Element.prototype, 'setAttributeNS', (element, [space, name, value], proceed) =>
    assign(element, name, value, (next) => proceed(space, name, next)),
  );
}
