import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Every JPEG below a folder, in a fixed order. */
export function listPhotos(folder: string): string[] {
    if (!existsSync(folder)) throw new Error(`There is no folder ${folder}`);
    const photos = readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.jpe?g$/i.test(name))
        .sort();
    if (photos.length === 0) throw new Error(`There are no JPEG files below ${folder}`);
    return photos.map((name) => join(folder, name));
}
