import type { ComponentType } from 'react';
import type { CameraFacing } from '@/lib/catalog/records';
import type { Point } from '@/utils/geometry';

/** Both ends are included. */
export interface Range {
    min: number;
    max: number;
}

/** iOS counts in EV. Android counts in whole steps, and does not tell their size. */
export interface BiasRange extends Range {
    unit: 'ev' | 'steps';
}

export interface CameraPermission {
    status: 'undetermined' | 'granted' | 'denied';
    /** False once only the phone's Settings can grant it. */
    canAskAgain: boolean;
}

/**
 * A running camera. A call rejects if its value is out of range, if the camera has stopped, or if a
 * newer call of its kind overtakes it.
 */
export interface Lens {
    /** True factors: 1 is the main lens, uncropped. */
    zoomRange: Range;
    biasRange: BiasRange;
    hasFlash: boolean;
    setZoom(factor: number): Promise<void>;
    /** In the unit of `biasRange`. */
    setBias(bias: number): Promise<void>;
    /**
     * Meters focus and exposure at `point`, in points from the preview's top left corner. The bias
     * is unchanged.
     */
    focusAt(point: Point): Promise<void>;
    /** Writes a JPEG to a temporary file and gives its URI. It may never settle. */
    capture(options: { flash: boolean }): Promise<string>;
}

export interface PreviewEvents {
    /** After every start and every interruption, which leave zoom and bias at unknown values. */
    onStarted(lens: Lens): void;
    /** It was told to stop, or the system took the camera away. */
    onStopped(): void;
    onFailed(): void;
    /** The clockwise degrees that keep an icon upright as the phone turns. */
    onTurned(degrees: number): void;
}

export interface PreviewProps extends PreviewEvents {
    /** Stays the same while mounted. */
    facing: CameraFacing;
    isActive: boolean;
}

export interface Camera {
    checkPermission(): Promise<CameraPermission>;
    requestPermission(): Promise<CameraPermission>;
    listFacings(): Promise<CameraFacing[]>;
    /** Tells the camera's temporary files from the app's others. */
    isCaptureFile(uri: string): boolean;
    /** Fills its parent. Each mount is a new session with the hardware. */
    Preview: ComponentType<PreviewProps>;
}
