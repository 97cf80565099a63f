import type { Size } from '@/utils/geometry';
import { centreOf, movedInto, overlapOf, type Rect } from './geometry';

/** What covering a whole face costs a label, as points of distance from its own face. */
const COVERED_FACE_COST = 600;
/** The same for each square point of another label; only a full screen makes that the best spot. */
const COVERED_LABEL_COST = 1e6;
/** A name is looked for under its face first. */
const NOT_BELOW_COST = 12;
/** Points; the side of the square around a face that is searched, however far she zooms in. */
const SEARCH_SIDE = 440;

/**
 * Gives each face's label a spot inside `area`: clear of the other labels, off the faces if it
 * can be, and near its own.
 */
export function placeLabels<Mark extends { face: Rect; label: Size }>(
    area: Rect,
    marks: readonly Mark[]
): (Mark & { label: Rect })[] {
    const placed: Rect[] = [];
    const crowdingAt = (spot: Rect) =>
        placed.reduce((sum, label) => sum + overlapOf(spot, label), 0) * COVERED_LABEL_COST +
        marks.reduce((sum, { face }) => sum + coveredShare(face, spot), 0) * COVERED_FACE_COST;

    return marks.map((mark) => {
        const { face, label } = mark;
        let best = { spot: area, cost: Number.POSITIVE_INFINITY };
        for (const spot of spotsFor(area, face, label)) {
            const distance = distanceCost(face, spot);
            if (distance >= best.cost) continue;
            const cost = distance + crowdingAt(spot);
            if (cost < best.cost) best = { spot, cost };
        }
        placed.push(best.spot);
        return { ...mark, label: best.spot };
    });
}

/** The four sides of the face, then a grid around it in steps of half a label's height. */
function spotsFor(area: Rect, face: Rect, { width, height }: Size): Rect[] {
    const at = (left: number, top: number) => movedInto(area, { left, top, width, height });
    const { x, y } = centreOf(face);
    const spots = [
        at(x - width / 2, face.top + face.height),
        at(x - width / 2, face.top - height),
        at(face.left + face.width, y - height / 2),
        at(face.left - width, y - height / 2),
    ];
    const near = movedInto(area, {
        left: x - SEARCH_SIDE / 2,
        top: y - SEARCH_SIDE / 2,
        width: Math.min(SEARCH_SIDE, area.width),
        height: Math.min(SEARCH_SIDE, area.height),
    });
    const step = height / 2;
    for (let down = 0; down < near.height - height + step; down += step) {
        for (let across = 0; across < near.width - width + step; across += step) {
            spots.push(at(near.left + across, near.top + down));
        }
    }
    return spots;
}

/** The gap between the two, plus a little for being off centre. */
function distanceCost(face: Rect, spot: Rect): number {
    const [from, to] = [centreOf(face), centreOf(spot)];
    const across = Math.abs(to.x - from.x);
    const gap = Math.hypot(
        Math.max(0, across - (face.width + spot.width) / 2),
        Math.max(0, Math.abs(to.y - from.y) - (face.height + spot.height) / 2)
    );
    return gap + across / 2 + (to.y > from.y ? 0 : NOT_BELOW_COST);
}

function coveredShare(face: Rect, spot: Rect): number {
    return overlapOf(spot, face) / Math.max(1, face.width * face.height);
}
