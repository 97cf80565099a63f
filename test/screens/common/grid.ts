import { expect, type Page } from '@playwright/test';
import type { AppDriver, Opening } from './app-driver';

/** A CSS selector, since a query by role takes seconds on a grid of 7 columns. */
const CELL_SELECTOR = '.phone-screen:not([inert]) [data-testid^="photo-"]';
const STABLE_INTERVAL_MS = 300;
const STABLE_TIMEOUT_MS = 30_000;

export async function openLibrary(page: Page, app: AppDriver, opening: Opening) {
    const seeded = await app.open(opening);
    await app.goTo('Library');
    await expect(page.getByRole('tablist')).toBeVisible();
    return seeded;
}

/** Launches the app on the generated library of bench/catalog/write-library.ts. */
export async function launchWithSyntheticLibrary(
    page: Page,
    app: AppDriver,
    photoCount: number,
    settings?: Opening['settings']
) {
    await app.open({ settings });
    await app.close();
    await page.evaluate((count) => window.cubbyroll.writeMadeUpLibrary(count), photoCount);
    await app.launch();
}

/** The index of a synthetic library's photo; the newest has index 0. */
export const getPhotoIndex = (photoId: string) => Number.parseInt(photoId, 16);

/** The cells whose centre (`x`, `y`) can receive a touch, in reading order. */
export async function getVisibleCells(page: Page) {
    const cells = await page.locator(CELL_SELECTOR).evaluateAll((elements) =>
        elements.flatMap((element) => {
            const { left, top, width, height } = element.getBoundingClientRect();
            const x = left + width / 2;
            const y = top + height / 2;
            if (!element.contains(document.elementFromPoint(x, y))) return [];
            return { photoId: String(element.dataset.testid).replace('photo-', ''), x, y, width };
        })
    );
    return cells.sort((a, b) => a.y - b.y || a.x - b.x);
}

export async function getVisiblePhotoIds(page: Page) {
    return (await getVisibleCells(page)).map(({ photoId }) => photoId);
}

/** Waits until `columnCount` cells, with gaps of 1 point, fill the viewport's width. */
export async function expectColumnCount(page: Page, columnCount: number) {
    const viewportWidth = await page.evaluate(() => innerWidth);
    const expectedWidth = (viewportWidth - (columnCount - 1)) / columnCount;
    await expect
        .poll(async () => (await getVisibleCells(page))[0]?.width ?? 0)
        .toBeCloseTo(expectedWidth, 1);
}

/** Sets the scroll offset directly: a `fraction` of 0 is the grid's top, and 1 its end. */
export async function scrollGridTo(page: Page, fraction: number) {
    await waitForStableGrid(page);
    await page
        .locator(CELL_SELECTOR)
        .first()
        .evaluate((cell, scrollFraction) => {
            let list: Element = cell;
            while (list.parentElement && getComputedStyle(list).overflowY !== 'auto') {
                list = list.parentElement;
            }
            list.scrollTop = scrollFraction * (list.scrollHeight - list.clientHeight);
        }, fraction);
    await waitForStableGrid(page);
}

/** Waits until two consecutive samples of the visible cells are equal and not empty. */
export async function waitForStableGrid(page: Page) {
    await expect(async () => {
        const previousCells = await getVisibleCells(page);
        // A timer in the page fires after the app's shorter ones, however slow the machine is.
        await page.evaluate(
            (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
            STABLE_INTERVAL_MS
        );
        expect(previousCells).not.toEqual([]);
        expect(await getVisibleCells(page)).toEqual(previousCells);
    }).toPass({ intervals: [0], timeout: STABLE_TIMEOUT_MS });
}
