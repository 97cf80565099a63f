import { memo } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/hooks/use-i18n';
import type { DaySection } from '@/lib/catalog/catalog';
import { PhotoCell } from './photo-cell';

/** Points; below this, full-size marks would hide the photo. */
const COMPACT_BELOW = 88;

interface Props {
    section: DaySection;
    /** The index, within its day, of the row's first photo. */
    start: number;
    columns: number;
    height: number;
    onPressPhoto(photoId: string): void;
}

export const PhotoRow = memo(function PhotoRow({
    section,
    start,
    columns,
    height,
    onPressPhoto,
}: Props) {
    const date = useI18n().formatDay(section.day);
    const cells = [];
    // Keyed by column, so that a recycled row keeps its views.
    for (let column = 0; column < columns; column++) {
        const photoId = section.photoIds[start + column];
        cells.push(
            photoId === undefined ? (
                <View key={column} className="flex-1" />
            ) : (
                <PhotoCell
                    key={column}
                    photoId={photoId}
                    date={date}
                    isCompact={height < COMPACT_BELOW}
                    onPress={onPressPhoto}
                />
            )
        );
    }
    return (
        <View className="flex-row gap-px pb-px" style={{ height }}>
            {cells}
        </View>
    );
});
