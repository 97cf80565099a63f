import AxeBuilder from '@axe-core/playwright';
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
    filterChip,
    openFromLibrary,
    photoCell,
    photoCells,
    selectPhotos,
} from '../common/library';
import { referencePhotos } from '../common/seeds';

const GRID_CENTRE = { x: 195, y: 480 };
const PINCH_IN = { from: 160, to: 70 };
const PINCH_OUT = { from: 70, to: 160 };

const getDayHeadings = (page) => page.getByRole('button', { name: /, select \d+ photos?$/ });

/** The first visible cell at or after `GRID_CENTRE` in reading order. */
async function getCentreCell(page) {
    const cells = await getVisibleCells(page);
    return cells.find(({ x, y }) => x >= GRID_CENTRE.x - 1 && y >= GRID_CENTRE.y);
}

function countFullSizeImages(page) {
    return page.evaluate(() => {
        const { catalog } = window.cubbyroll;
        const ids = catalog.sections('all').flatMap(({ photoIds }) => photoIds);
        const uris = new Set(ids.map((id) => catalog.resolve(catalog.entry(id).photo.fileUri)));
        return [...document.images].filter(({ src }) => uris.has(src)).length;
    });
}

test.describe('columns', () => {
    test('check 4: pinching in at 3 columns shows 4, also after a restart', async ({
        page,
        app,
        touch,
    }) => {
        await openLibrary(page, app, { photos: 10 });
        await expectColumnCount(page, 3);

        await touch.pinch(GRID_CENTRE, PINCH_IN);
        await expectColumnCount(page, 4);

        await app.restart();
        await app.goTo('Library');
        await expectColumnCount(page, 4);
    });

    for (const { direction, gap, gridColumns, expectedCounts } of [
        { direction: 'in', gap: PINCH_IN, gridColumns: 2, expectedCounts: [3, 4, 5, 7, 7] },
        { direction: 'out', gap: PINCH_OUT, gridColumns: 7, expectedCounts: [5, 4, 3, 2, 2] },
    ]) {
        test(`each pinch ${direction} takes one step and keeps the focal photo at its height`, async ({
            page,
            app,
            touch,
        }) => {
            await launchWithSyntheticLibrary(page, app, 1000, { gridColumns });
            await app.goTo('Library');
            await scrollGridTo(page, 0.8);

            for (const columnCount of expectedCounts) {
                const before = await getCentreCell(page);

                await touch.pinch(before, gap);

                await expectColumnCount(page, columnCount);
                await waitForStableGrid(page);
                const cells = await getVisibleCells(page);
                const after = cells.find(({ photoId }) => photoId === before.photoId);
                expect(after?.y, `y at ${columnCount} columns`).toBeCloseTo(before.y, -1);
            }
        });
    }

    test('the grid scrolls after a two-finger touch that is not a pinch', async ({
        page,
        app,
        touch,
    }) => {
        await launchWithSyntheticLibrary(page, app, 60);
        await app.goTo('Library');
        await waitForStableGrid(page);
        const [firstPhotoId] = await getVisiblePhotoIds(page);

        await touch.pinch(GRID_CENTRE, { from: 100, to: 100 });
        await waitForStableGrid(page);
        await touch.drag({ x: 195, y: 700 }, { x: 195, y: 250 });

        await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
        await expect.poll(() => getVisiblePhotoIds(page)).not.toContain(firstPhotoId);
    });

    test('two labelled buttons change the column count without a gesture', async ({
        page,
        app,
    }) => {
        await openLibrary(page, app, { photos: 3 });

        await page.getByRole('button', { name: 'Smaller photos, now 3 in a row' }).press('Enter');
        await expectColumnCount(page, 4);
        await expect(page.getByRole('button', { name: /^Smaller photos/ })).toBeFocused();

        await page.getByRole('button', { name: 'Larger photos, now 4 in a row' }).press('Enter');
        await expectColumnCount(page, 3);
    });
});

