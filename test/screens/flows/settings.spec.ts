import { expect, test } from '../common/fixtures';
import { openFromLibrary } from '../common/library';
import { queuedEvents, readOutbox } from '../common/outgoing';

const NOTICE = 'Removing the app, or losing the phone, deletes its photos.';

test('the first-run card comes once, before the camera and before any usage event', async ({
    page,
    app,
}) => {
    await app.open({ settings: { onboardingSeen: false }, switches: { offline: true } });
    const shutter = page.getByRole('button', { name: 'Take photo' });
    await expect(page.getByText(NOTICE)).toBeVisible();
    await expect(page.getByText(/usage events are on.*turn them off in.*Settings/)).toBeVisible();
    await expect(shutter).toBeHidden();
    expect(await queuedEvents(page)).toEqual([]);

    await page.getByRole('button', { name: 'Get started' }).tap();
    await expect(shutter).toBeVisible();
    await expect.poll(() => queuedEvents(page)).toMatchObject([{ name: 'app_opened' }]);

    await app.restart();
    await expect(shutter).toBeVisible();
});

test('Settings shows the photo count, the space used, the notice and the version', async ({
    page,
    app,
}) => {
    await app.open({ photos: [{}, {}, { exported: true }] });
    await app.goTo('Library');
    await openFromLibrary(page, 'Settings');

    const summary = await page.getByText(/^3 photos · [\d.]+\sMB$/).textContent();
    const bytes = (await app.entries()).reduce((sum, { photo }) => sum + photo.byteSize, 0);
    const roundedUpBy = Number.parseFloat(summary.split('·')[1]) - bytes / 1e6;
    expect(roundedUpBy).toBeGreaterThanOrEqual(0);
    expect(roundedUpBy).toBeLessThan(0.1);
    await expect(page.getByText('2 photos not exported yet')).toBeVisible();
    await expect(page.getByText(NOTICE)).toBeVisible();
    await expect(page.getByText(/^Cubbyroll \d+\.\d+\.\d+$/)).toBeVisible();
});

test('an empty library has nothing to export', async ({ page, app }) => {
    await app.open();
    await app.goTo('Settings');
    await expect(page.getByText('No photos to export yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Export all' })).toBeDisabled();
});

test('an unreadable day is not reported as exported', async ({ page, app }) => {
    await app.open({ photos: [{ takenAt: '2024-09-12T12:00:00+00:00' }, { exported: true }] });
    await app.close();
    await page.evaluate(() => {
        const { files } = window.cubbyroll.services;
        for (const method of ['readText', 'readBytes']) {
            const readFile = files[method];
            files[method] = async (uri, ...options) => {
                if (uri.includes('2024-09-12')) throw new Error(`${method} failed`);
                return readFile(uri, ...options);
            };
        }
    });
    await app.launch();
    await app.goTo('Settings');

    await expect(page.getByText('Some days’ photos can’t be shown')).toBeVisible();
    await expect(page.getByText('Every photo has been exported')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Export all' })).toBeDisabled();
});

test('turning analytics off empties the queue, and it stays off after a restart', async ({
    page,
    app,
    touch,
}) => {
    await app.open({ switches: { offline: true } });
    await expect.poll(() => queuedEvents(page)).toHaveLength(1);
    await app.goTo('Settings');
    const toggle = page.getByRole('switch', { name: 'Usage analytics' });
    await toggle.tap();
    await expect(toggle).not.toBeChecked();
    await expect.poll(() => queuedEvents(page)).toEqual([]);

    await app.restart();
    await page.getByRole('button', { name: 'Take photo' }).tap();
    await expect.poll(() => app.entries()).toHaveLength(1);
    await app.setSwitches({ offline: false });
    await app.goTo('Settings');
    await expect(toggle).not.toBeChecked();
    expect(await queuedEvents(page)).toEqual([]);
    expect((await readOutbox(page)).analytics).toEqual([]);

    await touch.tap(page.getByText('Usage analytics'));
    await expect(toggle).toBeChecked();
});
