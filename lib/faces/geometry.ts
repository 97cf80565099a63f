import { clamp } from '@/utils/clamp';
import type { Point, Size } from '@/utils/geometry';

/** In pixels, where the top left pixel spans 0 to 1. */
export interface Region extends Point, Size {}

export function getFullRegion({ width, height }: Size): Region {
    return { x: 0, y: 0, width, height };
}

/** The square with the region's centre, and `factor` times its longer side. */
export function getEnclosingSquare(region: Region, factor: number): Region {
    const side = getLongSide(region) * factor;
    return {
        x: region.x + (region.width - side) / 2,
        y: region.y + (region.height - side) / 2,
        width: side,
        height: side,
    };
}

/** Rounds `region` outward to integers and clips it to `bounds`. At least 1×1. */
export function clampRegion(region: Region, bounds: Size): Region {
    const x = clamp(Math.floor(region.x), 0, bounds.width - 1);
    const y = clamp(Math.floor(region.y), 0, bounds.height - 1);
    return {
        x,
        y,
        width: clamp(Math.ceil(region.x + region.width), x + 1, bounds.width) - x,
        height: clamp(Math.ceil(region.y + region.height), y + 1, bounds.height) - y,
    };
}

/** Rounds `square` to integers and translates it into `bounds`, shrinking it only if too large. */
export function clampSquare(square: Region, bounds: Size): Region {
    const side = clamp(Math.round(square.width), 1, Math.min(bounds.width, bounds.height));
    const inset = (square.width - side) / 2;
    return {
        x: clamp(Math.round(square.x + inset), 0, bounds.width - side),
        y: clamp(Math.round(square.y + inset), 0, bounds.height - side),
        width: side,
        height: side,
    };
}

/** Rounded to integers, and at least 1×1. */
export function scaleSize({ width, height }: Size, factor: number): Size {
    return {
        width: Math.max(1, Math.round(width * factor)),
        height: Math.max(1, Math.round(height * factor)),
    };
}

export function getLongSide({ width, height }: Size): number {
    return Math.max(width, height);
}

export function getArea({ width, height }: Size): number {
    return width * height;
}

export function getIntersectionArea(a: Region, b: Region): number {
    const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
    const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
    return Math.max(0, width) * Math.max(0, height);
}
