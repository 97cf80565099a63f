import type { Box } from '@/lib/catalog/records';
import { clamp } from '@/utils/clamp';
import type { Point, Size } from '@/utils/geometry';

/** Points, named so that it can be a view's style. */
export interface Rect extends Size {
    left: number;
    top: number;
}

/** The largest rectangle of this shape in the middle of `area`. */
export function fitInto(area: Rect, shape: Size): Rect {
    const scale = Math.min(area.width / shape.width, area.height / shape.height);
    const [width, height] = [shape.width * scale, shape.height * scale];
    const { x, y } = centreOf(area);
    return { left: x - width / 2, top: y - height / 2, width, height };
}

/** Where a face is, given where its photo is. */
export function rectOfFace(photo: Rect, { x, y, w, h }: Box): Rect {
    return {
        left: photo.left + x * photo.width,
        top: photo.top + y * photo.height,
        width: w * photo.width,
        height: h * photo.height,
    };
}

export function centreOf({ left, top, width, height }: Rect): Point {
    return { x: left + width / 2, y: top + height / 2 };
}

/** The point of `rect` that is nearest to the centre of `other`. */
export function pointFacing(rect: Rect, other: Rect): Point {
    const { x, y } = centreOf(other);
    return {
        x: clamp(x, rect.left, rect.left + rect.width),
        y: clamp(y, rect.top, rect.top + rect.height),
    };
}

/** `rect`, moved no further than it takes to lie inside `area`. */
export function movedInto(area: Rect, { left, top, width, height }: Rect): Rect {
    return {
        left: clamp(left, area.left, area.left + area.width - width),
        top: clamp(top, area.top, area.top + area.height - height),
        width,
        height,
    };
}

/** Square points. */
export function overlapOf(a: Rect, b: Rect): number {
    const width = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
    if (width <= 0) return 0;
    return (
        width * Math.max(0, Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top))
    );
}
