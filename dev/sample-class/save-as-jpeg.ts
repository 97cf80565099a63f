import { browserFiles, CAMERA_FOLDER } from '@/dev/stand-ins/files';
import type { Box } from '@/lib/catalog/records';
import { type Drawing, toDataUri } from './draw-photo';

const WHOLE: Box = { x: 0, y: 0, w: 1, h: 1 };

/** Paints a drawing, or part of it, into a temporary JPEG, and gives its URI. */
export async function saveAsJpeg(drawing: Drawing, scale: number, part = WHOLE): Promise<string> {
    const image = new Image();
    image.src = toDataUri(drawing);
    await image.decode();

    const width = drawing.width * scale;
    const height = drawing.height * scale;
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(part.w * width);
    canvas.height = Math.round(part.h * height);
    canvas
        .getContext('2d', { willReadFrequently: true })
        ?.drawImage(image, -part.x * width, -part.y * height, width, height);
    // `toBlob` waits for idle time, which a busy machine may not have for seconds.
    const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.9).split(',');

    const uri = `${CAMERA_FOLDER}${crypto.randomUUID()}.jpg`;
    await browserFiles.makeFolder(CAMERA_FOLDER);
    await browserFiles.write(
        uri,
        Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
    );
    return uri;
}
