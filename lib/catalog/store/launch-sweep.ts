import type { Files } from '@/lib/catalog/files';
import { succeeds } from '@/utils/succeeds';

export interface LaunchSweep {
    /** These files are in use. */
    spare(uris: readonly string[]): void;
    run(): Promise<void>;
}

/**
 * Removes the temporary files of earlier launches. They are listed at once, before the camera or
 * an analysis can have made any of its own.
 */
export function prepareLaunchSweep(files: Files): LaunchSweep {
    const leftovers = files.listTemporaryFiles().catch((): string[] => []);
    let spared: Set<string> | undefined = new Set();
    return {
        spare(uris) {
            for (const uri of uris) spared?.add(uri);
        },
        async run() {
            for (const uri of await leftovers) {
                if (!spared?.has(uri)) await succeeds(files.remove(uri));
            }
            spared = undefined;
        },
    };
}
