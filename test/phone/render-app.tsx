import { execFileSync } from 'node:child_process';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/app';
import { DevicePager } from '@/device/pager';
import { createFakeEngine } from '@/test/fakes/fake-engine';
import { createFakeThumbnailer } from '@/test/fakes/test-catalog';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
/** Longer than any transition or debounce on the way to a screen. */
const TRANSITION_MS = 1000;

// NATIVEWIND_OS selects NativeWind's native Tailwind preset, as its Metro plugin does.
const nativeCss = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } }
);

/** Mounts the whole app on `files`, with native components and styles. Requires fake timers. */
export async function renderApp(files, settings = { onboardingSeen: true }) {
    setupAllComponents();
    registerCSS(nativeCss, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
    await AsyncStorage.setItem('settings', JSON.stringify(settings));
    render(<App services={createServices(files)} />);
    await flushUpdates();
}

export async function pressButton(name) {
    fireEvent.press(screen.getAllByRole('button', { name })[0]);
    await flushUpdates();
}

/** Runs pending timers, and emits the layout events that a native renderer would. */
async function flushUpdates() {
    await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
    const views = findHostElements((props) => props.onLayout);
    await act(async () => {
        for (const { props } of views)
            props.onLayout({ nativeEvent: { layout: FRAME }, persist() {} });
        await jest.advanceTimersByTimeAsync(TRANSITION_MS);
    });
}

export function findHostElements(predicate) {
    return screen.root.findAll(({ type, props }) => typeof type === 'string' && predicate(props));
}

function createServices(files) {
    const getPermission = async () => ({ status: 'granted', canAskAgain: true });
    return {
        files,
        thumbnailer: createFakeThumbnailer(files),
        faceEngine: createFakeEngine(files),
        camera: {
            checkPermission: getPermission,
            requestPermission: getPermission,
            listFacings: async () => ['back', 'front'],
            isCaptureFile: () => false,
            Preview: () => null,
        },
        openSystemSettings: jest.fn(),
        shareSheet: { open: jest.fn() },
        photoLibrary: { requestAddAccess: jest.fn(), add: jest.fn() },
        watchConnectivity: () => jest.fn(),
        Pager: DevicePager,
        SheetTextInput: BottomSheetTextInput,
        SafeArea: ({ children }) => (
            <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
                {children}
            </SafeAreaProvider>
        ),
    };
}
