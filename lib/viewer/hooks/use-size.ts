import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/utils/geometry';

/** A view's size, and the `onLayout` that keeps it up to date. */
export function useSize() {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        setSize({ width: layout.width, height: layout.height });
    }
    return [size, onLayout] as const;
}
