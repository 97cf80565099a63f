/** Limits `value` to the inclusive range. Returns `min` if `min` exceeds `max`. Not a worklet. */
export function clamp(value: number, min: number, max: number): number {
    return Math.max(min, Math.min(value, max));
}
