import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
    type PropsWithChildren,
    type ReactNode,
    type Ref,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { removeSheet } from '../stores/tag-sheet';
import { DiscardDialog } from './discard-dialog';

export interface SheetHandle {
    /** Closes without asking. */
    close(): void;
}

interface Props {
    ref: Ref<SheetHandle>;
    title: string;
    subtitle?: string;
    /** Opposite the title. */
    trailing: ReactNode;
    /** Then a drag cannot close the sheet, and every other way asks first. */
    hasChanges: boolean;
}

const SNAP_POINTS = ['94%'];
const SLIDE = { duration: 250, easing: Easing.out(Easing.cubic) };

/** Slides in when mounted. */
export function Sheet({
    ref,
    title,
    subtitle,
    trailing,
    hasChanges,
    children,
}: PropsWithChildren<Props>) {
    const { t } = useI18n();
    const { top } = useSafeAreaInsets();
    const sheet = useRef<BottomSheet>(null);
    const [isAsking, setIsAsking] = useState(false);
    const [isClosing, setIsClosing] = useState(false);
    /** From -1, closed, to 0, open. */
    const position = useSharedValue(-1);
    const dimming = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

    function close() {
        setIsAsking(false);
        setIsClosing(true);
        Keyboard.dismiss();
        // The library ignores `forceClose` until the sheet has begun to slide in.
        if (position.get() === -1) removeSheet();
        else sheet.current?.forceClose();
    }
    useImperativeHandle(ref, () => ({ close }));

    function requestClose() {
        // A `Dialog` avoids only a keyboard that opens after it has mounted.
        Keyboard.dismiss();
        if (hasChanges) setIsAsking(true);
        else close();
    }
    useBackButton(requestClose);

    return (
        <View aria-hidden={isAsking} collapsable={false} className="absolute inset-0">
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dimming]}>
                <Pressable tabIndex={-1} className="flex-1 bg-black/50" onPress={requestClose} />
            </Animated.View>
            <BottomSheet
                ref={sheet}
                snapPoints={SNAP_POINTS}
                enableDynamicSizing={false}
                enablePanDownToClose={!hasChanges}
                topInset={top}
                animatedIndex={position}
                animationConfigs={SLIDE}
                // The sheet stays put and its list gets shorter. An edge-to-edge Android window is
                // not resized for the keyboard, and under `adjustResize` the library would count on that.
                keyboardBehavior="extend"
                android_keyboardInputMode="adjustPan"
                // The library's own parts would be read out in English, and the content as one item.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                backgroundComponent={Background}
                handleComponent={Handle}
                onClose={removeSheet}
            >
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={requestClose}
                    className="flex-1"
                >
                    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4">
                        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
                        <View className="flex-1">
                            <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
                                {title}
                            </Text>
                            {subtitle !== undefined && (
                                <Text variant="footnote" tone="muted">
                                    {subtitle}
                                </Text>
                            )}
                        </View>
                        {trailing}
                    </View>
                    {children}
                </View>
            </BottomSheet>
            {/* The names move under the finger during both animations. */}
            <DoubleTapGuard key={isClosing ? 'closing' : 'opening'} />
            {isAsking && <DiscardDialog onDiscard={close} onKeep={() => setIsAsking(false)} />}
        </View>
    );
}

/** Subscribes once: Android asks the newest listener first, and a dialog's must stay the newer. */
function useBackButton(onBack: () => void) {
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => subscription.remove();
    }, []);
}

function Background({ style }: BottomSheetBackgroundProps) {
    return (
        <View style={style} className="rounded-t-2xl border border-b-0 border-divider bg-raised" />
    );
}

function Handle() {
    return (
        <View className="items-center py-2">
            <View className="h-1 w-9 rounded-full bg-muted/50" />
        </View>
    );
}
