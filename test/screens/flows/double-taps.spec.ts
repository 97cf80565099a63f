import { expect, test } from '../common/fixtures';
import { openLibrary } from '../common/grid';
import { filterChip, photoCell, selectPhotos } from '../common/library';
import { getButton } from '../common/locators';
import { readOutbox } from '../common/outgoing';
import { referencePhotos } from '../common/seeds';
import {
    CLASS_OF_24,
    getAddChildField,
    getTagSheet,
    readTagNames,
    waitForSheet,
} from '../common/tagging';
import { centreOf } from '../common/touch';
import { expectCurrentPhoto } from '../common/viewer';

/**
 * Clicks the topmost element at `target`, and then the one at `secondTarget`. It runs in the page,
 * so that a slow machine cannot reorder its timer and the app's.
 */
async function doubleTap(page, target, secondTarget = target) {
    await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
    const points = [await centreOf(target), await centreOf(secondTarget)];
    await page.evaluate(async ([firstPoint, secondPoint]) => {
        const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
        const clickAt = ({ x, y }) =>
            document
                .elementFromPoint(x, y)
                .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        clickAt(firstPoint);
        await sleep(200);
        clickAt(secondPoint);
        // Lets an unintended action finish before the assertions.
        await sleep(1000);
    }, points);
}

/** Opens a photo in which face 1 has a suggestion for Mia, and face 2 has none. */
async function openFaces(page, app) {
    const { photoIds } = await app.open({
        children: CLASS_OF_24,
        photos: [{ faces: ['Mia', 'Leo'] }, ...referencePhotos('Mia')],
    });
    await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all', showFaces: true });
    await expectCurrentPhoto(page, photoIds[0]);
}

test.describe('a double tap on', () => {
    test('the Viewer’s Save does not press Export, which replaces it', async ({ page, app }) => {
        await openFaces(page, app);
        const exportPoint = await centreOf(getButton(page, 'Export'));
        await getButton(page, 'Face 1: accept suggestion Mia').tap();
        await expect(getButton(page, 'Save')).toBeVisible();

        await doubleTap(page, exportPoint);

        expect((await readTagNames(page))[0]).toEqual(['Mia']);
        expect((await readOutbox(page)).phoneLibrary).toEqual([]);
    });

    test('Tag opens the sheet with no child checked', async ({ page, app, touch }) => {
        const { photoIds } = await openLibrary(page, app, { children: CLASS_OF_24, photos: 1 });
        await selectPhotos(page, touch, photoIds);

        await doubleTap(page, getButton(page, 'Tag'));

        await expect(getTagSheet(page)).toBeVisible();
        await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    });

    test('a name in the face sheet does not choose another name', async ({ page, app }) => {
        await openFaces(page, app);
        await page.getByRole('button', { name: 'Face 2:' }).tap();
        await waitForSheet(page);

        // The second tap lands on the first frame in which the closing sheet has moved the row away.
        await page.getByRole('radio', { name: 'Child W' }).evaluate(async (row) => {
            const { x, y, width, height } = row.getBoundingClientRect();
            row.click();
            while (row.isConnected && row.getBoundingClientRect().y < y + height) {
                await new Promise(requestAnimationFrame);
            }
            document
                .elementFromPoint(x + width / 2, y + height / 2)
                .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        });

        await expect(getButton(page, 'Face 2: Child W')).toBeVisible();
    });

    test('a child’s Delete button does not confirm the deletion', async ({ page, app }) => {
        await app.open({ children: CLASS_OF_24 });
        await app.goTo('Children');
        await getButton(page, 'Delete Child E').tap();
        const confirmPoint = await centreOf(getButton(page, 'Delete'));
        await getButton(page, 'Cancel').tap();

        // The dialog's button overlaps the edge of this row's button.
        await doubleTap(page, getButton(page, 'Delete Child E'), confirmPoint);

        await expect(page.getByRole('alertdialog')).toContainText('Photos are kept');
    });

    test('Add does not report an empty name', async ({ page, app }) => {
        await app.open();
        await app.goTo('Children');
        await getAddChildField(page).fill('Mia');

        await doubleTap(page, getButton(page, 'Add'));

        await expect(getButton(page, 'Mia, 0 photos')).toBeVisible();
        await expect(page.getByText('Type a name first.')).toHaveCount(0);
    });

    test('Back, handled before the next render, closes one screen', async ({ page, app }) => {
        const { photoIds } = await openLibrary(page, app, { photos: 1 });
        await photoCell(page, photoIds[0]).tap();
        await expectCurrentPhoto(page, photoIds[0]);

        await getButton(page, 'Back').evaluate((button) => {
            button.click();
            button.click();
        });

        await expect(filterChip(page, 'All')).toBeVisible();
    });
});
