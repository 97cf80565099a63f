import { create } from 'zustand';
import type { Face } from '@/lib/catalog/records';

export interface TagRequest {
    photoIds: readonly string[];
    onSaved?(): void;
}

export interface FaceRequest {
    face: Face;
    /** The name that the face has now. */
    childId: string | null;
    /** Null removes the name. The sheet saves nothing but a new child. */
    onChoose(childId: string | null): void;
}

export const useTagSheet = create<{ request?: TagRequest | FaceRequest }>(() => ({}));

export function openTagSheet(photoIds: readonly string[], onSaved?: () => void): void {
    open({ photoIds, onSaved });
}

export function openFaceSheet(request: FaceRequest): void {
    open(request);
}

export function removeSheet(): void {
    useTagSheet.setState({ request: undefined });
}

/** A second tap that gets in before the backdrop must not swap the subject of the open sheet. */
function open(request: TagRequest | FaceRequest) {
    useTagSheet.setState((state) => (state.request ? state : { request }));
}
