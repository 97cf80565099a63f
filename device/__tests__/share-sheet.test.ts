import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { deviceShareSheet } from '../share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const urls = ['file:///cache/photo.jpg', 'file:///cache/photo-2.jpg'];
const title = 'Teilen';

beforeEach(() => jest.clearAllMocks());

test('one photo goes through expo-sharing', async () => {
    expect(await deviceShareSheet.open([urls[0]], title)).toBe(true);
    expect(shareAsync.mock.calls).toEqual([
        [urls[0], { mimeType: 'image/jpeg', dialogTitle: title }],
    ]);
    expect(Share.open).not.toHaveBeenCalled();
});

test.each([true, false])(
    'several go into one sheet without Save Image: sent %s',
    async (success) => {
        Share.open.mockResolvedValue({ success });

        expect(await deviceShareSheet.open(urls, title)).toBe(success);

        // Exact, since adding `filenames` would break the paths on Android.
        const options = {
            urls,
            type: 'image/jpeg',
            title,
            failOnCancel: false,
            excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
        };
        expect(Share.open.mock.calls).toEqual([[options]]);
        expect(shareAsync).not.toHaveBeenCalled();
    }
);
