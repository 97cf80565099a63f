import { expect, test } from '../common/fixtures';
import { getButton } from '../common/locators';
import { referencePhotos } from '../common/seeds';
import { addChild, readTagNames, waitForSheet } from '../common/tagging';
import {
    dragPhotoDown,
    expectCurrentPhoto,
    getCurrentPhoto,
    getPager,
    swipeToPhoto,
} from '../common/viewer';

/** Faces 1 and 2 have suggestions for Mia and Leo. Amara is not in the catalog. */
const GROUP_PHOTO = { faces: ['Mia', 'Leo', 'Amara'] };
/** Points. */
const MIN_TARGET_SIZE = 44;

const getFaceLabel = (page, faceNumber) =>
    page.getByRole('button', { name: `Face ${faceNumber}:` });
const readGroupTagNames = async (page) => (await readTagNames(page))[0];

/** Seeds `photo` as the newest, and opens it in the Viewer with its faces shown. */
async function openFaces({ page, app }, photo) {
    const seeded = await app.open({
        children: ['Noah'],
        photos: [photo, ...referencePhotos('Mia'), ...referencePhotos('Leo')],
    });
    await app.goTo('Viewer', { photoId: seeded.photoIds[0], filter: 'all', showFaces: true });
    await expectCurrentPhoto(page, seeded.photoIds[0]);
    return seeded;
}

async function acceptSuggestion(page, faceNumber, name) {
    await getButton(page, `Face ${faceNumber}: accept suggestion ${name}`).tap();
    await expect(getButton(page, `Face ${faceNumber}: ${name}`)).toBeVisible();
}

async function openFaceSheet(page, faceNumber) {
    await getFaceLabel(page, faceNumber).tap();
    await waitForSheet(page);
}

async function nameFace(page, faceNumber, name) {
    await openFaceSheet(page, faceNumber);
    await page.getByRole('radio', { name }).tap();
    await expect(getButton(page, `Face ${faceNumber}: ${name}`)).toBeVisible();
}

async function saveNames(page) {
    await getButton(page, 'Save').tap();
    await expect(getButton(page, 'Share')).toBeVisible();
}

test('one Save stores an accepted suggestion and a new child’s face', async ({ page, app }) => {
    const { childIds } = await openFaces({ page, app }, GROUP_PHOTO);
    await acceptSuggestion(page, 1, 'Mia');
    await openFaceSheet(page, 3);
    await addChild(page, 'Amara');
    await expect(getButton(page, 'Face 3: Amara')).toBeVisible();
    expect(await readGroupTagNames(page)).toEqual([]);

    await saveNames(page);
    await app.restart();

    expect(await readGroupTagNames(page)).toEqual(['Amara', 'Mia']);
    const [{ tags, faces }] = await app.entries();
    expect(tags).toMatchObject([
        { childId: childIds.Mia, source: 'suggestion' },
        { source: 'manual' },
    ]);
    expect(faces.map(({ childId }) => childId)).toEqual([childIds.Mia, null, tags[1].childId]);
});

test('a tap inside a face’s outline accepts its suggestion', async ({ page, app, touch }) => {
    await openFaces({ page, app }, GROUP_PHOTO);
    await getFaceLabel(page, 1).tap({ trial: true });
    const [{ faces }] = await app.entries();
    const faceBox = faces[0].box;
    const photoBox = await getCurrentPhoto(page).boundingBox();
    await touch.tap({
        x: photoBox.x + (faceBox.x + faceBox.w / 2) * photoBox.width,
        y: photoBox.y + (faceBox.y + faceBox.h / 2) * photoBox.height,
    });
    await expect(getButton(page, 'Face 1: Mia')).toBeVisible();
});

test('accepting one suggestion leaves the other pending', async ({ page, app }) => {
    await openFaces({ page, app }, GROUP_PHOTO);
    await acceptSuggestion(page, 1, 'Mia');
    await saveNames(page);
    expect(await readGroupTagNames(page)).toEqual(['Mia']);

    await getButton(page, 'Faces').tap();
    await getButton(page, '1 suggestion').tap();
    await expect(getButton(page, 'Face 2: accept suggestion Leo')).toBeVisible();
});

test('a second tap replaces an accepted suggestion', async ({ page, app }) => {
    await openFaces({ page, app }, GROUP_PHOTO);
    await acceptSuggestion(page, 2, 'Leo');
    await nameFace(page, 2, 'Noah');
    await saveNames(page);
    expect(await readGroupTagNames(page)).toEqual(['Noah']);
});

