import sharp from 'sharp';
import {
    bytesOf,
    CHART,
    cameraOn,
    readChart,
    setVisibility,
    showChart,
    takePhoto,
} from '../common/camera';
import { expect, test } from '../common/fixtures';
import { centreOf } from '../common/touch';

test('check 1: a new photo is first in the Library, and the phone’s library is unchanged', async ({
    page,
    app,
    touch,
}) => {
    await app.open();
    const earlier = await takePhoto(page, app);
    const photo = await takePhoto(page, app);
    await touch.tap(cameraOn(page).library);

    const thumbnails = page.locator('.phone-screen:not([inert]) img');
    await expect(thumbnails).toHaveCount(2);
    const placeOf = ({ id }) => centreOf(thumbnails.and(page.locator(`[src*="${id}"]`)));
    const [first, second] = [await placeOf(photo), await placeOf(earlier)];
    expect(first.y).toBe(second.y);
    expect(first.x).toBeLessThan(second.x);
    expect(await page.evaluate(() => window.cubbyroll.outbox.getState().phoneLibrary)).toEqual([]);
    expect(await app.listFiles()).toContain(photo.fileUri);
});

test('the thumbnail opens the last photo in the Viewer', async ({ page, app, touch }) => {
    await app.open();
    const camera = cameraOn(page);
    await expect(camera.lastPhoto).toBeDisabled();
    await takePhoto(page, app);
    const photo = await takePhoto(page, app);
    await expect(camera.lastPhoto.locator(`img[src*="${photo.id}"]`)).toBeVisible();
    await touch.tap(camera.lastPhoto);
    await expect(page.locator(`img[src$="${photo.fileUri}"]`)).toBeInViewport();
});

test('twenty quick taps give twenty buzzes at once, and twenty photos in order', async ({
    page,
    app,
    touch,
}) => {
    await app.open();
    await showChart(page);
    // The camera's first write is held up until every tap is in, and no thumbnail is ever made.
    const phone = await page.evaluateHandle(() => {
        const { files, services } = window.cubbyroll;
        const { promise: released, resolve: release } = Promise.withResolvers();
        const seen = { buzzes: 0, captures: 0, release };
        const { write } = files;
        navigator.vibrate = () => Boolean(++seen.buzzes);
        services.thumbnailer.resize = () => new Promise(() => undefined);
        files.write = async (uri, content) => {
            if (!services.camera.isCaptureFile(uri)) return write(uri, content);
            const numbered = Uint8Array.of(...content, ++seen.captures);
            await released;
            return write(uri, numbered);
        };
        return seen;
    });

    const shutter = await centreOf(cameraOn(page).shutter);
    // Pauses the timers, so that the blocked capture cannot time out on a slow machine.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    for (let tap = 0; tap < 20; tap++) await touch.tap(shutter);
    await expect.poll(() => phone.evaluate(({ buzzes }) => buzzes)).toBe(20);
    await phone.evaluate(({ release }) => release());
    await page.clock.resume();

    await expect.poll(() => app.entries()).toHaveLength(20);
    const photos = (await app.entries()).map(({ photo }) => photo).reverse();
    const files = await Promise.all(photos.map((photo) => bytesOf(page, photo)));
    expect(files.map((bytes) => bytes.at(-1))).toEqual(photos.map((_, index) => index + 1));
});

test('a photo keeps the camera’s very bytes', async ({ page, app }) => {
    const create = { width: 64, height: 48, channels: 3, background: 'teal' };
    const jpeg = await sharp({ create }).withMetadata({ orientation: 8 }).jpeg().toBuffer();
    await app.open();
    await app.showJpeg(jpeg);
    const photo = await takePhoto(page, app);
    expect(await bytesOf(page, photo)).toEqual(jpeg);
    expect(photo).toMatchObject({ width: 48, height: 64 });
});

