import { expect, test } from '../common/fixtures';
import { actOnSelection, expectSelected, selectionToolbar, selectPhotos } from '../common/library';
import { hashesOfOriginals, losePhotoFile, readOutbox } from '../common/outgoing';

const arrivedHashes = async (page) =>
    (await readOutbox(page)).phoneLibrary.map(({ sha256 }) => sha256);
const exportTimes = async (app) => (await app.entries()).map(({ photo }) => photo.exportedAt);

test('check 9: without permission, Export shows the settings link and marks nothing', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: 3, switches: { exportDenied: true } });
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Export');

    await expect(page.getByText('Allow photo access in Settings to export')).toBeVisible();
    expect(await exportTimes(app)).toEqual([null, null, null]);
    expect(await arrivedHashes(page)).toEqual([]);

    await page.getByRole('button', { name: 'Open Settings' }).tap();
    await expect(page.getByText('A phone would open its Settings now')).toBeVisible();
    await app.setSwitches({ exportDenied: false });
    await touch.hold();
    await actOnSelection(page, 'Export');

    await expect(page.getByText('Exported 3 photos')).toBeVisible();
    await expect(selectionToolbar(page)).toBeHidden();
    expect(await exportTimes(app)).not.toContain(null);
});

test('a partial failure reports "Exported 2 of 3" and keeps the selection', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: 3 });
    await losePhotoFile(page, photoIds[1]);
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Export');

    const report = page.getByRole('alertdialog', { name: 'Exported 2 of 3' });
    await expect(report).toContainText('file is missing');
    expect(await exportTimes(app)).toEqual([expect.any(String), null, expect.any(String)]);
    await report.getByRole('button', { name: 'Close' }).tap();
    await expectSelected(page, 3);
});

test('retrying a partly exported selection creates no duplicates', async ({ page, app, touch }) => {
    const { photoIds } = await app.open({
        photos: [{ faces: ['Mia'] }, { faces: ['Leo'] }, { faces: ['Omar'] }],
    });
    await page.evaluate(() => {
        const { photoLibrary } = window.cubbyroll.services;
        const { add } = photoLibrary;
        let callCount = 0;
        photoLibrary.add = (uri) =>
            ++callCount === 3 ? Promise.reject(new Error('photoLibrary.add failed')) : add(uri);
    });
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Export');
    const report = page.getByRole('alertdialog', { name: 'Exported 2 of 3' });
    await report.getByRole('button', { name: 'Close' }).tap();

    await touch.hold();
    await actOnSelection(page, 'Export');

    await expect(page.getByText('Exported 3 photos')).toBeVisible();
    const oldestFirstIds = photoIds.toReversed();
    expect(await arrivedHashes(page)).toEqual(await hashesOfOriginals(page, oldestFirstIds));
});

test('Export all twice: each photo arrives once, with its original bytes, unless she insists', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({
        photos: [
            { faces: ['Mia'], daysAgo: 2 },
            { faces: ['Leo'], daysAgo: 1 },
            { faces: ['Omar'] },
        ],
    });
    const originals = await hashesOfOriginals(page, photoIds);
    await app.goTo('Settings');
    // Any sooner, a tap would count as the second half of a double tap.
    const tapAfterAPause = (name) =>
        touch.hold().then(() => page.getByRole('button', { name }).tap());

    await tapAfterAPause('Export all');
    await expect(page.getByText('Exported 3 photos')).toBeVisible();
    await tapAfterAPause('Export all');
    await page.getByRole('button', { name: 'Cancel' }).tap();
    expect(await arrivedHashes(page)).toEqual(originals);
    expect(await app.listFiles('cacheFolder')).toEqual([]);

    await tapAfterAPause('Export all');
    await tapAfterAPause('Export again');
    await expect.poll(() => arrivedHashes(page)).toEqual([...originals, ...originals]);
});

test('a double tap on Export all does not also answer its question', async ({
    page,
    app,
    touch,
}) => {
    await app.open({ photos: [{ exported: true }] });
    await app.goTo('Settings');
    // With the clock held still, any two taps are a double tap, however busy the machine is.
    await page.evaluate(() => {
        const now = performance.now();
        performance.now = () => now;
    });
    await page.getByRole('button', { name: 'Export all' }).tap();
    await page.getByRole('button', { name: 'Export again' }).tap();
    await touch.hold();

    await expect(page.getByText('Export everything again?')).toBeVisible();
    expect(await arrivedHashes(page)).toEqual([]);
});

test('progress outlives its screen, Stop ends it, and Export all takes the rest', async ({
    page,
    app,
}) => {
    await app.open({ photos: 12, switches: { exportSlow: true } });
    await app.goTo('Settings');
    await page.getByRole('button', { name: 'Export all' }).tap();
    await page.evaluate(() => window.cubbyroll.navigation.goBack());

    await expect(page.getByRole('progressbar', { name: /^Photo [2-9] of 12$/ })).toBeVisible();
    await page.getByRole('button', { name: 'Stop' }).tap();
    const report = await page.getByText(/^Exported \d+ of 12$/).textContent();
    const { length: arrived } = await arrivedHashes(page);
    expect(report).toBe(`Exported ${arrived} of 12`);
    expect(await app.entries('unexported')).toHaveLength(12 - arrived);

    await app.setSwitches({ exportSlow: false });
    await app.goTo('Settings');
    await page.getByRole('button', { name: 'Export all' }).tap();
    await expect(page.getByText('Every photo has been exported')).toBeVisible();
    expect(await arrivedHashes(page)).toHaveLength(12);
});

test('on a full disk Export says so and marks nothing', async ({ page, app }) => {
    await app.open({ photos: 2, switches: { fullStorage: true } });
    await app.goTo('Settings');
    await page.getByRole('button', { name: 'Export all' }).tap();

    await expect(page.getByRole('alertdialog', { name: 'Exported 0 of 2' })).toContainText(
        'storage is full'
    );
    expect(await exportTimes(app)).toEqual([null, null]);
});
