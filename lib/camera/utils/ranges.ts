import { clamp } from '@/utils/clamp';
import type { BiasRange, Range } from '../camera';

/** The sun slider's reach to either side, in EV. */
export const EXPOSURE_LIMIT = 2;

/** What the labels show. Adding zero turns −0 into 0. */
export function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10 + 0;
}

/** Where a tap on the zoom label leads: to 2× from 1×, and to 1× from anywhere else. */
export function nextZoomStop(zoom: number): number {
    return roundToTenth(zoom) === 1 ? 2 : 1;
}

/** The part of the slider, in EV, that this camera can follow. */
export function exposureRangeOf({ min, max, unit }: BiasRange): Range {
    return unit === 'ev'
        ? { min: Math.max(min, -EXPOSURE_LIMIT), max: Math.min(max, EXPOSURE_LIMIT) }
        : { min: Math.sign(min) * EXPOSURE_LIMIT, max: Math.sign(max) * EXPOSURE_LIMIT };
}

/**
 * The slider's value in the camera's unit. Steps have no known size, so the slider's ends stand for
 * the last step to either side: true EV only where the camera reaches ±2 EV.
 */
export function convertExposureToBias(exposure: number, { min, max, unit }: BiasRange): number {
    if (unit === 'ev') return clamp(exposure, min, max);
    const lastStep = exposure < 0 ? min : max;
    return clamp(Math.round((Math.abs(exposure) / EXPOSURE_LIMIT) * lastStep) + 0, min, max);
}