test('giving a saved name to another face moves the link', async ({ page, app }) => {
    const { childIds } = await openFaces({ page, app }, { ...GROUP_PHOTO, named: ['Mia'] });
    await nameFace(page, 3, 'Mia');
    await expect(getButton(page, 'Face 1: add a name')).toBeVisible();
    await saveNames(page);

    const [{ faces }] = await app.entries();
    expect(faces.map(({ childId }) => childId)).toEqual([null, null, childIds.Mia]);
});

test('Remove name also removes the tag', async ({ page, app }) => {
    await openFaces({ page, app }, { ...GROUP_PHOTO, named: ['Mia', 'Leo'] });
    await openFaceSheet(page, 2);
    await getButton(page, 'Remove name').tap();
    await saveNames(page);
    expect(await readGroupTagNames(page)).toEqual(['Mia']);
});

test.describe('with an unsaved name', () => {
    let photoIds: string[];

    test.beforeEach(async ({ page, app }) => {
        photoIds = (await openFaces({ page, app }, GROUP_PHOTO)).photoIds;
        await acceptSuggestion(page, 2, 'Leo');
    });

    test('paging is disabled', async ({ page, touch }) => {
        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[0]);
    });

    test('dragging down does not move the photo', async ({ page, touch }) => {
        const boxBefore = await getCurrentPhoto(page).boundingBox();
        await dragPhotoDown(page, touch, 250);
        expect(await getCurrentPhoto(page).boundingBox()).toEqual(boxBefore);
    });

    for (const buttonName of ['Back', 'Faces', 'Cancel']) {
        test(`${buttonName} asks for confirmation`, async ({ page }) => {
            await getButton(page, buttonName).tap();
            await getButton(page, 'Keep editing').tap();
            await expect(getButton(page, 'Face 2: Leo')).toBeVisible();
        });
    }

    test('Discard, after Back, closes the Viewer without saving', async ({ page }) => {
        await getButton(page, 'Back').tap();
        await getButton(page, 'Discard').tap();
        await expect(getPager(page)).toHaveCount(0);
        expect(await readGroupTagNames(page)).toEqual([]);
    });

    test('a failed Save keeps the name for a retry', async ({ page, app }) => {
        await app.setSwitches({ fullStorage: true });
        await getButton(page, 'Save').tap();
        await expect(page.getByRole('alert')).toContainText('storage full');

        await app.setSwitches({ fullStorage: false });
        await saveNames(page);
        expect(await readGroupTagNames(page)).toEqual(['Leo']);
    });

    test('after Save, a swipe shows the next photo with its faces', async ({ page, touch }) => {
        await saveNames(page);
        await swipeToPhoto(page, touch, 'older');
        await expectCurrentPhoto(page, photoIds[1]);
        await expect(getButton(page, 'Face 1: Mia')).toBeVisible();
    });
});

test.describe('with six small overlapping faces', () => {
    const faceNames = ['Mia', 'Leo', 'Amara', 'Kenji', 'Sofia', 'Omar'];

    test.beforeEach(async ({ page, app }) => {
        const { photoIds } = await openFaces({ page, app }, { faces: faceNames });
        await page.evaluate((photoId) => {
            const shrinkFace = (face, index) => ({
                ...face,
                box: { x: 0.45 + index * 0.015, y: 0.5, w: 0.03, h: 0.02 },
            });
            return window.cubbyroll.catalog.update([photoId], (entry) => ({
                ...entry,
                faces: entry.faces.map(shrinkFace),
            }));
        }, photoIds[0]);
    });

    async function expectTappableLabels(page) {
        for (const index of faceNames.keys()) {
            const label = getFaceLabel(page, index + 1);
            await expect
                .poll(async () => (await label.boundingBox()).height)
                .toBeCloseTo(MIN_TARGET_SIZE, 0);
            await expect(label).toBeInViewport();
            await label.tap({ trial: true });
        }
    }

    test('every label is an uncovered 44-point target', async ({ page }) => {
        await expectTappableLabels(page);
    });

    test('zooming in keeps the size of the labels', async ({ page, touch }) => {
        await touch.pinch(getCurrentPhoto(page), { from: 120, to: 320 });
        await expect
            .poll(async () => (await getCurrentPhoto(page).boundingBox()).width)
            .toBeGreaterThan(700);
        await expectTappableLabels(page);
    });
});
