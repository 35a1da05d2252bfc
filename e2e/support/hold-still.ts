import type { Page } from '@playwright/test';

// Runs in the page. Short timers drive layout and must go on.
function letLongTimersBeHeld(): void {
  if (window !== window.top) return;
  let isHeld = false;
  window.addEventListener('hold-still', () => (isHeld = true));
  const schedule = window.setTimeout;
  Object.assign(window, {
    setTimeout: (run: (...args: unknown[]) => void, delay = 0, ...args: unknown[]) =>
      schedule(() => (isHeld && delay >= 2000) || run(...args), delay),
  });
}

/**
 * Call before the app opens. The function that it gives stops long timers from firing,
 * so that a toast or a loading state stays while it is looked at.
 */
export async function prepareHold(page: Page): Promise<() => Promise<unknown>> {
  await page.addInitScript(letLongTimersBeHeld);
  return () => page.evaluate(() => window.dispatchEvent(new Event('hold-still')));
}

/** Waits until the page has stopped changing. What never stops, such as a spinner, gets 90 frames. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frame = 0; quietFrames < 4 && frame < 90; frame += 1) {
      // react-native-web reports a layout from a timer, so a frame is not over until timers have run.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      quietFrames += 1;
    }
    observer.disconnect();
  });
}
