import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useCameraState } from '../hooks/use-camera-session';

export function LowStorageBanner() {
    const { t } = useI18n();
    const isShown = useCameraState((state) => state.isStorageLow);
    if (!isShown) return null;
    return (
        <View
            accessible
            role="alert"
            pointerEvents="none"
            className="shrink flex-row items-center gap-1.5 rounded-2xl bg-highlight px-3 py-1.5"
        >
            <TriangleAlert size={16} color="black" aria-hidden />
            <Text
                variant="footnote"
                maxFontSizeMultiplier={1.5}
                className="shrink font-semibold text-black"
            >
                {t('camera.lowStorage')}
            </Text>
        </View>
    );
}
