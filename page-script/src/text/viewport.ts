import { elementsIn } from '../elements';
import { createSheet } from '../restyling/sheet';

const VIEWPORT = 'meta[name="viewport" i]';

function hasMobileViewport(): boolean {
  const content = elementsIn(document, VIEWPORT).at(-1)?.getAttribute('content') ?? '';
  const width = /\bwidth\s*=\s*([\w-]+)/i.exec(content)?.[1];
  return width ? !(Number(width) > 480) : /initial-scale\s*=\s*1/i.test(content);
}

/** Some desktop pages claim the phone's width and then lay the post out far wider. */
export function isForDesktop(postBody: HTMLElement[]): boolean {
  if (document.contentType !== 'text/html') return false;
  return (
    !hasMobileViewport() ||
    postBody.some((part) => part.offsetWidth > document.documentElement.clientWidth * 1.25)
  );
}

export function takeDeviceWidth(): void {
  const metas = elementsIn(document, VIEWPORT);
  if (metas.length === 0) {
    metas.push(
      document.head.appendChild(Object.assign(document.createElement('meta'), { name: 'viewport' })),
    );
  }
  for (const meta of metas)
    meta.setAttribute('content', 'width=device-width, initial-scale=1, minimum-scale=1');

  const sheet = createSheet();
  sheet.add('html, body', { width: 'auto', 'min-width': '0', '-webkit-text-size-adjust': '100%' });
  sheet.add('body :not(svg *)', { 'min-width': '0', 'max-width': '100%', 'overflow-wrap': 'anywhere' });
  sheet.add('img, video', { 'object-fit': 'contain' });
}
