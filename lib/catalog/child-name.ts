import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Child } from './records';

/** In characters as people count them: a flag or a family emoji is one. */
export const MAX_NAME_LENGTH = 40;
/** In UTF-16 units. The longest emoji has 15, so only a pile of accents passes this alone. */
const MAX_NAME_UNITS = MAX_NAME_LENGTH * 16;

/** Soft hyphens, joiners, direction marks, variation selectors, fillers and the Braille blank. */
const INVISIBLE =
    /[\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|[\u034f\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/g;
// biome-ignore lint/suspicious/noControlCharactersInRegex: pasted text brings tabs and line breaks
const CONTROLS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;

export class ChildNameError extends Error {
    constructor(readonly reason: 'empty' | 'tooLong' | 'duplicate') {
        super(`Name refused: ${reason}`);
        this.name = 'ChildNameError';
    }
}

/** Gives the name as it is stored, or throws a `ChildNameError`. */
export function checkChildName(typedName: string, otherChildren: readonly Child[]): string {
    const name = typedName.replace(CONTROLS, ' ').trim().normalize('NFC');
    const key = nameKey(name);
    if (key === '') throw new ChildNameError('empty');
    if (name.length > MAX_NAME_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
        throw new ChildNameError('tooLong');
    }
    if (otherChildren.some((child) => nameKey(child.name) === key)) {
        throw new ChildNameError('duplicate');
    }
    return name;
}

/** Equal for names that differ only in case, spacing, width or what cannot be seen. */
export function nameKey(name: string): string {
    const visible = name.replace(INVISIBLE, '').normalize('NFKC');
    // By way of capitals, so that ß meets SS, a final sigma a plain one, and Turkish İ meets i.
    const folded = visible.toLowerCase().toUpperCase().normalize('NFKC').replace(/İ/g, 'I');
    // An iPhone curls the apostrophe as it is typed; a pasted one stays straight.
    return folded.replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}
