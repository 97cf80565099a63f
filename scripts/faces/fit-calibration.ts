import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import type { Calibration } from '@/lib/faces/steps/calibrate';

/** The features of each photo of one person. */
export type Person = Float32Array[];

/** The embedder's 192 features vary in no more directions than this. */
const DIRECTIONS = 64;
const CHILDREN_WEIGHT = 0.8;
const RIDGE = 0.03;
const BASE_SIMILARITY = 0.45;
const LARGEST_WEIGHT = 2 ** 15 - 1;

export function fitCalibration(children: Person[], adults: Person[]): Calibration {
    const moments = Matrix.add(
        secondMoments(children.flat()).mul(CHILDREN_WEIGHT),
        secondMoments(adults.flat()).mul(1 - CHILDREN_WEIGHT)
    );
    const axes = new EigenvalueDecomposition(moments, { assumeSymmetric: true });
    const weights = axes.realEigenvalues
        .map((variance, axis) =>
            axes.eigenvectorMatrix.getColumn(axis).map((it) => it / Math.sqrt(variance + RIDGE))
        )
        .slice(-DIRECTIONS)
        .flat();
    const scale = LARGEST_WEIGHT / Math.max(...weights.map(Math.abs));
    return {
        projection: Int16Array.from(weights, (weight) => Math.round(weight * scale)),
        baseSimilarity: BASE_SIMILARITY,
    };
}

function secondMoments(vectors: Float32Array[]): Matrix {
    const rows = new Matrix(vectors.map((vector) => [...vector]));
    return rows.transpose().mmul(rows).div(vectors.length);
}
