import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/utils/geometry';

/** A locator stands for its centre. */
export type Target = Locator | Point;

export type Touch = Awaited<ReturnType<typeof createTouch>>;

const LONG_PRESS_MS = 700;
/** Points that a finger travels between two frames. */
const DRAG_STEP = 14;
const SWIPE_STEP = 40;

/** Real fingers, sent through Chromium's input pipeline, so that scrolling competes as it would. */
export async function createTouch(page: Page) {
    const session = await page.context().newCDPSession(page);
    let fingers: Point[] = [];

    async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
        fingers = points;
        const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    async function down(...targets: Target[]) {
        await send('touchStart', await Promise.all(targets.map(reach)));
    }

    async function slide(targets: Target[], step: number) {
        const ends = await Promise.all(targets.map(centreOf));
        const paths = fingers.map((from, finger) => ({ from, to: ends[finger] ?? from }));
        const lengths = paths.map(({ from, to }) => Math.hypot(to.x - from.x, to.y - from.y));
        const steps = Math.max(4, Math.ceil(Math.max(...lengths) / step));
        for (let done = 1; done <= steps; done++) {
            await send(
                'touchMove',
                paths.map(({ from, to }) => between(from, to, done / steps))
            );
        }
    }

    const moveTo = (...targets: Target[]) => slide(targets, DRAG_STEP);
    const up = () => send('touchEnd', []);
    /** Timed in the page, so that its own shorter timers fire first however busy it is. */
    const hold = (ms = LONG_PRESS_MS) =>
        page.evaluate((wait) => new Promise<void>((resolve) => setTimeout(resolve, wait)), ms);

    return {
        down,
        moveTo,
        hold,
        up,
        tap: (target: Target) =>
            'x' in target ? page.touchscreen.tap(target.x, target.y) : target.tap(),
        async longPress(target: Target) {
            await down(target);
            await hold();
            await up();
        },
        /** Comes to rest before it lifts, so nothing is flung. */
        async drag(from: Target, ...through: Target[]) {
            await down(from);
            for (const target of through) await moveTo(target);
            await hold(120);
            await up();
        },
        /** Quick, and lifts while still moving. */
        async swipe(from: Target, { dx = 0, dy = 0 }) {
            const start = await reach(from);
            await down(start);
            await slide([{ x: start.x + dx, y: start.y + dy }], SWIPE_STEP);
            await up();
        },
        /** The gap between two fingers side by side, in points: it grows to zoom in. */
        async pinch(around: Target, gap: { from: number; to: number }) {
            const { x, y } = await centreOf(around);
            const apart = (by: number) => [-1, 1].map((side) => ({ x: x + (side * by) / 2, y }));
            await down(...apart(gap.from));
            await slide(apart(gap.to), DRAG_STEP / 3);
            await up();
        },
    };
}

export async function centreOf(target: Target): Promise<Point> {
    if ('x' in target) return target;
    await target.waitFor();
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} has left the screen`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Waits until the target is in view and at rest. */
async function reach(target: Target): Promise<Point> {
    if (!('x' in target)) await target.scrollIntoViewIfNeeded();
    return centreOf(target);
}

function between(from: Point, to: Point, share: number): Point {
    return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
