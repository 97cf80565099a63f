import CameraOff from 'lucide-react-native/icons/camera-off';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '@/components/button';
import { useI18n } from '@/hooks/use-i18n';
import { useCameraServices } from '../hooks/use-camera-services';
import { useCameraSession, useCameraState } from '../hooks/use-camera-session';
import { useViewfinderGestures } from '../hooks/use-viewfinder-gestures';
import { CameraNotice } from './camera-notice';
import { ExposureSlider } from './exposure-slider';
import { FocusSquare } from './focus-square';
import { ZoomPill } from './zoom-pill';

/** `blink` is how dark the shutter makes the preview, from 0 to 1. */
export function Viewfinder({ blink }: { blink: SharedValue<number> }) {
    const { t } = useI18n();
    const session = useCameraSession();
    const isUnavailable = useCameraState((state) => state.isUnavailable);
    const gestures = useViewfinderGestures();
    const darkness = useAnimatedStyle(() => ({ opacity: blink.get() }));
    return (
        <>
            {/* Stays under the notice, which clears if the camera starts after all. */}
            <LivePreview isHidden={isUnavailable} />
            {isUnavailable ? (
                <View role="alert" className="flex-1 bg-neutral-900">
                    <CameraNotice
                        icon={CameraOff}
                        title={t('camera.unavailable.title')}
                        message={t('camera.unavailable.message')}
                    >
                        <Button
                            size="wide"
                            label={t('camera.tryAgain')}
                            onPress={session.restart}
                        />
                    </CameraNotice>
                </View>
            ) : (
                <>
                    <GestureDetector gesture={gestures}>
                        <View collapsable={false} style={StyleSheet.absoluteFill}>
                            <Animated.View style={[styles.shade, darkness]} />
                            <FocusSquare />
                            <ExposureSlider />
                        </View>
                    </GestureDetector>
                    <ZoomPill />
                </>
            )}
        </>
    );
}

function LivePreview({ isHidden }: { isHidden: boolean }) {
    const { t } = useI18n();
    const { Preview } = useCameraServices().camera;
    const session = useCameraSession();
    const previewKey = useCameraState((state) => state.previewKey);
    const facing = useCameraState((state) => state.facing);
    const isActive = useCameraState((state) => state.isActive);
    const events = useMemo(() => session.eventsFor(previewKey), [session, previewKey]);
    return (
        <View
            accessible={!isHidden}
            aria-hidden={isHidden}
            role="img"
            aria-label={t(`camera.preview.${facing}`)}
            className="absolute inset-0"
        >
            <Preview key={previewKey} facing={facing} isActive={isActive} {...events} />
        </View>
    );
}

const styles = StyleSheet.create({
    shade: { flex: 1, backgroundColor: 'black' },
});
