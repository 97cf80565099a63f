import { type ReactNode, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import type { DaySection, PhotoFilter } from '@/lib/catalog/catalog';
import { updateSettings, useSettings } from '@/stores/settings';
import { useDensityPinch } from '../hooks/use-density-pinch';
import { useDragGestures } from '../hooks/use-drag-gestures';
import { useSelectionStore } from '../hooks/use-selection';
import { type DensityStep, stepColumns } from '../utils/density';
import type { GridView, ViewPoint } from '../utils/drag-selection';
import { layOutGrid, photoNear, rowOfPosition } from '../utils/grid-layout';
import { useHeadingHeight } from './day-heading';
import { GridRows } from './grid-rows';
import { GridSummary } from './grid-summary';

interface Props {
    filter: PhotoFilter;
    /** Never empty. */
    sections: readonly DaySection[];
    header: ReactNode;
    frame: LayoutRectangle;
    /** Points at the bottom that lie under the toolbar or the home bar. */
    coveredHeight: number;
    onOpen(photoId: string): void;
}

/** The rows, and what a tap, a drag and a pinch do to them. */
export function TouchGrid({ filter, sections, header, frame, coveredHeight, onOpen }: Props) {
    const attemptSave = useSaveAttempt();
    const selection = useSelectionStore();
    const columns = useSettings(({ gridColumns }) => gridColumns);
    const headingHeight = useHeadingHeight();
    const layout = useMemo(
        () => layOutGrid(sections, { columns, width: frame.width, headingHeight }),
        [sections, columns, frame.width, headingHeight]
    );
    const view = useRef<GridView>(null);
    /** The photo at a pinch's focal point; set until the new column count is laid out. */
    const pinchAnchor = useRef<{ photoIndex: number; viewY: number }>(undefined);

    const changeDensity = useCallback(
        (step: DensityStep, focus?: ViewPoint) => {
            const gridColumns = stepColumns(columns, step);
            if (gridColumns === undefined) return;
            if (focus && view.current) {
                const { position } = photoNear(view.current.layout, view.current.toGrid(focus));
                pinchAnchor.current = { photoIndex: position, viewY: focus.y };
            }
            attemptSave(updateSettings({ gridColumns }));
        },
        [attemptSave, columns]
    );

    useLayoutEffect(() => {
        if (!pinchAnchor.current) return;
        const { photoIndex, viewY } = pinchAnchor.current;
        pinchAnchor.current = undefined;
        view.current?.scrollToRow(rowOfPosition(layout, photoIndex), viewY - layout.rowHeight / 2);
    }, [layout]);

    const pinch = useDensityPinch(changeDensity);
    const { gestures: drags, isPartOfDrag } = useDragGestures(view);
    // The pinch handles each event last, because its step can unmount the event's target.
    const gesture = useMemo(() => Gesture.Race(...drags, pinch.gesture), [pinch.gesture, drags]);

    const pressPhoto = useCallback(
        (photoId: string) => {
            if (isPartOfDrag()) return;
            const { isActive, toggle } = selection.getState();
            if (isActive) toggle([photoId]);
            else onOpen(photoId);
        },
        [isPartOfDrag, onOpen, selection]
    );

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <GridRows
                    ref={view}
                    layout={layout}
                    height={frame.height}
                    coveredHeight={coveredHeight}
                    canScroll={!pinch.isPinching}
                    onPressPhoto={pressPhoto}
                >
                    {header}
                    <GridSummary filter={filter} columns={columns} onStep={changeDensity} />
                </GridRows>
            </View>
        </GestureDetector>
    );
}
