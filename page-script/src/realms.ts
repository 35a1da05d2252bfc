import { afterGetter, type Realm } from './hooks';

/** Another origin's window hides its prototype, which tells it apart without an exception. */
function isReachable(frame: unknown): frame is Realm {
  return typeof frame === 'object' && frame !== null && Reflect.getPrototypeOf(frame) !== null;
}

/**
 * Calls `guard` once for this window, and once for each frame that the page's scripts can reach into: a blank
 * frame has fresh built-ins, which ad code uses to get round hooks.
 */
export function forEachRealm(guard: (realm: Realm) => void): void {
  // A frame keeps its window object when it navigates, but not its built-ins.
  const guarded = new WeakSet<object>();

  function visit(realm: unknown): void {
    if (!isReachable(realm) || guarded.has(realm.Element)) return;
    guarded.add(realm.Element);
    guard(realm);

    const frames = realm.HTMLIFrameElement.prototype;
    afterGetter(frames, 'contentWindow', visit);
    afterGetter(frames, 'contentDocument', (content) => visit((content as Document | null)?.defaultView));
    // A blank frame loads as it is inserted, so this also covers one that is reached as `frames[0]`.
    realm.document.addEventListener(
      'load',
      ({ target }) => visit(target && Reflect.get(target, 'contentWindow')),
      true,
    );
  }

  visit(window);
}
