import { render } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import { Platform } from 'react-native';
import * as VisionCamera from 'react-native-vision-camera';
import { deviceCamera } from '../camera';

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
    Camera: jest.fn(),
    getDefaultCameraDevice: jest.fn(),
    useCameraDevice: jest.fn(),
    usePhotoOutput: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

function mountPreview() {
    // Android's device reports a zoom range of zero until its session runs.
    const device = {
        minZoom: 0,
        maxZoom: 0,
        minExposureBias: -8,
        maxExposureBias: 6,
        hasFlash: true,
    };
    const output = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/app/tmp/1.jpeg' })) };
    const controller = {
        isConnected: true,
        minZoom: 0.6,
        maxZoom: 10,
        setZoom: jest.fn(),
        setExposureBias: jest.fn(),
    };
    const view = { controller, focusTo: jest.fn() };
    const events = {
        onStarted: jest.fn(),
        onStopped: jest.fn(),
        onFailed: jest.fn(),
        onTurned: jest.fn(),
    };
    VisionCamera.useCameraDevice.mockReturnValue(device);
    VisionCamera.usePhotoOutput.mockReturnValue(output);
    render(<deviceCamera.Preview facing="front" isActive {...events} />);
    const [props] = VisionCamera.Camera.mock.lastCall;

    function start() {
        props.ref.current = view;
        props.onStarted();
        return events.onStarted.mock.lastCall[0];
    }
    return { device, output, controller, view, events, props, start };
}

test('the permission is expo-camera’s, and checking it never prompts', async () => {
    const denied = { status: 'denied', canAskAgain: true };
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(denied);
    expect(await deviceCamera.checkPermission()).toBe(denied);
    expect(ExpoCamera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await deviceCamera.requestPermission();
    expect(ExpoCamera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([[['back', 'front']], [['front']], [[]]])(
    'a phone with %j lists them',
    async (present) => {
        VisionCamera.getDefaultCameraDevice.mockImplementation(async (position) =>
            present.includes(position) ? { position } : undefined
        );
        expect(await deviceCamera.listFacings()).toEqual(present);
    }
);

test('it opens the main lens for JPEGs, and leaves zoom and exposure to the controller', () => {
    const { props, device, output } = mountPreview();
    expect(VisionCamera.useCameraDevice).toHaveBeenLastCalledWith('front');
    expect(VisionCamera.usePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg' });
    expect(props).toMatchObject({ device, outputs: [output], isActive: true });
    expect(props).not.toHaveProperty('zoom');
    expect(props).not.toHaveProperty('exposure');
});

test('it mounts no camera until the device list has loaded', () => {
    render(<deviceCamera.Preview facing="back" isActive />);
    expect(VisionCamera.Camera).not.toHaveBeenCalled();
});

test('the lens has the running zoom range, and the bias in this platform’s unit', () => {
    expect(mountPreview().start()).toMatchObject({
        zoomRange: { min: 0.6, max: 10 },
        biasRange: { min: -8, max: 6, unit: { ios: 'ev', android: 'steps' }[Platform.OS] },
        hasFlash: true,
    });
});

test('native methods are called on their own objects, as they must be', () => {
    const { start, controller, view } = mountPreview();
    const { setZoom, setBias, focusAt } = start();
    setZoom(2.5);
    setBias(-3);
    focusAt({ x: 10, y: 20 });
    expect(controller.setZoom.mock).toMatchObject({ calls: [[2.5]], contexts: [controller] });
    expect(controller.setExposureBias.mock).toMatchObject({
        calls: [[-3]],
        contexts: [controller],
    });
    expect(view.focusTo.mock.calls).toEqual([[{ x: 10, y: 20 }]]);
});

test.each([
    [true, 'on'],
    [false, 'off'],
])('a capture with flash %s passes no location and gives a file URI', async (flash, flashMode) => {
    const { start, output } = mountPreview();
    expect(await start().capture({ flash })).toBe('file:///app/tmp/1.jpeg');
    expect(output.capturePhotoToFile.mock.calls).toEqual([[{ flashMode }, {}]]);
});

test('an interruption is a stop and a start; errors and turns are passed on', () => {
    const { start, props, events } = mountPreview();
    props.onInterruptionEnded();
    expect(events.onStarted).not.toHaveBeenCalled();
    start();
    props.onInterruptionStarted('video-device-in-use-by-another-client');
    props.onInterruptionEnded();
    props.onStopped();
    props.onError(new Error('Media services were reset'));
    props.onUIRotationChanged(-90);
    expect(events.onStarted).toHaveBeenCalledTimes(2);
    expect(events.onStopped).toHaveBeenCalledTimes(2);
    expect(events.onFailed).toHaveBeenCalledTimes(1);
    expect(events.onTurned).toHaveBeenCalledWith(-90);
});

test('the end of an interruption is no start while the camera is still closed', () => {
    const { props, view, controller, events } = mountPreview();
    props.ref.current = view;
    controller.isConnected = false;
    props.onInterruptionEnded();
    expect(events.onStarted).not.toHaveBeenCalled();
});

test.each([
    ['file:///private/var/mobile/Containers/Data/Application/A1/tmp/B2.jpeg', true],
    ['file:///data/user/0/app.cubbyroll/cache/VisionCamera_123.jpg', true],
    ['file:///data/user/0/app.cubbyroll/cache/CameraX0b1c-4d.jpg', true],
    ['file:///data/user/0/app.cubbyroll/cache/ImageManipulator/c3.jpg', false],
    [
        'file:///var/mobile/Containers/Data/Application/A1/Library/Caches/ImageManipulator/D4.jpg',
        false,
    ],
])('%s is the camera’s: %s', (uri, expected) => {
    expect(deviceCamera.isCaptureFile(uri)).toBe(expected);
});
