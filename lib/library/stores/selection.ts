import { createStore } from 'zustand';

export interface Selection {
    /** Stays on when she deselects the last photo, so that she can start again with a drag. */
    isActive: boolean;
    photoIds: ReadonlySet<string>;
    start(): void;
    /** Enters selection mode, if it is not on. */
    mark(photoIds: readonly string[], isSelected: boolean): void;
    /** Selects them all, or deselects them if they all are selected. */
    toggle(photoIds: readonly string[]): void;
    /** For photos that left the grid. The mode ends if they were the last. */
    forget(photoIds: readonly string[]): void;
    end(): void;
}

export type SelectionStore = ReturnType<typeof createSelection>;

export function createSelection() {
    return createStore<Selection>((set, get) => ({
        isActive: false,
        photoIds: new Set(),
        start() {
            set({ isActive: true });
        },
        mark(photoIds, isSelected) {
            const selected = new Set(get().photoIds);
            for (const photoId of photoIds) {
                if (isSelected) selected.add(photoId);
                else selected.delete(photoId);
            }
            set({ isActive: true, photoIds: selected });
        },
        toggle(photoIds) {
            get().mark(photoIds, !areAllSelected(get(), photoIds));
        },
        forget(photoIds) {
            if (!photoIds.some((photoId) => get().photoIds.has(photoId))) return;
            get().mark(photoIds, false);
            if (get().photoIds.size === 0) get().end();
        },
        end() {
            set({ isActive: false, photoIds: new Set() });
        },
    }));
}

export function areAllSelected(selection: Selection, photoIds: readonly string[]): boolean {
    return photoIds.every((photoId) => selection.photoIds.has(photoId));
}
