import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenDialogCount = create(() => 0);

/**
 * Wraps the screens, and hides them from screen readers while a dialog is open. Android has no
 * equivalent of `accessibilityViewIsModal`.
 */
export function DialogUnderlay({ children }: PropsWithChildren) {
    const isCovered = useOpenDialogCount((count) => count > 0);
    return (
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
            {children}
        </View>
    );
}

export function useHideUnderlay(): void {
    useEffect(() => {
        useOpenDialogCount.setState((count) => count + 1);
        return () => useOpenDialogCount.setState((count) => count - 1);
    }, []);
}
