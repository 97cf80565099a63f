import { FEATURE_LENGTH } from './embed';

export const EMBEDDING_LENGTH = 128;

export interface Calibration {
    /** One row of `FEATURE_LENGTH` weights for each direction kept. Their scale is arbitrary. */
    projection: Int16Array;
    /** The similarity of two faces with nothing in common. It puts "strict" at 0.80. */
    baseSimilarity: number;
}

/** The embedding that the app stores and compares, of unit length. */
export function calibrate(features: Float32Array, calibration: Calibration): Float32Array {
    const { projection, baseSimilarity } = calibration;
    const projected = new Float32Array(EMBEDDING_LENGTH);
    let squaredLength = 0;
    for (let row = 0, weight = 0; weight < projection.length; row++) {
        let sum = 0;
        for (let i = 0; i < FEATURE_LENGTH; i++) {
            sum += (projection[weight++] ?? 0) * (features[i] ?? 0);
        }
        projected[row] = sum;
        squaredLength += sum * sum;
    }
    if (!(squaredLength > 0)) throw new Error('The embedder gave no usable features');
    const scale = Math.sqrt((1 - baseSimilarity) / squaredLength);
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
