import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { actOnSelection, selectPhotos } from './library';
import { addChild, getTagCheckbox, saveTagSheet } from './tagging';
import type { Touch } from './touch';

/** The real models load and run on whatever else the machine is doing. */
export const ANALYSIS_TIMEOUT_MS = 90_000;

export const suggestionCards = (page: Page, name?: string) =>
    page.getByRole('group', { name: name ? `Is this ${name}?` : /^Is this / });

/** From the Camera. Gives the photo's id. */
export async function pressShutter(page: Page, app: AppDriver): Promise<string> {
    const { length } = await app.entries();
    await page.getByRole('button', { name: 'Take photo' }).tap();
    await expect.poll(app.entries, { timeout: ANALYSIS_TIMEOUT_MS }).toHaveLength(length + 1);
    return (await app.entries())[0].photo.id;
}

export const untilAnalysed = (app: AppDriver) =>
    expect.poll(() => app.entries('analysisPending'), { timeout: ANALYSIS_TIMEOUT_MS }).toEqual([]);

/** From the Library. */
export async function tagAsNewChild(page: Page, touch: Touch, photoIds: string[], name: string) {
    await selectPhotos(page, touch, photoIds);
    await actOnSelection(page, 'Tag');
    await addChild(page, name);
    await expect(getTagCheckbox(page, name)).toBeChecked();
    await saveTagSheet(page);
}
