import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { devicePhotoLibrary } from '../photo-library';

// Add-only access: albums, queries and every other call are missing, and so would throw.
jest.mock('expo-media-library', () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn(),
}));

function runOn(system, version) {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test.each([
    ['ios', '18.0', true],
    ['ios', '30.0', false],
    ['android', 29, true],
    ['android', 29, false],
])('%s %s asks to write only: granted %s', async (system, version, granted) => {
    runOn(system, version);
    requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await devicePhotoLibrary.requestAddAccess()).toBe(granted);
    expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
});

test('Android 11 and newer are not asked', async () => {
    runOn('android', 30);

    expect(await devicePhotoLibrary.requestAddAccess()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('export succeeds with a library that refuses every read and album call', async () => {
    const refuseReads = {
        get(_asset, property) {
            if (property !== 'then') throw new Error(`Reading ${property} needs full access`);
        },
    };
    Asset.create.mockResolvedValue(new Proxy({}, refuseReads));

    await devicePhotoLibrary.add('file:///cache/photo.jpg');

    expect(Asset.create.mock.calls).toEqual([['file:///cache/photo.jpg']]);
});
