import { EMBEDDING_LENGTH } from '@/lib/catalog/records';
import { FEATURE_LENGTH } from './embed';

/** An upper bound on the effective rank of the embedder's 192 features. */
export const PROJECTED_DIMENSIONS = 64;

export interface Calibration {
    /** A row-major `PROJECTED_DIMENSIONS`×`FEATURE_LENGTH` matrix of arbitrary scale. */
    projection: Int16Array;
    /** The cosine similarity of two embeddings whose projected features are orthogonal. */
    baseSimilarity: number;
}

/** The embedding that the app stores and compares, of unit length. */
export function calibrateFeatures(features: Float32Array, calibration: Calibration): Float32Array {
    const { projection, baseSimilarity } = calibration;
    const projected = new Float32Array(EMBEDDING_LENGTH);
    let squaredNorm = 0;
    for (let row = 0, weightIndex = 0; weightIndex < projection.length; row++) {
        let sum = 0;
        for (let i = 0; i < FEATURE_LENGTH; i++) {
            sum += (projection[weightIndex++] ?? 0) * (features[i] ?? 0);
        }
        projected[row] = sum;
        squaredNorm += sum * sum;
    }
    if (!(squaredNorm > 0)) {
        throw new Error(`Projected features have squared norm ${squaredNorm}, expected > 0`);
    }
    const scale = Math.sqrt((1 - baseSimilarity) / squaredNorm);
    const embedding = projected.map((value) => value * scale);
    embedding[EMBEDDING_LENGTH - 1] = Math.sqrt(baseSimilarity);
    return embedding;
}

/** The committed projection is little-endian 16-bit integers in base64: one string to parse. */
export function decodeProjection(base64: string): Int16Array {
    const text = atob(base64);
    const bytes = new Uint8Array(text.length);
    for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
    return new Int16Array(bytes.buffer);
}
