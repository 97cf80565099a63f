export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** In pixels, where the top left pixel spans 0 to 1. */
export interface Region extends Point, Size {}

export function wholeOf({ width, height }: Size): Region {
    return { x: 0, y: 0, width, height };
}

/** The square with the region's centre, and `factor` times its longer side. */
export function squareAround(region: Region, factor: number): Region {
    const side = longSideOf(region) * factor;
    return {
        x: region.x + (region.width - side) / 2,
        y: region.y + (region.height - side) / 2,
        width: side,
        height: side,
    };
}

/** The whole pixels of `bounds` that the region touches, or the nearest if it touches none. */
export function pixelsWithin(region: Region, bounds: Size): Region {
    const x = clamp(Math.floor(region.x), 0, bounds.width - 1);
    const y = clamp(Math.floor(region.y), 0, bounds.height - 1);
    return {
        x,
        y,
        width: clamp(Math.ceil(region.x + region.width), x + 1, bounds.width) - x,
        height: clamp(Math.ceil(region.y + region.height), y + 1, bounds.height) - y,
    };
}

/** A square of whole pixels, moved, and shrunk if need be, until it lies inside `bounds`. */
export function squareWithin(square: Region, bounds: Size): Region {
    const side = clamp(Math.round(square.width), 1, Math.min(bounds.width, bounds.height));
    const inset = (square.width - side) / 2;
    return {
        x: clamp(Math.round(square.x + inset), 0, bounds.width - side),
        y: clamp(Math.round(square.y + inset), 0, bounds.height - side),
        width: side,
        height: side,
    };
}

/** In whole pixels, and never empty. */
export function scaleSize({ width, height }: Size, factor: number): Size {
    return {
        width: Math.max(1, Math.round(width * factor)),
        height: Math.max(1, Math.round(height * factor)),
    };
}

export function longSideOf({ width, height }: Size): number {
    return Math.max(width, height);
}

/** How much of the smaller region the other one covers, from 0 to 1. */
export function overlapOf(a: Region, b: Region): number {
    const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
    const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
    if (width <= 0 || height <= 0) return 0;
    return (width * height) / Math.min(a.width * a.height, b.width * b.height);
}

/** Best first, leaving out each that overlaps a better one by more than `maxOverlap`. */
export function withoutDuplicates<Found extends { box: Region; score: number }>(
    found: readonly Found[],
    maxOverlap: number
): Found[] {
    const kept: Found[] = [];
    for (const next of [...found].sort((a, b) => b.score - a.score)) {
        if (kept.every(({ box }) => overlapOf(box, next.box) <= maxOverlap)) kept.push(next);
    }
    return kept;
}

function clamp(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max);
}
