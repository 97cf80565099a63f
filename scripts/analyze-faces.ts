import { analyzeToJsonLine } from './faces/analyze-photo';
import { listPhotos } from './faces/list-photos';
import { reportFailure, runCommand } from './faces/run-command';

runCommand('npm run -s faces:analyze -- DIRECTORY [DIRECTORY…]', async (...directories) => {
    for (const file of directories.flatMap(listPhotos)) {
        // A corrupt file is reported, and the remaining files are still analysed.
        await analyzeToJsonLine(file).then(console.log, reportFailure);
    }
});
