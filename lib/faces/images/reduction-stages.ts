import type { Size } from '@/utils/geometry';

/**
 * Successive sizes ending with `to`, each at least half the previous one. Android resizes with a
 * single bilinear pass, which aliases at larger ratios.
 */
export function getReductionStages(from: Size, to: Size): Size[] {
    const half = {
        width: Math.max(to.width, Math.ceil(from.width / 2)),
        height: Math.max(to.height, Math.ceil(from.height / 2)),
    };
    const isLast = half.width === to.width && half.height === to.height;
    return isLast ? [half] : [half, ...getReductionStages(half, to)];
}
