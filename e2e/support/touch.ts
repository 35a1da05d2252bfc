import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point of the screen, or the middle of an element. */
type Place = Point | Locator;

export interface Finger {
  moveTo(place: Place): Promise<void>;
  lift(): Promise<void>;
}

export interface Touch {
  tap(place: Place): Promise<void>;
  /** A quick stroke that lifts while still moving. */
  swipe(from: Place, by: Partial<Point>): Promise<void>;
  /** Rests for `holdMs`, moves, and comes to a stop before lifting. */
  drag(from: Place, to: Place, holdMs?: number): Promise<void>;
  /** Puts a finger down, for looking at the screen in the middle of a gesture. */
  press(place: Place): Promise<Finger>;
}

const STEPS = 12;
const REST_MS = 150;

async function locate(place: Place): Promise<Point> {
  if ('x' in place) return place;
  await place.scrollIntoViewIfNeeded();
  const box = await place.boundingBox();
  if (!box) throw new Error(`${place} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch input, through the DevTools protocol: Playwright's own can only tap. */
export async function createTouch(page: Page): Promise<Touch> {
  const session = await page.context().newCDPSession(page);

  async function press(place: Place): Promise<Finger> {
    let at = await locate(place);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
    return {
      moveTo: async (target) => {
        const [from, to] = [at, await locate(target)];
        for (let step = 1; step <= STEPS; step += 1) {
          const part = step / STEPS;
          at = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
          await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
        }
      },
      lift: async () => {
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      },
    };
  }

  return {
    press,
    tap: (place) => ('x' in place ? page.touchscreen.tap(place.x, place.y) : place.tap()),
    swipe: async (from, { x = 0, y = 0 }) => {
      const start = await locate(from);
      const finger = await press(start);
      await finger.moveTo({ x: start.x + x, y: start.y + y });
      await finger.lift();
    },
    drag: async (from, to, holdMs = REST_MS) => {
      const end = await locate(to);
      const finger = await press(from);
      await page.waitForTimeout(holdMs);
      await finger.moveTo(end);
      await page.waitForTimeout(REST_MS);
      await finger.lift();
    },
  };
}
