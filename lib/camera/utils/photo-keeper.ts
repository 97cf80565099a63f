import type { UsageEvent } from '@/lib/analytics/utils/events';
import type { Capture, Catalog } from '@/lib/catalog/catalog';
import type { Files } from '@/lib/catalog/files';
import { LOW_STORAGE_BYTES, SaveError } from '@/lib/catalog/save-error';
import type { Camera } from '../camera';
import type { CameraStore, LossReason } from '../stores/camera-store';

export interface PhotoDestination {
    camera: Pick<Camera, 'isCaptureFile'>;
    catalog: Pick<Catalog, 'addPhoto'>;
    files: Files;
    track(event: UsageEvent): void;
}

export type PhotoKeeper = ReturnType<typeof createPhotoKeeper>;

/** Puts captures into the catalog, and says why when one is lost. None of its calls rejects. */
export function createPhotoKeeper(
    store: CameraStore,
    { camera, catalog, files, track }: PhotoDestination
) {
    let saves: Promise<unknown> = Promise.resolve();

    function keep(capture: Capture) {
        saves = Promise.all([saves, save(capture)]).then(checkFreeSpace);
    }

    async function save(capture: Capture) {
        try {
            await catalog.addPhoto(capture);
        } catch (error) {
            return reportLoss(error instanceof SaveError ? error.reason : 'failed');
        }
        track({ name: 'photo_captured', facing: capture.cameraFacing });
    }

    /** On a full disk it is the camera's own write that fails, and leaves part of a file. */
    async function clearFailedCapture() {
        // The next launch sweeps up whatever this cannot.
        await Promise.allSettled([checkFreeSpace(), removeLeftovers()]);
        reportLoss(store.getState().isStorageLow ? 'storageFull' : 'camera');
    }

    async function removeLeftovers() {
        // Listed before `saves` is awaited: after a restart, a new capture may write in the meantime.
        const leftovers = (await files.listTemporaryFiles()).filter(camera.isCaptureFile);
        // The list includes the files of pending saves, which must move them first.
        await saves;
        await Promise.all(leftovers.map((uri) => files.remove(uri)));
    }

    async function checkFreeSpace() {
        const freeBytes = await files.freeBytes().catch(() => Number.POSITIVE_INFINITY);
        store.setState({ isStorageLow: freeBytes < LOW_STORAGE_BYTES });
    }

    function reportLoss(loss: LossReason) {
        store.setState({ loss });
    }

    return { keep, clearFailedCapture, checkFreeSpace, reportLoss };
}
