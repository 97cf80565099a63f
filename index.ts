import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/app';
import type { Services } from '@/app/services';
import { deviceCamera } from '@/device/camera';
import { watchDeviceConnectivity } from '@/device/connectivity';
import { deviceFiles } from '@/device/files';
import { deviceImageOperations } from '@/device/image-operations';
import { deviceModelRunner } from '@/device/model-runner';
import { DevicePager } from '@/device/pager';
import { devicePhotoLibrary } from '@/device/photo-library';
import { deviceShareSheet } from '@/device/share-sheet';
import { openDeviceSettings } from '@/device/system-settings';
import { createHttpSink } from '@/lib/analytics/utils/http-sink';
import { createFaceEngine } from '@/lib/faces/create-face-engine';

const analyticsAddress = process.env.EXPO_PUBLIC_ANALYTICS_URL;

const services: Services = {
    camera: deviceCamera,
    files: deviceFiles,
    thumbnailer: deviceImageOperations,
    faceEngine: createFaceEngine({ models: deviceModelRunner, images: deviceImageOperations }),
    openSystemSettings: openDeviceSettings,
    Pager: DevicePager,
    SheetTextInput: BottomSheetTextInput,
    shareSheet: deviceShareSheet,
    photoLibrary: devicePhotoLibrary,
    watchConnectivity: watchDeviceConnectivity,
    analyticsSink: analyticsAddress ? createHttpSink(analyticsAddress) : undefined,
};

registerRootComponent(() => createElement(App, { services }));
