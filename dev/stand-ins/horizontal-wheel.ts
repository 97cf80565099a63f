/**
 * Lets the wheel scroll a horizontal list under the pointer. A mouse cannot drag a scroll view, and
 * the simulated phone has no scrollbars.
 */
export function enableHorizontalWheelScroll(): void {
    addEventListener('wheel', scrollHorizontalList, { passive: false });
}

function scrollHorizontalList(event: WheelEvent) {
    const list = event.composedPath().find(isHorizontallyScrollable);
    if (!list) return;
    event.preventDefault();
    list.scrollLeft += event.deltaX + event.deltaY;
}

function isHorizontallyScrollable(target: EventTarget): target is Element {
    return (
        target instanceof Element &&
        target.scrollWidth > target.clientWidth &&
        getComputedStyle(target).overflowX === 'auto'
    );
}
