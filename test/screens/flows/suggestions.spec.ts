import type { Locator } from '@playwright/test';
import { expect, test } from '../common/fixtures';
import { photoCell } from '../common/library';
import { getButton } from '../common/locators';
import { referencePhotos } from '../common/seeds';
import { suggestionCards } from '../common/suggestions';
import { centreOf } from '../common/touch';

const EMPTY_STATE = 'No suggestions. Tag a few photos of each child to get started.';
const REFERENCES = [...referencePhotos('Mia'), ...referencePhotos('Leo')];

const photosOf = (name: string, count: number) => Array(count).fill({ faces: [name] });
const getPositions = async (cards: Locator) => Promise.all((await cards.all()).map(centreOf));

async function openWith(app, photos) {
    const seeded = await app.open({ photos: [...photos, ...REFERENCES] });
    await app.goTo('Suggestions');
    return seeded;
}

test('with no suggestions it says how to start, and who needs more photos', async ({
    app,
    page,
}) => {
    await app.open({
        children: ['Noah'],
        photos: [...referencePhotos('Mia'), ...referencePhotos('Leo', 2)],
    });
    await app.goTo('Suggestions');
    await expect(page.getByText(EMPTY_STATE)).toBeVisible();
    await expect(page.getByRole('button', { name: / of 3$/ })).toHaveCount(2);
    await expect(getButton(page, 'Noah 0 of 3')).toBeVisible();
    await getButton(page, 'Leo 2 of 3').tap();
    await expect(page.getByRole('button', { name: /^Reference face/ })).toHaveCount(2);
});

test('she rejects one, accepts the rest for that child, and undoes it', async ({ app, page }) => {
    const { childIds } = await openWith(app, [{ faces: ['Mia', 'Leo'] }, ...photosOf('Mia', 2)]);
    const cards = suggestionCards(page, 'Mia');
    await getButton(cards.nth(1), 'Reject').tap();
    await expect(cards.nth(1)).toContainText('Rejected');
    const before = await app.entries();

    await getButton(page, 'Accept all for Mia').tap();
    await expect(cards).toContainText(['Accepted', 'Rejected', 'Accepted']);
    await expect(page.getByText('2 photos tagged with Mia')).toBeVisible();
    await expect(getButton(suggestionCards(page, 'Leo'), 'Accept')).toBeEnabled();

    await getButton(page, 'Undo').tap();
    await expect(getButton(cards, 'Accept')).toHaveCount(2);
    expect(await app.entries()).toEqual(before);

    await app.restart();
    expect(await app.entries(`suggested:${childIds.Mia}`)).toHaveLength(2);
});

test('Reject can be undone, and Undo goes after a few seconds', async ({ app, page }) => {
    await openWith(app, photosOf('Mia', 1));
    await getButton(page, 'Reject').tap();
    await getButton(page, 'Undo').tap();
    await getButton(page, 'Accept').tap();
    await expect(getButton(page, 'Undo')).toBeVisible();
    await expect(page.getByText(EMPTY_STATE)).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeHidden();
    expect(await app.entries('untagged')).toEqual([]);
});

test('the badge counts the suggestions that are still pending', async ({ app, page }) => {
    await app.open({ photos: [{ faces: ['Mia', 'Leo'] }, ...photosOf('Mia', 2), ...REFERENCES] });
    await getButton(page, 'Library').tap();
    await getButton(page, 'Suggestions, 4 to review').tap();
    await getButton(suggestionCards(page, 'Leo'), 'Accept').tap();
    await getButton(suggestionCards(page, 'Mia').last(), 'Reject').tap();
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Suggestions, 2 to review')).toBeVisible();
});

test('a double tap decides one card, and moves none', async ({ app, page, touch }) => {
    await openWith(app, photosOf('Mia', 3));
    const cards = suggestionCards(page);
    await getButton(cards.first(), 'Accept').tap({ trial: true });
    const positions = await getPositions(cards);
    const finger = await centreOf(getButton(cards.first(), 'Accept'));
    await touch.tap(finger);
    await touch.tap(finger);
    await expect(cards.first()).toContainText('Accepted');
    await touch.tap(finger);
    await expect(page.getByText('2 suggestions left')).toBeVisible();
    expect(await getPositions(cards)).toEqual(positions);
});

test('suggestions that come and go in the background move no card', async ({ app, page }) => {
    const { photoIds, childIds } = await openWith(app, [
        { faces: ['Mia', 'Omar'], tags: ['Omar'] },
        { faces: ['Mia'] },
        { faces: ['Leo'] },
    ]);
    const cards = suggestionCards(page);
    await getButton(page, 'Accept all for Mia').tap({ trial: true });
    const positions = await getPositions(cards);

    // One photo of Mia loses its only tag, and Leo loses a reference.
    await page.evaluate(
        ([childId, photoId]) =>
            Promise.all([
                window.cubbyroll.catalog.deleteChild(childId),
                window.cubbyroll.catalog.deletePhotos([photoId]),
            ]),
        [childIds.Omar, photoIds.at(-1)]
    );
    await expect(getButton(page, 'Show 1 new suggestion')).toBeVisible();
    await expect(suggestionCards(page, 'Leo')).toContainText('No longer suggested');
    expect(await getPositions(cards)).toEqual(positions);

    await getButton(page, 'Accept all for Mia').tap();
    await expect(page.getByText('1 photo tagged with Mia')).toBeVisible();
    await getButton(page, 'Show 1 new suggestion').tap();
    await expect(cards).toHaveCount(1);
    await expect(getButton(suggestionCards(page, 'Mia'), 'Accept')).toBeEnabled();
});

