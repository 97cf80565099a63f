import { clamp } from '@/utils/clamp';

/** Points from an edge at which scrolling starts. */
const EDGE_ZONE = 72;
/** Points a second, with the finger at the edge or past it. */
const TOP_SPEED = 1200;
/** Points towards the edge, so that a drag along the first or last row in view stays on it. */
const MIN_APPROACH = 24;

/** Points a second, negative upwards. `startY` and `y` count from the top of the visible grid. */
export function edgeScrollSpeed(startY: number, y: number, visibleHeight: number): number {
    if (y >= startY + MIN_APPROACH) return speedAt(visibleHeight - y);
    if (y <= startY - MIN_APPROACH && y < EDGE_ZONE) return -speedAt(y);
    return 0;
}

function speedAt(distanceToEdge: number): number {
    const depth = clamp(1 - distanceToEdge / EDGE_ZONE, 0, 1);
    return TOP_SPEED * depth ** 2;
}
