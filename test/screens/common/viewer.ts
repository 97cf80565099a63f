import { expect, type Page } from '@playwright/test';
import type { Touch } from './touch';

/** CSS selector of the images that decode a photo's full-size file. */
export const FULL_IMAGE_SELECTOR = 'img:not([src*=".thumb."])';

export const getPager = (page: Page) => page.getByTestId('pager');

export const getCurrentPhoto = (page: Page) => page.getByRole('img', { name: /^Photo taken/ });

/** Waits until the full-size image of `photoId` is centred horizontally in the Viewer. */
export async function expectCurrentPhoto(page: Page, photoId: string) {
    const image = getCurrentPhoto(page).locator(`${FULL_IMAGE_SELECTOR}[src*="${photoId}"]`);
    // Measured in one step, because a new page window remounts the image.
    const getCentreX = () =>
        image.evaluate((element) => {
            const { left, width } = element.getBoundingClientRect();
            return left + width / 2;
        });
    await expect
        .poll(getCentreX, { intervals: [50] })
        .toBeCloseTo(page.viewportSize().width / 2, 1);
}

/** Releases at zero velocity, because Chromium discards a tap that interrupts a fling. */
export function swipeToPhoto(page: Page, touch: Touch, direction: 'older' | 'newer') {
    const { width, height } = page.viewportSize();
    const left = { x: width / 3, y: height / 4 };
    const right = { x: (2 * width) / 3, y: height / 4 };
    return direction === 'older' ? touch.drag(right, left) : touch.drag(left, right);
}

/** `distance` is in points. */
export function dragPhotoDown(page: Page, touch: Touch, distance: number) {
    const { width, height } = page.viewportSize();
    const start = { x: width / 2, y: height / 4 };
    return touch.drag(start, { x: start.x, y: start.y + distance });
}
