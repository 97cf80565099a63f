import { expect, test } from '../common/fixtures';
import {
    actOnSelection,
    expectSelected,
    openFromLibrary,
    selectionToolbar,
    selectPhotos,
} from '../common/library';
import { getButton } from '../common/locators';
import {
    addChild,
    CLASS_OF_24,
    getAddChildField,
    getTagCheckbox,
    getTagSheet,
    readTagNames,
    saveTagSheet,
    waitForSheet,
} from '../common/tagging';

const BACKDROP_POINT = { x: 40, y: 60 };

/** Opens the Tag sheet with every photo of `seed` selected. */
async function openTagSheet({ page, app, touch }, seed) {
    const { photoIds } = await app.open(seed);
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Tag');
    await waitForSheet(page);
}

const dragSheetDown = (page, touch) =>
    touch.drag(page.getByRole('heading', { name: 'Tag children' }), { x: 150, y: 800 });

test('check 6: adding Mia with 2 photos selected lists her with 2 photos', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: 3 });
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds.slice(0, 2));
    await actOnSelection(page, 'Tag');
    await waitForSheet(page);
    await expect(getTagSheet(page)).toContainText('No children yet');

    await addChild(page, 'Mia');
    await expect(getTagCheckbox(page, 'Mia')).toBeChecked();
    await saveTagSheet(page);

    await openFromLibrary(page, 'Children');
    await expect(getButton(page, 'Mia, 2 photos')).toBeVisible();
    await app.restart();
    expect(await readTagNames(page)).toEqual([['Mia'], ['Mia'], []]);
});

test.describe('with Mia on both selected photos, Leo on one and Omar on none', () => {
    test.beforeEach(({ page, app, touch }) =>
        openTagSheet(
            { page, app, touch },
            { children: ['Omar'], photos: [{ tags: ['Mia', 'Leo'] }, { tags: ['Mia'] }] }
        )
    );

    test('their checkboxes are checked, mixed and unchecked', async ({ page }) => {
        await expect(getTagCheckbox(page, 'Mia')).toHaveAttribute('aria-checked', 'true');
        await expect(getTagCheckbox(page, 'Leo')).toHaveAttribute('aria-checked', 'mixed');
        await expect(getTagCheckbox(page, 'Omar')).toHaveAttribute('aria-checked', 'false');
    });

    test('a mixed checkbox cycles through checked and unchecked to mixed', async ({ page }) => {
        for (const expectedState of ['true', 'false', 'mixed']) {
            await getTagCheckbox(page, 'Leo').tap();
            await expect(getTagCheckbox(page, 'Leo')).toHaveAttribute(
                'aria-checked',
                expectedState
            );
        }
    });

    test('Save writes only the changed checkbox', async ({ page, app }) => {
        const [entryBefore] = await app.entries();
        await getTagCheckbox(page, 'Omar').tap();
        await saveTagSheet(page);

        expect(await readTagNames(page)).toEqual([
            ['Leo', 'Mia', 'Omar'],
            ['Mia', 'Omar'],
        ]);
        const [entryAfter] = await app.entries();
        expect(entryAfter.tags).toEqual(expect.arrayContaining(entryBefore.tags));
    });
});

