import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHideUnderlay } from './dialog-underlay';
import { Text } from './text';

interface Props {
    title: string;
    message: string;
    /** Android's Back button, or a screen reader's escape. */
    onDismiss(): void;
}

/**
 * Shown while mounted. Its children are drawn at the app's root, outside any screen's contexts and
 * one render late, so a field among them must hold its own text.
 */
export function Dialog({ title, message, onDismiss, children }: PropsWithChildren<Props>) {
    const { top, bottom } = useSafeAreaInsets();
    useHideUnderlay();
    return (
        <AlertDialog.Root open onOpenChange={() => onDismiss()} style={styles.anchor}>
            <AlertDialog.Portal>
                <View
                    accessibilityViewIsModal
                    className="absolute inset-0 bg-black/50"
                    style={{ paddingTop: top, paddingBottom: bottom }}
                >
                    <KeyboardAvoidingView
                        behavior="padding"
                        className="flex-1 items-center justify-center px-5"
                    >
                        <AlertDialog.Content aria-modal style={styles.content}>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                alwaysBounceVertical={false}
                                className="rounded-3xl bg-raised"
                                contentContainerClassName="gap-2 p-6"
                            >
                                <AlertDialog.Title asChild>
                                    <Text className="text-xl font-bold">{title}</Text>
                                </AlertDialog.Title>
                                <AlertDialog.Description asChild>
                                    <Text variant="subhead" tone="muted" className="mb-3">
                                        {message}
                                    </Text>
                                </AlertDialog.Description>
                                {children}
                            </ScrollView>
                        </AlertDialog.Content>
                    </KeyboardAvoidingView>
                </View>
            </AlertDialog.Portal>
        </AlertDialog.Root>
    );
}

const styles = StyleSheet.create({
    anchor: { position: 'absolute' },
    content: { width: '100%', maxWidth: 360, flexShrink: 1, marginVertical: 12 },
});
