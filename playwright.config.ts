import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/screens/common/chromium';
import { APP_URL } from './test/screens/common/serve-app';

export default defineConfig({
    testDir: 'test/screens/flows',
    globalSetup: './test/screens/common/global-setup.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // Under load Chromium can drop a synthesized tap. A test that needs the retry is listed as flaky.
    retries: 1,
    reporter: 'list',
    // Generous, because the real face models run on whatever else the machine is doing.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        ...PHONE,
        baseURL: APP_URL,
        launchOptions: launchOptions(),
        actionTimeout: 30_000,
        navigationTimeout: 120_000,
        screenshot: 'only-on-failure',
    },
});
