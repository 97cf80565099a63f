import { ImageManipulator } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';
import { readRegion } from '@/lib/faces/images/bitmap';
import { deviceFiles } from '../files';
import { deviceImageOperations } from '../image-operations';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('../files', () => ({ deviceFiles: { remove: jest.fn() } }));

const REGION = { x: 10, y: 20, width: 4, height: 2 };
const SIZE = { width: 2, height: 1 };
let steps: object[];
let files: Set<string>;
let unreleased: Set<object>;
let pixelFormat: string;

function trackRelease(object, releaseName = 'release') {
    unreleased.add(object);
    return Object.assign(object, { [releaseName]: () => unreleased.delete(object) });
}

function manipulate(source) {
    let { width = 3024, height = 4032 } = source;
    function addStep(step) {
        steps.push(step);
        ({ width, height } = step);
    }
    async function saveAsync({ format }) {
        const uri = `file:///cache/ImageManipulator/${width}x${height}.${format}`;
        files.add(uri);
        return { uri };
    }
    return trackRelease({
        crop: addStep,
        resize: addStep,
        renderAsync: async () => trackRelease({ width, height, saveAsync }),
    });
}

beforeEach(() => {
    steps = [];
    files = new Set();
    unreleased = new Set();
    pixelFormat = 'BGRA';
    ImageManipulator.manipulate.mockImplementation(manipulate);
    deviceFiles.remove.mockImplementation(async (uri) => files.delete(uri));
    const toRawPixelDataAsync = async () => ({ buffer: new ArrayBuffer(8), ...SIZE, pixelFormat });
    Images.loadFromFileAsync.mockImplementation(async () =>
        trackRelease({ toRawPixelDataAsync }, 'dispose')
    );
});

test('a thumbnail is reduced in halves and leaves only its JPEG', async () => {
    const uri = await deviceImageOperations.resize('file:///photo.jpg', {
        width: 300,
        height: 400,
    });
    expect(steps.map(({ height }) => height)).toEqual([4032, 2016, 1008, 504, 400]);
    expect([...files]).toEqual(['file:///cache/ImageManipulator/300x400.jpeg']);
    expect(unreleased.size).toBe(0);
    await deviceImageOperations.discard(uri);
    expect(files.size).toBe(0);
});

test('pixels are read from an upright copy, in the byte order that the phone reports', async () => {
    const photo = await deviceImageOperations.open('file:///photo.jpg');
    const pixels = await readRegion(photo, REGION, SIZE);
    photo.release();
    expect(steps.slice(-2)).toEqual([{ originX: 10, originY: 20, width: 4, height: 2 }, SIZE]);
    expect(Images.loadFromFileAsync).toHaveBeenLastCalledWith(
        'file:///cache/ImageManipulator/2x1.png'
    );
    expect(pixels).toMatchObject({ ...SIZE, bytesPerPixel: 4, red: 2, green: 1, blue: 0 });
    expect([...files, ...unreleased]).toEqual([]);
});

test('pixels that cannot be read leave no file and no native image', async () => {
    pixelFormat = 'unknown';
    const photo = await deviceImageOperations.open('file:///photo.jpg');
    await expect(readRegion(photo, REGION, SIZE)).rejects.toThrow('pixel format');
    photo.release();
    expect([...files, ...unreleased]).toEqual([]);
});

test('a photo that cannot be decoded releases its context', async () => {
    const renderAsync = () => Promise.reject(new Error('Could not load the image'));
    ImageManipulator.manipulate.mockImplementationOnce(() => trackRelease({ renderAsync }));
    await expect(deviceImageOperations.open('file:///damaged.jpg')).rejects.toThrow(
        'Could not load'
    );
    expect(unreleased.size).toBe(0);
});
