import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { AnalyticsEvent } from '@/lib/analytics/utils/sink';

/** What has reached the stand-in phone library, share sheet and analytics sink. */
export const readOutbox = (page: Page) => page.evaluate(() => window.cubbyroll.outbox.getState());

export const queuedEvents = (page: Page): Promise<AnalyticsEvent[]> =>
    page.evaluate(() => JSON.parse(localStorage.getItem('analytics') ?? '{"events":[]}').events);

/** The SHA-256 of each photo's own file, as the outbox gives it for copies. */
export async function hashesOfOriginals(page: Page, photoIds: string[]): Promise<string[]> {
    const contents = await page.evaluate((ids) => {
        const { catalog, files } = window.cubbyroll;
        const read = (id) => files.readBytes(catalog.resolve(catalog.entry(id).photo.fileUri));
        return Promise.all(ids.map(read));
    }, photoIds);
    return contents.map((bytes) => createHash('sha256').update(bytes).digest('hex'));
}

export const losePhotoFile = (page: Page, photoId: string) =>
    page.evaluate((id) => {
        const { catalog, files } = window.cubbyroll;
        return files.remove(catalog.resolve(catalog.entry(id).photo.fileUri));
    }, photoId);
