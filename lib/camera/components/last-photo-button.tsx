import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { classes } from '@/utils/classes';
import { useCameraState } from '../hooks/use-camera-session';

export function LastPhotoButton() {
    const { t } = useI18n();
    const navigation = useNavigation();
    const photoId = useCatalogValue((catalog) => catalog.newest('all')?.photo.id);
    const hasThumbnail = useCatalogValue(
        (catalog) => photoId !== undefined && catalog.thumbnailUri(photoId) !== undefined
    );
    const isShooting = useCameraState((state) => state.isShooting);
    return (
        <Pressable
            role="button"
            aria-label={t('camera.lastPhoto')}
            aria-busy={isShooting}
            disabled={photoId === undefined}
            className={classes(
                'h-14 w-14 items-center justify-center overflow-hidden rounded-xl bg-neutral-800/80 active:opacity-70',
                photoId === undefined && 'opacity-50'
            )}
            onPress={() => photoId && navigation.navigate('Viewer', { photoId, filter: 'all' })}
        >
            {!isShooting && <ImageIcon size={24} color="white" aria-hidden />}
            {photoId !== undefined && hasThumbnail && <PhotoThumbnail photoId={photoId} />}
            {isShooting && (
                <View aria-hidden className="absolute inset-0 justify-center bg-black/40">
                    <ActivityIndicator color="white" />
                </View>
            )}
        </Pressable>
    );
}
