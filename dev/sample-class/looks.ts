import type { Hairstyle } from './draw-hair';
import { nth, PAINT } from './svg';

/**
 * Lengths are in a head's own units: the eyes are at y = 0 and the chin near y = 100. The face
 * models tell children apart by these proportions far more than by colour, so after a change run
 * __tests__/sample-class.test.ts.
 */
export interface Look {
    name: string;
    skin: string;
    hair: { style: Hairstyle; colour: string };
    /** Half widths at the ears and at the jaw. */
    head: { width: number; jaw: number; chin: number };
    /** `x` is from the middle of the face; `tilt`, in degrees, lifts the outer corner. */
    eyes: { colour: string; x: number; width: number; height: number; tilt: number };
    brows: { y: number; weight: number; arch: number; tilt: number };
    nose: { y: number; width: number };
    mouth: { y: number; width: number; lip: number };
    glasses?: string;
    freckles?: boolean;
    outfit: { style: 'stripes' | 'dungarees' | 'collar' | 'star'; colour: string };
}

export const LOOKS: readonly Look[] = [
    {
        name: 'Mia',
        skin: '#FBD9C0',
        hair: { style: 'pigtails', colour: '#E5B04F' },
        head: { width: 80, jaw: 44, chin: 100 },
        eyes: { colour: '#4C93C9', x: 36, width: 17, height: 16, tilt: 0 },
        brows: { y: -32, weight: 3, arch: 8, tilt: -4 },
        nose: { y: 30, width: 10 },
        mouth: { y: 56, width: 24, lip: 3 },
        outfit: { style: 'dungarees', colour: PAINT.red },
    },
    {
        name: 'Leo',
        skin: '#F9D2B6',
        hair: { style: 'tousled', colour: '#CB5F2A' },
        head: { width: 78, jaw: 50, chin: 108 },
        eyes: { colour: '#5B8F4E', x: 31, width: 14, height: 12, tilt: -5 },
        brows: { y: -23, weight: 5, arch: 3, tilt: -6 },
        nose: { y: 36, width: 12 },
        mouth: { y: 62, width: 32, lip: 2 },
        freckles: true,
        outfit: { style: 'stripes', colour: PAINT.green },
    },
    {
        name: 'Amara',
        skin: '#8F5A3B',
        hair: { style: 'puffs', colour: '#2A1A17' },
        head: { width: 80, jaw: 46, chin: 104 },
        eyes: { colour: '#42230F', x: 37, width: 18, height: 14, tilt: 6 },
        brows: { y: -33, weight: 4, arch: 10, tilt: 2 },
        nose: { y: 31, width: 16 },
        mouth: { y: 57, width: 30, lip: 6 },
        outfit: { style: 'collar', colour: PAINT.yellow },
    },
    {
        name: 'Kenji',
        skin: '#F3CDA4',
        hair: { style: 'bowl', colour: '#23202A' },
        head: { width: 85, jaw: 60, chin: 102 },
        eyes: { colour: '#35231A', x: 37, width: 16, height: 11, tilt: 3 },
        brows: { y: -28, weight: 5, arch: 3, tilt: 0 },
        nose: { y: 35, width: 12 },
        mouth: { y: 62, width: 21, lip: 3 },
        outfit: { style: 'star', colour: PAINT.blue },
    },
    {
        name: 'Sofia',
        skin: '#E3AC7F',
        hair: { style: 'bob', colour: '#5A3322' },
        head: { width: 78, jaw: 36, chin: 104 },
        eyes: { colour: '#6B4020', x: 34, width: 17, height: 13, tilt: 7 },
        brows: { y: -26, weight: 5, arch: 7, tilt: 6 },
        nose: { y: 34, width: 10 },
        mouth: { y: 56, width: 31, lip: 4 },
        outfit: { style: 'stripes', colour: PAINT.pink },
    },
    {
        name: 'Noah',
        skin: '#A56B45',
        hair: { style: 'coils', colour: '#241815' },
        head: { width: 82, jaw: 58, chin: 110 },
        eyes: { colour: '#3A2010', x: 34, width: 15, height: 13, tilt: -3 },
        brows: { y: -26, weight: 5, arch: 4, tilt: -8 },
        nose: { y: 36, width: 17 },
        mouth: { y: 66, width: 25, lip: 5 },
        outfit: { style: 'dungarees', colour: PAINT.teal },
    },
    {
        name: 'Priya',
        skin: '#C68A5C',
        hair: { style: 'plaits', colour: '#261B22' },
        head: { width: 76, jaw: 38, chin: 106 },
        eyes: { colour: '#38200F', x: 33, width: 19, height: 16, tilt: 2 },
        brows: { y: -27, weight: 7, arch: 7, tilt: 0 },
        nose: { y: 40, width: 11 },
        mouth: { y: 64, width: 22, lip: 4 },
        outfit: { style: 'collar', colour: PAINT.purple },
    },
    {
        name: 'Omar',
        skin: '#DDAA80',
        hair: { style: 'curls', colour: '#3D281D' },
        head: { width: 80, jaw: 48, chin: 108 },
        eyes: { colour: '#5C4422', x: 33, width: 14, height: 13, tilt: 0 },
        brows: { y: -36, weight: 7, arch: 5, tilt: -3 },
        nose: { y: 39, width: 13 },
        mouth: { y: 65, width: 27, lip: 3 },
        glasses: '#2C62B5',
        outfit: { style: 'star', colour: PAINT.orange },
    },
];

export const SAMPLE_NAMES = LOOKS.map(({ name }) => name);

/** A name from outside the class borrows the look of one within it. */
export function lookOf(name: string): Look {
    const letterSum = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    return LOOKS.find((look) => look.name === name) ?? nth(LOOKS, letterSum);
}
