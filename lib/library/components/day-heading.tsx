import { memo } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import type { DaySection } from '@/lib/catalog/catalog';
import { clamp } from '@/utils/clamp';
import { useSelection } from '../hooks/use-selection';
import { areAllSelected } from '../stores/selection';
import { dayBefore } from '../utils/day-before';
import { SelectionTick } from './selection-tick';

/** Points. */
const LINE_HEIGHT = 24;
const PADDING = 10;

/** In points. It is worked out, not measured, since every row's place depends on it. */
export function useHeadingHeight(): number {
    const { fontScale } = useWindowDimensions();
    return Math.ceil(LINE_HEIGHT * clamp(fontScale, 1, MAX_FONT_SCALE)) + 2 * PADDING;
}

interface Props {
    section: DaySection;
    /** `YYYY-MM-DD` */
    today: string;
}

/** Names a day, and selects its photos. */
export const DayHeading = memo(function DayHeading({ section: { day, photoIds }, today }: Props) {
    const { t, formatDay } = useI18n();
    const height = useHeadingHeight();
    const isSelected = useSelection((selection) => areAllSelected(selection, photoIds));
    const toggle = useSelection((selection) => selection.toggle);
    const nearDays = { [today]: t('library.today'), [dayBefore(today)]: t('library.yesterday') };
    const title = nearDays[day] ?? formatDay(day);
    return (
        <Pressable
            role="button"
            aria-label={t('library.selectDay', { day: title, count: photoIds.length })}
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            className="flex-row items-center gap-2 px-4 active:opacity-70"
            style={{ height }}
            onPress={() => toggle(photoIds)}
        >
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
                {title}
            </Text>
            <SelectionTick isTicked={isSelected} size={22} />
        </Pressable>
    );
});
