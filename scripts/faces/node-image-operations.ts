import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { type Bitmap, JPEG_QUALITY } from '@/lib/faces/images/bitmap';
import { createImageOperations } from '@/lib/faces/images/image-operations';
import { describePixels } from '@/lib/faces/images/pixels';

// Single-threaded and uncached, so that benchmarks measure one core and no retained images.
sharp.concurrency(1);
sharp.cache(false);

/** Its URIs are plain paths. */
export const nodeImageOperations = createImageOperations({
    decode: (path) =>
        render(sharp(path).autoOrient().removeAlpha().toColourspace('srgb')).catch((cause) => {
            throw new Error(`Cannot decode ${path}: ${cause.message}`, { cause });
        }),
    discard: (path) => rm(path),
});

async function render(pipeline: Sharp): Promise<Bitmap> {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const reopen = () => sharp(data, { raw: { width, height, channels } });
    return {
        width,
        height,
        cut: (region, size) =>
            render(
                reopen()
                    .extract({
                        left: region.x,
                        top: region.y,
                        width: region.width,
                        height: region.height,
                    })
                    // Linear, as on a phone.
                    .resize(size.width, size.height, { fit: 'fill', kernel: 'linear' })
            ),
        readPixels: async () => describePixels(data, info, 'RGB'),
        async saveJpeg() {
            const path = join(tmpdir(), `cubbyroll-${randomUUID()}.jpg`);
            await reopen()
                .jpeg({ quality: JPEG_QUALITY * 100 })
                .toFile(path);
            return path;
        },
        release() {
            // The pixels are an ordinary buffer, which Node collects.
        },
    };
}
