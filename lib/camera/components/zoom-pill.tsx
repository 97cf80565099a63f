import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useCameraSession, useCameraState } from '../hooks/use-camera-session';
import { useDecimalMark } from '../hooks/use-decimal-mark';
import { adjustableProps } from '../utils/adjustable-props';
import { zoomLabel } from '../utils/labels';
import { nextZoomStop, roundToTenth } from '../utils/ranges';
import { Upright } from './upright';

/** Two steps double the zoom. */
const SCREEN_READER_STEP = Math.SQRT2;

export function ZoomPill() {
    const { t } = useI18n();
    const { store, setZoom } = useCameraSession();
    const range = useCameraState((state) => state.zoomRange);
    const zoom = useCameraState((state) => roundToTenth(state.zoom));
    const label = zoomLabel(zoom, useDecimalMark());
    return (
        <Pressable
            className="absolute bottom-1 min-h-16 min-w-16 items-center justify-center self-center active:opacity-70"
            style={styles.touchTarget}
            onPress={() => setZoom(nextZoomStop(zoom))}
            {...adjustableProps({
                label: t('camera.zoom'),
                value: zoom,
                range,
                text: label,
                onStep: (direction) =>
                    setZoom(store.getState().zoom * SCREEN_READER_STEP ** direction),
            })}
        >
            <Upright>
                <View className="rounded-full bg-black/60 px-3 py-2">
                    <Text
                        variant="subhead"
                        tone="white"
                        maxFontSizeMultiplier={1.5}
                        className="font-bold"
                        style={{ fontVariant: ['tabular-nums'] }}
                    >
                        {label}
                    </Text>
                </View>
            </Upright>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // On Android, Gesture Handler passes touches through a view that has no background drawable, so
    // a tap on the margin would focus instead. Any `borderRadius` creates that drawable.
    touchTarget: { borderRadius: 8 },
});
