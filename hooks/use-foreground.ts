import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** iOS's `inactive`, as under a permission prompt or Control Centre, still counts as in front. */
export function useForeground(): boolean {
    return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}

function subscribe(onChange: () => void) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}
