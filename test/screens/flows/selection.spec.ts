import { CLASS } from '@/bench/catalog/made-up-class';
import { expect, test } from '../common/fixtures';
import {
    expectColumnCount,
    getPhotoIndex,
    getVisibleCells,
    getVisiblePhotoIds,
    launchWithSyntheticLibrary,
    openLibrary,
    scrollGridTo,
    waitForStableGrid,
} from '../common/grid';
import {
    actOnSelection,
    expectSelected,
    filterChip,
    photoCell,
    photoCells,
    selectionToolbar,
    selectPhotos,
} from '../common/library';
import { centreOf } from '../common/touch';

async function openGrid(page, app, opening) {
    const seeded = await openLibrary(page, app, opening);
    await expectColumnCount(page, 3);
    return { ...seeded, cells: seeded.photoIds.map((photoId) => photoCell(page, photoId)) };
}

async function expectCellsSelected(cells) {
    for (const cell of cells) await expect(cell).toHaveAttribute('aria-pressed', 'true');
}

test.describe('dragging', () => {
    test('check 5: a sideways drag across photos 1 to 6 shows "6 selected"', async ({
        page,
        app,
        touch,
    }) => {
        const { cells } = await openGrid(page, app, { photos: 10 });
        await touch.longPress(cells[7]);
        await expectSelected(page, 1);
        await touch.tap(cells[7]);
        await expectSelected(page, 0);

        await touch.drag(cells[0], ...cells.slice(1, 6));

        await expect(selectionToolbar(page).getByText('6 selected')).toBeVisible();
        await expectCellsSelected(cells.slice(0, 6));
    });

    test('a drag from a selected photo deselects', async ({ page, app, touch }) => {
        const { cells } = await openGrid(page, app, { photos: 9 });
        await touch.tap(page.getByRole('button', { name: /^Today/ }));
        await expectSelected(page, 9);

        await touch.drag(cells[5], cells[3]);

        await expectSelected(page, 6);
        await expectCellsSelected([...cells.slice(0, 3), ...cells.slice(6)]);
    });

    test('a fast drag skips no photo', async ({ page, app, touch }) => {
        const { photoIds } = await openLibrary(page, app, {
            photos: 15,
            settings: { gridColumns: 7 },
        });
        await selectPhotos(page, touch, [photoIds[14]]);

        // From the first cell of row 1 to the last cell of row 2.
        await touch.swipe(photoCell(page, photoIds[0]), { dx: 335, dy: 56 });

        await expectSelected(page, 15);
    });

    test('a drag that scrolls over 300 photos selects 300', async ({ page, app, touch }) => {
        await launchWithSyntheticLibrary(page, app, 300, { gridColumns: 5 });
        await app.goTo('Library');
        await waitForStableGrid(page);
        const cells = await getVisibleCells(page);
        await selectPhotos(page, touch, [cells[1].photoId]);
        const toolbarCentre = await centreOf(selectionToolbar(page));

        await touch.down(cells[0]);
        await touch.moveTo(cells[4]);
        await touch.moveTo({ x: cells[4].x, y: toolbarCentre.y });
        await expect(page.getByText('300 selected')).toBeVisible({ timeout: 90_000 });
        await touch.up();

        await expectSelected(page, 300);
        const [firstVisibleId] = await getVisiblePhotoIds(page);
        expect(getPhotoIndex(firstVisibleId)).toBeGreaterThan(240);
    });

    test('a vertical drag scrolls and selects nothing', async ({ page, app, touch }) => {
        const { cells, photoIds } = await openGrid(page, app, { photos: 24 });
        await selectPhotos(page, touch, [photoIds[0]]);

        await touch.drag(cells[7], { x: 195, y: 200 });

        await expect(cells[0]).not.toBeInViewport();
        await expectSelected(page, 1);
    });

    test('a sideways drag outside selection mode selects nothing', async ({ page, app, touch }) => {
        const { cells } = await openGrid(page, app, { photos: 4 });

        await touch.drag(cells[0], cells[2]);
        await touch.longPress(cells[3]);

        await expectSelected(page, 1);
    });

    test('a movement of exactly the touch slop is not a long press', async ({
        page,
        app,
        touch,
    }) => {
        const { cells } = await openGrid(page, app, { photos: 3 });
        const webTouchSlop = 15;
        const y = Math.round((await centreOf(cells[0])).y);

        // A mouse, because Chromium suppresses a touch's first points of movement.
        await page.mouse.move(50, y);
        await page.mouse.down();
        await page.mouse.move(50 + webTouchSlop, y);
        await page.mouse.move(200, y);
        await touch.hold();

        await expect(selectionToolbar(page)).toHaveCount(0);
    });

    test('the click that ends a mouse drag does not toggle a photo', async ({ page, app }) => {
        const { cells } = await openGrid(page, app, { photos: 3 });
        await cells[0].hover();
        await page.mouse.down();
        await expectSelected(page, 1);

        await page.mouse.up();
        await cells[1].click();

        await expectSelected(page, 2);
    });
});

