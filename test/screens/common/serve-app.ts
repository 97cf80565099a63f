import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { runExpo } from '@/dev/run-expo';

const PORT = Number(process.env.CUBBYROLL_PORT || 8090);
const BUILD_FOLDER = path.join(__dirname, '../../../dev/dist');

export const APP_URL = process.env.CUBBYROLL_URL || `http://127.0.0.1:${PORT}`;

/**
 * Builds the browser entry for release and serves it at `APP_URL`, unless `CUBBYROLL_URL` names a
 * server that already runs. Gives the function that stops it.
 */
export async function serveApp(): Promise<() => Promise<void>> {
    if (process.env.CUBBYROLL_URL) return () => Promise.resolve();

    const flags = ['--platform', 'web', '--output-dir', BUILD_FOLDER];
    // All on stderr, which leaves stdout to the results.
    const [code] = await once(runExpo('export', flags, ['ignore', 2, 2]), 'exit');
    if (code !== 0) throw new Error('The app did not build; the reason is above.');

    const server = createServer(sirv(BUILD_FOLDER, { etag: true })).listen(PORT, '127.0.0.1');
    await once(server, 'listening');
    return async () => {
        server.close().closeAllConnections();
        await once(server, 'close');
    };
}
