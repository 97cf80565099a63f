import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const PHONE = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
} satisfies BrowserContextOptions;

export function launchOptions(): LaunchOptions {
    return { executablePath: findChromium(), args: ['--disable-background-networking'] };
}

function findChromium(): string {
    const path =
        process.env.CHROMIUM_PATH ||
        COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (path) return path;
    throw new Error(
        'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.'
    );
}
