import { Camera as ExpoCamera } from 'expo-camera';
import type { Camera } from '@/lib/camera/camera';
import { DevicePreview, isCaptureFile, listFacings } from './camera-preview';

export const deviceCamera: Camera = {
    checkPermission: ExpoCamera.getCameraPermissionsAsync,
    requestPermission: ExpoCamera.requestCameraPermissionsAsync,
    listFacings,
    isCaptureFile,
    Preview: DevicePreview,
};
