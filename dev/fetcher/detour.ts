// Runs inside a stand-in post in the web build. The post keeps its real addresses, so that the ad
// blocker judges them as it would on a phone; whatever it lets through is then sent to the stand-in server.

const RESOURCES = 'img[src], iframe[src], script[src], link[rel="stylesheet"][href]';

function barTheInternet(): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content =
    "default-src http://127.0.0.1:* http://localhost:* data: blob: 'unsafe-inline' 'unsafe-eval'";
  document.head.append(policy);
}

/** Save all images must still find the real address, and no other. */
function redirectImage(image: HTMLImageElement, real: string, standIn: string): void {
  const { getAttribute } = Element.prototype;
  const srcset = image.getAttribute('srcset');
  image.srcset = standIn;
  image.getAttribute = (name) => (name === 'srcset' ? srcset : getAttribute.call(image, name));
  Object.defineProperty(image, 'currentSrc', { value: real, configurable: true });
}

function redirect(element: Element, sitesOrigin: string): void {
  const attribute = element instanceof HTMLLinkElement ? 'href' : 'src';
  const url = URL.parse(element.getAttribute(attribute) ?? '', document.baseURI);
  if (!url?.protocol.startsWith('http') || url.port !== '') return;
  const standIn = `${sitesOrigin}/${url.host}${url.pathname}${url.search}`;

  if (element instanceof HTMLImageElement) {
    redirectImage(element, url.href, standIn);
  } else if (element instanceof HTMLScriptElement) {
    // A script element loads only once.
    element.replaceWith(Object.assign(document.createElement('script'), { src: standIn, async: false }));
  } else {
    element.setAttribute(attribute, standIn);
  }
}

export function start(sitesOrigin: string): void {
  barTheInternet();
  new MutationObserver((changes) => {
    const nodes = changes.flatMap((change) =>
      change.attributeName ? [change.target] : [...change.addedNodes],
    );
    const elements = nodes.filter((node) => node instanceof Element);
    const candidates = new Set(
      elements.flatMap((element) => [element, ...element.querySelectorAll(RESOURCES)]),
    );
    for (const element of candidates) if (element.matches(RESOURCES)) redirect(element, sitesOrigin);
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['src', 'href'] });
}
