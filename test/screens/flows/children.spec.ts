import { expect, test } from '../common/fixtures';
import {
    actOnSelection,
    filterChip,
    openFromLibrary,
    photoCells,
    selectPhotos,
} from '../common/library';
import { getButton } from '../common/locators';
import { referencePhotos } from '../common/seeds';
import {
    addChild,
    CLASS_OF_24,
    getAddChildField,
    getTagCheckbox,
    saveTagSheet,
    waitForSheet,
} from '../common/tagging';

const getChildRows = (page) => page.getByRole('button', { name: /, \d+ photos?$/ });
const getRenameField = (page) => page.getByRole('textbox', { name: 'New name' });

async function renameChild(page, oldName, newName) {
    await getButton(page, `Rename ${oldName}`).tap();
    await expect(getRenameField(page)).toHaveValue(oldName);
    await getRenameField(page).fill(newName);
    await getButton(page, 'Save').tap();
}

test('check 10: deleting Mia keeps her 5 photos under All and Untagged', async ({ page, app }) => {
    await app.open({ photos: Array(5).fill({ tags: ['Mia'] }) });
    await app.goTo('Library');
    await openFromLibrary(page, 'Children');
    await expect(getButton(page, 'Mia, 5 photos')).toBeVisible();

    await getButton(page, 'Delete Mia').tap();
    await expect(page.getByRole('alertdialog')).toContainText('Photos are kept');
    await getButton(page, 'Delete').tap();
    await expect(page.getByText('No children yet')).toBeVisible();

    await getButton(page, 'Back').tap();
    for (const filterName of ['Untagged', 'All']) {
        await filterChip(page, filterName).tap();
        await expect(filterChip(page, filterName)).toHaveAttribute('aria-selected', 'true');
        await expect(photoCells(page)).toHaveCount(5);
    }
    await expect(filterChip(page, 'Mia')).toHaveCount(0);
});

test('24 names can be typed in a row without refocusing the field', async ({ page, app }) => {
    await app.open();
    await app.goTo('Children');
    await getAddChildField(page).tap();
    await page.keyboard.type(`${CLASS_OF_24.join('\n')}\n`);

    await expect(getChildRows(page)).toContainText(CLASS_OF_24);
    await expect(page.getByText('Added Child X')).toBeVisible();
    await expect(getAddChildField(page)).toBeFocused();
    await expect(getAddChildField(page)).toHaveValue('');
});

test('an invalid name stays in the field with its error message', async ({ page, app }) => {
    await app.open({ children: ['Mia', 'Zo\u00eb'] });
    await app.goTo('Children');
    const cases = [
        { name: ' mia ', error: 'You already have “mia”. Add an initial to tell them apart.' },
        { name: 'MIA', error: /Add an initial/ },
        { name: 'Zo\u00eb', error: /Add an initial/ },
        { name: 'Zoe\u0308', error: /Add an initial/ },
        { name: 'a'.repeat(41), error: 'A name can have up to 40 characters.' },
        { name: '   ', error: 'Type a name first.' },
    ];
    for (const { name, error } of cases) {
        await addChild(page, name);
        await expect(getAddChildField(page)).toHaveAccessibleDescription(error);
        await expect(getAddChildField(page)).toHaveValue(name);
    }
    await expect(getChildRows(page)).toHaveCount(2);
});

test('non-Latin, emoji, markup and 40-character names are stored as typed', async ({
    page,
    app,
}) => {
    const names = [
        'さくら',
        'ليلى',
        '👩‍👧 Mia',
        '%{count}',
        '%{photos}',
        '<b>Leo</b>',
        'W'.repeat(40),
    ];
    await app.open();
    await app.goTo('Children');
    for (const name of names) await addChild(page, name);
    await expect(getChildRows(page)).toHaveCount(names.length);

    await app.restart();
    await app.goTo('Children');
    for (const name of names)
        await expect(getButton(page, `${name}, 0 photos`)).toContainText(name);
});

test('a placeholder in a name is not interpolated in the Delete dialog', async ({ page, app }) => {
    await app.open({ children: ['<b>%{count}'] });
    await app.goTo('Children');
    await getButton(page, 'Delete <b>%{count}').tap();
    await expect(page.getByRole('alertdialog')).toContainText('Delete <b>%{count}?');
});

test('a name stays in the field when its write fails', async ({ page, app }) => {
    await app.open();
    await app.goTo('Children');
    await app.setSwitches({ fullStorage: true });
    await addChild(page, 'Mia');

    await expect(page.getByRole('alert')).toContainText('storage full');
    await expect(getAddChildField(page)).toHaveValue('Mia');
    await expect(getChildRows(page)).toHaveCount(0);
});

test('Rename moves the focus from Add child to its own field', async ({ page, app }) => {
    await app.open({ children: ['Mia'] });
    await app.goTo('Children');
    await getAddChildField(page).tap();
    await getButton(page, 'Rename Mia').tap();
    await expect(getRenameField(page)).toBeFocused();
});

test('Rename rejects the name of another child', async ({ page, app }) => {
    await app.open({ children: ['Leo', 'Mia'] });
    await app.goTo('Children');
    await renameChild(page, 'Mia', 'leo');
    await expect(getRenameField(page)).toHaveAccessibleDescription(/Add an initial/);
});

test('Rename accepts a change of case and keeps the child’s photos', async ({ page, app }) => {
    await app.open({ photos: [{ tags: ['mia'] }] });
    await app.goTo('Children');
    await renameChild(page, 'mia', 'Mia');
    await expect(getButton(page, 'Mia, 1 photo')).toBeVisible();
});

test('a child’s screen shows only that child’s photos', async ({ page, app }) => {
    await app.open({ photos: [...referencePhotos('Mia'), { tags: ['Leo'] }] });
    await app.goTo('Children');
    await getButton(page, 'Mia, 3 photos').tap();

    await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
    await expect(photoCells(page)).toHaveCount(3);
});

test('untagging a selection removes it from the child’s grid', async ({ page, app, touch }) => {
    const { photoIds, childIds } = await app.open({ photos: referencePhotos('Mia') });
    await app.goTo('Child', { childId: childIds.Mia });
    await selectPhotos(page, touch, photoIds.slice(0, 2));
    await actOnSelection(page, 'Tag');
    await waitForSheet(page);
    await getTagCheckbox(page, 'Mia').tap();
    await saveTagSheet(page);

    await expect(photoCells(page)).toHaveCount(1);
});

test('the screen of a child without photos links to the Library', async ({ page, app }) => {
    await app.open({ children: ['Mia'], photos: 1 });
    await app.goTo('Library');
    await openFromLibrary(page, 'Children');
    await getButton(page, 'Mia, 0 photos').tap();
    await getButton(page, 'Open Library').tap();
    await expect(photoCells(page)).toHaveCount(1);
});