test.describe('rows', () => {
    test('photos are newest first, under Today, Yesterday or their date', async ({ page, app }) => {
        const { photoIds } = await openLibrary(page, app, {
            photos: [{}, {}, { daysAgo: 1 }, { takenAt: '2024-09-12T09:30:00' }],
        });

        await expect.poll(() => getVisiblePhotoIds(page)).toEqual(photoIds);
        await expect(getDayHeadings(page)).toHaveText(['Today', 'Yesterday', 'Thu, Sep 12, 2024']);
    });

    test('a cell shows its tag count, and its label names the children', async ({ page, app }) => {
        const { photoIds } = await openLibrary(page, app, {
            photos: [{ tags: ['Leo', 'Mia'] }, { takenAt: '2024-09-12T09:30:00' }],
        });
        const [taggedCell, untaggedCell] = photoIds.map((photoId) => photoCell(page, photoId));

        await expect(taggedCell).toHaveText('2');
        await expect(taggedCell).toHaveAccessibleName(/, Leo, Mia$/);
        await expect(untaggedCell).toHaveText('');
        await expect(untaggedCell).toHaveAccessibleName(
            /^Photo, Thu, Sep 12, 2024, 9:30\sAM, untagged$/
        );
    });

    test("sections follow the capture's time zone, not UTC or the current one", async ({
        page,
        app,
    }) => {
        const session = await page.context().newCDPSession(page);
        const setTimeZone = (timezoneId) =>
            session.send('Emulation.setTimezoneOverride', { timezoneId });
        await setTimeZone('America/Los_Angeles');
        // Midnight in UTC falls between the two, and in Sydney both fall on the 16th.
        await app.open({
            photos: [
                { takenAt: '2024-01-15T16:09:00-08:00' },
                { takenAt: '2024-01-15T15:52:00-08:00' },
            ],
        });

        await setTimeZone('Australia/Sydney');
        await app.restart();
        await app.goTo('Library');

        expect(await page.evaluate(() => new Date('2024-01-15').getTimezoneOffset())).toBe(-660);
        await expect(getDayHeadings(page)).toHaveAccessibleName(
            'Mon, Jan 15, 2024, select 2 photos'
        );
    });

    test('recycled rows show consecutive photos while scrolling', async ({ page, app, touch }) => {
        await launchWithSyntheticLibrary(page, app, 120);
        await app.goTo('Library');
        await waitForStableGrid(page);

        for (let dragCount = 0; dragCount < 3; dragCount++) {
            await touch.drag({ x: 195, y: 780 }, { x: 195, y: 230 });
            await waitForStableGrid(page);

            const indices = (await getVisiblePhotoIds(page)).map(getPhotoIndex);
            expect(indices[0]).toBeGreaterThan(0);
            expect(indices).toEqual(indices.map((_, offset) => indices[0] + offset));
        }
    });

    test('10,000 photos at 7 columns mount a bounded number of cells and full-size images', async ({
        page,
        app,
        touch,
    }) => {
        test.slow();
        await launchWithSyntheticLibrary(page, app, 10_000, { gridColumns: 7 });
        await app.goTo('Library');

        for (const fraction of [0, 1, 0.5]) {
            await scrollGridTo(page, fraction);
            const [firstPhotoId] = await getVisiblePhotoIds(page);
            expect(getPhotoIndex(firstPhotoId) / 10_000).toBeCloseTo(fraction, 1);
            expect(await photoCells(page).count()).toBeLessThan(300);
            expect(await photoCells(page).locator('img').count()).toBeGreaterThan(50);
            expect(await countFullSizeImages(page)).toBe(0);
        }

        await touch.tap(await getCentreCell(page));
        await expect.poll(() => countFullSizeImages(page)).toBeGreaterThan(0);
        expect(await countFullSizeImages(page)).toBeLessThanOrEqual(3);
    });
});

test.describe('filters', () => {
    const photos = [{ tags: ['Mia'] }, {}, { tags: ['Mia', 'Leo'] }];

    test('the chips are All, Untagged and then each child', async ({ page, app }) => {
        await openLibrary(page, app, { photos });

        await expect(page.getByRole('tab')).toHaveText(['All', 'Untagged', /Leo$/, /Mia$/]);
    });

    test('a chip filters the grid', async ({ page, app, touch }) => {
        const { photoIds } = await openLibrary(page, app, { photos });
        const expectedIdsByChip = {
            Mia: [photoIds[0], photoIds[2]],
            Leo: [photoIds[2]],
            Untagged: [photoIds[1]],
            All: photoIds,
        };

        for (const [name, expectedIds] of Object.entries(expectedIdsByChip)) {
            await touch.tap(filterChip(page, name));
            await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
            await expect.poll(() => getVisiblePhotoIds(page)).toEqual(expectedIds);
        }
    });

    test("a deleted child's filter falls back to All", async ({ page, app, touch }) => {
        const { childIds } = await openLibrary(page, app, {
            children: ['Ada', 'Ben', 'Cleo', 'Dev', 'Elif', 'Finn'],
            photos: [{ tags: ['Zoë'] }, {}],
        });
        await touch.tap(filterChip(page, 'Zoë'));
        await expect(photoCells(page)).toHaveCount(1);

        await page.evaluate((id) => window.cubbyroll.catalog.deleteChild(id), childIds.Zoë);

        await expect(page.getByRole('tab', { name: 'All', selected: true })).toBeInViewport();
        await expect(photoCells(page)).toHaveCount(2);
    });

    test('photos with more faces than tags open with their faces showing', async ({
        page,
        app,
        touch,
    }) => {
        const faces = ['Mia', 'Leo'];
        const { photoIds } = await app.open({
            photos: [{ faces }, { faces, named: ['Mia'] }, { faces, tags: faces }],
        });
        await app.goTo('PartlyTagged');
        await expect.poll(() => getVisiblePhotoIds(page)).toEqual([photoIds[1]]);

        await touch.tap(photoCell(page, photoIds[1]));

        await expect(page.getByRole('button', { name: /^Face \d/ })).toHaveCount(2);
    });
});

