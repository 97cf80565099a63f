import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { I18nProvider } from '@/hooks/use-i18n';
import { openSession, pass } from '@/lib/camera/__tests__/session-rig';
import { ExposureSlider } from '@/lib/camera/components/exposure-slider';
import { ZoomPill } from '@/lib/camera/components/zoom-pill';
import { CameraSessionProvider } from '@/lib/camera/hooks/use-camera-session';
import { createTranslator } from '@/locales/translator';

jest.mock('expo-localization', () => ({ useLocales: () => [{ decimalSeparator: '.' }] }));
jest.useFakeTimers();

async function mountControls() {
    const { session, start } = await openSession();
    const lens = start();
    render(
        <I18nProvider value={{ t: createTranslator('en') }}>
            <CameraSessionProvider value={session}>
                <ZoomPill />
                <ExposureSlider />
            </CameraSessionProvider>
        </I18nProvider>
    );
    return lens;
}

/** Swipes up or down on a control, and gives what the screen reader then says. */
async function adjust(name, actionName, times) {
    const control = () => screen.getByRole('adjustable', { name });
    for (let swipe = 0; swipe < times; swipe++) {
        fireEvent(control(), 'accessibilityAction', { nativeEvent: { actionName } });
        await act(() => pass());
    }
    const { props } = control();
    return props['aria-valuetext'] ?? props.accessibilityValue.text;
}

test('a screen reader steps the zoom through the camera’s range', async () => {
    const lens = await mountControls();
    expect(await adjust('Zoom', 'increment', 2)).toBe('2.0×');
    expect(await adjust('Zoom', 'increment', 9)).toBe('8.0×');
    expect(lens.setZoom).toHaveBeenLastCalledWith(8);
    expect(await adjust('Zoom', 'decrement', 9)).toBe('1.0×');
});

test('a screen reader steps the exposure by half an EV', async () => {
    const lens = await mountControls();
    expect(await adjust('Brightness', 'increment', 1)).toBe('+0.5 EV');
    expect(lens.setBias).toHaveBeenLastCalledWith(0.5);
    expect(await adjust('Brightness', 'decrement', 9)).toBe('−2.0 EV');
});

test('the zoom control has the borderRadius that makes it a Gesture Handler target on Android', async () => {
    await mountControls();
    const { style } = screen.getByRole('adjustable', { name: 'Zoom' }).props;
    expect(StyleSheet.flatten(style).borderRadius).toBeGreaterThan(0);
});
