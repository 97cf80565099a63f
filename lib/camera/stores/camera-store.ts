import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CameraFacing } from '@/lib/catalog/records';
import type { Point } from '@/utils/geometry';
import type { Range } from '../camera';

export type LossReason = 'storageFull' | 'failed' | 'camera';

export interface CameraState {
    /** A new key mounts a new preview, and so a new session with the hardware. */
    previewKey: number;
    facing: CameraFacing;
    isActive: boolean;
    /** The camera failed, or is taking too long to start. */
    isUnavailable: boolean;
    hasFlash: boolean;
    isFlashOn: boolean;
    zoom: number;
    zoomRange: Range;
    /** EV, as the sun slider shows it. */
    exposure: number;
    exposureRange: Range;
    /** Where the focus square is, while it shows. */
    focusPoint: Point | undefined;
    /** Clockwise degrees. */
    iconRotation: number;
    /** A shutter tap is still waiting for its photo. */
    isShooting: boolean;
    isStorageLow: boolean;
    /** Why a photo was lost, until she has been told. */
    loss: LossReason | undefined;
}

export type CameraStore = StoreApi<CameraState>;

export function createCameraStore(facing: CameraFacing): CameraStore {
    return createStore<CameraState>(() => ({
        previewKey: 0,
        facing,
        isActive: false,
        isUnavailable: false,
        hasFlash: false,
        isFlashOn: false,
        zoom: 1,
        zoomRange: { min: 1, max: 1 },
        exposure: 0,
        exposureRange: { min: 0, max: 0 },
        focusPoint: undefined,
        iconRotation: 0,
        isShooting: false,
        isStorageLow: false,
        loss: undefined,
    }));
}
