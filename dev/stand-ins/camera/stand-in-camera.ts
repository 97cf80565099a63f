import { useSwitches } from '@/dev/switches';
import type { Camera, CameraPermission } from '@/lib/camera/camera';
import { CAPTURE_PREFIX } from './lens';
import { StandInPreview } from './preview';

export const standInCamera: Camera = {
    checkPermission,
    async requestPermission() {
        const isFirstTime = useSwitches.getState().cameraPermission === 'undetermined';
        // Cancel leaves the question open, as dismissing Android's prompt does.
        if (isFirstTime && confirm('Allow Cubbyroll to use the camera?')) {
            useSwitches.setState({ cameraPermission: 'granted' });
        }
        return checkPermission();
    },
    listFacings: async () => (useSwitches.getState().noCamera ? [] : ['back', 'front']),
    isCaptureFile: (uri) => uri.startsWith(CAPTURE_PREFIX),
    Preview: StandInPreview,
};

async function checkPermission(): Promise<CameraPermission> {
    const status = useSwitches.getState().cameraPermission;
    return { status, canAskAgain: status !== 'denied' };
}

// On a phone these change in Settings, so the app learns of them as it comes back to the front.
useSwitches.subscribe((now, before) => {
    if (now.cameraPermission !== before.cameraPermission || now.noCamera !== before.noCamera) {
        document.dispatchEvent(new Event('visibilitychange'));
    }
});
