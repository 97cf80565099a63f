import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval between the two taps of a double tap. */
const GUARD_DURATION_MS = 400;

/**
 * Absorbs taps on its earlier siblings for `GUARD_DURATION_MS` after it mounts. For controls that
 * appear under the finger, which would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard() {
    const [isActive, setIsActive] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);
    if (!isActive) return null;
    return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
