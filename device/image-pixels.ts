import { Images } from 'react-native-nitro-image';
import { describePixels, type Pixels } from '@/lib/faces/images/pixels';

/** Ignores EXIF orientation, so it is never given a camera's file. */
export async function readImagePixels(uri: string): Promise<Pixels> {
    const image = await Images.loadFromFileAsync(uri);
    try {
        const raw = await image.toRawPixelDataAsync(false);
        return describePixels(new Uint8Array(raw.buffer), raw, raw.pixelFormat);
    } finally {
        image.dispose();
    }
}
