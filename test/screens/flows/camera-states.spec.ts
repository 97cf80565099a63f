import AxeBuilder from '@axe-core/playwright';
import { cameraOn, setVisibility, takePhoto } from '../common/camera';
import { expect, test } from '../common/fixtures';
import { getButton, getHeading } from '../common/locators';

for (const [title, switches] of [
    ['Cubbyroll needs the camera', { cameraPermission: 'undetermined' }],
    ['Camera access is off', { cameraPermission: 'denied' }],
    ['No camera found', { noCamera: true }],
    ['The camera isn’t responding', { cameraInUse: true }],
]) {
    test(`"${title}" is accessible, and the Library works`, async ({ page, app, touch }) => {
        const { photoIds } = await app.open({ switches, photos: 1 });
        await expect(getHeading(page, title)).toBeVisible();
        await expect(cameraOn(page).picture).not.toBeAttached();
        expect(await findViolations(page)).toEqual([]);
        await touch.tap(cameraOn(page).library);
        await expect(getHeading(page, 'Library')).toBeVisible();
        await expect(
            page.locator(`.phone-screen:not([inert]) img[src*="${photoIds[0]}"]`)
        ).toBeVisible();
    });
}

test('the first visit asks for the camera, and a dismissed prompt can be had again', async ({
    page,
    app,
    touch,
}) => {
    const answers = ['dismiss', 'accept'];
    page.on('dialog', (prompt) => prompt[answers.shift()]());
    await app.open({ switches: { cameraPermission: 'undetermined' } });
    await expect.poll(() => answers).toEqual(['accept']);
    await touch.tap(getButton(page, 'Allow camera'));
    await takePhoto(page, app);
    expect(answers).toEqual([]);
});

test('a permission granted in Settings works on her return', async ({ page, app, touch }) => {
    await app.open({ switches: { cameraPermission: 'denied' } });
    await touch.tap(getButton(page, 'Open Settings'));
    await expect(page.getByText('A phone would open its Settings')).toBeVisible();
    await setVisibility(page, 'hidden');
    await app.setSwitches({ cameraPermission: 'granted' });
    await setVisibility(page, 'visible');
    await takePhoto(page, app);
});

test('a camera that another app holds is tried again, and shoots once it is free', async ({
    page,
    app,
    touch,
}) => {
    await app.open({ switches: { cameraInUse: true } });
    await expect(cameraOn(page).shutter).toBeDisabled();
    await touch.tap(getButton(page, 'Try again'));
    await expect(getHeading(page, 'The camera isn’t responding')).toBeHidden();
    await app.setSwitches({ cameraInUse: false });
    await takePhoto(page, app);
});

test('low storage warns before the shot, and does not block it', async ({ page, app }) => {
    await app.open({ switches: { lowStorage: true } });
    const warning = page.getByRole('alert').filter({ hasText: 'Storage almost full' });
    await expect(warning).toBeVisible();
    await takePhoto(page, app);
    await setVisibility(page, 'hidden');
    await app.setSwitches({ lowStorage: false });
    await setVisibility(page, 'visible');
    await expect(warning).toBeHidden();
});

for (const [fault, message] of [
    ['fullStorage', 'Photo not saved – storage full'],
    ['cameraFails', 'The camera couldn’t take the photo. Please try again.'],
]) {
    test(`"${message}" leaves no record or file, and the next shot saves`, async ({
        page,
        app,
        touch,
    }) => {
        await app.open();
        const allFiles = async () => [await app.listFiles(), await app.listFiles('cacheFolder')];
        const before = await allFiles();
        await app.setSwitches({ [fault]: true });
        await touch.tap(cameraOn(page).shutter);
        await expect(page.getByText(message, { exact: true })).toBeVisible();
        expect(await app.entries()).toEqual([]);
        expect(await allFiles()).toEqual(before);
        await app.setSwitches({ [fault]: false });
        await takePhoto(page, app);
    });
}

test('on a small phone every control is named, 44 points and clear of the notch', async ({
    page,
    app,
    touch,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ photos: 1, switches: { lowStorage: true } });
    const { preview, shutter, library, lastPhoto, flip, flash, zoom, exposure } = cameraOn(page);
    await expect(exposure).toBeVisible();
    await touch.swipe(preview, { dy: 100 });
    expect(await findViolations(page)).toEqual([]);
    for (const control of [shutter, library, lastPhoto, flip, flash, zoom, exposure]) {
        const { y, width, height } = await control.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
        expect(y).toBeGreaterThanOrEqual(47);
        expect(y + height).toBeLessThanOrEqual(568 - 34);
    }
});

async function findViolations(page) {
    const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).include('.phone-screen');
    return (await axe.analyze()).violations;
}
