import type { Size } from '../geometry';

/**
 * The sizes to pass through, ending with `to`, so that no step more than halves a side. Android
 * scales by looking at four pixels only, and a larger step would turn fine detail into noise.
 */
export function reductionStages(from: Size, to: Size): Size[] {
    const half = {
        width: Math.max(to.width, Math.ceil(from.width / 2)),
        height: Math.max(to.height, Math.ceil(from.height / 2)),
    };
    const isLast = half.width === to.width && half.height === to.height;
    return isLast ? [half] : [half, ...reductionStages(half, to)];
}
