import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { ActivityIndicator, type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import { useColors } from '@/theme/use-colors';
import { SelectionProvider } from '../hooks/use-selection';
import { useSelectionWithin } from '../hooks/use-selection-within';
import { SelectionToolbar } from './selection-toolbar';
import { TouchGrid } from './touch-grid';

interface Props {
    filter: PhotoFilter;
    /** Stays above the grid. A `GridTopBar` in it offers to end the selection. */
    topBar?: ReactNode;
    /** Scrolls with the photos. */
    header?: ReactNode;
    empty: ReactNode;
    /** Opens the Viewer with the photo's faces showing. */
    showFaces?: boolean;
}

/** A filter's photos by day, with selection and its toolbar. It runs to the screen's bottom edge. */
export function PhotoGrid({ filter, topBar, header, empty, showFaces }: Props) {
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const sections = useCatalogValue((catalog) => catalog.sections(filter));
    const selection = useSelectionWithin(filter);
    const isSelecting = useStore(selection, ({ isActive }) => isActive);
    const [frame, setFrame] = useState<LayoutRectangle>();
    // Kept once the toolbar has gone, so that the end of the grid does not jump down.
    const [toolbarHeight, setToolbarHeight] = useState(0);

    const openViewer = useCallback(
        (photoId: string) => navigation.navigate('Viewer', { photoId, filter, showFaces }),
        [navigation, filter, showFaces]
    );

    return (
        <SelectionProvider value={selection}>
            {topBar}
            <View
                className="flex-1 overflow-hidden"
                onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
            >
                {sections.length === 0 && (
                    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
                        {header}
                        <OnceLoaded>{empty}</OnceLoaded>
                    </ScrollView>
                )}
                {sections.length > 0 && frame && (
                    <TouchGrid
                        key={filter}
                        filter={filter}
                        sections={sections}
                        header={header}
                        frame={frame}
                        coveredHeight={Math.max(bottom, toolbarHeight)}
                        onOpen={openViewer}
                    />
                )}
                {isSelecting && <SelectionToolbar onHeight={setToolbarHeight} />}
            </View>
        </SelectionProvider>
    );
}

/** Older days may yet bring photos, so a filter is not called empty before they have loaded. */
function OnceLoaded({ children }: { children: ReactNode }) {
    const { t } = useI18n();
    const { muted } = useColors();
    const isLoading = useCatalogValue((catalog) => catalog.status() === 'loading');
    if (!isLoading) return children;
    return (
        <View className="grow justify-center p-8">
            <ActivityIndicator size="large" color={muted} aria-label={t('common.loading')} />
        </View>
    );
}
