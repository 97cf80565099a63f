import type { Point, Region } from './geometry';

/** A turn, a scaling and a shift: (x, y) becomes (a·x − b·y + dx, b·x + a·y + dy). */
export interface Transform {
    a: number;
    b: number;
    dx: number;
    dy: number;
}

export function applyTransform({ a, b, dx, dy }: Transform, { x, y }: Point): Point {
    return { x: a * x - b * y + dx, y: b * x + a * y + dy };
}

export function scaleOf({ a, b }: Transform): number {
    return Math.hypot(a, b);
}

/** Lays a model's input of `side` pixels over an upright square. */
export function transformOnto(square: Region, side: number): Transform {
    return { a: square.width / side, b: 0, dx: square.x, dy: square.y };
}

/** The upright square that holds a transformed input of `side` pixels. */
export function boundsOf(transform: Transform, side: number): Region {
    const centre = applyTransform(transform, { x: side / 2, y: side / 2 });
    const extent = (Math.abs(transform.a) + Math.abs(transform.b)) * side;
    return { x: centre.x - extent / 2, y: centre.y - extent / 2, width: extent, height: extent };
}

/** The transform that brings each `from` nearest to its `to`, by least squares. */
export function fitTransform(pairs: readonly { from: Point; to: Point }[]): Transform {
    const fromCentre = centreOf(pairs.map(({ from }) => from));
    const toCentre = centreOf(pairs.map(({ to }) => to));
    let along = 0;
    let across = 0;
    let spread = 0;
    for (const { from, to } of pairs) {
        const x = from.x - fromCentre.x;
        const y = from.y - fromCentre.y;
        along += x * to.x + y * to.y;
        across += x * to.y - y * to.x;
        spread += x * x + y * y;
    }
    const unshifted = { a: along / spread, b: across / spread, dx: 0, dy: 0 };
    const moved = applyTransform(unshifted, fromCentre);
    return { ...unshifted, dx: toCentre.x - moved.x, dy: toCentre.y - moved.y };
}

function centreOf(points: readonly Point[]): Point {
    return {
        x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
        y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    };
}
