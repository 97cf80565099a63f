import type { ComponentType, ReactNode } from 'react';
import { createRequiredContext } from '@/utils/required-context';

export interface PagerProps {
    /** Their number must not change. To add or remove pages, mount a new pager with a new `key`. */
    pages: readonly ReactNode[];
    /** Read once, when mounted. */
    initialPage: number;
    swipeEnabled: boolean;
    /** A swipe has chosen this page, which may still be sliding in. */
    onSelect(page: number): void;
    /** The pager has come to rest on this page. */
    onSettle(page: number): void;
}

/** Fills its parent, and each page fills it. */
export type Pager = ComponentType<PagerProps>;

export const [PagerProvider, usePager] = createRequiredContext<Pager>('Pager');
