import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { classes } from '@/utils/classes';
import { useSelection, useSelectionStore } from '../hooks/use-selection';
import { SelectionTick } from './selection-tick';

interface Props {
    photoId: string;
    /** The capture day, formatted. */
    date: string;
    isCompact: boolean;
    onPress(photoId: string): void;
}

export const PhotoCell = memo(function PhotoCell({ photoId, date, isCompact, onPress }: Props) {
    const { t, formatTime } = useI18n();
    const entry = useCatalogValue((catalog) => catalog.entry(photoId));
    const names = useCatalogValue((catalog) =>
        (entry?.tags ?? []).flatMap(({ childId }) => catalog.child(childId)?.name ?? []).join(', ')
    );
    if (!entry) return <View className="flex-1" />;

    const time = formatTime(entry.photo.takenAt);
    const labelKey = names ? 'library.taggedPhoto' : 'library.untaggedPhoto';
    return (
        <SelectableCell
            photoId={photoId}
            label={t(labelKey, { date, time, names })}
            isCompact={isCompact}
            onPress={onPress}
        >
            <PhotoThumbnail photoId={photoId} />
            {entry.tags.length > 0 && <TagMark count={entry.tags.length} isCompact={isCompact} />}
        </SelectableCell>
    );
});

interface SelectableCellProps extends Omit<Props, 'date'> {
    label: string;
    children: ReactNode;
}

/** Owns the selection subscription, so that a change of selection does not render `children`. */
function SelectableCell({ photoId, label, isCompact, onPress, children }: SelectableCellProps) {
    const { t } = useI18n();
    const selection = useSelectionStore();
    const isSelected = useSelection(({ photoIds }) => photoIds.has(photoId));
    return (
        <Pressable
            role="button"
            aria-label={label}
            testID={`photo-${photoId}`}
            aria-pressed={isSelected || undefined}
            accessibilityState={{ selected: isSelected }}
            accessibilityActions={[{ name: 'longpress', label: t('library.select') }]}
            onAccessibilityAction={() => selection.getState().mark([photoId], true)}
            className="flex-1 bg-fill active:opacity-70"
            onPress={() => onPress(photoId)}
        >
            <View className="pointer-events-none absolute inset-0">
                {children}
                {isSelected && <SelectionOverlay isCompact={isCompact} />}
            </View>
        </Pressable>
    );
}

function SelectionOverlay({ isCompact }: { isCompact: boolean }) {
    return (
        <View
            className={classes('absolute inset-0 items-end bg-white/30', isCompact ? 'p-1' : 'p-2')}
        >
            <SelectionTick isTicked size={isCompact ? 18 : 24} overPhoto />
        </View>
    );
}

function TagMark({ count, isCompact }: { count: number; isCompact: boolean }) {
    if (isCompact) {
        return (
            <View className="absolute bottom-0.5 left-0.5 z-10 rounded-full bg-black/60 p-1">
                <Tag size={10} strokeWidth={2.5} color="white" aria-hidden />
            </View>
        );
    }
    return (
        <View
            aria-hidden
            className="absolute bottom-1.5 left-1.5 z-10 h-5 flex-row items-center gap-1 rounded-full bg-black/60 px-1.5"
        >
            <Tag size={11} strokeWidth={2.5} color="white" />
            <Text variant="caption" tone="white" allowFontScaling={false} className="font-semibold">
                {count}
            </Text>
        </View>
    );
}
