import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, type Ref, useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useToday } from '../hooks/use-today';
import type { GridView } from '../utils/drag-selection';
import { type GridLayout, type GridRow, listRows, topOfRow } from '../utils/grid-layout';
import { DayHeading } from './day-heading';
import { PhotoRow } from './photo-row';

/** A grid at offset 0 stays there when a day is inserted above its first row. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 0 };

interface Props {
    ref: Ref<GridView>;
    layout: GridLayout;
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
    height,
    coveredHeight,
    canScroll,
    onPressPhoto,
    children,
}: Props) {
    const today = useToday();
    const list = useRef<FlashListRef<GridRow>>(null);

    useImperativeHandle(ref, () => ({
        layout,
        visibleHeight: height - coveredHeight,
        toGrid: ({ x, y }) => ({
            x,
            y: y + (list.current ? getViewportTop(list.current, layout) : 0),
        }),
        async scrollToRow(rowIndex, viewY) {
            const target = { index: rowIndex, viewOffset: -viewY, animated: false };
            await list.current?.scrollToIndex(target);
            // Android runs a scroll command before it mounts the same batch's layout, so it clamps
            // the first one to the previous content height.
            await list.current?.scrollToIndex(target);
        },
        scrollBy(distance) {
            const offset = (list.current?.getAbsoluteLastScrollOffset() ?? 0) + distance;
            list.current?.scrollToOffset({ offset, animated: false });
        },
    }));

    const rows = useMemo(() => listRows(layout), [layout]);
    const { columns, rowHeight } = layout;
    const renderRow = useCallback<ListRenderItem<GridRow>>(
        ({ item: row }) =>
            row.type === 'heading' ? (
                <DayHeading section={row.section} today={today} />
            ) : (
                <PhotoRow
                    section={row.section}
                    start={row.startIndex}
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
            data={rows}
            renderItem={renderRow}
            // With `columns` in the key, FlashList's scroll anchoring cannot undo `scrollToRow`.
            keyExtractor={(row) => `${columns}/${row.section.day}/${row.type}/${row.startIndex}`}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            scrollEnabled={canScroll}
            ListHeaderComponent={<View>{children}</View>}
            contentContainerStyle={{ paddingBottom: coveredHeight }}
        />
    );
}

/** The list only estimates the rows that it has not drawn, so count from one that is in view. */
function getViewportTop(list: FlashListRef<GridRow>, layout: GridLayout): number {
    const row = Math.max(0, list.getFirstVisibleIndex());
    const drift = (list.getLayout(row)?.y ?? 0) - topOfRow(layout, row);
    return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - drift;
}
