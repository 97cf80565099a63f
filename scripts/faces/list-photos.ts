import { readdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** The paths of all JPEG files below `directory`, sorted. */
export function listPhotos(directory: string): string[] {
    if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
        throw new Error(`Directory not found: ${directory}`);
    }
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.jpe?g$/i.test(name))
        .sort();
    if (fileNames.length === 0) throw new Error(`No JPEG files in directory: ${directory}`);
    return fileNames.map((name) => join(directory, name));
}

/** The photo paths of each person, given one subdirectory per person. */
export function listPhotosByPerson(directory: string): string[][] {
    const paths = listPhotos(directory);
    return [...new Set(paths.map(dirname))].map((personDirectory) =>
        paths.filter((path) => dirname(path) === personDirectory)
    );
}
