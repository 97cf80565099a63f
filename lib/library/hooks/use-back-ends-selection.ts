import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelection } from './use-selection';

/** While mounted, Back ends the selection and stays on the screen. */
export function useBackEndsSelection(): void {
    const navigation = useNavigation();
    const end = useSelection((selection) => selection.end);
    usePreventRemove(true, end);

    // iOS would take a drag to the right for its swipe back.
    useEffect(() => {
        navigation.setOptions({ gestureEnabled: false });
        return () => navigation.setOptions({ gestureEnabled: undefined });
    }, [navigation]);
}
