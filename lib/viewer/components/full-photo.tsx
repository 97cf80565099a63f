import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrivateImage } from '@/components/private-image';
import { Text } from '@/components/text';
import { useCatalog, useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Photo } from '@/lib/catalog/records';

/** `screen` is the photo's file decoded to the size of the screen, and `original` all its pixels. */
export type Detail = 'thumbnail' | 'screen' | 'original';

/** Fills its parent. The thumbnail shows until the photo's file has been decoded over it. */
export function FullPhoto({ photo, detail }: { photo: Photo; detail: Detail }) {
    const { t, formatDay, formatTime } = useI18n();
    const catalog = useCatalog();
    const thumbnailUri = useCatalogValue((reader) => reader.thumbnailUri(photo.id));
    const [isMissing, setIsMissing] = useState(false);
    if (isMissing) return <MissingPhoto />;
    return (
        <View
            accessible
            role="img"
            aria-label={t('viewer.photo', {
                day: formatDay(photo.takenAt),
                time: formatTime(photo.takenAt),
            })}
            className="flex-1"
        >
            {thumbnailUri !== undefined && (
                <PrivateImage uri={thumbnailUri} style={StyleSheet.absoluteFill} />
            )}
            {detail !== 'thumbnail' && (
                <PrivateImage
                    uri={catalog.resolve(photo.fileUri)}
                    allowDownscaling={detail === 'screen'}
                    style={StyleSheet.absoluteFill}
                    onError={() => setIsMissing(true)}
                />
            )}
        </View>
    );
}

function MissingPhoto() {
    const { t } = useI18n();
    return (
        <View className="flex-1 items-center justify-center gap-2 bg-neutral-900 px-6">
            <ImageOff size={36} strokeWidth={1.5} color="white" aria-hidden />
            <Text variant="heading" tone="white" className="text-center">
                {t('viewer.missing.title')}
            </Text>
            <Text variant="subhead" className="text-center text-white/70">
                {t('viewer.missing.message')}
            </Text>
        </View>
    );
}
