import { create } from 'zustand';
import type { ExportResult } from '../utils/export-photos';

export interface ExportProgress {
    /** Of the photo under way, counting from 1. */
    position: number;
    total: number;
    stop(): void;
}

type ExportStatus =
    | { phase: 'idle' | 'starting' | 'denied' }
    | { phase: 'running'; progress: ExportProgress }
    | { phase: 'incomplete'; result: Required<ExportResult> };

/** One export runs at a time, and it outlives the toolbar or screen that started it. */
export const useExportStatus = create<ExportStatus>(() => ({ phase: 'idle' }));

export function setExportStatus(status: ExportStatus): void {
    useExportStatus.setState(status, true);
}
