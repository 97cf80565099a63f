import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GoBackButton } from './go-back-button';
import { Text } from './text';

interface Props {
    title: string;
    /** In place of the Back button. */
    leading?: ReactNode;
    /** Buttons at the far end. */
    children?: ReactNode;
}

export function ScreenHeader({ title, leading = <GoBackButton />, children }: Props) {
    return (
        <View className="h-14 flex-row items-center pl-1 pr-2">
            {leading}
            <Text
                role="heading"
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="flex-1"
            >
                {title}
            </Text>
            {children}
        </View>
    );
}
