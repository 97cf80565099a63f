import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

/** Points, those of a 390 by 844 iPhone. */
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** A browser has no notch or home bar, and would hide whatever is drawn under them. */
export function NotchedSafeArea({ children }: PropsWithChildren) {
    return (
        <SafeAreaProvider>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
            <div className="phone-notch" />
            <div className="phone-home-bar" />
        </SafeAreaProvider>
    );
}
