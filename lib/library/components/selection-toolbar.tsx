import { BlurView } from 'expo-blur';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveText } from '@/components/live-text';
import { useI18n } from '@/hooks/use-i18n';
import { PhotoActions } from '@/lib/photo-actions/components/photo-actions';
import { useBackEndsSelection } from '../hooks/use-back-ends-selection';
import { useSelection } from '../hooks/use-selection';

/** Lies over the grid, so that no cell moves when it appears. */
export function SelectionToolbar({ onHeight }: { onHeight(points: number): void }) {
    const { t } = useI18n();
    const { bottom } = useSafeAreaInsets();
    const selected = useSelection((selection) => selection.photoIds);
    const end = useSelection((selection) => selection.end);
    const photoIds = useMemo(() => [...selected], [selected]);
    useBackEndsSelection();
    return (
        <View
            role="toolbar"
            className="absolute inset-x-0 bottom-0"
            onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        >
            <BlurView intensity={60} style={StyleSheet.absoluteFill} />
            {/* Android does not blur here, so its ground is solid. */}
            <View
                className="border-t border-divider bg-surface/85 px-2 pt-2 android:bg-surface"
                style={{ paddingBottom: Math.max(bottom, 4) }}
            >
                <LiveText variant="subhead" className="text-center font-semibold">
                    {t('library.selected', { count: photoIds.length })}
                </LiveText>
                <PhotoActions photoIds={photoIds} tone="surface" onDone={end} />
            </View>
        </View>
    );
}
