import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const WANTED = 'a folder for each of at least 3 people, with at least 4 JPEGs in each';

/** The paths of each person's photos, all in the order of their names. */
export function readPeople(folder: string | undefined): string[][] {
    if (!folder) throw new Error(`No folder given. It must hold ${WANTED}.`);
    if (!isFolder(folder)) throw new Error(`There is no folder at ${folder}.`);
    const people = pathsIn(folder)
        .filter(isFolder)
        .map((person) => pathsIn(person).filter((file) => /\.jpe?g$/i.test(file)))
        .filter((photos) => photos.length >= 4);
    if (people.length < 3) throw new Error(`${folder} must hold ${WANTED}.`);
    return people;
}

function isFolder(candidate: string): boolean {
    return statSync(candidate, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function pathsIn(folder: string): string[] {
    return readdirSync(folder)
        .sort()
        .map((name) => path.join(folder, name));
}