for (const { cameraFacing, heldSideways, orientation, mark, ...size } of [
    {
        cameraFacing: 'back',
        heldSideways: false,
        orientation: 6,
        mark: 'top left',
        width: 600,
        height: 800,
    },
    {
        cameraFacing: 'back',
        heldSideways: true,
        orientation: 3,
        mark: 'top left',
        width: 600,
        height: 450,
    },
    {
        cameraFacing: 'front',
        heldSideways: false,
        orientation: 5,
        mark: 'top right',
        width: 600,
        height: 800,
    },
    {
        cameraFacing: 'front',
        heldSideways: true,
        orientation: 4,
        mark: 'top right',
        width: 600,
        height: 450,
    },
]) {
    test(`a ${cameraFacing} photo, held ${heldSideways ? 'sideways' : 'upright'}, is recorded and shown upright`, async ({
        page,
        app,
    }) => {
        await app.open({
            switches: { heldSideways },
            settings: { lastCameraFacing: cameraFacing },
        });
        await showChart(page);
        const photo = await takePhoto(page, app);
        expect(photo).toMatchObject({ cameraFacing, ...size });
        const bytes = await bytesOf(page, photo);
        expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', orientation });
        expect(await readChart(bytes)).toMatchObject({ mark, ...size });

        const thumbnail = await cameraOn(page)
            .lastPhoto.locator('img')
            .evaluate(({ src }) => window.cubbyroll.files.readBytes(src));
        const shown = await readChart(Buffer.from(thumbnail));
        expect(shown.mark).toBe(mark);
        expect(shown.width / shown.height).toBeCloseTo(size.width / size.height, 1);
    });
}

test('the flash fires when on, and shows only for the camera that has one', async ({
    page,
    app,
    touch,
}) => {
    await app.open();
    await showChart(page);
    const camera = cameraOn(page);
    const shootGrey = async () =>
        (await readChart(await bytesOf(page, await takePhoto(page, app)))).grey;
    await expect(camera.flash).not.toBeChecked();
    expect(await shootGrey()).toBe(CHART.grey);
    await touch.tap(camera.flash);
    await expect(camera.flash).toBeChecked();
    expect(await shootGrey()).toBeGreaterThan(CHART.grey + 10);
    await touch.tap(camera.flip);
    expect(await shootGrey()).toBe(CHART.grey);
    await expect(camera.flash).toBeHidden();
});

test('front or back is remembered', async ({ page, app, touch }) => {
    await app.open();
    const camera = cameraOn(page);
    await touch.tap(camera.flip);
    await expect(camera.preview).toHaveAccessibleName('Front camera preview');
    await app.restart();
    expect(await takePhoto(page, app)).toMatchObject({ cameraFacing: 'front' });
});

test('the camera stops under another screen, and comes back working', async ({
    page,
    app,
    touch,
}) => {
    await app.open();
    const camera = cameraOn(page);
    await expect(camera.picture).toBeVisible();
    await touch.tap(camera.library);
    await expect(camera.picture).not.toBeAttached();
    await touch.tap(page.getByRole('button', { name: 'Back', exact: true }));
    await expect(camera.picture).toBeVisible();
    await takePhoto(page, app);
});

test('after the background cuts off a capture, the preview restarts and the next shot saves', async ({
    page,
    app,
    touch,
}) => {
    await app.open({ switches: { cameraHangs: true } });
    const camera = cameraOn(page);
    await expect(camera.picture).toBeVisible();
    await touch.tap(camera.shutter);
    await expect(camera.lastPhoto).toHaveAttribute('aria-busy', 'true');
    await setVisibility(page, 'hidden');
    await expect(camera.picture).not.toBeAttached();

    await app.setSwitches({ cameraHangs: false });
    await setVisibility(page, 'visible');
    await expect(camera.picture).toBeVisible();
    // At once, and not only when the capture's own time is up.
    expect(await camera.lastPhoto.getAttribute('aria-busy')).toBe('false');
    await expect(page.getByText('The camera couldn’t take the photo')).toBeVisible();
    await takePhoto(page, app);
    expect(await app.entries()).toHaveLength(1);
});
