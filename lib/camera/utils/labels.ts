import { roundToTenth } from './ranges';

/** `1.0×` */
export function zoomLabel(zoom: number, decimalMark: string): string {
    return `${withOneDecimal(zoom, decimalMark)}×`;
}

/** `+0.7`, `0.0` or `−2.0`. Hermes on iOS has no `signDisplay`. */
export function exposureLabel(exposure: number, decimalMark: string): string {
    const shown = roundToTenth(exposure);
    const sign = shown > 0 ? '+' : shown < 0 ? '−' : '';
    return sign + withOneDecimal(Math.abs(shown), decimalMark);
}

function withOneDecimal(value: number, decimalMark: string) {
    return roundToTenth(value).toFixed(1).replace('.', decimalMark);
}
