import type { CameraFacing } from '@/lib/catalog/records';
import type { Lens } from '../camera';
import type { PhotoKeeper } from './photo-keeper';

/** Well above a flash photo in the dark on a slow phone. */
export const CAPTURE_TIMEOUT_MS = 10_000;

/** What she had chosen when she tapped. */
interface Shot {
    facing: CameraFacing;
    flash: boolean;
}

interface Options {
    keeper: PhotoKeeper;
    /** The lens, if that camera is running. */
    lensFor(facing: CameraFacing): Lens | undefined;
    onFinished(): void;
    onStuck(): void;
}

/** Takes one photo at a time, in the order of her taps. The next never waits for a save. */
export function createShutterQueue({ keeper, lensFor, onFinished, onStuck }: Options) {
    let shots: Shot[] = [];
    let inFlight: Shot | undefined;
    let stuckTimer: ReturnType<typeof setTimeout> | undefined;

    async function take(shot: Shot, lens: Lens) {
        inFlight = shot;
        stuckTimer = setTimeout(onStuck, CAPTURE_TIMEOUT_MS);
        const takenAt = new Date();
        try {
            const temporaryUri = await lens.capture({ flash: shot.flash && lens.hasFlash });
            // Also when it comes after it was given up: a photo is never thrown away.
            keeper.keep({ temporaryUri, takenAt, cameraFacing: shot.facing });
        } catch {
            if (inFlight === shot) await keeper.clearFailedCapture();
        }
        if (inFlight !== shot) return;
        clearTimeout(stuckTimer);
        inFlight = undefined;
        shots.shift();
        onFinished();
    }

    return {
        /** The shot being taken, or the next to be. */
        first: (): Shot | undefined => shots[0],
        add(shot: Shot) {
            shots.push(shot);
        },
        /** Starts the next shot if its camera is free. */
        advance() {
            const [shot] = shots;
            const lens = shot && lensFor(shot.facing);
            if (lens && !inFlight) take(shot, lens);
        },
        /** Stops waiting for every shot: taken any later, they would show something else. */
        giveUp() {
            if (shots.length > 0) keeper.reportLoss('camera');
            clearTimeout(stuckTimer);
            inFlight = undefined;
            shots = [];
        },
    };
}
