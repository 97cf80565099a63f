import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Button } from '@/components/button';
import { useI18n } from '@/hooks/use-i18n';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import type { Obstacle } from '../utils/camera-access';
import { CameraNotice } from './camera-notice';

const ASKING = { icon: CameraIcon, text: 'ask', action: 'camera.ask.action' } as const;

const NOTICES = {
    notAsked: ASKING,
    declined: ASKING,
    denied: { icon: CameraOff, text: 'denied', action: 'common.openSettings' },
    noCamera: { icon: CameraOff, text: 'noCamera', action: 'camera.tryAgain' },
} as const;

export function AccessNotice({ obstacle, onAsk }: { obstacle: Obstacle; onAsk(): void }) {
    const { t } = useI18n();
    const navigation = useNavigation();
    const openSystemSettings = useOpenSystemSettings();
    const { icon, text, action } = NOTICES[obstacle];
    return (
        <CameraNotice
            icon={icon}
            title={t(`camera.${text}.title`)}
            message={t(`camera.${text}.message`)}
        >
            <Button
                size="wide"
                label={t(action)}
                onPress={() => (obstacle === 'denied' ? openSystemSettings() : onAsk())}
            />
            <Button
                size="wide"
                fill="onBlack"
                icon={LayoutGrid}
                label={t('camera.library')}
                onPress={() => navigation.navigate('Library')}
            />
        </CameraNotice>
    );
}