test('an Accept that removes the last row moves no card', async ({ app, page, touch }) => {
    await openWith(app, [...photosOf('Mia', 6), { faces: ['Mia', 'Leo'] }]);
    await getButton(suggestionCards(page, 'Leo'), 'Accept').tap();
    const lastRow = page.getByRole('button', { name: '1 photo has more faces than tags' });
    const lastCard = suggestionCards(page, 'Mia').nth(6);
    await lastCard.waitFor();
    await lastRow.scrollIntoViewIfNeeded();
    const position = await centreOf(lastCard);

    await touch.tap(await centreOf(getButton(lastCard, 'Accept')));
    await expect(lastRow).toBeHidden();
    expect(await centreOf(lastCard)).toEqual(position);
});

test('Undo cannot revert the previous decision while the next is being saved', async ({
    app,
    page,
}) => {
    await openWith(app, [...photosOf('Mia', 2), ...photosOf('Leo', 1)]);
    await getButton(suggestionCards(page, 'Leo'), 'Reject').tap();
    await expect(getButton(page, 'Undo')).toBeEnabled();
    const blockedWrites = await page.evaluateHandle(() => {
        const { catalog } = window.cubbyroll;
        const { update } = catalog;
        const { promise, resolve } = Promise.withResolvers();
        catalog.update = (...args) => promise.then(() => update(...args));
        return { release: resolve };
    });
    await getButton(page, 'Accept all for Mia').tap();
    await expect(getButton(page, 'Undo')).toBeDisabled();

    await blockedWrites.evaluate(({ release }) => release());
    await getButton(page, 'Undo').tap();
    await expect(getButton(suggestionCards(page, 'Mia'), 'Accept')).toHaveCount(2);
    await expect(suggestionCards(page, 'Leo')).toContainText('Rejected');
});

test('a long group is folded, and its heading stays in reach', async ({ app, page, touch }) => {
    await openWith(app, photosOf('Mia', 22));
    const showMore = getButton(page, 'Show more for Mia');
    await expect(async () => {
        await touch.drag({ x: 60, y: 700 }, { x: 60, y: 200 });
        await expect(showMore).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await showMore.tap();
    await expect(showMore).toBeHidden();
    await expect(getButton(page, 'Accept all for Mia')).toBeInViewport();
    await getButton(page, 'Accept all for Mia').tap();
    await expect(page.getByText('22 photos tagged with Mia')).toBeVisible();
});

test('the crop opens the whole photo with that face marked', async ({ app, page }) => {
    await openWith(app, [{ faces: ['Omar', 'Noah', 'Mia'], landscape: true }]);
    await getButton(page, 'Show the whole photo').tap();
    const dialog = page.getByRole('dialog', { name: 'Is this Mia?' });
    const photo = await dialog.getByRole('img', { name: /face marked/ }).boundingBox();
    const mark = await centreOf(dialog.getByTestId('face-frame'));
    const { box } = (await app.entries())[0].faces[2];
    expect(photo.width / photo.height).toBeCloseTo(4 / 3);
    expect((mark.x - photo.x) / photo.width).toBeCloseTo(box.x + box.w / 2);
    expect((mark.y - photo.y) / photo.height).toBeCloseTo(box.y + box.h / 2);

    await getButton(dialog, 'Accept').tap();
    await expect(dialog).toBeHidden();
    await expect(suggestionCards(page)).toContainText('Accepted');
});

test('the last row leads to the children whom matching missed', async ({ app, page }) => {
    const { photoIds } = await openWith(app, [{ faces: ['Mia', 'Omar'] }]);
    await getButton(page, 'Accept').tap();
    await page.getByRole('button', { name: '1 photo has more faces than tags' }).tap();
    await expect(photoCell(page, photoIds[0])).toBeVisible();
});

test('an Accept that cannot be saved says so and leaves the card open', async ({ app, page }) => {
    await openWith(app, photosOf('Mia', 1));
    await app.setSwitches({ fullStorage: true });
    await getButton(page, 'Accept').tap();
    await expect(page.getByText('Not saved – storage full')).toBeVisible();
    await expect(getButton(page, 'Accept')).toBeEnabled();
    await expect(getButton(page, 'Undo')).toBeHidden();
});

test('removing a reference keeps its tag and withdraws what rested on it', async ({
    app,
    page,
}) => {
    const { childIds } = await app.open({ photos: [...photosOf('Mia', 1), ...REFERENCES] });
    const references = page.getByRole('button', { name: /^Reference face/ });
    await app.goTo('Child', { childId: childIds.Mia });
    await expect(references).toHaveCount(3);
    await references.first().tap();
    await getButton(page, 'Remove reference').tap();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await expect.poll(() => app.entries(`suggested:${childIds.Mia}`)).toEqual([]);

    await app.restart();
    await app.goTo('Child', { childId: childIds.Mia });
    await expect(references).toHaveCount(2);
    expect(await app.entries(`child:${childIds.Mia}`)).toHaveLength(3);
});
