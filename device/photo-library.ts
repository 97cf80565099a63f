import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '@/lib/sharing/utils/destinations';

const ANDROID_11 = 30;

export const devicePhotoLibrary: PhotoLibrary = {
    async requestAddAccess() {
        // Adding needs no permission from Android 11 on, yet asking would prompt on 11 and 12.
        if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
        const writeOnly = true;
        return (await requestPermissionsAsync(writeOnly, [])).granted;
    },
    async add(uri) {
        // Naming an album, or reading from the new asset, would need full access.
        await Asset.create(uri);
    },
};
