import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, type Ref, useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useToday } from '../hooks/use-today';
import type { GridView } from '../utils/drag-selection';
import { type DayBlock, type GridLayout, topOfRow } from '../utils/grid-layout';
import { DayHeading } from './day-heading';
import { PhotoRow } from './photo-row';

interface Props {
    ref: Ref<GridView>;
    layout: GridLayout;
    /** Shown at the top when the list mounts. */
    firstRow: number;
    height: number;
    coveredHeight: number;
    canScroll: boolean;
    onPressPhoto(photoId: string): void;
    /** Scrolls above the rows. */
    children: ReactNode;
}

export function GridRows({
    ref,
    layout,
    firstRow,
    height,
    coveredHeight,
    canScroll,
    onPressPhoto,
    children,
}: Props) {
    const today = useToday();
    const list = useRef<FlashListRef<DayBlock>>(null);

    useImperativeHandle(ref, () => ({
        layout,
        visibleHeight: height - coveredHeight,
        toGrid: ({ x, y }) => ({ x, y: y + (list.current ? viewTop(list.current, layout) : 0) }),
        scrollBy(distance) {
            const offset = (list.current?.getAbsoluteLastScrollOffset() ?? 0) + distance;
            list.current?.scrollToOffset({ offset, animated: false });
        },
    }));

    const dayOfEachRow = useMemo(() => {
        const rows = new Array<DayBlock>(layout.rowCount);
        for (const day of layout.days) rows.fill(day, day.firstRow, day.firstRow + day.rowCount);
        return rows;
    }, [layout]);

    const { columns, rowHeight } = layout;
    const renderRow = useCallback<ListRenderItem<DayBlock>>(
        ({ item: day, index }) =>
            index === day.firstRow ? (
                <DayHeading section={day.section} today={today} />
            ) : (
                <PhotoRow
                    section={day.section}
                    start={(index - day.firstRow - 1) * columns}
                    columns={columns}
                    height={rowHeight}
                    onPressPhoto={onPressPhoto}
                />
            ),
        [columns, onPressPhoto, rowHeight, today]
    );

    return (
        <FlashList
            ref={list}
            data={dayOfEachRow}
            renderItem={renderRow}
            keyExtractor={(day, row) => `${day.section.day}/${row - day.firstRow}`}
            getItemType={(day, row) => (row === day.firstRow ? 'heading' : 'photos')}
            initialScrollIndex={firstRow > 0 ? firstRow : undefined}
            scrollEnabled={canScroll}
            ListHeaderComponent={<View>{children}</View>}
            contentContainerStyle={{ paddingBottom: coveredHeight }}
        />
    );
}

/** The list only estimates the rows that it has not drawn, so count from one that is in view. */
function viewTop(list: FlashListRef<DayBlock>, layout: GridLayout): number {
    const row = Math.max(0, list.getFirstVisibleIndex());
    const drift = (list.getLayout(row)?.y ?? 0) - topOfRow(layout, row);
    return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - drift;
}
