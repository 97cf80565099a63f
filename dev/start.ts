import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runExpo } from './run-expo';

const LOOPBACK = '127.0.0.1';
const POLL_MS = 250;

async function start() {
    const port = readPort();
    await ensureFree(port);

    const flags = ['--localhost', '--port', String(port)];
    const expo = runExpo('start', flags, ['ignore', 'inherit', 'inherit']);
    expo.on('exit', (code) => process.exit(code));
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
        process.on(signal, () => expo.kill(signal));

    while (!(await isAnswering(port))) await delay(POLL_MS);
    console.log(`\nOpen Cubbyroll at http://localhost:${port}`);
    console.log('The first visit builds the app, which can take a minute. Ctrl+C stops it.\n');
}

function readPort(): number {
    const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
    const port = Number(values.port);
    if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
    throw new Error(`--port takes a number from 1 to 65535, not "${values.port}".`);
}

async function ensureFree(port: number) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
        throw new Error(`Port ${port} is not free. Try: npm run dev -- --port ${port + 1}`);
    });
    await once(probe.close(), 'close');
}

function isAnswering(port: number): Promise<boolean> {
    return fetch(`http://${LOOPBACK}:${port}/status`).then(
        (response) => response.ok,
        () => false
    );
}

start().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
