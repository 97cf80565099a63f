import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/use-colors';
import type { Point, Size } from '@/utils/geometry';
import type { FaceName } from '../utils/face-names';
import { centreOf, fitInto, pointFacing, type Rect, rectOfFace } from '../utils/geometry';
import { placeLabels } from '../utils/place-labels';
import { FaceLabel } from './face-label';

interface Props {
    names: readonly FaceName[];
    photo: Size;
    /** The part of the page that the photo is fitted into. Labels may use all of it. */
    stage: Rect;
    /** How far the page is zoomed in. */
    zoom: number;
    onPress(name: FaceName): void;
}

/**
 * An outline on each face, joined to its label. They are laid out at the zoomed size and shrunk
 * by as much, so zooming in gives them more room and leaves their size alone.
 */
export function FaceMarks({ names, photo, stage, zoom, onPress }: Props) {
    const { action, highlight } = useColors();
    const [labelSizes, setLabelSizes] = useState<ReadonlyMap<string, Size>>(new Map());
    const [width, height] = [stage.width * zoom, stage.height * zoom];
    const marks = useMemo(
        () => layOut({ left: 0, top: 0, width, height }, photo, names, labelSizes),
        [width, height, photo, names, labelSizes]
    );
    const colorOf = ({ childId, suggestedChildId }: FaceName) =>
        childId ? action : suggestedChildId ? highlight : 'white';
    const { x, y } = centreOf(stage);

    function noteSize(faceId: string, size: Size) {
        // A screen that is hidden measures as nothing.
        if (size.height > 0) setLabelSizes((sizes) => new Map(sizes).set(faceId, size));
    }

    return (
        <View
            className="absolute"
            style={{
                left: x - width / 2,
                top: y - height / 2,
                width,
                height,
                transform: [{ scale: 1 / zoom }],
                opacity: names.every(({ face }) => labelSizes.has(face.id)) ? 1 : 0,
            }}
        >
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {marks.map(({ name, face, label }) => (
                    <Leader
                        key={name.face.id}
                        from={pointFacing(face, label)}
                        to={centreOf(label)}
                        color={colorOf(name)}
                    />
                ))}
                {/* The smallest on top, so that a face in front of another can be tapped. */}
                {[...marks]
                    .sort((a, b) => b.face.width - a.face.width)
                    .map(({ name, face }) => (
                        <Pressable
                            key={name.face.id}
                            tabIndex={-1}
                            className="absolute rounded-lg border-2 active:opacity-70"
                            style={[face, styles.rim, { borderColor: colorOf(name) }]}
                            onPress={() => onPress(name)}
                        />
                    ))}
            </View>
            {marks.map(({ name, label }, index) => (
                <FaceLabel
                    key={name.face.id}
                    faceName={name}
                    number={index + 1}
                    // Moved by a transform, since `left` would change how its text wraps.
                    style={{ transform: [{ translateX: label.left }, { translateY: label.top }] }}
                    onLayout={({ nativeEvent }) => noteSize(name.face.id, nativeEvent.layout)}
                    onPress={() => onPress(name)}
                />
            ))}
        </View>
    );
}

/** Points; what a label is taken to be until it has been measured. */
const SMALLEST_LABEL = { width: 44, height: 44 };

function layOut(
    area: Rect,
    photo: Size,
    names: readonly FaceName[],
    labelSizes: ReadonlyMap<string, Size>
) {
    const photoRect = fitInto(area, photo);
    return placeLabels(
        area,
        names.map((name) => ({
            name,
            face: rectOfFace(photoRect, name.face.box),
            label: labelSizes.get(name.face.id) ?? SMALLEST_LABEL,
        }))
    );
}

function Leader({ from, to, color }: { from: Point; to: Point; color: string }) {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    return (
        <View
            className="absolute h-0.5"
            style={[
                styles.rim,
                {
                    left: (from.x + to.x - length) / 2,
                    top: (from.y + to.y) / 2 - 1,
                    width: length,
                    backgroundColor: color,
                    transform: [
                        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(4)}rad` },
                    ],
                },
            ]}
        />
    );
}

/** Keeps a white or yellow line visible on a bright photo. */
const styles = StyleSheet.create({
    rim: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: 'rgba(0, 0, 0, 0.4)' },
});
