import { defineConfig } from '@playwright/test';
import screens from '../../playwright.config';

export default defineConfig({
    ...screens,
    testDir: '.',
    globalSetup: '../screens/common/global-setup.ts',
    timeout: 300_000,
    // A picture of a failure would be a picture of a real person.
    use: { ...screens.use, screenshot: 'off' },
});
