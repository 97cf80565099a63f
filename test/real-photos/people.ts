import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_LAYOUT = 'a directory for each of at least 3 people, with at least 4 JPEGs in each';

/** The paths of each person's photos, all in the order of their names. */
export function readPeople(directory: string | undefined): string[][] {
    if (!directory) throw new Error(`No directory given. It must hold ${EXPECTED_LAYOUT}.`);
    if (!isDirectory(directory)) throw new Error(`There is no directory at ${directory}.`);
    const people = listPaths(directory)
        .filter(isDirectory)
        .map((person) => listPaths(person).filter((file) => /\.jpe?g$/i.test(file)))
        .filter((photos) => photos.length >= 4);
    if (people.length < 3) throw new Error(`${directory} must hold ${EXPECTED_LAYOUT}.`);
    return people;
}

function isDirectory(candidate: string): boolean {
    return statSync(candidate, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function listPaths(directory: string): string[] {
    return readdirSync(directory)
        .sort()
        .map((name) => path.join(directory, name));
}
