import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { readPeople } from './people';

try {
    const [folder] = process.argv.slice(2);
    readPeople(folder);
    const { status } = spawnSync(
        process.execPath,
        [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
        { stdio: 'inherit', env: { ...process.env, PEOPLE_FOLDER: path.resolve(folder) } }
    );
    process.exitCode = status ?? 1;
} catch (error) {
    console.error(`${error.message}\nUsage: npm run test:real-photos -- FOLDER`);
    process.exitCode = 1;
}
