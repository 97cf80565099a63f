import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import type { ShareSheet } from '@/lib/sharing/utils/destinations';

const JPEG = 'image/jpeg';
const IOS_SAVE_IMAGE = 'com.apple.UIKit.activity.SaveToCameraRoll';

export const deviceShareSheet: ShareSheet = {
    async open(uris, title) {
        if (uris.length === 1) {
            await shareAsync(uris[0], { mimeType: JPEG, dialogTitle: title });
            // expo-sharing does not tell sending from cancelling.
            return true;
        }
        const { success } = await Share.open({
            urls: uris,
            type: JPEG,
            title,
            failOnCancel: false,
            excludedActivityTypes: [IOS_SAVE_IMAGE],
        });
        return success;
    },
};
