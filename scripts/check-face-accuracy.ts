import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { analyzeToJsonLine } from './faces/analyze-photo';
import { listPhotos } from './faces/list-photos';
import { runCommand } from './faces/run-command';

interface AccuracyCheck {
    dataset: string;
    options?: string[];
    minPrecision: number;
    minRecall: number;
}

const SCORER_FILE = 'score.mjs';

/** The figures of docs/face-suggestions.md, rounded down. */
const CHECKS: AccuracyCheck[] = [
    { dataset: 'children', minPrecision: 0.99, minRecall: 0.72 },
    { dataset: 'children', options: ['--taught', '2'], minPrecision: 0.955, minRecall: 0.795 },
    { dataset: 'adults', minPrecision: 0.998, minRecall: 0.985 },
    { dataset: 'groups', minPrecision: 0.985, minRecall: 0.895 },
    { dataset: 'frames', minPrecision: 1, minRecall: 1 },
    { dataset: 'frames', options: ['--people', 'adults'], minPrecision: 1, minRecall: 1 },
    // The scorer fails this dataset on any detection.
    { dataset: 'no-faces', minPrecision: 1, minRecall: 1 },
];

runCommand('npm run faces:check -- FACES_DIRECTORY', async (facesDirectory) => {
    const scorerPath = join(facesDirectory, SCORER_FILE);
    if (!existsSync(scorerPath)) throw new Error(`Scorer not found: ${scorerPath}`);

    const datasets = new Set(CHECKS.map(({ dataset }) => dataset));
    const files = [...datasets].flatMap((dataset) => listPhotos(join(facesDirectory, dataset)));
    let analysis = '';
    for (const file of files) analysis += `${await analyzeToJsonLine(file)}\n`;

    const failures = CHECKS.filter((check) => !runScorer(facesDirectory, check, analysis));
    if (failures.length > 0) {
        throw new Error(`${failures.length} of ${CHECKS.length} accuracy checks failed`);
    }
});

/** Prints the scorer's result for `analysis` (JSON Lines), and returns whether `check` passed. */
function runScorer(facesDirectory: string, check: AccuracyCheck, analysis: string): boolean {
    const { dataset, options = [], minPrecision, minRecall } = check;
    const flags = [...options, `--precision=${minPrecision}`, `--recall=${minRecall}`];
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [SCORER_FILE, dataset, ...flags],
        { cwd: facesDirectory, input: analysis, encoding: 'utf8' }
    );
    const hasPassed = status === 0;
    console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${(stdout + stderr).trim()} (${flags.join(' ')})`);
    return hasPassed;
}