test.describe('with one untagged photo', () => {
    test.beforeEach(({ page, app, touch }) =>
        openTagSheet({ page, app, touch }, { children: ['Leo', 'Mia'], photos: 1 })
    );

    test('Save adds and tags a name that is still in the field', async ({ page }) => {
        await getTagCheckbox(page, 'Leo').tap();
        await getAddChildField(page).fill('Mia B');
        await saveTagSheet(page);
        expect(await readTagNames(page)).toEqual([['Leo', 'Mia B']]);
    });

    test('Save writes nothing while the field holds a duplicate name', async ({ page }) => {
        await getTagCheckbox(page, 'Leo').tap();
        await getAddChildField(page).fill('MIA');
        await getButton(page, 'Save').tap();

        await expect(getAddChildField(page)).toHaveAccessibleDescription(/Add an initial/);
        await expect(getAddChildField(page)).toHaveValue('MIA');
        expect(await readTagNames(page)).toEqual([[]]);
    });

    test('a failed Save keeps the changes for a retry', async ({ page, app }) => {
        await getTagCheckbox(page, 'Mia').tap();
        await app.setSwitches({ fullStorage: true });
        await getButton(page, 'Save').tap();
        await expect(page.getByRole('alert')).toContainText('storage full');
        expect(await readTagNames(page)).toEqual([[]]);

        await app.setSwitches({ fullStorage: false });
        await saveTagSheet(page);
        expect(await readTagNames(page)).toEqual([['Mia']]);
    });

    test('the screen behind the sheet is hidden from screen readers', async ({ page }) => {
        await expect(page.getByText('1 selected')).toBeAttached();
        await expect(selectionToolbar(page)).toHaveCount(0);
    });

    test('dragging down closes an unchanged sheet and keeps the selection', async ({
        page,
        touch,
    }) => {
        await dragSheetDown(page, touch);
        await expect(getTagSheet(page)).toHaveCount(0);
        await expectSelected(page, 1);
    });

    test('dragging down does not close a sheet with changes', async ({ page, touch }) => {
        await getTagCheckbox(page, 'Mia').tap();
        await expect(getTagCheckbox(page, 'Mia')).toBeChecked();
        await dragSheetDown(page, touch);

        await waitForSheet(page);
        await expect(getTagCheckbox(page, 'Mia')).toBeChecked();
    });

    test('Keep editing, after a tap on the backdrop, keeps the changes', async ({
        page,
        touch,
    }) => {
        await getTagCheckbox(page, 'Mia').tap();
        await expect(getTagCheckbox(page, 'Mia')).toBeChecked();
        await touch.tap(BACKDROP_POINT);
        await getButton(page, 'Keep editing').tap();
        await expect(getTagCheckbox(page, 'Mia')).toBeChecked();
    });

    test('Discard, after Close, drops the changes', async ({ page }) => {
        await getTagCheckbox(page, 'Mia').tap();
        await getButton(page, 'Close').tap();
        await getButton(page, 'Discard').tap();

        await actOnSelection(page, 'Tag');
        await expect(getTagCheckbox(page, 'Mia')).not.toBeChecked();
        expect(await readTagNames(page)).toEqual([[]]);
    });
});

test('unchecking a child after a partly failed Save removes the written tags', async ({
    page,
    app,
    touch,
}) => {
    await openTagSheet({ page, app, touch }, { children: ['Mia'], photos: [{}, { daysAgo: 1 }] });
    // Storage fills up once the first day's records are written.
    await page.evaluate(() => {
        const { files, switches } = window.cubbyroll;
        const { write } = files;
        files.write = async (uri, content) => {
            files.write = write;
            await write(uri, content);
            switches.setState({ fullStorage: true });
        };
    });
    await getTagCheckbox(page, 'Mia').tap();
    await getButton(page, 'Save').tap();
    await page.getByRole('alert').tap();
    expect((await readTagNames(page)).flat()).toEqual(['Mia']);

    await app.setSwitches({ fullStorage: false });
    await getTagCheckbox(page, 'Mia').tap();
    await saveTagSheet(page);
    expect(await readTagNames(page)).toEqual([[], []]);
});

test('24 children fit without scrolling', async ({ page, app, touch }) => {
    await openTagSheet({ page, app, touch }, { children: CLASS_OF_24, photos: 1 });
    for (const name of CLASS_OF_24) {
        await expect(getTagCheckbox(page, name)).toBeInViewport({ ratio: 0.99 });
    }
});

test.describe('at 320 by 568 points', () => {
    test.use({ viewport: { width: 320, height: 568 } });

    test('one drag scrolls to the last of 24 children', async ({ page, app, touch }) => {
        await openTagSheet({ page, app, touch }, { children: CLASS_OF_24, photos: 1 });
        await touch.drag({ x: 150, y: 520 }, { x: 150, y: 200 });

        await expect(getTagCheckbox(page, 'Child X')).toBeInViewport({ ratio: 0.99 });
        await expect(getAddChildField(page)).toBeInViewport();
        await expect(getTagSheet(page).getByRole('checkbox', { checked: true })).toHaveCount(0);
    });

    test('adding a child scrolls its checkbox into view', async ({ page, app, touch }) => {
        await openTagSheet({ page, app, touch }, { children: CLASS_OF_24, photos: 1 });
        await touch.drag({ x: 150, y: 520 }, { x: 150, y: 200 });
        await expect(getTagCheckbox(page, 'Child A')).not.toBeInViewport();

        await addChild(page, 'Mia');
        await expect(getTagCheckbox(page, 'Mia')).toBeInViewport({ ratio: 0.99 });
    });
});
