import { REACH } from '@/lib/viewer/utils/page-window';
import { expect, test } from '../common/fixtures';
import { launchWithSyntheticLibrary } from '../common/grid';
import { filterChip, photoCell } from '../common/library';
import { getButton } from '../common/locators';
import { hashesOfOriginals, losePhotoFile, readOutbox } from '../common/outgoing';
import { getTagCheckbox, saveTagSheet, waitForSheet } from '../common/tagging';
import {
    dragPhotoDown,
    expectCurrentPhoto,
    FULL_IMAGE_SELECTOR,
    getCurrentPhoto,
    getPager,
    swipeToPhoto,
} from '../common/viewer';

const VIEWPORT_CENTRE = { x: 195, y: 422 };
const MAX_ZOOM = 4;

const readPhotoIds = async (app, filter = 'all') =>
    (await app.entries(filter)).map(({ photo }) => photo.id);
const readZoom = async (page) =>
    (await getCurrentPhoto(page).boundingBox()).width / page.viewportSize().width;

/** Opens the photo of `seed` at `index`, and returns all photo ids. */
async function openViewer({ page, app }, seed, index = 0) {
    const { photoIds } = await app.open(seed);
    await app.goTo('Viewer', { photoId: photoIds[index], filter: 'all' });
    await expectCurrentPhoto(page, photoIds[index]);
    return photoIds;
}

async function deleteCurrentPhoto(page) {
    await getButton(page, 'Delete').tap();
    await getButton(page.getByRole('alertdialog'), 'Delete').tap();
}

/** Dispatches both taps at once, so that CPU load cannot exceed the double-tap timeout. */
const doubleTapPhoto = (touch) =>
    Promise.all([touch.tap(VIEWPORT_CENTRE), touch.tap(VIEWPORT_CENTRE)]);

async function zoomToMaximum(page, touch) {
    await doubleTapPhoto(touch);
    await expect.poll(() => readZoom(page)).toBe(MAX_ZOOM);
    // The zoom library enables panning one render after its animation ends, with no DOM change.
    await touch.hold();
}

test.describe('paging', () => {
    test.use({ timezoneId: 'Europe/Berlin' });

    test('each photo shows its own children and capture time', async ({ page, app, touch }) => {
        const photos = [
            { tags: ['Mia', 'Leo'], takenAt: '2024-09-12T09:30:00+02:00' },
            { tags: ['Mia'], takenAt: '2024-09-11T15:05:00+02:00' },
        ];
        await openViewer({ page, app }, { photos });
        await expect(page.getByRole('listitem')).toHaveText([/Leo/, /Mia/]);
        await expect(page.getByRole('heading')).toHaveText(/9:30\sAM.*Sep 12, 2024/);

        await swipeToPhoto(page, touch, 'older');
        await expect(page.getByRole('listitem')).toHaveText([/Mia/]);
        await expect(page.getByRole('heading')).toHaveText(/3:05\sPM.*Sep 11, 2024/);
    });

    test('a swipe skips photos outside the Library’s filter', async ({ page, app, touch }) => {
        const { photoIds } = await app.open({
            photos: [{ tags: ['Mia'] }, { tags: ['Leo'] }, { tags: ['Mia'] }],
        });
        await app.goTo('Library');
        await filterChip(page, 'Mia').tap();
        await photoCell(page, photoIds[0]).tap();
        await expectCurrentPhoto(page, photoIds[0]);

        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[2]);
    });

    test('a swipe does not wrap around from the newest photo', async ({ page, app, touch }) => {
        const photoIds = await openViewer({ page, app }, { photos: 2 });
        await swipeToPhoto(page, touch, 'newer');
        await expectCurrentPhoto(page, photoIds[0]);
    });

    test('swiping continues past the initial page window', async ({ page, app, touch }) => {
        test.slow();
        await launchWithSyntheticLibrary(page, app, REACH + 2);
        const photoIds = await readPhotoIds(app);
        await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all' });
        await expectCurrentPhoto(page, photoIds[0]);

        for (let index = 1; index <= REACH + 1; index++) {
            await swipeToPhoto(page, touch, 'older');
            await expectCurrentPhoto(page, photoIds[index]);
        }
    });

    test('200 photos mount a bounded number of pages and 3 full images', async ({
        page,
        app,
        touch,
    }) => {
        test.slow();
        await launchWithSyntheticLibrary(page, app, 200);
        const photoIds = await readPhotoIds(app);
        await app.goTo('Viewer', { photoId: photoIds[50], filter: 'all' });
        await expectCurrentPhoto(page, photoIds[50]);
        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[51]);

        await expect(getPager(page).getByTestId('page')).toHaveCount(2 * REACH + 1);
        await expect(getPager(page).locator(FULL_IMAGE_SELECTOR)).toHaveCount(3);
    });
});

