import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crossValidate } from './faces/cross-validate';
import { extractFeatures } from './faces/extract-features';
import { fitCalibration } from './faces/fit-calibration';
import { listPhotosByPerson } from './faces/list-photos';
import { runCommand } from './faces/run-command';

const OUTPUT_PATH = join(__dirname, '../lib/faces/calibration.json');

runCommand('npm run faces:calibrate -- FIT_DIRECTORY', async (fitDirectory) => {
    const childPaths = listPhotosByPerson(join(fitDirectory, 'children'));
    const adultPaths = listPhotosByPerson(join(fitDirectory, 'adults'));
    const children = await extractFeatures(childPaths);
    const adults = await extractFeatures(adultPaths);

    const { projection: weights, baseSimilarity } = fitCalibration(children, adults);
    const { trueAcceptRate, falseAcceptRate, rivalAllowance } = crossValidate(children, adults);
    const projection = Buffer.from(weights.buffer).toString('base64');
    // Part of the engine's version, so it covers only the values that affect an embedding.
    const id = createHash('sha256')
        .update(`${baseSimilarity} ${projection}`)
        .digest('hex')
        .slice(0, 8);
    const calibration = { id, baseSimilarity, rivalAllowance, projection };
    writeFileSync(OUTPUT_PATH, `${JSON.stringify(calibration, null, 4)}\n`);

    console.log(`Cross-validated true accept rate: ${trueAcceptRate.toFixed(3)}`);
    console.log(`Cross-validated false accept rate: ${falseAcceptRate.toFixed(4)}`);
    console.log(`Wrote calibration ${id} to ${OUTPUT_PATH}`);
});
