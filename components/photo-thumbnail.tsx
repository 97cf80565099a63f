import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { useCatalog, useCatalogValue } from '@/hooks/use-catalog';
import { useColors } from '@/theme/use-colors';
import { PrivateImage } from './private-image';

/** Fills its parent. */
export function PhotoThumbnail({ photoId }: { photoId: string }) {
    const catalog = useCatalog();
    const uri = useCatalogValue((reader) => reader.thumbnailUri(photoId));
    if (uri === undefined) return <MissingThumbnail />;
    return (
        <PrivateImage
            uri={uri}
            style={StyleSheet.absoluteFill}
            onError={() => catalog.rebuildThumbnail(photoId)}
        />
    );
}

function MissingThumbnail() {
    const { muted } = useColors();
    return (
        <View className="absolute inset-0 items-center justify-center bg-fill">
            <ImageIcon size={20} strokeWidth={1.5} color={muted} aria-hidden />
        </View>
    );
}
