import type { ViewProps } from 'react-native';
import type { Range } from '../camera';

interface Adjustable {
    label: string;
    value: number;
    range: Range;
    /** The value as it is spoken. */
    text: string;
    onStep(direction: 1 | -1): void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader's swipe up or down do what a pinch or a swipe on the preview does. */
export function adjustableProps({ label, value, range, text, onStep }: Adjustable) {
    return {
        accessible: true,
        // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
        accessibilityRole: 'adjustable',
        'aria-label': label,
        'aria-valuemin': inTenths(range.min),
        'aria-valuemax': inTenths(range.max),
        'aria-valuenow': inTenths(value),
        'aria-valuetext': text,
        accessibilityActions: ACTIONS,
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
            if (actionName === 'increment') onStep(1);
            if (actionName === 'decrement') onStep(-1);
        },
    } satisfies ViewProps;
}

/** Phones take only whole numbers here. */
function inTenths(value: number) {
    return Math.round(value * 10);
}
