import type { Page, Request } from '@playwright/test';

export interface PageWatch {
  /** Uncaught errors, and requests that would have left this machine. Any left at the end fail the test. */
  problems: string[];
  /** Addresses opened in another tab, as "Open in browser" and shop links are. */
  openedOutside: string[];
}

function opensAnotherTab(request: Request, page: Page): boolean {
  if (!request.isNavigationRequest()) return false;
  try {
    return request.frame().page() !== page;
  } catch (error) {
    // A new tab's first request comes before its frame exists.
    if (String(error).includes('before the frame is created')) return true;
    throw error;
  }
}

export function watchPage(page: Page): PageWatch {
  const watch: PageWatch = { problems: [], openedOutside: [] };
  page.on('pageerror', (error) => watch.problems.push(`Uncaught: ${error.stack ?? error.message}`));
  page.context().on('request', (request) => {
    if (opensAnotherTab(request, page)) watch.openedOutside.push(request.url());
  });
  // The browser resolves no name but loopback's, so this is how every such request ends.
  page.on('requestfailed', (request) => {
    if (request.failure()?.errorText === 'net::ERR_NAME_NOT_RESOLVED') {
      watch.problems.push(`Request off loopback: ${request.url()}`);
    }
  });
  return watch;
}
