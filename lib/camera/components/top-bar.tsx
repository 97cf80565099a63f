import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { useI18n } from '@/hooks/use-i18n';
import { useCameraSession, useCameraState } from '../hooks/use-camera-session';
import { TOP_BAR_HEIGHT } from '../utils/camera-layout';
import { LowStorageBanner } from './low-storage-banner';
import { Upright } from './upright';

/** Shows as a circle both over the preview and over the black above it. */
const CIRCLE = 'bg-neutral-800/80';

export function TopBar() {
    const { t } = useI18n();
    const navigation = useNavigation();
    const { toggleFlash } = useCameraSession();
    const hasFlash = useCameraState((state) => state.hasFlash && !state.isUnavailable);
    const isFlashOn = useCameraState((state) => state.isFlashOn);
    return (
        <View
            pointerEvents="box-none"
            className="flex-row items-center justify-between gap-2 px-2"
            style={{ minHeight: TOP_BAR_HEIGHT }}
        >
            <Upright>
                {hasFlash && (
                    <IconButton
                        role="switch"
                        aria-checked={isFlashOn}
                        icon={isFlashOn ? Zap : ZapOff}
                        label={t('camera.flash')}
                        color={isFlashOn ? 'black' : 'white'}
                        className={isFlashOn ? 'bg-highlight' : CIRCLE}
                        onPress={toggleFlash}
                    />
                )}
            </Upright>
            <LowStorageBanner />
            <Upright>
                <IconButton
                    icon={LayoutGrid}
                    label={t('camera.library')}
                    color="white"
                    className={CIRCLE}
                    onPress={() => navigation.navigate('Library')}
                />
            </Upright>
        </View>
    );
}
