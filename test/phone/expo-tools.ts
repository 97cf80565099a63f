import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const root = resolve(__dirname, '../..');

/** Removed when the process ends. */
export function scratchFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'cubbyroll-'));
    process.on('exit', () => rmSync(folder, { recursive: true }));
    return folder;
}

export function expo(args, cwd = root) {
    return run('expo/bin/cli', args, cwd);
}

/** The names of the packages whose native code a build for this platform would hold. */
export function linkedPackages(platform) {
    const ask = (command) =>
        JSON.parse(run('expo/bin/autolinking', [command, '--platform', platform, '--json'], root));
    return new Set([
        ...ask('resolve').modules.map(({ packageName }) => packageName),
        ...Object.keys(ask('react-native-config').dependencies),
    ]);
}

function run(script, args, cwd) {
    return execFileSync(process.execPath, [join(root, 'node_modules', script), ...args], {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}
