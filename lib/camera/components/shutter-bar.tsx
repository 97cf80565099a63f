import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { useI18n } from '@/hooks/use-i18n';
import { classes } from '@/utils/classes';
import { useCameraState } from '../hooks/use-camera-session';
import { LastPhotoButton } from './last-photo-button';
import { Upright } from './upright';

interface Props {
    onShoot(): void;
    /** Missing on a phone with one camera. */
    onFlip?(): void;
}

export function ShutterBar({ onShoot, onFlip }: Props) {
    const { t } = useI18n();
    const isUnavailable = useCameraState((state) => state.isUnavailable);
    return (
        <View className="flex-1 flex-row items-center justify-around px-2">
            <Upright>
                <LastPhotoButton />
            </Upright>
            <Pressable
                role="button"
                aria-label={t('camera.takePhoto')}
                disabled={isUnavailable}
                className={classes(
                    'h-20 w-20 rounded-full border-4 border-white/50 p-[3px]',
                    isUnavailable && 'opacity-50'
                )}
                onPress={onShoot}
            >
                {({ pressed }) => (
                    <View
                        className="flex-1 rounded-full bg-white"
                        style={{ transform: [{ scale: pressed ? 0.88 : 1 }] }}
                    />
                )}
            </Pressable>
            <View className="h-14 w-14">
                {onFlip && (
                    <Upright>
                        <IconButton
                            icon={SwitchCamera}
                            label={t('camera.switchCamera')}
                            color="white"
                            className="h-14 w-14 bg-neutral-800/80"
                            onPress={onFlip}
                        />
                    </Upright>
                )}
            </View>
        </View>
    );
}