test.describe('empty states', () => {
    test('an empty Library links to the camera', async ({ page, app, touch }) => {
        await openLibrary(page, app, {});
        await expect(page.getByText('No photos yet')).toBeVisible();

        await touch.tap(page.getByRole('button', { name: 'Take a photo' }));

        await expect(page.getByRole('button', { name: 'Library' })).toBeVisible();
    });

    for (const { chip, title } of [
        { chip: 'Untagged', title: 'Every photo is tagged' },
        { chip: '%{count} <b>', title: 'No photos of %{count} <b> yet' },
    ]) {
        test(`"${title}" links to All`, async ({ page, app, touch }) => {
            await openLibrary(page, app, {
                children: ['%{count} <b>'],
                photos: [{ tags: ['Mia'] }],
            });
            await touch.tap(filterChip(page, chip));
            await expect(page.getByText(title)).toBeVisible();

            await touch.tap(page.getByRole('button', { name: 'Show all photos' }));

            await expect(photoCells(page)).toHaveCount(1);
        });
    }
});

test.describe('header', () => {
    test('the badge shows the pending suggestion count', async ({ page, app }) => {
        await openLibrary(page, app, {
            photos: [{ faces: ['Mia'] }, { faces: ['Mia'] }, ...referencePhotos('Mia')],
        });

        const button = page.getByRole('button', { name: 'Suggestions, 2 to review' });
        await expect(button).toHaveText('2');
    });

    test('its buttons open Suggestions, Children and Settings', async ({ page, app, touch }) => {
        await openLibrary(page, app, {});

        for (const screen of ['Suggestions', 'Children', 'Settings'] as const) {
            await openFromLibrary(page, screen);
            await expect(page.getByRole('heading', { name: screen, exact: true })).toBeVisible();
            await touch.tap(page.getByRole('button', { name: 'Back', exact: true }));
        }
    });
});

test.describe('a damaged record file', () => {
    const listDamagedFiles = async (app) =>
        (await app.listFiles()).filter((path) => path.includes('damaged'));
    const getNotice = (page) => page.getByText('Some details couldn’t be read');

    test.beforeEach(async ({ page, app }) => {
        await app.open({ photos: 2 });
        await app.close();
        const recordPaths = (await app.listFiles()).filter((path) =>
            /\d{4}-\d\d-\d\d\/.*\.json$/.test(path)
        );
        await page.evaluate(async (paths) => {
            const { files } = window.cubbyroll;
            for (const path of paths) await files.write(files.documentFolder + path, '[{"photo":');
        }, recordPaths);
        await app.launch();
        await app.goTo('Library');
    });

    test('is kept when discarding it is cancelled', async ({ page, app, touch }) => {
        await touch.tap(page.getByRole('button', { name: 'Discard file' }));
        await touch.tap(page.getByRole('button', { name: 'Cancel' }));

        await expect(getNotice(page)).toBeVisible();
        expect(await listDamagedFiles(app)).toHaveLength(1);
    });

    test('is discarded on confirmation, without its photos', async ({ page, app, touch }) => {
        await touch.tap(page.getByRole('button', { name: 'Discard file' }));
        await touch.tap(page.getByRole('button', { name: 'Discard', exact: true }));

        await expect(getNotice(page)).toBeHidden();
        expect(await listDamagedFiles(app)).toEqual([]);
        await expect(photoCells(page)).toHaveCount(2);
    });
});

test.describe('accessibility', () => {
    const opening = { photos: [{ tags: ['Mia'] }, {}, {}], settings: { gridColumns: 7 } };
    test.use({ viewport: { width: 320, height: 568 } });

    test('axe finds no WCAG AA violation, in or out of selection', async ({ page, app, touch }) => {
        const { photoIds } = await openLibrary(page, app, opening);
        const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']);
        await expectColumnCount(page, 7);
        expect((await axe.analyze()).violations).toEqual([]);

        await selectPhotos(page, touch, [photoIds[0]]);
        expect((await axe.analyze()).violations).toEqual([]);
    });

    test('every target measures at least 44 points, in or out of selection', async ({
        page,
        app,
        touch,
    }) => {
        const { photoIds } = await openLibrary(page, app, opening);
        const screen = page.locator('.phone-screen');
        const targets = screen.getByRole('button').or(screen.getByRole('tab'));
        const getMinTargetSize = () =>
            targets.evaluateAll((elements) =>
                Math.min(...elements.flatMap((each) => [each.offsetWidth, each.offsetHeight]))
            );
        await expectColumnCount(page, 7);
        expect(await getMinTargetSize()).toBe(44);

        await selectPhotos(page, touch, [photoIds[0]]);
        expect(await getMinTargetSize()).toBe(44);
    });
});
