import { Matrix } from 'ml-matrix';
import { type Calibration, calibrateFeatures } from '@/lib/faces/steps/calibrate';
import { MIN_REFERENCES, MIN_SIMILARITY } from '@/lib/suggestions/utils/suggestion-rule';
import { fitCalibration, type PersonFeatures } from './fit-calibration';

const FOLD_COUNT = 6;

/** A child's embeddings and those of the other held-out children. */
interface HeldOutChild {
    embeddings: Float32Array[];
    impostors: Float32Array[];
}

/** Measures each child under a calibration fitted without that child. Children weigh equally. */
export function crossValidate(children: PersonFeatures[], adults: PersonFeatures[]) {
    const folds = Array.from({ length: FOLD_COUNT }, (_, fold) =>
        children.filter((_, index) => index % FOLD_COUNT === fold)
    );
    // Folds are held out in pairs, so that every two children are compared at least once.
    const heldOut = listCombinations(folds, 2)
        .flatMap((foldPair) => {
            const testChildren = foldPair.flat();
            const trainingChildren = children.filter((child) => !testChildren.includes(child));
            return embedChildren(testChildren, fitCalibration(trainingChildren, adults));
        })
        .filter(({ embeddings }) => embeddings.length > MIN_REFERENCES);
    if (heldOut.length === 0) {
        throw new Error(`Expected a child with more than ${MIN_REFERENCES} matchable photos`);
    }
    const getMeanScore = (referenceCount: number) =>
        getMean(heldOut.map((child) => getMean(getGenuineScores(child, referenceCount))));
    const fitAllowance = (referenceCount: number) =>
        Number((getMeanScore(MIN_REFERENCES) - getMeanScore(referenceCount)).toFixed(3));
    return {
        trueAcceptRate: getMean(
            heldOut.map((child) => getAcceptRate(getGenuineScores(child, MIN_REFERENCES)))
        ),
        falseAcceptRate: getMean(heldOut.map((child) => getAcceptRate(getImpostorScores(child)))),
        rivalAllowance: { 1: fitAllowance(1), 2: fitAllowance(2) },
    };
}

function embedChildren(children: PersonFeatures[], calibration: Calibration): HeldOutChild[] {
    const heldOut = children.map((child) =>
        child.map((features) => calibrateFeatures(features, calibration))
    );
    return heldOut.map((embeddings) => ({
        embeddings,
        impostors: heldOut.filter((other) => other !== embeddings).flat(),
    }));
}

/** For every choice of `referenceCount` references, the scores of the child's other photos. */
function getGenuineScores({ embeddings }: HeldOutChild, referenceCount: number): number[] {
    return listCombinations(embeddings, referenceCount).flatMap((references) => {
        const queries = embeddings.filter((embedding) => !references.includes(embedding));
        return scoreQueries(queries, references);
    });
}

function getImpostorScores({ embeddings, impostors }: HeldOutChild): number[] {
    return listCombinations(embeddings, MIN_REFERENCES).flatMap((references) =>
        scoreQueries(impostors, references)
    );
}

/** The cosine similarity of each unit vector in `queries` with the centroid of `references`. */
function scoreQueries(queries: Float32Array[], references: Float32Array[]): number[] {
    const centroid = Matrix.rowVector(new Matrix(references).mean('column'));
    return queries.map((query) => new Matrix([query]).dot(centroid) / centroid.norm());
}

function listCombinations<Item>(items: Item[], size: number): Item[][] {
    if (size === 0) return [[]];
    return items.flatMap((item, index) =>
        listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest])
    );
}

function getAcceptRate(scores: number[]): number {
    return scores.filter((score) => score >= MIN_SIMILARITY).length / scores.length;
}

function getMean(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}
