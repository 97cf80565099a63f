import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** "Child A" to "Child X". */
export const CLASS_OF_24 = [...'ABCDEFGHIJKLMNOPQRSTUVWX'].map((letter) => `Child ${letter}`);

export const getTagSheet = (page: Page) => page.getByRole('dialog', { name: 'Tag children' });

export const getTagCheckbox = (page: Page, name: string) =>
    getTagSheet(page).getByRole('checkbox', { name, exact: true });

export const getAddChildField = (page: Page) => page.getByRole('textbox', { name: 'Add child' });

/** Waits until the sheet has finished opening and accepts taps. */
export async function waitForSheet(page: Page) {
    const sheet = page.getByRole('dialog');
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
    await sheet.tap({ trial: true });
}

/** Submits `name` in a sheet or on the Children screen. */
export async function addChild(page: Page, name: string) {
    await getAddChildField(page).fill(name);
    await getButton(page, 'Add').tap();
}

export async function saveTagSheet(page: Page) {
    await getButton(getTagSheet(page), 'Save').tap();
    await expect(getTagSheet(page)).toHaveCount(0);
}

/** Returns the sorted names of each photo's tagged children, newest photo first. */
export const readTagNames = (page: Page) =>
    page.evaluate(() => {
        const { catalog } = window.cubbyroll;
        const photoIds = catalog.sections('all').flatMap((section) => section.photoIds);
        return photoIds.map((photoId) => {
            const { tags } = catalog.entry(photoId);
            return tags.map(({ childId }) => catalog.child(childId).name).sort();
        });
    });
