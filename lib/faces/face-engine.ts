import type { AnalyzedFace } from '@/lib/catalog/catalog';

export interface FaceEngine {
    /** Changes whenever new embeddings could no longer be compared with stored ones. */
    readonly version: string;
    /** Loads the models, once. A rejection is no photo's fault. */
    prepare(): Promise<void>;
    /** One photo at a time. */
    analyze(fileUri: string): Promise<{ faces: AnalyzedFace[] }>;
}
