import { useStore } from 'zustand';
import { createRequiredContext } from '@/utils/required-context';
import type { Selection, SelectionStore } from '../stores/selection';

export const [SelectionProvider, useSelectionStore] =
    createRequiredContext<SelectionStore>('Selection');

export function useSelection<Value>(read: (selection: Selection) => Value): Value {
    return useStore(useSelectionStore(), read);
}
