import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PagerProps } from '@/lib/viewer/hooks/use-pager';

/** The share of a page's width that a swipe must cover to turn it. */
const TURNING_SHARE = 0.15;

/** react-native-pager-view has no web build. */
export function BrowserPager({ pages, initialPage, swipeEnabled, onSelect, onSettle }: PagerProps) {
    const [pageCount] = useState(pages.length);
    const width = useSharedValue(1);
    const selected = useSharedValue(initialPage);
    /** In pages. */
    const position = useSharedValue(initialPage);
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: `${-100 * position.get()}%` }],
    }));
    if (pages.length !== pageCount) throw new Error('A mounted pager cannot gain or lose pages');

    const swipe = Gesture.Pan()
        .runOnJS(true)
        .enabled(swipeEnabled)
        .maxPointers(1)
        // Later than a page's own pan would start, as on a phone.
        .activeOffsetX([-20, 20])
        .onUpdate(({ translationX }) => {
            position.set(clamp(selected.get() - translationX / width.get(), 0, pageCount - 1));
        })
        .onEnd(({ translationX }, isComplete) => {
            const turns = isComplete && Math.abs(translationX) > TURNING_SHARE * width.get();
            const page = clamp(
                selected.get() - (turns ? Math.sign(translationX) : 0),
                0,
                pageCount - 1
            );
            if (page !== selected.get()) onSelect(page);
            selected.set(page);
            position.set(
                withTiming(page, { duration: 200 }, (isFinished) => {
                    if (isFinished) scheduleOnRN(onSettle, page);
                })
            );
        });

    return (
        <GestureDetector gesture={swipe}>
            <View
                testID="pager"
                style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
                onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
            >
                <Animated.View style={[StyleSheet.absoluteFill, slide]}>
                    {[...pages.keys()].map((page) => (
                        <View
                            key={page}
                            testID="page"
                            style={[styles.page, { left: `${100 * page}%` }]}
                        >
                            {pages[page]}
                        </View>
                    ))}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ page: { position: 'absolute', width: '100%', height: '100%' } });
