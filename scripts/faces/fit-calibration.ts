import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { type Calibration, PROJECTED_DIMENSIONS } from '@/lib/faces/steps/calibrate';

/** The uncalibrated features of each photo of one person. */
export type PersonFeatures = Float32Array[];

// Hyperparameters, selected by cross-validation: see docs/face-suggestions.md.
const CHILDREN_WEIGHT = 0.8;
const RIDGE = 0.03;
/** The operating point: a higher value raises recall and lowers precision. */
const BASE_SIMILARITY = 0.48;

const INT16_MAX = 2 ** 15 - 1;

/**
 * Within-class covariance normalization (WCCN), followed by removal of the direction that all
 * children share. Both are linear, so they combine into one projection matrix.
 */
export function fitCalibration(children: PersonFeatures[], adults: PersonFeatures[]): Calibration {
    const covariance = Matrix.add(
        getWithinPersonCovariance(children).mul(CHILDREN_WEIGHT),
        getWithinPersonCovariance(adults).mul(1 - CHILDREN_WEIGHT)
    );
    const whitening = createWhitening(covariance);
    const childrenMean = Matrix.columnVector(normalizeRows(children.flat()).mean('column'));
    const projection = removeDirection(whitening, whitening.mmul(childrenMean));
    return { projection: quantizeMatrix(projection), baseSimilarity: BASE_SIMILARITY };
}

/** Raw features have a norm of about 70, and `RIDGE` assumes unit vectors. */
function normalizeRows(rows: Float32Array[]): Matrix {
    return new Matrix(rows).divColumnVector(rows.map((row) => Math.hypot(...row)));
}

function getWithinPersonCovariance(people: PersonFeatures[]): Matrix {
    const degreesOfFreedom = people.flat().length - people.length;
    if (degreesOfFreedom === 0) throw new Error('Expected a person with at least 2 photos');
    const residuals = new Matrix(
        people.flatMap((person) => normalizeRows(person).center('column').to2DArray())
    );
    return residuals.transpose().mmul(residuals).div(degreesOfFreedom);
}

/** One row per leading eigenvector of `covariance`, divided by its regularized deviation. */
function createWhitening(covariance: Matrix): Matrix {
    const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(covariance, {
        assumeSymmetric: true,
    });
    const rows = realEigenvalues.map((variance, index) =>
        eigenvectorMatrix.getColumn(index).map((value) => value / Math.sqrt(variance + RIDGE))
    );
    // The eigenvalues are in ascending order.
    return new Matrix(rows.slice(-PROJECTED_DIMENSIONS));
}

/** Makes every output of `projection` orthogonal to the column vector `direction`. */
function removeDirection(projection: Matrix, direction: Matrix): Matrix {
    const unit = Matrix.div(direction, direction.norm());
    return Matrix.sub(projection, unit.mmul(unit.transpose().mmul(projection)));
}

function quantizeMatrix(matrix: Matrix): Int16Array {
    const scale = INT16_MAX / Matrix.abs(matrix).max();
    return Int16Array.from(matrix.to1DArray(), (value) => Math.round(value * scale));
}
