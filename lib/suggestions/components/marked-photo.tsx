import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { PrivateImage } from '@/components/private-image';
import { Text } from '@/components/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Box, Photo } from '@/lib/catalog/records';

/** Points between the face and its frame, so that the frame hides none of a small face. */
const FRAME_GAP = 6;

/** The whole photo, fitted to the room that it is given, with a frame around one face. */
export function MarkedPhoto({ photo, box }: { photo: Photo; box: Box }) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const [room, setRoom] = useState<LayoutRectangle>();
    const [isMissing, setIsMissing] = useState(false);

    if (isMissing) {
        return (
            <View className="flex-1 items-center justify-center gap-3 px-8">
                <ImageOff size={36} strokeWidth={1.5} color="white" aria-hidden />
                <Text variant="subhead" tone="white" className="text-center">
                    {t('suggestions.photoMissing')}
                </Text>
            </View>
        );
    }

    const scale = room ? Math.min(room.width / photo.width, room.height / photo.height) : 0;
    const width = photo.width * scale;
    const height = photo.height * scale;
    return (
        <View
            className="flex-1 items-center justify-center"
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
            {room && (
                <View
                    accessible
                    role="img"
                    aria-label={t('suggestions.markedPhoto')}
                    style={{ width, height }}
                >
                    <PrivateImage
                        uri={catalog.resolve(photo.fileUri)}
                        style={StyleSheet.absoluteFill}
                        onError={() => setIsMissing(true)}
                    />
                    <View
                        testID="face-frame"
                        className="absolute rounded-xl border border-black/70"
                        style={{
                            left: box.x * width - FRAME_GAP,
                            top: box.y * height - FRAME_GAP,
                            width: box.w * width + 2 * FRAME_GAP,
                            height: box.h * height + 2 * FRAME_GAP,
                        }}
                    >
                        <View className="flex-1 rounded-[11px] border-[3px] border-highlight" />
                    </View>
                </View>
            )}
        </View>
    );
}
