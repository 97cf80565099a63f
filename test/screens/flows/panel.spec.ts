import type { FrameLocator, Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_PHOTOS } from '@/dev/sample-class/sample-photos';
import { launchOptions } from '../common/chromium';
import { test as base, expect } from '../common/fixtures';
import { getButton } from '../common/locators';
import { ANALYSIS_TIMEOUT_MS } from '../common/suggestions';

const test = base.extend<{ phone: FrameLocator; panel: Locator }>({
    phone: ({ page }, use) => use(page.getByTitle('Phone').contentFrame()),
    panel: ({ page }, use) => use(page.getByRole('complementary', { name: 'Panel' })),
});

const { executablePath, args } = launchOptions();
test.use({
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
    isMobile: false,
    permissions: ['camera'],
    launchOptions: { executablePath, args: [...args, '--use-fake-device-for-media-stream'] },
});

test.beforeEach(({ page }) => page.goto('/'));

const getPhotoCells = (phone: FrameLocator) => getButton(phone, /^Photo, /);

/** The Photo records of the app in the iframe, newest first. */
const readPhotos = (phone: FrameLocator) =>
    phone.locator('body').evaluate(() => {
        const { catalog } = window.cubbyroll;
        const photoIds = catalog.sections('all').flatMap((section) => section.photoIds);
        return photoIds.map((id) => catalog.entry(id).photo);
    });

async function openCamera(phone: FrameLocator) {
    await getButton(phone, 'Get started').click();
    await expect(phone.getByTestId('live-picture')).toBeVisible();
}

async function takePhotos(phone: FrameLocator, count: number) {
    for (let index = 0; index < count; index++) {
        const previousCount = (await readPhotos(phone)).length;
        await getButton(phone, 'Take photo').click();
        await expect.poll(() => readPhotos(phone)).toHaveLength(previousCount + 1);
    }
}

async function selectFiles(
    page: Page,
    files: { name: string; mimeType: string; buffer: Buffer }[]
) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Your photos…').click();
    await (await fileChooser).setFiles(files);
}

