import { setVisibility } from '../common/camera';
import { expect, test } from '../common/fixtures';
import { actOnSelection, expectSelected, selectionToolbar, selectPhotos } from '../common/library';
import { getButton } from '../common/locators';
import { hashesOfOriginals, losePhotoFile, readOutbox } from '../common/outgoing';

/** Exceeds the lifetime of shared copies. */
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

test.use({ timezoneId: 'Europe/Berlin' });

const readShares = async (page) => (await readOutbox(page)).shares;
const listCopies = async (app) =>
    (await app.listFiles('cacheFolder')).filter((path) => path.startsWith('outgoing/'));
const selectDay = (page, photoCount) =>
    page.getByLabel(`select ${photoCount} photos`).first().tap();

async function sharePhotos({ page, app, touch }, photoIds) {
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Share');
}

function stubShareSheetFailure(page) {
    return page.evaluate(() => {
        window.cubbyroll.services.shareSheet.open = () =>
            Promise.reject(new Error('shareSheet.open failed'));
    });
}

async function suspendAndResumeApp(page) {
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
}

test('12 photos from one minute are shared in one sheet with distinct names and contents', async ({
    page,
    app,
}) => {
    const { photoIds } = await app.open({
        photos: Array.from({ length: 12 }, (_, index) => ({
            faces: ['Mia'],
            tags: ['Mia'],
            takenAt: `2024-09-12T09:30:${10 + index}+02:00`,
        })),
    });
    await app.goTo('Library');
    await selectDay(page, 12);
    await actOnSelection(page, 'Share');
    await expect(selectionToolbar(page)).toBeHidden();

    const shares = await readShares(page);
    expect(shares).toHaveLength(1);
    expect(shares[0].map(({ name }) => name)).toEqual([
        'photo-20240912-0930.jpg',
        ...Array.from({ length: 11 }, (_, index) => `photo-20240912-0930-${index + 2}.jpg`),
    ]);
    const hashes = shares[0].map(({ sha256 }) => sha256);
    expect(hashes).toEqual(await hashesOfOriginals(page, photoIds));
    expect(new Set(hashes).size).toBe(12);
});

test.describe('with device locale de-DE', () => {
    test.use({ locale: 'de-DE' });

    test('the share sheet receives a German title', async ({ page, app }) => {
        const { photoIds } = await app.open({ photos: 1 });
        await page.evaluate(() => {
            window.cubbyroll.services.shareSheet.open = async (_uris, title) => {
                window.shareSheetTitle = title;
                return true;
            };
        });
        await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all' });
        await getButton(page, 'Teilen').tap();

        await expect.poll(() => page.evaluate(() => window.shareSheetTitle)).toBe('Teilen');
    });
});

test('unexpired copies survive a restart', async ({ page, app, touch }) => {
    const { photoIds } = await app.open({ photos: 2 });
    await sharePhotos({ page, app, touch }, photoIds);
    await expect(selectionToolbar(page)).toBeHidden();

    await app.restart();
    expect(await listCopies(app)).toHaveLength(2);
});

test.describe('deleting expired copies keeps the originals', () => {
    let photoIds: string[];
    let originalHashes: string[];

    test.beforeEach(async ({ page, app }) => {
        photoIds = (await app.open({ photos: 2 })).photoIds;
        originalHashes = await hashesOfOriginals(page, photoIds);
    });

    async function expireCopies({ page, app }) {
        await expect.poll(() => listCopies(app)).toHaveLength(photoIds.length);
        await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
        await suspendAndResumeApp(page);
        await expect.poll(() => listCopies(app)).toEqual([]);
    }

    test('after a completed share', async ({ page, app, touch }) => {
        await sharePhotos({ page, app, touch }, photoIds);
        await expect.poll(() => readShares(page)).toHaveLength(1);
        await expireCopies({ page, app });
        expect(await hashesOfOriginals(page, photoIds)).toEqual(originalHashes);
    });

    test('after a cancelled share', async ({ page, app, touch }) => {
        await app.setSwitches({ shareCancelled: true });
        await sharePhotos({ page, app, touch }, photoIds);
        await expireCopies({ page, app });
        await expectSelected(page, 2);
        expect(await hashesOfOriginals(page, photoIds)).toEqual(originalHashes);
    });

    test('after a failed share', async ({ page, app, touch }) => {
        await stubShareSheetFailure(page);
        await sharePhotos({ page, app, touch }, photoIds);
        await expireCopies({ page, app });
        expect(await hashesOfOriginals(page, photoIds)).toEqual(originalHashes);
    });
});

test('sharing 101 photos reports the limit and copies nothing', async ({ page, app }) => {
    await app.open({ photos: 101 });
    await app.goTo('Library');
    await selectDay(page, 101);
    await actOnSelection(page, 'Share');

    await expect(page.getByText('You can share up to 100 photos at a time.')).toBeVisible();
    await expectSelected(page, 101);
    expect(await listCopies(app)).toEqual([]);
});

test('a photo with a missing file is reported and omitted', async ({ page, app, touch }) => {
    const { photoIds } = await app.open({ photos: 3 });
    await losePhotoFile(page, photoIds[1]);
    await sharePhotos({ page, app, touch }, photoIds);

    await expect(page.getByText('1 photo can’t be shared: its file is missing.')).toBeVisible();
    await expect.poll(async () => (await readShares(page)).flat()).toHaveLength(2);
});

test('full storage is reported and keeps the selection', async ({ page, app, touch }) => {
    const { photoIds } = await app.open({ photos: 1, switches: { fullStorage: true } });
    await sharePhotos({ page, app, touch }, photoIds);

    await expect(page.getByText('Not shared – storage full.')).toBeVisible();
    await expectSelected(page, 1);
});

test('a share sheet error is reported and keeps the selection', async ({ page, app, touch }) => {
    const { photoIds } = await app.open({ photos: 1 });
    await stubShareSheetFailure(page);
    await sharePhotos({ page, app, touch }, photoIds);

    await expect(page.getByText('Not shared. Please try again.')).toBeVisible();
    await expectSelected(page, 1);
});

test('resuming the app unblocks Share when the share sheet never settles', async ({
    page,
    app,
}) => {
    const { photoIds } = await app.open({ photos: 1 });
    await page.evaluate(() => {
        window.cubbyroll.services.shareSheet.open = () => new Promise(() => undefined);
    });
    await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all' });
    await getButton(page, 'Share').tap();
    await expect(getButton(page, 'Share')).toHaveAttribute('aria-busy', 'true');

    await suspendAndResumeApp(page);
    await expect(getButton(page, 'Share')).toHaveAttribute('aria-busy', 'false');
});
