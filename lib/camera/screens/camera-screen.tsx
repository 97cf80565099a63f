import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccessNotice } from '../components/access-notice';
import { LiveCamera } from '../components/live-camera';
import { useCameraAccess } from '../hooks/use-camera-access';

export function CameraScreen() {
    const { top, bottom } = useSafeAreaInsets();
    const { access, ask } = useCameraAccess();
    return (
        <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
            {typeof access === 'string' && <AccessNotice obstacle={access} onAsk={ask} />}
            {typeof access === 'object' && <LiveCamera facings={access} />}
        </View>
    );
}