test('six neighbouring photos get two of 24 children in at most six gestures', async ({
    page,
    app,
    touch,
}) => {
    const children = CLASS.map(({ name }) => name);
    const { cells } = await openGrid(page, app, { children, photos: 9 });
    await expect(page.getByRole('tab')).toHaveCount(2 + 24);
    const gestureCounter = await page.evaluateHandle(() => {
        const counter = { count: 0 };
        addEventListener('touchstart', () => counter.count++, { capture: true });
        return counter;
    });

    await touch.down(cells[0]);
    await expectSelected(page, 1);
    await touch.moveTo(cells[5]);
    // Lifting while moving starts a fling, and Chromium discards the tap that stops a fling.
    await touch.hold(120);
    await touch.up();
    await expectSelected(page, 6);
    await actOnSelection(page, 'Tag');
    await touch.tap(page.getByRole('checkbox', { name: 'Ben' }));
    // Otherwise `tap` would scroll it into view without a counted gesture.
    await expect(page.getByRole('checkbox', { name: 'Mia' })).toBeInViewport();
    await touch.tap(page.getByRole('checkbox', { name: 'Mia' }));
    await touch.tap(page.getByRole('button', { name: 'Save' }));

    await expect
        .poll(async () => (await app.entries()).map(({ tags }) => tags.length))
        .toEqual([2, 2, 2, 2, 2, 2, 0, 0, 0]);
    await expect(selectionToolbar(page)).toBeHidden();
    expect(await gestureCounter.jsonValue()).toEqual({ count: 5 });
});

test('no cell moves on entering or leaving selection', async ({ page, app, touch }) => {
    await launchWithSyntheticLibrary(page, app, 90);
    await app.goTo('Library');
    // The toolbar covers the last visible row.
    const getTopCells = async () => (await getVisibleCells(page)).slice(0, 6);

    for (const fraction of [1, 0.5, 0]) {
        await scrollGridTo(page, fraction);
        const expectedCells = await getTopCells();

        await touch.longPress(expectedCells[4]);
        await expectCellsSelected([photoCell(page, expectedCells[4].photoId)]);
        expect(await getTopCells()).toEqual(expectedCells);

        await touch.tap(page.getByRole('button', { name: 'End selection' }));
        await expect(selectionToolbar(page)).toBeHidden();
        expect(await getTopCells()).toEqual(expectedCells);
    }
});

test("a day's heading selects the day, and then deselects it", async ({ page, app, touch }) => {
    const photos = [{}, {}, { daysAgo: 1 }, { daysAgo: 1 }, { daysAgo: 1 }];
    const { photoIds } = await openGrid(page, app, { photos });
    await selectPhotos(page, touch, [photoIds[0], photoIds[2]]);
    const heading = page.getByRole('button', { name: 'Yesterday, select 3 photos' });

    await touch.tap(heading);
    await expectSelected(page, 4);
    await touch.tap(heading);
    await expectSelected(page, 1);
});

test('the Select button enters selection without a gesture', async ({ page, app }) => {
    const { cells } = await openGrid(page, app, { photos: 3 });

    await page.getByRole('button', { name: 'Select', exact: true }).press('Enter');
    await expectSelected(page, 0);
    await cells[1].press('Enter');

    await expectSelected(page, 1);
});

test("a child's grid supports selection", async ({ page, app, touch }) => {
    const { photoIds, childIds } = await app.open({ photos: Array(3).fill({ tags: ['Mia'] }) });
    await app.goTo('Child', { childId: childIds.Mia });
    await selectPhotos(page, touch, [photoIds[0]]);

    await touch.drag(photoCell(page, photoIds[1]), photoCell(page, photoIds[2]));

    await expectSelected(page, 3);
});

test.describe('the selection is cleared by', () => {
    test.beforeEach(async ({ page, app, touch }) => {
        const { photoIds } = await openGrid(page, app, { photos: 3 });
        await selectPhotos(page, touch, photoIds.slice(0, 2));
    });

    async function expectGridWithoutSelection(page) {
        await expect(selectionToolbar(page)).toBeHidden();
        await expect(photoCells(page)).toHaveCount(3);
        await expect(page.getByRole('button', { name: /^Photo, /, pressed: true })).toHaveCount(0);
    }

    test('Back, which leaves the screen only the second time', async ({ page }) => {
        // Android's Back button dispatches the same action.
        const goBack = () => page.evaluate(() => window.cubbyroll.navigation.goBack());

        await goBack();
        await expectGridWithoutSelection(page);

        await goBack();
        await expect(page.getByRole('heading', { name: 'Library' })).toBeHidden();
    });

    test('the close button', async ({ page, touch }) => {
        await touch.tap(page.getByRole('button', { name: 'End selection' }));
        await expectGridWithoutSelection(page);
    });

    test('a change of filter', async ({ page, touch }) => {
        await touch.tap(filterChip(page, 'Untagged'));
        await expectGridWithoutSelection(page);
    });
});

test('a deleted photo is removed from the selection', async ({ page, app, touch }) => {
    const { photoIds } = await openGrid(page, app, { photos: 3 });
    await selectPhotos(page, touch, photoIds.slice(0, 2));

    await page.evaluate((id) => window.cubbyroll.catalog.deletePhotos([id]), photoIds[0]);

    await expectSelected(page, 1);
    await expect.poll(() => getVisiblePhotoIds(page)).toEqual(photoIds.slice(1));
});

test('a photo that stops matching the filter is removed from the selection', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await openGrid(page, app, { photos: Array(3).fill({ tags: ['Mia'] }) });
    await touch.tap(filterChip(page, 'Mia'));
    await selectPhotos(page, touch, photoIds.slice(0, 2));

    await page.evaluate(
        (id) => window.cubbyroll.catalog.update([id], (entry) => ({ ...entry, tags: [] })),
        photoIds[1]
    );

    await expectSelected(page, 1);
});
