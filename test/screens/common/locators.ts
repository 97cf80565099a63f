import type { FrameLocator, Locator, Page } from '@playwright/test';

export const getButton = (scope: Page | Locator | FrameLocator, name: string | RegExp) =>
    scope.getByRole('button', { name, exact: true });

export const getHeading = (page: Page, name: string) =>
    page.getByRole('heading', { name, exact: true });
