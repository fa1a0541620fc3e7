import type { Locator } from '@playwright/test';

const DEFAULT_STEP_COUNT = 12;

/** A position in an element, as fractions of its width and height from the top left corner. */
interface RelativePoint {
  x: number;
  y: number;
}

/** The straight path of one finger. */
export interface TouchPath {
  start: RelativePoint;
  end: RelativePoint;
}

/**
 * Moves one finger along each path with Chromium's touch input, one step per frame, and lifts them.
 * The browser decides between scrolling and the app's gestures as it does for a real touch.
 */
export async function performTouchGesture(
  target: Locator,
  paths: readonly TouchPath[],
  stepCount = DEFAULT_STEP_COUNT,
): Promise<void> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error('target is not visible, so it has no bounding box');
  }
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const progress = stepIndex / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ start, end }, id) => ({
        id,
        x: box.x + box.width * (start.x + (end.x - start.x) * progress),
        y: box.y + box.height * (start.y + (end.y - start.y) * progress),
      })),
    });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Returns a horizontal pinch around `centerX`. The gaps are the distances between the fingers. */
export function buildPinchPaths(centerX: number, startGap: number, endGap: number): TouchPath[] {
  return [-0.5, 0.5].map((side) => ({
    start: { x: centerX + side * startGap, y: 0.5 },
    end: { x: centerX + side * endGap, y: 0.5 },
  }));
}

export function buildDragPaths(startX: number, endX: number): TouchPath[] {
  return [{ start: { x: startX, y: 0.5 }, end: { x: endX, y: 0.5 } }];
}
