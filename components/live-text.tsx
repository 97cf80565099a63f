import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './text';

type Props = ComponentProps<typeof Text> & { children: string };

/** Screen readers announce each new value of `children`. */
export function LiveText({ children, ...props }: Props) {
    useEffect(() => {
        // iOS ignores `aria-live`. `queue` lets VoiceOver finish reading the activated control.
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
        }
    }, [children]);
    return (
        <Text aria-live="polite" {...props}>
            {children}
        </Text>
    );
}
