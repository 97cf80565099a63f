import { clamp } from '@/utils/clamp';

/** Distances between the two pointers, in points. */
const INITIAL_SPAN = 100;
const MIN_SPAN = 20;
/** Gesture Handler begins a pinch after the span changes by 30, and activates it after 15 more. */
const BEGIN_DISTANCE = 32;
const ACTIVATION_DISTANCE = 16;
/** A wheel pinch ends this long after its last event. */
const WHEEL_IDLE_TIMEOUT_MS = 250;
/** A mouse reports a `deltaY` of about 100 for one notch, and a trackpad less than 10. */
const MAX_WHEEL_DELTA = 18;
const SIMULATED_STEP_COUNT = 14;
/** Clear of the ids that the browser gives real pointers. */
const BASE_POINTER_ID = 100;

interface Pinch {
    scaleBy(factor: number): void;
    end(): void;
}

/** Translates a trackpad's pinch, or the wheel with Ctrl or Alt held, into two touch pointers. */
export function enableWheelPinch(): void {
    let pinch: Pinch | undefined;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function handleWheel(event: WheelEvent) {
        if (!event.ctrlKey && !event.altKey) return;
        event.preventDefault();
        event.stopPropagation();
        pinch ??= startPinch(event.clientX, event.clientY);
        const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
        pinch?.scaleBy(Math.exp(-delta / 100));
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => {
            pinch?.end();
            pinch = undefined;
        }, WHEEL_IDLE_TIMEOUT_MS);
    }

    addEventListener('wheel', handleWheel, { passive: false, capture: true });
}

/** Plays one pinch at the centre of the screen. A `scale` above 1 moves the pointers apart. */
export async function simulatePinch(scale: number): Promise<void> {
    const pinch = startPinch(innerWidth / 2, innerHeight / 2);
    if (!pinch) return;
    for (let step = 0; step < SIMULATED_STEP_COUNT; step++) {
        pinch.scaleBy(scale ** (1 / SIMULATED_STEP_COUNT));
        await new Promise(requestAnimationFrame);
    }
    pinch.end();
}

/** Returns undefined when no view at (`x`, `y`) handles gestures. */
function startPinch(x: number, y: number): Pinch | undefined {
    // Not the element under the pointer, since a grid unmounts its cells during a pinch.
    const gestureView = document.elementFromPoint(x, y)?.closest('[style*="touch-action"]');
    if (!gestureView) return undefined;

    // Capturing a synthetic pointer throws, so the events' target overrides both capture methods.
    const target = document.createElement('template');
    target.setPointerCapture = () => undefined;
    target.releasePointerCapture = () => undefined;
    gestureView.append(target);

    const centreX = clamp(x, INITIAL_SPAN, innerWidth - INITIAL_SPAN);

    function dispatchPointerEvents(
        type: 'pointerdown' | 'pointermove' | 'pointerup',
        span: number
    ) {
        for (const side of [-1, 1]) {
            target.dispatchEvent(
                new PointerEvent(type, {
                    bubbles: true,
                    pointerType: 'touch',
                    pointerId: BASE_POINTER_ID + side,
                    clientX: centreX + (side * span) / 2,
                    clientY: y,
                })
            );
        }
    }

    // Activates the gesture at once, so that the first notch of the wheel has an effect.
    let currentSpan = INITIAL_SPAN;
    dispatchPointerEvents('pointerdown', currentSpan - ACTIVATION_DISTANCE - BEGIN_DISTANCE);
    dispatchPointerEvents('pointermove', currentSpan - ACTIVATION_DISTANCE);
    dispatchPointerEvents('pointermove', currentSpan);
    return {
        scaleBy(factor) {
            currentSpan = Math.max(MIN_SPAN, currentSpan * factor);
            dispatchPointerEvents('pointermove', currentSpan);
        },
        end() {
            dispatchPointerEvents('pointerup', currentSpan);
            target.remove();
        },
    };
}
