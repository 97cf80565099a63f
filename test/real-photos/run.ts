import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { readPeople } from './people';

try {
    const [directory] = process.argv.slice(2);
    readPeople(directory);
    const { status } = spawnSync(
        process.execPath,
        [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
        { stdio: 'inherit', env: { ...process.env, PEOPLE_DIRECTORY: path.resolve(directory) } }
    );
    process.exitCode = status ?? 1;
} catch (error) {
    console.error(`${error.message}\nUsage: npm run test:real-photos -- DIRECTORY`);
    process.exitCode = 1;
}