test.describe('under Untagged, after swiping to the second photo and tagging it', () => {
    let photoIds: string[];

    test.beforeEach(async ({ page, app, touch }) => {
        photoIds = (await app.open({ children: ['Mia'], photos: 3 })).photoIds;
        await app.goTo('Library');
        await filterChip(page, 'Untagged').tap();
        await photoCell(page, photoIds[0]).tap();
        await expectCurrentPhoto(page, photoIds[0]);
        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[1]);

        await getButton(page, 'Tag').tap();
        await waitForSheet(page);
        await getTagCheckbox(page, 'Mia').tap();
        await saveTagSheet(page);
        expect(await readPhotoIds(app, 'untagged')).toEqual([photoIds[0], photoIds[2]]);
        await expectCurrentPhoto(page, photoIds[1]);
    });

    test('Delete deletes the photo on screen', async ({ page, app }) => {
        await deleteCurrentPhoto(page);
        await expect.poll(() => readPhotoIds(app)).toEqual([photoIds[0], photoIds[2]]);
    });

    test('Share shares the photo on screen', async ({ page }) => {
        const [sha256] = await hashesOfOriginals(page, [photoIds[1]]);
        await getButton(page, 'Share').tap();
        await expect.poll(() => readOutbox(page)).toMatchObject({ shares: [[{ sha256 }]] });
    });
});

test.describe('deleting', () => {
    test('shows the next older photo', async ({ page, app }) => {
        const photoIds = await openViewer({ page, app }, { photos: 3 }, 1);
        await deleteCurrentPhoto(page);
        await expectCurrentPhoto(page, photoIds[2]);
    });

    test('the oldest photo shows the next newer one', async ({ page, app }) => {
        const photoIds = await openViewer({ page, app }, { photos: 3 }, 2);
        await deleteCurrentPhoto(page);
        await expectCurrentPhoto(page, photoIds[1]);
    });

    test('the only photo closes the Viewer', async ({ page, app }) => {
        await openViewer({ page, app }, { photos: 1 });
        await deleteCurrentPhoto(page);
        await expect(getButton(page, 'Take photo')).toBeVisible();
    });

    test('a zoomed photo enables paging again', async ({ page, app, touch }) => {
        const photoIds = await openViewer({ page, app }, { photos: 3 });
        await zoomToMaximum(page, touch);
        await deleteCurrentPhoto(page);
        await expectCurrentPhoto(page, photoIds[1]);

        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[2]);
    });
});

test.describe('gestures', () => {
    let photoIds: string[];

    test.beforeEach(async ({ page, app }) => {
        photoIds = await openViewer({ page, app }, { photos: 2 });
    });

    test('a pinch zooms in', async ({ page, touch }) => {
        await touch.pinch(VIEWPORT_CENTRE, { from: 80, to: 280 });
        await expect.poll(() => readZoom(page)).toBeGreaterThan(2);
    });

    test('a double tap toggles the zoom', async ({ page, touch }) => {
        await doubleTapPhoto(touch);
        await expect.poll(() => readZoom(page)).toBe(MAX_ZOOM);
        await doubleTapPhoto(touch);
        await expect.poll(() => readZoom(page)).toBe(1);
    });

    test('a swipe pans a zoomed photo instead of paging', async ({ page, touch }) => {
        await zoomToMaximum(page, touch);
        const boxBefore = await getCurrentPhoto(page).boundingBox();
        await swipeToPhoto(page, touch, 'older');

        await expect
            .poll(async () => (await getCurrentPhoto(page).boundingBox()).x)
            .toBeLessThan(boxBefore.x - 50);
        expect(await readZoom(page)).toBeCloseTo(MAX_ZOOM);
    });

    test('pinching back to 1× enables paging again', async ({ page, touch }) => {
        await zoomToMaximum(page, touch);
        await touch.pinch(VIEWPORT_CENTRE, { from: 320, to: 40 });
        await expect.poll(() => readZoom(page)).toBe(1);

        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[1]);
    });

    test('a single tap toggles the toolbars', async ({ page, touch }) => {
        await touch.tap(VIEWPORT_CENTRE);
        await expect(getButton(page, 'Share')).toBeHidden();
        await touch.tap(VIEWPORT_CENTRE);
        await expect(getButton(page, 'Share')).toBeVisible();
    });

    test('a long downward drag closes the Viewer', async ({ page, touch }) => {
        await dragPhotoDown(page, touch, 250);
        await expect(getButton(page, 'Take photo')).toBeVisible();
    });

    test('a short downward drag restores the photo’s position', async ({ page, touch }) => {
        const boxBefore = await getCurrentPhoto(page).boundingBox();
        await dragPhotoDown(page, touch, 80);
        await expect.poll(() => getCurrentPhoto(page).boundingBox()).toEqual(boxBefore);
    });

    test('a downward drag pans a zoomed photo instead of closing', async ({ page, touch }) => {
        await zoomToMaximum(page, touch);
        const boxBefore = await getCurrentPhoto(page).boundingBox();
        await dragPhotoDown(page, touch, 250);

        await expect
            .poll(async () => (await getCurrentPhoto(page).boundingBox()).y)
            .toBeGreaterThan(boxBefore.y + 100);
        expect((await getPager(page).boundingBox()).y).toBe(0);
    });
});

test('a photo with a missing file shows an error message', async ({ page, app }) => {
    const { photoIds } = await app.open({ photos: 1 });
    await losePhotoFile(page, photoIds[0]);
    await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all' });

    await expect(page.getByText('Can’t show this photo')).toBeInViewport();
    await expect(getButton(page, 'Delete')).toBeEnabled();
});
