import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type SheetTextInput, SheetTextInputProvider } from '../hooks/use-sheet-text-input';
import { useTagSheet } from '../stores/tag-sheet';
import { FaceSheet } from './face-sheet';
import { TagSheet } from './tag-sheet';

/** Mounted once around the screens, which screen readers skip while a sheet covers them. */
export function TagSheetHost({
    TextInput,
    children,
}: PropsWithChildren<{ TextInput: SheetTextInput }>) {
    const request = useTagSheet((state) => state.request);
    return (
        <>
            <View aria-hidden={request !== undefined} collapsable={false} className="flex-1">
                {children}
            </View>
            {request && (
                <SheetTextInputProvider value={TextInput}>
                    {'face' in request ? <FaceSheet {...request} /> : <TagSheet {...request} />}
                </SheetTextInputProvider>
            )}
        </>
    );
}
