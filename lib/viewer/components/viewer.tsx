import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { PhotoEntry } from '@/lib/catalog/records';
import { DiscardDialog } from '@/lib/tagging/components/discard-dialog';
import { useFaceDraft } from '../hooks/use-face-draft';
import type { usePageWindow } from '../hooks/use-page-window';
import { usePager } from '../hooks/use-pager';
import { useSize } from '../hooks/use-size';
import { DragToClose } from './drag-to-close';
import { DRAWN_DISTANCE, PhotoPage, type Scene } from './photo-page';
import { ViewerFooter } from './viewer-footer';
import { ViewerHeader } from './viewer-header';

interface Props {
    paging: ReturnType<typeof usePageWindow>;
    /** The photo on screen. */
    entry: PhotoEntry;
    startsWithFaces: boolean;
}

export function Viewer({ paging, entry, startsWithFaces }: Props) {
    const Pager = usePager();
    const navigation = useNavigation();
    const [size, onLayout] = useSize();
    const [header, onHeaderLayout] = useSize();
    const [footer, onFooterLayout] = useSize();
    const [zoom, setZoom] = useState(1);
    const [showsFaces, setShowsFaces] = useState(startsWithFaces);
    const [hidesBars, setHidesBars] = useState(false);
    const draft = useFaceDraft(entry);
    /** What she was about to do when unsaved names held it up. */
    const [heldUp, setHeldUp] = useState<{ proceed?(): void }>();

    // A new pager's pages start zoomed out.
    useEffect(() => setZoom(1), [paging.edition]);

    usePreventRemove(draft.hasChanges, ({ data }) =>
        setHeldUp({ proceed: () => navigation.dispatch(data.action) })
    );

    function toggleFaces() {
        if (draft.hasChanges) setHeldUp({ proceed: () => setShowsFaces(false) });
        else setShowsFaces(!showsFaces);
    }

    const stage = {
        left: 0,
        top: header.height,
        width: size.width,
        height: size.height - header.height - footer.height,
    };
    const scene: Scene = {
        size,
        faces: showsFaces ? { stage, draft } : undefined,
        zoom,
        onZoom: setZoom,
        onTap: () => setHidesBars((hides) => !hides),
    };
    const isSwipeEnabled = zoom === 1 && !draft.hasChanges;
    const bars = { display: hidesBars && !showsFaces ? 'none' : 'flex' } as const;

    return (
        <View className="flex-1 justify-between" onLayout={onLayout}>
            {size.width > 0 && (
                <DragToClose enabled={isSwipeEnabled} onClose={() => navigation.goBack()}>
                    <Pager
                        key={paging.edition}
                        pages={paging.photoIds.map((photoId, page) => {
                            const distance = Math.abs(page - paging.index);
                            return (
                                distance <= DRAWN_DISTANCE && (
                                    <PhotoPage
                                        key={photoId}
                                        photoId={photoId}
                                        distance={distance}
                                        scene={scene}
                                    />
                                )
                            );
                        })}
                        initialPage={paging.index}
                        swipeEnabled={isSwipeEnabled}
                        onSelect={paging.select}
                        onSettle={paging.settle}
                    />
                </DragToClose>
            )}
            <View className="bg-black/70" style={bars} onLayout={onHeaderLayout}>
                <ViewerHeader
                    takenAt={entry.photo.takenAt}
                    showsFaces={showsFaces}
                    onToggleFaces={toggleFaces}
                />
            </View>
            <View className="bg-black/70" style={bars} onLayout={onFooterLayout}>
                <ViewerFooter
                    entry={entry}
                    draft={draft}
                    showsFaces={showsFaces}
                    onShowFaces={toggleFaces}
                    onCancel={() => setHeldUp({})}
                />
            </View>
            {heldUp && (
                <DiscardDialog
                    onKeep={() => setHeldUp(undefined)}
                    onDiscard={() => {
                        setHeldUp(undefined);
                        draft.discard();
                        heldUp.proceed?.();
                    }}
                />
            )}
        </View>
    );
}
