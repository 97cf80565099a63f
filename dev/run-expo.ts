import { type ChildProcess, type StdioOptions, spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.dirname(__dirname);

/** Runs an Expo command on the browser entry, without any network. */
export function runExpo(
    command: 'start' | 'export',
    flags: string[],
    stdio: StdioOptions
): ChildProcess {
    // LiteRT.js fetches its runtime by URL, so the bundler never sees it.
    cpSync(
        path.join(ROOT, 'node_modules/@litertjs/core/wasm'),
        path.join(__dirname, 'public/litert'),
        { recursive: true }
    );
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...flags, 'dev'], {
        // Tailwind's CLI looks for its config in the working folder.
        cwd: ROOT,
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            // Stops the download of React Native's DevTools.
            EXPO_UNSTABLE_HEADLESS: '1',
        },
        stdio,
    });
}
