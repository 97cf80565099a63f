import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { logOnlyLiteRtErrors } from '@/dev/litert-logging';
import { createLiteRtRunner } from '@/dev/stand-ins/model-litert';
import { MODEL_FILES } from './model-files';

const WASM_DIRECTORY = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

logOnlyLiteRtErrors();

// LiteRT.js expects a page or a web worker, so Node poses as a worker with no graphics card.
Object.assign(globalThis, {
    self: globalThis,
    importScripts(path: string) {
        const source = `${readFileSync(path, 'utf8')}\nself.ModuleFactory = ModuleFactory;`;
        compileFunction(source, ['require', '__dirname'])(require, WASM_DIRECTORY);
    },
});
const adapter = { limits: {}, features: new Set(), requestDevice: () => null };
Object.defineProperty(globalThis, 'navigator', {
    value: { gpu: { requestAdapter: () => adapter } },
});

export const nodeModelRunner = createLiteRtRunner(WASM_DIRECTORY, (name) =>
    readFileSync(MODEL_FILES[name])
);
