const light = {
    surface: '#FFFFFF',
    /** Sheets and dialogs. */
    raised: '#FFFFFF',
    /** Grey buttons, chips, fields, and the place of a photo that has not loaded. */
    fill: '#EFEFF4',
    foreground: '#000000',
    muted: '#636368',
    divider: '#E0E0E6',
    /** Blue behind white text. */
    action: '#0070E9',
    /** Blue text and icons. */
    tint: '#0064D2',
    /** Red behind white text. */
    destructive: '#D70015',
    /** Red text and icons. */
    danger: '#C80014',
    /** Focus square, sun, suggested faces and warnings over black. */
    highlight: '#FFD60A',
};

export type Palette = typeof light;

const dark: Palette = {
    ...light,
    surface: '#151518',
    raised: '#202024',
    fill: '#2E2E33',
    foreground: '#FFFFFF',
    muted: '#A1A1A8',
    divider: '#333338',
    tint: '#52A8FF',
    danger: '#FF7068',
};

export const palettes = { light, dark };

/** Grounds for initials and settings tiles. White on each has a contrast of 4.5 or more. */
export const accents = {
    red: '#C9372C',
    orange: '#B85400',
    olive: '#6B7500',
    green: '#1F7F47',
    teal: '#0B7C85',
    indigo: '#4F56D6',
    purple: '#8E44C4',
    pink: '#C2307A',
};
