import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useRevealRunningApp } from '@/dev/running-app';

/** In a browser a covered screen would lose its size, and FlashList would render every cell. */
export const screenOptions: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
};

/** Puts a covered screen out of reach of fingers, keys and screen readers, as on a phone. */
export function ScreenFrame({ children }: PropsWithChildren) {
    const isCovered = !useIsFocused();
    useRevealRunningApp();
    return (
        <div className="phone-screen" inert={isCovered} aria-hidden={isCovered}>
            {children}
        </div>
    );
}
