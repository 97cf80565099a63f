import type { Point } from '@/utils/geometry';
import type { Region } from './geometry';

/** A 2D similarity transform: (x, y) maps to (a·x − b·y + dx, b·x + a·y + dy). */
export interface Transform {
    a: number;
    b: number;
    dx: number;
    dy: number;
}

export function applyTransform({ a, b, dx, dy }: Transform, { x, y }: Point): Point {
    return { x: a * x - b * y + dx, y: b * x + a * y + dy };
}

export function getScale({ a, b }: Transform): number {
    return Math.hypot(a, b);
}

/** In radians, clockwise on screen. */
export function getRotation({ a, b }: Transform): number {
    return Math.atan2(b, a);
}

/** Maps a `side`×`side` model input onto `square`, rotated by `angle` radians about its centre. */
export function createSquareTransform(square: Region, side: number, angle = 0): Transform {
    const a = (Math.cos(angle) * square.width) / side;
    const b = (Math.sin(angle) * square.width) / side;
    return {
        a,
        b,
        dx: square.x + (square.width - (a - b) * side) / 2,
        dy: square.y + (square.width - (a + b) * side) / 2,
    };
}

/** The axis-aligned bounding box of a `side`×`side` model input after `transform`. */
export function getTransformedBounds(transform: Transform, side: number): Region {
    const centre = applyTransform(transform, { x: side / 2, y: side / 2 });
    const extent = (Math.abs(transform.a) + Math.abs(transform.b)) * side;
    return { x: centre.x - extent / 2, y: centre.y - extent / 2, width: extent, height: extent };
}

/** The least-squares transform from each `from` to its `to`. */
export function fitTransform(pairs: readonly { from: Point; to: Point }[]): Transform {
    const fromCentre = getCentroid(pairs.map(({ from }) => from));
    const toCentre = getCentroid(pairs.map(({ to }) => to));
    let dotSum = 0;
    let crossSum = 0;
    let squaredNormSum = 0;
    for (const { from, to } of pairs) {
        const x = from.x - fromCentre.x;
        const y = from.y - fromCentre.y;
        dotSum += x * to.x + y * to.y;
        crossSum += x * to.y - y * to.x;
        squaredNormSum += x * x + y * y;
    }
    const linearPart = { a: dotSum / squaredNormSum, b: crossSum / squaredNormSum, dx: 0, dy: 0 };
    const mappedCentre = applyTransform(linearPart, fromCentre);
    return { ...linearPart, dx: toCentre.x - mappedCentre.x, dy: toCentre.y - mappedCentre.y };
}

function getCentroid(points: readonly Point[]): Point {
    return {
        x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
        y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    };
}
