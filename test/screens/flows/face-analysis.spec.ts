import sharp from 'sharp';
import { PAUSE_AFTER_CAPTURE_MS } from '@/lib/faces/analysis-queue';
import { setVisibility } from '../common/camera';
import { expect, test } from '../common/fixtures';
import { openFromLibrary } from '../common/library';
import { getButton } from '../common/locators';
import { losePhotoFile } from '../common/outgoing';
import { pressShutter, suggestionCards, tagAsNewChild, untilAnalysed } from '../common/suggestions';

const UNANALYSED_MIA = { faces: ['Mia'], unanalyzed: true, daysAgo: 1 };
const TAGGED_MIA = { ...UNANALYSED_MIA, tags: ['Mia'] };

test('check 7: a new photo of Mia brings a suggestion, and Accept tags it', async ({
    app,
    page,
    touch,
}) => {
    async function shootMia(take: number) {
        await app.showShot({ children: ['Mia'], take });
        return pressShutter(page, app);
    }

    await app.open();
    const firstIds = [await shootMia(1), await shootMia(2), await shootMia(3)];
    await getButton(page, 'Library').tap();
    await tagAsNewChild(page, touch, firstIds, 'Mia');
    await getButton(page, 'Back').tap();
    const photoId = await shootMia(4);
    await untilAnalysed(app);

    await getButton(page, 'Library').tap();
    await getButton(page, 'Suggestions, 1 to review').tap();
    await expect(suggestionCards(page, 'Mia')).toHaveCount(1);
    expect((await app.entries())[0].tags).toEqual([]);
    await getButton(page, 'Accept').tap();
    await expect(suggestionCards(page)).toContainText('Accepted');
    expect((await app.entries())[0].tags).toMatchObject([{ photoId, source: 'suggestion' }]);
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Suggestions')).toBeVisible();
});

test('check 8: a photo already tagged with Mia gets no suggestion', async ({ app, page }) => {
    // The untagged photo is the oldest, so its suggestion comes after every other analysis.
    await app.open({ photos: [...Array(4).fill(TAGGED_MIA), UNANALYSED_MIA] });
    await untilAnalysed(app);
    await app.goTo('Suggestions');
    await expect(suggestionCards(page, 'Mia')).toHaveCount(1);
    expect((await app.entries()).slice(0, 4)).toMatchObject(
        Array(4).fill({
            photo: { analysisState: 'done' },
            faces: [{ matchable: true }],
            suggestions: [],
        })
    );
});

test('without the models she can still shoot and tag, and is told why photos wait', async ({
    app,
    page,
    touch,
}) => {
    await app.open({ switches: { modelsFail: true } });
    const photoIds = [await pressShutter(page, app), await pressShutter(page, app)];
    await page.getByRole('button', { name: 'Library' }).tap();
    await tagAsNewChild(page, touch, photoIds, 'Mia');
    await openFromLibrary(page, 'Suggestions');
    await expect(page.getByText('Face analysis couldn’t start')).toBeVisible();
    await expect(page.getByText('2 photos waiting for analysis')).toBeVisible();
    expect((await app.entries()).map(({ photo }) => photo.analysisAttempts)).toEqual([0, 0]);

    await app.setSwitches({ modelsFail: false });
    await page.getByRole('button', { name: 'Try again' }).tap();
    await untilAnalysed(app);
    await expect(page.getByRole('button', { name: 'Mia 2 of 3' })).toBeVisible();
    await expect(page.getByText('waiting for analysis')).toBeHidden();
});

test('analysis waits until the app is in the foreground', async ({ app, page, touch }) => {
    // `modelsFail` keeps the photo pending until the second launch.
    await app.open({ photos: [UNANALYSED_MIA], switches: { modelsFail: true } });
    await app.close();
    await app.setSwitches({ modelsFail: false });
    await setVisibility(page, 'hidden');
    await app.launch();
    await touch.hold(3 * PAUSE_AFTER_CAPTURE_MS);
    expect(await app.entries()).toMatchObject([{ photo: { analysisAttempts: 0 } }]);

    await setVisibility(page, 'visible');
    await untilAnalysed(app);
});

test('a photo of an empty classroom is marked noFaces', async ({ app }) => {
    await app.open({ photos: [{ unanalyzed: true }] });
    await untilAnalysed(app);
    expect(await app.entries()).toMatchObject([{ photo: { analysisState: 'noFaces' }, faces: [] }]);
});

test('an unreadable photo fails, and is retried at the next launch', async ({ app, page }) => {
    const { photoIds } = await app.open({
        photos: [UNANALYSED_MIA],
        switches: { modelsFail: true },
    });
    await losePhotoFile(page, photoIds[0]);
    await app.setSwitches({ modelsFail: false });

    for (const expectedAttempts of [1, 2]) {
        await app.restart();
        await expect
            .poll(() => app.entries(), { timeout: 60_000 })
            .toMatchObject([
                { photo: { analysisState: 'failed', analysisAttempts: expectedAttempts } },
            ]);
    }
});

test('a crop uses upright coordinates in all 8 EXIF orientations', async ({ app, page }) => {
    const region = { x: 20, y: 60, width: 16, height: 16 };
    await app.open();
    for (let orientation = 1; orientation <= 8; orientation++) {
        const jpeg = await createGradientJpeg(orientation);
        const expected = await sharp(await sharp(jpeg).autoOrient().png().toBuffer())
            .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
            .resize(1, 1)
            .raw()
            .toBuffer();
        const actual = await page.evaluate(readMeanColor, { bytes: [...jpeg], region });
        const distance = Math.hypot(actual[0] - expected[0], actual[1] - expected[1]);
        expect(distance, `orientation ${orientation}`).toBeLessThan(5);
    }
});

/** Before `orientation` is applied, each pixel's red is its x and its green is its y. */
function createGradientJpeg(orientation: number) {
    const raw = { width: 240, height: 160, channels: 3 };
    const pixels = Array.from({ length: raw.width * raw.height }, (_, index) => [
        index % raw.width,
        Math.floor(index / raw.width),
        0,
    ]);
    return sharp(Buffer.from(pixels.flat()), { raw })
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
}

/** Runs in the page, where the thumbnailer is also the face engine's `ImageOperations`. */
async function readMeanColor({ bytes, region }) {
    const { files, services } = window.cubbyroll;
    const uri = `${files.cacheFolder}gradient.jpg`;
    await files.write(uri, Uint8Array.from(bytes));
    const photo = await services.thumbnailer.open(uri);
    const crop = await photo.cut(region, { width: 1, height: 1 });
    return [...(await crop.readPixels()).bytes];
}
