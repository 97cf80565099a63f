import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/lib/viewer/hooks/use-pager';

/**
 * The native pages are never added, removed or moved; only their content changes. iOS tracks the
 * current page by its index and rebuilds itself when the count changes, while Android follows the
 * view, so after such a change the two would show different photos.
 */
export function DevicePager({ pages, initialPage, swipeEnabled, onSelect, onSettle }: PagerProps) {
    // Both platforms send a last scroll event, with the resting page, right before `idle`.
    // iOS may send `onPageSelected` only afterwards.
    const scrolledTo = useRef(initialPage);
    return (
        <PagerView
            style={StyleSheet.absoluteFill}
            initialPage={initialPage}
            scrollEnabled={swipeEnabled}
            onPageSelected={({ nativeEvent }) => onSelect(nativeEvent.position)}
            onPageScroll={({ nativeEvent }) => {
                scrolledTo.current = nativeEvent.position;
            }}
            onPageScrollStateChanged={({ nativeEvent }) => {
                if (nativeEvent.pageScrollState === 'idle') onSettle(scrolledTo.current);
            }}
        >
            {[...pages.keys()].map((page) => (
                <View key={page}>{pages[page]}</View>
            ))}
        </PagerView>
    );
}
