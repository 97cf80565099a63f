import { analyzeToLine } from './faces/analyze-photo';
import { listPhotos } from './faces/photo-folders';
import { runCommand } from './faces/run-command';

runCommand('npm run -s faces:analyze -- FOLDER [FOLDER…]', async (...folders) => {
    for (const file of folders.flatMap(listPhotos)) {
        try {
            console.log(await analyzeToLine(file));
        } catch (error) {
            // One damaged file does not cost the rest of the folder.
            console.error(String(error));
            process.exitCode = 1;
        }
    }
});
