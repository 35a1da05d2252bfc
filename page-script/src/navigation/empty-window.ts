/** What `window.open` gives a tapped control. Shop buttons often open a blank window, and only then say where to. */
export function createEmptyWindow(navigate: (address: string) => void): object {
  const place = Object.defineProperty({ assign: navigate, replace: navigate }, 'href', { set: navigate });
  const ignore = (): void => undefined;
  return Object.defineProperty({ closed: false, focus: ignore, blur: ignore, close: ignore }, 'location', {
    get: () => place,
    set: navigate,
  });
}
