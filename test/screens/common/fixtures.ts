import { test as base, expect } from '@playwright/test';
import { type AppDriver, driveApp } from './app-driver';
import { createTouch, type Touch } from './touch';

export { expect };

export const test = base.extend<{ app: AppDriver; touch: Touch }>({
    page: async ({ page }, use) => {
        const uncaught: string[] = [];
        page.on('pageerror', (error) => uncaught.push(error.stack || error.message));
        await use(page);
        expect(uncaught, 'uncaught errors in the page').toEqual([]);
    },
    app: ({ page }, use) => use(driveApp(page)),
    touch: async ({ page }, use) => use(await createTouch(page)),
});
