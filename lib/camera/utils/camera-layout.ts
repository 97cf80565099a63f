import type { Size } from '@/utils/geometry';

/** In points. */
export const TOP_BAR_HEIGHT = 60;
const MIN_SHUTTER_BAR_HEIGHT = 104;

/** Width over height of an upright photo. */
const PHOTO_SHAPE = 3 / 4;

/**
 * The preview has the photo's shape, so that no child is in a photo without having been on screen.
 * The top bar sits above it where there is room, and over it on a short phone.
 */
export function layOutCamera(screen: Size) {
    const height = Math.min(screen.width / PHOTO_SHAPE, screen.height - MIN_SHUTTER_BAR_HEIGHT);
    const spare = screen.height - height - MIN_SHUTTER_BAR_HEIGHT - TOP_BAR_HEIGHT;
    return {
        previewTop: spare < 0 ? 0 : TOP_BAR_HEIGHT + Math.floor(spare / 4),
        preview: { width: height * PHOTO_SHAPE, height },
    };
}
