/** SVG markup. Lists are joined, and `false` draws nothing. */
export type Art = string | false | undefined | readonly Art[];

export const PAINT = {
    red: '#E8594F',
    orange: '#F59542',
    yellow: '#FBC740',
    green: '#5DB36B',
    teal: '#2FAFAE',
    blue: '#4A8FE0',
    purple: '#9470D6',
    pink: '#F283AC',
};

const PAINTS = Object.values(PAINT);

/** Counts round the list, so every whole number from 0 gives an item. */
export function nth<Item>(items: readonly Item[], index: number): Item {
    return items[index % items.length] as Item;
}

/** Neighbouring numbers give colours far apart. */
export const paint = (index: number) => nth(PAINTS, index * 3);

export function toSvg(width: number, height: number, art: Art): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${serializeArt(art)}</svg>`;
}

function serializeArt(art: Art): string {
    return typeof art === 'object' ? art.map(serializeArt).join('') : art || '';
}

export function times(count: number, draw: (index: number) => Art): Art {
    return Array.from({ length: count }, (_, index) => draw(index));
}

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, stroke: string, width: number) =>
    `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, radiusX: number, radiusY: number, fill: string) =>
    `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
    oval(x, y, radius, radius, fill);

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

/** `turn` is in degrees, clockwise. */
export function place({ x = 0, y = 0, scale = 1, turn = 0 }, ...art: Art[]): string {
    return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${serializeArt(art)}</g>`;
}

export const flipped = (...art: Art[]) => `<g transform="scale(-1 1)">${serializeArt(art)}</g>`;

export const bothSides = (...art: Art[]): Art => [art, flipped(art)];

/** One `id` must always name the same path. */
export function clipped(id: string, path: string, ...art: Art[]): string {
    return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${serializeArt(art)}</g>`;
}

/** An oval that fades out from its centre. `colour` is `#RRGGBB` or `#RRGGBBAA`. */
export function glow(x: number, y: number, radiusX: number, radiusY: number, colour: string): Art {
    const id = `glow-${colour.slice(1)}`;
    return [
        `<radialGradient id="${id}"><stop offset="0.25" stop-color="${colour}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>`,
        oval(x, y, radiusX, radiusY, `url(#${id})`),
    ];
}

/** Two `#RRGGBB` colours, with `share` of the second. */
export function mix(base: string, other: string, share: number): string {
    const channel = (colour: string, at: number) => Number.parseInt(colour.slice(at, at + 2), 16);
    const channels = [1, 3, 5].map((at) =>
        Math.round(channel(base, at) * (1 - share) + channel(other, at) * share)
    );
    return `#${channels.map(toHex).join('')}`;
}

export const darker = (colour: string, share: number) => mix(colour, '#4A1408', share);

export const lighter = (colour: string, share: number) => mix(colour, '#FFF6E8', share);

export const applyOpacity = (colour: string, opacity: number) =>
    colour + toHex(Math.round(opacity * 255));

function toHex(byte: number): string {
    return byte.toString(16).padStart(2, '0');
}
