import { showSuccess } from '@/components/toasts';
import type { Files } from '@/lib/catalog/files';
import type { Destinations } from '@/lib/sharing/utils/destinations';
import { addToOutbox, type ReceivedFile } from '../outbox';
import { sleep } from '../sleep';
import { useSwitches } from '../switches';

const SLOW_EXPORT_MS = 2000;

/** Each reads the files that it is given, and refuses what a phone would. */
export function createStandInDestinations(files: Files): Destinations {
    let hasAskedForAccess = false;
    return {
        shareSheet: {
            async open(uris) {
                if (!uris.every((uri) => uri.startsWith(files.cacheFolder))) {
                    throw new Error('Android shares only from the cache folder');
                }
                if (useSwitches.getState().shareCancelled) return false;
                addToOutbox('shares', [await Promise.all(uris.map((uri) => receive(files, uri)))]);
                showSuccess('A phone would open its share sheet now. The panel lists the files.');
                return true;
            },
        },
        photoLibrary: {
            async requestAddAccess() {
                hasAskedForAccess = true;
                return !useSwitches.getState().exportDenied;
            },
            async add(uri) {
                const { exportDenied, exportSlow } = useSwitches.getState();
                if (exportDenied || !hasAskedForAccess) throw new Error('No access to add photos');
                if (exportSlow) await sleep(SLOW_EXPORT_MS);
                addToOutbox('phoneLibrary', [await receive(files, uri)]);
            },
        },
    };
}

async function receive(files: Files, uri: string): Promise<ReceivedFile> {
    const bytes = new Uint8Array(await files.readBytes(uri));
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return {
        name: uri.slice(uri.lastIndexOf('/') + 1),
        byteSize: bytes.length,
        sha256: Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join(''),
    };
}
