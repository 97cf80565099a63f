import type { CameraFacing } from '@/lib/catalog/records';
import type { Lens, PreviewEvents } from '../camera';
import { createCameraStore } from '../stores/camera-store';
import { createLensControls } from './lens-controls';
import { createPhotoKeeper, type PhotoDestination } from './photo-keeper';
import { createShutterQueue } from './shutter-queue';

export const START_TIMEOUT_MS = 6000;

/** `covered` is under another of the app's screens. */
export type Visibility = 'shown' | 'covered' | 'background';

export type CameraSession = ReturnType<typeof createCameraSession>;

/** Decides which camera runs and when, and brings back one that stopped answering. */
export function createCameraSession(firstFacing: CameraFacing, destination: PhotoDestination) {
    const store = createCameraStore(firstFacing);
    const { attach, ...controls } = createLensControls(store);
    const keeper = createPhotoKeeper(store, destination);
    const queue = createShutterQueue({ keeper, lensFor, onFinished: reconcile, onStuck: restart });
    let chosenFacing = firstFacing;
    let visibility: Visibility = 'covered';
    let lens: Lens | undefined;
    let startTimer: ReturnType<typeof setTimeout> | undefined;

    /** Taps that are still waiting keep their camera running through a flip or under a screen. */
    function reconcile() {
        const shot = queue.first();
        const facing = shot?.facing ?? chosenFacing;
        if (facing !== store.getState().facing) {
            replacePreview(facing);
            store.setState({ zoom: 1, exposure: 0, hasFlash: false });
        }
        const isShooting = shot !== undefined;
        const isActive = visibility === 'shown' || (visibility === 'covered' && isShooting);
        store.setState({ isActive, isShooting });

        if (isActive && !lens && !store.getState().isUnavailable) {
            startTimer ??= setTimeout(fail, START_TIMEOUT_MS);
        } else {
            stopStartTimer();
        }
        queue.advance();
    }

    function lensFor(facing: CameraFacing) {
        const state = store.getState();
        return state.isActive && state.facing === facing ? lens : undefined;
    }

    function setLens(running: Lens | undefined) {
        lens = running;
        attach(running);
    }

    function stopStartTimer() {
        clearTimeout(startTimer);
        startTimer = undefined;
    }

    function replacePreview(facing: CameraFacing) {
        setLens(undefined);
        stopStartTimer();
        const previewKey = store.getState().previewKey + 1;
        store.setState({ previewKey, facing, isUnavailable: false, focusPoint: undefined });
    }

    function restart() {
        queue.giveUp();
        replacePreview(store.getState().facing);
        reconcile();
    }

    function fail() {
        setLens(undefined);
        queue.giveUp();
        store.setState({ isUnavailable: true });
        reconcile();
    }

    /**
     * Only these events say whether the camera runs, never `isActive`: iOS may resume it before the
     * app hears that it is in front again, and then reports no second start.
     */
    function eventsFor(previewKey: number): PreviewEvents {
        const isCurrent = () => previewKey === store.getState().previewKey;
        return {
            onStarted(started) {
                if (!isCurrent()) return;
                setLens(started);
                store.setState({ isUnavailable: false });
                reconcile();
            },
            onStopped() {
                if (!isCurrent()) return;
                setLens(undefined);
                reconcile();
            },
            onFailed() {
                if (isCurrent()) fail();
            },
            onTurned: (iconRotation) => store.setState({ iconRotation }),
        };
    }

    return {
        ...controls,
        store,
        eventsFor,
        restart,
        setVisibility(next: Visibility) {
            const wasCutOff = visibility === 'background' && queue.first() !== undefined;
            visibility = next;
            if (next === 'shown') keeper.checkFreeSpace();
            if (wasCutOff || (next === 'shown' && store.getState().isUnavailable)) restart();
            else reconcile();
        },
        setFacing(facing: CameraFacing) {
            chosenFacing = facing;
            reconcile();
        },
        toggleFlash() {
            store.setState({ isFlashOn: !store.getState().isFlashOn });
        },
        shoot() {
            if (store.getState().isUnavailable) return keeper.reportLoss('camera');
            queue.add({ facing: chosenFacing, flash: store.getState().isFlashOn });
            reconcile();
        },
    };
}
