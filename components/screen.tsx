import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Clears the status bar. Lists run under the home bar, so each pads its own end. */
export function Screen({ children }: PropsWithChildren) {
    const { top } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-surface" style={{ paddingTop: top }}>
            {children}
        </View>
    );
}
