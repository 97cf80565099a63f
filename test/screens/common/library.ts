import { expect, type Page } from '@playwright/test';
import type { Touch } from './touch';

/** In no order, and with some beyond the screen, since the grid recycles its rows. */
export const photoCells = (page: Page) => page.getByRole('button', { name: /^Photo, / });

/** Photos taken in one minute have one name, so a cell also carries its photo's id. */
export const photoCell = (page: Page, photoId: string) =>
    page.getByRole('button').and(page.getByTestId(`photo-${photoId}`));

/** "All", "Untagged" or a child's name. */
export const filterChip = (page: Page, name: string) =>
    page.getByRole('tab', { name, exact: true });

export const selectionToolbar = (page: Page) => page.getByRole('toolbar');

export const expectSelected = (page: Page, count: number) =>
    expect(selectionToolbar(page).getByText(/ selected$/)).toHaveText(`${count} selected`);

/** Long-presses the first photo and taps the others. */
export async function selectPhotos(page: Page, touch: Touch, photoIds: readonly string[]) {
    for (const [index, photoId] of photoIds.entries()) {
        await (index === 0 ? touch.longPress : touch.tap)(photoCell(page, photoId));
        await expectSelected(page, index + 1);
    }
}

export const actOnSelection = (page: Page, action: 'Tag' | 'Share' | 'Export' | 'Delete') =>
    selectionToolbar(page).getByRole('button', { name: action, exact: true }).tap();

export const openFromLibrary = (page: Page, screen: 'Children' | 'Settings' | 'Suggestions') =>
    page.getByRole('button', { name: new RegExp(`^${screen}`) }).tap();
