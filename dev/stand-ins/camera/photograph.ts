import type { CameraFacing } from '@/lib/catalog/records';
import type { Optics } from './lens';

export interface Framing extends Optics {
    facing: CameraFacing;
    isSideways: boolean;
    /** Width over height to crop the scene to. Without it the scene is taken whole. */
    shape?: number;
}

/**
 * A sensor lies on its side and never turns its pixels; EXIF says how to. The front camera's
 * orientations also mirror, so that the photo looks like its preview.
 */
const EXIF_ORIENTATIONS = {
    back: { upright: 6, sideways: 3 },
    front: { upright: 5, sideways: 4 },
};

/** The JPEG that a phone would write of this scene. */
export async function photograph(sceneUri: string, framing: Framing): Promise<Uint8Array> {
    const scene = new Image();
    scene.src = sceneUri;
    await scene.decode();
    // `toBlob` waits for idle time, which a busy machine may not have for seconds.
    const dataUri = exposeSensor(scene, framing).toDataURL('image/jpeg', 0.9);
    const jpeg = new Uint8Array(await (await fetch(dataUri)).arrayBuffer());
    const orientations = EXIF_ORIENTATIONS[framing.facing];
    return withOrientation(jpeg, framing.isSideways ? orientations.sideways : orientations.upright);
}

function exposeSensor(scene: HTMLImageElement, framing: Framing): HTMLCanvasElement {
    const { zoom, brightness, isSideways, shape = scene.width / scene.height } = framing;
    const width = Math.round(Math.min(scene.width, scene.height * shape));
    const height = Math.round(width / shape);
    const sensor = document.createElement('canvas');
    sensor.width = isSideways ? width : height;
    sensor.height = isSideways ? height : width;

    const context = sensor.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('This browser has no 2D canvas');
    context.translate(sensor.width / 2, sensor.height / 2);
    context.rotate(isSideways ? Math.PI : -Math.PI / 2);
    context.scale(zoom, zoom);
    if (brightness !== 1) context.filter = `brightness(${brightness})`;
    context.drawImage(scene, -scene.width / 2, -scene.height / 2);
    return sensor;
}

/** Puts an EXIF segment holding that one tag after the JPEG's two opening bytes. */
function withOrientation(jpeg: Uint8Array, orientation: number): Uint8Array {
    const bigEndianHeader = [...new TextEncoder().encode('Exif\0\0MM'), 0, 42, 0, 0, 0, 8];
    const orientationTag = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    const exif = [...bigEndianHeader, 0, 1, ...orientationTag, 0, 0, 0, 0];
    const opening = [0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif];
    const tagged = new Uint8Array(opening.length + jpeg.length - 2);
    tagged.set(opening);
    tagged.set(jpeg.subarray(2), opening.length);
    return tagged;
}
