import { create } from 'zustand';

export interface TagRequest {
    photoIds: readonly string[];
    onSaved?(): void;
}

export const useTagSheet = create<{ request?: TagRequest }>(() => ({}));

export function openTagSheet(photoIds: readonly string[], onSaved?: () => void): void {
    useTagSheet.setState({ request: { photoIds, onSaved } });
}

export function closeTagSheet(): void {
    useTagSheet.setState({ request: undefined });
}
