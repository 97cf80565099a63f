import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useCameraState } from '../hooks/use-camera-session';

export function LowStorageBanner() {
    const { t } = useI18n();
    const isShown = useCameraState((state) => state.isStorageLow && !state.isUnavailable);
    if (!isShown) return null;
    return (
        <View
            accessible
            role="alert"
            pointerEvents="none"
            className="mx-3 mt-2 flex-row items-center gap-2 self-center rounded-2xl bg-highlight px-3 py-2"
        >
            <TriangleAlert size={18} color="black" aria-hidden />
            <Text variant="footnote" className="shrink font-semibold text-black">
                {t('camera.lowStorage')}
            </Text>
        </View>
    );
}
