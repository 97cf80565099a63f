import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { listPhotos, listPhotosByPerson } from '../list-photos';

let directory: string;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'cubbyroll-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function createFile(name) {
    const path = join(directory, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, '');
    return path;
}

test('lists only JPEG files, at any depth', () => {
    const expected = ['a.JPG', 'b/c/d.jpeg'].map(createFile);
    createFile('boxes.json');
    expect(listPhotos(directory)).toEqual(expected);
});

test('groups photos by subdirectory', () => {
    const expected = [['ada/1.jpg', 'ada/2.jpg'].map(createFile), [createFile('ben/1.jpg')]];
    expect(listPhotosByPerson(directory)).toEqual(expected);
});

test('rejects a missing directory', () => {
    expect(() => listPhotos(join(directory, 'missing'))).toThrow('Directory not found');
});

test('rejects a directory without JPEG files', () => {
    expect(() => listPhotos(directory)).toThrow('No JPEG files');
});
