import { View } from 'react-native';
import { useCatalogValue } from '@/hooks/use-catalog';
import type { Size } from '@/utils/geometry';
import type { FaceDraft } from '../hooks/use-face-draft';
import { fitInto, type Rect } from '../utils/geometry';
import { FaceMarks } from './face-marks';
import { FullPhoto } from './full-photo';
import { ZoomView } from './zoom-view';

/** What all the pages of the Viewer share. */
export interface Scene {
    size: Size;
    /** While faces are shown: the room between the bars, and the names of the photo on screen. */
    faces?: { stage: Rect; draft: FaceDraft };
    zoom: number;
    onZoom(zoom: number): void;
    onTap(): void;
}

interface Props {
    photoId: string;
    /** Pages from the one on screen. */
    distance: number;
    scene: Scene;
}

/** Pages further from the screen than this are left empty. */
export const DRAWN_DISTANCE = 2;

export function PhotoPage({ photoId, distance, scene: { size, faces, ...scene } }: Props) {
    const photo = useCatalogValue((catalog) => catalog.entry(photoId)?.photo);
    if (!photo) return null;

    const isOnScreen = distance === 0;
    const zoom = isOnScreen ? scene.zoom : 1;
    const { left, top, ...fitted } = fitInto(faces?.stage ?? { left: 0, top: 0, ...size }, photo);
    return (
        <View aria-hidden={!isOnScreen} collapsable={false} className="flex-1 overflow-hidden">
            <ZoomView
                resetKey={isOnScreen ? (faces ? 'faces' : 'photo') : 'away'}
                zoom={zoom}
                onZoom={scene.onZoom}
                // Quick taps on two faces must not count as a double tap.
                onTap={faces ? undefined : scene.onTap}
            >
                {/* Labels may lie beside the photo, so with them the whole page is zoomed. */}
                <View style={faces ? size : fitted}>
                    <View style={[fitted, faces && { left, top }]}>
                        <FullPhoto
                            photo={photo}
                            detail={zoom > 1 ? 'original' : distance <= 1 ? 'screen' : 'thumbnail'}
                        />
                    </View>
                    {faces && isOnScreen && (
                        <FaceMarks
                            names={faces.draft.names}
                            photo={photo}
                            stage={faces.stage}
                            zoom={zoom}
                            onPress={faces.draft.press}
                        />
                    )}
                </View>
            </ZoomView>
        </View>
    );
}
