import Sun from 'lucide-react-native/icons/sun';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useColors } from '@/theme/use-colors';
import { useCameraSession, useCameraState } from '../hooks/use-camera-session';
import { useDecimalMark } from '../hooks/use-decimal-mark';
import { adjustableProps } from '../utils/adjustable-props';
import { exposureLabel } from '../utils/labels';
import { EXPOSURE_LIMIT, roundToTenth } from '../utils/ranges';

/** In points. */
const TRACK_LENGTH = 144;
const SCREEN_READER_STEP_EV = 0.5;

/** At rest only its sun shows: a hint that there is a swipe, and a stop for screen readers. */
export function ExposureSlider() {
    const { t } = useI18n();
    const { highlight } = useColors();
    const session = useCameraSession();
    const range = useCameraState((state) => state.exposureRange);
    const exposure = useCameraState((state) => roundToTenth(state.exposure));
    const isSet = useCameraState((state) => state.exposure !== 0);
    const label = exposureLabel(exposure, useDecimalMark());
    const sunPosition = useSunPosition();
    if (range.min === range.max) return null;

    return (
        <View
            className="absolute right-1 top-1/2 w-11 items-center justify-center"
            style={{ height: TRACK_LENGTH, marginTop: -TRACK_LENGTH / 2 }}
            {...adjustableProps({
                label: t('camera.exposure'),
                value: exposure,
                range,
                text: t('camera.exposureValue', { value: label }),
                onStep: (direction) =>
                    session.setExposure(exposure + direction * SCREEN_READER_STEP_EV),
            })}
        >
            {isSet && (
                <View className="absolute inset-0 items-center justify-center">
                    <View className="absolute h-full w-1 rounded-full border border-black/40 bg-highlight" />
                    <View className="h-1 w-3 rounded-full border border-black/40 bg-highlight" />
                </View>
            )}
            <Animated.View testID="sun" style={[styles.sun, sunPosition]}>
                {isSet && (
                    <View className="absolute right-9 w-20 items-end">
                        <View className="rounded-full bg-black/60 px-2 py-0.5">
                            <Text
                                variant="footnote"
                                maxFontSizeMultiplier={1.5}
                                className="font-semibold text-white"
                                style={styles.digits}
                            >
                                {label}
                            </Text>
                        </View>
                    </View>
                )}
                <View className="h-8 w-8 items-center justify-center rounded-full bg-neutral-800">
                    <Sun size={20} color={isSet ? highlight : 'white'} aria-hidden />
                </View>
            </Animated.View>
        </View>
    );
}

/** Follows her finger without a render. */
function useSunPosition() {
    const { store } = useCameraSession();
    const exposure = useSharedValue(store.getState().exposure);
    useEffect(() => store.subscribe((state) => exposure.set(state.exposure)), [store, exposure]);
    return useAnimatedStyle(() => ({
        transform: [{ translateY: (-exposure.get() / EXPOSURE_LIMIT) * (TRACK_LENGTH / 2) }],
    }));
}

const styles = StyleSheet.create({
    sun: { justifyContent: 'center' },
    digits: { fontVariant: ['tabular-nums'] },
});
