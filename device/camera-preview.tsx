import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
    Camera,
    type CameraRef,
    getDefaultCameraDevice,
    useCameraDevice,
    usePhotoOutput,
} from 'react-native-vision-camera';
import type { PreviewProps } from '@/lib/camera/camera';
import { type CameraFacing, cameraFacingSchema } from '@/lib/catalog/records';

export function DevicePreview({
    facing,
    isActive,
    onStarted,
    onStopped,
    onFailed,
    onTurned,
}: PreviewProps) {
    // Without a filter this is the main lens, whose zoom values are true factors.
    const device = useCameraDevice(facing);
    // iOS would write HEIC.
    const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
    const cameraRef = useRef<CameraRef>(null);
    if (!device) return null;

    const handOverLens = () => {
        const view = cameraRef.current;
        const controller = view?.controller;
        // Android also ends an interruption when the camera closes or retries, while it is not open.
        if (!view || !controller?.isConnected) return;
        onStarted({
            zoomRange: { min: controller.minZoom, max: controller.maxZoom },
            biasRange: {
                min: device.minExposureBias,
                max: device.maxExposureBias,
                unit: Platform.OS === 'android' ? 'steps' : 'ev',
            },
            hasFlash: device.hasFlash,
            setZoom: (factor) => controller.setZoom(factor),
            setBias: (bias) => controller.setExposureBias(bias),
            focusAt: (point) => view.focusTo(point),
            async capture({ flash }) {
                const flashMode = flash ? 'on' : 'off';
                const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
                return `file://${filePath}`;
            },
        });
    };

    return (
        <Camera
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            device={device}
            outputs={[photoOutput]}
            isActive={isActive}
            // Android's default, a SurfaceView, supports neither round corners nor layering.
            implementationMode="compatible"
            onStarted={handOverLens}
            onInterruptionEnded={handOverLens}
            onStopped={onStopped}
            onInterruptionStarted={onStopped}
            onError={onFailed}
            onUIRotationChanged={onTurned}
        />
    );
}

export async function listFacings(): Promise<CameraFacing[]> {
    const facings = cameraFacingSchema.options;
    const devices = await Promise.all(facings.map((facing) => getDefaultCameraDevice(facing)));
    return facings.filter((_, index) => devices[index] !== undefined);
}

/**
 * iOS writes into `tmp/`. Android writes `CameraX*` into the cache directory and renames it to
 * `VisionCamera_*`; a failed write leaves both.
 */
export function isCaptureFile(uri: string): boolean {
    return /\/(tmp\/|VisionCamera_|CameraX)[^/]+\.jpe?g$/.test(uri);
}
