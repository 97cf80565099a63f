import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Catalog, EntryChange } from '@/lib/catalog/catalog';
import type { Photo } from '@/lib/catalog/records';
import { SaveError } from '@/lib/catalog/save-error';
import type { FaceEngine } from '@/lib/faces/face-engine';
import { createBackgroundJob } from '@/utils/background-job';
import { createSerialQueue, type SerialQueue } from '@/utils/serial-queue';

/** The first, and one retry at the next launch. */
const MAX_ATTEMPTS = 2;
/** No analysis starts this soon after a capture, so that a burst has the phone to itself. */
export const PAUSE_AFTER_CAPTURE_MS = 1200;

/**
 * Android can remount the app in the same JavaScript runtime while the previous queue is still
 * analysing. Both queues then share one engine, whose models must not run concurrently.
 */
const locksByEngine = new WeakMap<FaceEngine, SerialQueue>();

interface QueueStatus {
    /** Why the waiting photos are not being analysed. */
    obstacle?: 'modelsFailed' | SaveError['reason'];
}

export interface AnalysisQueue {
    readonly status: StoreApi<QueueStatus>;
    /** It starts paused. Resuming also tries again after an obstacle. */
    resume(): void;
    /** The photo under way still finishes. */
    pause(): void;
    /** Unless paused, analyses every waiting photo at once. */
    flush(): Promise<void>;
    stop(): void;
}

interface QueueOptions {
    catalog: Catalog;
    engine: FaceEngine;
}

/**
 * Analyses photos one at a time, newest first. Make one a launch. The records are the queue, so a
 * restart loses nothing.
 */
export function createAnalysisQueue({ catalog, engine }: QueueOptions): AnalysisQueue {
    const status = createStore<QueueStatus>(() => ({}));
    let isPaused = true;
    let areRetriesQueued = false;
    let areModelsLoaded = false;

    const engineLock = locksByEngine.get(engine) ?? createSerialQueue();
    locksByEngine.set(engine, engineLock);
    // The lock covers the whole step, so that two queues never select the same photo.
    const job = createBackgroundJob(() => engineLock.run(step));
    const unsubscribe = catalog.subscribe(noteChanges);

    function noteChanges(changes: readonly EntryChange[]) {
        if (changes.some(({ before, after }) => !before && isWaiting(after?.photo))) {
            job.postpone(PAUSE_AFTER_CAPTURE_MS);
        } else if (changes.some(({ after }) => !after)) {
            // A deletion may have freed the space that the last write lacked.
            job.wake();
        }
    }

    async function step(): Promise<'more' | 'done'> {
        await catalog.loaded;
        if (isPaused || catalog.status() !== 'ready') return 'done';
        if (status.getState().obstacle === 'modelsFailed') return 'done';
        status.setState({ obstacle: undefined });
        try {
            return await advance();
        } catch (error) {
            status.setState({ obstacle: error instanceof SaveError ? error.reason : 'failed' });
            throw error;
        }
    }

    async function advance(): Promise<'more' | 'done'> {
        if (!areRetriesQueued) {
            await queueRetries();
            return 'more';
        }
        const photo = catalog.newest('analysisPending')?.photo;
        if (!photo) return 'done';
        // Its last attempt began and never ended: it may be what kills the app.
        if (photo.analysisAttempts >= MAX_ATTEMPTS) await markFailed(photo);
        else if (areModelsLoaded) await analyse(photo);
        else await loadModels();
        return 'more';
    }

    async function queueRetries() {
        const photoIds = catalog
            .sections('analysisFailed')
            .flatMap((section) => section.photoIds)
            .filter((id) => (catalog.entry(id)?.photo.analysisAttempts ?? 0) < MAX_ATTEMPTS);
        if (photoIds.length > 0) await patchPhotos(photoIds, { analysisState: 'pending' });
        areRetriesQueued = true;
    }

    async function loadModels() {
        try {
            await engine.prepare();
            areModelsLoaded = true;
        } catch {
            status.setState({ obstacle: 'modelsFailed' });
        }
    }

    async function analyse(photo: Photo) {
        const { id, analysisAttempts, fileUri } = photo;
        const counted = await patchPhotos([id], { analysisAttempts: analysisAttempts + 1 });
        if (counted.length === 0) return;
        try {
            const { faces } = await engine.analyze(catalog.resolve(fileUri));
            await catalog.saveAnalysis(id, engine.version, faces);
        } catch (error) {
            if (!(error instanceof SaveError && error.reason === 'storageFull')) {
                return markFailed(photo);
            }
            // No fault of this photo's, and the next would fare no better.
            await patchPhotos([id], { analysisAttempts });
            throw error;
        }
    }

    async function markFailed(photo: Photo) {
        await patchPhotos([photo.id], { analysisState: 'failed' });
    }

    function patchPhotos(photoIds: string[], patch: Partial<Photo>) {
        return catalog.update(photoIds, (entry) => ({
            ...entry,
            photo: { ...entry.photo, ...patch },
        }));
    }

    return {
        status,
        resume() {
            isPaused = false;
            status.setState({ obstacle: undefined });
            job.wake();
        },
        pause() {
            isPaused = true;
        },
        flush: job.flush,
        stop() {
            unsubscribe();
            job.stop();
        },
    };
}

function isWaiting(photo: Photo | undefined): boolean {
    return photo?.analysisState === 'pending';
}
