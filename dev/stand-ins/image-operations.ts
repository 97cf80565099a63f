import type { Files } from '@/lib/catalog/files';
import { type Bitmap, JPEG_QUALITY } from '@/lib/faces/images/bitmap';
import { createImageOperations, type ImageOperations } from '@/lib/faces/images/image-operations';
import { describePixels } from '@/lib/faces/images/pixels';

/** Leaves its temporary files where the phone's image library does. */
export function createBrowserImageOperations(files: Files): ImageOperations {
    const folder = `${files.cacheFolder}ImageManipulator/`;

    function toBitmap(image: ImageBitmap): Bitmap {
        return {
            width: image.width,
            height: image.height,
            async cut({ x, y, width, height }, size) {
                // A browser would pad this, but Android throws.
                if (x < 0 || y < 0 || x + width > image.width || y + height > image.height) {
                    throw new Error('The region runs past the edge of the image');
                }
                const part = await createImageBitmap(image, x, y, width, height, {
                    resizeWidth: size.width,
                    resizeHeight: size.height,
                    resizeQuality: 'high',
                });
                return toBitmap(part);
            },
            async readPixels() {
                const { data } = draw(image).getImageData(0, 0, image.width, image.height);
                return describePixels(data, image, 'RGBA');
            },
            async saveJpeg() {
                const { canvas } = draw(image);
                const jpeg = await canvas.convertToBlob({
                    type: 'image/jpeg',
                    quality: JPEG_QUALITY,
                });
                const uri = `${folder}${crypto.randomUUID()}.jpg`;
                await files.makeFolder(folder);
                try {
                    await files.write(uri, new Uint8Array(await jpeg.arrayBuffer()));
                } catch (error) {
                    await files.remove(uri);
                    throw error;
                }
                return uri;
            },
            release: () => image.close(),
        };
    }

    return createImageOperations({
        async decode(uri) {
            const bytes = new Uint8Array(await files.readBytes(uri));
            const decoded = await createImageBitmap(new Blob([bytes]));
            try {
                // Chromium crops the wrong region from a bitmap that carries an EXIF orientation.
                // Drawing it applies the orientation to the pixels.
                return toBitmap(await createImageBitmap(draw(decoded).canvas));
            } finally {
                decoded.close();
            }
        },
        discard: (uri) => files.remove(uri),
    });
}

function draw(image: ImageBitmap): OffscreenCanvasRenderingContext2D {
    const canvas = new OffscreenCanvas(image.width, image.height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas to draw on');
    context.drawImage(image, 0, 0);
    return context;
}
