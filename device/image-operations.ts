import {
    ImageManipulator,
    type ImageManipulatorContext,
    type ImageRef,
    SaveFormat,
} from 'expo-image-manipulator';
import { type Bitmap, JPEG_QUALITY } from '@/lib/faces/images/bitmap';
import { createImageOperations } from '@/lib/faces/images/image-operations';
import { getReductionStages } from '@/lib/faces/images/reduction-stages';
import { deviceFiles } from './files';
import { readImagePixels } from './image-pixels';

export const deviceImageOperations = createImageOperations({
    decode: (uri) => render(ImageManipulator.manipulate(uri)),
    discard: (uri) => deviceFiles.remove(uri),
});

async function render(context: ImageManipulatorContext): Promise<Bitmap> {
    try {
        return toBitmap(await context.renderAsync());
    } finally {
        context.release();
    }
}

function toBitmap(image: ImageRef): Bitmap {
    return {
        width: image.width,
        height: image.height,
        cut({ x, y, width, height }, size) {
            const context = ImageManipulator.manipulate(image);
            context.crop({ originX: x, originY: y, width, height });
            for (const stage of getReductionStages({ width, height }, size)) context.resize(stage);
            return render(context);
        },
        // The manipulator gives no pixels, so they pass through a small lossless file.
        async readPixels() {
            const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
            try {
                return await readImagePixels(uri);
            } finally {
                await deviceFiles.remove(uri);
            }
        },
        async saveJpeg() {
            const saved = await image.saveAsync({
                format: SaveFormat.JPEG,
                compress: JPEG_QUALITY,
            });
            return saved.uri;
        },
        release: () => image.release(),
    };
}
