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
    outfit: { style: 'stripes' | 'dungarees' | 'collar' | 'star'; colour: string };
    glasses?: string;
    freckles?: boolean;
    /** Half widths at the ears and at the jaw. */
    head: Numbers<'width' | 'jaw' | 'chin'>;
    /** `upper` and `lower` bend the lids; `tilt`, in degrees, lifts the outer corner. */
    eyes: Numbers<'x' | 'width' | 'upper' | 'lower' | 'tilt' | 'iris' | 'lashes'> & {
        colour: string;
    };
    /** `strength` runs from the skin's colour, 0, to the hair's, 1. */
    brows: Numbers<'x' | 'y' | 'length' | 'weight' | 'arch' | 'tilt' | 'strength'>;
    nose: Numbers<'y' | 'width' | 'tip'>;
    /** `colour` runs from the skin's, 0, to red, 1. */
    mouth: Numbers<'y' | 'width' | 'lip' | 'curve' | 'open' | 'teeth' | 'colour'>;
    /** Opacities. */
    shading: Numbers<'sockets' | 'lids' | 'blush' | 'bridge' | 'nose'>;
}

type Numbers<Name extends string> = Record<Name, number>;

export const LOOKS: readonly Look[] = [
    {
        name: 'Mia',
        skin: '#FBD9C0',
        hair: { style: 'pigtails', colour: '#E5B04F' },
        outfit: { style: 'dungarees', colour: PAINT.red },
        head: { width: 87, jaw: 46, chin: 104 },
        eyes: {
            colour: '#4C93C9',
            x: 41,
            width: 18,
            tilt: -4,
            upper: 20,
            lower: 12,
            iris: 13,
            lashes: 2.5,
        },
        brows: { y: -28, weight: 3, arch: 9, tilt: -5, x: 5, length: 10, strength: 0.5 },
        nose: { y: 41, width: 11, tip: 4 },
        mouth: { y: 62, width: 29, lip: 1, curve: 7, open: 20, teeth: 7, colour: 0.15 },
        shading: { sockets: 0.2, lids: 0, blush: 0.3, bridge: 0.2, nose: 0.3 },
    },
    {
        name: 'Leo',
        skin: '#F9D2B6',
        hair: { style: 'tousled', colour: '#CB5F2A' },
        outfit: { style: 'stripes', colour: PAINT.green },
        freckles: true,
        head: { width: 74, jaw: 48, chin: 101 },
        eyes: {
            colour: '#5B8F4E',
            x: 37,
            width: 16.5,
            tilt: 4,
            upper: 18,
            lower: 5,
            iris: 10.5,
            lashes: 3,
        },
        brows: { y: -27, weight: 8.5, arch: 2, tilt: -7, x: -3, length: 20, strength: 1 },
        nose: { y: 37, width: 15, tip: 6 },
        mouth: { y: 65, width: 31, lip: 2.5, curve: 7, open: 19, teeth: 6, colour: 0.3 },
        shading: { sockets: 0.45, lids: 0.3, blush: 0.35, bridge: 0, nose: 0.3 },
    },
    {
        name: 'Amara',
        skin: '#8F5A3B',
        hair: { style: 'puffs', colour: '#2A1A17' },
        outfit: { style: 'collar', colour: PAINT.yellow },
        head: { width: 84, jaw: 59, chin: 99 },
        eyes: {
            colour: '#42230F',
            x: 42,
            width: 13.5,
            tilt: -8,
            upper: 16,
            lower: 8,
            iris: 11.5,
            lashes: 1.5,
        },
        brows: { y: -24, weight: 8.5, arch: 2, tilt: -3, x: 5, length: 17, strength: 0.45 },
        nose: { y: 38, width: 15, tip: 8 },
        mouth: { y: 65, width: 19, lip: 2.5, curve: 18, open: 17, teeth: 7, colour: 0.15 },
        shading: { sockets: 0.45, lids: 0.7, blush: 0.22, bridge: 0, nose: 0.2 },
    },
    {
        name: 'Kenji',
        skin: '#F3CDA4',
        hair: { style: 'bowl', colour: '#23202A' },
        outfit: { style: 'star', colour: PAINT.blue },
        head: { width: 82, jaw: 60, chin: 109 },
        eyes: {
            colour: '#35231A',
            x: 33,
            width: 19,
            tilt: 3,
            upper: 15,
            lower: 7,
            iris: 11,
            lashes: 1.5,
        },
        brows: { y: -28, weight: 6.5, arch: 6, tilt: 0, x: 5, length: 17, strength: 0.7 },
        nose: { y: 27, width: 14, tip: 5 },
        mouth: { y: 56, width: 23, lip: 1, curve: 19, open: 14, teeth: 6, colour: 0.4 },
        shading: { sockets: 0.45, lids: 0.7, blush: 0.15, bridge: 0, nose: 0.2 },
    },
    {
        name: 'Sofia',
        skin: '#E3AC7F',
        hair: { style: 'bob', colour: '#5A3322' },
        outfit: { style: 'stripes', colour: PAINT.pink },
        head: { width: 82, jaw: 54, chin: 100 },
        eyes: {
            colour: '#6B4020',
            x: 30,
            width: 14,
            tilt: -8,
            upper: 15,
            lower: 5,
            iris: 11,
            lashes: 1.5,
        },
        brows: { y: -24, weight: 8, arch: 3, tilt: 0, x: 5, length: 12, strength: 0.65 },
        nose: { y: 41, width: 15, tip: 9 },
        mouth: { y: 60, width: 29, lip: 4, curve: 22, open: 8, teeth: 5, colour: 0.25 },
        shading: { sockets: 0.5, lids: 0, blush: 0.15, bridge: 0, nose: 0.25 },
    },
    {
        name: 'Noah',
        skin: '#A56B45',
        hair: { style: 'coils', colour: '#241815' },
        outfit: { style: 'dungarees', colour: PAINT.teal },
        head: { width: 78, jaw: 42, chin: 100 },
        eyes: {
            colour: '#3A2010',
            x: 35,
            width: 20,
            tilt: -8,
            upper: 15,
            lower: 9,
            iris: 13,
            lashes: 4,
        },
        brows: { y: -38, weight: 3, arch: 3, tilt: -12, x: -3, length: 10, strength: 0.7 },
        nose: { y: 38, width: 15, tip: 10 },
        mouth: { y: 65, width: 30, lip: 1.5, curve: 22, open: 6, teeth: 6, colour: 0.05 },
        shading: { sockets: 0.05, lids: 0, blush: 0.2, bridge: 0.35, nose: 0.2 },
    },
    {
        name: 'Priya',
        skin: '#C68A5C',
        hair: { style: 'plaits', colour: '#261B22' },
        outfit: { style: 'collar', colour: PAINT.purple },
        head: { width: 78, jaw: 40, chin: 108 },
        eyes: {
            colour: '#38200F',
            x: 31,
            width: 20,
            tilt: -2,
            upper: 17,
            lower: 11,
            iris: 14,
            lashes: 2.5,
        },
        brows: { y: -36, weight: 7, arch: 8, tilt: 0, x: 5, length: 11, strength: 1 },
        nose: { y: 41, width: 15, tip: 7 },
        mouth: { y: 60, width: 20, lip: 4.5, curve: 7, open: 15, teeth: 9, colour: 0.45 },
        shading: { sockets: 0.2, lids: 0.7, blush: 0.2, bridge: 0.35, nose: 0.5 },
    },
    {
        name: 'Omar',
        skin: '#DDAA80',
        hair: { style: 'curls', colour: '#3D281D' },
        outfit: { style: 'star', colour: PAINT.orange },
        glasses: '#2C62B5',
        head: { width: 77, jaw: 61, chin: 102 },
        eyes: {
            colour: '#5C4422',
            x: 37,
            width: 13.5,
            tilt: 0,
            upper: 15,
            lower: 5,
            iris: 12,
            lashes: 4,
        },
        brows: { y: -30, weight: 8.5, arch: 9, tilt: 0, x: 5, length: 13, strength: 1 },
        nose: { y: 30, width: 15, tip: 10 },
        mouth: { y: 59, width: 20, lip: 3.5, curve: 22, open: 4, teeth: 5, colour: 0.15 },
        shading: { sockets: 0.45, lids: 0.4, blush: 0.15, bridge: 0.45, nose: 0.2 },
    },
];

export const SAMPLE_NAMES = LOOKS.map(({ name }) => name);

/** A name from outside the class borrows the look of one within it. */
export function lookOf(name: string): Look {
    const letterSum = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    return LOOKS.find((look) => look.name === name) ?? nth(LOOKS, letterSum);
}