async function createPngFile(width: number, height: number) {
    const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
    return { name: `${width}.png`, mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

test('the three steps lead to an accepted suggestion, with no console error', async ({
    page,
    phone,
}) => {
    await openCamera(phone);
    await takePhotos(phone, 3);

    await getButton(phone, 'Library').click();
    await getButton(phone, 'Today, select 3 photos').click();
    await getButton(phone, 'Tag').click();
    await phone.getByRole('textbox', { name: 'Add child' }).fill('Mia');
    await getButton(phone, 'Add').click();
    await expect(phone.getByRole('checkbox', { name: 'Mia' })).toBeChecked();
    await getButton(phone, 'Save').click();
    await expect(phone.getByRole('dialog')).toBeHidden();

    await getButton(phone, 'Back').click();
    await expect(phone.getByTestId('live-picture')).toBeVisible();
    await takePhotos(phone, 1);
    await getButton(phone, 'Library').click();
    await getButton(phone, 'Suggestions, 1 to review').click({ timeout: ANALYSIS_TIMEOUT_MS });
    await getButton(phone, 'Accept').click();

    await expect(phone.getByText('1 photo tagged with Mia')).toBeVisible();
    const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
    expect(errors.map((message) => message.text())).toEqual([]);
});

test('Load sample class fills the Library and Suggestions', async ({ phone, panel }) => {
    test.slow();
    await getButton(panel, 'Load sample class').click();
    await getButton(phone, 'Library').click({ timeout: 2 * ANALYSIS_TIMEOUT_MS });

    await expect(getButton(phone, 'Suggestions, 9 to review')).toBeVisible();
    expect(await readPhotos(phone)).toHaveLength(SAMPLE_PHOTOS.length);
});

test('a reload keeps the photos and the switches', async ({ page, phone, panel }) => {
    await openCamera(phone);
    await takePhotos(phone, 1);
    await panel.getByLabel('Offline').check();

    await page.reload();
    await getButton(phone, 'Library').click();
    await expect(getPhotoCells(phone).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await expect(panel.getByLabel('Offline')).toBeChecked();
});

test('a confirmed Reset returns to a fresh install', async ({ page, phone, panel }) => {
    await openCamera(phone);
    await takePhotos(phone, 1);
    await panel.getByLabel('Full storage').check();

    page.once('dialog', (dialog) => dialog.accept());
    await getButton(panel, 'Reset').click();
    await openCamera(phone);
    expect(await readPhotos(phone)).toEqual([]);
    await expect(panel.getByLabel('Full storage')).not.toBeChecked();
});

test('a cancelled Reset keeps the photos', async ({ page, phone, panel }) => {
    await openCamera(phone);
    await takePhotos(phone, 1);

    page.once('dialog', (dialog) => dialog.dismiss());
    await getButton(panel, 'Reset').click();
    await getButton(phone, 'Library').click();
    await expect(getPhotoCells(phone)).toHaveCount(1);
});

test('a switch reaches the running app', async ({ phone, panel }) => {
    await openCamera(phone);
    await panel.getByLabel('Camera denied').check();
    await expect(phone.getByText('Camera access is off')).toBeVisible();
    await panel.getByLabel('Camera denied').uncheck();
    await expect(phone.getByTestId('live-picture')).toBeVisible();
});

test('selecting a child adds the child to the drawing', async ({ phone, panel }) => {
    await openCamera(phone);
    await getButton(panel, 'Leo').click();
    await expect(phone.getByTestId('live-picture').locator('img')).toHaveAttribute(
        'src',
        /face-Mia.*face-Leo/
    );
});

test('the shutter captures the selected files in order', async ({ page, phone, panel }) => {
    await openCamera(phone);
    await selectFiles(page, [await createPngFile(300, 400), await createPngFile(640, 480)]);
    await expect(panel.getByText('Photo 1 of 2')).toBeVisible();
    await takePhotos(phone, 1);
    await expect(panel.getByText('Photo 2 of 2')).toBeVisible();
    await takePhotos(phone, 1);

    expect(await readPhotos(phone)).toMatchObject([{ width: 640 }, { width: 300 }]);
});

test('a file that is no image is refused by name', async ({ page, panel }) => {
    await selectFiles(page, [
        { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
    ]);
    await expect(panel.getByRole('alert')).toContainText('cannot show notes.jpg');
    await expect(getButton(panel, 'Drawn class')).toHaveAttribute('aria-pressed', 'true');
});

test('the shutter captures the webcam', async ({ phone, panel }) => {
    await openCamera(phone);
    await getButton(panel, 'Webcam').click();
    const video = phone.locator('video');
    await expect(video).toHaveJSProperty('readyState', 4);
    await takePhotos(phone, 1);

    const [photo] = await readPhotos(phone);
    await expect(video).toHaveJSProperty('videoHeight', photo.height);
});

test('the drawn class restores the camera after a denied webcam', async ({
    context,
    phone,
    panel,
}) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await openCamera(phone);
    await getButton(panel, 'Webcam').click();
    await expect(getButton(phone, 'Try again')).toBeVisible();

    await getButton(panel, 'Drawn class').click();
    await expect(getButton(phone, 'Try again')).toBeHidden();
    await takePhotos(phone, 1);
});

test('each pinch button changes the grid by one step', async ({ phone, panel }) => {
    await openCamera(phone);
    await takePhotos(phone, 1);
    await getButton(phone, 'Library').click();
    const readColumnCount = () =>
        getPhotoCells(phone).evaluate((cell) => Math.round(innerWidth / cell.clientWidth));
    await expect.poll(readColumnCount).toBe(3);

    await getButton(panel, 'Pinch in').click();
    await expect(getButton(panel, 'Pinch in')).toBeEnabled();
    await expect.poll(readColumnCount).toBe(4);
    await getButton(panel, 'Pinch out').click();
    await expect(getButton(panel, 'Pinch out')).toBeEnabled();
    await expect.poll(readColumnCount).toBe(3);
});

test('the wheel with Ctrl held zooms the camera', async ({ page, phone }) => {
    await openCamera(phone);
    await page.getByTitle('Phone').hover();
    await page.keyboard.down('Control');
    const zoomLabel = phone.getByRole('slider', { name: 'Zoom' });
    await expect(zoomLabel).toHaveText('1.0×');

    await page.mouse.wheel(0, -100);
    await expect(zoomLabel).toHaveText('1.2×');
});

for (const [action, destination] of [
    ['Export', 'Phone library'],
    ['Share', 'Share sheet'],
]) {
    test(`${action} lists the file under ${destination}`, async ({ phone, panel }) => {
        await openCamera(phone);
        await takePhotos(phone, 1);
        await getButton(phone, 'Last photo').click();
        await getButton(phone, action).click();

        await panel.getByText(`${destination} 1`).click();
        await expect(panel.getByText(/\.jpg, \d+ kB$/)).toBeVisible();
    });
}

test('Share reports that the share sheet is simulated', async ({ phone }) => {
    await openCamera(phone);
    await takePhotos(phone, 1);
    await getButton(phone, 'Last photo').click();
    await getButton(phone, 'Share').click();

    await expect(phone.getByRole('alert')).toContainText('would open its share sheet');
});

test('a narrow window gives the app all of it and collapses the panel', async ({ page, panel }) => {
    const size = { width: 375, height: 667 };
    await page.setViewportSize(size);
    await expect
        .poll(() => page.getByTitle('Phone').boundingBox())
        .toEqual({ x: 0, y: 0, ...size });
    await expect(panel).toBeHidden();

    await getButton(page, 'Panel').click();
    await expect(getButton(panel, 'Load sample class')).toBeVisible();
    await getButton(page, 'Back to app').click();
    await expect(panel).toBeHidden();
});
