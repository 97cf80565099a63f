import type { Files } from '@/lib/catalog/files';
import { EMBEDDING_LENGTH, type PhotoEntry } from '@/lib/catalog/records';
import { analysisOf, embeddingsPath } from './layout';

const EMBEDDING_BYTES = EMBEDDING_LENGTH * Float32Array.BYTES_PER_ELEMENT;

/** One after another, as 32-bit floats in the byte order of every phone: little-endian. */
export function encodeEmbeddings(embeddings: readonly Float32Array[]): Uint8Array {
    const numbers = new Float32Array(embeddings.length * EMBEDDING_LENGTH);
    embeddings.forEach((embedding, position) => {
        if (embedding.length !== EMBEDDING_LENGTH) {
            throw new RangeError(`An embedding has ${embedding.length} numbers`);
        }
        numbers.set(embedding, position * EMBEDDING_LENGTH);
    });
    return new Uint8Array(numbers.buffer);
}

/** By face id. A face whose embedding is lost or cut short is left out. */
export async function readEmbeddings(files: Files, entries: readonly PhotoEntry[]) {
    const perPhoto = await Promise.all(entries.map((entry) => readPhotoEmbeddings(files, entry)));
    return new Map(perPhoto.flat());
}

async function readPhotoEmbeddings(files: Files, { faces }: PhotoEntry) {
    const analysis = faces[0] && analysisOf(faces[0]);
    if (!analysis) return [];
    const uri = files.documentFolder + embeddingsPath(analysis.folderPath, analysis.analysisId);
    const bytes = await files.readBytes(uri).catch(async (error) => {
        if ((await files.size(uri)) !== undefined) throw error;
        return new Uint8Array();
    });
    return faces.flatMap((face): [string, Float32Array][] => {
        const start = (analysisOf(face)?.position ?? bytes.length) * EMBEDDING_BYTES;
        // A copy, since floats cannot be read from an unaligned part of a buffer.
        const own = new Uint8Array(bytes.subarray(start, start + EMBEDDING_BYTES));
        return own.length === EMBEDDING_BYTES ? [[face.id, new Float32Array(own.buffer)]] : [];
    });
}
