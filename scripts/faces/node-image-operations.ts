import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { type Bitmap, JPEG_QUALITY } from '@/lib/faces/images/bitmap';
import { createImageOperations } from '@/lib/faces/images/image-operations';
import { describePixels } from '@/lib/faces/images/pixels';
import type { Size } from '@/utils/geometry';

// One thread per operation, and no cache, so that benchmarks retain no images.
sharp.concurrency(1);
sharp.cache(false);

/** Its URIs are plain paths. */
export const nodeImageOperations = createImageOperations({
    decode: decodePhoto,
    discard: (path) => rm(path),
});

async function decodePhoto(path: string): Promise<Bitmap> {
    const pipeline = sharp(path).autoOrient().removeAlpha().toColourspace('srgb').raw();
    const { data, info } = await pipeline.toBuffer({ resolveWithObject: true }).catch((cause) => {
        throw new Error(`Cannot decode ${path}: ${cause.message}`, { cause });
    });
    return createBitmap(openRgb(data, info), info, data);
}

/** Runs `pipeline` only when its output is needed, so that a crop and its JPEG take one run. */
function createBitmap(pipeline: Sharp, size: Size, renderedBytes?: Buffer): Bitmap {
    let bytes = renderedBytes;
    async function readBytes() {
        bytes ??= await pipeline.raw().toBuffer();
        return bytes;
    }
    return {
        width: size.width,
        height: size.height,
        async cut({ x, y, width, height }, outputSize) {
            const cropPipeline = openRgb(await readBytes(), size)
                .extract({ left: x, top: y, width, height })
                // Linear, as on a phone.
                .resize(outputSize.width, outputSize.height, { fit: 'fill', kernel: 'linear' });
            return createBitmap(cropPipeline, outputSize);
        },
        readPixels: async () => describePixels(await readBytes(), size, 'RGB'),
        async saveJpeg() {
            const path = join(tmpdir(), `cubbyroll-${randomUUID()}.jpg`);
            await pipeline.jpeg({ quality: JPEG_QUALITY * 100 }).toFile(path);
            return path;
        },
        release() {
            // The pixels are an ordinary buffer, which Node collects.
        },
    };
}

function openRgb(bytes: Buffer, { width, height }: Size): Sharp {
    return sharp(bytes, { raw: { width, height, channels: 3 } });
}
