import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import type { DaySection, PhotoFilter } from '@/lib/catalog/catalog';
import { updateSettings, useSettings } from '@/stores/settings';
import { useDensityPinch } from '../hooks/use-density-pinch';
import { useDragGestures } from '../hooks/use-drag-gestures';
import { useSelectionStore } from '../hooks/use-selection';
import { type DensityStep, firstRowKeepingPlace, stepColumns } from '../utils/density';
import type { GridView, ViewPoint } from '../utils/drag-selection';
import { layOutGrid } from '../utils/grid-layout';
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
    const [start, setStart] = useState({ pinches: 0, row: 0 });

    const changeDensity = useCallback(
        (step: DensityStep, focus?: ViewPoint) => {
            const gridColumns = stepColumns(columns, step);
            if (gridColumns === undefined) return;
            if (focus && view.current) {
                const next = layOutGrid(sections, { ...layout, columns: gridColumns });
                const row = firstRowKeepingPlace(layout, next, view.current.toGrid(focus), focus.y);
                setStart(({ pinches }) => ({ pinches: pinches + 1, row }));
            }
            attemptSave(updateSettings({ gridColumns }));
        },
        [attemptSave, columns, layout, sections]
    );

    const pinch = useDensityPinch(changeDensity);
    const { gestures: drags, isPartOfDrag } = useDragGestures(view);
    const gesture = useMemo(() => Gesture.Race(pinch.gesture, ...drags), [pinch.gesture, drags]);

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
                <Animated.View style={[StyleSheet.absoluteFill, pinch.style]}>
                    <GridRows
                        key={start.pinches}
                        ref={view}
                        layout={layout}
                        firstRow={start.row}
                        height={frame.height}
                        coveredHeight={coveredHeight}
                        canScroll={!pinch.isPinching}
                        onPressPhoto={pressPhoto}
                    >
                        {header}
                        <GridSummary filter={filter} columns={columns} onStep={changeDensity} />
                    </GridRows>
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
